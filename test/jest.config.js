module.exports = {
  roots: ['<rootDir>/sync'],
  testTimeout: 60_000,
  transform: {
    '\\.ts$': [
      'ts-jest',
      {
        tsconfig: {
          module: 'commonjs',
          moduleResolution: 'node10',
          customConditions: null,
          target: 'es2022',
          isolatedModules: true,
          esModuleInterop: true,
          // The real server runs from its source, and Nest injects by these.
          experimentalDecorators: true,
          emitDecoratorMetadata: true,
        },
        diagnostics: false,
      },
    ],
  },
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/../apps/mobile/$1',
    '^@tornleaf/schemas$': '<rootDir>/../packages/schemas/src',
  },
}
