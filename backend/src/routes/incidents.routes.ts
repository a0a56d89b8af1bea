import * as controller from '../controllers/incidents.controller'
import { bindEndpoint } from './bind-endpoint'

export const incidentRoutes = [
  bindEndpoint('listIncidents', controller.listIncidents),
  bindEndpoint('createIncident', controller.createIncident),
  bindEndpoint('getIncident', controller.getIncident),
  bindEndpoint('updateIncident', controller.updateIncident),
]
