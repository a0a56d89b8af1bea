import { PROVIDER_CALLBACK_PATH, PROVIDER_START_PATH } from '@rentlark/contract'
import * as controller from '../controllers/auth.controller'
import { finishProviderSignIn, startProviderSignIn } from '../controllers/provider-sign-in.controller'
import { bindEndpoint, bindStagedEndpoint, type RouteBinding } from './bind-endpoint'

export const authRoutes: RouteBinding[] = [
  bindEndpoint('requestEmailCode', controller.requestEmailCode),
  bindStagedEndpoint('createSession', controller.createSession),
  bindEndpoint('deleteSession', controller.deleteSession),
  // A browser navigates to these two, so they are not in the endpoint table.
  { method: 'get', path: PROVIDER_START_PATH, handleRequest: startProviderSignIn },
  { method: 'get', path: PROVIDER_CALLBACK_PATH, handleRequest: finishProviderSignIn },
]
