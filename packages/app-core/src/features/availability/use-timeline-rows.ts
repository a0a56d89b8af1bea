import type { ItemAvailability, ItemBlock, Occupancy, Route } from '@rentlark/contract'
import type { IsoDate } from '@rentlark/domain'
import type { Translate } from '@rentlark/lang'
import { useMemo } from 'react'
import { compact, useFormatter, useTranslation, type Badge, type Tone } from '../..'
import { BOOKING_STATUS_TONES } from '../bookings'
import { useItemLabels } from '../items'
import { layOutRow, type BarLayout, type DayState } from './timeline-layout'

interface BarContent {
  key: string
  text: string
  /** The status, and the quantity of a stocked item. */
  secondaryText: string
  badge: Badge
  /** Everything about the booking or block, for screen readers and tooltips. */
  label: string
  route: Route
}

export type TimelineBar = BarLayout & BarContent

export interface TimelineDay {
  date: IsoDate
  state: DayState
  isFree: boolean
  /** The free count of a stocked item. */
  text: string | null
  /** Whether some of a stocked item's units are taken. */
  isReduced: boolean
  stateLabel: string
}

export interface TimelineRow {
  itemId: string
  title: string
  subtitle: string
  route: Route
  days: TimelineDay[]
  bars: TimelineBar[]
  laneCount: number
  /** A link to the bookings that fit in no lane. */
  overflow: { label: string; route: Route } | null
}

/** A completed bar reads "Returned", because the booking of a swapped-out item goes on. */
export const getBarBadge = (t: Translate, { status, isOverdue }: Pick<Occupancy, 'status' | 'isOverdue'>): Badge =>
  isOverdue
    ? { label: t('bookings.overdue'), tone: 'danger' }
    : {
        label: t(status === 'completed' ? 'bookings.detail.returned' : `bookings.statuses.${status}`),
        tone: BOOKING_STATUS_TONES[status],
      }

export const getBlockBadge = (t: Translate): Badge => ({ label: t('itemBlocks.blocked'), tone: 'neutral' })

/** A request reserves nothing, so its bar has a dashed outline. */
export const getBarBorderStyle = (tone: Tone): 'dashed' | 'solid' =>
  tone === BOOKING_STATUS_TONES.requested ? 'dashed' : 'solid'

export const useTimelineRows = (items: ItemAvailability[] | undefined): TimelineRow[] | undefined => {
  const { t } = useTranslation()
  const { formatDateRange, formatNumber } = useFormatter()
  const { describeUnits, listBadges } = useItemLabels()

  return useMemo(() => {
    const stateLabels: Record<DayState, string> = {
      free: t('availability.states.free'),
      booked: t('availability.states.booked'),
      blocked: t('itemBlocks.blocked'),
      buffer: t('availability.states.buffer'),
      unavailable: t('availability.states.unavailable'),
    }

    const describeBooking = (booking: Occupancy, quantityText: string | false): BarContent => {
      const { bookingId, clientName: text } = booking
      const badge = getBarBadge(t, booking)
      const secondaryText = compact([quantityText, badge.label]).join(' · ')
      // The end of an overdue booking's bar is not a date of the booking.
      const dates = !booking.isOverdue && formatDateRange(booking)
      const label = compact([`#${booking.bookingNumber}`, text, secondaryText, dates]).join(' · ')
      return { key: bookingId, text, secondaryText, badge, label, route: { name: 'booking', bookingId } }
    }

    const describeBlock = (block: ItemBlock, quantityText: string | false): BarContent => {
      const badge = getBlockBadge(t)
      const kind = t(`itemBlocks.kinds.${block.kind}`)
      return {
        key: block.id,
        text: block.note || kind,
        secondaryText: compact([quantityText, badge.label]).join(' · '),
        badge,
        label: compact([block.note, kind, quantityText, badge.label, formatDateRange(block)]).join(' · '),
        route: { name: 'editItemBlock', blockId: block.id },
      }
    }

    const createBar = (bar: BarLayout, isStocked: boolean): TimelineBar => {
      const { occupancy } = bar
      const quantityText = isStocked && `${formatNumber(occupancy.qty)}×`
      return {
        ...bar,
        ...('bookingId' in occupancy
          ? describeBooking(occupancy, quantityText)
          : describeBlock(occupancy, quantityText)),
      }
    }

    return items?.map((item): TimelineRow => {
      const { itemId, days, stockQuantity } = item
      const { dayStates, bars, laneCount, hiddenCount } = layOutRow(item)
      const isStocked = stockQuantity > 1
      return {
        itemId,
        title: item.name,
        subtitle: [...listBadges(item).map(({ label }) => label), describeUnits(item) || item.category].join(' · '),
        route: { name: 'item', itemId },
        days: days.map(({ date, availableQuantity }, index) => {
          const state = dayStates[index] ?? 'free'
          const isFree = state === 'free'
          const text = isStocked && state !== 'unavailable' ? formatNumber(availableQuantity) : null
          const stateLabel =
            isFree && text ? t('common.labeledValue', { label: stateLabels.free, value: text }) : stateLabels[state]
          return { date, state, isFree, text, isReduced: availableQuantity < stockQuantity, stateLabel }
        }),
        bars: bars.map((bar) => createBar(bar, isStocked)),
        laneCount,
        overflow:
          hiddenCount > 0
            ? {
                label: t('availability.moreBookings', { count: hiddenCount }),
                route: { name: 'bookings', query: { itemId, from: days[0]?.date, to: days.at(-1)?.date } },
              }
            : null,
      }
    })
  }, [describeUnits, formatDateRange, formatNumber, items, listBadges, t])
}
