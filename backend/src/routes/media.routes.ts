import * as controller from '../controllers/media.controller'
import { bindEndpoint, bindStagedEndpoint } from './bind-endpoint'

export const mediaRoutes = [
  bindStagedEndpoint('uploadMedia', controller.uploadMedia),
  bindEndpoint('getMedia', controller.getMedia),
]
