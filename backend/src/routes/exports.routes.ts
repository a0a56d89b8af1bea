import * as controller from '../controllers/exports.controller'
import { bindEndpoint } from './bind-endpoint'

export const exportRoutes = [
  bindEndpoint('exportItems', controller.exportItems),
  bindEndpoint('exportClients', controller.exportClients),
  bindEndpoint('exportBookings', controller.exportBookings),
  bindEndpoint('exportInvoices', controller.exportInvoices),
  bindEndpoint('exportPayments', controller.exportPayments),
]
