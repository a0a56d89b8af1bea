import type { BookingConflict, BookingQuote, ErrorDetails } from '@rentlark/contract'
import { addDays, getLaterDate, type DateRange } from '@rentlark/domain'
import { compact, useFormatter, useTranslation, type Action, type Notice } from '../..'
import { useDocumentWarningNotice, useEligibilityNotice } from '../documents'
import { useItemWarnings } from '../item-compliance/use-item-warnings'

/** What stands in the way of a booking, from a quote or from a refusal. */
export type BookingObstacles = Partial<
  Pick<BookingQuote, 'conflicts' | 'unavailableItems' | 'eligibility' | 'documentWarnings' | 'itemWarnings'>
> & { isRefused?: boolean }

/** Each function returns the behaviour of a button that resolves a conflict. */
export interface ConflictFixes {
  moveDates?: (range: DateRange) => Omit<Action, 'label'>
  replaceItem?: (itemId: string, replacementId: string) => Omit<Action, 'label'>
}

export const getRefusalObstacles = ({ conflicts, items, eligibility }: ErrorDetails = {}): BookingObstacles => ({
  conflicts,
  eligibility,
  unavailableItems: items,
  isRefused: true,
})

/** Explains each of `obstacles`, with the ways to proceed. */
export const useObstacleNotices = (
  {
    conflicts = [],
    unavailableItems = [],
    eligibility,
    documentWarnings,
    itemWarnings,
    isRefused,
  }: BookingObstacles = {},
  clientId: string | undefined,
  { moveDates, replaceItem }: ConflictFixes = {},
): Notice[] => {
  const { t } = useTranslation()
  const { formatDateRange, formatNumber } = useFormatter()

  const describeConflict = (conflict: BookingConflict): Notice => {
    const { itemId, start, end, requestedQuantity, availableQuantity, nextFreeRange, bookings = [] } = conflict
    const hasQuantities = requestedQuantity > 1
    const dates = formatDateRange({ start, end: getLaterDate(start, addDays(end, -1)) })
    return {
      tone: isRefused ? 'danger' : 'warning',
      title: t(`bookings.conflict.${hasQuantities ? 'shortageTitle' : 'title'}`, { name: conflict.itemName, dates }),
      lines: compact([
        hasQuantities &&
          t('bookings.conflict.shortage', {
            requested: formatNumber(requestedQuantity),
            available: formatNumber(availableQuantity),
          }),
        ...bookings.map((booking) =>
          compact([
            `#${booking.bookingNumber}`,
            booking.clientName,
            formatDateRange(booking),
            booking.isOverdue && t('bookings.overdue'),
          ]).join(' · '),
        ),
      ]),
      actions: compact<Action>([
        nextFreeRange &&
          moveDates && {
            label: t('bookings.conflict.moveDates', { dates: formatDateRange(nextFreeRange) }),
            ...moveDates(nextFreeRange),
          },
        ...conflict.alternatives.map(
          (alternative) =>
            replaceItem && {
              label: t('bookings.conflict.replaceItem', { name: alternative.name }),
              ...replaceItem(itemId, alternative.itemId),
            },
        ),
        ...bookings.map(({ bookingId, bookingNumber }): Action => ({
          label: t('bookings.open', { number: bookingNumber }),
          route: { name: 'booking', bookingId },
        })),
      ]),
    }
  }

  return compact<Notice>([
    ...conflicts.map(describeConflict),
    unavailableItems.length > 0 && {
      tone: 'warning',
      title: t('bookings.conflict.unavailableTitle'),
      lines: unavailableItems.map(({ name, status }) =>
        t(`bookings.conflict.unavailable.${status === 'maintenance' ? status : 'retired'}`, { name }),
      ),
    },
    useEligibilityNotice(eligibility, clientId),
    useDocumentWarningNotice(documentWarnings, clientId),
    useItemWarnings().createNotice(itemWarnings),
  ])
}
