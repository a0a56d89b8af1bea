import { ApiError } from '@rentlark/contract'
import { getInviteExpiry, getNextStatus, INVITE_TRANSITIONS } from '@rentlark/domain'
import { eq, getTableColumns } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { matchFilter, matchRecord, matchScope, matchSearch } from '../db/conditions'
import { fetchPage, resolveOrder } from '../db/pagination'
import { createFieldError, requireRow } from '../errors'
import { assertCallerMayManageRole } from '../middlewares/api-keys'
import { invites, type InviteRow } from '../models/invites.model'
import type { Handler } from '../routes/handler'
import { recordAuditEvent } from '../services/audit.service'
import {
  describeInvite,
  findInvitedClientId,
  insertInvite,
  presentInvite,
  revokeInvitesToOtherAddresses,
  revokeOpenInvites,
  sendInviteMail,
} from '../services/invites.service'
import { lockMembership } from '../services/memberships.service'

const lockInvite = async (context: BusinessContext, inviteId: string): Promise<InviteRow> =>
  requireRow(
    await context.db
      .select()
      .from(invites)
      .where(matchRecord(context, invites, inviteId))
      .for('no key update'),
    `inviteId ${inviteId}`,
  )

export const listInvites: Handler<'listInvites'> = async (context, { query }) => {
  const page = await fetchPage(context.db, query, {
    table: invites,
    columns: getTableColumns(invites),
    where: [
      matchScope(context, invites),
      matchFilter(invites.status, query.status),
      matchFilter(invites.role, query.role),
      matchFilter(invites.membershipId, query.membershipId),
      matchSearch(invites.searchText, query.search),
    ],
    order: resolveOrder(query.sort, { createdAt: [invites.createdAt, invites.id], name: [invites.name, invites.id] }),
  })
  return { ...page, data: page.data.map((invite) => presentInvite(context, invite)) }
}

export const createInvite: Handler<'createInvite'> = async (context, { body }) => {
  assertCallerMayManageRole(context, body.role)
  if (body.role === 'manager' && body.membershipId) {
    throw createFieldError('membershipId', 'invalid', 'an invite with role manager cannot join a client record')
  }
  // A concurrent removal of the caller waits for this lock, and then revokes the new invite too.
  await lockMembership(context, context.membership.id)
  const membershipId = await findInvitedClientId(context, body)
  if (membershipId) {
    if ((await lockMembership(context, membershipId)).userId) {
      throw new ApiError('invalid_transition', `membershipId ${membershipId} already has an account`)
    }
    await revokeInvitesToOtherAddresses(context, membershipId, body.email)
  }
  const invite = await insertInvite(context, { ...body, membershipId })
  await sendInviteMail(context, invite)
  await recordAuditEvent(context, { ...describeInvite(invite), action: 'created' })
  return presentInvite(context, invite)
}

export const resendInvite: Handler<'resendInvite'> = async (context, { params }) => {
  const current = await lockInvite(context, params.inviteId)
  assertCallerMayManageRole(context, current.role)
  const update = {
    status: getNextStatus(INVITE_TRANSITIONS, current.status, 'resend'),
    expiresAt: getInviteExpiry(context.now),
  }
  const invite = { ...current, ...update }
  await context.db.update(invites).set(update).where(eq(invites.id, invite.id))
  await sendInviteMail(context, invite)
  await recordAuditEvent(context, { ...describeInvite(invite), action: 'resent' })
  return presentInvite(context, invite)
}

export const revokeInvite: Handler<'revokeInvite'> = async (context, { params }) => {
  const invite = await lockInvite(context, params.inviteId)
  const status = getNextStatus(INVITE_TRANSITIONS, invite.status, 'revoke')
  await revokeOpenInvites(context, eq(invites.id, invite.id))
  return presentInvite(context, { ...invite, status })
}
