import * as controller from '../controllers/account.controller'
import { bindEndpoint } from './bind-endpoint'

export const accountRoutes = [
  bindEndpoint('getAccount', controller.getAccount),
  bindEndpoint('updateAccount', controller.updateAccount),
  bindEndpoint('deleteAccount', controller.deleteAccount),
]
