import { buildBookingFields } from './member-samples'
import { requireRecord, selectRecord, type Samples } from './sample'
import { RENTAL_DATES, type Scenario } from './scenario'

const buildChangeDecision = async ({ getBookingId, getChangeId }: Scenario) => ({
  bookingId: await getBookingId(),
  body: { changeId: await getChangeId(), reason: 'As discussed' },
})

const buildChargeFields = async ({ getItemId, getIncidentId, getTaxRateId }: Scenario) => ({
  kind: 'damage' as const,
  label: 'Door repair',
  amount: 12_000,
  itemId: await getItemId(),
  incidentId: await getIncidentId(),
  taxRateId: await getTaxRateId(),
})

const createCharge = async ({ manager, getActiveBookingId }: Scenario) => {
  const bookingId = await getActiveBookingId()
  const { id } = await manager.createCharge({ bookingId, body: { kind: 'toll', label: 'Bridge', amount: 850 } })
  return { bookingId, chargeId: id }
}

const proposeLateCharge = async ({ manager, clientId, getItemId }: Scenario) => {
  const { id: bookingId } = await manager.createBooking({
    body: { clientId, itemId: await getItemId(), start: '2031-03-01', end: '2031-03-05', confirm: true },
  })
  await manager.startBooking({ bookingId })
  await manager.completeBooking({ bookingId })
  const [{ key } = { key: '' }] = (await manager.getHandover({ bookingId })).proposedCharges
  return { bookingId, body: { key, label: 'Late return', amount: 5000 } }
}

/** The managers' endpoints for bookings and money. */
export const RENTAL_SAMPLES: Samples = {
  getDashboard: requireRecord('getBookingId'),
  updateBooking: async (scenario) => ({
    bookingId: await scenario.getBookingId(),
    body: {
      ...(await buildBookingFields(scenario)),
      items: [{ itemId: await scenario.getSpareItemId(), qty: 2, priceOverride: 9000 }],
      billingPeriod: 'week',
      discount: { type: 'amount', value: 1000 },
    },
  }),
  confirmBooking: selectRecord('bookingId', 'getBookingId'),
  startBooking: selectRecord('bookingId', 'getConfirmedBookingId'),
  completeBooking: selectRecord('bookingId', 'getActiveBookingId', { body: { shortenEnd: true } }),
  swapBookingItem: async ({ getActiveBookingId, getItemId, getSpareItemId }) => ({
    bookingId: await getActiveBookingId(),
    body: { itemId: await getItemId(), replacementItemId: await getSpareItemId() },
  }),
  getBookingTemplate: selectRecord('bookingId', 'getBookingId'),
  getPackingListPdf: selectRecord('bookingId', 'getConfirmedBookingId'),
  approveBookingChange: buildChangeDecision,
  rejectBookingChange: buildChangeDecision,
  createCharge: async (scenario) => ({
    bookingId: await scenario.getBookingId(),
    body: await buildChargeFields(scenario),
  }),
  updateCharge: async (scenario) => ({ ...(await createCharge(scenario)), body: await buildChargeFields(scenario) }),
  deleteCharge: createCharge,
  acceptProposedCharge: proposeLateCharge,
  waiveProposedCharge: proposeLateCharge,
  createAgreement: async ({ clientId, getConfirmedBookingId }) => ({
    body: {
      bookingId: await getConfirmedBookingId(),
      signerName: 'Carl Client',
      strokes: [
        [
          [20, 200],
          [300, 40],
          [580, 220],
        ],
      ],
      termsVersion: 1,
      content: {
        clientId,
        ...RENTAL_DATES,
        billingPeriod: 'once',
        autoRenew: false,
        items: [{ name: 'Van', identifier: null, qty: 1, dailyAllowance: null, usagePrice: null }],
        priceLines: [{ label: 'Van', description: '', amount: 15_000, taxRate: 0, taxName: null }],
        pricesIncludeTax: false,
        subtotal: 15_000,
        deposit: 10_000,
        conditions: [],
      },
    },
  }),
  updateIncident: selectRecord('incidentId', 'getIncidentId', { body: { status: 'closed', resolution: 'Repaired' } }),
  reviewInspection: selectRecord('inspectionId', 'getInspectionId'),

  createInvoice: async ({ getConfirmedBookingId }) => ({ body: { bookingId: await getConfirmedBookingId() } }),
  updateInvoice: selectRecord('invoiceId', 'getDraftId', { body: { dueDate: '2031-04-30' } }),
  deleteInvoice: selectRecord('invoiceId', 'getDraftId'),
  issueInvoice: selectRecord('invoiceId', 'getDraftId'),
  voidInvoice: selectRecord('invoiceId', 'getInvoiceId'),
  createCreditNote: async ({ getOverbilledBookingId }) => ({ body: { bookingId: await getOverbilledBookingId() } }),
  confirmPayment: selectRecord('paymentId', 'getReportedPaymentId'),
  rejectPayment: selectRecord('paymentId', 'getReportedPaymentId'),
  reversePayment: selectRecord('paymentId', 'getPaymentId', { body: { reason: 'Wrong invoice' } }),
  createRefund: async ({ getPaymentId, getCreditNoteId }) => {
    const paymentId = await getPaymentId()
    await getCreditNoteId()
    return { body: { paymentId, amount: 100 } }
  },
  cancelRefund: selectRecord('refundId', 'getPendingRefundId'),
  createDepositTransaction: async ({ manager, getConfirmedBookingId, getInvoiceId }) => {
    const bookingId = await getConfirmedBookingId()
    await manager.createDepositTransaction({ bookingId, body: { kind: 'collect', amount: 10_000 } })
    return { bookingId, body: { kind: 'apply', amount: 100, invoiceId: await getInvoiceId() } }
  },
}
