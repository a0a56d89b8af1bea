import * as controller from '../controllers/item-blocks.controller'
import { bindEndpoint } from './bind-endpoint'

export const itemBlockRoutes = [
  bindEndpoint('listItemBlocks', controller.listItemBlocks),
  bindEndpoint('createItemBlock', controller.createItemBlock),
  bindEndpoint('getItemBlock', controller.getItemBlock),
  bindEndpoint('updateItemBlock', controller.updateItemBlock),
  bindEndpoint('deleteItemBlock', controller.deleteItemBlock),
]
