import { ApiError, type EndpointOutput } from '@rentlark/contract'
import { assertIdentityUnlocked, getOnboardingAfterEdit } from '@rentlark/domain'
import { and, eq, isNull } from 'drizzle-orm'
import type { BusinessContext, MemberContext } from '../context'
import { matchFilter, matchScope } from '../db/conditions'
import { fetchPage, resolveOrder } from '../db/pagination'
import { planNameSearchOrder } from '../db/search-pages'
import { matchPhoneSearch } from '../db/search-spellings'
import { createValidationError } from '../errors'
import { assertCallerMayManageRole } from '../middlewares/api-keys'
import { bookings } from '../models/bookings.model'
import { MEMBERSHIP_SCOPE, memberships, type MembershipRow } from '../models/memberships.model'
import type { Handler } from '../routes/handler'
import { matchOpenBookings } from '../services/booking-conditions.service'
import { lockBusiness } from '../services/businesses.service'
import { revokeInvitesToOtherAddresses } from '../services/invites.service'
import {
  archiveMembership,
  assertOtherManager,
  findProfileIssues,
  insertMembership,
  loadMembership,
  lockMembership,
  MEMBERSHIP_COLUMNS,
  saveMembership,
} from '../services/memberships.service'
import { assertClientSettled } from '../services/obligations.service'

type MembershipUpdate = EndpointOutput<'updateMembership', 'body'>

const assertProfileValid = (context: MemberContext, update: MembershipUpdate, membership?: MembershipRow): void => {
  if (membership && context.membership.role === 'client') {
    assertIdentityUnlocked(membership, update)
  }
  const issues = findProfileIssues(context, update, membership)
  if (issues.length > 0) {
    throw createValidationError(issues)
  }
}

const assertNoOpenBooking = async (context: BusinessContext, clientId: string): Promise<void> => {
  const bookingCount = await context.db.$count(
    bookings,
    and(eq(bookings.clientId, clientId), matchOpenBookings(context)),
  )
  if (bookingCount > 0) {
    throw new ApiError('item_in_use', `clientId ${clientId} has ${bookingCount} open bookings`, {
      reason: 'client_has_bookings',
    })
  }
}

export const listMemberships: Handler<'listMemberships'> = (context, { query }) =>
  fetchPage(context.db, query, {
    table: memberships,
    columns: MEMBERSHIP_COLUMNS,
    where: [
      matchScope(context, MEMBERSHIP_SCOPE),
      isNull(memberships.archivedAt),
      matchFilter(memberships.role, query.role),
      matchFilter(memberships.onboarding, query.onboarding),
      matchPhoneSearch(memberships.searchText, query.search),
    ],
    order: planNameSearchOrder(
      query.search,
      resolveOrder(query.sort, {
        name: [memberships.name, memberships.id],
        joinedAt: [memberships.joinedAt, memberships.id],
      }),
    ),
  })

/** Adds a client who has no account. */
export const createMembership: Handler<'createMembership'> = async (context, { body }) => {
  assertProfileValid(context, body)
  const onboarding = getOnboardingAfterEdit('invited', body)
  const { id } = await insertMembership(context, { ...body, role: 'client', onboarding })
  return loadMembership(context, id)
}

export const getMembership: Handler<'getMembership'> = (context, { params }) =>
  loadMembership(context, params.membershipId)

export const updateMembership: Handler<'updateMembership'> = async (context, { params, body }) => {
  const membership = await lockMembership(context, params.membershipId)
  assertProfileValid(context, body, membership)
  const onboarding = getOnboardingAfterEdit(membership.onboarding, body)
  const saved = await saveMembership(context, membership, { ...body, onboarding })
  if (saved.email !== membership.email) {
    await revokeInvitesToOtherAddresses(context, saved.id, saved.email)
  }
  return loadMembership(context, saved.id)
}

/** Removes a manager other than the last, or archives a client who has no open booking and no money outstanding. */
export const deleteMembership: Handler<'deleteMembership'> = async (context, { params }) => {
  const membership = await lockMembership(context, params.membershipId, 'update')
  assertCallerMayManageRole(context, membership.role)
  if (membership.role === 'manager') {
    await lockBusiness(context)
    await assertOtherManager(context, membership)
  } else {
    await assertNoOpenBooking(context, membership.id)
    await assertClientSettled(context, membership.id)
  }
  await archiveMembership(context, membership)
}
