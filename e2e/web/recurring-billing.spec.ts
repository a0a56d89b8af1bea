import { createItem, createTestBusiness } from '@rentlark/dev/testing'
import { expect, test as webTest } from '../support/web-test'

// Overriding a worker fixture gives this file a worker, and so a server and a clock, of its own.
const test = webTest.extend({ server: [({ server }, use) => use(server), { scope: 'worker' }] })

test('a flat that is let monthly is invoiced once per period, and an early end makes a credit note', async ({
  server,
  openPage,
}) => {
  const runJobAt = async (instant: string): Promise<void> => {
    server.clock.setTime(instant)
    await server.runJob('billRecurringBookings')
  }
  server.clock.setTime('2131-01-31T08:00:00Z')
  const { manager, client } = await createTestBusiness(server)
  const flat = await createItem(manager, { name: 'Flat 2B', category: 'Flats', monthlyRate: 120_000 })
  const page = await openPage(manager, {
    name: 'newBooking',
    query: { clientId: client.membershipId, itemId: flat.id, start: '2131-01-31', end: '2132-01-31' },
  })
  const invoices = page.getByRole('region', { name: /^Invoices/ }).getByRole('listitem')
  const dialog = page.getByRole('dialog')

  await page.getByRole('button', { name: 'Recurring billing' }).click()
  await page.getByText('Monthly', { exact: true }).click()
  await expect(page.getByText('12 months × $1,200.00')).toBeVisible()
  await expect(page.getByRole('region', { name: 'Billing schedule' })).toContainText(/12 invoices.*\$1,200\.00 each/)
  await page.getByRole('button', { name: 'Save and confirm' }).click()
  await expect(page.getByRole('heading', { name: /^Booking #/ })).toBeVisible()
  const bookingId = page.url().split('/').at(-1)!
  await manager.startBooking({ bookingId })

  await runJobAt('2131-01-31T09:00:00Z')
  await runJobAt('2131-01-31T21:00:00Z')
  await runJobAt('2131-02-27T09:00:00Z')
  await page.reload()
  await expect(invoices).toHaveText([/INV-0001.*\$1,200\.00/])
  await runJobAt('2131-03-07T09:00:00Z')
  await runJobAt('2131-03-10T09:00:00Z')
  await page.reload()
  await expect(invoices).toHaveText([/INV-0002.*\$1,200\.00/, /INV-0001.*\$1,200\.00/])
  await expect(page.getByText(/Next invoice on (31 Mar|Mar 31,) 2131/)).toBeVisible()

  await page.getByRole('button', { name: 'Complete', exact: true }).click()
  await dialog.getByText('The days used').click()
  await dialog.getByRole('button', { name: 'Complete' }).click()
  await page.getByRole('button', { name: 'Create credit note' }).first().click()
  await dialog.getByRole('button', { name: 'Issue' }).click()
  await expect(page.getByRole('heading', { name: /CN-0001/ })).toBeVisible()

  await runJobAt('2131-04-01T09:00:00Z')
  await page.goBack()
  await expect(invoices).toHaveText([/CN-0001.*\$700\.00/, /INV-0002/, /INV-0001/])
  await expect(page.getByRole('row', { name: 'Subtotal' })).toHaveText('Subtotal$1,700.00')
})
