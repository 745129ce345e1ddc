module.exports = {
  roots: ['<rootDir>/test'],
  testTimeout: 60_000,
  // Each server keeps ten connections, and PostgreSQL allows a hundred by default.
  maxWorkers: 2,
  transform: { '\\.ts$': 'ts-jest' },
  moduleNameMapper: {
    '^@tornleaf/schemas$': '<rootDir>/../../packages/schemas/src',
  },
}
