import type { SearchGroup, SearchResults } from '@rentlark/contract'
import { formatInvoiceNumber } from '@rentlark/domain'
import { and, desc, eq, getTableColumns, inArray, isNull, sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { matchScope } from '../db/conditions'
import { planNumberSearchOrder, TRIGRAM_LENGTH } from '../db/pagination'
import { compactIdentifier, matchIdentifierSearch, matchPhoneSearch } from '../db/search-spellings'
import { bookings } from '../models/bookings.model'
import { invoices, type InvoiceRow } from '../models/invoices.model'
import { items } from '../models/items.model'
import { memberships } from '../models/memberships.model'
import type { Handler } from '../routes/handler'
import { fetchBookingPage, presentBooking, type BookingRecord } from '../services/bookings.service'
import { recomputeDrafts } from '../services/invoice-drafts.service'
import { presentInvoice } from '../services/invoices.service'

const GROUP_SIZE = 5

type GroupSearch<Name extends keyof SearchResults> = (
  context: BusinessContext,
  search: string,
) => Promise<SearchResults[Name]>

const createGroup = <Row extends { id: string }>(exactRows: Row[], rows: Row[]): SearchGroup<Row> => {
  const data = [...exactRows, ...rows.filter(({ id }) => !exactRows.some((row) => row.id === id))]
  return { data: data.slice(0, GROUP_SIZE), hasExactMatch: exactRows.length > 0, hasMore: data.length > GROUP_SIZE }
}

/** 0 where `search` is a whole field of `searchText`, 1 where it starts a word, and otherwise 2. */
const selectRank = (searchText: SQLWrapper, search: string): SQL.Aliased<number> => {
  const matchField = (spelling: string): SQL =>
    sql`chr(31) || ${searchText} || chr(31) like build_search_pattern(chr(31) || ${spelling} || chr(31))`
  return sql<number>`case
    when ${matchField(search)} or ${matchField(compactIdentifier(search))} then 0
    when ' ' || replace(${searchText}, chr(31), ' ') like build_search_pattern(' ' || ${search}) then 1
    else 2 end`.as('rank')
}

const createRankedGroup = <Row extends { id: string; rank: number }>(rows: Row[]): SearchGroup<Row> =>
  createGroup(
    rows.filter(({ rank }) => rank === 0),
    rows,
  )

const searchClients: GroupSearch<'clients'> = async (context, search) => {
  const { id, name, email, phone, role, archivedAt, searchText } = memberships
  const rank = selectRank(searchText, search)
  return createRankedGroup(
    await context.db
      .select({ id, name, email, phone, rank })
      .from(memberships)
      .where(
        and(
          matchScope(context, memberships),
          eq(role, 'client'),
          isNull(archivedAt),
          matchPhoneSearch(searchText, search),
        ),
      )
      .orderBy(rank, name, id)
      .limit(GROUP_SIZE + 1),
  )
}

const searchItems: GroupSearch<'items'> = async (context, search) => {
  const rank = selectRank(items.searchText, search)
  return createRankedGroup(
    await context.db
      .select({ ...getTableColumns(items), rank })
      .from(items)
      .where(and(matchScope(context, items), isNull(items.archivedAt), matchIdentifierSearch(items.searchText, search)))
      .orderBy(rank, items.name, items.id)
      .limit(GROUP_SIZE + 1),
  )
}

// Bookings and invoices are too many to rank. Their newest matches follow a lookup by number, unless the text is too
// short for the trigram index.

const searchBookings: GroupSearch<'bookings'> = async (context, search) => {
  const fetchBookings = async (condition: SQL | undefined): Promise<BookingRecord[]> => {
    const where = [matchScope(context, bookings), condition]
    const order = planNumberSearchOrder(search, { keys: [bookings.number], isDescending: true })
    return (await fetchBookingPage(context, { limit: GROUP_SIZE + 1 }, { where, order })).data
  }
  const number = /^#?\s*(\d{1,9})$/.exec(search)?.[1]
  const group = createGroup(
    ...(await Promise.all([
      number ? fetchBookings(eq(bookings.number, Number(number))) : [],
      search.length < TRIGRAM_LENGTH ? [] : fetchBookings(matchIdentifierSearch(bookings.searchText, search)),
    ])),
  )
  return { ...group, data: group.data.map((booking) => presentBooking(context, booking)) }
}

const searchInvoices: GroupSearch<'invoices'> = async (context, search) => {
  const { invoicePrefix, creditNotePrefix } = context.business
  const fetchInvoices = (condition: SQL): Promise<InvoiceRow[]> =>
    context.db
      .select()
      .from(invoices)
      .where(and(matchScope(context, invoices), matchIdentifierSearch(invoices.searchText, search), condition))
      .orderBy(desc(invoices.createdAt), desc(invoices.id))
      .limit(GROUP_SIZE + 1)
  const counter = /\d+$/.exec(search)?.[0]
  const paddedNumbers = [invoicePrefix, creditNotePrefix].map((prefix) => formatInvoiceNumber(prefix, Number(counter)))
  const group = createGroup(
    ...(await Promise.all([
      counter ? fetchInvoices(inArray(invoices.number, [search, search.toUpperCase(), ...paddedNumbers])) : [],
      search.length < TRIGRAM_LENGTH ? [] : fetchInvoices(eq(invoices.kind, 'invoice')),
    ])),
  )
  const currentInvoices = await recomputeDrafts(context, group.data)
  return { ...group, data: currentInvoices.map((invoice) => presentInvoice(context, invoice)) }
}

export const searchRecords: Handler<'searchRecords'> = async (context, { query: { search } }) => {
  const [clientGroup, itemGroup, bookingGroup, invoiceGroup] = await Promise.all([
    searchClients(context, search),
    searchItems(context, search),
    searchBookings(context, search),
    searchInvoices(context, search),
  ])
  return { clients: clientGroup, items: itemGroup, bookings: bookingGroup, invoices: invoiceGroup }
}
