import { BUSINESS_PATH, MANAGERS, type EndpointGroup } from '../endpoint'
import { bookingEndpoints } from './bookings'
import { invoiceEndpoints } from './invoices'
import { itemEndpoints } from './items'
import { membershipEndpoints } from './memberships'
import { paymentEndpoints } from './payments'

const COLLECTION = `${BUSINESS_PATH}/exports` as const
const PAGING = { limit: true, cursor: true, includeTotal: true } as const
const exportEndpoint = { method: 'get', access: MANAGERS, download: 'text/csv' } as const

/** Each export takes the filters of its list. */
export const exportEndpoints = {
  exportItems: { ...exportEndpoint, path: `${COLLECTION}/items`, query: itemEndpoints.listItems.query.omit(PAGING) },
  exportClients: {
    ...exportEndpoint,
    path: `${COLLECTION}/clients`,
    query: membershipEndpoints.listMemberships.query.omit({ ...PAGING, role: true }),
  },
  /** One row per booked item, in the order of the booking numbers. */
  exportBookings: {
    ...exportEndpoint,
    path: `${COLLECTION}/bookings`,
    query: bookingEndpoints.listBookings.query.omit({ ...PAGING, sort: true }),
  },
  /** Includes credit notes, unless `kind` excludes them. */
  exportInvoices: {
    ...exportEndpoint,
    path: `${COLLECTION}/invoices`,
    query: invoiceEndpoints.listInvoices.query.omit(PAGING),
  },
  /** Includes reversals and refunds, as negative amounts. */
  exportPayments: {
    ...exportEndpoint,
    path: `${COLLECTION}/payments`,
    query: paymentEndpoints.listPayments.query.omit(PAGING),
  },
} as const satisfies EndpointGroup
