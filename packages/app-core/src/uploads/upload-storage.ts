import type { UploadFile } from '../api'
import type { Platform } from '../runtime/platform'
import { listImageFileNames, parseQueue, serializeQueue, type StoredQueue } from './stored-queue'

/** The device could not store an entry. */
export class StorageError extends Error {
  override readonly name = 'StorageError'
}

export interface UploadStorage {
  readQueue: (userId: string) => Promise<StoredQueue>
  /** Atomically across tabs: stores `newFiles` by file name, applies the changes, and deletes the unused images. */
  updateQueue: (
    userId: string,
    getChanges: (queue: StoredQueue) => Partial<StoredQueue>,
    newFiles?: Map<string, UploadFile>,
  ) => Promise<StoredQueue>
}

/** The journal names the images that an update adds or removes, so that they are found again after a crash. */
const getJournalKey = (queueKey: string): string => `${queueKey}:journal`

/** Calls `onQueue` with the result of each read and update, in the order in which they took effect. */
export const createUploadStorage = (
  { storage, imageStore, tabs, serverUrl }: Pick<Platform, 'storage' | 'imageStore' | 'tabs' | 'serverUrl'>,
  onQueue: (userId: string, queue: StoredQueue) => void,
): UploadStorage => {
  let lastOperation: Promise<unknown> = Promise.resolve()

  const appendToJournal = async (key: string, fileNames: string[]): Promise<void> => {
    if (fileNames.length > 0) {
      await storage.setItem(getJournalKey(key), [await storage.getItem(getJournalKey(key)), ...fileNames].join(' '))
    }
  }

  const deleteUnusedImages = async (key: string): Promise<void> => {
    const journal = await storage.getItem(getJournalKey(key))
    if (journal) {
      const usedFileNames = listImageFileNames(await storage.getItem(key))
      const unusedFileNames = listImageFileNames(journal).filter((fileName) => !usedFileNames.includes(fileName))
      await Promise.all(unusedFileNames.map((fileName) => imageStore.deleteImage(fileName)))
      await storage.removeItem(getJournalKey(key))
    }
  }

  const runOperation = (userId: string, operate: (key: string) => Promise<StoredQueue>): Promise<StoredQueue> => {
    const key = `rentlark:uploads:${serverUrl}:${userId}`
    // After a failed deletion the journal remains, and the next operation retries.
    const run = (): Promise<StoredQueue> => operate(key).finally(() => deleteUnusedImages(key).catch(() => undefined))
    const operation = lastOperation.then(async () => {
      const { entries, unreadableEntries } = await (tabs ? tabs.runExclusively(key, run) : run())
      onQueue(userId, { entries, unreadableEntries })
      return { entries, unreadableEntries }
    })
    lastOperation = operation.catch(() => undefined)
    return operation
  }

  const updateQueue: UploadStorage['updateQueue'] = (userId, getChanges, newFiles = new Map()) =>
    runOperation(userId, async (key) => {
      const previousText = await storage.getItem(key)
      const previousQueue = parseQueue(previousText)
      if (previousQueue.isReadOnly) {
        throw new StorageError(`upload queue ${key} was stored by a later release`)
      }
      const queue = { ...previousQueue, ...getChanges(previousQueue) }
      const text = serializeQueue(queue)
      const removedFileNames = listImageFileNames(previousText).filter((fileName) => !text?.includes(fileName))
      await appendToJournal(key, [...newFiles.keys()])
      // A full device must still be able to remove an entry.
      await appendToJournal(key, removedFileNames).catch(() => undefined)
      // The bytes are stored first, so that a stored entry always has its images.
      for (const [fileName, file] of newFiles) {
        await imageStore.saveImage(fileName, file)
      }
      await (text ? storage.setItem(key, text) : storage.removeItem(key))
      tabs?.notifyOtherTabs()
      await Promise.allSettled(removedFileNames.map((fileName) => imageStore.deleteImage(fileName)))
      return queue
    })

  return {
    readQueue: (userId) => runOperation(userId, async (key) => parseQueue(await storage.getItem(key))),
    updateQueue,
  }
}
