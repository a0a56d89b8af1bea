import { randomUUID } from 'node:crypto'
import { ApiError, buildAgreementContent } from '@rentlark/contract'
import { loadTranslator } from '@rentlark/lang'
import { createFieldError } from '../errors'
import { getFormatter } from '../formatters'
import { agreements } from '../models/handovers.model'
import { renderAgreementPdf } from '../pdf/agreement'
import type { Handler, StagedHandler } from '../routes/handler'
import { loadAgreementPdf, recordTermsAcceptance } from '../services/agreements.service'
import { recordAuditEvent } from '../services/audit.service'
import { notifyCounterparty } from '../services/booking-notifications.service'
import { loadBooking, lockBooking, presentBooking, type BookingRecord } from '../services/bookings.service'
import { loadBookingInspections } from '../services/handovers.service'

const assertSameClient = (booking: BookingRecord, clientId: string): void => {
  if (booking.clientId !== clientId) {
    throw new ApiError('not_found', `bookingId ${booking.id} does not belong to clientId ${clientId}`)
  }
}

/** The booking may be in any status, because a signature can wait in the upload queue. The PDF renders outside the transaction. */
export const createAgreement: StagedHandler<'createAgreement'> = async (context, { body }) => {
  const { business, user, now } = context
  const { bookingId, signerName, strokes, termsVersion } = body
  const booking = await loadBooking(context, bookingId)
  if (termsVersion > business.termsVersion) {
    throw createFieldError('termsVersion', 'invalid', `termsVersion ${termsVersion} does not exist`)
  }
  const translator = await loadTranslator(body.language ?? user.language)
  const wording = {
    ...translator,
    formatter: getFormatter(business.currency, translator.language),
    addonName: business.industryAddon,
  }
  const content =
    body.content ??
    buildAgreementContent(
      presentBooking(context, booking),
      (await loadBookingInspections(context, bookingId)).map((row) => ({ ...row, photoCount: row.imageKeys.length })),
      wording,
    )
  const { clientId, start, end, subtotal } = content
  assertSameClient(booking, clientId)
  const signedAt = Math.min(body.signedAt ?? now, now)
  const agreement = { id: randomUUID(), bookingId, clientId, signerName, signedAt, termsVersion, start, end, subtotal }
  const file = await renderAgreementPdf(
    context,
    { ...agreement, bookingNumber: booking.number, content, strokes },
    wording,
  )

  return async (transaction) => {
    // The membership is locked before the booking, as in an account deletion.
    await recordTermsAcceptance(transaction, agreement)
    assertSameClient(await lockBooking(transaction, bookingId), clientId)
    await transaction.db.insert(agreements).values({ ...agreement, ...file, businessId: business.id, createdAt: now })
    await recordAuditEvent(transaction, {
      recordType: 'booking',
      recordId: bookingId,
      recordLabel: `#${booking.number}`,
      action: 'signed',
    })
    await notifyCounterparty(transaction, booking, 'booking_signed', { agreementId: agreement.id, start, end })
    return agreement
  }
}

export const getAgreementPdf: Handler<'getAgreementPdf'> = (context, { params }) =>
  loadAgreementPdf(context, params.agreementId)
