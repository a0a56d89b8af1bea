import { eq, sql, type SQL } from 'drizzle-orm'
import type { BusinessContext } from '../../context'
import { matchScope } from '../../db/conditions'
import { bookingItems, bookings } from '../../models/bookings.model'
import { splitIntoBatches } from '../collections'
import type { IssueLog } from '../issue-log'
import { getMatchKey, matchRecords, type Entry } from '../matching'
import { buildOwnReference, parseOwnReference } from './booking-data'

/** What identifies the booking of an entry. */
export interface BookingIdentity {
  reference: string | undefined
  clientId: string
  itemIds: string[]
  start: string
  end: string
}

type StoredIdentity = Omit<BookingIdentity, 'reference'> & { id: string; number: number; reference: string | null }

const getTermsKey = ({ clientId, itemIds, start, end }: Omit<BookingIdentity, 'reference'>): string =>
  [clientId, start, end, ...itemIds].join()

/** Returns a superset of the bookings that `identities` can match. */
const loadCandidates = async (context: BusinessContext, identities: BookingIdentity[]): Promise<StoredIdentity[]> => {
  const { id, number, reference, clientId, start, end } = bookings
  const itemIds = sql<
    string[]
  >`array(select ${bookingItems.itemId} from ${bookingItems} where ${eq(bookingItems.bookingId, id)})`
  const references = identities.flatMap((identity) => identity.reference ?? [])
  const unreferenced = identities.filter((identity) => !identity.reference)
  const termsKeys = new Set(unreferenced.map(getTermsKey))
  const scope = matchScope(context, bookings)
  const candidates = new Map<string, StoredIdentity>()

  const addCandidates = async (
    values: unknown[],
    matchValues: (batch: SQL) => SQL,
    isKept = (_row: StoredIdentity): boolean => true,
  ): Promise<void> => {
    for (const batch of splitIntoBatches([...new Set(values)])) {
      const rows = await context.db
        .select({ id, number, reference, clientId, start, end, itemIds })
        .from(bookings)
        .where(matchValues(sql`${sql.param(batch)}`))
      rows.filter(isKept).forEach((row) => candidates.set(row.id, row))
    }
  }

  // One lookup per reference uses the unique index, whatever the statistics say.
  await addCandidates(
    references,
    (batch) => sql`${id} = any(array(
      select (select ${id} from ${bookings} where ${scope} and lower(${reference}) = lower(file_reference))
      from unnest(${batch}::text[]) as file_reference
    ))`,
  )
  await addCandidates(
    references.flatMap((text) => parseOwnReference(text) ?? []),
    (batch) => sql`${scope} and ${number} = any(${batch}::integer[])`,
  )
  await addCandidates(
    unreferenced.map((identity) => identity.start),
    (batch) => sql`${scope} and ${start} = any(${batch}::date[])`,
    (row) => termsKeys.has(getTermsKey(row)),
  )
  return [...candidates.values()]
}

/** Matches an entry by its reference, and without one, by its client, item and dates. */
export const matchBookings = async <Input extends BookingIdentity>(
  context: BusinessContext,
  entries: Entry<Input>[],
  issues: IssueLog,
): Promise<Map<Entry<Input>, { id: string }>> =>
  matchRecords<Input, StoredIdentity>(
    entries,
    await loadCandidates(
      context,
      entries.map(({ input }) => input),
    ),
    [
      {
        getInputKey: ({ reference }) => getMatchKey(reference),
        getRecordKey: (booking) => getMatchKey(booking.reference ?? buildOwnReference(booking)),
        ambiguousPath: 'reference',
      },
      {
        getInputKey: (input) => (input.reference ? undefined : getTermsKey(input)),
        getRecordKey: getTermsKey,
        ambiguousPath: 'item',
      },
    ],
    issues,
  )
