import type { Handler } from '../routes/handler'
import { loadAccount } from '../services/accounts.service'
import { lockUser, updateUser } from '../services/user-profiles.service'

export const getAccount: Handler<'getAccount'> = (context) => loadAccount(context, context.user.id)

export const updateAccount: Handler<'updateAccount'> = async (context, { body }) => {
  await updateUser(context, await lockUser(context, context.user.id), body)
  return loadAccount(context, context.user.id)
}
