import { countDays, DEPOSIT_STAGES, LIMITS, RECEIVABLE_AGES, REVENUE_SOURCES, type ReportRange } from '@rentlark/domain'
import * as z from 'zod'
import { BUSINESS_PATH, MANAGERS, type EndpointGroup } from '../endpoint'
import { describeIssue } from '../field-issues'
import { createTextSchema, dateSchema, idSchema } from '../fields'
import { createFilterSchema, createPageSchema, createSortSchema, flagSchema, listQuerySchema } from '../lists'
import { categorySchema } from './items'
import { lineTaxShape } from './prices'

const revenueShape = { netAmount: z.number(), taxAmount: z.number() }
const flowShape = { ...revenueShape, paymentAmount: z.number(), refundAmount: z.number() }
const usageShape = { rentedDays: z.number(), availableDays: z.number() }
const balanceShape = { count: z.number(), amount: z.number() }
const clientShape = { clientId: z.string(), clientName: z.string() }

const itemFiguresSchema = z.object({
  itemId: z.string(),
  name: z.string(),
  identifier: z.string().nullable(),
  category: z.string(),
  netAmount: z.number(),
  ...usageShape,
})

export type ItemFigures = z.output<typeof itemFiguresSchema>

/** docs/reports.md defines each figure. `receivables`, `refundsDue` and `deposits` are those of today. */
const businessReportSchema = z.object({
  from: z.string(),
  to: z.string(),
  totals: z.object({ ...flowShape, ...usageShape, idleItemCount: z.number() }),
  months: z.array(z.object({ from: z.string(), to: z.string(), ...flowShape })),
  /** One row per category, then one per source other than `item`. */
  categories: z.array(z.object({ source: z.enum(REVENUE_SOURCES), category: z.string().nullable(), ...revenueShape })),
  topItems: z.array(itemFiguresSchema),
  utilization: z.array(z.object({ category: z.string(), ...usageShape, idleItemCount: z.number() })),
  /** The first idle items by name. */
  idleItems: z.array(itemFiguresSchema),
  taxes: z.array(z.object({ ...lineTaxShape, ...revenueShape })),
  receivables: z.array(z.object({ age: z.enum(RECEIVABLE_AGES), ...balanceShape })),
  /** The invoices with a negative balance. */
  refundsDue: z.object(balanceShape),
  deposits: z.array(z.object({ stage: z.enum(DEPOSIT_STAGES), ...balanceShape })),
})

export type BusinessReport = z.output<typeof businessReportSchema>

/** A line of a credit note, or of an issued invoice that is not void. */
const revenueLineSchema = z.object({
  id: z.number(),
  invoiceId: z.string(),
  invoiceNumber: z.string().nullable(),
  issueDate: z.string(),
  ...clientShape,
  source: z.enum(REVENUE_SOURCES),
  label: z.string(),
  itemId: z.string().nullable(),
  identifier: z.string().nullable(),
  category: z.string().nullable(),
  ...lineTaxShape,
  ...revenueShape,
})

export type RevenueLine = z.output<typeof revenueLineSchema>

/** The days of the range on which an item was out on one booking. `rentedDays` is their count times `qty`. */
const rentalSchema = z.object({
  id: z.string(),
  bookingId: z.string(),
  bookingNumber: z.number(),
  ...clientShape,
  ...itemFiguresSchema.pick({ itemId: true, name: true, identifier: true, rentedDays: true }).shape,
  qty: z.number(),
  firstDay: z.string(),
  lastDay: z.string(),
})

export type Rental = z.output<typeof rentalSchema>

export const REPORT_TABLES = ['months', 'categories', 'utilization', 'receivables', 'taxes', 'deposits'] as const
export type ReportTableName = (typeof REPORT_TABLES)[number]

const rangeShape = { from: dateSchema, to: dateSchema }
const rangeChecks = [
  z.refine<ReportRange>(
    ({ from, to }) => from <= to,
    describeIssue('end_before_start', 'to must not be before from', { path: 'to' }),
  ),
  z.refine<ReportRange>(
    ({ from, to }) => countDays(from, to) < LIMITS.reportDayCount,
    describeIssue('range_too_long', `range must be at most ${LIMITS.reportDayCount} days`, {
      path: 'to',
      limit: LIMITS.reportDayCount,
    }),
  ),
]

export const reportRangeSchema = z.object(rangeShape).check(...rangeChecks)

const filterSchema = z
  .object({ ...rangeShape, category: categorySchema, itemId: idSchema, search: listQuerySchema.shape.search })
  .partial()

const revenueFilterSchema = filterSchema.extend({
  source: createFilterSchema(REVENUE_SOURCES),
  /** The rate, a percent sign and the rate's name, such as `20%VAT`. `0%` matches untaxed lines. */
  tax: createTextSchema(2, 100)
    .regex(/^\d{1,3}(\.\d{1,4})?%/)
    .optional(),
})

const itemFilterSchema = filterSchema.extend({
  idle: flagSchema,
  sort: createSortSchema(['name', 'netAmount', 'rentedDays', 'utilization'], '-netAmount'),
})

export type ReportFilter = z.output<typeof filterSchema>
export type RevenueFilter = z.output<typeof revenueFilterSchema>

const REPORT = `${BUSINESS_PATH}/report` as const
const READ = { method: 'get', access: MANAGERS } as const
const EXPORT = { ...READ, download: 'text/csv' } as const

export const reportEndpoints = {
  getBusinessReport: { ...READ, path: REPORT, query: reportRangeSchema, response: businessReportSchema },
  exportReportTable: {
    ...EXPORT,
    path: `${REPORT}/csv`,
    query: z.object({ ...rangeShape, table: z.enum(REPORT_TABLES) }).check(...rangeChecks),
  },
  listItemFigures: {
    ...READ,
    path: `${REPORT}/items`,
    query: listQuerySchema.extend(itemFilterSchema.shape),
    response: createPageSchema(itemFiguresSchema),
  },
  exportItemFigures: { ...EXPORT, path: `${REPORT}/items/csv`, query: itemFilterSchema },
  listRevenueLines: {
    ...READ,
    path: `${REPORT}/revenue-lines`,
    query: listQuerySchema.extend({ ...revenueFilterSchema.shape, sort: createSortSchema(['issueDate'], 'issueDate') }),
    response: createPageSchema(revenueLineSchema),
  },
  sumRevenueLines: {
    ...READ,
    path: `${REPORT}/revenue-lines/totals`,
    query: revenueFilterSchema,
    response: z.object(revenueShape),
  },
  exportRevenueLines: { ...EXPORT, path: `${REPORT}/revenue-lines/csv`, query: revenueFilterSchema },
  listRentals: {
    ...READ,
    path: `${REPORT}/rentals`,
    query: listQuerySchema.extend(filterSchema.shape),
    response: createPageSchema(rentalSchema),
  },
  sumRentals: {
    ...READ,
    path: `${REPORT}/rentals/totals`,
    query: filterSchema,
    response: z.object({ rentedDays: z.number() }),
  },
} as const satisfies EndpointGroup
