import { buffer } from 'node:stream/consumers'
import type { InvoiceParty, Wording } from '@rentlark/contract'
import { loadTranslator, type Language, type Translate } from '@rentlark/lang'
import type { BusinessContext, Context } from '../context'
import { getFormatter } from '../formatters'
import { openImageFile } from '../media/media-files'
import { describeError } from '../setup/logger'
import type { LabelledValue, Party } from './definition'

export const loadWording = async ({ business }: BusinessContext, language: Language): Promise<Wording> => ({
  t: (await loadTranslator(language)).t,
  formatter: getFormatter(business.currency, language),
})

/** An unreadable logo must not hold back an invoice, which then shows the business's name in its place. */
export const loadLogo = async ({ config, logger }: Context, logoKey: string | null): Promise<Buffer | null> => {
  try {
    return logoKey ? await buffer(await openImageFile(config.mediaDirectory, logoKey, 'thumbnail')) : null
  } catch (error) {
    logger.warn(`file of logoKey ${logoKey} is unreadable`, describeError(error))
    return null
  }
}

export const describeParty = (
  t: Translate,
  label: string,
  {
    name,
    address,
    email,
    phone,
    taxId,
  }: Pick<InvoiceParty, 'name' | 'email' | 'phone' | 'taxId'> & { address: string | null },
): Party => ({ label, name, lines: [address, email, phone, taxId && t('invoices.taxId', { taxId })] })

/** Omits the pairs that have no value. */
export const listDetails = (...pairs: [label: string, value: string | false | null][]): LabelledValue[] =>
  pairs.flatMap(([label, value]) => (value ? { label, value } : []))
