import type * as z from 'zod'
import type { PathParamName } from './endpoint'
import { accountEndpoints } from './resources/account'
import { agreementEndpoints } from './resources/agreements'
import { auditEndpoints } from './resources/audit-events'
import { authEndpoints } from './resources/auth'
import { availabilityEndpoints } from './resources/availability'
import { bookingChangeEndpoints } from './resources/booking-changes'
import { bookingItemEndpoints } from './resources/booking-items'
import { bookingEndpoints } from './resources/bookings'
import { businessEndpoints } from './resources/businesses'
import { chargeEndpoints } from './resources/charges'
import { complianceEndpoints } from './resources/compliance'
import { credentialEndpoints } from './resources/credentials'
import { dashboardEndpoints } from './resources/dashboard'
import { depositEndpoints } from './resources/deposits'
import { documentEndpoints } from './resources/documents'
import { exportEndpoints } from './resources/exports'
import { importEndpoints } from './resources/imports'
import { handoverEndpoints } from './resources/handovers'
import { incidentEndpoints } from './resources/incidents'
import { inspectionEndpoints } from './resources/inspections'
import { inviteEndpoints } from './resources/invites'
import { invoiceEndpoints } from './resources/invoices'
import { itemRequirementEndpoints } from './resources/item-requirements'
import { itemBlockEndpoints } from './resources/item-blocks'
import { itemEndpoints } from './resources/items'
import { mediaEndpoints } from './resources/media'
import { membershipEndpoints } from './resources/memberships'
import { notificationEndpoints } from './resources/notifications'
import { paymentEndpoints } from './resources/payments'
import { pdfEndpoints } from './resources/pdfs'
import { refundEndpoints } from './resources/refunds'
import { reportEndpoints } from './resources/reports'
import { searchEndpoints } from './resources/search'
import { seasonEndpoints } from './resources/seasons'
import { serviceEndpoints } from './resources/services'
import { systemEndpoints } from './resources/system'
import { taxRateEndpoints } from './resources/tax-rates'

/** The endpoint table. Server validation, authorization, the API client and the OpenAPI document derive from it. */
export const ENDPOINTS = {
  ...accountEndpoints,
  ...agreementEndpoints,
  ...auditEndpoints,
  ...authEndpoints,
  ...availabilityEndpoints,
  ...bookingChangeEndpoints,
  ...bookingEndpoints,
  ...bookingItemEndpoints,
  ...businessEndpoints,
  ...chargeEndpoints,
  ...complianceEndpoints,
  ...credentialEndpoints,
  ...dashboardEndpoints,
  ...depositEndpoints,
  ...documentEndpoints,
  ...exportEndpoints,
  ...importEndpoints,
  ...handoverEndpoints,
  ...incidentEndpoints,
  ...inspectionEndpoints,
  ...inviteEndpoints,
  ...invoiceEndpoints,
  ...itemBlockEndpoints,
  ...itemEndpoints,
  ...itemRequirementEndpoints,
  ...mediaEndpoints,
  ...membershipEndpoints,
  ...notificationEndpoints,
  ...paymentEndpoints,
  ...pdfEndpoints,
  ...refundEndpoints,
  ...reportEndpoints,
  ...searchEndpoints,
  ...seasonEndpoints,
  ...serviceEndpoints,
  ...systemEndpoints,
  ...taxRateEndpoints,
}

export type Endpoints = typeof ENDPOINTS
export type EndpointName = keyof Endpoints

type SchemaKey = 'query' | 'body' | 'response'

/** What a caller sends as the `query` or `body` of an endpoint. */
export type EndpointInput<Name extends EndpointName, Key extends SchemaKey> =
  Endpoints[Name] extends Record<Key, infer Schema> ? z.input<Schema> : undefined

/** The validated `query`, `body` or `response` of an endpoint. */
export type EndpointOutput<Name extends EndpointName, Key extends SchemaKey> =
  Endpoints[Name] extends Record<Key, infer Schema> ? z.output<Schema> : undefined

export type EndpointParams<Name extends EndpointName> = Record<PathParamName<Endpoints[Name]['path']>, string>
