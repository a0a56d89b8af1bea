import * as controller from '../controllers/businesses.controller'
import { bindEndpoint } from './bind-endpoint'

export const businessRoutes = [
  bindEndpoint('createBusiness', controller.createBusiness),
  bindEndpoint('getBusiness', controller.getBusiness),
  bindEndpoint('updateBusiness', controller.updateBusiness),
]
