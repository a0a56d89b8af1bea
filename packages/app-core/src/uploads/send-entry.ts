import { ApiError } from '@rentlark/contract'
import { forwardCall, isTransientError, type RentalApi } from '../api'
import type { ImageStore } from '../runtime/platform'
import { UPLOAD_ENDPOINTS, type UploadEntry, type UploadFailure } from './upload-entry'

export type SendResult =
  | { status: 'sent'; recordId: string }
  | { status: 'refused'; failure: UploadFailure }
  | { status: 'postponed'; minDelayMs: number }

interface SendOptions {
  api: RentalApi
  imageStore: ImageStore
  /** Aborted when the entry's user is no longer signed in. */
  signal: AbortSignal
  /** Stores the media keys so far. Resolves to false if the entry was discarded meanwhile. */
  saveImages: (images: UploadEntry['images']) => Promise<boolean>
  /** `fraction` is from 0 to 1. */
  onProgress: (fraction: number) => void
}

const POSTPONED: SendResult = { status: 'postponed', minDelayMs: 0 }

const performRequests = async (
  userId: string,
  { id, kind, businessId, body, ...entry }: UploadEntry,
  { api, imageStore, signal, saveImages, onProgress }: SendOptions,
): Promise<SendResult> => {
  // Tabs share one session cookie, and another tab may have signed in as someone else.
  if ((await api.getAccount({}, { signal })).user.id !== userId) {
    return POSTPONED
  }
  const images = [...entry.images]
  for (const [index, { fileName, mediaKey }] of entry.images.entries()) {
    if (mediaKey) {
      continue
    }
    const file = await imageStore.readImage(fileName)
    if (!file) {
      return { status: 'refused', failure: { code: 'image_missing' } }
    }
    const { key } = await api.uploadMedia(
      { query: { businessId }, file },
      {
        idempotencyKey: `${id}:${index}`,
        signal,
        onUploadProgress: (fraction) => onProgress((index + fraction) / images.length),
      },
    )
    images[index] = { fileName, mediaKey: key }
    if (!(await saveImages([...images]))) {
      return POSTPONED
    }
  }
  const record = (await forwardCall(api, {
    name: UPLOAD_ENDPOINTS[kind],
    input: { businessId, body: { ...body, imageKeys: images.map(({ mediaKey }) => mediaKey) } },
    options: { idempotencyKey: id, signal },
  })) as { id: string }
  return { status: 'sent', recordId: record.id }
}

const classifyError = (error: unknown): SendResult => {
  if (!(error instanceof ApiError) || error.code === 'unauthenticated') {
    return POSTPONED
  }
  return isTransientError(error)
    ? { status: 'postponed', minDelayMs: (error.details?.retryAfterSeconds ?? 0) * 1000 }
    : { status: 'refused', failure: { code: error.code, details: error.details } }
}

/** Uploads the images that have no media key yet, then creates the record. A repeat duplicates nothing. Never rejects. */
export const sendEntry = (userId: string, entry: UploadEntry, options: SendOptions): Promise<SendResult> =>
  performRequests(userId, entry, options).catch(classifyError)
