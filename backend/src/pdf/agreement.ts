import {
  describeAgreement,
  getTermsText,
  type Agreement,
  type AgreementContent,
  type AgreementText,
  type AgreementWording,
} from '@rentlark/contract'
import { buildSignaturePath, SIGNATURE_BOX, type SignatureStroke } from '@rentlark/domain'
import type { Translator } from '@rentlark/lang'
import { eq } from 'drizzle-orm'
import { buildTextSection, getPageSize, renderPdf, type Block, type PdfFile } from '.'
import type { BusinessContext } from '../context'
import { getSingleRow } from '../errors'
import { getBusinessLocale } from '../formatters'
import { memberships } from '../models/memberships.model'
import { loadTermsText } from '../services/businesses.service'
import { describeParty, loadLogo } from './business-content'

interface SignedAgreement extends Agreement {
  bookingNumber: number
  content: AgreementContent
  strokes: SignatureStroke[] | undefined
}

const buildFactTable = (heading: string, rows: AgreementText['rentalRows']): Block => ({
  type: 'table',
  columns: [{ heading }, { heading: '', isFlexible: true }],
  rows: rows.map(({ label, ...cell }) => [label, cell]),
})

const buildSignature = ({ signerName: name, strokes }: SignedAgreement, time: string, { t }: Translator): Block[] =>
  strokes
    ? [
        {
          type: 'signature',
          ...SIGNATURE_BOX,
          path: buildSignaturePath(strokes),
          caption: t('handovers.agreement.signedBy', { name, time }),
        },
      ]
    : [{ type: 'paragraph', text: t('handovers.agreement.typedBy', { name, time }) }]

export const renderAgreementPdf = async (
  context: BusinessContext,
  agreement: SignedAgreement,
  wording: AgreementWording & Translator,
): Promise<PdfFile> => {
  const { business } = context
  const { t, language } = wording
  const { bookingNumber: number, signedAt, termsVersion } = agreement
  const client = getSingleRow(await context.db.select().from(memberships).where(eq(memberships.id, agreement.clientId)))
  const { rentalRows, priceRows, totalRows, conditions } = describeAgreement(agreement.content, wording)
  const time = new Intl.DateTimeFormat(getBusinessLocale(business.currency, language), {
    dateStyle: 'medium',
    timeStyle: 'long',
    timeZone: business.timeZone,
  }).format(signedAt)
  const title = t('handovers.agreement.numberedTitle', { number })

  return renderPdf(context, {
    title,
    language,
    pageSize: getPageSize(business.currency),
    createdAt: signedAt,
    footer: `${business.name} · ${title}`,
    blocks: [
      {
        type: 'header',
        title,
        businessName: business.name,
        logo: await loadLogo(context, business.logoKey),
        details: [],
      },
      {
        type: 'parties',
        parties: [
          describeParty(t, t('handovers.agreement.lessor'), business),
          describeParty(t, t('handovers.agreement.lessee'), { ...client, name: client.legalName ?? client.name }),
        ],
      },
      buildFactTable(t('bookings.detail.rental'), rentalRows),
      {
        type: 'table',
        columns: [
          { heading: t('bookings.price.title'), isFlexible: true },
          { heading: t('common.amount'), align: 'right' },
        ],
        rows: priceRows.map(({ label, description, amount }) => [{ text: label, secondaryText: description }, amount]),
      },
      { type: 'totals', rows: totalRows.map(({ label, amount, isTotal }) => ({ label, value: amount, isTotal })) },
      ...conditions.map((condition) => buildFactTable(condition.title, condition.rows)),
      ...buildTextSection(
        t('handovers.agreement.terms', { version: termsVersion }),
        getTermsText(t, { name: business.name, terms: await loadTermsText(context, termsVersion) }),
      ),
      ...buildTextSection(t('handovers.steps.signature'), t('handovers.agreement.declaration')),
      ...buildSignature(agreement, time, wording),
    ],
  })
}
