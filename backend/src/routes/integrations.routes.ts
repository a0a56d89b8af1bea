import { listAuditEvents } from '../controllers/audit-events.controller'
import { getCalendar } from '../controllers/calendar.controller'
import * as credentials from '../controllers/credentials.controller'
import { bindEndpoint } from './bind-endpoint'

export const integrationRoutes = [
  bindEndpoint('listApiKeys', credentials.listApiKeys),
  bindEndpoint('createApiKey', credentials.createApiKey),
  bindEndpoint('revokeApiKey', credentials.revokeApiKey),
  bindEndpoint('listCalendarFeeds', credentials.listCalendarFeeds),
  bindEndpoint('createCalendarFeed', credentials.createCalendarFeed),
  bindEndpoint('revokeCalendarFeed', credentials.revokeCalendarFeed),
  bindEndpoint('getCalendar', getCalendar),
  bindEndpoint('listAuditEvents', listAuditEvents),
]
