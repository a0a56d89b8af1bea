import { and, count, eq, exists, isNull, ne, or, sql, type SQL } from 'drizzle-orm'
import type { MemberContext } from '../context'
import { matchFilter, matchRecord, matchScope, matchSearch } from '../db/conditions'
import { fetchPage, resolveOrder } from '../db/pagination'
import { getRecordColumns } from '../db/rows'
import { planNameSearchOrder } from '../db/search-pages'
import { matchIdentifierSearch } from '../db/search-spellings'
import { getSingleRow, requireRow } from '../errors'
import { bookedItems } from '../models/booking-swaps.model'
import { items } from '../models/items.model'
import type { Handler } from '../routes/handler'
import { diffFields, recordAuditEvent } from '../services/audit.service'
import { refreshMatchingSearchTexts } from '../services/booking-search.service'
import {
  assertNoOpenBookings,
  assertStockCoversReservations,
  describeItem,
  lockItem,
  resolveAttributes,
  rethrowDuplicateCode,
} from '../services/items.service'
import { attachMedia, replaceMedia } from '../services/media.service'
import { assertTaxRateExists } from '../services/pricing-rules.service'

const matchListedItems = (context: MemberContext): SQL | undefined =>
  and(
    matchScope(context, items),
    isNull(items.archivedAt),
    context.membership.role === 'client' ? ne(items.status, 'retired') : undefined,
  )

export const listItems: Handler<'listItems'> = (context, { query }) =>
  fetchPage(context.db, query, {
    table: items,
    columns: getRecordColumns(items),
    where: [
      matchListedItems(context),
      matchFilter(items.category, query.category),
      matchFilter(items.status, query.status),
      matchIdentifierSearch(items.searchText, query.search),
    ],
    order: planNameSearchOrder(
      query.search,
      resolveOrder(query.sort, {
        name: [items.name, items.id],
        category: [items.category, items.name, items.id],
        dailyRate: [items.dailyRate, items.id],
      }),
    ),
  })

export const listCategories: Handler<'listCategories'> = (context, { query }) => {
  const categories = context.db
    .select({ name: items.category, itemCount: count().as('item_count') })
    .from(items)
    .where(matchListedItems(context))
    .groupBy(items.category)
    .as('categories')
  return fetchPage(context.db, query, {
    table: categories,
    columns: { name: categories.name, itemCount: categories.itemCount },
    where: [matchSearch(sql`normalize_search_text(${categories.name})`, query.search)],
    order: { keys: [categories.name], isDescending: false },
  })
}

export const createItem: Handler<'createItem'> = async (context, { body }) => {
  await assertTaxRateExists(context, body.taxRateId)
  // The initial meter value has no known reading time, so any inspection replaces it.
  const { attrs } = resolveAttributes(context, body.attrs)
  const item = getSingleRow(
    await context.db
      .insert(items)
      .values({ ...body, attrs, businessId: context.business.id })
      .returning()
      .catch(rethrowDuplicateCode),
  )
  await attachMedia(context, { recordType: 'item', recordId: item.id }, item.imageKeys)
  await recordAuditEvent(context, { ...describeItem(item), action: 'created' })
  return item
}

/** A deleted item stays readable only if a booking refers to it. */
export const getItem: Handler<'getItem'> = async (context, { params: { itemId } }) => {
  const hasBookings = exists(
    context.db.select({ id: bookedItems.bookingId }).from(bookedItems).where(eq(bookedItems.itemId, itemId)),
  )
  return requireRow(
    await context.db
      .select()
      .from(items)
      .where(and(matchRecord(context, items, itemId), or(isNull(items.archivedAt), hasBookings))),
    `itemId ${itemId}`,
  )
}

export const updateItem: Handler<'updateItem'> = async (context, { params, body }) => {
  await assertTaxRateExists(context, body.taxRateId)
  const item = await lockItem(context, params.itemId)
  const { attrs, meterReadAt } = resolveAttributes(context, body.attrs, item)
  const update = { ...body, attrs }
  const updatedItem = { ...item, ...update }
  if (updatedItem.stockQuantity < item.stockQuantity) {
    await assertStockCoversReservations(context, updatedItem)
  }
  const changes = diffFields(item, update)
  if (changes?.imageKeys) {
    await replaceMedia(context, { recordType: 'item', recordId: item.id }, updatedItem.imageKeys)
  }
  if (changes) {
    await context.db
      .update(items)
      .set({ ...update, meterReadAt })
      .where(eq(items.id, item.id))
      .catch(rethrowDuplicateCode)
    await recordAuditEvent(context, { ...describeItem(updatedItem), action: 'updated', changes })
  }
  if (changes?.name || changes?.code || changes?.attrs) {
    await refreshMatchingSearchTexts(context, { itemId: item.id })
  }
  return updatedItem
}

/** Archives an item that no open booking includes. Past bookings keep their copy of it. */
export const deleteItem: Handler<'deleteItem'> = async (context, { params }) => {
  const item = await lockItem(context, params.itemId)
  await assertNoOpenBookings(context, item.id)
  await context.db.update(items).set({ archivedAt: context.now }).where(eq(items.id, item.id))
  await recordAuditEvent(context, { ...describeItem(item), action: 'archived' })
}
