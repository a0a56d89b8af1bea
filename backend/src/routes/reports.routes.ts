import * as exportController from '../controllers/report-exports.controller'
import * as controller from '../controllers/reports.controller'
import { bindEndpoint } from './bind-endpoint'

export const reportRoutes = [
  bindEndpoint('getBusinessReport', controller.getBusinessReport),
  bindEndpoint('listItemFigures', controller.listItemFigures),
  bindEndpoint('listRevenueLines', controller.listRevenueLines),
  bindEndpoint('sumRevenueLines', controller.sumRevenueLines),
  bindEndpoint('listRentals', controller.listRentals),
  bindEndpoint('sumRentals', controller.sumRentals),
  bindEndpoint('exportReportTable', exportController.exportReportTable),
  bindEndpoint('exportItemFigures', exportController.exportItemFigures),
  bindEndpoint('exportRevenueLines', exportController.exportRevenueLines),
]
