import { DAY_MS } from '@rentlark/domain'
import { lt } from 'drizzle-orm'
import type { Context } from '../context'
import { runTransaction } from '../db/transaction'
import { deleteImageFiles } from '../media/media-files'
import { media } from '../models/media.model'
import { deleteUnattachedMedia } from '../services/media.service'

// Longer than an idempotency key lasts, so that a repeated upload never returns the key of a deleted image.
const UNATTACHED_MEDIA_RETENTION_MS = 92 * DAY_MS

export const deleteMediaFiles = async ({ config }: Context, { keys }: { keys: string[] }): Promise<void> => {
  for (const key of keys) {
    await deleteImageFiles(config.mediaDirectory, key)
  }
}

/** Deletes old images that belong to no record: abandoned uploads, and photos that were removed from an item. */
export const deleteExpiredMedia = (context: Context): Promise<void> =>
  runTransaction(context, (transaction) =>
    deleteUnattachedMedia(transaction, lt(media.createdAt, context.now - UNATTACHED_MEDIA_RETENTION_MS)),
  )
