import * as controller from '../controllers/notifications.controller'
import { bindEndpoint } from './bind-endpoint'

export const notificationRoutes = [
  bindEndpoint('listNotifications', controller.listNotifications),
  bindEndpoint('countUnreadNotifications', controller.countUnreadNotifications),
  bindEndpoint('markNotificationsRead', controller.markNotificationsRead),
]
