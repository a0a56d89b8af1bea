import { beforeEach, expect, jest, test } from '@jest/globals'
import {
  createBooking,
  createConfirmedBooking,
  createItem,
  createTestBusiness,
  type TestMember,
} from '@rentlark/dev/testing'
import { LIMITS } from '@rentlark/domain'
import ICAL from 'ical.js'
import { dumpDatabase } from './support/database-dump'
import { setUpServer } from './support/server'

const server = setUpServer()

beforeEach(() => {
  server.clock.setTime('2031-03-10T12:00:00Z')
})

const createFeed = async (manager: TestMember, fields: { name?: string; itemId?: string } = {}) => {
  const feed = await manager.createCalendarFeed({ body: { name: 'Bookings', ...fields } }, { idempotencyKey: 'feed-1' })
  return { ...feed, url: feed.url ?? '' }
}

const readFeed = async ({ url }: { url: string }) => {
  const response = await fetch(url)
  const text = await response.text()
  const events = ICAL.Component.fromString(text)
    .getAllSubcomponents('vevent')
    .map((component) => {
      const { uid, summary, description, startDate, endDate } = new ICAL.Event(component)
      const status = component.getFirstPropertyValue('status')
      return { uid, summary, description, status, start: startDate.toString(), end: endDate.toString() }
    })
  return { response, text, events }
}

test.each(['Pacific/Kiritimati', 'Europe/Berlin', 'Pacific/Pago_Pago'])(
  'has all-day events with an exclusive end in %s',
  async (timeZone) => {
    const business = await createTestBusiness(server, { timeZone })
    const confirmed = await createConfirmedBooking(business, {
      start: '2031-03-29',
      end: '2031-04-01',
      notes: 'Gate 4',
    })
    const sameDay = await createBooking(business, { start: '2031-12-31', end: '2031-12-31' })

    const { response, events } = await readFeed(await createFeed(business.manager))

    expect(response.headers.get('Content-Type')).toBe('text/calendar; charset=utf-8')
    expect(response.headers.get('Cache-Control')).toBe('no-store')
    expect(events).toMatchObject([
      {
        uid: confirmed.id,
        start: '2031-03-29',
        end: '2031-04-01',
        status: 'CONFIRMED',
        summary: 'Carl Client · Transit van',
      },
      {
        uid: sameDay.id,
        start: '2031-12-31',
        end: '2032-01-01',
        status: 'TENTATIVE',
        summary: 'Requested · Carl Client · Transit van',
      },
    ])
    expect(events[0]?.description?.split('\n')).toEqual([
      'Booking #1001 · Confirmed',
      'Pickup: Mar 29, 2031',
      'Return: Apr 1, 2031',
      'Transit van',
      'Gate 4',
      `${server.url}/b/${confirmed.businessId}/bookings/${confirmed.id}`,
    ])
  },
)

test('omits cancelled bookings and those that ended over 90 days ago, unless they are overdue', async () => {
  const business = await createTestBusiness(server)
  const { manager } = business
  await createBooking(business, { start: '2030-12-01', end: '2030-12-09' })
  await createBooking(business, { start: '2030-12-01', end: '2030-12-10' })
  await manager.cancelBooking({ bookingId: (await createBooking(business)).id })
  const overdue = await createConfirmedBooking(business, { start: '2030-11-01', end: '2030-11-03' })
  await manager.startBooking({ bookingId: overdue.id })

  expect((await readFeed(await createFeed(manager))).events).toMatchObject([
    { start: '2030-11-01', end: '2031-03-11', summary: 'Overdue · Carl Client · Transit van' },
    { start: '2030-12-01', end: '2030-12-10' },
  ])
})

test('keeps the bookings nearest to today when there are more than the limit', async () => {
  const business = await createTestBusiness(server)
  for (const [startDay, endDay] of [
    ['20', '22'],
    ['01', '02'],
    ['13', '30'],
    ['03', '08'],
    ['05', '12'],
  ]) {
    await createBooking(business, { start: `2031-03-${startDay}`, end: `2031-03-${endDay}` })
  }
  const feed = await createFeed(business.manager)
  const limit = jest.replaceProperty(LIMITS as { calendarEventCount: number }, 'calendarEventCount', 3)

  const { events } = await readFeed(feed).finally(() => limit.restore())

  expect(events.map(({ start }) => start)).toEqual(['2031-03-03', '2031-03-05', '2031-03-13'])
})

test("limits an item's feed to its bookings, in its creator's language", async () => {
  const business = await createTestBusiness(server)
  const { manager, item } = business
  const chair = await createItem(manager, { name: 'Chair', code: 'CH', stockQuantity: 200 })
  await createBooking(business)
  await createBooking(business, { items: [{ itemId: item.id }, { itemId: chair.id, qty: 120 }] })
  await manager.updateAccount({ body: { language: 'de' } })

  const { events } = await readFeed(await createFeed(manager, { itemId: chair.id }))

  expect(events).toMatchObject([{ summary: 'Angefragt · Carl Client · 120 × Chair (CH) +1' }])
  expect((await manager.listCalendarFeeds()).data).toMatchObject([
    { itemName: 'Chair', lastUsedAt: expect.any(Number) },
  ])
})

test("keeps users' text as text, and omits internal notes", async () => {
  const business = await createTestBusiness(server)
  const injection = 'a;b,c\\d\r\nEND:VEVENT\r\nBEGIN:VEVENT\rSUMMARY:x\u2028\u0007y'
  const item = await createItem(business.manager, { name: `${'車🚐'.repeat(30)}; "A", B` })
  await createConfirmedBooking({ ...business, item }, { notes: injection, internalNotes: 'Confidential' })

  const { text, events } = await readFeed(await createFeed(business.manager, { name: injection }))

  expect(events).toMatchObject([{ summary: `Carl Client · ${item.name}` }])
  expect(events[0]?.description).toContain('a;b,c\\d\nEND:VEVENT\nBEGIN:VEVENT\nSUMMARY:x  y')
  expect(text.match(/^BEGIN:VEVENT/gm)).toHaveLength(1)
  expect(text.replaceAll('\r\n ', '')).not.toContain('Confidential')
  expect(text.split('\r\n').filter((line) => Buffer.byteLength(line) > 75 || /\p{Cc}/u.test(line))).toEqual([])
})

test('stores no feed address, and answers 404 after a revocation', async () => {
  const { manager } = await createTestBusiness(server)
  const feed = await createFeed(manager)
  expect((await readFeed(feed)).events).toEqual([])
  expect(await dumpDatabase(server)).not.toContain(feed.url.split('/').at(-2))

  await manager.revokeCalendarFeed({ feedId: feed.id })

  expect((await fetch(feed.url)).status).toBe(404)
})
