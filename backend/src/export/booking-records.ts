import type { Booking, BookingItem } from '@rentlark/contract'
import { isBookingClosed, isItemBookable, type LineTax } from '@rentlark/domain'
import { and, eq, exists, ne, sql } from 'drizzle-orm'
import { alias } from 'drizzle-orm/pg-core'
import type { BusinessContext } from '../context'
import { statementBuilder } from '../db/database'
import { prepareSelect } from '../db/rows'
import { buildOwnReference, formatServices, type BookingData } from '../import/bookings/booking-data'
import { items, type ItemRow } from '../models/items.model'
import { memberships } from '../models/memberships.model'
import { matchIds } from '../services/item-usage.service'
import type { CsvRecord } from './csv'

type BookedItem = Pick<ItemRow, 'id' | 'name' | 'code' | 'category' | 'status' | 'archivedAt'>

interface BookedClient {
  id: string
  email: string | null
  archivedAt: number | null
  hasSharedEmail: boolean
}

const indexById = <Row extends { id: string }>(rows: Row[]): Map<string, Row> =>
  new Map(rows.map((row) => [row.id, row]))

const selectItems = prepareSelect('select_exported_items', {
  table: items,
  columns: {
    id: items.id,
    name: items.name,
    code: items.code,
    category: items.category,
    status: items.status,
    archivedAt: items.archivedAt,
  },
  where: [matchIds(items.id, sql.placeholder('itemIds'))],
})

const other = alias(memberships, 'other')

const HAS_SHARED_EMAIL = sql<boolean>`${exists(
  statementBuilder
    .select({ id: other.id })
    .from(other)
    .where(
      and(
        eq(other.businessId, memberships.businessId),
        eq(other.email, memberships.email),
        ne(other.id, memberships.id),
      ),
    ),
)}`

const selectClients = prepareSelect('select_exported_clients', {
  table: memberships,
  columns: {
    id: memberships.id,
    email: memberships.email,
    archivedAt: memberships.archivedAt,
    hasSharedEmail: HAS_SHARED_EMAIL,
  },
  where: [matchIds(memberships.id, sql.placeholder('clientIds'))],
})

// An undefined value leaves its key out of the JSON text, which keeps a large export within the import's size limit.

const describeTax = ({ taxRate, taxName }: LineTax): BookingData => ({
  taxRate: taxRate || undefined,
  taxName: taxName ?? undefined,
})

const buildBookingData = (booking: Booking, client: BookedClient | undefined): BookingData => {
  const { services, pickupDate, returnDate } = booking
  const isClientArchived = Boolean(client?.archivedAt) || undefined
  return {
    clientId: isClientArchived || !client?.email || client.hasSharedEmail ? booking.clientId : undefined,
    isClientArchived,
    services:
      services.length > 0
        ? services.map(({ name, qty, price, per, ...tax }) => ({ name, qty, price, per, ...describeTax(tax) }))
        : undefined,
    discount: booking.discount ?? undefined,
    pricesIncludeTax: booking.pricesIncludeTax || undefined,
    pickupDate: (pickupDate !== booking.start && pickupDate) || undefined,
    returnDate: (returnDate !== booking.end && returnDate) || undefined,
  }
}

const buildLineData = (booking: Booking, line: BookingItem, item: BookedItem | undefined): BookingData => {
  const isClosed = isBookingClosed(booking)
  const seasons = line.seasons.filter(({ start, end }) => end >= booking.start && (!isClosed || start <= booking.end))
  return {
    itemId: item?.archivedAt || !item?.code ? line.itemId : undefined,
    archivedItemCategory: item?.archivedAt ? item.category : undefined,
    isItemUnavailable: (!isClosed && item && !isItemBookable(item)) || undefined,
    name: line.name === item?.name ? undefined : line.name,
    weeklyRate: line.weeklyRate ?? undefined,
    monthlyRate: line.monthlyRate ?? undefined,
    flatRate: line.flatRate ?? undefined,
    dailyAllowance: line.dailyAllowance ?? undefined,
    usagePrice: line.usagePrice ?? undefined,
    seasons: seasons.length > 0 ? seasons : undefined,
    swapDate: line.swapDate ?? undefined,
    ...describeTax(line),
  }
}

/** Returns one record per booked item. Only a booking's first record has the subtotal, so that the column adds up. */
export const listBookingRecords = async ({ db }: BusinessContext, bookings: Booking[]): Promise<CsvRecord[]> => {
  const [bookedItems, bookedClients] = await Promise.all([
    selectItems(db, { itemIds: bookings.flatMap((booking) => booking.items.map(({ itemId }) => itemId)) }),
    selectClients(db, { clientIds: bookings.map(({ clientId }) => clientId) }),
  ])
  const itemsById = indexById(bookedItems)
  const clientsById = indexById(bookedClients)
  return bookings.flatMap((booking) => {
    const client = clientsById.get(booking.clientId)
    return booking.items.map((line, index) => {
      const item = itemsById.get(line.itemId)
      return {
        number: booking.number,
        start: booking.start,
        end: booking.end,
        status: booking.status,
        billingPeriod: booking.billingPeriod,
        billedThrough: booking.billedThrough,
        autoRenew: booking.autoRenew,
        pickupTime: booking.pickupTime,
        returnTime: booking.returnTime,
        notes: booking.notes,
        internalNotes: booking.internalNotes,
        reference: booking.reference ?? buildOwnReference(booking),
        client: booking.clientName,
        clientEmail: client?.email,
        item: item?.name,
        itemCode: item?.code,
        identifier: line.identifier,
        quantity: line.qty,
        dailyRate: line.dailyRate,
        price: line.priceOverride,
        deposit: line.deposit,
        services: formatServices(booking.services),
        subtotal: index === 0 ? booking.subtotal : null,
        data: Object.assign(buildBookingData(booking, client), buildLineData(booking, line, item)),
      }
    })
  })
}
