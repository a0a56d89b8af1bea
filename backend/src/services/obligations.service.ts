import { ApiError, type ErrorReason } from '@rentlark/contract'
import { and, eq, inArray, ne, type SQL } from 'drizzle-orm'
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core'
import type { BusinessContext } from '../context'
import { bookings } from '../models/bookings.model'
import { incidents } from '../models/incidents.model'
import { invoices, matchUnpaidStatus } from '../models/invoices.model'
import { HAS_DEPOSIT, HAS_REFUND_DUE } from './billing.service'

interface Obligation<Reason extends ErrorReason = ErrorReason> {
  reason: Reason
  table: PgTable & { clientId: PgColumn }
  condition: SQL
}

/** Money that a client owes or is owed. One kind does not offset another. */
const MONEY_OBLIGATIONS: Obligation<'has_balance' | 'has_refund_due' | 'has_deposit'>[] = [
  { reason: 'has_balance', table: invoices, condition: matchUnpaidStatus(invoices.status) },
  { reason: 'has_refund_due', table: invoices, condition: HAS_REFUND_DUE },
  { reason: 'has_deposit', table: bookings, condition: HAS_DEPOSIT },
]

const OBLIGATIONS: Obligation[] = [
  { reason: 'has_open_booking', table: bookings, condition: inArray(bookings.status, ['confirmed', 'active']) },
  ...MONEY_OBLIGATIONS,
  { reason: 'has_open_incident', table: incidents, condition: ne(incidents.status, 'closed') },
]

const findObligation = async <Reason extends ErrorReason>(
  { db }: BusinessContext,
  clientId: string,
  obligations: Obligation<Reason>[],
): Promise<Reason | null> => {
  for (const { reason, table, condition } of obligations) {
    if ((await db.$count(table, and(eq(table.clientId, clientId), condition))) > 0) {
      return reason
    }
  }
  return null
}

/** Throws 409 with what keeps a member from deleting their account. */
export const assertNoObligations = async (context: BusinessContext, clientId: string): Promise<void> => {
  const { business } = context
  const reason = await findObligation(context, clientId, OBLIGATIONS)
  if (reason) {
    throw new ApiError('invalid_transition', `account cannot be deleted: ${reason} in businessId ${business.id}`, {
      reason,
      businessName: business.name,
    })
  }
}

/** Throws 409 with the money that keeps a client from being archived. */
export const assertClientSettled = async (context: BusinessContext, clientId: string): Promise<void> => {
  const reason = await findObligation(context, clientId, MONEY_OBLIGATIONS)
  if (reason) {
    throw new ApiError('item_in_use', `clientId ${clientId} cannot be archived: ${reason}`, {
      reason: `client_${reason}`,
    })
  }
}
