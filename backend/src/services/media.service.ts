import { ApiError } from '@rentlark/contract'
import { and, eq, exists, inArray, not, notInArray, or, sql, type SQL } from 'drizzle-orm'
import { QueryBuilder } from 'drizzle-orm/pg-core'
import type { Context, MemberContext } from '../context'
import { documents } from '../models/documents.model'
import { media, mediaAttachments } from '../models/media.model'

/** A record that has images. Every member reads a logo or an item's images; `clientId` and managers read others. */
export type MediaOwner =
  | { recordType: 'business' | 'item'; recordId: string; clientId?: undefined }
  | { recordType: 'document' | 'incident' | 'inspection'; recordId: string; clientId: string }

/** Matches the images that have an attachment which satisfies `condition`. */
export const matchAttachedMedia = (condition?: SQL): SQL =>
  exists(
    new QueryBuilder({ casing: 'snake_case' })
      .select({ one: sql`1` })
      .from(mediaAttachments)
      .where(and(eq(mediaAttachments.mediaId, media.id), condition)),
  )

/** Attaches `keys` to a record. Throws 404 for a key that the caller did not upload, unless the record already has it. */
export const attachMedia = async (
  { db, membership }: MemberContext,
  { recordType, recordId, clientId }: MediaOwner,
  keys: string[],
): Promise<void> => {
  if (keys.length === 0) {
    return
  }
  const attachableMedia = db
    .select({
      mediaId: media.id,
      businessId: media.businessId,
      recordType: sql`${recordType}`.as('record_type'),
      recordId: sql`${recordId}::uuid`.as('record_id'),
      clientId: sql`${clientId ?? null}::uuid`.as('client_id'),
    })
    .from(media)
    .where(
      and(
        inArray(media.id, keys),
        // A membership belongs to one business, so this also confines the keys to it.
        or(eq(media.uploaderId, membership.id), matchAttachedMedia(eq(mediaAttachments.recordId, recordId))),
      ),
    )
  const attachments = await db
    .insert(mediaAttachments)
    .select(attachableMedia)
    .onConflictDoUpdate({ target: [mediaAttachments.mediaId, mediaAttachments.recordId], set: { recordType } })
    .returning({ key: mediaAttachments.mediaId })
  const unknownKey = keys.find((key) => !attachments.some((attachment) => attachment.key === key))
  if (unknownKey) {
    throw new ApiError('not_found', `image key ${unknownKey} was not found`)
  }
}

/** Makes `keys` the only images of an existing record. */
export const replaceMedia = async (context: MemberContext, owner: MediaOwner, keys: string[]): Promise<void> => {
  await attachMedia(context, owner, keys)
  await context.db
    .delete(mediaAttachments)
    .where(and(eq(mediaAttachments.recordId, owner.recordId), notInArray(mediaAttachments.mediaId, keys)))
}

/** Deletes the images that satisfy `condition` and belong to no record. Their files go once the transaction commits. */
export const deleteUnattachedMedia = async ({ db, jobQueue }: Context, condition: SQL): Promise<void> => {
  const deletedRows = await db
    .delete(media)
    .where(and(condition, not(matchAttachedMedia())))
    .returning({ key: media.id })
  if (deletedRows.length > 0) {
    await jobQueue.enqueueJob(db, 'deleteMediaFiles', { keys: deletedRows.map(({ key }) => key) })
  }
}

/** Deletes the images of the documents of `clientIds`, and the uploads that they never attached. */
export const deleteDocumentImages = async (context: Context, clientIds: string[]): Promise<void> => {
  const { db } = context
  const clearedDocuments = await db
    .update(documents)
    .set({ imageKeys: [] })
    .where(inArray(documents.clientId, clientIds))
    .returning({ id: documents.id })
  const documentIds = clearedDocuments.map(({ id }) => id)
  const attachments = await db
    .delete(mediaAttachments)
    .where(inArray(mediaAttachments.recordId, documentIds))
    .returning({ key: mediaAttachments.mediaId })
  const keys = attachments.map(({ key }) => key)
  await deleteUnattachedMedia(context, sql`(${inArray(media.id, keys)} or ${inArray(media.uploaderId, clientIds)})`)
}
