import type { BookingConflict, ItemBlock, Occupancy } from '@rentlark/contract'
import { addDays, getLaterDate, type DateRange, type ItemRevision } from '@rentlark/domain'
import { compact, useFormatter, useTranslation, type Action, type Notice } from '../..'

const MAX_DETAILED_COUNT = 3

/** Each function returns the behaviour of a button that resolves a conflict. */
export interface ConflictFixes {
  moveDates?: (range: DateRange) => Omit<Action, 'label'>
  reviseItem?: (revision: ItemRevision) => Omit<Action, 'label'>
  /** Limits `reviseItem` to replacing all units, or to lowering the quantity. */
  revisionKind?: 'replacement' | 'reduction'
  /** Offers to swap the item on each booking that holds it. */
  offersSwap?: boolean
}

/** One notice for each of the first conflicts, and one that lists the rest. */
export const useConflictNotices = (
  conflicts: BookingConflict[],
  isRefused: boolean | undefined,
  { moveDates, reviseItem, revisionKind, offersSwap }: ConflictFixes,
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

  const listRevisions = ({ itemId, requestedQuantity, availableQuantity, alternatives }: BookingConflict): Action[] => {
    const createFix = (label: string, keptQuantity: number, replacementId?: string): Action | undefined =>
      reviseItem && { label, ...reviseItem({ itemId, keptQuantity, replacementId }) }
    const canKeepUnits = availableQuantity > 0 && revisionKind !== 'replacement'
    const available = formatNumber(availableQuantity)
    const missing = formatNumber(requestedQuantity - availableQuantity)
    return compact([
      canKeepUnits && createFix(t('bookings.conflict.reduceQuantity', { available }), availableQuantity),
      ...(revisionKind === 'reduction' ? [] : alternatives).flatMap((alternative, index) => {
        const name = compact([alternative.name, alternative.identifier]).join(' · ')
        const splitLabel = t('bookings.conflict.splitQuantity', { available, missing, name })
        return [
          canKeepUnits && index === 0 && createFix(splitLabel, availableQuantity, alternative.itemId),
          createFix(t('bookings.conflict.replaceItem', { name }), 0, alternative.itemId),
        ]
      }),
    ])
  }

  const listOtherFixes = ({ itemId, nextFreeRange, bookings = [], blocks = [] }: BookingConflict): Action[] =>
    compact<Action>([
      nextFreeRange &&
        moveDates && {
          label: t('bookings.conflict.moveDates', { dates: formatDateRange(nextFreeRange) }),
          ...moveDates(nextFreeRange),
        },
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
      actions: [...listRevisions(conflict), ...listOtherFixes(conflict)],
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
