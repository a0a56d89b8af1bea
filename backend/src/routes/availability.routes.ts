import * as controller from '../controllers/availability.controller'
import { bindEndpoint } from './bind-endpoint'

export const availabilityRoutes = [bindEndpoint('listAvailability', controller.listAvailability)]
