import * as controller from '../controllers/system.controller'
import { bindEndpoint } from './bind-endpoint'

export const systemRoutes = [
  bindEndpoint('getHealth', controller.getHealth),
  bindEndpoint('getServerInfo', controller.getServerInfo),
  bindEndpoint('getOpenApiDocument', controller.getOpenApiDocument),
]
