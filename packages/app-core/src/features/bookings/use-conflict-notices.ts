import type { BookingConflict, ItemBlock, Occupancy } from '@rentlark/contract'
import { addDays, getLaterDate, type DateRange } from '@rentlark/domain'
import { compact, useFormatter, useTranslation, type Action, type Notice } from '../..'

const MAX_DETAILED_COUNT = 3

/** Each function returns the behaviour of a button that resolves a conflict. */
export interface ConflictFixes {
  moveDates?: (range: DateRange) => Omit<Action, 'label'>
  replaceItem?: (itemId: string, replacementId: string) => Omit<Action, 'label'>
  /** Offers to swap the item on each booking that holds it. */
  offersSwap?: boolean
}

/** One notice for each of the first conflicts, and one that lists the rest. */
export const useConflictNotices = (
  conflicts: BookingConflict[],
  isRefused: boolean | undefined,
  { moveDates, replaceItem, offersSwap }: ConflictFixes,
): Notice[] => {
  const { t } = useTranslation()
  const { formatDateRange, formatNumber } = useFormatter()
  const tone = isRefused ? 'danger' : 'warning'

  const formatDays = ({ start, end }: DateRange): string =>
    formatDateRange({ start, end: getLaterDate(start, addDays(end, -1)) })
  const describeShortfall = ({ requestedQuantity, availableQuantity }: BookingConflict): string | false =>
    requestedQuantity > 1 &&
    t('bookings.conflict.shortage', {
      missing: formatNumber(requestedQuantity - availableQuantity),
      requested: formatNumber(requestedQuantity),
      available: formatNumber(availableQuantity),
    })
  const describeUnits = ({ qty }: { qty: number }): string | false => qty > 1 && `${formatNumber(qty)}×`
  const describeBooking = (booking: Occupancy): (string | false)[] => [
    `#${booking.bookingNumber}`,
    booking.clientName,
    formatDateRange(booking),
    describeUnits(booking),
    booking.isOverdue && t('bookings.overdue'),
    booking.status === 'completed' && t('items.bufferDays'),
  ]
  const describeBlock = (block: ItemBlock): (string | false)[] => [
    t(`itemBlocks.kinds.${block.kind}`),
    block.note,
    formatDateRange(block),
    describeUnits(block),
  ]

  const listFixes = ({ itemId, nextFreeRange, alternatives, bookings = [], blocks = [] }: BookingConflict): Action[] =>
    compact<Action>([
      nextFreeRange &&
        moveDates && {
          label: t('bookings.conflict.moveDates', { dates: formatDateRange(nextFreeRange) }),
          ...moveDates(nextFreeRange),
        },
      ...alternatives.map(
        (alternative) =>
          replaceItem && {
            label: t('bookings.conflict.replaceItem', {
              name: compact([alternative.name, alternative.identifier]).join(' · '),
            }),
            ...replaceItem(itemId, alternative.itemId),
          },
      ),
      ...bookings.map(({ bookingId, bookingNumber: number }): Action =>
        offersSwap
          ? { label: t('orders.swap.onBooking', { number }), route: { name: 'swapItem', bookingId, query: { itemId } } }
          : { label: t('bookings.open', { number }), route: { name: 'booking', bookingId } },
      ),
      ...blocks.map((block): Action => ({
        label: t('itemBlocks.open', { dates: formatDateRange(block) }),
        route: { name: 'editItemBlock', blockId: block.id },
      })),
    ])

  const describeConflict = (conflict: BookingConflict): Notice => {
    const { bookings = [], blocks = [] } = conflict
    const shortfall = describeShortfall(conflict)
    const titleKey = blocks.length > 0 && bookings.length === 0 ? 'itemBlocks.conflictTitle' : 'bookings.conflict.title'
    return {
      tone,
      title: t(shortfall ? 'bookings.conflict.shortageTitle' : titleKey, {
        name: conflict.itemName,
        dates: formatDays(conflict),
      }),
      lines: compact([
        shortfall,
        ...[...bookings.map(describeBooking), ...blocks.map(describeBlock)].map((parts) => compact(parts).join(' · ')),
      ]),
      actions: listFixes(conflict),
    }
  }

  const otherConflicts = conflicts.slice(MAX_DETAILED_COUNT)
  return compact<Notice>([
    ...conflicts.slice(0, MAX_DETAILED_COUNT).map(describeConflict),
    otherConflicts.length > 0 && {
      tone,
      title: t('orders.moreConflicts', { count: otherConflicts.length }),
      lines: otherConflicts.map((conflict) =>
        compact([conflict.itemName, formatDays(conflict), describeShortfall(conflict)]).join(' · '),
      ),
    },
  ])
}
