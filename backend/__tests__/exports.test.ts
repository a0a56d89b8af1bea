import { expect, test } from '@jest/globals'
import {
  createBooking,
  createConfirmedBooking,
  createIssuedInvoice,
  createItem,
  createManager,
  createTestBusiness,
  type TestMember,
} from '@rentlark/dev/testing'
import { decodeExport, importFile, parseExport } from './support/imports'
import { setUpServer } from './support/server'

const server = setUpServer()

const pickColumns = (content: ArrayBuffer, ...headers: string[]) =>
  parseExport(content).map((record) => headers.map((header) => record[header]))

test('writes what Excel reads in the language of the manager, and guards formulas', async () => {
  const manager = await createManager(server, { currency: 'EUR' }, { language: 'de' })
  await createItem(manager, { name: '=1+1; "Säge"', category: '@Holz', code: '-7', dailyRate: 123_450 })

  const [header, line] = decodeExport(await manager.exportItems()).split('\r\n')

  expect(header).toMatch(/^\ufeffName;Kategorie;Tagespreis;Inventarnummer;Kaution;Menge;Status;/)
  expect(line).toMatch(/^"'=1\+1; ""Säge""";'@Holz;1234,50;'-7;0,00;1;Verfügbar;/)
})

test('applies the filters of the lists', async () => {
  const business = await createTestBusiness(server)
  const { manager } = business
  await createItem(manager, { name: 'Drill', category: 'Tools' })
  await manager.createMembership({ body: { name: 'Walk-in' } })
  await createBooking(business)
  await createConfirmedBooking(business)

  expect(pickColumns(await manager.exportItems({ query: { category: 'Tools' } }), 'Name', 'Daily rate')).toEqual([
    ['Drill', '50.00'],
  ])
  expect(pickColumns(await manager.exportClients({ query: { search: 'carl' } }), 'Name', 'Phone')).toEqual([
    ['Carl Client', "'+1 202 555 0143"],
  ])
  expect(
    pickColumns(await manager.exportBookings({ query: { status: 'confirmed' } }), 'Number', 'Booking subtotal'),
  ).toEqual([['1002', '150.00']])
})

test('exports invoices with credit notes and tax, and payments with reversals and refunds', async () => {
  const business = await createTestBusiness(server)
  const { manager } = business
  const taxRate = await manager.createTaxRate({ body: { name: 'VAT', percent: 20 } })
  await manager.updateBusiness({ body: { defaultTaxRateId: taxRate.id } })
  const { id: bookingId } = await createConfirmedBooking(business)
  const { id: invoiceId } = await createIssuedInvoice(manager, { bookingId })
  const mistake = await manager.createPayment({ body: { invoiceId, amount: 1800, method: 'cash' } })
  await manager.reversePayment({ paymentId: mistake.id, body: { reason: 'Typing error' } })
  const payment = await manager.createPayment({ body: { invoiceId, amount: 18_000, method: 'transfer' } })
  await manager.updateBooking({ bookingId, body: { end: '2131-03-03' } })
  await manager.createCreditNote({ body: { bookingId } })
  await manager.createRefund({ body: { paymentId: payment.id, amount: 6000 } })

  expect(
    pickColumns(await manager.exportInvoices({ query: { sort: '-total' } }), 'Type', 'Net', 'Tax (VAT 20%)', 'Total'),
  ).toEqual([
    ['Invoice', '150.00', '30.00', '180.00'],
    ['Credit note', '-50.00', '-10.00', '-60.00'],
  ])
  expect(pickColumns(await manager.exportPayments({ query: { sort: 'amount' } }), 'Type', 'Status', 'Amount')).toEqual([
    ['Payment', 'Reversed', '18.00'],
    ['Reversal', 'Reversed', '-18.00'],
    ['Payment', 'Succeeded', '180.00'],
    ['Refund', 'Succeeded', '-60.00'],
  ])
  expect(pickColumns(await manager.exportPayments({ query: { method: 'cash' } }), 'Reference')).toEqual([
    [''],
    ['Typing error'],
  ])
})

/** Adds records that are hard to tell apart or to price again. */
const seedBusiness = async (manager: TestMember) => {
  const taxRate = await manager.createTaxRate({ body: { name: 'VAT', percent: 8.875 } })
  await manager.updateBusiness({ body: { pricesIncludeTax: true, requiredDocTypes: [] } })
  await manager.createSeason({ body: { name: 'Spring', start: '2131-03-01', end: '2131-03-31', percent: 25 } })
  const service = await manager.createService({
    body: { name: 'Set-up; on site', price: 1250, per: 'day', taxRateId: taxRate.id },
  })
  const firstVan = await createItem(manager, {
    weeklyRate: 20_000,
    dailyAllowance: 100.5,
    usagePrice: 25,
    taxRateId: taxRate.id,
    attrs: { fuelType: 'gas', odometer: '1.125', roof: 'high' },
  })
  const secondVan = await createItem(manager, {
    dailyRate: 6000,
    monthlyRate: 90_000,
    deposit: 30_000,
    bufferDays: 1,
    description: '- two\n"lines"',
  })
  const chair = await createItem(manager, { name: "'=Chair", code: '007', dailyRate: 150, stockQuantity: 1000 })
  const tent = await createItem(manager, { name: 'Tent', dailyRate: 1, flatRate: 40_000 })
  const [firstClientId, secondClientId, archivedClientId] = await Promise.all(
    [
      { name: 'Jo Lee', phone: '+44 20 7946 0123' },
      { name: 'Jo Lee', dateOfBirth: '1980-02-01', address: 'Kai 1\nKöln' },
      { name: '李明', email: 'li@example.test' },
    ].map(async (body) => {
      const { id } = await manager.createMembership({ body })
      await manager.approveOnboarding({ membershipId: id })
      return id
    }),
  )
  await manager.createMembership({
    body: { name: 'Öz GmbH', email: 'oz@example.test', legalName: 'Öz & Co', taxId: 'DE123' },
  })
  const dates = { start: '2131-03-01', end: '2131-03-10' }
  await manager.createBooking({
    body: {
      ...dates,
      clientId: firstClientId,
      confirm: true,
      discount: { type: 'percent', value: 10 },
      notes: '@gate',
      internalNotes: 'VIP',
      pickupTime: '09:30',
      items: [{ itemId: firstVan.id }, { itemId: chair.id, qty: 120, priceOverride: 999 }],
      services: [{ serviceId: service.id, qty: 2 }],
    },
  })
  await manager.createBooking({
    body: {
      ...dates,
      end: '2131-09-01',
      clientId: secondClientId,
      itemId: secondVan.id,
      billingPeriod: 'month',
      autoRenew: true,
    },
  })
  const { id: bookingId } = await manager.createBooking({
    body: { ...dates, clientId: archivedClientId, itemId: tent.id, confirm: true },
  })
  await manager.startBooking({ bookingId })
  await manager.completeBooking({ bookingId })
  const invoice = await createIssuedInvoice(manager, { bookingId })
  await manager.createPayment({ body: { invoiceId: invoice.id, amount: invoice.total, method: 'cash' } })
  await manager.deleteItem({ itemId: tent.id })
  await manager.deleteMembership({ membershipId: archivedClientId! })
  await manager.updateItem({ itemId: chair.id, body: { name: 'Folding chair', dailyRate: 175, status: 'maintenance' } })
}

// Ids and times of creation are new, and rent that was billed before the import counts as billed elsewhere.
const UNCOMPARED_KEY = /^(id|\w+Id|joinedAt|createdAt|reference|billedThrough|billedAmount)$/

const listRecords = async (manager: TestMember) => {
  const pages = await Promise.all([
    manager.listItems(),
    manager.listMemberships({ query: { role: 'client' } }),
    manager.listBookings(),
    manager.listTaxRates(),
  ])
  return pages.map(({ data }) =>
    data
      .map((record) => JSON.stringify(record, (key, value) => (UNCOMPARED_KEY.test(key) ? undefined : value)))
      .sort()
      .map((text) => JSON.parse(text)),
  )
}

const copyRecords = async (source: TestMember, target: TestMember) => [
  await importFile(target, 'items', await source.exportItems()),
  await importFile(target, 'clients', await source.exportClients()),
  await importFile(target, 'bookings', await source.exportBookings()),
]

test.each<[string, 'de' | 'en']>([
  ['USD', 'en'],
  ['BHD', 'de'],
  ['JPY', 'en'],
])(
  'imports an export in %s and %s into a new business unchanged',
  async (currency, language) => {
    const fields = { currency, industryAddon: 'vehicles' } as const
    const [source, target] = await Promise.all([
      createManager(server, fields, { language }),
      createManager(server, fields),
    ])
    await seedBusiness(source)
    const expectedRecords = await listRecords(source)

    expect(await copyRecords(source, target)).toEqual(Array(3).fill({ createdCount: 3, updatedCount: 0 }))
    expect(await listRecords(target)).toEqual(expectedRecords)
    const [booking] = (await target.listBookings({ query: { status: 'requested' } })).data
    expect(await target.getItem(booking!)).toMatchObject({ dailyRate: 6000 })
    expect(await target.getMembership({ membershipId: booking!.clientId })).toMatchObject({ dateOfBirth: '1980-02-01' })

    for (const manager of [source, target]) {
      const bookings = await manager.listBookings()
      expect(await copyRecords(source, manager)).toEqual(Array(3).fill({ createdCount: 0, updatedCount: 3 }))
      expect(await listRecords(manager)).toEqual(expectedRecords)
      expect(await manager.listBookings()).toEqual(bookings)
    }
  },
  60_000,
)

test('tells booked vehicles of one name apart by their registration', async () => {
  const manager = await createManager(server, { industryAddon: 'vehicles' })
  await createItem(manager, { attrs: { registration: 'AB12 CDE' } })
  await manager.createMembership({ body: { name: 'Ada' } })
  await importFile(manager, 'bookings', 'Client,Reg no,Start,End\nAda,ab12cde,2131-03-01,2131-03-04')

  expect(pickColumns(await manager.exportBookings({ query: {} }), 'Item', 'Registration')).toEqual([
    ['Transit van', 'AB12 CDE'],
  ])
})
