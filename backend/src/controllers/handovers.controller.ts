import { ApiError, type EndpointOutput, type Handover } from '@rentlark/contract'
import type { MemberContext } from '../context'
import { chargeDecisions } from '../models/handovers.model'
import type { Handler } from '../routes/handler'
import { recordAuditEvent } from '../services/audit.service'
import { loadBooking, lockBooking } from '../services/bookings.service'
import { insertCharge } from '../services/charges.service'
import { loadHandover } from '../services/handovers.service'

type ChargeFields = Pick<EndpointOutput<'acceptProposedCharge', 'body'>, 'label' | 'amount'>

/** Ends the proposal `key` with `charge`, or without one if it is waived. Throws 409 if it is no longer proposed. */
const decideProposal = async (
  context: MemberContext,
  bookingId: string,
  key: string,
  charge: ChargeFields | null,
): Promise<Handover> => {
  const booking = await lockBooking(context, bookingId)
  const handover = await loadHandover(context, booking)
  const proposal = handover.proposedCharges.find((candidate) => candidate.key === key)
  if (!proposal) {
    throw new ApiError('invalid_transition', `bookingId ${bookingId} has no proposed charge with key ${key}`)
  }
  await context.db.insert(chargeDecisions).values({ businessId: booking.businessId, bookingId, key })
  if (charge) {
    await insertCharge(context, booking, {
      ...charge,
      kind: proposal.kind,
      itemId: proposal.kind === 'usage' ? proposal.itemId : undefined,
    })
  } else {
    await recordAuditEvent(context, {
      recordType: 'booking',
      recordId: bookingId,
      recordLabel: `#${booking.number}`,
      action: 'charge_waived',
      changes: { amount: { from: proposal.amount, to: null } },
    })
  }
  return { ...handover, proposedCharges: handover.proposedCharges.filter((candidate) => candidate !== proposal) }
}

export const getHandover: Handler<'getHandover'> = async (context, { params }) =>
  loadHandover(context, await loadBooking(context, params.bookingId))

export const acceptProposedCharge: Handler<'acceptProposedCharge'> = (context, { params, body: { key, ...charge } }) =>
  decideProposal(context, params.bookingId, key, charge)

export const waiveProposedCharge: Handler<'waiveProposedCharge'> = (context, { params, body }) =>
  decideProposal(context, params.bookingId, body.key, null)
