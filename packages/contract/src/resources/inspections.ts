import { CHECKLIST_RESULTS, INSPECTION_KINDS, LIMITS } from '@rentlark/domain'
import * as z from 'zod'
import { BUSINESS_PATH, MANAGERS, MEMBERS, type EndpointGroup } from '../endpoint'
import { createTextSchema, instantSchema, notesSchema } from '../fields'
import { createFilterSchema, createPageSchema, createSortSchema, flagSchema } from '../lists'
import { bookingReportInputSchema, bookingReportQuerySchema, bookingReportSchema } from './booking-report'

export const MAX_CHECKLIST_LENGTH = 100

export const checklistLabelSchema = createTextSchema(1, 120)

export const readingSchema = z.number().min(0).max(LIMITS.reading)

export const inspectionSchema = bookingReportSchema.extend({
  kind: z.enum(INSPECTION_KINDS),
  checklist: z.array(z.object({ label: z.string(), result: z.enum(CHECKLIST_RESULTS) })),
  reading: z.number().nullable(),
  /** The item's meter value before this inspection. */
  previousReading: z.number().nullable(),
  notes: z.string(),
  /** The capture time. */
  at: z.number(),
  reviewedAt: z.number().nullable(),
})

export type Inspection = z.output<typeof inspectionSchema>

export const inspectionInputSchema = bookingReportInputSchema.extend({
  kind: z.enum(INSPECTION_KINDS).default('periodic'),
  checklist: z
    .array(z.object({ label: checklistLabelSchema, result: z.enum(CHECKLIST_RESULTS) }))
    .max(MAX_CHECKLIST_LENGTH),
  /** Updates the item's meter, unless the meter has a value that is newer than `at`. */
  reading: readingSchema.nullish(),
  notes: notesSchema.optional(),
  at: instantSchema.optional(),
})

const inspectionQuerySchema = bookingReportQuerySchema.extend({
  kind: createFilterSchema(INSPECTION_KINDS),
  hasIssue: flagSchema,
  hasReading: flagSchema,
  reviewed: flagSchema,
  sort: createSortSchema(['at'], '-at'),
})

const COLLECTION = `${BUSINESS_PATH}/inspections` as const
const RECORD = `${COLLECTION}/:inspectionId` as const
const response = inspectionSchema

export const inspectionEndpoints = {
  listInspections: {
    method: 'get',
    path: COLLECTION,
    access: MEMBERS,
    query: inspectionQuerySchema,
    response: createPageSchema(inspectionSchema),
  },
  createInspection: {
    method: 'post',
    path: COLLECTION,
    access: MEMBERS,
    body: inspectionInputSchema,
    response,
    status: 201,
  },
  getInspection: { method: 'get', path: RECORD, access: MEMBERS, response },
  reviewInspection: { method: 'post', path: `${RECORD}/review`, access: MANAGERS, response },
} as const satisfies EndpointGroup
