import { redeemInvite } from '../controllers/invite-redemption.controller'
import * as controller from '../controllers/invites.controller'
import { bindEndpoint } from './bind-endpoint'

export const inviteRoutes = [
  bindEndpoint('listInvites', controller.listInvites),
  bindEndpoint('createInvite', controller.createInvite),
  bindEndpoint('resendInvite', controller.resendInvite),
  bindEndpoint('revokeInvite', controller.revokeInvite),
  bindEndpoint('redeemInvite', redeemInvite),
]
