import { nanoid } from 'nanoid'
import { createStore, type StoreApi } from 'zustand'
import type { RentalApi } from '../api'
import { sendEntry, type SendResult } from './send-entry'
import { createImageFileName, formatUnreadableEntry, type StoredQueue } from './stored-queue'
import type { UploadEntry, UploadRequest } from './upload-entry'
import { createUploadStorage, StorageError } from './upload-storage'

const FIRST_RETRY_DELAY_MS = 2000
const MAX_RETRY_DELAY_MS = 300_000

/** Holds the signed-in user's entries in all businesses, oldest first. */
export interface UploadQueueState extends StoredQueue {
  isLoaded: boolean
  /** The entry that this tab is sending. `fraction` is from 0 to 1. */
  progress: { entryId: string; fraction: number } | null
}

export type AttemptListener = (entry: UploadEntry, result: SendResult) => void

/** Sends agreements, documents, incidents and inspections exactly once, whenever the server is reachable. */
export interface UploadQueue {
  store: StoreApi<UploadQueueState>
  /** Resolves to the entry's id once it is stored on the device. Rejects with `StorageError`. */
  addEntry: (request: UploadRequest) => Promise<string>
  /** Sends a refused or a delayed entry now. */
  retryEntry: (entryId: string) => Promise<void>
  discardEntry: (entryId: string) => Promise<unknown>
  /** `text` is the result of `formatUnreadableEntry`. */
  discardUnreadableEntry: (text: string) => Promise<unknown>
  discardAllEntries: () => Promise<unknown>
  /** Calls `listener` after each attempt of this tab. Returns the unsubscribe function. */
  subscribeToAttempts: (listener: AttemptListener) => () => void
  /** Follows the session and the connection. Returns the stop function. */
  start: () => () => void
}

interface ObservedStore<State> {
  getState: () => State
  subscribe: (listener: () => void) => () => void
}

export interface UploadQueueDependencies {
  platform: Parameters<typeof createUploadStorage>[0]
  api: RentalApi
  sessionStore: ObservedStore<{ isRestored: boolean; account: { user: { id: string } } | null }>
  connectivityStore: ObservedStore<{ isOffline: boolean }>
}

/** Lasts while one user is signed in. */
interface QueueSession {
  userId: string
  controller: AbortController
  retries: Map<string, { attemptCount: number; timer: ReturnType<typeof setTimeout> | undefined }>
  lastRun: Promise<unknown>
}

export const createUploadQueue = ({
  platform,
  api,
  sessionStore,
  connectivityStore,
}: UploadQueueDependencies): UploadQueue => {
  const { imageStore, tabs } = platform
  const store = createStore<UploadQueueState>(() => ({
    entries: [],
    unreadableEntries: [],
    isLoaded: false,
    progress: null,
  }))
  const listeners = new Set<AttemptListener>()
  let activeSession: QueueSession | null = null
  const storage = createUploadStorage(platform, (userId, queue) => {
    if (userId === activeSession?.userId) {
      store.setState({ ...queue, isLoaded: true })
    }
  })

  const requireSession = (): QueueSession => {
    if (!activeSession) {
      throw new Error('upload queue requires a signed-in user')
    }
    return activeSession
  }

  /** Resolves to whether the entry still exists. */
  const updateEntry = async (
    { userId }: QueueSession,
    entryId: string,
    getChanges: (entry: UploadEntry) => Partial<UploadEntry>,
  ): Promise<boolean> => {
    const { entries } = await storage.updateQueue(userId, (queue) => ({
      entries: queue.entries.map((entry) => (entry.id === entryId ? { ...entry, ...getChanges(entry) } : entry)),
    }))
    return entries.some(({ id }) => id === entryId)
  }

  const removeEntry = ({ userId }: QueueSession, entryId: string): Promise<unknown> =>
    storage.updateQueue(userId, ({ entries }) => ({ entries: entries.filter(({ id }) => id !== entryId) }))

  const scheduleRetry = ({ retries }: QueueSession, entryId: string, minDelayMs: number): void => {
    const attemptCount = (retries.get(entryId)?.attemptCount ?? 0) + 1
    const backOffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS)
    const timer = setTimeout(
      () => {
        retries.set(entryId, { attemptCount, timer: undefined })
        requestRun()
      },
      Math.max(backOffMs, minDelayMs),
    )
    retries.set(entryId, { attemptCount, timer })
  }

  const attemptEntry = async (session: QueueSession, entry: UploadEntry): Promise<SendResult> => {
    const onProgress = (fraction: number): void => store.setState({ progress: { entryId: entry.id, fraction } })
    onProgress(0)
    const result = await sendEntry(session.userId, entry, {
      api,
      imageStore,
      signal: session.controller.signal,
      saveImages: (images) => updateEntry(session, entry.id, () => ({ images })),
      onProgress,
    })
    try {
      if (result.status === 'sent') {
        await removeEntry(session, entry.id)
      } else if (result.status === 'refused') {
        await updateEntry(session, entry.id, () => ({ failure: result.failure }))
      }
      return result
    } catch {
      // The outcome could not be stored. The next attempt receives the same one from the server.
      return { status: 'postponed', minDelayMs: 0 }
    } finally {
      store.setState({ progress: null })
    }
  }

  const sendDueEntries = async (session: QueueSession): Promise<void> => {
    const { signal } = session.controller
    while (!signal.aborted && !connectivityStore.getState().isOffline) {
      const { entries } = await storage.readQueue(session.userId)
      const entry = entries.find(({ id, failure }) => !failure && !session.retries.get(id)?.timer)
      const result = entry && (await attemptEntry(session, entry))
      if (!result || signal.aborted) {
        return
      }
      if (result.status === 'postponed') {
        scheduleRetry(session, entry.id, result.minDelayMs)
      }
      listeners.forEach((listener) => listener(entry, result))
    }
  }

  /** Runs follow one another, in this tab and across tabs. After a failed read of the storage, the next event retries. */
  const requestRun = (): void => {
    const session = activeSession
    if (session) {
      const run = (): Promise<void> => sendDueEntries(session)
      session.lastRun = Promise.allSettled([
        storage.readQueue(session.userId),
        session.lastRun.then(() => (tabs ? tabs.runExclusively(`rentlark:sender:${session.userId}`, run) : run())),
      ])
    }
  }

  const switchUser = (userId: string | undefined): void => {
    if (userId !== activeSession?.userId) {
      activeSession?.controller.abort()
      activeSession?.retries.forEach(({ timer }) => clearTimeout(timer))
      activeSession = userId
        ? { userId, controller: new AbortController(), retries: new Map(), lastRun: Promise.resolve() }
        : null
      store.setState(store.getInitialState())
    }
    requestRun()
  }

  const followSession = (): void => {
    const { isRestored, account } = sessionStore.getState()
    switchUser(isRestored ? account?.user.id : undefined)
  }

  const addEntry: UploadQueue['addEntry'] = async ({ images, replacedEntryId, ...request }) => {
    const { userId } = requireSession()
    const entryId = nanoid()
    const files = new Map(images.map(({ file }, index) => [createImageFileName(entryId, index), file]))
    const entry: UploadEntry = {
      ...request,
      id: entryId,
      createdAt: Date.now(),
      images: [...files.keys()].map((fileName) => ({ fileName, mediaKey: null })),
      failure: null,
    }
    try {
      await storage.updateQueue(
        userId,
        ({ entries }) => ({ entries: [...entries.filter(({ id }) => id !== replacedEntryId), entry] }),
        files,
      )
    } catch (cause) {
      throw new StorageError(`entryId ${entry.id} could not be stored`, { cause })
    }
    requestRun()
    return entry.id
  }

  const retryEntry: UploadQueue['retryEntry'] = async (entryId) => {
    const session = requireSession()
    clearTimeout(session.retries.get(entryId)?.timer)
    session.retries.delete(entryId)
    // The server deletes an image that stays unattached for months, after which its key is not found.
    await updateEntry(session, entryId, ({ failure, images }) => ({
      failure: null,
      images: failure?.code === 'not_found' ? images.map((image) => ({ ...image, mediaKey: null })) : images,
    }))
    requestRun()
  }

  const start: UploadQueue['start'] = () => {
    const stopFunctions = [
      sessionStore.subscribe(followSession),
      connectivityStore.subscribe(requestRun),
      tabs?.subscribeToOtherTabs(requestRun),
      () => switchUser(undefined),
    ]
    followSession()
    return () => stopFunctions.forEach((stop) => stop?.())
  }

  return {
    store,
    addEntry,
    retryEntry,
    discardEntry: (entryId) => removeEntry(requireSession(), entryId),
    discardUnreadableEntry: (text) =>
      storage.updateQueue(requireSession().userId, ({ unreadableEntries }) => ({
        unreadableEntries: unreadableEntries.filter((entry) => formatUnreadableEntry(entry) !== text),
      })),
    discardAllEntries: async () =>
      activeSession && storage.updateQueue(activeSession.userId, () => ({ entries: [], unreadableEntries: [] })),
    subscribeToAttempts: (listener) => {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    start,
  }
}
