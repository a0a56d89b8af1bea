import { afterEach, beforeEach, expect, jest, test } from '@jest/globals'
import { ApiError, type ErrorCode } from '@rentlark/contract'
import { NetworkError } from '../src/api'
import { formatUnreadableEntry } from '../src/uploads/stored-queue'
import { advanceTime, createUploadEnvironment, createUploadRequest } from './support/upload-environment'

const TWO_PHOTOS = createUploadRequest(['front', 'side'])
const ONE_RECORD_WITH_BOTH_PHOTOS = [{ businessId: 'business-1', body: { imageKeys: ['key-front', 'key-side'] } }]

const rejectWith = (code: ErrorCode, details?: ApiError['details']) => () =>
  Promise.reject(new ApiError(code, code, details))

beforeEach(() => void jest.useFakeTimers())
afterEach(() => void jest.useRealTimers())

test('holds an entry while offline, then sends it with its idempotency keys and frees its storage', async () => {
  const { server, texts, files, startQueue } = createUploadEnvironment()
  const queue = startQueue({ isOffline: true })
  const entryId = await queue.addEntry(TWO_PHOTOS)
  await advanceTime(60_000)
  expect(server.mutations).toEqual([])

  queue.goOnline()
  await advanceTime()

  expect(server.mutations.map(({ options }) => options.idempotencyKey)).toEqual([
    `${entryId}:0`,
    `${entryId}:1`,
    entryId,
  ])
  expect(server.records).toMatchObject(ONE_RECORD_WITH_BOTH_PHOTOS)
  expect([queue.listEntries().length, texts.size, files.size]).toEqual([0, 0, 0])
})

test('creates one record with two photos when the first response to every request is lost', async () => {
  const { server, startQueue } = createUploadEnvironment()
  server.intercept = ({ options }, respond) => {
    const response = respond()
    const isRepeat =
      server.mutations.filter((call) => call.options.idempotencyKey === options.idempotencyKey).length > 1
    return isRepeat ? response : Promise.reject(new NetworkError('response lost'))
  }
  const queue = startQueue()

  await queue.addEntry(TWO_PHOTOS)
  await advanceTime(60_000)

  expect(server.mutations).toHaveLength(6)
  expect(server.mediaKeys).toEqual(['key-front', 'key-side'])
  expect(server.records).toMatchObject(ONE_RECORD_WITH_BOTH_PHOTOS)
  expect(queue.listEntries()).toEqual([])
})

test('resumes after a restart between two photos without uploading the first again', async () => {
  const { server, startQueue } = createUploadEnvironment()
  server.intercept = (_call, respond) => (server.mediaKeys.length === 0 ? respond() : new Promise(() => undefined))
  const entryId = await startQueue().addEntry(TWO_PHOTOS)
  await advanceTime()
  Object.assign(server, { intercept: null, mutations: [] })

  startQueue()
  await advanceTime()

  expect(server.mutations.map(({ options }) => options.idempotencyKey)).toEqual([`${entryId}:1`, entryId])
  expect(server.records).toMatchObject(ONE_RECORD_WITH_BOTH_PHOTOS)
})

test('doubles the retry delay up to 5 minutes, and sends other entries meanwhile', async () => {
  const { server, startQueue } = createUploadEnvironment()
  const startTime = Date.now()
  const attemptSeconds: number[] = []
  server.intercept = ({ input }, respond) => {
    if (input.businessId === 'business-2') {
      return respond()
    }
    attemptSeconds.push((Date.now() - startTime) / 1000)
    return rejectWith('service_unavailable')()
  }
  const queue = startQueue()

  await queue.addEntry(createUploadRequest())
  await queue.addEntry(createUploadRequest([], { businessId: 'business-2' }))
  await advanceTime(1_200_000)

  expect(attemptSeconds).toEqual([0, 2, 6, 14, 30, 62, 126, 254, 510, 810, 1110])
  expect(server.records).toMatchObject([{ businessId: 'business-2' }])
})

test('waits for Retry-After after a 429, unless the user retries', async () => {
  const { server, startQueue } = createUploadEnvironment()
  server.intercept = rejectWith('rate_limited', { retryAfterSeconds: 90 })
  const queue = startQueue()
  const entryId = await queue.addEntry(createUploadRequest())
  await advanceTime(89_000)
  expect(server.mutations).toHaveLength(1)

  await queue.retryEntry(entryId)
  await advanceTime()

  expect(server.mutations).toHaveLength(2)
})

test('pauses after a 401 until the same user signs in', async () => {
  const { server, startQueue } = createUploadEnvironment()
  const queue = startQueue()
  server.intercept = () => {
    queue.signOut()
    return rejectWith('unauthenticated')()
  }
  await queue.addEntry(TWO_PHOTOS)
  await advanceTime(600_000)
  server.intercept = null

  queue.signIn('user-2')
  await advanceTime(600_000)
  expect([server.mutations.length, queue.listEntries().length]).toEqual([1, 0])

  queue.signIn('user-1')
  await advanceTime()
  expect(server.records).toMatchObject(ONE_RECORD_WITH_BOTH_PHOTOS)
})

test('sends nothing with another user’s session cookie, or to another server', async () => {
  const { server, startQueue } = createUploadEnvironment()
  server.userId = 'user-2'
  const queue = startQueue()
  await queue.addEntry(TWO_PHOTOS)
  await advanceTime(60_000)
  queue.stop()

  server.userId = 'user-1'
  startQueue({ serverUrl: 'https://other.example.test' })
  await advanceTime(600_000)

  expect(server.mutations).toEqual([])
})

test.each<ErrorCode>(['forbidden', 'not_found', 'payload_too_large', 'validation_failed'])(
  'stops only the entry that is refused with %s, and keeps its draft for a retry',
  async (code) => {
    const { server, files, startQueue } = createUploadEnvironment()
    server.intercept = ({ name }, respond) => (name === 'uploadMedia' ? rejectWith(code)() : respond())
    const queue = startQueue()
    const entryId = await queue.addEntry(TWO_PHOTOS)
    await queue.addEntry(createUploadRequest())
    await advanceTime(600_000)
    expect(queue.listEntries()).toMatchObject([{ id: entryId, body: TWO_PHOTOS.body, failure: { code } }])
    expect([server.mutations.length, server.records.length, files.size]).toEqual([2, 1, 2])

    server.intercept = null
    await queue.retryEntry(entryId)
    await advanceTime()

    expect(server.records.slice(1)).toMatchObject(ONE_RECORD_WITH_BOTH_PHOTOS)
  },
)

test('reports a lost image, and replaces the entry with its correction', async () => {
  const { server, files, startQueue } = createUploadEnvironment()
  const queue = startQueue({ isOffline: true })
  const replacedEntryId = await queue.addEntry(TWO_PHOTOS)
  files.delete(`${replacedEntryId}-1.jpg`)
  queue.goOnline()
  await advanceTime()
  expect(queue.listEntries()).toMatchObject([{ failure: { code: 'image_missing' } }])

  await queue.addEntry(createUploadRequest(['rear'], { replacedEntryId }))
  await advanceTime()

  expect(server.records).toMatchObject([{ body: { imageKeys: ['key-rear'] } }])
  expect([queue.listEntries().length, files.size]).toEqual([0, 0])
})

test('sends each entry once when two tabs add entries at the same time', async () => {
  const { server, startQueue } = createUploadEnvironment()
  const tabs = [1, 2].map(() => startQueue({ isTab: true, isOffline: true }))
  await Promise.all([...tabs, ...tabs].map((tab) => tab.addEntry(TWO_PHOTOS)))
  await advanceTime()
  expect(tabs.map((tab) => tab.listEntries().length)).toEqual([4, 4])

  tabs.forEach((tab) => tab.goOnline())
  await advanceTime()

  expect([server.mutations.length, server.records.length]).toEqual([12, 4])
  expect(tabs.map((tab) => tab.listEntries().length)).toEqual([0, 0])
})

test('creates no record for an entry that another tab discards during its upload', async () => {
  const { server, files, startQueue } = createUploadEnvironment()
  const otherTab = startQueue({ isTab: true, isOffline: true })
  const entryId = await otherTab.addEntry(TWO_PHOTOS)
  server.intercept = (_call, respond) => otherTab.discardEntry(entryId).then(respond)

  startQueue({ isTab: true })
  await advanceTime(60_000)

  expect([server.mediaKeys.length, server.records.length, files.size]).toEqual([1, 0, 0])
})

test('rejects with StorageError and leaves no file when the device cannot store an entry', async () => {
  const { server, storage, imageStore, files, startQueue } = createUploadEnvironment()
  const queue = startQueue()

  jest.spyOn(storage, 'setItem').mockRejectedValueOnce(new Error('quota exceeded'))
  await expect(queue.addEntry(TWO_PHOTOS)).rejects.toMatchObject({ name: 'StorageError' })
  jest.spyOn(imageStore, 'saveImage').mockRejectedValueOnce(new Error('quota exceeded'))
  await expect(queue.addEntry(TWO_PHOTOS)).rejects.toMatchObject({ name: 'StorageError' })
  await advanceTime()

  expect([server.mutations.length, files.size]).toEqual([0, 0])
})

test('creates no second record when a sent entry cannot be removed from storage', async () => {
  const { server, storage, startQueue } = createUploadEnvironment()
  jest.spyOn(storage, 'removeItem').mockRejectedValueOnce(new Error('disk failure'))
  const queue = startQueue()

  await queue.addEntry(TWO_PHOTOS)
  await advanceTime(2000)

  expect(server.records).toMatchObject(ONE_RECORD_WITH_BOTH_PHOTOS)
  expect(queue.listEntries()).toEqual([])
})

const STORAGE_KEY = 'rentlark:uploads:https://rent.example.test:user-1'

test('reads version 1 of the stored format', async () => {
  const { server, texts, startQueue } = createUploadEnvironment()
  texts.set(
    STORAGE_KEY,
    `{"version":1,"entries":[{"id":"e1","kind":"document","businessId":"b1","label":"Photo ID","createdAt":1,
      "body":{"clientId":"c1","type":"photo_id"},"images":[{"fileName":"e1-0.jpg","mediaKey":"k1"}],"failure":null}]}`,
  )

  startQueue()
  await advanceTime()

  expect(server.mutations).toMatchObject([
    {
      name: 'createDocument',
      input: { businessId: 'b1', body: { clientId: 'c1', type: 'photo_id', imageKeys: ['k1'] } },
    },
  ])
})

test.each(['{"version":1,"entr', 'null', '{"version":1}'])(
  'sends a new entry after the corrupt queue %s, and keeps that text',
  async (text) => {
    const { server, texts, startQueue } = createUploadEnvironment()
    texts.set(STORAGE_KEY, text)

    await startQueue().addEntry(TWO_PHOTOS)
    await advanceTime()
    const restartedQueue = startQueue()
    await advanceTime()

    expect(server.records).toMatchObject(ONE_RECORD_WITH_BOTH_PHOTOS)
    expect(restartedQueue.store.getState().unreadableEntries).toEqual([text])
  },
)

test('keeps an unreadable entry and its images until it is discarded, and sends the others', async () => {
  const { server, texts, files, startQueue } = createUploadEnvironment()
  const offlineQueue = startQueue({ isOffline: true })
  const entryId = await offlineQueue.addEntry(createUploadRequest(['rear']))
  await offlineQueue.addEntry(TWO_PHOTOS)
  texts.set(STORAGE_KEY, texts.get(STORAGE_KEY)!.replace('"incident"', '"unknown"'))

  const queue = startQueue()
  await advanceTime()
  const { unreadableEntries } = queue.store.getState()
  expect(server.records).toMatchObject(ONE_RECORD_WITH_BOTH_PHOTOS)
  expect(unreadableEntries).toMatchObject([{ id: entryId, body: TWO_PHOTOS.body }])
  expect([...files.keys()]).toEqual([`${entryId}-0.jpg`])

  await queue.discardUnreadableEntry(formatUnreadableEntry(unreadableEntries[0]))
  expect([texts.size, files.size]).toEqual([0, 0])
})

test.each(['saveImage', 'deleteImage'] as const)(
  'deletes the images that a crash in the second call of %s leaves',
  async (methodName) => {
    const { texts, files, imageStore, startQueue } = createUploadEnvironment()
    const originalMethod = imageStore[methodName] as typeof imageStore.deleteImage
    jest
      .spyOn(imageStore, methodName)
      .mockImplementationOnce(originalMethod)
      .mockImplementationOnce(() => new Promise(() => undefined))
    void startQueue().addEntry(TWO_PHOTOS)
    await advanceTime()
    expect(files.size).toBe(1)

    startQueue()
    await advanceTime()

    expect([texts.size, files.size]).toEqual([0, 0])
  },
)

test('leaves a queue that a later release stored unchanged', async () => {
  const { texts, startQueue } = createUploadEnvironment()
  texts.set(STORAGE_KEY, '{"version":2,"reports":[1]}')

  await expect(startQueue().addEntry(TWO_PHOTOS)).rejects.toMatchObject({ name: 'StorageError' })
  expect(texts.get(STORAGE_KEY)).toBe('{"version":2,"reports":[1]}')
})
