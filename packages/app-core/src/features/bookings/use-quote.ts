import { quoteRequestSchema, type BookingQuote } from '@rentlark/contract'
import { useApiQuery, useDebouncedValue, useOfflineReason, useTranslation, type Action, type AmountRow } from '../..'
import { useBillingSchedule, type ScheduleModel } from '../pricing'
import { useItemFolding } from './use-item-folding'
import { usePricePresenter } from './use-price-presenter'

/** The live price of a form. */
export interface PriceModel {
  title: string
  rows: AmountRow[]
  actions: Action[]
  schedule: ScheduleModel | null
  /** Shown while there are no rows. */
  hint: string | null
  /** Whether `rows` belong to earlier values, while the current price loads. */
  isStale: boolean
}

/** Prices the values of a form once they are complete. `currentSubtotal` adds the difference to it. */
export const useQuote = (
  request: object,
  currentSubtotal?: number,
): { quote: BookingQuote | undefined; price: PriceModel } => {
  const { t } = useTranslation()
  const { listPriceRows } = usePricePresenter()
  const { getSchedule } = useBillingSchedule()
  const offlineReason = useOfflineReason()
  const requestText = JSON.stringify(request)
  const debouncedText = useDebouncedValue(requestText)
  const body = quoteRequestSchema.safeParse(JSON.parse(debouncedText)).data
  const query = useApiQuery('quoteBooking', body ? { body } : null, { isTransient: true })
  const quote = offlineReason ? undefined : query.data
  const { maxItemCount, actions } = useItemFolding(
    new Set(quote?.priceLines.flatMap(({ itemId }) => itemId ?? [])).size,
  )

  return {
    quote,
    price: {
      title: t('bookings.price.title'),
      rows: quote ? listPriceRows({ ...quote, maxItemCount }, currentSubtotal) : [],
      actions,
      schedule: getSchedule(quote?.periodGroups ?? []),
      hint: quote
        ? null
        : (offlineReason ?? query.errorMessage ?? t(body ? 'common.loading' : 'bookings.price.emptyHint')),
      isStale: requestText !== debouncedText || query.isPreviousData,
    },
  }
}
