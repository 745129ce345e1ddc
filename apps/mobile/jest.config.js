const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/$1',
  '^@tornleaf/schemas$': '<rootDir>/../../packages/schemas/src',
}

// Beyond those that Expo's preset lists, these ship their phone builds as ES modules.
const UNCOMPILED = 'react-redux|@reduxjs|immer|lucide|@shopify|nativewind'

function phoneProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`)
  const scripts = '\\.[jt]sx?$'
  const [babelJest, options] = preset.transform[scripts]
  // The root finds its routes with Metro's require.context.
  const babel = [babelJest, { ...options, plugins: ['require-context-hook'] }]
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/__tests__/{app,device}/**/*.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: { [scripts]: babel, '\\.mjs$': babel },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNCOMPILED}|`),
    ),
    moduleNameMapper,
  }
}

module.exports = {
  testTimeout: 30_000,
  projects: [
    {
      displayName: 'node',
      testMatch: [
        '<rootDir>/__tests__/{lib,data,export,sync,store,release}/**/*.test.ts',
      ],
      transform: require('@tornleaf/typescript-config/ts-jest'),
      moduleNameMapper,
    },
    phoneProject('ios'),
    phoneProject('android'),
  ],
}
