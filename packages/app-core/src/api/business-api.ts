import type { EndpointName, EndpointParams } from '@rentlark/contract'
import {
  forwardCall,
  implementApi,
  type ApiMethod,
  type ApiPayload,
  type ApiResult,
  type RentalApi,
} from './rental-api'

export type BusinessApiInput<Name extends EndpointName> = Omit<EndpointParams<Name>, 'businessId'> & ApiPayload<Name>

/** A `RentalApi` whose `businessId` path parameter is fixed. */
export type BusinessApi = { [Name in EndpointName]: ApiMethod<BusinessApiInput<Name>, ApiResult<Name>> }

export const bindBusiness = (api: RentalApi, businessId: string | undefined): BusinessApi =>
  implementApi((call) => forwardCall(api, { ...call, input: { businessId, ...call.input } })) as unknown as BusinessApi
