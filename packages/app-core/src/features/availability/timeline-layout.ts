import type { ItemAvailability, ItemBlock, Occupancy } from '@rentlark/contract'
import { countDays, extendToOneDay, isHoldingUnits } from '@rentlark/domain'
import { includesDate } from './day-selection'

/** The least width of a day and the height of a lane, in pixels: the size of a touch target. */
export const TIMELINE_CELL_SIZE = 44

const MAX_LANE_COUNT = 4

/** A run of days or rows. `endIndex` is exclusive. */
export interface IndexRange {
  startIndex: number
  endIndex: number
}

export type DayState = 'free' | 'booked' | 'blocked' | 'buffer' | 'unavailable'

export interface BarLayout extends IndexRange {
  occupancy: Occupancy | ItemBlock
  laneIndex: number
  /** Whether the booking continues outside the shown days. */
  isClippedAtStart: boolean
  isClippedAtEnd: boolean
}

export interface RowLayout {
  dayStates: DayState[]
  bars: BarLayout[]
  laneCount: number
  /** The bookings that fit in no lane. */
  hiddenCount: number
}

export const isInRange = ({ startIndex, endIndex }: IndexRange, index: number): boolean =>
  index >= startIndex && index < endIndex

export const overlapsRange = (first: IndexRange, second: IndexRange): boolean =>
  first.startIndex < second.endIndex && second.startIndex < first.endIndex

/** Returns the runs of consecutive `elements` that have the same key. */
export const groupRuns = <Element, Key>(
  elements: readonly Element[],
  getKey: (element: Element) => Key,
): (IndexRange & { key: Key })[] => {
  const runs: (IndexRange & { key: Key })[] = []
  elements.forEach((element, index) => {
    const key = getKey(element)
    const run = runs.at(-1)
    if (run?.key === key) {
      run.endIndex = index + 1
    } else {
      runs.push({ key, startIndex: index, endIndex: index + 1 })
    }
  })
  return runs
}

/** Assigns an item's blocks and bookings to lanes. The first lane of a stocked item is left for its free counts. */
export const layOutRow = ({
  days,
  bookings = [],
  blocks = [],
  status,
  stockQuantity,
}: Pick<ItemAvailability, 'days' | 'bookings' | 'blocks' | 'status' | 'stockQuantity'>): RowLayout => {
  const firstDate = days[0]?.date ?? ''
  const holds = bookings.filter(isHoldingUnits)
  const returns = bookings.filter((booking) => booking.status === 'completed')
  const requests = bookings.filter((booking) => booking.status === 'requested')
  const bars: BarLayout[] = []

  for (const occupancy of [...blocks, ...holds, ...returns, ...requests]) {
    const startIndex = countDays(firstDate, occupancy.start)
    const endIndex = countDays(firstDate, extendToOneDay(occupancy).end)
    const usedLanes = bars.filter((bar) => overlapsRange(bar, { startIndex, endIndex })).map((bar) => bar.laneIndex)
    let laneIndex = stockQuantity > 1 ? 1 : 0
    while (usedLanes.includes(laneIndex)) {
      laneIndex++
    }
    if (laneIndex < MAX_LANE_COUNT) {
      bars.push({
        occupancy,
        laneIndex,
        startIndex: Math.max(0, startIndex),
        endIndex: Math.min(days.length, endIndex),
        isClippedAtStart: startIndex < 0,
        isClippedAtEnd: endIndex > days.length,
      })
    }
  }

  const getDayState = ({ date, availableQuantity }: ItemAvailability['days'][number]): DayState => {
    if (availableQuantity > 0) {
      return 'free'
    }
    if (status !== 'available') {
      return 'unavailable'
    }
    if (blocks.some((block) => includesDate(extendToOneDay(block), date))) {
      return 'blocked'
    }
    return holds.some((hold) => includesDate(hold, date)) ? 'booked' : 'buffer'
  }

  return {
    dayStates: days.map(getDayState),
    bars: bars.sort((first, second) => first.startIndex - second.startIndex),
    laneCount: Math.max(0, ...bars.map(({ laneIndex }) => laneIndex)) + 1,
    hiddenCount: bookings.length - bars.length,
  }
}

/** Returns the start of each of `sizes` when they are laid end to end, followed by their total. */
export const accumulateOffsets = (sizes: readonly number[]): number[] => {
  let offset = 0
  return [0, ...sizes.map((size) => (offset += size))]
}

/**
 * Returns the rows or days to render for a viewport, given their `offsets`. The range grows to the multiples of
 * `step` around it, so that it changes only once per `step` of scrolling.
 */
export const getRenderedRange = (
  offsets: readonly number[],
  scrollOffset: number,
  viewportSize: number,
  step: number,
): IndexRange => {
  const count = offsets.length - 1
  const findIndexAt = (position: number): number => {
    const nextIndex = offsets.findIndex((offset) => offset > position)
    return nextIndex === -1 ? count : nextIndex - 1
  }
  return {
    startIndex: Math.max(0, (Math.floor(findIndexAt(scrollOffset) / step) - 1) * step),
    endIndex: Math.min(count, (Math.floor(findIndexAt(scrollOffset + viewportSize) / step) + 2) * step),
  }
}
