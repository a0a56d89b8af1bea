import { BUSINESS_PATH, MANAGERS, MEMBERS, type EndpointGroup } from '../endpoint'
import { idSchema } from '../fields'
import { itemQuerySchema } from './items'

const labelQuerySchema = itemQuerySchema
  .pick({ search: true, category: true, status: true, sort: true })
  .extend({ itemId: idSchema.optional() })

/** A PDF is in the caller's language. */
const PDF = { method: 'get', download: 'application/pdf' } as const

export const pdfEndpoints = {
  /** Also serves credit notes. */
  getInvoicePdf: { ...PDF, path: `${BUSINESS_PATH}/invoices/:invoiceId/pdf`, access: MEMBERS },
  /** Only a payment that was received has a receipt. That of a reversed one is marked void. */
  getReceiptPdf: { ...PDF, path: `${BUSINESS_PATH}/payments/:paymentId/pdf`, access: MEMBERS },
  getPackingListPdf: { ...PDF, path: `${BUSINESS_PATH}/bookings/:bookingId/packing-list`, access: MANAGERS },
  /** A sheet of QR labels: for `itemId`, or else for the items that `listItems` returns with the same filters. */
  getItemLabelsPdf: { ...PDF, path: `${BUSINESS_PATH}/item-labels`, access: MANAGERS, query: labelQuerySchema },
} as const satisfies EndpointGroup
