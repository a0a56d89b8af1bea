import { LIMITS } from '@rentlark/domain'
import * as z from 'zod'
import { CLIENTS, MANAGERS, type EndpointGroup } from '../endpoint'
import { createTextSchema, createUniqueCheck, dateOrderCheck, idSchema, quantitySchema } from '../fields'
import { BOOKING_PATH, bookingFieldsSchema, bookingResponses } from './bookings'

/** `services` is the complete list; without it, the services stay as they are. */
export const changeRequestSchema = bookingFieldsSchema
  .pick({ start: true, end: true, services: true })
  .extend({
    /** New quantities of items that the booking has. */
    quantities: z
      .array(z.object({ itemId: idSchema, qty: quantitySchema }))
      .max(LIMITS.bookingItemCount)
      .check(createUniqueCheck(({ itemId }) => itemId))
      .optional(),
  })
  .check(dateOrderCheck)

export const changeDecisionSchema = z.object({ changeId: idSchema, reason: createTextSchema(0, 1000).optional() })

const body = changeDecisionSchema
const PATH = `${BOOKING_PATH}/pending-change` as const

export const bookingChangeEndpoints = {
  requestBookingChange: { method: 'put', path: PATH, access: CLIENTS, body: changeRequestSchema, ...bookingResponses },
  withdrawBookingChange: { method: 'delete', path: PATH, access: CLIENTS },
  approveBookingChange: { method: 'post', path: `${PATH}/approve`, access: MANAGERS, body, ...bookingResponses },
  rejectBookingChange: { method: 'post', path: `${PATH}/reject`, access: MANAGERS, body, ...bookingResponses },
} as const satisfies EndpointGroup
