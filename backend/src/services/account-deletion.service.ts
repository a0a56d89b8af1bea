import { and, eq, inArray, like, or, sql } from 'drizzle-orm'
import { auditEvents } from '../models/audit.model'
import { bookings } from '../models/bookings.model'
import { documents } from '../models/documents.model'
import { incidents } from '../models/incidents.model'
import { inspections } from '../models/inspections.model'
import { invites } from '../models/invites.model'
import { invoices } from '../models/invoices.model'
import { notifications } from '../models/notifications.model'
import { idempotencyKeys } from '../models/requests.model'
import { saveBooking } from './booking-writes.service'
import { lockBooking } from './bookings.service'
import { lockBusiness } from './businesses.service'
import { deleteDocumentImages } from './media.service'
import { archiveMembership, assertOtherManager, hasOtherMember, saveMembership } from './memberships.service'
import { assertNoObligations } from './obligations.service'
import type { OwnMembershipContext } from './user-profiles.service'

const ERASED_PROFILE = {
  email: null,
  phone: null,
  legalName: null,
  dateOfBirth: null,
  address: null,
  taxId: null,
  rejectionReason: null,
}

const cancelRequestedBookings = async (context: OwnMembershipContext): Promise<void> => {
  const requestedBookings = await context.db
    .select({ id: bookings.id })
    .from(bookings)
    .where(and(eq(bookings.clientId, context.membership.id), eq(bookings.status, 'requested')))
    .for('no key update')
  for (const { id } of requestedBookings) {
    await saveBooking(context, await lockBooking(context, id), 'cancelled', {
      status: 'cancelled',
      pendingChange: null,
    })
  }
}

/** Ends a membership of an account that is being deleted, or throws 409 with what prevents that. */
export const closeMembership = async (context: OwnMembershipContext): Promise<void> => {
  const { membership } = context
  // The writes come before the checks, so that a concurrent Confirm or redemption is either seen or refused.
  await cancelRequestedBookings(context)
  await assertNoObligations(context, membership.id)
  if (membership.archivedAt !== null) {
    return
  }
  await archiveMembership(context, membership)
  if (membership.role === 'manager') {
    await lockBusiness(context)
    if (await hasOtherMember(context, membership)) {
      await assertOtherManager(context, membership)
    }
  }
}

const eraseNotifications = async (
  { db, business, membership }: OwnMembershipContext,
  erasedRecordIds: string[],
  name: string,
): Promise<void> => {
  const isInBusiness = eq(notifications.businessId, business.id)
  const recordConditions = [bookings, invoices, incidents, inspections].map((table) =>
    inArray(notifications.recordId, db.select({ id: table.id }).from(table).where(eq(table.clientId, membership.id))),
  )
  await db
    .delete(notifications)
    .where(
      and(
        isInBusiness,
        or(eq(notifications.recipientId, membership.id), inArray(notifications.recordId, erasedRecordIds)),
      ),
    )
  await db
    .update(notifications)
    .set({ params: sql`jsonb_set(${notifications.params}, '{clientName}', to_jsonb(${name}::text), false)` })
    .where(and(isInBusiness, or(...recordConditions)))
}

/**
 * Removes a member's profile, documents and invites, and their copies in the history and in notifications. Bookings stay
 * under `name`, and an issued invoice keeps its own copy of the buyer.
 */
export const erasePersonalData = async (context: OwnMembershipContext, name: string): Promise<void> => {
  const { db, membership } = context
  await saveMembership(context, membership, { ...ERASED_PROFILE, name }, 'deleted')
  await deleteDocumentImages(context, [membership.id])
  const deletedDocuments = await db
    .delete(documents)
    .where(eq(documents.clientId, membership.id))
    .returning({ id: documents.id })
  const deletedInvites = await db
    .delete(invites)
    .where(eq(invites.membershipId, membership.id))
    .returning({ id: invites.id })
  const recordIds = [membership, ...deletedDocuments, ...deletedInvites].map(({ id }) => id)
  await db.update(auditEvents).set({ recordLabel: name, changes: null }).where(inArray(auditEvents.recordId, recordIds))
  await eraseNotifications(context, recordIds, name)
  // A manager's stored responses hold copies of the same records.
  await db
    .delete(idempotencyKeys)
    .where(or(...recordIds.map((id) => like(idempotencyKeys.responseBody, `%"id":"${id}"%`))))
}
