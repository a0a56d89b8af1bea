import { beforeEach, jest } from '@jest/globals'
import AsyncStorage from '@react-native-async-storage/async-storage'

const mockKeychain = new Map<string, string>()

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
)
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'))
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'))
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
)
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'))

// These modules have no mock, or one that returns nothing.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn() },
}))
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(async (key: string) => mockKeychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key: string, value: string) => void mockKeychain.set(key, value)),
  deleteItemAsync: jest.fn(async (key: string) => void mockKeychain.delete(key)),
}))
jest.mock('expo-crypto', () => {
  const { createHash, randomFillSync } = process.getBuiltinModule('node:crypto')
  return {
    ...jest.requireActual<object>('expo-crypto'),
    getRandomValues: randomFillSync,
    digestStringAsync: async (algorithm: string, text: string, { encoding }: { encoding: 'base64' | 'hex' }) =>
      createHash(algorithm).update(text).digest(encoding),
  }
})
jest.mock('expo-constants', () => ({
  ...jest.requireActual<object>('expo-constants'),
  __esModule: true,
  default: { executionEnvironment: 'bare', expoConfig: jest.requireActual<{ expo: object }>('../../app.json').expo },
}))
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }))

beforeEach(async () => {
  jest.clearAllMocks()
  mockKeychain.clear()
  await AsyncStorage.clear()
})
