import { dateSchema, type BookingDetail } from '@rentlark/contract'
import {
  addDays,
  BILLING_PERIODS,
  DISCOUNT_TYPES,
  getEarlierDate,
  isBookingClosed,
  isRecurring,
  listBillingPeriods,
  type IsoDate,
} from '@rentlark/domain'
import { useState } from 'react'
import {
  compact,
  createRevealAction,
  useBusiness,
  useTranslation,
  type Action,
  type AppForm,
  type Field,
  type Notice,
} from '../..'
import type { BookingValues } from './booking-values'

/** A manager's discount and billing fields. Each option that is still hidden has one of `revealActions`. */
export interface PriceOptionsModel {
  revealActions: Action[]
  discountFields: Field[]
  billingFields: Field[]
  notices: Notice[]
}

interface PriceOptions {
  priceOptions: PriceOptionsModel | null
  /** Returns the override field of an item row. */
  getPriceField: (index: number) => Field | null
}

const OPTION_NAMES = ['discount', 'override', 'billing'] as const

type OptionName = (typeof OPTION_NAMES)[number]

const listUsedOptions = ({ billingPeriod = 'once', discount, billedThrough, items }: BookingValues): OptionName[] =>
  compact<OptionName>([
    Boolean(discount?.value) && 'discount',
    items.some(({ priceOverride }) => priceOverride) && 'override',
    (isRecurring({ billingPeriod }) || Boolean(billedThrough)) && 'billing',
  ])

/** Returns how many periods the recurring job would invoice at once. */
const countDuePeriods = (
  { start, end, billingPeriod = 'once', autoRenew, billedThrough = '' }: BookingValues,
  today: IsoDate,
): number => {
  if (![start, end].every((date) => dateSchema.safeParse(date).success) || start >= today || billingPeriod === 'once') {
    return 0
  }
  const tomorrow = addDays(today, 1)
  const periods = listBillingPeriods({
    start,
    end: autoRenew ? tomorrow : getEarlierDate(end, tomorrow),
    billingPeriod,
  })
  return periods.filter((period) => period.start > billedThrough).length
}

export const usePriceOptions = (
  { values, bindField }: AppForm<BookingValues>,
  booking: BookingDetail | null,
): PriceOptions => {
  const { t } = useTranslation()
  const { business, isManager } = useBusiness()
  const [revealedNames, setRevealedNames] = useState<OptionName[]>([])

  if (!isManager || (booking && isBookingClosed(booking))) {
    return { priceOptions: null, getPriceField: () => null }
  }
  const isHidden = (name: OptionName): boolean => !revealedNames.includes(name)
  const newlyUsedNames = listUsedOptions(values).filter(isHidden)
  if (newlyUsedNames.length > 0) {
    setRevealedNames([...revealedNames, ...newlyUsedNames])
  }

  const { billingPeriod = 'once', discount } = values
  const hasPeriods = isRecurring({ billingPeriod })
  const isInvoiced = booking !== null && booking.billedAmount > 0
  const duePeriodCount = isInvoiced ? 0 : countDuePeriods(values, business.today)
  const hasBilledThrough = Boolean(values.billedThrough || booking?.billedThrough)

  return {
    getPriceField: (index) =>
      isHidden('override')
        ? null
        : bindField(`items.${index}.priceOverride`, {
            type: 'amount',
            label: t(`pricing.options.override.${billingPeriod}`),
            hint: index === 0 ? t(`pricing.options.overrideHint.${billingPeriod}`) : undefined,
          }),
    priceOptions: {
      revealActions: OPTION_NAMES.filter(isHidden).map((name) =>
        createRevealAction(t(`pricing.options.names.${name}`), () => setRevealedNames([...revealedNames, name])),
      ),
      discountFields: isHidden('discount')
        ? []
        : [
            bindField('discount.value', {
              ...(discount?.type === 'amount' ? { type: 'amount' } : { type: 'decimal', unit: '%' }),
              label: t('pricing.lines.discount'),
              isOptional: true,
            }),
            bindField('discount.type', {
              type: 'select',
              label: t('pricing.options.discountType'),
              options: DISCOUNT_TYPES.map((value) => ({ value, label: t(`pricing.options.discountTypes.${value}`) })),
            }),
          ],
      billingFields: isHidden('billing')
        ? []
        : compact([
            bindField('billingPeriod', {
              type: 'choice',
              label: t('pricing.billing.period'),
              hint: hasPeriods ? t('pricing.billing.recurringHint') : undefined,
              options: BILLING_PERIODS.map((value) => ({ value, label: t(`pricing.billing.periods.${value}`) })),
            }),
            hasPeriods &&
              bindField('autoRenew', {
                type: 'switch',
                label: t('pricing.billing.autoRenew'),
                hint: t('pricing.billing.autoRenewHint'),
              }),
            (duePeriodCount > 0 || hasBilledThrough) &&
              bindField('billedThrough', {
                type: 'date',
                label: t('pricing.billing.billedThrough'),
                hint: t('pricing.billing.billedThroughHint'),
                isOptional: true,
              }),
          ]),
      notices: compact<Notice>([
        duePeriodCount > 0 && {
          tone: 'warning',
          title: t('pricing.billing.catchUpTitle', { count: duePeriodCount }),
          lines: [t('pricing.billing.catchUpHint')],
        },
        hasPeriods &&
          (isInvoiced || booking?.billedThrough) && {
            tone: 'info',
            title: t('pricing.options.repricingTitle'),
            lines: [t('pricing.options.repricingHint')],
          },
      ]),
    },
  }
}
