import { setImmediate } from 'node:timers/promises'
import type { BatchConflict } from '@rentlark/domain'
import { bookings } from '../../models/bookings.model'
import { compareFields } from '../../services/audit.service'
import type { BookingRecord } from '../../services/bookings.service'
import { findBatchConflicts, reserveItemsInBatch } from '../../services/reservation-batches.service'
import { lockRows } from '../bulk-writes'
import { splitIntoBatches } from '../collections'
import type { IssueLog } from '../issue-log'
import { reportDuplicates, type Entry } from '../matching'
import type { Planner } from '../plan'
import { listBookingEntries, type BookingEntry } from './booking-rows'
import { buildBooking, type ResolvedEntry } from './build-booking'
import { loadCatalogue, type Catalogue } from './catalogue'
import { matchBookings } from './match-bookings'
import { insertBookings, loadStoredBookings, updateBookings, type BookingChange } from './write-bookings'

const BOOKINGS_PER_YIELD = 50

/** Returns no entry if its client or one of its items is not found. */
const resolveEntry = (
  entry: BookingEntry,
  { findClient, findItem }: Catalogue,
  issues: IssueLog,
): Entry<ResolvedEntry>[] => {
  const client = findClient(entry)
  const lines = entry.lines.flatMap((line) => {
    const item = findItem(line)
    return item ? { row: line.row, input: line.input, item } : []
  })
  if (lines.length > 1) {
    reportDuplicates(
      lines.map(({ row, item }) => ({ row, input: item })),
      'item',
      ({ id }) => id,
      issues,
    )
  }
  if (!client || lines.length < entry.lines.length) {
    return []
  }
  const { reference, start, end } = entry.input
  return [
    {
      row: entry.row,
      input: {
        entry,
        lines,
        reference,
        start,
        end,
        clientId: client.id,
        clientName: client.name,
        itemIds: lines.map(({ item }) => item.id),
      },
    },
  ]
}

const reportConflicts = (
  conflicts: BatchConflict[],
  entriesByBookingId: Map<string | undefined, ResolvedEntry>,
  issues: IssueLog,
): void => {
  for (const { bookingId, itemId, start, end, requestedQuantity, availableQuantity, holder } of conflicts) {
    const [row, otherRow] = [bookingId, holder?.holderId].map(
      (id) => entriesByBookingId.get(id)?.lines.find(({ item }) => item.id === itemId)?.row,
    )
    const message = `booking conflict: quantity ${requestedQuantity} exceeds availableQuantity ${availableQuantity} from ${start} to ${end}`
    if (row) {
      issues.add(row, {
        path: 'item',
        code: 'invalid',
        reason: 'booking_conflict',
        message,
        limit: availableQuantity,
        otherRow: otherRow?.number,
      })
    }
  }
}

export const planBookings: Planner = async (context, table) => {
  const { issues } = table
  const catalogue = await loadCatalogue(context, issues)
  const entries = listBookingEntries(table).flatMap((entry) => resolveEntry(entry, catalogue, issues))
  const matches = await matchBookings(context, entries, issues)

  const newBookings: BookingRecord[] = []
  const bookingChanges: BookingChange[] = []
  const entriesByBookingId = new Map<string, ResolvedEntry>()

  /** Prices the bookings of `batch`, and returns the new ones. */
  const buildBatch = async (batch: Entry<ResolvedEntry>[]): Promise<BookingRecord[]> => {
    const storedBookings = await loadStoredBookings(
      context,
      batch.flatMap((entry) => matches.get(entry)?.id ?? []),
    )
    const startIndex = newBookings.length
    for (const [index, entry] of batch.entries()) {
      // Lets the write of the previous batch send its next statement.
      if (index % BOOKINGS_PER_YIELD === 0) {
        await setImmediate()
      }
      const current = storedBookings.get(matches.get(entry)?.id)
      const booking = buildBooking(context, catalogue, issues, entry.input, current)
      if (!booking) {
        continue
      }
      entriesByBookingId.set(booking.id, entry.input)
      const changes = current && compareFields<BookingRecord>(current, booking)
      if (!current) {
        newBookings.push(booking)
      } else if (changes) {
        bookingChanges.push({ current, booking, changes })
      }
    }
    return newBookings.slice(startIndex)
  }

  // Changed bookings come first, so that a new one can take the days that a change frees.
  const listSavedBookings = (): BookingRecord[] => [...bookingChanges.map(({ booking }) => booking), ...newBookings]
  const batches = splitIntoBatches(entries)
  return {
    createdCount: entries.length - matches.size,
    updatedCount: matches.size,
    check: async () => {
      for (const batch of batches) {
        await buildBatch(batch)
      }
      reportConflicts(await findBatchConflicts(context, listSavedBookings()), entriesByBookingId, issues)
    },
    save: async (reportProgress) => {
      let unwrittenBookings: BookingRecord[] = []
      // PostgreSQL writes one batch while this process prices the next. Both must end before a rollback.
      for (const [index, batch] of [...batches, []].entries()) {
        await catalogue.saveAddedRecords()
        const writing = insertBookings(context, unwrittenBookings)
        const building = batch.some((entry) => matches.has(entry))
          ? writing.then(() => buildBatch(batch))
          : buildBatch(batch)
        await Promise.allSettled([writing, building])
        await writing
        unwrittenBookings = await building
        await reportProgress((index + 1) / (batches.length + 1))
      }
      // Steps that lock rows come last, so that other requests wait briefly.
      await lockRows(
        context.db,
        bookings,
        bookingChanges.map(({ booking }) => booking.id),
      )
      for (const batch of splitIntoBatches(bookingChanges)) {
        await updateBookings(context, batch)
      }
      reportConflicts(await reserveItemsInBatch(context, listSavedBookings()), entriesByBookingId, issues)
    },
  }
}
