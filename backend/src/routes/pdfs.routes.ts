import * as controller from '../controllers/pdfs.controller'
import { bindEndpoint } from './bind-endpoint'

export const pdfRoutes = [
  bindEndpoint('getInvoicePdf', controller.getInvoicePdf),
  bindEndpoint('getReceiptPdf', controller.getReceiptPdf),
  bindEndpoint('getPackingListPdf', controller.getPackingListPdf),
  bindEndpoint('getItemLabelsPdf', controller.getItemLabelsPdf),
]
