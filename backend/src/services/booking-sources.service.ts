import { randomUUID } from 'node:crypto'
import type { BookingItem, EndpointOutput } from '@rentlark/contract'
import { copyItemPrices, getEarlierDate, resolveLineTax, type CatalogueItem } from '@rentlark/domain'
import { and, eq, isNull, sql, type Placeholder, type SQL } from 'drizzle-orm'
import type { SelectedFieldsFlat } from 'drizzle-orm/pg-core'
import type { BusinessContext } from '../context'
import { buildJsonObject } from '../db/json-rows'
import { prepareSelect } from '../db/rows'
import { awaitPipeline } from '../db/transaction'
import { createFieldError, getSingleRow, requireRow } from '../errors'
import { businesses } from '../models/businesses.model'
import { items, type ItemRow } from '../models/items.model'
import { serviceOptions, type ServiceOptionRow } from '../models/services.model'
import type { BookingRecord } from './bookings.service'
import { ITEM_IDENTIFIER } from './item-identifiers.service'
import { matchIds } from './item-usage.service'
import { ITEM_PRICE_COLUMNS, PRICING_RULE_COLUMNS } from './pricing-rules.service'
import { lockRequestedItems } from './reservation-rows.service'

type Selection = Pick<EndpointOutput<'updateBooking', 'body'>, 'items' | 'itemId' | 'services' | 'start'>
type BookingLines = Pick<BookingRecord, 'items' | 'services'>
type ItemSource = Pick<ItemRow, 'id' | 'name' | 'status' | 'archivedAt'> &
  CatalogueItem &
  Pick<BookingItem, 'identifier'>
type ServiceSource = Pick<ServiceOptionRow, 'id' | 'name' | 'price' | 'per' | 'taxRateId'>

interface ResolvedSelection {
  lines: BookingLines
  /** The catalogue rows of the selected items that are not archived. */
  itemSources: ItemSource[]
  /** Those of `itemSources` that the booking does not have yet. */
  addedItems: ItemSource[]
}

const NO_LINES: BookingLines = { items: [], services: [] }

const selectCatalogueRows = <Row>(
  table: typeof items | typeof serviceOptions,
  ids: Placeholder,
  columns: SelectedFieldsFlat,
): SQL<Row[]> => {
  const row = buildJsonObject({ id: table.id, name: table.name, ...columns })
  const condition = and(matchIds(table.id, ids), eq(table.businessId, businesses.id), isNull(table.archivedAt))
  return sql`(select coalesce(json_agg(${row}), '[]') from ${table} where ${condition})`
}

const selectSources = prepareSelect('select_booking_sources', {
  table: businesses,
  columns: {
    ...PRICING_RULE_COLUMNS,
    itemSources: selectCatalogueRows<ItemSource>(items, sql.placeholder('itemIds'), {
      identifier: ITEM_IDENTIFIER,
      ...ITEM_PRICE_COLUMNS,
      status: items.status,
      archivedAt: items.archivedAt,
    }),
    serviceSources: selectCatalogueRows<ServiceSource>(serviceOptions, sql.placeholder('serviceIds'), {
      price: serviceOptions.price,
      per: serviceOptions.per,
      taxRateId: serviceOptions.taxRateId,
    }),
  },
  where: [eq(businesses.id, sql.placeholder('businessId'))],
})

/** Returns the client that a request names. A client's own id is the default. */
export const resolveClientId = ({ membership }: BusinessContext, clientId: string | undefined): string | undefined =>
  clientId ?? (membership?.role === 'client' ? membership.id : undefined)

/** `itemId` names the first item, so a record that is read and sent back keeps its other items and quantities. */
const listSelectedItems = ({ items, itemId }: Selection, current: BookingLines): NonNullable<Selection['items']> => {
  const isReplaced = itemId !== undefined && itemId !== current.items[0]?.itemId
  const selectedItems = items ?? (isReplaced ? [{ itemId, qty: 1 }] : current.items)
  if (selectedItems.length === 0) {
    throw createFieldError('items', 'required', 'either items or itemId is required')
  }
  return selectedItems
}

const requireSource = <Source extends { id: string }>(sources: Source[], field: string, sourceId: string): Source =>
  requireRow(
    sources.filter(({ id }) => id === sourceId),
    `${field} ${sourceId}`,
  )

/**
 * Resolves the ids of a request in one statement, or throws 404. A line that `current` already has keeps its id and its
 * stored name and prices; a new line copies them from the catalogue.
 */
export const resolveSelection = async (
  { db, business, today }: BusinessContext,
  selection: Selection,
  current: BookingLines & Pick<Selection, 'start'> = NO_LINES,
): Promise<ResolvedSelection> => {
  const selectedServices = selection.services ?? current.services
  const selectedItems = listSelectedItems(selection, current)
  const { itemSources, serviceSources, ...rules } = getSingleRow(
    await selectSources(db, {
      businessId: business.id,
      seasonsFrom: getEarlierDate(selection.start ?? current.start ?? today, today),
      itemIds: selectedItems.map(({ itemId }) => itemId),
      serviceIds: selectedServices.map(({ serviceId }) => serviceId),
    }),
  )

  const createItemLine = (itemId: string): Omit<BookingLines['items'][number], 'qty'> => {
    const item = requireSource(itemSources, 'itemId', itemId)
    return {
      id: randomUUID(),
      itemId,
      name: item.name,
      identifier: item.identifier,
      swapDate: null,
      ...copyItemPrices(item, rules),
    }
  }
  const createServiceLine = (serviceId: string): Omit<BookingLines['services'][number], 'qty'> => {
    const { name, price, per, taxRateId } = requireSource(serviceSources, 'serviceId', serviceId)
    return { id: randomUUID(), serviceId, name, price, per, ...resolveLineTax(rules, taxRateId) }
  }
  const lines = {
    items: selectedItems.map(({ itemId, qty, priceOverride }) => ({
      ...(current.items.find((line) => line.itemId === itemId) ?? createItemLine(itemId)),
      ...(priceOverride !== undefined && { priceOverride }),
      qty,
    })),
    services: selectedServices.map(({ serviceId, qty }) => ({
      ...(current.services.find((line) => line.serviceId === serviceId) ?? createServiceLine(serviceId)),
      qty,
    })),
  }
  const addedItems = itemSources.filter(({ id }) => !current.items.some(({ itemId }) => itemId === id))
  return { lines, itemSources, addedItems }
}

/** `resolveSelection` for a write. The selected items cannot be renamed or deleted until the commit. */
export const lockSelection: typeof resolveSelection = async (context, selection, current = NO_LINES) => {
  const itemIds = listSelectedItems(selection, current).map(({ itemId }) => itemId)
  const [, resolvedSelection] = await awaitPipeline([
    lockRequestedItems(context.db, { businessId: context.business.id, itemIds }),
    resolveSelection(context, selection, current),
  ])
  return resolvedSelection
}
