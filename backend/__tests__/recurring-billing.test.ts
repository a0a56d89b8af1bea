import { describe, expect, test } from '@jest/globals'
import type { EndpointInput } from '@rentlark/contract'
import {
  createBooking,
  createConfirmedBooking,
  createIssuedInvoice,
  createItem,
  createTestBusiness,
} from '@rentlark/dev/testing'
import { sql } from 'drizzle-orm'
import { runTransaction } from '../src/db/transaction'
import { billRecurringBookings } from '../src/jobs/recurring-billing.job'
import { bookings, matchRecurringWork, selectRecurringWorkDate } from '../src/models/bookings.model'
import { listNotificationTypes } from './support/notifications'
import { setUpServer } from './support/server'

const server = setUpServer()

/** Runs the job at `instant` without moving the server's clock, so that the scheduler's own runs find nothing due. */
const runJob = (instant: string, context = server.createContext()) =>
  billRecurringBookings({ ...context, now: Date.parse(instant) })

/** Lets a flat at 1,200.00 a month from 31 January 2131, by default for a year. */
const createTenancy = async (fields: Partial<EndpointInput<'createBooking', 'body'>> = {}, timeZone = 'UTC') => {
  server.clock.setTime('2131-01-20T12:00:00Z')
  const business = await createTestBusiness(server, { timeZone })
  const { manager } = business
  const item = await createItem(manager, { name: 'Flat', monthlyRate: 120_000 })
  const { id: bookingId } = await createBooking(
    { ...business, item },
    { start: '2131-01-31', end: '2132-01-31', billingPeriod: 'month', confirm: true, ...fields },
  )
  /** Returns the first period start and the total of each invoice, in the order of their numbers. */
  const listInvoices = async () =>
    (await manager.listInvoices({ query: { bookingId } })).data
      .sort((first, second) => first.number!.localeCompare(second.number!))
      .map(({ lines, total }) => [lines[0]?.period?.start, total])
  return { ...business, item, bookingId, listInvoices }
}

test('issues and emails each period once, across repeated runs, concurrent runs and downtime', async () => {
  const { client, listInvoices } = await createTenancy()

  await runJob('2131-01-30T23:59:00Z')
  expect(await listInvoices()).toEqual([])
  await runJob('2131-01-31T00:01:00Z')
  await runJob('2131-01-31T18:00:00Z')
  expect(await listInvoices()).toEqual([['2131-01-31', 120_000]])
  expect((await server.takeMail(client.user.email, /INV-0001/)).text).toContain('$1,200.00')

  await Promise.all([1, 2, 3].map(() => runJob('2131-05-06T09:00:00Z')))
  expect(await listInvoices()).toEqual([
    ['2131-01-31', 120_000],
    ['2131-02-28', 120_000],
    ['2131-03-31', 120_000],
    ['2131-04-30', 120_000],
  ])
  await runJob('2132-06-01T09:00:00Z')
  expect(await listInvoices()).toHaveLength(12)
})

test('does not repeat a first period that a manager invoiced before the start', async () => {
  const { manager, bookingId, listInvoices } = await createTenancy()
  expect(await manager.getBooking({ bookingId })).toMatchObject({
    unbilledAmount: 120_000,
    nextInvoiceDate: '2131-01-31',
  })

  await createIssuedInvoice(manager, { bookingId })
  expect(await manager.getBooking({ bookingId })).toMatchObject({ unbilledAmount: 0, nextInvoiceDate: '2131-02-28' })
  await runJob('2131-02-28T09:00:00Z')

  expect(await listInvoices()).toEqual([
    ['2131-01-31', 120_000],
    ['2131-02-28', 120_000],
  ])
})

test('lists the invoices of one catch-up run in the order of their numbers', async () => {
  const { manager } = await createTenancy()

  await runJob('2131-07-01T09:00:00Z')

  expect((await manager.listInvoices()).data.map(({ number }) => number)).toEqual(
    [6, 5, 4, 3, 2, 1].map((counter) => `INV-000${counter}`),
  )
})

test("starts a period at midnight in the business's time zone", async () => {
  const east = await createTenancy({}, 'Pacific/Auckland')
  const west = await createTenancy({}, 'America/Los_Angeles')

  await runJob('2131-01-30T11:00:00Z')
  expect(await east.listInvoices()).toHaveLength(1)
  await runJob('2131-01-31T07:59:00Z')
  expect(await west.listInvoices()).toHaveLength(0)
  await runJob('2131-01-31T08:00:00Z')
  expect(await west.listInvoices()).toHaveLength(1)
})

test('skips requested, cancelled and once-billed bookings, and periods that were billed elsewhere', async () => {
  const requested = await createTenancy({ confirm: false })
  const once = await createTenancy({ billingPeriod: 'once' })
  const imported = await createTenancy({ billedThrough: '2131-03-15' })
  const cancelled = await createTenancy()
  await cancelled.manager.cancelBooking({ bookingId: cancelled.bookingId })

  await runJob('2131-04-01T09:00:00Z')

  expect(await Promise.all([requested, once, cancelled, imported].map(({ listInvoices }) => listInvoices()))).toEqual([
    [],
    [],
    [],
    [['2131-03-31', 120_000]],
  ])
})

test("does not reissue a voided invoice, and adds what is unbilled to the next period's", async () => {
  const { manager, bookingId, listInvoices } = await createTenancy()
  await runJob('2131-01-31T09:00:00Z')
  await manager.voidInvoice({ invoiceId: (await manager.listInvoices({ query: { bookingId } })).data[0]!.id })
  await manager.createCharge({ bookingId, body: { kind: 'cleaning', label: 'Cleaning', amount: 4000 } })

  await runJob('2131-02-01T09:00:00Z')
  expect(await listInvoices()).toHaveLength(1)
  await runJob('2131-02-28T09:00:00Z')
  expect((await listInvoices())[1]).toEqual(['2131-01-31', 244_000])
})

test('does not credit periods that a manager invoiced before the job reached them', async () => {
  const { manager, bookingId, listInvoices } = await createTenancy({ confirm: false })
  server.clock.setTime('2131-03-05T12:00:00Z')
  await createIssuedInvoice(manager, { bookingId })
  await manager.createCharge({ bookingId, body: { kind: 'damage', label: 'Floor', amount: 300_000 } })
  await manager.confirmBooking({ bookingId })

  await runJob('2131-03-05T12:00:00Z')

  expect(await listInvoices()).toEqual([
    ['2131-01-31', 240_000],
    [undefined, 300_000],
  ])
})

test('bills the other bookings when one fails, and that one on a later run', async () => {
  const failing = await createTenancy({ start: '2131-01-25' })
  const healthy = await createTenancy()
  const context = server.createContext()
  const loggedErrors: unknown[] = []
  const logger = Object.assign(Object.create(context.logger), {
    error: (...entry: unknown[]) => loggedErrors.push(entry),
  })
  await context.db.execute(
    sql.raw(`alter table invoices add constraint injected_failure check (booking_id <> '${failing.bookingId}')`),
  )

  await runJob('2131-01-31T09:00:00Z', { ...context, logger })
  await context.db.execute(sql`alter table invoices drop constraint injected_failure`)

  expect(loggedErrors).toEqual([
    ['recurring billing failed', expect.objectContaining({ bookingId: failing.bookingId })],
  ])
  expect(await healthy.listInvoices()).toHaveLength(1)
  await runJob('2131-01-31T09:01:00Z')
  expect(await failing.listInvoices()).toEqual([['2131-01-25', 120_000]])
})

test('can find the due bookings by their partial index', async () => {
  const { rows } = await runTransaction(server.createContext(), async ({ db }) => {
    await db.execute(sql`set local enable_seqscan = off`)
    return db.execute(sql`explain select 1 from ${bookings}
      where ${matchRecurringWork(bookings)} and ${selectRecurringWorkDate(bookings)} <= '2131-01-31'`)
  })

  expect(JSON.stringify(rows)).toMatch(/bookings_recurring_index.*Index Cond/)
})

describe('automatic renewal', () => {
  const RENEWING = { end: '2131-02-28', autoRenew: true }

  test('extends the end and the reservation by one period at a time', async () => {
    const tenancy = await createTenancy(RENEWING)
    const { manager, bookingId, listInvoices } = tenancy

    await runJob('2131-02-27T09:00:00Z')
    expect(await manager.getBooking({ bookingId })).toMatchObject({ end: '2131-02-28', nextInvoiceDate: '2131-02-28' })
    await Promise.all([runJob('2131-03-31T09:00:00Z'), runJob('2131-03-31T09:00:00Z')])

    expect(await manager.getBooking({ bookingId })).toMatchObject({ end: '2131-04-30', subtotal: 360_000 })
    expect(await listInvoices()).toEqual([
      ['2131-01-31', 120_000],
      ['2131-02-28', 120_000],
      ['2131-03-31', 120_000],
    ])
    await expect(createConfirmedBooking(tenancy, { start: '2131-04-29', end: '2131-05-02' })).rejects.toMatchObject({
      code: 'booking_conflict',
    })
  })

  test('completes a partial period, and carries a pending request for a service along', async () => {
    const { manager, client, bookingId, listInvoices } = await createTenancy({ ...RENEWING, end: '2131-02-02' })
    const { id: serviceId } = await manager.createService({ body: { name: 'Parking', price: 100, per: 'day' } })
    await client.requestBookingChange({
      bookingId,
      body: { start: '2131-01-31', end: '2131-02-02', services: [{ serviceId }] },
    })

    await runJob('2131-02-02T09:00:00Z')

    expect(await listInvoices()).toEqual([
      ['2131-01-31', 10_000],
      ['2131-01-31', 110_000],
    ])
    expect(await manager.getBooking({ bookingId })).toMatchObject({
      end: '2131-02-28',
      pendingChange: { end: '2131-02-28', subtotal: 122_800 },
    })
  })

  test('renews without an invoice up to billedThrough', async () => {
    const { listInvoices } = await createTenancy({ ...RENEWING, billedThrough: '2131-04-10' })

    await runJob('2131-04-30T09:00:00Z')

    expect(await listInvoices()).toEqual([['2131-04-30', 120_000]])
  })

  test('reports a conflict once, reserves nothing, and renews when the conflict is gone', async () => {
    const tenancy = await createTenancy(RENEWING)
    const { manager, item, bookingId, listInvoices } = tenancy
    const nextBooking = await createConfirmedBooking(tenancy, { start: '2131-03-10', end: '2131-03-12' })

    await runJob('2131-02-28T09:00:00Z')
    await runJob('2131-03-01T09:00:00Z')

    expect(await manager.getBooking({ bookingId })).toMatchObject({
      end: '2131-02-28',
      renewalFailure: 'conflict',
      nextInvoiceDate: null,
    })
    expect(await listNotificationTypes(manager)).toEqual(['booking_renewal_conflict'])
    expect(
      (await manager.listAvailability({ query: { itemId: item.id, start: '2131-03-02', end: '2131-03-05' } })).data,
    ).toMatchObject([{ bookableQuantity: 1 }])

    await manager.cancelBooking({ bookingId: nextBooking.id })
    await runJob('2131-03-01T09:01:00Z')
    expect(await manager.getBooking({ bookingId })).toMatchObject({ end: '2131-03-31', renewalFailure: null })
    expect(await listInvoices()).toHaveLength(2)
  })

  test('reports an ineligible client once', async () => {
    const { manager, bookingId } = await createTenancy(RENEWING)
    await manager.updateBusiness({ body: { requiredDocTypes: ['photo_id'] } })

    await Promise.all([runJob('2131-02-28T09:00:00Z'), runJob('2131-02-28T09:00:00Z')])

    expect(await manager.getBooking({ bookingId })).toMatchObject({ end: '2131-02-28', renewalFailure: 'ineligible' })
    expect(await listNotificationTypes(manager)).toEqual(['booking_renewal_ineligible'])
  })

  test("stops when a client's request for an earlier end is approved", async () => {
    const { manager, client, bookingId } = await createTenancy(RENEWING)
    const { pendingChange } = await client.requestBookingChange({
      bookingId,
      body: { start: '2131-01-31', end: '2131-02-10' },
    })
    await manager.approveBookingChange({ bookingId, body: { changeId: pendingChange!.id } })

    await runJob('2131-03-01T09:00:00Z')

    expect(await manager.getBooking({ bookingId })).toMatchObject({
      end: '2131-02-10',
      autoRenew: false,
      billedAmount: 50_000,
    })
  })
})
