import { expect, test } from '@jest/globals'
import type { EndpointInput } from '@rentlark/contract'
import { createInvoicedBusiness, createItem, createManager, type TestMember } from '@rentlark/dev/testing'
import { recordCash } from './support/invoices'
import { setUpServer } from './support/server'

const server = setUpServer()

/** Reads every page, two events at a time. */
const listEvents = async (manager: TestMember, query: EndpointInput<'listAuditEvents', 'query'>): Promise<string[]> => {
  const { data, nextCursor: cursor } = await manager.listAuditEvents({ query: { ...query, limit: 2 } })
  const events = data.map(({ action, recordType, recordLabel }) => `${action} ${recordType} ${recordLabel}`)
  return cursor ? [...events, ...(await listEvents(manager, { ...query, cursor }))] : events
}

test("includes the events of a booking's invoices and payments in its history, newest first", async () => {
  const { manager, bookingId, invoiceId, invoice } = await createInvoicedBusiness(server)
  await recordCash(manager, invoiceId, 500)
  const invoiceEvents = [
    `created payment ${invoice.number}`,
    `issued invoice ${invoice.number}`,
    'created invoice #1001',
  ]

  expect(await listEvents(manager, { recordId: invoiceId })).toEqual(invoiceEvents)
  expect(await listEvents(manager, { recordId: bookingId })).toEqual([...invoiceEvents, 'created booking #1001'])
})

test('filters by actor, record type, action and search text', async () => {
  const { manager, client, item } = await createInvoicedBusiness(server)
  await manager.updateItem({ itemId: item.id, body: { name: 'Citroën 100%' } })
  await client.updateMembership({ membershipId: client.membershipId, body: { address: '1 Quay Road' } })

  expect(await listEvents(manager, { actorId: client.membershipId })).toEqual(['updated membership Carl Client'])
  expect(await listEvents(manager, { recordType: 'item', action: 'updated' })).toEqual(['updated item Citroën 100%'])
  expect(await listEvents(manager, { search: 'CITROEN' })).toEqual(['updated item Citroën 100%'])
  expect(await listEvents(manager, { search: '%' })).toEqual(['updated item Citroën 100%'])
})

test("filters by dates in the business's time zone", async () => {
  server.clock.setTime('2031-03-29T22:50:00Z')
  const manager = await createManager(server, { timeZone: 'Europe/Berlin' })
  for (const instant of ['2031-03-29T23:00:00Z', '2031-03-30T21:50:00Z', '2031-03-30T22:00:00Z']) {
    server.clock.setTime(instant)
    await createItem(manager, { name: instant })
  }

  expect(await listEvents(manager, { from: '2031-03-30', to: '2031-03-30' })).toEqual([
    'created item 2031-03-30T21:50:00Z',
    'created item 2031-03-29T23:00:00Z',
  ])
})

test('returns old and new values, with the names of the records that they refer to', async () => {
  const manager = await createManager(server)
  const { id: itemId } = await createItem(manager)
  const { id: taxRateId } = await manager.createTaxRate({ body: { name: 'VAT', percent: 19 } })
  await manager.updateItem({ itemId, body: { dailyRate: 7000, taxRateId } })
  await manager.deleteTaxRate({ taxRateId })

  expect((await manager.listAuditEvents({ query: { recordId: itemId } })).data[0]).toMatchObject({
    actorName: 'Maria Manager',
    apiKeyName: null,
    changes: { dailyRate: { from: 5000, to: 7000 }, taxRateId: { from: null, to: taxRateId } },
    referenceNames: { [taxRateId]: 'VAT' },
  })
})
