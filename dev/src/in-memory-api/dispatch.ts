import type { ApiCall } from '@rentlark/app-core/api'
import { ApiError, validateInput, type Endpoint } from '@rentlark/contract'
import type { Handlers, MemberContext, PublicContext } from './handler'
import { accountHandlers, getToday } from './handlers/accounts'
import { bookingHandlers } from './handlers/bookings'
import { catalogueHandlers } from './handlers/catalogue'
import { dashboardHandlers } from './handlers/dashboard'
import { inviteHandlers } from './handlers/invites'
import { invoiceHandlers } from './handlers/invoices'
import { membershipHandlers } from './handlers/memberships'
import { paymentHandlers } from './handlers/payments'
import { uploadHandlers } from './handlers/uploads'
import { assertNoIssues, isCurrent, requireValue } from './records'

const HANDLERS: Handlers = {
  ...accountHandlers,
  ...bookingHandlers,
  ...catalogueHandlers,
  ...dashboardHandlers,
  ...inviteHandlers,
  ...invoiceHandlers,
  ...membershipHandlers,
  ...paymentHandlers,
  ...uploadHandlers,
}

const authorizeCall = (
  context: PublicContext,
  token: string,
  { endpoint: { access }, input }: ApiCall,
): Partial<MemberContext> => {
  const { store } = context
  if (access === 'public') {
    return context
  }
  const user = store.users.find(({ id }) => id === store.userIdsByToken[token])
  if (!user) {
    throw new ApiError('unauthenticated', 'session token is missing or revoked')
  }
  if (access === 'user') {
    return { ...context, user, token }
  }
  const { businessId } = { ...input, ...(input.query as object) } as { businessId?: string }
  const membership = requireValue(
    store.memberships.find(
      (member) => member.businessId === businessId && member.userId === user.id && isCurrent(member),
    ),
    `businessId ${businessId}`,
  )
  const business = requireValue(
    store.businesses.find(({ id }) => id === businessId),
    `businessId ${businessId}`,
  )
  if (!access.includes(membership.role)) {
    throw new ApiError('forbidden', `role ${membership.role} may not use this endpoint`)
  }
  return { ...context, user, token, membership, business, today: getToday(context, business) }
}

/** Like HTTP, the copy through JSON drops undefined fields. */
const parsePayload = (schema: Endpoint['body'], payload: unknown = {}): unknown => {
  const result = schema && validateInput(schema, JSON.parse(JSON.stringify(payload)))
  assertNoIssues(result?.issues)
  return result?.data
}

/** A list of records that the fake does not store is empty. Any other endpoint without a handler is an error. */
const findHandler = ({ name }: ApiCall): ((context: unknown, input: unknown) => unknown) => {
  const handler = HANDLERS[name] ?? (name.startsWith('list') && (() => ({ data: [], nextCursor: null })))
  if (!handler) {
    throw new Error(`InMemoryRentalApi has no handler for endpoint ${name}`)
  }
  return handler as (context: unknown, input: unknown) => unknown
}

/** Authorizes, validates, runs and serializes `call` by the endpoint table, as the server does. */
export const dispatchCall = async (publicContext: PublicContext, token: string, call: ApiCall): Promise<unknown> => {
  const { endpoint, input, options } = call
  const context = authorizeCall(publicContext, token, call)
  const { responsesByIdempotencyKey } = publicContext.store
  const key = options.idempotencyKey && `${context.user?.id}:${options.idempotencyKey}`
  if (key && responsesByIdempotencyKey[key]) {
    return responsesByIdempotencyKey[key].result
  }
  const output = await findHandler(call)(context, {
    ...input,
    query: parsePayload(endpoint.query, input.query),
    body: parsePayload(endpoint.body, input.body),
  })
  const result = ((context.membership?.role === 'client' && endpoint.clientResponse) || endpoint.response)?.parse(
    output,
  )
  if (key) {
    responsesByIdempotencyKey[key] = { result }
  }
  return result
}
