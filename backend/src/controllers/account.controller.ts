import { loadTranslator } from '@rentlark/lang'
import { eq } from 'drizzle-orm'
import { clearSessionCookie } from '../middlewares/session-cookie'
import { users } from '../models/users.model'
import type { Handler } from '../routes/handler'
import { closeMembership, erasePersonalData } from '../services/account-deletion.service'
import { loadAccount } from '../services/accounts.service'
import { lockUser, lockUserMemberships, updateUser } from '../services/user-profiles.service'

export const getAccount: Handler<'getAccount'> = (context) => loadAccount(context, context.user.id)

export const updateAccount: Handler<'updateAccount'> = async (context, { body }) => {
  await updateUser(context, await lockUser(context, context.user.id), body)
  return loadAccount(context, context.user.id)
}

/** Deleting the user row also deletes their sessions and identities. */
export const deleteAccount: Handler<'deleteAccount'> = async (context, { http }) => {
  const user = await lockUser(context, context.user.id)
  const { t } = await loadTranslator(user.language)
  for (const memberContext of await lockUserMemberships(context, user.id)) {
    await closeMembership(memberContext)
    await erasePersonalData(memberContext, t('clients.deletedName'))
  }
  await context.db.delete(users).where(eq(users.id, user.id))
  clearSessionCookie(context.config, http.response)
}
