import type { BusinessContext } from '../context'
import { matchRecord } from '../db/conditions'
import { requireRow } from '../errors'
import { agreements } from '../models/handovers.model'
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
