import * as controller from '../controllers/documents.controller'
import { bindEndpoint } from './bind-endpoint'

export const documentRoutes = [
  bindEndpoint('listDocuments', controller.listDocuments),
  bindEndpoint('createDocument', controller.createDocument),
  bindEndpoint('getDocument', controller.getDocument),
  bindEndpoint('approveDocument', controller.approveDocument),
  bindEndpoint('rejectDocument', controller.rejectDocument),
]
