import type { SearchGroup, SearchResults } from '@rentlark/contract'
import { formatInvoiceNumber } from '@rentlark/domain'
import { and, eq, getTableColumns, inArray, isNull, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm'
import type { SelectedFieldsFlat } from 'drizzle-orm/pg-core'
import type { SelectResultFields } from 'drizzle-orm/query-builders/select.types'
import type { BusinessContext } from '../context'
import { matchScope } from '../db/conditions'
import { fetchRows, getRecordColumns } from '../db/rows'
import { fetchSearchPage, TRIGRAM_LENGTH, type SearchSource } from '../db/search-pages'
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

/** The trigram index holds the first two letters of each word, so it serves this for a search of any length. */
const matchWordStart = (searchText: SQLWrapper, search: string): SQL => sql`(
  ${searchText} like substr(build_search_pattern(${search}), 2)
  or ${searchText} like build_search_pattern(' ' || ${search})
  or ${searchText} like build_search_pattern(chr(31) || ${search})
)`

/** 0 where `search` is a whole field of `searchText`, 1 where it starts a word, and otherwise 2. */
const selectRank = (searchText: SQLWrapper, search: string): SQL<number> => {
  const fieldMatches = [...new Set([search, compactIdentifier(search)])].map(
    (spelling) => sql`chr(31) || ${searchText} || chr(31) like build_search_pattern(chr(31) || ${spelling} || chr(31))`,
  )
  return sql`case when ${or(...fieldMatches)} then 0 when ${matchWordStart(searchText, search)} then 1 else 2 end`
}

/** A short text is inside so many words that those matches are read only if too few words start with it. */
const fetchRankedGroup = async <Columns extends SelectedFieldsFlat>(
  { db }: BusinessContext,
  search: string,
  {
    table,
    columns,
    where,
    searchCondition,
  }: Omit<SearchSource<Columns>, 'order'> & { table: typeof items | typeof memberships },
): Promise<SearchGroup<SelectResultFields<Columns>>> => {
  type RankedRow = SelectResultFields<Columns> & { id: string; rank: number }
  const fetchBestRows = (condition: SQL | undefined): Promise<RankedRow[]> =>
    fetchRows<SelectedFieldsFlat>(
      db,
      {
        table,
        columns: { ...columns, id: table.id, rank: selectRank(table.searchText, search) },
        where: [...where, condition],
      },
      sql`order by rank, ${table.name}, ${table.id} limit ${GROUP_SIZE + 1}`,
    ) as Promise<RankedRow[]>
  const wordStartRows =
    search.length < TRIGRAM_LENGTH ? await fetchBestRows(matchWordStart(table.searchText, search)) : []
  const rows = wordStartRows.length > GROUP_SIZE ? wordStartRows : await fetchBestRows(searchCondition)
  return createGroup(
    rows.filter(({ rank }) => rank === 0),
    rows,
  )
}

const searchClients: GroupSearch<'clients'> = (context, search) => {
  const { id, name, email, phone, role, archivedAt, searchText } = memberships
  return fetchRankedGroup(context, search, {
    table: memberships,
    columns: { id, name, email, phone },
    where: [matchScope(context, memberships), eq(role, 'client'), isNull(archivedAt)],
    searchCondition: matchPhoneSearch(searchText, search),
  })
}

const searchItems: GroupSearch<'items'> = (context, search) =>
  fetchRankedGroup(context, search, {
    table: items,
    columns: getRecordColumns(items),
    where: [matchScope(context, items), isNull(items.archivedAt)],
    searchCondition: matchIdentifierSearch(items.searchText, search),
  })

// Bookings and invoices are too many to rank. Their newest matches follow a lookup by number, unless the text is too
// short for the trigram index.

const searchBookings: GroupSearch<'bookings'> = async (context, search) => {
  const fetchBookings = async (condition: SQL | undefined, searchCondition?: SQL): Promise<BookingRecord[]> => {
    const where = [matchScope(context, bookings), condition]
    const order = { keys: [bookings.number], isDescending: true }
    return (await fetchBookingPage(context, { limit: GROUP_SIZE + 1, search }, { where, order, searchCondition })).data
  }
  const number = /^#?\s*(\d{1,9})$/.exec(search)?.[1]
  const group = createGroup(
    ...(await Promise.all([
      number ? fetchBookings(eq(bookings.number, Number(number))) : [],
      search.length < TRIGRAM_LENGTH
        ? []
        : fetchBookings(undefined, matchIdentifierSearch(bookings.searchText, search)),
    ])),
  )
  return { ...group, data: group.data.map((booking) => presentBooking(context, booking)) }
}

const searchInvoices: GroupSearch<'invoices'> = async (context, search) => {
  const { invoicePrefix, creditNotePrefix } = context.business
  const fetchInvoices = async (condition: SQL | undefined, searchCondition?: SQL): Promise<InvoiceRow[]> => {
    const source = {
      table: invoices,
      columns: getTableColumns(invoices),
      where: [matchScope(context, invoices), condition],
      order: { keys: [invoices.createdAt, invoices.id], isDescending: true },
      searchCondition,
    }
    return (await fetchSearchPage(context.db, { limit: GROUP_SIZE + 1, search }, source)).data
  }
  const textCondition = matchIdentifierSearch(invoices.searchText, search)
  const counter = /\d+$/.exec(search)?.[0]
  const paddedNumbers = [invoicePrefix, creditNotePrefix].map((prefix) => formatInvoiceNumber(prefix, Number(counter)))
  const numberCondition = inArray(invoices.number, [search, search.toUpperCase(), ...paddedNumbers])
  const group = createGroup(
    ...(await Promise.all([
      counter ? fetchInvoices(and(numberCondition, textCondition)) : [],
      search.length < TRIGRAM_LENGTH ? [] : fetchInvoices(eq(invoices.kind, 'invoice'), textCondition),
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
