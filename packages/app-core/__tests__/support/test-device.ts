import { jest } from '@jest/globals'
import type { Account, EndpointName, Session } from '@rentlark/contract'
import { createRuntime, type Platform, type Toast } from '../../src'
import { implementApi, NetworkError, type ApiCall } from '../../src/api'
import { advanceTime, createUploadEnvironment } from './upload-environment'

export { advanceTime }

export const createAccount = (userId = 'user-1', displayName = 'Maria'): Account => ({
  user: {
    id: userId,
    displayName,
    email: `${userId}@example.test`,
    phone: null,
    language: 'en',
    emailNotifications: true,
    createdAt: 0,
  },
  memberships: [],
})

export const createSession = (userId = 'user-1'): Session => ({ ...createAccount(userId), token: `token-of-${userId}` })

/** Returns a handler that calls `respond` after `delayMs`. */
export const delayResponse = (delayMs: number, respond: () => unknown) => () =>
  new Promise((resolve) => setTimeout(resolve, delayMs)).then(respond)

/** One device's storage and network, under fake timers. An endpoint without an entry in `handlers` is unreachable. */
export const createTestDevice = ({ hasTokenStore = true } = {}) => {
  const { texts, storage, imageStore } = createUploadEnvironment()
  const handlers: Partial<Record<EndpointName, (call: ApiCall) => unknown>> = {}
  const calls: ApiCall[] = []
  const toasts: Toast[] = []
  const networkListeners = new Set<(isConnected: boolean) => void>()
  const tokenStore = {
    readToken: () => storage.getItem('token'),
    writeToken: (token: string) => storage.setItem('token', token),
    deleteToken: () => storage.removeItem('token'),
  }

  const api = implementApi(async (call) => {
    calls.push(call)
    const handler = handlers[call.name]
    if (!handler) {
      throw new NetworkError(`${call.name} is unreachable`)
    }
    return handler(call)
  })
  const platform: Platform = {
    serverUrl: 'https://rent.example.test',
    buildId: 'build-1',
    deviceLocales: ['en-US'],
    storage,
    imageStore,
    tabs: null,
    tokenStore: hasTokenStore ? tokenStore : null,
    createApi: () => api,
    createPaymentGateway: jest.fn<Platform['createPaymentGateway']>(),
    subscribeToNetwork: (listener) => {
      networkListeners.add(listener)
      return () => networkListeners.delete(listener)
    },
    subscribeToFocus: () => () => undefined,
    showToast: (toast) => toasts.push(toast),
    copyText: async () => undefined,
    shareText: null,
    downloads: { openDownload: () => Promise.resolve() },
  }

  /** Starts the app, as after a launch or a reload. */
  const startApp = async (overrides: Partial<Platform> = {}) => {
    const runtime = createRuntime({ ...platform, ...overrides })
    runtime.start()
    await advanceTime()
    return runtime
  }
  const setConnected = (isConnected: boolean): void => networkListeners.forEach((listener) => listener(isConnected))

  return { platform, texts, handlers, calls, toasts, startApp, setConnected }
}
