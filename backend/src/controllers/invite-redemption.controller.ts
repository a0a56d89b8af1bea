import { ApiError } from '@rentlark/contract'
import { isInviteRedeemable, requiresMatchingEmail } from '@rentlark/domain'
import { and, eq, isNull } from 'drizzle-orm'
import type { BusinessContext, UserContext } from '../context'
import { businesses, type BusinessRow } from '../models/businesses.model'
import { invites, type InviteRow } from '../models/invites.model'
import { memberships, type MembershipRow } from '../models/memberships.model'
import { users, type UserRow } from '../models/users.model'
import type { Handler } from '../routes/handler'
import { recordAuditEvent } from '../services/audit.service'
import { createBusinessContext } from '../services/businesses.service'
import { describeInvite, findInvitedClientId, revokeOpenInvites } from '../services/invites.service'
import { insertMembership, lockMembership, saveMembership } from '../services/memberships.service'
import { lockUser } from '../services/user-profiles.service'

const createInvalidInviteError = (): ApiError =>
  new ApiError('invite_invalid', 'code is unknown, used, revoked or expired')

/** The attempt is counted before the lookup, so that parallel attempts cannot exceed the limit. */
const lockRedeemableInvite = async (
  { db, rateLimiter, user, now }: UserContext,
  code: string,
): Promise<{ invite: InviteRow; business: BusinessRow }> => {
  await rateLimiter.consume('wrongInviteCodesPerUser', user.id)
  const [match] = await db
    .select({ invite: invites, business: businesses })
    .from(invites)
    .innerJoin(businesses, eq(businesses.id, invites.businessId))
    .where(eq(invites.code, code))
    .for('no key update', { of: invites })
  if (!match || !isInviteRedeemable(match.invite, now)) {
    throw createInvalidInviteError()
  }
  await rateLimiter.refund('wrongInviteCodesPerUser', user.id)
  return match
}

const assertUserMayRedeem = async (
  { db, business }: BusinessContext,
  user: UserRow,
  invite: InviteRow,
): Promise<void> => {
  const isOwnMembership = and(
    eq(memberships.userId, user.id),
    eq(memberships.businessId, business.id),
    isNull(memberships.archivedAt),
  )
  if ((await db.$count(memberships, isOwnMembership)) > 0) {
    throw new ApiError('invalid_transition', `userId ${user.id} is already a member of businessId ${business.id}`, {
      reason: 'already_member',
    })
  }
  if (requiresMatchingEmail(invite) && invite.email !== user.email) {
    throw new ApiError('forbidden', "the invite's email differs from the account's", {
      reason: 'invite_email_mismatch',
    })
  }
}

const joinBusiness = async (
  context: BusinessContext,
  user: UserRow,
  { role, membershipId }: InviteRow,
): Promise<MembershipRow> => {
  const { id: userId, displayName: name, email, phone } = user
  if (!membershipId) {
    return insertMembership(context, {
      userId,
      role,
      name,
      email,
      phone,
      onboarding: role === 'manager' ? 'approved' : 'invited',
    })
  }
  const client = await lockMembership(context, membershipId)
  if (client.userId) {
    throw createInvalidInviteError()
  }
  return saveMembership({ ...context, membership: client }, client, { userId, email, phone: client.phone ?? phone })
}

/** Makes the caller a member. The invite's row lock lets only one of several concurrent callers use the code. */
export const redeemInvite: Handler<'redeemInvite'> = async (userContext, { body }) => {
  const user = await lockUser(userContext, userContext.user.id)
  const match = await lockRedeemableInvite(userContext, body.code)
  const context = createBusinessContext(userContext, match.business)
  // A client record with the invite's email can be newer than the invite.
  const invite = { ...match.invite, membershipId: await findInvitedClientId(context, match.invite) }
  await assertUserMayRedeem(context, user, invite)

  const profile = { displayName: user.displayName || invite.name, phone: user.phone ?? invite.phone }
  await context.db.update(users).set(profile).where(eq(users.id, user.id))
  const membership = await joinBusiness(context, { ...user, ...profile }, invite)
  const memberContext = { ...context, membership }
  await context.db.update(invites).set({ status: 'used', membershipId: membership.id }).where(eq(invites.id, invite.id))
  await recordAuditEvent(memberContext, { ...describeInvite(invite), action: 'redeemed' })
  await revokeOpenInvites(memberContext, eq(invites.membershipId, membership.id))
  return membership
}
