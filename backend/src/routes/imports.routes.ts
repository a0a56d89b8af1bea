import * as controller from '../controllers/imports.controller'
import { bindEndpoint, bindStagedEndpoint } from './bind-endpoint'

export const importRoutes = [
  bindStagedEndpoint('importItems', controller.createImportHandler('items')),
  bindStagedEndpoint('importClients', controller.createImportHandler('clients')),
  bindStagedEndpoint('importBookings', controller.createImportHandler('bookings')),
  bindEndpoint('previewImport', controller.previewImport),
  bindEndpoint('getImportProgress', controller.getImportProgress),
  bindEndpoint('getImportTemplate', controller.getImportTemplate),
]
