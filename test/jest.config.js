module.exports = {
  roots: ['<rootDir>/sync'],
  testTimeout: 60_000,
  transform: require('@tornleaf/typescript-config/ts-jest'),
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/../apps/mobile/$1',
    '^@tornleaf/schemas$': '<rootDir>/../packages/schemas/src',
  },
}
