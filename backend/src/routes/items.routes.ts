import * as controller from '../controllers/items.controller'
import { bindEndpoint } from './bind-endpoint'

export const itemRoutes = [
  bindEndpoint('listItems', controller.listItems),
  bindEndpoint('createItem', controller.createItem),
  bindEndpoint('getItem', controller.getItem),
  bindEndpoint('updateItem', controller.updateItem),
  bindEndpoint('deleteItem', controller.deleteItem),
  bindEndpoint('listCategories', controller.listCategories),
]
