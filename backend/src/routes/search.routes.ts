import * as controller from '../controllers/search.controller'
import { bindEndpoint } from './bind-endpoint'

export const searchRoutes = [bindEndpoint('searchRecords', controller.searchRecords)]
