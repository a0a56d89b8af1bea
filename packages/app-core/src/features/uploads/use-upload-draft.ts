import { useQuery } from '@tanstack/react-query'
import { useStore } from 'zustand'
import {
  compact,
  createLocalImage,
  useNavigation,
  useQueryModel,
  useRuntime,
  type LocalImage,
  type QueryModel,
  type UploadBody,
  type UploadKind,
} from '../..'
import { useQueuedUploads } from './use-queued-uploads'

/** A refused entry, opened for correction. */
export interface UploadDraft<Kind extends UploadKind> {
  id: string
  body: UploadBody<Kind>
  images: LocalImage[]
}

/** Reads the refused entry that the route's `entryId` names. `data` is null for a new record. */
export const useUploadDraft = <Kind extends UploadKind>(kind: Kind): QueryModel<UploadDraft<Kind> | null> => {
  const { entryId } = useNavigation().query
  const {
    platform: { imageStore },
    uploadQueue,
  } = useRuntime()
  const isLoaded = useStore(uploadQueue.store, (state) => state.isLoaded)
  const entry = useQueuedUploads(kind).find(({ id, failure }) => id === entryId && failure)

  const loadDraft = async (): Promise<UploadDraft<Kind> | null> => {
    if (!entry) {
      return null
    }
    const files = compact(await Promise.all(entry.images.map(({ fileName }) => imageStore.readImage(fileName))))
    return { id: entry.id, body: entry.body, images: files.map(createLocalImage) }
  }

  const query = useQueryModel(
    useQuery({
      queryKey: ['uploadDraft', entryId],
      queryFn: loadDraft,
      enabled: isLoaded && entryId !== undefined,
      staleTime: 'static',
      gcTime: 0,
      meta: { isTransient: true },
    }),
  )
  return entryId === undefined ? { ...query, data: null } : query
}
