// A reference for the availability rules that counts units day by day. It shares no code with packages/domain.

export interface ModelItem {
  id: string
  stockQuantity: number
  bufferDays: number
}

export interface ModelLine {
  item: ModelItem
  qty: number
  swapDay?: number
  returnDay?: number
}

/** A booking or a block. Days are integers. */
export interface ModelHolder {
  id: string
  status: 'confirmed' | 'active' | 'completed' | 'blocked' | 'removed'
  start: number
  end: number
  pickupDay?: number
  lines: ModelLine[]
}

export const MODEL_DAYS = Array.from({ length: 70 }, (_, day) => day)

const isPlanned = (holder: ModelHolder, { item, swapDay = -1 }: ModelLine, day: number): boolean => {
  const firstDay = Math.max(Math.min(holder.start, holder.pickupDay ?? Infinity), swapDay)
  const lastDay = Math.max(holder.end - 1, holder.start, swapDay)
  return day >= firstDay && day <= lastDay + (holder.status === 'blocked' ? 0 : item.bufferDays)
}

const isHeld = (holder: ModelHolder, line: ModelLine, day: number, today: number): boolean => {
  if (line.returnDay !== undefined) {
    return day >= today && day < line.returnDay + line.item.bufferDays
  }
  const isOverdue = holder.status === 'active' && holder.end < today
  return isPlanned(isOverdue ? { ...holder, end: today + 1 } : holder, line, day)
}

const sumUnits = (
  holders: ModelHolder[],
  item: ModelItem,
  matches: (holder: ModelHolder, line: ModelLine) => boolean,
) =>
  holders
    .flatMap((holder) => holder.lines.filter((line) => line.item === item && matches(holder, line)))
    .reduce((sum, { qty }) => sum + qty, 0)

export const countFreeUnits = (holders: ModelHolder[], item: ModelItem, day: number, today: number): number =>
  Math.max(0, item.stockQuantity - sumUnits(holders, item, (holder, line) => isHeld(holder, line, day, today)))

/** Returns the shortage of each item that forbids the change to `next`. */
export const listShortages = (holders: ModelHolder[], next: ModelHolder, today: number) => {
  const previous = holders.find(({ id }) => id === next.id)
  const listOutLines = ({ lines }: ModelHolder) => lines.filter(({ returnDay }) => returnDay === undefined)
  const others = holders
    .filter((holder) => holder !== previous)
    .map((holder) => (next.status === 'blocked' ? { ...holder, lines: listOutLines(holder) } : holder))

  return listOutLines(next).flatMap((line) => {
    const { item, qty } = line
    const keptLine = previous && listOutLines(previous).find((old) => old.item === item && old.qty >= qty)
    const shortDays = MODEL_DAYS.filter((day) =>
      keptLine ? isPlanned(next, line, day) && !isPlanned(previous, keptLine, day) : isHeld(next, line, day, today),
    ).filter((day) => countFreeUnits(others, item, day, today) < qty)
    if (shortDays.length > 0) {
      const availableQuantity = Math.min(...shortDays.map((day) => countFreeUnits(others, item, day, today)))
      return [{ itemId: item.id, start: Math.min(...shortDays), end: Math.max(...shortDays) + 1, availableQuantity }]
    }
    const isPickup = next.status === 'active' && !(keptLine && previous.status === 'active')
    const outQuantity = sumUnits(
      others,
      item,
      ({ status }, { returnDay }) => status === 'active' && returnDay === undefined,
    )
    const availableQuantity = item.stockQuantity - outQuantity
    return isPickup && availableQuantity < qty
      ? [{ itemId: item.id, start: today, end: today + 1, availableQuantity }]
      : []
  })
}
