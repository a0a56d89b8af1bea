import { ApiError, type FieldIssue, type MembershipDetail } from '@rentlark/contract'
import { assessEligibility, type AuditAction } from '@rentlark/domain'
import { and, eq, isNull, ne, or, type SQL } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { identifyRecord, matchIdentifiedRecord, matchRecord } from '../db/conditions'
import { getRecordColumns, precompile, prepareSelect } from '../db/rows'
import { getSingleRow, requireRow } from '../errors'
import { invites } from '../models/invites.model'
import { MEMBERSHIP_SCOPE, memberships, type MembershipRow } from '../models/memberships.model'
import { diffFields, recordAuditEvent, type AuditSubject } from './audit.service'
import { selectClientBalance } from './billing.service'
import { refreshMatchingSearchTexts } from './booking-search.service'
import { revokeCredentialsOfMember } from './credentials.service'
import { selectClientDocuments } from './eligibility.service'
import { revokeOpenInvites } from './invites.service'

export const MEMBERSHIP_COLUMNS = {
  ...getRecordColumns(memberships),
  balance: precompile(selectClientBalance(memberships.id)),
}

export type MembershipFields = Omit<typeof memberships.$inferInsert, 'id' | 'businessId' | 'joinedAt'>

export const describeMembership = ({ id, name }: MembershipRow): AuditSubject => ({
  recordType: 'membership',
  recordId: id,
  recordLabel: name,
})

/** Checks the fields of a new client, or an `update` of `membership`. */
export const findProfileIssues = (
  { today }: BusinessContext,
  { email, dateOfBirth }: Partial<MembershipFields>,
  membership?: MembershipRow,
): FieldIssue[] => {
  const issues: FieldIssue[] = []
  if (membership?.userId && email !== undefined && email !== membership.email) {
    issues.push({ path: 'email', code: 'read_only', message: 'a member with an account has the email of that account' })
  }
  if (dateOfBirth && dateOfBirth > today) {
    issues.push({ path: 'dateOfBirth', code: 'in_future', message: `date must not be after ${today}` })
  }
  return issues
}

const selectMembership = prepareSelect('select_membership', {
  table: memberships,
  columns: { ...MEMBERSHIP_COLUMNS, documents: selectClientDocuments(memberships.id) },
  where: [matchIdentifiedRecord(MEMBERSHIP_SCOPE)],
})

/** Returns the API record of a membership that the caller may read, archived or not. */
export const loadMembership = async (context: BusinessContext, membershipId: string): Promise<MembershipDetail> => {
  const membership = requireRow(
    await selectMembership(context.db, identifyRecord(context, membershipId)),
    `membershipId ${membershipId}`,
  )
  return { ...membership, eligibility: assessEligibility(membership, context.business.requiredDocTypes, context.today) }
}

/** Locks a membership that is not archived. The strength `update` also excludes the holders of `lockClient`. */
export const lockMembership = async (
  context: BusinessContext,
  membershipId: string,
  strength: 'no key update' | 'update' = 'no key update',
): Promise<MembershipRow> =>
  requireRow(
    await context.db
      .select()
      .from(memberships)
      .where(and(matchRecord(context, MEMBERSHIP_SCOPE, membershipId), isNull(memberships.archivedAt)))
      .for(strength),
    `membershipId ${membershipId}`,
  )

/** If the context has no caller, the new member is the actor of the audit event. */
export const insertMembership = async (context: BusinessContext, fields: MembershipFields): Promise<MembershipRow> => {
  const membership = getSingleRow(
    await context.db
      .insert(memberships)
      .values({ ...fields, businessId: context.business.id, joinedAt: context.now })
      .returning(),
  )
  await recordAuditEvent(
    { ...context, membership: context.membership ?? membership },
    { ...describeMembership(membership), action: 'created' },
  )
  return membership
}

/** Writes and audits the changed fields of a locked membership, and returns the current row. */
export const saveMembership = async (
  context: BusinessContext,
  membership: MembershipRow,
  update: Partial<MembershipFields>,
  action: AuditAction = 'updated',
): Promise<MembershipRow> => {
  const changes = diffFields(membership, update)
  if (!changes) {
    return membership
  }
  const saved = getSingleRow(
    await context.db.update(memberships).set(update).where(eq(memberships.id, membership.id)).returning(),
  )
  if (changes.name) {
    await refreshMatchingSearchTexts(context, { clientId: saved.id })
  }
  await recordAuditEvent(context, { ...describeMembership(saved), action, changes })
  return saved
}

/** Ends a member's access, and revokes their keys, their feeds, and the open invites from them or to their record. */
export const archiveMembership = async (context: BusinessContext, membership: MembershipRow): Promise<void> => {
  await saveMembership(context, membership, { archivedAt: context.now }, 'archived')
  await revokeOpenInvites(context, or(eq(invites.inviterId, membership.id), eq(invites.membershipId, membership.id)))
  if (membership.role === 'manager') {
    await revokeCredentialsOfMember(context, membership.id)
  }
}

/** Whether the business has a current member other than `membership` who matches `condition`. */
export const hasOtherMember = async (
  { db }: BusinessContext,
  membership: MembershipRow,
  condition?: SQL,
): Promise<boolean> => {
  const rows = await db
    .select({ id: memberships.id })
    .from(memberships)
    .where(
      and(
        eq(memberships.businessId, membership.businessId),
        ne(memberships.id, membership.id),
        isNull(memberships.archivedAt),
        condition,
      ),
    )
    .limit(1)
  return rows.length > 0
}

/** The caller holds the business's lock, so that two managers cannot remove each other at once. */
export const assertOtherManager = async (context: BusinessContext, manager: MembershipRow): Promise<void> => {
  if (!(await hasOtherMember(context, manager, eq(memberships.role, 'manager')))) {
    throw new ApiError('invalid_transition', `membershipId ${manager.id} is the only manager of its business`, {
      reason: 'last_manager',
      businessName: context.business.name,
    })
  }
}
