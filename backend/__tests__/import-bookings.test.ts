import { beforeEach, expect, test } from '@jest/globals'
import {
  createConfirmedBooking,
  createIssuedInvoice,
  createItem,
  createTestBusiness,
  type TestBusiness,
} from '@rentlark/dev/testing'
import { createFile, importFile, listIssues } from './support/imports'
import { setUpServer } from './support/server'

const server = setUpServer()

const HEADER = 'Reference,Client,Item,Start,End'

let business: TestBusiness

beforeEach(async () => {
  server.clock.setTime('2131-02-10T12:00Z')
  business = await createTestBusiness(server)
})

const importBookings = (extraHeaders: string, ...lines: string[]) =>
  importFile(business.manager, 'bookings', [HEADER + extraHeaders, ...lines])
const listBookings = async (search?: string) =>
  (await business.manager.listBookings({ query: { sort: 'number', search } })).data

test('joins the rows of a reference into one booking with its prices and services', async () => {
  const { manager, client } = business
  await createItem(manager, { name: 'Chair', code: 'CH', dailyRate: 100, stockQuantity: 200 })
  await manager.createService({ body: { name: 'Delivery, local', price: 2000, per: 'booking' } })
  await manager.createService({ body: { name: 'Cover', price: 500, per: 'day' } })

  const result = await importBookings(
    ',Qty,Price,Total,Extras,Notes',
    `W-1,${client.user.email},transit VAN,2131-03-01,2131-03-04,,,,"Delivery, local; 2 x cover",Gate 2`,
    ',Carl Client,ch,2131-03-01,2131-03-02,10,2.50',
    'w-1,,Chair,,,120,,240',
  )

  expect(result).toEqual({ createdCount: 2, updatedCount: 0 })
  expect(await listBookings()).toMatchObject([
    {
      number: 1001,
      reference: 'W-1',
      clientId: client.membershipId,
      status: 'confirmed',
      notes: 'Gate 2',
      subtotal: 44_000,
      items: [{ qty: 1 }, { qty: 120, priceOverride: 200 }],
    },
    { number: 1002, reference: null, subtotal: 2500 },
  ])
  expect(await listBookings('w-1')).toHaveLength(1)
  expect(await listBookings('chair')).toHaveLength(2)
})

test('finds an item without its accents and spaces, but not without its decimal point', async () => {
  await Promise.all(['Citroën C-3', 'Digger 1.5 t'].map((name) => createItem(business.manager, { name })))

  await importBookings('', ',Carl Client,citroen c3,2131-03-01,2131-03-02')

  expect(await listBookings()).toMatchObject([{ items: [{ name: 'Citroën C-3' }] }])
  expect(await listIssues(importBookings('', ',Carl Client,Digger 15 t,2131-03-01,2131-03-02'))).toEqual([
    [2, 'Item', 'unknown_record'],
  ])
})

test('reports the rows that name nothing, or disagree, and imports nothing', async () => {
  await Promise.all(
    [{ name: 'Saw' }, { name: 'Saw' }, { name: 'Lift', status: 'maintenance' as const }].map((fields) =>
      createItem(business.manager, fields),
    ),
  )

  const request = importBookings(
    ',Services',
    'A,Carl Client,Transit van,2131-03-01,2131-03-04',
    'A,Carl Client,Transit van,2131-03-02,2131-03-04',
    'B,Nobody,Saw,2131-04-01,2131-04-04',
    'C,Carl Client,Transit van,2131-05-04,2131-05-01,Catering',
    'D,Carl Client,Lift,2131-06-01,2131-06-04',
  )

  expect(await listIssues(request)).toEqual([
    [3, 'Start', 'inconsistent_rows'],
    [3, 'Item', 'duplicate_row'],
    [4, 'Client', 'unknown_record'],
    [4, 'Item', 'ambiguous_reference'],
    [5, 'Services', 'unknown_record'],
    [5, 'End', 'end_before_start'],
    [6, 'Item', 'item_unavailable'],
  ])
  expect(await listBookings()).toEqual([])
})

test.each([true, false])('checks overlaps with stored bookings and earlier rows when dryRun is %s', async (dryRun) => {
  await createConfirmedBooking(business)
  const ranges = [
    '2131-03-03,2131-03-05',
    '2131-03-05,2131-03-08',
    '2131-03-07,2131-03-07',
    '2131-03-01,2131-03-09,requested',
  ]
  const file = createFile([`${HEADER},Status`, ...ranges.map((range) => `,Carl Client,Transit van,${range}`)])

  await expect(business.manager.importBookings({ file, query: { dryRun } })).rejects.toMatchObject({
    status: 422,
    details: {
      issues: [
        { row: 2, column: 'Item', reason: 'booking_conflict' },
        { row: 4, reason: 'booking_conflict', otherRow: 3 },
      ],
    },
  })
  expect(await listBookings()).toHaveLength(1)
})

test('reserves the items, skips the eligibility check and notifies nobody', async () => {
  const { manager, client } = business
  await importFile(manager, 'clients', 'Name\nWalk-in')

  await importBookings(
    '',
    ',Walk-in,Transit van,2131-03-02,2131-03-03',
    ',Carl Client,Transit van,2131-04-02,2131-04-03',
  )

  expect((await client.listNotifications()).data).toEqual([])
  await expect(createConfirmedBooking(business)).rejects.toMatchObject({ code: 'booking_conflict' })
})

test('counts rent up to billed through as billed elsewhere', async () => {
  const { manager } = business
  await createItem(manager, { name: 'Flat', monthlyRate: 90_000 })

  await importBookings(
    ',Status,Billing period,Billed through',
    ',Carl Client,Transit van,2131-01-01,2131-01-04',
    ',Carl Client,Flat,2130-12-31,2131-12-31,on hire,monthly',
    ',Carl Client,Transit van,2131-02-08,2131-02-13,active,,2131-02-10',
  )

  const bookings = await Promise.all((await listBookings()).map(({ id }) => manager.getBooking({ bookingId: id })))
  expect(bookings).toMatchObject([
    { status: 'completed', billedThrough: '2131-01-04', returnDate: '2131-01-04', subtotal: 15_000, unbilledAmount: 0 },
    { status: 'active', billedThrough: '2131-02-10', pickupDate: '2130-12-31', subtotal: 1_080_000, unbilledAmount: 0 },
    { subtotal: 25_000, unbilledAmount: 15_000 },
  ])
  expect((await manager.listBookings({ query: { unbilled: true } })).data).toMatchObject([{ number: 1003 }])
})

test('creates nothing new from the same file, with references or without', async () => {
  const lines = ['Ä-1,Carl Client,Transit van,2131-03-01,2131-03-04', ',Carl Client,Transit van,2131-04-01,2131-04-04']
  await importBookings('', ...lines)
  const bookings = await listBookings()

  expect(await importBookings('', ...lines)).toEqual({ createdCount: 0, updatedCount: 2 })
  expect(await listBookings()).toEqual(bookings)
})

test('updates a booking by its reference at its stored rate, and frees its old dates', async () => {
  await importBookings('', 'A,Carl Client,Transit van,2131-03-01,2131-03-04')
  await business.manager.updateItem({ itemId: business.item.id, body: { dailyRate: 7000 } })

  const result = await importBookings(
    '',
    'B,Carl Client,Transit van,2131-03-01,2131-03-02',
    'a,Carl Client,Transit van,2131-03-02,2131-03-07',
  )

  expect(result).toEqual({ createdCount: 1, updatedCount: 1 })
  expect(await listBookings('transit')).toMatchObject([
    { reference: 'A', end: '2131-03-07', subtotal: 25_000 },
    { reference: 'B', subtotal: 7000 },
  ])
})

test('bills only the extension of an invoiced booking, and never undoes its Start', async () => {
  const { manager } = business
  await importBookings('', 'A,Carl Client,Transit van,2131-02-10,2131-02-13')
  const bookingId = (await listBookings())[0]!.id
  await createIssuedInvoice(manager, { bookingId })
  await manager.startBooking({ bookingId })

  await importBookings('', 'A,Carl Client,Transit van,2131-02-10,2131-02-14')

  expect(await manager.getBooking({ bookingId })).toMatchObject({
    status: 'active',
    billedAmount: 15_000,
    unbilledAmount: 5000,
  })
  expect(
    await listIssues(importBookings(',Status', 'A,Carl Client,Transit van,2131-02-11,2131-02-14,confirmed')),
  ).toEqual([
    [2, 'Status', 'booking_fixed'],
    [2, 'Reference', 'booking_fixed'],
  ])
})

test('imports and exports more rows than one batch holds, in file order', async () => {
  await createItem(business.manager, { code: 'CH', stockQuantity: 2500 })
  const lines = Array.from({ length: 2500 }, (_, index) => `R${index},Carl Client,CH,2131-03-01,2131-03-04`)

  expect(await importBookings('', ...lines)).toEqual({ createdCount: 2500, updatedCount: 0 })
  expect(await listBookings('R2499')).toMatchObject([{ number: 3500 }])
  expect(await importFile(business.manager, 'bookings', await business.manager.exportBookings())).toEqual({
    createdCount: 0,
    updatedCount: 2500,
  })
}, 60_000)
