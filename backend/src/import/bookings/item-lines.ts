import { randomUUID } from 'node:crypto'
import { copyItemPrices, isItemBookable, type BookingStatus, type IsoDate, type PricingRules } from '@rentlark/domain'
import type { BookingItemLine } from '../../services/bookings.service'
import type { IssueLog } from '../issue-log'
import type { Entry } from '../matching'
import type { LineInput } from './booking-rows'
import type { SourceItem } from './catalogue'

export type ResolvedLine = Entry<LineInput> & { item: SourceItem }

interface LineContext {
  pricingRules: PricingRules
  issues: IssueLog
  status: BookingStatus
  start: IsoDate
  currentLines: BookingItemLine[]
}

/** A daily rate in the file is the whole tariff: the item's other rates and the seasons do not apply. */
const createLine = (
  { item, input: { dailyRate, deposit = item.deposit, data } }: ResolvedLine,
  { pricingRules, start }: LineContext,
): BookingItemLine => {
  const prices = copyItemPrices(item, pricingRules)
  const tariff = dailyRate === undefined ? prices : (data ?? {})
  const { weeklyRate = null, monthlyRate = null, flatRate = null, seasons = [] } = tariff
  const { taxRate = 0, taxName = null, dailyAllowance = null, usagePrice = null } = data ?? prices
  return {
    id: randomUUID(),
    itemId: item.id,
    name: data?.name ?? item.name,
    identifier: item.alias,
    qty: 1,
    priceOverride: null,
    dailyRate: dailyRate ?? item.dailyRate,
    weeklyRate,
    monthlyRate,
    flatRate,
    seasons: seasons.filter(({ end }) => end >= start),
    deposit,
    taxRate,
    taxName,
    dailyAllowance,
    usagePrice,
    swapDate: data?.swapDate ?? null,
  }
}

/** Invoices refer to a line's id for its stored rates, so other rates make it a new line. */
const reviseLine = (
  line: BookingItemLine,
  { dailyRate = line.dailyRate, deposit = line.deposit }: LineInput,
): BookingItemLine => ({
  ...line,
  id: dailyRate === line.dailyRate && deposit === line.deposit ? line.id : randomUUID(),
  dailyRate,
  deposit,
})

export const buildItemLine = (resolvedLine: ResolvedLine, context: LineContext): BookingItemLine => {
  const { row, input, item } = resolvedLine
  const { issues, status, currentLines } = context
  const currentLine = currentLines.find(({ itemId }) => itemId === item.id)
  const line = currentLine ? reviseLine(currentLine, input) : createLine(resolvedLine, context)
  const {
    quantity = line.qty,
    rowTotal,
    price = rowTotal === undefined ? line.priceOverride : Math.round(rowTotal / quantity),
  } = input

  if (rowTotal !== undefined && rowTotal !== (price ?? 0) * quantity) {
    issues.add(row, {
      path: 'rowTotal',
      code: 'invalid',
      reason: 'total_mismatch',
      message: `rowTotal ${rowTotal} is not price ${price} times quantity ${quantity}`,
    })
  }
  // A rental that has begun is a fact, whatever the item's status is now.
  const hasNewUnits = (status === 'requested' || status === 'confirmed') && quantity > (currentLine?.qty ?? 0)
  if (hasNewUnits && !isItemBookable(item) && !input.data?.isItemUnavailable) {
    issues.add(row, {
      path: 'item',
      code: 'invalid',
      reason: 'item_unavailable',
      message: `item has status ${item.status}`,
    })
  }
  return Object.assign(line, { qty: quantity, priceOverride: price })
}
