import * as controller from '../controllers/inspections.controller'
import { bindEndpoint } from './bind-endpoint'

export const inspectionRoutes = [
  bindEndpoint('listInspections', controller.listInspections),
  bindEndpoint('createInspection', controller.createInspection),
  bindEndpoint('getInspection', controller.getInspection),
  bindEndpoint('reviewInspection', controller.reviewInspection),
]
