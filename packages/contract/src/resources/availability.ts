import { BOOKING_STATUSES, countDays, LIMITS } from '@rentlark/domain'
import * as z from 'zod'
import { BUSINESS_PATH, MEMBERS, type EndpointGroup } from '../endpoint'
import { describeIssue } from '../field-issues'
import { dateOrderCheck, dateSchema, idSchema } from '../fields'
import { createPageSchema, flagSchema, listQuerySchema } from '../lists'
import { itemBlockSchema } from './item-blocks'
import { categorySchema, itemSchema } from './items'

/** A booking's use of an item over `[start, end)`: an early pickup and overdue days included, buffer days excluded. */
export const occupancySchema = z.object({
  bookingId: z.string(),
  bookingNumber: z.number(),
  clientName: z.string(),
  /** `completed` once the item is back, also if it was swapped out of a booking that goes on. */
  status: z.enum(BOOKING_STATUSES),
  isOverdue: z.boolean(),
  start: z.string(),
  end: z.string(),
  qty: z.number(),
})

export type Occupancy = z.output<typeof occupancySchema>

/** An item that has too few free units from `start` to `end` (exclusive), with the ways to proceed. */
export const bookingConflictSchema = z.object({
  itemId: z.string(),
  itemName: z.string(),
  start: z.string(),
  end: z.string(),
  requestedQuantity: z.number(),
  availableQuantity: z.number(),
  /** The first later range of the same length in which the requested quantity is free. */
  nextFreeRange: z.object({ start: z.string(), end: z.string() }).nullable(),
  /** Up to 3 items of the same category that are free in the requested range. */
  alternatives: z.array(z.object({ itemId: z.string(), name: z.string(), identifier: z.string().nullable() })),
  /** Up to 5 of the bookings and blocks that hold the units. Managers only. */
  bookings: z.array(occupancySchema).optional(),
  blocks: z.array(itemBlockSchema).optional(),
})

export type BookingConflict = z.output<typeof bookingConflictSchema>

export const itemAvailabilitySchema = itemSchema
  .pick({
    name: true,
    category: true,
    code: true,
    status: true,
    attrs: true,
    dailyRate: true,
    weeklyRate: true,
    monthlyRate: true,
    flatRate: true,
    taxRateId: true,
    deposit: true,
    stockQuantity: true,
    bufferDays: true,
    imageKeys: true,
  })
  .extend({
    itemId: z.string(),
    /** The units that a booking of the whole range could take. Its buffer days must be free too. */
    bookableQuantity: z.number(),
    /** `availableQuantity` is 0 on every day while the item is in maintenance. */
    days: z.array(z.object({ date: z.string(), availableQuantity: z.number() })),
    /** The blocks and the bookings in the range, except cancelled ones. Managers only, with `includeBookings=true`. */
    bookings: z.array(occupancySchema).optional(),
    blocks: z.array(itemBlockSchema).optional(),
  })

export type ItemAvailability = z.output<typeof itemAvailabilitySchema>

const availabilityQuerySchema = listQuerySchema
  .extend({
    start: dateSchema,
    /** Exclusive. If it equals `start`, the range is that one day. */
    end: dateSchema,
    itemId: idSchema.optional(),
    category: categorySchema.optional(),
    /** Only items with a `bookableQuantity` above 0. */
    availableOnly: flagSchema,
    includeBookings: flagSchema,
  })
  .check(dateOrderCheck)
  .refine(
    ({ start, end }) => countDays(start, end) <= LIMITS.availabilityDayCount,
    describeIssue('range_too_long', `range must be at most ${LIMITS.availabilityDayCount} days`, {
      path: 'end',
      limit: LIMITS.availabilityDayCount,
    }),
  )

export const availabilityEndpoints = {
  /** Items in name order. Retired items appear only by `itemId`. */
  listAvailability: {
    method: 'get',
    path: `${BUSINESS_PATH}/availability`,
    access: MEMBERS,
    query: availabilityQuerySchema,
    response: createPageSchema(itemAvailabilitySchema),
    clientResponse: createPageSchema(itemAvailabilitySchema.omit({ bookings: true, blocks: true })),
  },
} as const satisfies EndpointGroup
