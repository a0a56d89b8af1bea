import type { Inspection } from '@rentlark/contract'
import type { UploadEntry } from '../..'

/** An inspection that is on the server, or with an `id` of null and no `imageKeys`, in this device's upload queue. */
export interface RecordedInspection extends Pick<
  Inspection,
  'kind' | 'itemId' | 'checklist' | 'reading' | 'notes' | 'at' | 'imageKeys'
> {
  id: string | null
  reporterId: string | null
  photoCount: number
}

export const readStoredInspection = (inspection: Inspection): RecordedInspection => ({
  ...inspection,
  photoCount: inspection.imageKeys.length,
})

export const readQueuedInspection = ({ body, images, createdAt }: UploadEntry<'inspection'>): RecordedInspection => ({
  id: null,
  reporterId: null,
  kind: body.kind ?? 'periodic',
  itemId: body.itemId ?? null,
  checklist: body.checklist,
  reading: body.reading ?? null,
  notes: body.notes ?? '',
  at: body.at ?? createdAt,
  imageKeys: [],
  photoCount: images.length,
})
