import { jest } from '@jest/globals'
import { createStore } from 'zustand'
import { implementApi, type ApiCall, type UploadFile } from '../../src/api'
import type { TabCoordinator } from '../../src/runtime/platform'
import type { UploadRequest } from '../../src/uploads/upload-entry'
import { createUploadQueue } from '../../src/uploads/upload-queue'

type Interceptor = (call: ApiCall, createResponse: () => unknown) => unknown

export const createUploadRequest = (imageNames: string[] = [], fields: Partial<UploadRequest> = {}): UploadRequest => ({
  kind: 'incident',
  businessId: 'business-1',
  label: 'Damage',
  body: { bookingId: 'booking-1', type: 'damage', occurredAt: 1, description: 'Dent in the rear door' },
  images: imageNames.map((name) => ({ uri: name, file: { uri: name, name, type: 'image/jpeg' } })),
  ...fields,
})

/** Lets pending promises settle, and advances the fake timers by `durationMs`. */
export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs)

/** One device's storage, and a server that honours idempotency keys. Each `startQueue` is an app start or a tab. */
export const createUploadEnvironment = () => {
  const texts = new Map<string, string>()
  const files = new Map<string, UploadFile>()
  const locks = new Map<string, Promise<unknown>>()
  const tabListeners = new Map<TabCoordinator, () => void>()
  const responses = new Map<string | undefined, unknown>()
  const server = {
    userId: 'user-1',
    mutations: [] as ApiCall[],
    mediaKeys: [] as string[],
    records: [] as ApiCall['input'][],
    intercept: null as Interceptor | null,
  }
  const storage = {
    getItem: async (key: string) => texts.get(key) ?? null,
    setItem: async (key: string, text: string) => void texts.set(key, text),
    removeItem: async (key: string) => void texts.delete(key),
  }
  const imageStore = {
    saveImage: async (fileName: string, file: UploadFile) => void files.set(fileName, file),
    readImage: async (fileName: string) => files.get(fileName) ?? null,
    deleteImage: async (fileName: string) => void files.delete(fileName),
  }

  const applyMutation = ({ name, input }: ApiCall): unknown => {
    if (name !== 'uploadMedia') {
      return { id: `record-${server.records.push(input)}` }
    }
    server.mediaKeys.push(`key-${(input.file as { name: string }).name}`)
    return { key: server.mediaKeys.at(-1) }
  }

  const api = implementApi(async (call) => {
    const { idempotencyKey, signal } = call.options
    signal?.throwIfAborted()
    if (call.name === 'getAccount') {
      return { user: { id: server.userId } }
    }
    const createResponse = () =>
      responses.set(idempotencyKey, responses.get(idempotencyKey) ?? applyMutation(call)).get(idempotencyKey)
    server.mutations.push(call)
    return server.intercept ? server.intercept(call, createResponse) : createResponse()
  })

  const createTab = (): TabCoordinator => {
    const tab: TabCoordinator = {
      runExclusively: (lockName, run) => {
        const result = Promise.allSettled([locks.get(lockName)]).then(run)
        locks.set(lockName, result)
        return result
      },
      notifyOtherTabs: () => tabListeners.forEach((listener, otherTab) => otherTab !== tab && listener()),
      subscribeToOtherTabs: (listener) => {
        tabListeners.set(tab, listener)
        return () => tabListeners.delete(tab)
      },
    }
    return tab
  }

  const startQueue = ({ isOffline = false, isTab = false, serverUrl = 'https://rent.example.test' } = {}) => {
    const sessionStore = createStore(() => ({
      isRestored: true,
      account: { user: { id: 'user-1' } } as { user: { id: string } } | null,
    }))
    const connectivityStore = createStore(() => ({ isOffline }))
    const platform = { serverUrl, storage, imageStore, tabs: isTab ? createTab() : null }
    const queue = createUploadQueue({ platform, api, sessionStore, connectivityStore })
    return {
      ...queue,
      stop: queue.start(),
      listEntries: () => queue.store.getState().entries,
      goOnline: () => connectivityStore.setState({ isOffline: false }),
      signOut: () => sessionStore.setState({ account: null }),
      signIn: (id: string) => {
        server.userId = id
        sessionStore.setState({ account: { user: { id } } })
      },
    }
  }

  return { texts, files, storage, imageStore, server, startQueue }
}
