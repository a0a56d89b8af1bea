import { useStore } from 'zustand'
import { useOptionalBusiness, useRuntime, type UploadEntry, type UploadKind } from '../..'
import { formatUnreadableEntry } from '../../uploads/stored-queue'

/** Returns the unsent entries of `kind` in the screen's business, or without `kind`, all of the user's. */
export const useQueuedUploads = <Kind extends UploadKind>(kind?: Kind): UploadEntry<Kind>[] => {
  const businessId = useOptionalBusiness()?.business.id
  const entries = useStore(useRuntime().uploadQueue.store, (state) => state.entries)
  return entries.filter(
    (entry): entry is UploadEntry<Kind> => !kind || (entry.kind === kind && entry.businessId === businessId),
  )
}

/** Returns the text of each entry that this release cannot read. Such an entry matches no `kind`. */
export const useUnreadableUploads = (kind?: UploadKind): string[] => {
  const entries = useStore(useRuntime().uploadQueue.store, (state) => state.unreadableEntries)
  return kind ? [] : [...new Set(entries.map(formatUnreadableEntry))]
}

export const useUnsentUploadCount = (): number => useQueuedUploads().length + useUnreadableUploads().length
