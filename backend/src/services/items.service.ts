import { ApiError, type FieldIssue } from '@rentlark/contract'
import {
  ADDONS,
  countReservedUnits,
  listInvalidAttributes,
  mergeAttributes,
  type Addon,
  type BookingStatus,
  type ItemAttributes,
  type ReservedItem,
} from '@rentlark/domain'
import { and, eq, getTableColumns, isNull, sql } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { identifyRecord, matchIdentifiedRecord } from '../db/conditions'
import { isConstraintViolation } from '../db/errors'
import { prepareUpdate } from '../db/row-writes'
import { prepareSelect } from '../db/rows'
import { createFieldError, createValidationError, getSingleRow, requireRow } from '../errors'
import { bookingItems, bookings } from '../models/bookings.model'
import { items, type ItemRow } from '../models/items.model'
import { diffFields, recordAuditEvent, type AuditSubject } from './audit.service'
import { matchOpenBookings } from './booking-conditions.service'
import { loadReservedItems } from './item-usage.service'

export const describeItem = ({ id, name }: Pick<ItemRow, 'id' | 'name'>): AuditSubject => ({
  recordType: 'item',
  recordId: id,
  recordLabel: name,
})

const selectLockedItem = prepareSelect(
  'lock_item',
  { table: items, columns: getTableColumns(items), where: [matchIdentifiedRecord(items), isNull(items.archivedAt)] },
  sql`for no key update`,
)

export const updateItemRow = prepareUpdate(items)

export const lockItem = async (context: BusinessContext, itemId: string): Promise<ItemRow> =>
  requireRow(await selectLockedItem(context.db, identifyRecord(context, itemId)), `itemId ${itemId}`)

type AttributeColumns = Pick<ItemRow, 'attrs' | 'meterReadAt'>

export const findAttributeIssues = (addon: Addon, stored: ItemAttributes, attrs: ItemAttributes): FieldIssue[] =>
  listInvalidAttributes(addon, stored, attrs).map((field) => ({
    path: `attrs.${field.key}`,
    code: 'invalid',
    message: `value must be ${field.type === 'choice' ? `one of ${field.options.join(', ')}` : `of type ${field.type}`}`,
  }))

/** Merges and validates attributes. A changed meter value counts as a reading taken now. */
export const resolveAttributes = (
  { business, now }: BusinessContext,
  update: ItemAttributes = {},
  stored: AttributeColumns = { attrs: {}, meterReadAt: null },
): AttributeColumns => {
  const addon = ADDONS[business.industryAddon]
  const attrs = mergeAttributes(addon, stored.attrs, update)
  const issues = findAttributeIssues(addon, stored.attrs, attrs)
  if (issues.length > 0) {
    throw createValidationError(issues)
  }
  const hasNewReading = addon.meterKey !== null && attrs[addon.meterKey] !== stored.attrs[addon.meterKey]
  return { attrs, meterReadAt: hasNewReading ? now : stored.meterReadAt }
}

/** Rethrows a violation of the unique item code as a field error. */
export const rethrowDuplicateCode = (error: unknown): never => {
  throw isConstraintViolation(error, 'items_code_index')
    ? createFieldError('code', 'duplicate', 'code is already used by another item')
    : error
}

export const findStockIssues = ({ today }: BusinessContext, item: ReservedItem): FieldIssue[] => {
  const reservedQuantity = countReservedUnits(item, today)
  const message = `stockQuantity ${item.stockQuantity} is below reservedQuantity ${reservedQuantity} of itemId ${item.id}`
  return item.stockQuantity < reservedQuantity
    ? [{ path: 'stockQuantity', code: 'below_reserved', message, limit: reservedQuantity }]
    : []
}

/** Throws `item_in_use` if the locked item's new `stockQuantity` is below what is reserved, `ignoredBookingId` aside. */
export const assertStockCoversReservations = async (
  context: BusinessContext,
  item: ItemRow,
  ignoredBookingId?: string,
): Promise<void> => {
  const { reservations } = getSingleRow(
    await loadReservedItems(context, eq(items.id, item.id), { start: context.today }),
  )
  const issues = findStockIssues(context, {
    ...item,
    reservations: reservations.filter(({ holderId }) => holderId !== ignoredBookingId),
  })
  if (issues[0]) {
    throw new ApiError('item_in_use', issues[0].message, { issues })
  }
}

/** Checks that a locked booking handed out `qty` units of the item, and with `reducesStock`, removes them from its stock. */
export const writeOffUnits = async (
  context: BusinessContext,
  booking: { id: string; status: BookingStatus; items: { itemId: string; qty: number }[] },
  { itemId, qty, reducesStock }: { itemId: string | null; qty: number; reducesStock: boolean },
): Promise<void> => {
  if (booking.status !== 'active' && booking.status !== 'completed') {
    throw new ApiError('invalid_transition', `loss cannot be recorded for a booking in status ${booking.status}`)
  }
  const line = booking.items.find((candidate) => candidate.itemId === itemId)
  if (!line) {
    throw createFieldError('itemId', 'required', 'loss requires the itemId of a line of the booking')
  }
  const item = reducesStock ? await lockItem(context, line.itemId) : null
  // An item keeps at least 1 unit.
  const maxQuantity = Math.min(line.qty, item ? item.stockQuantity - 1 : Infinity)
  if (qty > maxQuantity) {
    throw createFieldError('loss.qty', 'too_large', `loss.qty ${qty} exceeds ${maxQuantity}`, maxQuantity)
  }
  if (item) {
    const update = { stockQuantity: item.stockQuantity - qty }
    await assertStockCoversReservations(context, { ...item, ...update }, booking.id)
    await context.db.update(items).set(update).where(eq(items.id, item.id))
    await recordAuditEvent(context, { ...describeItem(item), action: 'updated', changes: diffFields(item, update) })
  }
}

export const assertNoOpenBookings = async (context: BusinessContext, itemId: string): Promise<void> => {
  const [openBooking] = await context.db
    .select({ id: bookings.id })
    .from(bookingItems)
    .innerJoin(bookings, eq(bookings.id, bookingItems.bookingId))
    .where(and(eq(bookingItems.itemId, itemId), matchOpenBookings(context)))
    .limit(1)
  if (openBooking) {
    throw new ApiError('item_in_use', `itemId ${itemId} is part of open bookingId ${openBooking.id}`)
  }
}
