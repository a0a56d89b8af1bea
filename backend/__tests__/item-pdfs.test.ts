import { expect, test } from '@jest/globals'
import { createBooking, createItem, createTestBusiness, extractPdfPages, extractPdfText } from '@rentlark/dev/testing'
import { items } from '../src/models/items.model'
import { decodeFirstQrCode } from './support/qr-codes'
import { setUpServer } from './support/server'

const server = setUpServer()

test('a packing list has quantities, identifiers and notes, and neither prices nor internal notes', async () => {
  const business = await createTestBusiness(server)
  const { manager, item } = business
  const chair = await createItem(manager, { name: 'Chair', code: 'CH-1', stockQuantity: 2000 })
  const { id: bookingId } = await createBooking(business, {
    items: [{ itemId: chair.id, qty: 1200 }, { itemId: item.id }],
    pickupTime: '09:30',
    notes: 'Use the side gate',
    internalNotes: 'Pays late',
  })

  const text = await extractPdfText(await manager.getPackingListPdf({ bookingId }))

  expect(text).toContain('Pickup Mar 1, 2131, 9:30 AM Return Mar 4, 2131')
  expect(text).toContain(
    'Use the side gate Qty Item Packed Returned 1,200 Chair CH-1 1 Transit van Units in total 1,201',
  )
  expect(text).not.toMatch(/Pays late|\$/)
})

test("a label's code holds the address of its item's page", async () => {
  const { manager, item } = await createTestBusiness(server)

  const content = await manager.getItemLabelsPdf({ query: { itemId: item.id } })

  expect(decodeFirstQrCode(content)).toBe(`${server.url}/b/${manager.business.id}/items/${item.id}`)
  expect(await extractPdfText(content)).toBe('Transit van Harbour Hire')
})

test("prints a label for each item of the list's filters, up to the limit", async () => {
  const { manager } = await createTestBusiness(server, { currency: 'EUR' })
  const businessId = manager.business.id
  await server
    .createContext()
    .db.insert(items)
    .values(
      Array.from({ length: 420 }, (_, index) => ({
        businessId,
        name: `Drill ${index + 1}`,
        category: index < 22 ? 'Drills' : 'Spares',
        dailyRate: 0,
      })),
    )

  const pages = await extractPdfPages(await manager.getItemLabelsPdf({ query: { category: 'Drills' } }))
  const refusal = await fetch(`${server.url}/api/businesses/${businessId}/item-labels`, {
    headers: { Authorization: `Bearer ${manager.token}` },
  })

  expect(pages.map((page) => page.match(/Drill/g)?.length)).toEqual([21, 1])
  expect(pages[1]).toBe('Drill 22 Harbour Hire')
  expect(await refusal.json()).toMatchObject({
    error: { code: 'validation_failed', details: { issues: [{ limit: 420 }] } },
  })
  await expect(manager.getItemLabelsPdf({ query: { search: 'crane' } })).rejects.toMatchObject({ status: 404 })
})
