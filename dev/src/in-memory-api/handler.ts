import type { EndpointName, EndpointOutput, EndpointParams, Endpoints, Membership, User } from '@rentlark/contract'
import type { IsoDate } from '@rentlark/domain'
import type { InMemoryCardProcessor } from '../payment-gateway'
import type { Store, StoredBusiness } from './store'

export interface PublicContext {
  store: Store
  now: number
  processor: InMemoryCardProcessor
}

export interface UserContext extends PublicContext {
  user: User
  token: string
}

export interface MemberContext extends UserContext {
  business: StoredBusiness
  membership: Membership
  today: IsoDate
}

type HandlerContext<Name extends EndpointName> = Endpoints[Name]['access'] extends 'public'
  ? PublicContext
  : Endpoints[Name]['access'] extends 'user'
    ? UserContext
    : MemberContext

type HandlerResult<Name extends EndpointName> = Endpoints[Name] extends { response: object }
  ? EndpointOutput<Name, 'response'>
  : unknown

/** Handlers change the store's records in place. */
export type Handlers = {
  [Name in EndpointName]?: (
    context: HandlerContext<Name>,
    input: EndpointParams<Name> & { query: EndpointOutput<Name, 'query'>; body: EndpointOutput<Name, 'body'> },
  ) => HandlerResult<Name> | Promise<HandlerResult<Name>>
}
