import { and, eq, isNull, lt, or } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { matchRecord } from '../db/conditions'
import { requireRow } from '../errors'
import { agreements } from '../models/handovers.model'
import { memberships } from '../models/memberships.model'
import type { PdfFile } from '../pdf'

/** Returns the file as it was stored at signing, or throws 404. */
export const loadAgreementPdf = async (context: BusinessContext, agreementId: string): Promise<PdfFile> =>
  requireRow(
    await context.db
      .select({ fileName: agreements.fileName, content: agreements.content })
      .from(agreements)
      .where(matchRecord(context, agreements, agreementId)),
    `agreementId ${agreementId}`,
  )

/** Counts a signature as the client's acceptance of its terms, unless they have accepted that version or a later one. */
export const recordTermsAcceptance = async (
  { db }: BusinessContext,
  { clientId, termsVersion, signedAt }: Pick<typeof agreements.$inferSelect, 'clientId' | 'termsVersion' | 'signedAt'>,
): Promise<void> => {
  await db
    .update(memberships)
    .set({ termsVersion, termsAcceptedAt: signedAt })
    .where(
      and(
        eq(memberships.id, clientId),
        or(isNull(memberships.termsVersion), lt(memberships.termsVersion, termsVersion)),
      ),
    )
}
