import { ApiError } from '@rentlark/contract'
import {
  ADDONS,
  countBookableUnits,
  extendToOneDay,
  hasOverlap,
  isBookingClosed,
  listDates,
  listDayAvailability,
  mergeAttributes,
  type PricingRules,
} from '@rentlark/domain'
import type { Handlers, MemberContext } from '../handler'
import { createPage, getRecord, insertRecord, isCurrent, listRecords } from '../records'
import { describeHolders, listReservedItems } from './reservations'

/** Tax rates and seasons are beyond the spec's resources. */
export const PRICING_RULES = { taxRates: [], defaultTaxRateId: null, seasons: [] } satisfies PricingRules

const archiveRecord = (context: MemberContext, table: 'items' | 'services', id: string): void => {
  const record = getRecord(context, table, id)
  const isInUse = listRecords(context, 'bookings')
    .filter((booking) => booking.status === 'active' || (!isBookingClosed(booking) && booking.end >= context.today))
    .some(
      ({ items, services }) =>
        items.some(({ itemId }) => itemId === id) || services.some(({ serviceId }) => serviceId === id),
    )
  if (isInUse) {
    throw new ApiError('item_in_use', `id ${id} of ${table} is part of an open booking`)
  }
  record.archivedAt = context.now
}

export const catalogueHandlers: Handlers = {
  listItems: (context, { query }) =>
    createPage(
      listRecords(context, 'items').filter(
        (item) => isCurrent(item) && (context.membership.role === 'manager' || item.status !== 'retired'),
      ),
      query,
    ),
  createItem: (context, { body }) =>
    insertRecord(context, 'items', {
      code: null,
      description: '',
      weeklyRate: null,
      monthlyRate: null,
      flatRate: null,
      taxRateId: null,
      deposit: 0,
      dailyAllowance: null,
      usagePrice: null,
      status: 'available',
      stockQuantity: 1,
      bufferDays: 0,
      imageKeys: [],
      archivedAt: null,
      meterReadAt: null,
      ...body,
      attrs: mergeAttributes(ADDONS[context.business.industryAddon], {}, body.attrs ?? {}),
    }),
  getItem: (context, { itemId }) => getRecord(context, 'items', itemId),
  updateItem: (context, { itemId, body }) => {
    const item = getRecord(context, 'items', itemId)
    return Object.assign(item, body, {
      attrs: mergeAttributes(ADDONS[context.business.industryAddon], item.attrs, body.attrs ?? {}),
    })
  },
  deleteItem: (context, { itemId }) => archiveRecord(context, 'items', itemId),
  listCategories: (context, { query }) => {
    const categories = listRecords(context, 'items')
      .filter(isCurrent)
      .map(({ category }) => category)
    return createPage(
      [...new Set(categories)].map((name) => ({
        name,
        itemCount: categories.filter((category) => category === name).length,
      })),
      { ...query, sort: 'name' },
    )
  },
  listAvailability: (context, { query: { start, end, availableOnly, includeBookings, ...query } }) => {
    const range = extendToOneDay({ start, end })
    const rows = listReservedItems(context)
      .filter((item) => isCurrent(item) && (query.itemId || item.status !== 'retired'))
      .map((item) => ({
        ...item,
        itemId: item.id,
        bookableQuantity: countBookableUnits(item, range, context.today),
        days: listDayAvailability(item, listDates(range), context.today),
        bookings: includeBookings
          ? describeHolders(context, item.reservations)?.filter((holder) => hasOverlap(holder, range))
          : undefined,
      }))
    return createPage(
      rows.filter(({ bookableQuantity }) => !availableOnly || bookableQuantity > 0),
      { ...query, sort: 'name' },
    )
  },
  getPricingRules: () => PRICING_RULES,

  listServices: (context, { query }) => createPage(listRecords(context, 'services').filter(isCurrent), query),
  createService: (context, { body }) =>
    insertRecord(context, 'services', { taxRateId: null, archivedAt: null, ...body }),
  getService: (context, { serviceId }) => getRecord(context, 'services', serviceId),
  updateService: (context, { serviceId, body }) => Object.assign(getRecord(context, 'services', serviceId), body),
  deleteService: (context, { serviceId }) => archiveRecord(context, 'services', serviceId),
}
