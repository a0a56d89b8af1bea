import { amountSchema, bookingFieldsSchema, createTextSchema, quantitySchema } from '@rentlark/contract'
import { BOOKING_STATUSES, LIMITS } from '@rentlark/domain'
import * as z from 'zod'
import { groupByKey, type NonEmptyArray } from '../collections'
import type { IssueLog } from '../issue-log'
import { getMatchKey, type Entry } from '../matching'
import type { ImportRow, ImportTable } from '../table'
import { bookingDataSchema } from './booking-data'

const keySchema = createTextSchema(1, 254)

const bookingRowSchema = bookingFieldsSchema
  .pick({
    start: true,
    end: true,
    billingPeriod: true,
    billedThrough: true,
    autoRenew: true,
    pickupTime: true,
    returnTime: true,
    notes: true,
    internalNotes: true,
  })
  .extend({
    reference: createTextSchema(1, 100).optional(),
    client: keySchema,
    clientEmail: keySchema.optional(),
    status: z.enum(BOOKING_STATUSES).optional(),
    services: createTextSchema(1, 25_000).optional(),
  })

const lineRowSchema = z.object({
  item: keySchema,
  itemCode: keySchema.optional(),
  quantity: quantitySchema.optional(),
  dailyRate: amountSchema.optional(),
  price: amountSchema.optional(),
  rowTotal: amountSchema.optional(),
  deposit: amountSchema.optional(),
  data: bookingDataSchema.optional(),
})

export type BookingFields = z.output<typeof bookingRowSchema>
export type LineInput = z.output<typeof lineRowSchema>

/** The rows of one booking. `row` is the first. */
export interface BookingEntry extends Entry<BookingFields> {
  lines: Entry<LineInput>[]
}

const BOOKING_KEYS = Object.keys(bookingRowSchema.shape)
/** The fields whose different values in the rows of one booking add up. */
const JOINED_KEYS = ['services', 'notes', 'internalNotes']

/** Returns the booking's fields, which any of its rows can give, and on which the others must agree or be empty. */
const mergeRows = (rows: NonEmptyArray<ImportRow>, issues: IssueLog): ImportRow['values'] => {
  const values: ImportRow['values'] = {}
  for (const path of BOOKING_KEYS) {
    const distinctRows = [...groupByKey(rows, (row) => getMatchKey(row.values[path]?.toString())).values()].map(
      ([row]) => row,
    )
    const [first, ...others] = distinctRows
    if (first && JOINED_KEYS.includes(path)) {
      values[path] = distinctRows.map((row) => row.values[path]).join('\n')
    } else if (first) {
      values[path] = first.values[path]
      const message = `${path} differs from row ${first.number}, which has the same reference`
      others.forEach((row) =>
        issues.add(row, { path, code: 'invalid', reason: 'inconsistent_rows', message, otherRow: first.number }),
      )
    }
  }
  return values
}

/** Groups the rows that share a reference, and returns the groups that are valid. */
export const listBookingEntries = ({ rows: allRows, issues }: ImportTable): BookingEntry[] =>
  [...groupByKey(allRows, (row) => getMatchKey(row.values.reference?.toString()) ?? row.number).values()].flatMap(
    (rows) => {
      const [row] = rows
      const limit = LIMITS.bookingItemCount
      if (rows.length > limit) {
        issues.add(row, {
          path: 'reference',
          code: 'too_many',
          limit,
          message: `a booking can have at most ${limit} rows`,
        })
        return []
      }
      const input = issues.validateRow(row, bookingRowSchema, rows.length === 1 ? row.values : mergeRows(rows, issues))
      const lines = rows.flatMap((lineRow) => {
        const lineInput = issues.validateRow(lineRow, lineRowSchema, lineRow.values)
        return lineInput ? { row: lineRow, input: lineInput } : []
      })
      return input && lines.length === rows.length ? { row, input, lines } : []
    },
  )
