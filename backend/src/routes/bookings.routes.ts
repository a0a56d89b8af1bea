import * as changeController from '../controllers/booking-changes.controller'
import * as detailController from '../controllers/booking-details.controller'
import * as itemController from '../controllers/booking-items.controller'
import * as statusController from '../controllers/booking-status.controller'
import * as controller from '../controllers/bookings.controller'
import { bindEndpoint } from './bind-endpoint'

export const bookingRoutes = [
  bindEndpoint('listBookings', controller.listBookings),
  bindEndpoint('createBooking', controller.createBooking),
  bindEndpoint('quoteBooking', detailController.quoteBooking),
  bindEndpoint('getBooking', detailController.getBooking),
  bindEndpoint('updateBooking', controller.updateBooking),
  bindEndpoint('getBookingTemplate', itemController.getBookingTemplate),
  bindEndpoint('swapBookingItem', itemController.swapBookingItem),
  bindEndpoint('confirmBooking', statusController.confirmBooking),
  bindEndpoint('startBooking', statusController.startBooking),
  bindEndpoint('completeBooking', statusController.completeBooking),
  bindEndpoint('cancelBooking', statusController.cancelBooking),
  bindEndpoint('requestBookingChange', changeController.requestBookingChange),
  bindEndpoint('withdrawBookingChange', changeController.withdrawBookingChange),
  bindEndpoint('approveBookingChange', changeController.approveBookingChange),
  bindEndpoint('rejectBookingChange', changeController.rejectBookingChange),
]
