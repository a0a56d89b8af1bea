import { ApiError, buildRoutePath, type Invite } from '@rentlark/contract'
import {
  getInviteExpiry,
  getNextStatus,
  INVITE_CODE_LENGTH,
  INVITE_TRANSITIONS,
  isInviteExpired,
  isInviteRedeemable,
  requiresMatchingEmail,
} from '@rentlark/domain'
import type { Handlers, PublicContext } from '../handler'
import { createPage, getRecord, insertRecord, isCurrent, listRecords } from '../records'
import { createSerialNumber, type StoredInvite } from '../store'
import { insertMembership } from './memberships'

const presentInvite = ({ now }: PublicContext, invite: StoredInvite): Invite => ({
  ...invite,
  isExpired: isInviteExpired(invite, now),
})

export const inviteHandlers: Handlers = {
  listInvites: (context, { query }) =>
    createPage(
      listRecords(context, 'invites').map((invite) => presentInvite(context, invite)),
      query,
    ),
  createInvite: (context, { body }) => {
    const { now } = context
    const code = createSerialNumber(INVITE_CODE_LENGTH)
    const shareUrl = `https://rentlark.invalid${buildRoutePath({ name: 'invite', code })}`
    return presentInvite(
      context,
      insertRecord(context, 'invites', {
        phone: null,
        membershipId: null,
        ...body,
        code,
        shareUrl,
        status: 'open',
        expiresAt: getInviteExpiry(now),
        createdAt: now,
      }),
    )
  },
  revokeInvite: (context, { inviteId }) => {
    const invite = getRecord(context, 'invites', inviteId)
    invite.status = getNextStatus(INVITE_TRANSITIONS, invite.status, 'revoke')
    return presentInvite(context, invite)
  },
  redeemInvite: (context, { body }) => {
    const { store, user, now } = context
    const invite = store.invites.find((candidate) => candidate.code === body.code && isInviteRedeemable(candidate, now))
    const business = store.businesses.find(({ id }) => id === invite?.businessId)
    if (!invite || !business) {
      throw new ApiError('invite_invalid', 'code is unknown, used, revoked or expired')
    }
    if (
      store.memberships.some(
        (member) => member.businessId === business.id && member.userId === user.id && isCurrent(member),
      )
    ) {
      throw new ApiError('invalid_transition', `userId ${user.id} is already a member`, { reason: 'already_member' })
    }
    if (requiresMatchingEmail(invite) && invite.email !== user.email) {
      throw new ApiError('forbidden', `userId ${user.id} has another email than the invite`, {
        reason: 'invite_email_mismatch',
      })
    }
    const { role, membershipId } = invite
    const account = { userId: user.id, email: user.email }
    const existingClient = store.memberships.find(({ id }) => id === membershipId)
    invite.status = 'used'
    user.displayName ||= invite.name
    user.phone ??= invite.phone
    return existingClient
      ? Object.assign(existingClient, account)
      : insertMembership(
          { ...context, business },
          {
            ...account,
            role,
            name: user.displayName,
            phone: user.phone,
            onboarding: role === 'manager' ? 'approved' : 'invited',
          },
        )
  },
}
