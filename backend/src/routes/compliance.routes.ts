import * as controller from '../controllers/compliance.controller'
import { bindEndpoint } from './bind-endpoint'

export const complianceRoutes = [bindEndpoint('listCompliance', controller.listCompliance)]
