import { createHash } from 'node:crypto'
import { expect, jest, test } from '@jest/globals'
import AsyncStorage from '@react-native-async-storage/async-storage'
import type { ApiOptions } from '@rentlark/app-core/api'
import { PHONE_REDIRECT_URI } from '@rentlark/contract'
import { fireEvent, screen } from '@testing-library/react-native'
import { Image } from 'expo-image'
import * as SecureStore from 'expo-secure-store'
import { openAuthSessionAsync, type WebBrowserAuthSessionResult } from 'expo-web-browser'
import { getTokenKey } from '../src/config/storage-keys'
import { NATIVE_DEPENDENCIES } from '../src/device/native-dependencies'
import { createTokenStore } from '../src/device/token-store'
import { createToken, openLink, renderApp, SERVER_URL } from './support/render-app'
import { ACCOUNT, createScriptedApi } from './support/scripted-api'

const TOKEN = createToken({ sub: 'session-1' })
const CALLBACK_URL = `${PHONE_REDIRECT_URI}?code=single-use`

const createSession = jest.fn((_input: Record<string, unknown>) => ({ ...ACCOUNT, token: TOKEN }))
const createApi = () => createScriptedApi({ createSession, getAccount: () => ACCOUNT })

const signInWithProvider = async (result: { type: string; url?: string }) => {
  jest.mocked(openAuthSessionAsync).mockResolvedValue(result as WebBrowserAuthSessionResult)
  fireEvent.press(await screen.findByRole('button', { name: 'Continue with Acme ID' }))
}

test('signs in through the system browser with PKCE, and keeps the token in the secure store only', async () => {
  await renderApp({ createApi })
  await signInWithProvider({ type: 'success', url: CALLBACK_URL })
  await screen.findByText('Welcome to Rentlark')

  const [startUrl, redirectUri] = jest.mocked(openAuthSessionAsync).mock.lastCall!
  const { code, codeVerifier } = createSession.mock.lastCall![0].body as { code: string; codeVerifier: string }
  expect(redirectUri).toBe('rentlark://sign-in/callback')
  expect(code).toBe('single-use')
  expect(new URL(startUrl).searchParams.get('codeChallenge')).toBe(
    createHash('sha256').update(codeVerifier).digest('base64url'),
  )
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(getTokenKey(SERVER_URL), TOKEN, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  })
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(TOKEN)
})

// On Android the redirect is also a link event, which can arrive after the session has reported "dismiss".
test.each([{ type: 'dismiss' }, { type: 'success', url: CALLBACK_URL }])(
  'exchanges the code once and keeps an invite link when the browser reports $type and the redirect arrives as a link',
  async (result) => {
    await renderApp({ createApi, route: { name: 'invite', code: 'ABCD2345' } })
    await signInWithProvider(result)
    await openLink(CALLBACK_URL)

    expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue('ABCD2345')
    expect(createSession).toHaveBeenCalledTimes(1)
  },
)

test.each([
  ['has expired', createToken({ exp: 1 })],
  ['is not a JWT', 'opaque'],
])('starts signed out if the stored token %s', async (_description, token) => {
  await renderApp({ createApi, token })

  expect(await screen.findByRole('button', { name: 'Continue with Acme ID' })).toBeOnTheScreen()
})

test('starts signed out if the keystore cannot decrypt the token', async () => {
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(new Error('could not decrypt the value'))
  await renderApp({ createApi, token: TOKEN })

  expect(await screen.findByRole('button', { name: 'Continue with Acme ID' })).toBeOnTheScreen()
})

test('deletes the cached images together with the token', async () => {
  const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockResolvedValue(true)
  const clearMemoryCache = jest.spyOn(Image, 'clearMemoryCache').mockResolvedValue(true)
  const tokenStore = createTokenStore(NATIVE_DEPENDENCIES.secureStorage, SERVER_URL)
  await tokenStore.writeToken(TOKEN)

  await tokenStore.deleteToken()

  expect(await tokenStore.readToken()).toBeNull()
  expect(clearDiskCache).toHaveBeenCalledTimes(1)
  expect(clearMemoryCache).toHaveBeenCalledTimes(1)
})

test('asks for the server if the build names none', async () => {
  const createServerApi = jest.fn((_options: ApiOptions) => createApi())
  await renderApp({ createApi: createServerApi, defaultServerUrl: '' })

  fireEvent.changeText(screen.getByLabelText('Server address'), 'hire.example.test')
  fireEvent.press(screen.getByRole('button', { name: 'Connect' }))

  expect(await screen.findByRole('button', { name: 'Continue with Acme ID' })).toBeOnTheScreen()
  expect(createServerApi.mock.lastCall![0].serverUrl).toBe('https://hire.example.test')
})
