import * as controller from '../controllers/item-requirements.controller'
import { bindEndpoint } from './bind-endpoint'

export const itemRequirementRoutes = [
  bindEndpoint('listItemRequirements', controller.listItemRequirements),
  bindEndpoint('createItemRequirement', controller.createItemRequirement),
  bindEndpoint('updateItemRequirement', controller.updateItemRequirement),
  bindEndpoint('deleteItemRequirement', controller.deleteItemRequirement),
  bindEndpoint('recordItemService', controller.recordItemService),
]
