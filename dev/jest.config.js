import baseConfig from '../jest.config.js'

/** Runs the tests that start the production build, which must exist. */
export default {
  ...baseConfig,
  roots: ['<rootDir>/__tests__/production', '<rootDir>/__tests__/faults'],
  testPathIgnorePatterns: [],
  testTimeout: 600_000,
  verbose: true,
}
