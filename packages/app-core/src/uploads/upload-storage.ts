import type { Platform } from '../runtime/platform'
import type { UploadEntry } from './upload-entry'

/** Entries outlive releases. Raise this when `UploadEntry` changes incompatibly, and convert in `parseEntries`. */
const STORAGE_VERSION = 1

interface StoredQueue {
  version: number
  entries: UploadEntry[]
}

/** The device could not store an entry. */
export class StorageError extends Error {
  override readonly name = 'StorageError'
}

export interface UploadStorage {
  readEntries: (userId: string) => Promise<UploadEntry[]>
  /** Applies `update` atomically across tabs, deletes the images of removed entries, and returns the new entries. */
  updateEntries: (userId: string, update: (entries: UploadEntry[]) => UploadEntry[]) => Promise<UploadEntry[]>
  deleteImages: (entries: UploadEntry[]) => Promise<unknown>
}

const parseStoredQueue = (text: string): Partial<StoredQueue> => {
  try {
    return (JSON.parse(text) as Partial<StoredQueue> | null) ?? {}
  } catch {
    return {}
  }
}

/** Corrupt `text` reads as an empty queue, so that it does not block new entries. */
const parseEntries = (text: string): UploadEntry[] => {
  const { version = STORAGE_VERSION, entries } = parseStoredQueue(text)
  // A tab that still runs an older release must not rewrite what a newer one stored.
  if (version > STORAGE_VERSION) {
    throw new StorageError(`stored upload queue has version ${version}; this release reads ${STORAGE_VERSION}`)
  }
  return Array.isArray(entries) ? entries : []
}

/** Calls `onEntries` with the result of each read and update, in the order in which they took effect. */
export const createUploadStorage = (
  { storage, imageStore, tabs, serverUrl }: Pick<Platform, 'storage' | 'imageStore' | 'tabs' | 'serverUrl'>,
  onEntries: (userId: string, entries: UploadEntry[]) => void,
): UploadStorage => {
  let lastOperation: Promise<unknown> = Promise.resolve()

  const runOperation = (userId: string, operate: (key: string) => Promise<UploadEntry[]>): Promise<UploadEntry[]> => {
    const key = `rentlark:uploads:${serverUrl}:${userId}`
    const operation = lastOperation.then(async () => {
      const entries = await (tabs ? tabs.runExclusively(key, () => operate(key)) : operate(key))
      onEntries(userId, entries)
      return entries
    })
    lastOperation = operation.catch(() => undefined)
    return operation
  }

  const loadEntries = async (key: string): Promise<UploadEntry[]> => {
    const text = await storage.getItem(key)
    return text ? parseEntries(text) : []
  }

  const deleteImages: UploadStorage['deleteImages'] = (entries) =>
    Promise.allSettled(entries.flatMap(({ images }) => images.map(({ fileName }) => imageStore.deleteImage(fileName))))

  return {
    readEntries: (userId) => runOperation(userId, loadEntries),
    updateEntries: (userId, update) =>
      runOperation(userId, async (key) => {
        const previousEntries = await loadEntries(key)
        const entries = update(previousEntries)
        await (entries.length > 0
          ? storage.setItem(key, JSON.stringify({ version: STORAGE_VERSION, entries } satisfies StoredQueue))
          : storage.removeItem(key))
        tabs?.notifyOtherTabs()
        await deleteImages(previousEntries.filter(({ id }) => !entries.some((entry) => entry.id === id)))
        return entries
      }),
    deleteImages,
  }
}
