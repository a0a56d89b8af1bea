import { sql } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { bookingNumberSchema } from '../models/businesses.model'

const FIRST_BOOKING_NUMBER = 1001

/** Returns the argument of `nextval` that gives the business's next booking number. Numbers can have gaps. */
export const getBookingNumberSequence = (businessId: string): string =>
  `${bookingNumberSchema.schemaName}."${businessId}"`

export const createBookingNumberSequence = async ({ db, business }: BusinessContext): Promise<void> => {
  await db.execute(
    sql.raw(`create sequence ${getBookingNumberSequence(business.id)} as integer start ${FIRST_BOOKING_NUMBER}`),
  )
}
