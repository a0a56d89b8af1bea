import { eq, inArray, isNull, or, sql } from 'drizzle-orm'
import { prepareSelect } from '../db/rows'
import { getSingleRow, requireRow } from '../errors'
import { processImage } from '../media/image-processing'
import { openImageFile, writeImageFiles } from '../media/media-files'
import { media, mediaAttachments } from '../models/media.model'
import { memberships } from '../models/memberships.model'
import type { Handler, StagedHandler } from '../routes/handler'
import { matchAttachedMedia } from '../services/media.service'

const CATALOGUE_CACHE_CONTROL = 'private, max-age=2592000, immutable'

const isCatalogueImage = matchAttachedMedia(inArray(mediaAttachments.recordType, ['business', 'item']))

const selectReadableMedia = prepareSelect('select_readable_media', {
  table: sql`${media} join ${memberships} on ${eq(memberships.businessId, media.businessId)}`,
  columns: { businessId: media.businessId, isCatalogueImage: sql<boolean>`${isCatalogueImage}` },
  where: [
    eq(media.id, sql.placeholder('key')),
    eq(memberships.userId, sql.placeholder('userId')),
    isNull(memberships.archivedAt),
    or(
      eq(memberships.role, 'manager'),
      eq(media.uploaderId, memberships.id),
      isCatalogueImage,
      matchAttachedMedia(eq(mediaAttachments.clientId, memberships.id)),
    ),
  ],
})

export const uploadMedia: StagedHandler<'uploadMedia'> = async (context, { file }) => {
  const { db, config, business, membership, now } = context
  const files = await processImage(context, file.path)
  // The row commits before the files are written, so that the cleanup job finds every file, whatever fails next.
  const { key } = getSingleRow(
    await db
      .insert(media)
      .values({ businessId: business.id, uploaderId: membership.id, createdAt: now })
      .returning({ key: media.id }),
  )
  await writeImageFiles(config.mediaDirectory, key, files)
  return () => Promise.resolve({ key })
}

/** A browser may keep catalogue photos and logos. It stores no client's images, which would outlive the session. */
export const getMedia: Handler<'getMedia'> = async ({ db, config, user, apiKey }, { params: { key }, query }) => {
  const images = await selectReadableMedia(db, { key, userId: user.id })
  const image = requireRow(
    images.filter(({ businessId }) => !apiKey || businessId === apiKey.businessId),
    `image key ${key}`,
  )
  return {
    content: await openImageFile(config.mediaDirectory, key, query.size),
    cacheControl: image.isCatalogueImage ? CATALOGUE_CACHE_CONTROL : 'private, no-store',
  }
}
