import { randomUUID } from 'node:crypto'
import { beforeEach, jest } from '@jest/globals'
import { createInMemoryCardProcessor } from '@rentlark/dev/payment-gateway'
import {
  createClient,
  createDocument,
  createItem,
  createManager,
  createTestEmail,
  type TestServer,
} from '@rentlark/dev/testing'
import { setUpServer } from '../server'

export const INTERNAL_NOTES = 'For managers only'
export const TODAY = '2031-03-10'
export const RENTAL_DATES = { start: '2031-03-12', end: '2031-03-15' }

const cardProcessor = createInMemoryCardProcessor()

/** A server with a card processor, whose clock starts each test on `TODAY`. */
export const setUpScenarioServer = () => {
  const server = setUpServer(() => ({ createAdapters: () => ({ cardProcessor }) }))
  beforeEach(() => {
    server.clock.setTime(`${TODAY}T12:00:00Z`)
  })
  return server
}

/** Returns a function that creates the record on its first call, and resolves to the record's id. */
const defineRecord = (create: () => Promise<{ id: string } | null | undefined>) => {
  let id: Promise<string> | undefined
  return () => (id ??= create().then((record) => record!.id))
}

/** A business whose records are created on demand. The name of each one is `businessMarker`, which reveals a leak. */
const createBusinessScenario = async (server: TestServer) => {
  const name = `Business ${randomUUID()}`
  const manager = await createManager(server, { name, industryAddon: 'vehicles' })
  await manager.updateBusiness({ body: { requiredDocTypes: [] } })
  const createStockedItem = () => createItem(manager, { name, category: name, stockQuantity: 10, deposit: 10_000 })
  const getItemId = defineRecord(createStockedItem)
  return {
    server,
    manager,
    businessMarker: name,
    getItemId,
    getSpareItemId: defineRecord(createStockedItem),
    getServiceId: defineRecord(() => manager.createService({ body: { name, price: 500, per: 'day' } })),
    getTaxRateId: defineRecord(() => manager.createTaxRate({ body: { name, percent: 19 } })),
    getSeasonId: defineRecord(() => manager.createSeason({ body: { name, ...RENTAL_DATES, percent: 20 } })),
    getInviteId: defineRecord(() => manager.createInvite({ body: { name, email: createTestEmail() } })),
    getApiKeyId: defineRecord(() => manager.createApiKey({ body: { name, scope: 'read' } })),
    getFeedId: defineRecord(() => manager.createCalendarFeed({ body: { name } })),
    getRequirementId: defineRecord(async () =>
      manager.createItemRequirement({
        body: { itemId: await getItemId(), kind: 'service', type: name, intervalMonths: 6 },
      }),
    ),
    getBlockId: defineRecord(async () =>
      manager.createItemBlock({
        body: { itemId: await getItemId(), kind: 'maintenance', note: INTERNAL_NOTES, ...RENTAL_DATES },
      }),
    ),
  }
}

/** Adds a client named `clientMarker`, with one booking that each function takes as far as its name says. */
export const addClientScenario = async (business: Awaited<ReturnType<typeof createBusinessScenario>>) => {
  const { server, manager, getItemId } = business
  const clientMarker = `Client ${randomUUID()}`
  const client = await createClient(server, manager, { name: clientMarker })
  const clientId = client.membershipId
  const notes = { notes: clientMarker, internalNotes: INTERNAL_NOTES }

  const getBookingId = defineRecord(async () =>
    manager.createBooking({ body: { clientId, itemId: await getItemId(), ...RENTAL_DATES, ...notes } }),
  )
  const getConfirmedBookingId = defineRecord(async () => manager.confirmBooking({ bookingId: await getBookingId() }))
  const getActiveBookingId = defineRecord(async () =>
    manager.startBooking({ bookingId: await getConfirmedBookingId() }),
  )
  const getDraftId = defineRecord(async () =>
    manager.createInvoice({ body: { bookingId: await getConfirmedBookingId() } }),
  )
  const getInvoiceId = defineRecord(async () => manager.issueInvoice({ invoiceId: await getDraftId() }))
  const getPaymentId = defineRecord(async () =>
    manager.createPayment({ body: { invoiceId: await getInvoiceId(), amount: 5000, method: 'cash' } }),
  )
  const getIntentId = defineRecord(async () =>
    client.createPaymentIntent({ body: { invoiceId: await getInvoiceId() } }),
  )
  const getOverbilledBookingId = defineRecord(async () => {
    await getInvoiceId()
    return manager.cancelBooking({ bookingId: await getBookingId() })
  })
  const getCreditNoteId = defineRecord(async () =>
    manager.createCreditNote({ body: { bookingId: await getOverbilledBookingId() } }),
  )

  return {
    ...business,
    client,
    clientId,
    clientMarker,
    getBookingId,
    getConfirmedBookingId,
    getActiveBookingId,
    getOverbilledBookingId,
    getDraftId,
    getInvoiceId,
    getCreditNoteId,
    getPaymentId,
    getIntentId,
    getChangeId: defineRecord(async () => {
      const body = { ...RENTAL_DATES, end: '2031-03-16' }
      return (await client.requestBookingChange({ bookingId: await getConfirmedBookingId(), body })).pendingChange
    }),
    getReportedPaymentId: defineRecord(async () =>
      client.createPayment({ body: { invoiceId: await getInvoiceId(), amount: 5000, method: 'transfer' } }),
    ),
    getPendingRefundId: defineRecord(async () => {
      const paymentId = await getIntentId()
      cardProcessor.submitCheckout(paymentId, 'pay')
      await client.confirmPaymentIntent({ intentId: paymentId })
      await getCreditNoteId()
      jest.spyOn(cardProcessor, 'createRefund').mockRejectedValueOnce(new Error('simulated processor failure'))
      await Promise.allSettled([manager.createRefund({ body: { paymentId, amount: 1000 } })])
      return (await client.listRefunds()).data[0]
    }),
    getDocumentId: defineRecord(() => createDocument(client)),
    getIncidentId: defineRecord(async () =>
      client.createIncident({
        body: {
          bookingId: await getActiveBookingId(),
          type: 'damage',
          occurredAt: Date.parse(TODAY),
          description: clientMarker,
        },
      }),
    ),
    getInspectionId: defineRecord(async () =>
      client.createInspection({
        body: { bookingId: await getActiveBookingId(), checklist: [{ label: 'tyres', result: 'issue' }] },
      }),
    ),
  }
}

export const createScenario = async (server: TestServer) => addClientScenario(await createBusinessScenario(server))

export type Scenario = Awaited<ReturnType<typeof createScenario>>
