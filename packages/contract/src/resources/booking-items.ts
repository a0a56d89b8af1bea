import * as z from 'zod'
import { MANAGERS, type EndpointGroup } from '../endpoint'
import { idSchema } from '../fields'
import { BOOKING_PATH, bookingSchema } from './bookings'

export const itemSwapInputSchema = z.object({ itemId: idSchema, replacementItemId: idSchema })

export const bookingItemEndpoints = {
  /** Replaces an item from today on, at the same price. During a rental, the old item keeps its buffer days. */
  swapBookingItem: {
    method: 'post',
    path: `${BOOKING_PATH}/swap-item`,
    access: MANAGERS,
    body: itemSwapInputSchema,
    response: bookingSchema,
  },
  /** The booking for a duplicate: without the items and services that are no longer offered, which `omittedNames` lists. */
  getBookingTemplate: {
    method: 'get',
    path: `${BOOKING_PATH}/template`,
    access: MANAGERS,
    response: bookingSchema.extend({ omittedNames: z.array(z.string()) }),
  },
} as const satisfies EndpointGroup
