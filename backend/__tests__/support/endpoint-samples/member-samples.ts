import { createTestImage, uploadTestImage } from '@rentlark/dev/testing'
import { requireRecord, selectRecord, type Samples } from './sample'
import { RENTAL_DATES, TODAY, type Scenario } from './scenario'

const PROFILE = { legalName: 'Carl C. Client', dateOfBirth: '1990-05-17', address: '1 Quay Road' }
const TERMS = { termsVersion: 1 }

export const buildBookingFields = async ({ clientId, getItemId, getServiceId }: Scenario) => ({
  clientId,
  items: [{ itemId: await getItemId(), qty: 2 }],
  services: [{ serviceId: await getServiceId(), qty: 1 }],
  ...RENTAL_DATES,
})

const buildReportIds = async ({ getActiveBookingId, getItemId }: Scenario) => ({
  bookingId: await getActiveBookingId(),
  itemId: await getItemId(),
})

export const CLIENT_SAMPLES: Samples = {
  requestBookingChange: async ({ getConfirmedBookingId, getServiceId }) => ({
    bookingId: await getConfirmedBookingId(),
    body: { ...RENTAL_DATES, services: [{ serviceId: await getServiceId(), qty: 2 }] },
  }),
  withdrawBookingChange: async ({ getChangeId, getBookingId }) => {
    await getChangeId()
    return { bookingId: await getBookingId() }
  },
  submitOnboarding: async ({ manager, clientId: membershipId }) => {
    await manager.updateMembership({ membershipId, body: PROFILE })
    await manager.rejectOnboarding({ membershipId, body: { reason: 'Incomplete' } })
    return { membershipId, body: TERMS }
  },
  acceptTerms: ({ clientId }) => ({ membershipId: clientId, body: TERMS }),
}

/** The endpoints of both roles. */
export const MEMBER_SAMPLES: Samples = {
  getBusiness: () => ({}),
  getPricingRules: requireRecord('getTaxRateId'),
  listItems: requireRecord('getItemId'),
  getItem: selectRecord('itemId', 'getItemId'),
  listCategories: requireRecord('getItemId'),
  listServices: requireRecord('getServiceId'),
  getService: selectRecord('serviceId', 'getServiceId'),
  listAvailability: async ({ getConfirmedBookingId, getBlockId, getItemId }) => {
    await Promise.all([getConfirmedBookingId(), getBlockId()])
    return { query: { ...RENTAL_DATES, itemId: await getItemId(), includeBookings: true } }
  },

  listMemberships: () => ({}),
  getMembership: ({ clientId }) => ({ membershipId: clientId }),
  updateMembership: ({ clientId }) => ({
    membershipId: clientId,
    body: { phone: '555 0100', address: PROFILE.address },
  }),
  getAcceptedTerms: async ({ client, clientId: membershipId }) => {
    await client.acceptTerms({ membershipId, body: TERMS })
    return { membershipId }
  },
  listNotifications: requireRecord('getChangeId'),
  countUnreadNotifications: requireRecord('getChangeId'),
  markNotificationsRead: async (scenario, role) => {
    await scenario.getChangeId()
    return { body: { ids: [(await scenario[role].listNotifications()).data[0]!.id] } }
  },

  listBookings: async ({ getBookingId, getItemId, clientId }) => {
    await getBookingId()
    return { query: { clientId, itemId: await getItemId() } }
  },
  createBooking: async (scenario) => ({ body: await buildBookingFields(scenario) }),
  // The quantity conflicts with every other confirmed booking of the item.
  quoteBooking: async (scenario) => ({
    body: {
      ...(await buildBookingFields(scenario)),
      items: [{ itemId: await scenario.getItemId(), qty: 10 }],
      bookingId: await scenario.getConfirmedBookingId(),
    },
  }),
  getBooking: selectRecord('bookingId', 'getConfirmedBookingId'),
  getHandover: selectRecord('bookingId', 'getActiveBookingId'),
  getAgreementPdf: async ({ manager, clientMarker, getConfirmedBookingId }) => {
    const body = { bookingId: await getConfirmedBookingId(), signerName: clientMarker, ...TERMS }
    return { agreementId: (await manager.createAgreement({ body })).id }
  },
  cancelBooking: selectRecord('bookingId', 'getConfirmedBookingId'),

  listInvoices: async ({ getInvoiceId, getBookingId, clientId }) => {
    await getInvoiceId()
    return { query: { clientId, bookingId: await getBookingId() } }
  },
  getInvoice: selectRecord('invoiceId', 'getInvoiceId'),
  getInvoicePdf: selectRecord('invoiceId', 'getInvoiceId'),
  listPayments: async ({ getPaymentId, getInvoiceId, clientId }) => {
    await getPaymentId()
    return { query: { clientId, invoiceId: await getInvoiceId() } }
  },
  createPayment: async ({ getInvoiceId }) => ({
    body: { invoiceId: await getInvoiceId(), amount: 100, method: 'transfer' },
  }),
  getPayment: selectRecord('paymentId', 'getPaymentId'),
  getReceiptPdf: selectRecord('paymentId', 'getPaymentId'),
  createPaymentIntent: async ({ getInvoiceId }) => ({ body: { invoiceId: await getInvoiceId() } }),
  confirmPaymentIntent: selectRecord('intentId', 'getIntentId'),
  cancelPaymentIntent: selectRecord('intentId', 'getIntentId'),
  listRefunds: async ({ getPendingRefundId, getInvoiceId, clientId }) => {
    await getPendingRefundId()
    return { query: { clientId, invoiceId: await getInvoiceId() } }
  },
  listDepositTransactions: async ({ manager, getConfirmedBookingId }) => {
    const bookingId = await getConfirmedBookingId()
    await manager.createDepositTransaction({ bookingId, body: { kind: 'collect', amount: 1000 } })
    return { bookingId }
  },

  uploadMedia: async ({ manager }) => ({
    query: { businessId: manager.business.id },
    file: new Blob([new Uint8Array(await createTestImage())]),
  }),
  listDocuments: async ({ getDocumentId, clientId }) => {
    await getDocumentId()
    return { query: { clientId } }
  },
  createDocument: async (scenario, role) => ({
    body: { clientId: scenario.clientId, type: 'photo_id', imageKeys: [await uploadTestImage(scenario[role])] },
  }),
  getDocument: selectRecord('documentId', 'getDocumentId'),
  listIncidents: async (scenario) => {
    await scenario.getIncidentId()
    return { query: { ...(await buildReportIds(scenario)), clientId: scenario.clientId } }
  },
  createIncident: async (scenario, role) => ({
    body: {
      ...(await buildReportIds(scenario)),
      type: 'damage',
      occurredAt: Date.parse(TODAY),
      description: 'A dent in the door',
      imageKeys: [await uploadTestImage(scenario[role])],
    },
  }),
  getIncident: selectRecord('incidentId', 'getIncidentId'),
  listInspections: async (scenario) => {
    await scenario.getInspectionId()
    return { query: { ...(await buildReportIds(scenario)), clientId: scenario.clientId } }
  },
  createInspection: async (scenario, role) => ({
    body: {
      ...(await buildReportIds(scenario)),
      checklist: [{ label: 'tyres', result: 'ok' }],
      reading: 1200,
      imageKeys: [await uploadTestImage(scenario[role])],
    },
  }),
  getInspection: selectRecord('inspectionId', 'getInspectionId'),
}
