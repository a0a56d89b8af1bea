import * as controller from '../controllers/refunds.controller'
import { bindEndpoint, bindStagedEndpoint } from './bind-endpoint'

export const refundRoutes = [
  bindEndpoint('listRefunds', controller.listRefunds),
  bindStagedEndpoint('createRefund', controller.createRefund),
  bindStagedEndpoint('cancelRefund', controller.cancelRefund),
]
