import type { BatchConflict } from '@rentlark/domain'
import { bookings } from '../../models/bookings.model'
import { compareFields } from '../../services/audit.service'
import type { BookingRecord } from '../../services/bookings.service'
import { findBatchConflicts, reserveItemsInBatch } from '../../services/reservation-batches.service'
import { lockRows } from '../bulk-writes'
import type { IssueLog } from '../issue-log'
import { reportDuplicates, type Entry } from '../matching'
import { processBatches, type Planner } from '../plan'
import { listBookingEntries, type BookingEntry } from './booking-rows'
import { buildBooking, type ResolvedEntry } from './build-booking'
import { loadCatalogue, type Catalogue } from './catalogue'
import { matchBookings } from './match-bookings'
import { insertBookings, loadStoredBookings, updateBookings, type BookingChange } from './write-bookings'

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

export const planBookings: Planner = async (context, table, reportProgress) => {
  const { issues } = table
  const catalogue = await loadCatalogue(context, issues)
  const entries = listBookingEntries(table).flatMap((entry) => resolveEntry(entry, catalogue, issues))
  const matches = await matchBookings(context, entries, issues)

  const newBookings: BookingRecord[] = []
  const bookingChanges: BookingChange[] = []
  const entriesByBookingId = new Map<string, ResolvedEntry>()
  await processBatches(entries, reportProgress, async (batch) => {
    const storedBookings = await loadStoredBookings(
      context,
      batch.flatMap((entry) => matches.get(entry)?.id ?? []),
    )
    for (const entry of batch) {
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
  })

  // Changed bookings come first, so that a new one can take the days that a change frees.
  const savedBookings = [...bookingChanges.map(({ booking }) => booking), ...newBookings]
  return {
    createdCount: newBookings.length,
    updatedCount: matches.size,
    check: async () => reportConflicts(await findBatchConflicts(context, savedBookings), entriesByBookingId, issues),
    save: async (reportSaving) => {
      const newShare = newBookings.length / savedBookings.length
      await catalogue.saveAddedRecords()
      await processBatches(
        newBookings,
        (fraction) => reportSaving(fraction * newShare),
        (batch) => insertBookings(context, batch),
      )
      // Steps that lock rows come last, so that other requests wait briefly.
      await lockRows(
        context.db,
        bookings,
        bookingChanges.map(({ booking }) => booking.id),
      )
      await processBatches(
        bookingChanges,
        (fraction) => reportSaving(newShare + fraction * (1 - newShare)),
        (batch) => updateBookings(context, batch),
      )
      reportConflicts(await reserveItemsInBatch(context, savedBookings), entriesByBookingId, issues)
    },
  }
}
