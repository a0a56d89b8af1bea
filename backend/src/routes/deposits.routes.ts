import * as controller from '../controllers/deposits.controller'
import { bindEndpoint } from './bind-endpoint'

export const depositRoutes = [
  bindEndpoint('listDepositTransactions', controller.listDepositTransactions),
  bindEndpoint('createDepositTransaction', controller.createDepositTransaction),
]
