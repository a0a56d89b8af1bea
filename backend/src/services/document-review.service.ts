import { and, eq, sql } from 'drizzle-orm'
import type { Context } from '../context'
import { documents, type DocumentRow } from '../models/documents.model'
import { memberships } from '../models/memberships.model'

/** Clears `isRenewed` on the documents that `renewal` may have replaced, after its approval is withdrawn. */
export const unmarkRenewedDocuments = async (
  { db }: Context,
  renewal: Pick<DocumentRow, 'clientId' | 'typeKey'>,
): Promise<void> => {
  await db
    .update(documents)
    .set({ isRenewed: false })
    .where(and(eq(documents.clientId, renewal.clientId), eq(documents.typeKey, renewal.typeKey)))
}

/** Matches the review queue: the pending documents of clients who are not archived. */
export const IS_AWAITING_REVIEW = sql`${documents.status} = 'pending' and (
  select clients.archived_at is null from ${memberships} clients where clients.id = ${documents.clientId}
)`
