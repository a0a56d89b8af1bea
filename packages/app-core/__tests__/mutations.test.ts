import { beforeEach, expect, jest, test } from '@jest/globals'
import { ApiError } from '@rentlark/contract'
import { InfiniteQueryObserver } from '@tanstack/react-query'
import { NetworkError } from '../src/api'
import { createTestDevice } from './support/test-device'

const INPUT = { businessId: 'business-1', body: { name: 'Delivery', price: 4500, per: 'booking' } } as const

beforeEach(() => void jest.useFakeTimers())

test.each([
  { outcome: 'a lost response', error: new NetworkError('timeout'), repeatedPrice: 4500, keyCount: 1 },
  { outcome: 'a 503', error: new ApiError('service_unavailable', 'down'), repeatedPrice: 4500, keyCount: 1 },
  { outcome: 'a lost response and an edit', error: new NetworkError('timeout'), repeatedPrice: 5000, keyCount: 2 },
  { outcome: 'a refusal', error: new ApiError('forbidden', 'wrong role'), repeatedPrice: 4500, keyCount: 2 },
  { outcome: 'a success', error: null, repeatedPrice: 4500, keyCount: 2 },
])(
  'uses $keyCount idempotency keys for a mutation and its repeat after $outcome',
  async ({ error, repeatedPrice, keyCount }) => {
    const { handlers, calls, startApp } = createTestDevice()
    const { api } = await startApp()
    handlers.createService = () => (error && calls.length === 1 ? Promise.reject(error) : {})

    await Promise.allSettled([api.createService(INPUT)])
    await api.createService({ ...INPUT, body: { ...INPUT.body, price: repeatedPrice } })

    const keys = calls.map(({ options }) => options.idempotencyKey)
    expect(keys).toEqual([expect.any(String), expect.any(String)])
    expect(new Set(keys).size).toBe(keyCount)
  },
)

test('gives concurrent identical mutations one idempotency key', async () => {
  const { handlers, calls, startApp } = createTestDevice()
  const { api } = await startApp()
  handlers.createService = () => ({})

  await Promise.all([api.createService(INPUT), api.createService(INPUT)])

  expect(calls[1]!.options.idempotencyKey).toBe(calls[0]!.options.idempotencyKey)
})

test('invalidates the queries of the business, except that of a deleted record', async () => {
  const { handlers, startApp } = createTestDevice()
  const { api, queryClient } = await startApp()
  const queryKeys = [
    ['business-1', 'listServices'],
    ['business-1', 'getService'],
    ['business-2', 'listServices'],
  ]
  queryKeys.forEach((queryKey) => queryClient.setQueryData(queryKey, 'cached'))
  handlers.deleteService = () => undefined

  await api.deleteService({ businessId: 'business-1', serviceId: 'service-1' })

  expect(queryKeys.map((queryKey) => queryClient.getQueryState(queryKey)?.isInvalidated)).toEqual([true, false, false])
})

test('resolves a mutation while a list of three pages is still refetching', async () => {
  const { handlers, startApp } = createTestDevice()
  const { api, queryClient } = await startApp()
  const observer = new InfiniteQueryObserver(queryClient, {
    queryKey: ['business-1', 'listServices', 'pages'],
    queryFn: () => new Promise<string>(() => undefined),
    initialData: { pages: ['first', 'second', 'third'], pageParams: [0, 1, 2] },
    initialPageParam: 0,
    getNextPageParam: () => null,
    refetchOnMount: false,
  })
  const unsubscribe = observer.subscribe(jest.fn())
  handlers.createService = () => ({})

  await api.createService(INPUT)

  expect(observer.getCurrentResult().isRefetching).toBe(true)
  unsubscribe()
})
