import * as controller from '../controllers/invoices.controller'
import { bindEndpoint } from './bind-endpoint'

export const invoiceRoutes = [
  bindEndpoint('listInvoices', controller.listInvoices),
  bindEndpoint('createInvoice', controller.createInvoice),
  bindEndpoint('getInvoice', controller.getInvoice),
  bindEndpoint('updateInvoice', controller.updateInvoice),
  bindEndpoint('deleteInvoice', controller.deleteInvoice),
  bindEndpoint('issueInvoice', controller.issueInvoice),
  bindEndpoint('voidInvoice', controller.voidInvoice),
  bindEndpoint('createCreditNote', controller.createCreditNote),
]
