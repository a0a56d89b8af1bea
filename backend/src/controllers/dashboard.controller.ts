import { and, eq, exists, inArray, isNull, sql, type SQL } from 'drizzle-orm'
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core'
import { matchScope } from '../db/conditions'
import { getSingleRow } from '../errors'
import { bookings } from '../models/bookings.model'
import { businesses } from '../models/businesses.model'
import { documents } from '../models/documents.model'
import { incidents } from '../models/incidents.model'
import { invites } from '../models/invites.model'
import { invoices } from '../models/invoices.model'
import { items } from '../models/items.model'
import { memberships } from '../models/memberships.model'
import { payments } from '../models/payments.model'
import type { Handler } from '../routes/handler'
import {
  HAS_DEPOSIT,
  HAS_REFUND_DUE,
  IS_FINISHED,
  matchOverdueInvoices,
  matchUnbilledBookings,
} from '../services/billing.service'
import { matchDueBookings, matchPendingChange } from '../services/booking-conditions.service'
import { IS_AWAITING_REVIEW } from '../services/document-review.service'
import { countDueRequirements } from '../services/item-requirements.service'
import { matchInspectionState } from '../services/inspections.service'

type ScopedTable = PgTable & { businessId: PgColumn }
type Conditions = (SQL | undefined)[]

export const getDashboard: Handler<'getDashboard'> = async (context) => {
  const { db, business, today } = context
  const countRows = (table: ScopedTable, ...conditions: Conditions): SQL<number> =>
    db.$count(table, and(matchScope(context, table), ...conditions))
  const hasRows = (table: ScopedTable, ...conditions: Conditions): SQL<boolean> =>
    exists(sql`(select from ${table} where ${and(matchScope(context, table), ...conditions)})`).mapWith(Boolean)
  const isClient = and(eq(memberships.role, 'client'), isNull(memberships.archivedAt))

  const { hasItem, hasClient, hasInvite, hasBooking, ...counts } = getSingleRow(
    await db
      .select({
        pickupCount: countRows(bookings, matchDueBookings('pickup', today)),
        returnCount: countRows(bookings, matchDueBookings('return', today)),
        overdueInvoiceCount: countRows(invoices, matchOverdueInvoices(context)),
        pendingDocumentCount: countRows(documents, IS_AWAITING_REVIEW),
        openIncidentCount: countRows(incidents, inArray(incidents.status, ['open', 'reviewing'])),
        requestCount: countRows(bookings, eq(bookings.status, 'requested')),
        pendingChangeCount: countRows(bookings, matchPendingChange(true)),
        submittedOnboardingCount: countRows(memberships, isClient, eq(memberships.onboarding, 'submitted')),
        pendingTransferCount: countRows(payments, eq(payments.status, 'pending'), eq(payments.method, 'transfer')),
        unbilledBookingCount: countRows(bookings, matchUnbilledBookings(today), IS_FINISHED),
        unsettledDepositCount: countRows(bookings, HAS_DEPOSIT, IS_FINISHED),
        refundDueCount: countRows(invoices, HAS_REFUND_DUE),
        dueRequirementCount: countDueRequirements(context),
        overdueInspectionCount: countRows(bookings, matchInspectionState(context, 'overdue')),
        hasItem: hasRows(items),
        hasClient: hasRows(memberships, isClient),
        hasInvite: hasRows(invites, eq(invites.role, 'client')),
        hasBooking: hasRows(bookings),
      })
      .from(businesses)
      .where(eq(businesses.id, business.id)),
  )
  return {
    ...counts,
    setup: {
      hasItem,
      hasClient: hasClient || hasInvite,
      hasBooking,
      hasTransferInstructions: business.transferInstructions !== '',
    },
  }
}
