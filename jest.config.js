import { availableParallelism } from 'node:os'

/** Runs the tests of the shared packages, the server and dev/. The phone app has its own configuration. */
export default {
  roots: ['<rootDir>/packages', '<rootDir>/backend', '<rootDir>/dev'],
  testMatch: ['**/__tests__/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/dev/mobile/', '<rootDir>/dev/__tests__/(production|faults)/'],
  extensionsToTreatAsEsm: ['.ts', '.tsx'],
  transform: {
    '\\.tsx?$': [
      'babel-jest',
      {
        presets: ['@babel/preset-typescript'],
        overrides: [{ test: '**/*.tsx', presets: [['@babel/preset-react', { runtime: 'automatic' }]] }],
      },
    ],
  },
  testTimeout: 120_000,
  // Each worker runs a server with up to 15 of PostgreSQL's default 100 connections.
  // A worker is idle while it waits for a job or a mail, so there is one more than there are cores.
  maxWorkers: Math.min(4, availableParallelism() + 1),
  // Jest does not free the ES modules of a finished test file.
  workerIdleMemoryLimit: '600MB',
}
