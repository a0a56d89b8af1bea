const { transformIgnorePatterns } = require('jest-expo/jest-preset')

const ES_MODULE_PACKAGES = 'country-to-currency|nanoid|jose|make-plural|dinero\\.js'

const createPlatformProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['<rootDir>/__tests__/release/'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/__tests__/support/hermes-globals.ts'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/native-mocks.ts', '<rootDir>/__tests__/support/console-guard.ts'],
  // A real timer, such as that of a list or a debounce, would update the app between two steps, outside `act`.
  fakeTimers: { enableGlobally: true, doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}|`),
  ),
})

module.exports = {
  // The first render of a file also transforms and loads React Native.
  testTimeout: 300_000,
  // One per platform. The default on two cores is 1, and a third worker repeats the cold transforms of another.
  maxWorkers: 2,
  projects: [
    createPlatformProject('ios'),
    createPlatformProject('android'),
    {
      displayName: 'release',
      testMatch: ['<rootDir>/__tests__/release/*.test.ts'],
    },
  ],
}
