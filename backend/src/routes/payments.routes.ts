import * as intentController from '../controllers/payment-intents.controller'
import * as controller from '../controllers/payments.controller'
import { bindEndpoint, bindStagedEndpoint } from './bind-endpoint'

export const paymentRoutes = [
  bindEndpoint('listPayments', controller.listPayments),
  bindEndpoint('createPayment', controller.createPayment),
  bindEndpoint('getPayment', controller.getPayment),
  bindEndpoint('confirmPayment', controller.confirmPayment),
  bindEndpoint('rejectPayment', controller.rejectPayment),
  bindEndpoint('reversePayment', controller.reversePayment),
  bindStagedEndpoint('createPaymentIntent', intentController.createPaymentIntent),
  bindStagedEndpoint('confirmPaymentIntent', intentController.confirmPaymentIntent),
  bindStagedEndpoint('cancelPaymentIntent', intentController.cancelPaymentIntent),
]
