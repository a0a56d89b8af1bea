import { jest } from '@jest/globals'
import { buildRoutePath, type Route } from '@rentlark/contract'
import { act, configure, render, screen } from '@testing-library/react-native'
import { setItemAsync } from 'expo-secure-store'
import { Linking } from 'react-native'
import { App, NATIVE_DEPENDENCIES, type AppDependencies } from '../../src'
import { getTokenKey } from '../../src/config/storage-keys'

export const SERVER_URL = 'https://rentals.example.test'

// In the time of the fake timers.
configure({ asyncUtilTimeout: 20_000 })

/** Returns an unsigned JWT, which is enough for the app: it reads only the expiry. */
export const createToken = (claims: { exp?: number; sub?: string } = {}): string =>
  [{ alg: 'none' }, claims].map((part) => `${Buffer.from(JSON.stringify(part)).toString('base64url')}.`).join('')

interface RenderOptions extends Partial<AppDependencies> {
  createApi: AppDependencies['createApi']
  /** The stored session token. Without one the app starts signed out. */
  token?: string
  /** The link that starts the app. */
  route?: Route
}

/** Renders the whole app with its real native adapters, and waits for its first screen. */
export const renderApp = async ({ token, route, ...dependencies }: RenderOptions): Promise<void> => {
  if (token) {
    await setItemAsync(getTokenKey(SERVER_URL), token)
  }
  jest.mocked(Linking.getInitialURL).mockResolvedValue(route ? `rentlark:/${buildRoutePath(route)}` : null)
  render(<App dependencies={{ ...NATIVE_DEPENDENCIES, defaultServerUrl: SERVER_URL, ...dependencies }} />)
  await screen.findAllByRole('heading')
}

/** Delivers `url` to the running app, as the system does. */
export const openLink = (url: string): Promise<void> =>
  act(async () => jest.mocked(Linking.addEventListener).mock.calls.forEach(([, listener]) => listener({ url })))
