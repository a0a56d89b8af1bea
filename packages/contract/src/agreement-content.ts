import {
  ADDONS,
  calculateDeposit,
  calculatePriceLines,
  calculateTotals,
  countRentalDays,
  findLatestInspection,
  type AddonName,
  type Formatter,
  type InspectionStamp,
  type UsageTerms,
} from '@rentlark/domain'
import type { Translate, Translator } from '@rentlark/lang'
import { listTotalRows, type InvoiceRowContent } from './invoice-content'
import { describePriceLine } from './price-line-content'
import type { AgreementContent } from './resources/agreements'
import type { Booking } from './resources/bookings'

export interface AgreementWording extends Omit<Translator, 'language'> {
  formatter: Formatter
  addonName: AddonName
}

interface TextRow {
  label: string
  text: string
  secondaryText?: string | null
}

/** What an agreement says, on the screen before signing and in its PDF. */
export interface AgreementText {
  rentalRows: TextRow[]
  priceRows: InvoiceRowContent[]
  totalRows: InvoiceRowContent[]
  conditions: { title: string; rows: TextRow[] }[]
}

type Condition = AgreementContent['conditions'][number]

/** Returns a business's terms, or the default text while it has none. */
export const getTermsText = (t: Translate, { name, terms }: { name: string; terms: string }): string =>
  terms || t('onboarding.defaultTerms', { businessName: name })

/** Returns the name of the add-on's meter, or a general name if it has none. */
export const getMeterLabel = ({ t, translateValue, addonName }: Omit<AgreementWording, 'formatter'>): string => {
  const { meterKey } = ADDONS[addonName]
  return meterKey ? translateValue('addons.fields', meterKey) : t('inspections.reading')
}

/** Returns null for an item whose use is free. */
export const describeUsageTerms = (
  { dailyAllowance, usagePrice }: UsageTerms,
  { t, formatter }: Pick<AgreementWording, 't' | 'formatter'>,
): string | null =>
  usagePrice
    ? t(dailyAllowance ? 'handovers.usage.terms' : 'handovers.usage.termsWithoutAllowance', {
        allowance: formatter.formatNumber(dailyAllowance ?? 0),
        price: formatter.formatAmount(usagePrice),
      })
    : null

export const buildAgreementContent = (
  booking: Booking,
  inspections: (InspectionStamp & Omit<Condition, 'itemName'>)[],
  wording: AgreementWording,
): AgreementContent => {
  const { clientId, start, end, billingPeriod, autoRenew, pricesIncludeTax, subtotal, items } = booking
  const pickups = new Set(items.flatMap(({ itemId }) => findLatestInspection(inspections, 'pickup', itemId) ?? []))
  return {
    clientId,
    start,
    end,
    billingPeriod,
    autoRenew,
    items: items.map(({ name, identifier, qty, dailyAllowance, usagePrice }) => ({
      name,
      identifier,
      qty,
      dailyAllowance,
      usagePrice,
    })),
    priceLines: calculatePriceLines(booking).map((line) => ({
      ...describePriceLine(line, wording),
      amount: line.amount,
      taxRate: line.taxRate,
      taxName: line.taxName,
    })),
    pricesIncludeTax,
    subtotal,
    deposit: calculateDeposit(booking),
    conditions: [...pickups].map(({ itemId, checklist, reading, notes, photoCount }) => {
      const item = items.length > 1 ? items.find((line) => line.itemId === itemId) : undefined
      return {
        itemName: item ? [item.name, item.identifier].filter(Boolean).join(' · ') : null,
        checklist: checklist.map(({ label, result }) => ({ label, result })),
        reading,
        notes: notes.trim(),
        photoCount,
      }
    }),
  }
}

const listRentalRows = (content: AgreementContent, wording: AgreementWording): TextRow[] => {
  const { t, formatter } = wording
  const { billingPeriod, autoRenew, items } = content
  const facts = [
    t('common.dayCount', { count: countRentalDays(content) }),
    billingPeriod !== 'once' && t(`handovers.agreement.billing.${billingPeriod}`),
    autoRenew && t('handovers.agreement.billing.renewal'),
  ]
  return [
    {
      label: t('common.dates'),
      text: formatter.formatDateRange(content),
      secondaryText: facts.filter(Boolean).join(' · '),
    },
    ...items.map(({ name, identifier, qty, ...terms }, index) => {
      const usageTerms = describeUsageTerms(terms, wording)
      const quantity = qty === 1 ? name : t('bookings.quantityOf', { name, qty: formatter.formatNumber(qty) })
      return {
        label: items.length > 1 ? t('bookings.form.numberedItem', { number: index + 1 }) : t('common.item'),
        text: [quantity, identifier].filter(Boolean).join(' · '),
        secondaryText: usageTerms && t('common.labeledValue', { label: getMeterLabel(wording), value: usageTerms }),
      }
    }),
  ]
}

const listClosingRows = (
  { priceLines, pricesIncludeTax, deposit }: AgreementContent,
  wording: AgreementWording,
): InvoiceRowContent[] => [
  ...listTotalRows(calculateTotals(priceLines, pricesIncludeTax), wording),
  ...(deposit > 0
    ? [{ label: wording.t('handovers.agreement.deposit'), amount: wording.formatter.formatAmount(deposit) }]
    : []),
]

const listConditionRows = (
  { checklist, reading, notes, photoCount }: Condition,
  wording: AgreementWording,
): TextRow[] => {
  const { t, translateValue, formatter } = wording
  return [
    { label: getMeterLabel(wording), text: reading === null ? '' : formatter.formatNumber(reading) },
    ...(['issue', 'ok', 'na'] as const).map((result) => ({
      label: t(`inspections.results.${result}`),
      text: checklist
        .flatMap((row) => (row.result === result ? translateValue('addons.checklist', row.label) : []))
        .join(t('common.separators.list')),
    })),
    { label: t('common.notes'), text: notes },
    {
      label: t('media.photos'),
      text: photoCount > 0 ? t('handovers.agreement.photoCount', { count: photoCount }) : '',
    },
  ].filter(({ text }) => text !== '')
}

export const describeAgreement = (content: AgreementContent, wording: AgreementWording): AgreementText => ({
  rentalRows: listRentalRows(content, wording),
  priceRows: content.priceLines.map(({ label, description, amount }) => ({
    label,
    description,
    amount: wording.formatter.formatAmount(amount),
  })),
  totalRows: listClosingRows(content, wording),
  conditions: content.conditions.map((condition) => ({
    title: condition.itemName
      ? wording.t('common.labeledValue', {
          label: wording.t('handovers.agreement.condition'),
          value: condition.itemName,
        })
      : wording.t('handovers.agreement.condition'),
    rows: listConditionRows(condition, wording),
  })),
})
