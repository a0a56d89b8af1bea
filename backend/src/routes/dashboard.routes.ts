import * as controller from '../controllers/dashboard.controller'
import { bindEndpoint } from './bind-endpoint'

export const dashboardRoutes = [bindEndpoint('getDashboard', controller.getDashboard)]
