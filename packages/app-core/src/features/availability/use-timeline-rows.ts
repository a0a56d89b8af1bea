import type { ItemAvailability, Occupancy, Route } from '@rentlark/contract'
import type { IsoDate } from '@rentlark/domain'
import type { Translate } from '@rentlark/lang'
import { useMemo } from 'react'
import { compact, useFormatter, useTranslation, type Badge, type Tone } from '../..'
import { BOOKING_STATUS_TONES } from '../bookings'
import { useItemLabels } from '../items'
import { layOutRow, type BarLayout, type DayState } from './timeline-layout'

export interface TimelineBar extends BarLayout {
  text: string
  /** The status, and the quantity of a stocked item. */
  secondaryText: string
  badge: Badge
  /** Everything about the booking, for screen readers and tooltips. */
  label: string
  route: Route
}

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

export const getBarBadge = (t: Translate, { status, isOverdue }: Pick<Occupancy, 'status' | 'isOverdue'>): Badge =>
  isOverdue
    ? { label: t('bookings.overdue'), tone: 'danger' }
    : { label: t(`bookings.statuses.${status}`), tone: BOOKING_STATUS_TONES[status] }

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
      buffer: t('availability.states.buffer'),
      unavailable: t('availability.states.unavailable'),
    }

    const createBar = (bar: BarLayout, isStocked: boolean): TimelineBar => {
      const { occupancy } = bar
      const badge = getBarBadge(t, occupancy)
      const text = occupancy.clientName
      const secondaryText = compact([isStocked && `${formatNumber(occupancy.qty)}×`, badge.label]).join(' · ')
      // The end of an overdue booking's bar is not a date of the booking.
      const dates = !occupancy.isOverdue && formatDateRange(occupancy)
      return {
        ...bar,
        text,
        secondaryText,
        badge,
        label: compact([`#${occupancy.bookingNumber}`, text, secondaryText, dates]).join(' · '),
        route: { name: 'booking', bookingId: occupancy.bookingId },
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
          const stateLabel = compact([stateLabels[state], isFree && text]).join(': ')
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
