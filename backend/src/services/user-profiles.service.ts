import { ApiError } from '@rentlark/contract'
import { eq } from 'drizzle-orm'
import type { BusinessContext, Context } from '../context'
import { businesses } from '../models/businesses.model'
import { memberships, type MembershipRow } from '../models/memberships.model'
import { users, type UserRow } from '../models/users.model'
import { compareFields } from './audit.service'
import { createBusinessContext } from './businesses.service'
import { saveMembership } from './memberships.service'

/** The context in which a user acts on their own membership of one business. */
export type OwnMembershipContext = BusinessContext & { membership: MembershipRow }

/** Returns the name that a business sees. */
export const getMemberName = ({ displayName, email }: Pick<UserRow, 'displayName' | 'email'>): string =>
  displayName || email

/** Serializes the changes to one account: its profile, its deletion, and the businesses that it creates or joins. */
export const lockUser = async ({ db }: Context, userId: string): Promise<UserRow> => {
  const [user] = await db.select().from(users).where(eq(users.id, userId)).for('no key update')
  if (!user) {
    throw new ApiError('unauthenticated', `userId ${userId} was deleted`)
  }
  return user
}

/** Locks every membership of the user, archived ones included. */
export const lockUserMemberships = async (context: Context, userId: string): Promise<OwnMembershipContext[]> => {
  const rows = await context.db
    .select({ membership: memberships, business: businesses })
    .from(memberships)
    .innerJoin(businesses, eq(businesses.id, memberships.businessId))
    .where(eq(memberships.userId, userId))
    .orderBy(memberships.businessId, memberships.id)
    .for('update', { of: memberships })
  return rows.map(({ membership, business }) => ({ ...createBusinessContext(context, business), membership }))
}

/** Saves `update`, and passes changed contact details on to the user's businesses. A name that a business set is kept. */
export const updateUser = async (
  context: Context,
  user: UserRow,
  update: Partial<Omit<UserRow, 'id' | 'createdAt'>>,
): Promise<void> => {
  const changes = compareFields(user, update)
  if (!changes) {
    return
  }
  await context.db.update(users).set(update).where(eq(users.id, user.id))
  const { displayName = user.displayName, email = user.email, phone } = update
  for (const memberContext of await lockUserMemberships(context, user.id)) {
    const { membership } = memberContext
    if (membership.archivedAt === null) {
      await saveMembership(memberContext, membership, {
        email,
        phone: changes.phone && phone,
        name: [user.displayName, user.email].includes(membership.name)
          ? getMemberName({ displayName, email })
          : undefined,
      })
    }
  }
}
