import type { Handler } from '../routes/handler'
import { lockBooking } from '../services/bookings.service'
import { correctCharge, insertCharge, removeCharge } from '../services/charges.service'

export const createCharge: Handler<'createCharge'> = async (context, { params: { bookingId }, body }) => {
  const booking = await lockBooking(context, bookingId)
  return { ...(await insertCharge(context, booking, body)), bookingId }
}

export const updateCharge: Handler<'updateCharge'> = async (context, { params: { bookingId, chargeId }, body }) => {
  const booking = await lockBooking(context, bookingId)
  return { ...(await correctCharge(context, booking, chargeId, body)), bookingId }
}

export const deleteCharge: Handler<'deleteCharge'> = async (context, { params: { bookingId, chargeId } }) =>
  removeCharge(context, await lockBooking(context, bookingId), chargeId)
