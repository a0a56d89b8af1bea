import { randomUUID } from 'node:crypto'
import { expect, test } from '@jest/globals'
import { createItem, createTestImage, declareDimensions, loadMember, uploadTestImage } from '@rentlark/dev/testing'
import { createTestDeployment } from '../support/cluster'

const MEGABYTE = 2 ** 20

const createIds = (count: number) => Array.from({ length: count }, () => randomUUID())

test('refuses input past each size limit, and names the limit, with a heap of 128 MB', async () => {
  const deployment = await createTestDeployment()
  const replica = await deployment.startReplica({ environment: { NODE_OPTIONS: '--max-old-space-size=128' } })
  const owner = await deployment.signIn(replica)
  const manager = await loadMember(
    owner,
    (await owner.createBusiness({ body: { name: 'Harbour Hire', currency: 'USD', timeZone: 'UTC' } })).id,
  )
  const { id: itemId } = await createItem(manager, { dailyRate: 10 ** 13 })
  const { id: clientId } = await manager.createMembership({ body: { name: 'Carl Client' } })
  const booking = { clientId, itemId, start: '2131-01-01', end: '2131-01-02' }
  const report = { bookingId: randomUUID(), checklist: [] }
  const largeFile = new Blob([new Uint8Array(300 * MEGABYTE)])

  const calls: [() => Promise<unknown>, expectedStatus: number, expectedText: string][] = [
    [() => createItem(manager, { description: 'x'.repeat(50 * MEGABYTE) }), 413, '1048576 bytes'],
    [() => manager.uploadMedia({ query: { businessId: manager.business.id }, file: largeFile }), 413, '5242880 bytes'],
    [
      async () => uploadTestImage(manager, declareDimensions(await createTestImage(), 0xc0, 65_000)),
      413,
      '120000000 pixels',
    ],
    [() => manager.createDocument({ body: { clientId, type: 'photo_id', imageKeys: createIds(5) } }), 422, '4 items'],
    [() => manager.createInspection({ body: { ...report, imageKeys: createIds(9) } }), 422, '8 items'],
    [() => manager.importClients({ file: largeFile }), 413, '20971520 bytes'],
    [() => manager.importClients({ file: new Blob([`Name\n${'A\n'.repeat(9_000_000)}`]) }), 413, '100000'],
    [() => manager.listBookings({ query: { limit: 201 } }), 422, '200'],
    [
      () => manager.createBooking({ body: { ...booking, items: createIds(501).map((id) => ({ itemId: id })) } }),
      422,
      '500 items',
    ],
    [() => manager.createBooking({ body: { ...booking, items: Array(300_000).fill({}) } }), 422, 'items'],
    [() => manager.createBooking({ body: { ...booking, end: '2141-01-02' } }), 422, '10 years'],
    [() => manager.listAvailability({ query: { start: '2131-01-01', end: '2132-01-03' } }), 422, '366 days'],
    [() => createItem(manager, { dailyRate: 10 ** 13 + 1 }), 422, '10000000000000'],
    [() => manager.createBooking({ body: { ...booking, end: '2131-01-03' } }), 422, '10000000000000'],
  ]

  for (const [call, status, expectedText] of calls) {
    await expect(call()).rejects.toMatchObject({ status, message: expect.stringContaining(expectedText) })
    expect(await replica.getResidentBytes()).toBeLessThan(300 * MEGABYTE)
  }
  expect(await replica.stop()).toBe(0)
})
