import { INCIDENT_STATUSES, INCIDENT_TYPES } from '@rentlark/domain'
import * as z from 'zod'
import { BUSINESS_PATH, MANAGERS, MEMBERS, type EndpointGroup } from '../endpoint'
import { createTextSchema, instantSchema, notesSchema, quantitySchema } from '../fields'
import { createFilterSchema, createPageSchema, createSortSchema } from '../lists'
import { bookingReportInputSchema, bookingReportQuerySchema, bookingReportSchema } from './booking-report'
import { chargeInputSchema } from './charges'

export const incidentSchema = bookingReportSchema.extend({
  type: z.enum(INCIDENT_TYPES),
  occurredAt: z.number(),
  description: z.string(),
  status: z.enum(INCIDENT_STATUSES),
  /** The manager's reply, which the client can read. */
  resolution: z.string(),
})

export type Incident = z.output<typeof incidentSchema>

export const incidentInputSchema = bookingReportInputSchema.extend({
  type: z.enum(INCIDENT_TYPES),
  occurredAt: instantSchema,
  description: createTextSchema(10, 2000),
  /** Managers only: adds a damage charge to the booking. */
  charge: chargeInputSchema.pick({ label: true, amount: true }).optional(),
  /** Managers only: `qty` units of `itemId` did not come back. The incident is stored as closed. */
  loss: z.object({ qty: quantitySchema, reducesStock: z.boolean() }).optional(),
})

export const incidentUpdateSchema = z.object({ status: z.enum(INCIDENT_STATUSES), resolution: notesSchema }).partial()

const incidentQuerySchema = bookingReportQuerySchema.extend({
  status: createFilterSchema(INCIDENT_STATUSES),
  type: z.enum(INCIDENT_TYPES).optional(),
  sort: createSortSchema(['occurredAt'], '-occurredAt'),
})

const COLLECTION = `${BUSINESS_PATH}/incidents` as const
const RECORD = `${COLLECTION}/:incidentId` as const
const response = incidentSchema

export const incidentEndpoints = {
  listIncidents: {
    method: 'get',
    path: COLLECTION,
    access: MEMBERS,
    query: incidentQuerySchema,
    response: createPageSchema(incidentSchema),
  },
  createIncident: {
    method: 'post',
    path: COLLECTION,
    access: MEMBERS,
    body: incidentInputSchema,
    response,
    status: 201,
  },
  getIncident: { method: 'get', path: RECORD, access: MEMBERS, response },
  updateIncident: { method: 'patch', path: RECORD, access: MANAGERS, body: incidentUpdateSchema, response },
} as const satisfies EndpointGroup
