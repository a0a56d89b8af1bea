import { ADDONS } from '@rentlark/domain'
import { and, eq, ne, sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { matchFilter } from '../db/conditions'
import { statementBuilder } from '../db/database'
import { prepareQuery } from '../db/rows'
import { deferStatement } from '../db/transaction'
import { bookedItems } from '../models/booking-swaps.model'
import { bookings } from '../models/bookings.model'
import { items } from '../models/items.model'
import { memberships } from '../models/memberships.model'
import { matchBookedItem } from './booking-conditions.service'

interface SearchSources {
  number: SQLWrapper
  reference?: SQLWrapper
  clientId: SQLWrapper
  /** A relation with the `item_id`, `name` and `position` of the booking's items. */
  lines: SQLWrapper
  identifierKey: SQLWrapper | string | null
}

export const getIdentifierKey = ({ business }: BusinessContext): string | null =>
  ADDONS[business.industryAddon].identifierKey

/**
 * The value of `bookings.searchText`. A renamed item is found by its name on the booking and by its current name.
 * The limit forces one index lookup per line, where a join could scan all items for each booking.
 */
export const buildBookingSearchText = ({
  number,
  reference = sql`null`,
  clientId,
  lines,
  identifierKey,
}: SearchSources): SQL<string> => sql`
  normalize_search_text(concat_ws(
    chr(31),
    '#' || ${number},
    ${reference},
    (select ${memberships.name} from ${memberships} where ${memberships.id} = ${clientId}),
    (
      select string_agg(
        concat_ws(
          chr(31),
          line.name,
          nullif(${items.name}, line.name),
          ${items.code},
          ${items.attrs} ->> ${identifierKey}::text,
          compact_identifier(${items.code}),
          compact_identifier(${items.attrs} ->> ${identifierKey}::text)
        ),
        chr(31) order by line.position
      )
      from ${lines} as line, lateral (select * from ${items} where ${items.id} = line.item_id limit 1) as ${items}
    )
  ))`

const buildSearchUpdate = (identifierKey: SearchSources['identifierKey'], condition: SQL | undefined): SQLWrapper => {
  const searchText = buildBookingSearchText({
    number: bookings.number,
    reference: bookings.reference,
    clientId: bookings.clientId,
    lines: statementBuilder.select().from(bookedItems).where(eq(bookedItems.bookingId, bookings.id)),
    identifierKey,
  })
  return statementBuilder
    .update(bookings)
    .set({ searchText })
    .where(and(condition, ne(bookings.searchText, searchText)))
}

/** Recomputes the search text of the bookings that `filter` names, by default all of the business's. */
export const refreshMatchingSearchTexts = async (
  context: BusinessContext,
  filter: { clientId?: string; itemId?: string } = {},
): Promise<void> => {
  const condition = and(
    eq(bookings.businessId, context.business.id),
    matchFilter(bookings.clientId, filter.clientId),
    matchBookedItem(filter.itemId),
  )
  await context.db.execute(buildSearchUpdate(getIdentifierKey(context), condition))
}

const updateSearchOfBooking = prepareQuery(
  'update_booking_search',
  buildSearchUpdate(sql.placeholder('identifierKey'), eq(bookings.id, sql.placeholder('bookingId'))),
)

export const refreshBookingSearchText = (context: BusinessContext, bookingId: string): Promise<void> =>
  deferStatement(context.db, updateSearchOfBooking(context.db, { bookingId, identifierKey: getIdentifierKey(context) }))
