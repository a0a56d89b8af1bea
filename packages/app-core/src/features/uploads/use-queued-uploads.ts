import { useStore } from 'zustand'
import { useOptionalBusiness, useRuntime, type UploadEntry, type UploadKind } from '../..'

/** Returns the unsent entries of `kind` in the screen's business, or without `kind`, all of the user's. */
export const useQueuedUploads = <Kind extends UploadKind>(kind?: Kind): UploadEntry<Kind>[] => {
  const businessId = useOptionalBusiness()?.business.id
  const entries = useStore(useRuntime().uploadQueue.store, (state) => state.entries)
  return entries.filter(
    (entry): entry is UploadEntry<Kind> => !kind || (entry.kind === kind && entry.businessId === businessId),
  )
}

export const useUnsentUploadCount = (): number => useQueuedUploads().length
