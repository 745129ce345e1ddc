const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/$1',
  '^@tornleaf/schemas$': '<rootDir>/../../packages/schemas/src',
}

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      displayName: 'node',
      testMatch: [
        '<rootDir>/__tests__/{lib,data,export,sync,store}/**/*.test.ts',
      ],
      transform: {
        '\\.ts$': [
          'ts-jest',
          {
            tsconfig: {
              module: 'commonjs',
              moduleResolution: 'node10',
              customConditions: null,
              target: 'es2022',
            },
            diagnostics: false,
          },
        ],
      },
      moduleNameMapper,
    },
  ],
}
