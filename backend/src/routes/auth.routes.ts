import * as controller from '../controllers/auth.controller'
import { bindEndpoint, bindStagedEndpoint } from './bind-endpoint'

export const authRoutes = [
  bindEndpoint('requestEmailCode', controller.requestEmailCode),
  bindStagedEndpoint('createSession', controller.createSession),
  bindEndpoint('deleteSession', controller.deleteSession),
]
