import type { Handler } from '../routes/handler'
import { loadAccount } from '../services/accounts.service'

export const getAccount: Handler<'getAccount'> = (context) => loadAccount(context, context.user.id)
