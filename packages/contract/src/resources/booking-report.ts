import { LIMITS } from '@rentlark/domain'
import * as z from 'zod'
import { createImageKeysSchema, idSchema } from '../fields'
import { listQuerySchema } from '../lists'

// The fields that incidents and inspections share.

export const bookingReportSchema = z.object({
  id: z.string(),
  businessId: z.string(),
  bookingId: z.string(),
  bookingNumber: z.number(),
  clientId: z.string(),
  clientName: z.string(),
  /** Null if the report covers a multi-item booking as a whole. */
  itemId: z.string().nullable(),
  itemName: z.string().nullable(),
  /** A membership id. */
  reporterId: z.string(),
  reporterName: z.string(),
  imageKeys: z.array(z.string()),
  createdAt: z.number(),
})

export type BookingReport = z.output<typeof bookingReportSchema>

export const bookingReportInputSchema = z.object({
  bookingId: idSchema,
  /** The default is the booking's item, if it has only one. */
  itemId: idSchema.nullish(),
  imageKeys: createImageKeysSchema(0, LIMITS.reportImageCount).default([]),
})

export const bookingReportQuerySchema = listQuerySchema.extend({
  bookingId: idSchema.optional(),
  clientId: idSchema.optional(),
  itemId: idSchema.optional(),
})

export type BookingReportQuery = z.output<typeof bookingReportQuerySchema>
