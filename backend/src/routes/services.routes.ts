import * as controller from '../controllers/services.controller'
import { bindEndpoint } from './bind-endpoint'

export const serviceRoutes = [
  bindEndpoint('listServices', controller.listServices),
  bindEndpoint('createService', controller.createService),
  bindEndpoint('getService', controller.getService),
  bindEndpoint('updateService', controller.updateService),
  bindEndpoint('deleteService', controller.deleteService),
]
