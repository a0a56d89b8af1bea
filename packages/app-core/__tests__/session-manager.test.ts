import { beforeEach, expect, jest, test } from '@jest/globals'
import { ApiError } from '@rentlark/contract'
import { NetworkError } from '../src/api'
import { advanceTime, createAccount, createSession, createTestDevice, delayResponse } from './support/test-device'

const QUERY_KEY = ['business-1', 'listServices']

beforeEach(() => void jest.useFakeTimers())

const rejectSession = () => Promise.reject(new ApiError('unauthenticated', 'session is revoked'))

const startSignedInApp = async (options?: Parameters<typeof createTestDevice>[0]) => {
  const device = createTestDevice(options)
  const runtime = await device.startApp()
  await runtime.session.signIn(createSession())
  runtime.queryClient.setQueryData(QUERY_KEY, ['Child seat'])
  await advanceTime(2000)
  return { device, ...runtime }
}

test('restores the account and the cache while the server is unreachable', async () => {
  const { device } = await startSignedInApp()

  const { session, queryClient } = await device.startApp()

  expect(session.store.getState()).toMatchObject({
    isRestored: true,
    token: 'token-of-user-1',
    account: createAccount(),
  })
  expect(queryClient.getQueryData(QUERY_KEY)).toEqual(['Child seat'])
})

test('keeps the lists and the 1,000 newest record queries in the stored cache', async () => {
  const { device, queryClient } = await startSignedInApp()
  const getBookingKey = (index: number) => ['business-1', 'getBooking', { bookingId: `booking-${index}` }]
  for (let index = 0; index <= 1000; index++) {
    queryClient.setQueryData(getBookingKey(index), index, { updatedAt: Date.now() + index })
  }
  await advanceTime(2000)

  const restoredClient = (await device.startApp()).queryClient

  expect([QUERY_KEY, ...[0, 1, 1000].map(getBookingKey)].map((key) => restoredClient.getQueryData(key))).toEqual([
    ['Child seat'],
    undefined,
    1,
    1000,
  ])
})

test('discards the cache of another release, and keeps the session', async () => {
  const { device } = await startSignedInApp()

  const { session, queryClient } = await device.startApp({ buildId: 'build-2' })

  expect(session.store.getState().account).toEqual(createAccount())
  expect(queryClient.getQueryData(QUERY_KEY)).toBeUndefined()
})

test('removes the token, the account and the cache from the device after a 401', async () => {
  const { device, api, session, queryClient } = await startSignedInApp()
  device.handlers.getAccount = rejectSession
  queryClient.setQueryData(QUERY_KEY, ['Delivery'])

  await expect(api.getAccount()).rejects.toMatchObject({ status: 401 })
  await advanceTime(2000)

  expect(session.store.getState()).toMatchObject({ account: null, token: null })
  expect([...device.texts.values()]).toEqual(['{"account":null,"activeBusinessId":null,"language":"en"}'])
})

test('starts signed out when the token has expired', async () => {
  const { device } = await startSignedInApp()
  device.texts.delete('token')

  const { session, queryClient } = await device.startApp()

  expect(session.store.getState()).toMatchObject({ isRestored: true, account: null })
  expect(queryClient.getQueryData(QUERY_KEY)).toBeUndefined()
})

test('drops the cache when the cookie belongs to another user', async () => {
  const { device, session, queryClient } = await startSignedInApp({ hasTokenStore: false })
  device.handlers.getAccount = () => createAccount('user-2')

  await session.synchronize()

  expect(session.store.getState().account?.user.id).toBe('user-2')
  expect(queryClient.getQueryData(QUERY_KEY)).toBeUndefined()
  expect([...device.texts.values()].join()).not.toMatch(/Child seat|token-of/)
})

test('signs out offline with a token, but not with a cookie that only the server can remove', async () => {
  const phone = await startSignedInApp()
  const web = await startSignedInApp({ hasTokenStore: false })

  await phone.session.signOut()
  await expect(web.session.signOut()).rejects.toBeInstanceOf(NetworkError)

  expect(phone.session.store.getState().account).toBeNull()
  expect(web.session.store.getState().account).toEqual(createAccount())
})

test('ignores an account response that arrives after sign-out', async () => {
  const { device, session } = await startSignedInApp()
  device.handlers.getAccount = delayResponse(1000, () => createAccount())
  void session.refreshAccount()

  await session.signOut()
  await advanceTime(1000)

  expect(session.store.getState().account).toBeNull()
})

test('ignores an account response that is older than the current account', async () => {
  const { device, session } = await startSignedInApp()
  device.handlers.getAccount = delayResponse(1000, () => createAccount())
  void session.refreshAccount()

  await session.setAccount(createAccount('user-1', 'Maria Meyer'))
  await advanceTime(1000)

  expect(session.store.getState().account?.user.displayName).toBe('Maria Meyer')
})

test('keeps a new session when a request of the previous one ends in a 401', async () => {
  const { device, session } = await startSignedInApp()
  device.handlers.getAccount = delayResponse(1000, rejectSession)
  void session.synchronize()
  await advanceTime()

  await session.clear()
  await session.signIn(createSession('user-2'))
  await advanceTime(1000)

  expect(session.store.getState().token).toBe('token-of-user-2')
})

test('opens the session of a cookie when the stored session is unreadable and storage is full', async () => {
  const device = createTestDevice({ hasTokenStore: false })
  device.texts.set('rentlark:session:https://rent.example.test', '{"account":')
  device.handlers.getServerInfo = () => ({ hasSessionCookie: true })
  device.handlers.getAccount = () => createAccount()

  const { session } = await device.startApp({
    storage: { ...device.platform.storage, setItem: () => Promise.reject(new Error('quota exceeded')) },
  })

  expect(session.store.getState()).toMatchObject({ isRestored: true, account: createAccount() })
})
