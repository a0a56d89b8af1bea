import { beforeEach, expect, jest, test } from '@jest/globals'
import { ApiError } from '@rentlark/contract'
import { NetworkError, ProxyError } from '../src/api'
import { advanceTime, createTestDevice, delayResponse } from './support/test-device'

const businessId = 'business-1'

beforeEach(() => void jest.useFakeTimers())

const startApp = async () => {
  const device = createTestDevice()
  const runtime = await device.startApp()
  return { ...device, ...runtime, isOffline: () => runtime.connectivityStore.getState().isOffline }
}

test('is offline from 8 seconds into a read until its response arrives', async () => {
  const { api, handlers, isOffline } = await startApp()
  handlers.listServices = delayResponse(10_000, () => ({ data: [] }))
  void api.listServices({ businessId })

  await advanceTime(7999)
  expect(isOffline()).toBe(false)
  await advanceTime(1)
  expect(isOffline()).toBe(true)
  await advanceTime(2000)
  expect(isOffline()).toBe(false)
})

test('stays online during a slow mutation and after a refusal', async () => {
  const { api, handlers, isOffline } = await startApp()
  handlers.deleteService = delayResponse(20_000, () => undefined)
  handlers.listServices = () => Promise.reject(new ApiError('forbidden', 'role client may not list'))

  void api.deleteService({ businessId, serviceId: 'service-1' })
  await expect(api.listServices({ businessId })).rejects.toMatchObject({ status: 403 })
  await advanceTime(19_000)

  expect(isOffline()).toBe(false)
})

test('stays online after a proxy error, unless the health check fails too', async () => {
  const { api, handlers, isOffline } = await startApp()
  handlers.listServices = () => Promise.reject(new ProxyError('status 504'))

  handlers.getHealth = () => ({ status: 'ok' })
  await expect(api.listServices({ businessId })).rejects.toMatchObject({ code: 'service_unavailable' })
  expect(isOffline()).toBe(false)

  handlers.getHealth = () => Promise.reject(new ProxyError('status 502'))
  await expect(api.listServices({ businessId })).rejects.toBeInstanceOf(NetworkError)
  expect(isOffline()).toBe(true)
})

test('polls the server after a failed request, then invalidates the cache and stops polling', async () => {
  const { api, handlers, calls, queryClient, isOffline } = await startApp()
  queryClient.setQueryData([businessId], 'cached')
  await expect(api.listServices({ businessId })).rejects.toBeInstanceOf(NetworkError)
  await advanceTime(3000)
  expect(isOffline()).toBe(true)

  handlers.getHealth = () => ({ status: 'ok' })
  await advanceTime(30_000)

  expect(isOffline()).toBe(false)
  expect(queryClient.getQueryState([businessId])?.isInvalidated).toBe(true)
  expect(calls.map(({ name }) => name)).toEqual(['listServices', 'getHealth', 'getHealth'])
})

test('is offline as soon as the network is lost, and online only once the server responds', async () => {
  const { handlers, setConnected, isOffline } = await startApp()

  setConnected(false)
  expect(isOffline()).toBe(true)
  setConnected(true)
  await advanceTime()
  expect(isOffline()).toBe(true)

  handlers.getHealth = () => ({ status: 'ok' })
  setConnected(true)
  await advanceTime()
  expect(isOffline()).toBe(false)
})
