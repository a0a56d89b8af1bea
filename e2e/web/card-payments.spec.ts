import type { Page } from '@playwright/test'
import { createInvoicedBusiness } from '@rentlark/dev/testing'
import { expectAccessible } from '../support/web-actions'
import { expect, NARROW_VIEWPORT, test } from '../support/web-test'

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true })

test('acceptance check 6: a card payment of 180.00 pays the invoice, and the manager sees it', async ({
  server,
  openPage,
}) => {
  const { manager, client, invoiceId } = await createInvoicedBusiness(server)
  const page = await openPage(client, { name: 'invoice', invoiceId }, { viewport: NARROW_VIEWPORT })

  await getButton(page, 'Pay').dblclick()
  await getButton(page, 'Pay now').click()

  await expect(page.getByRole('heading', { name: 'Receipt' })).toBeVisible()
  await expect(page.getByText('$180.00')).toBeVisible()
  await page.getByRole('link', { name: 'INV-0001' }).click()
  await expect(page.getByText('Paid', { exact: true })).toBeVisible()
  await expect(page.getByRole('row', { name: 'Balance $0.00' })).toBeVisible()

  const managerPage = await openPage(manager, { name: 'payments' })
  await expect(managerPage.getByRole('row', { name: /INV-0001/ })).toHaveText([
    /Carl Client.*Card.*Received.*\$180\.00/,
  ])
})

test('acceptance check 7: a declined card shows an error, and the invoice stays issued', async ({
  server,
  openPage,
}) => {
  const { client, invoice, invoiceId } = await createInvoicedBusiness(server)
  const page = await openPage(client, { name: 'invoice', invoiceId }, { viewport: NARROW_VIEWPORT })

  await getButton(page, 'Pay').click()
  await getButton(page, 'Decline').click()

  await expect(page.getByRole('alert').getByText('The card was declined')).toBeVisible()
  await expect(page.getByText('Issued', { exact: true })).toBeVisible()
  await expect(getButton(page, 'Pay')).toBeEnabled()
  await expectAccessible(page)
  expect(await client.getInvoice({ invoiceId })).toEqual(invoice)

  await page.context().setOffline(true)
  await expect(getButton(page, 'Pay')).toBeDisabled()
  await expect(getButton(page, 'Pay')).toHaveAccessibleDescription('Not available while offline.')
})

test('Back cancels a checkout, and a late success of the next one shows its receipt', async ({ server, openPage }) => {
  const { manager, invoiceId } = await createInvoicedBusiness(server, 5004, { currency: 'JPY' })
  const page = await openPage(manager, { name: 'invoice', invoiceId })
  // This processor also isolates its page from the window that opened it.
  await page.route('**/checkouts/*', async (route) => {
    const response = await route.fetch({ maxRedirects: 0 })
    await route.fulfill({ response, headers: { ...response.headers(), 'cross-origin-opener-policy': 'same-origin' } })
  })

  await getButton(page, 'Take card payment').click()
  await expect(getButton(page, 'Pay now')).toBeVisible()
  await page.goBack()
  await expect(page.getByText('The payment was cancelled')).toBeVisible()

  await getButton(page, 'Take card payment').click()
  await getButton(page, 'Pay now').click()
  await expect(page.getByRole('heading', { name: 'Payment received' })).toBeVisible()
  await expect(page.getByText('¥5,004')).toBeVisible()
  expect((await manager.listPayments({ query: {} })).data.map(({ checkoutStatus }) => checkoutStatus)).toEqual([
    'succeeded',
    'cancelled',
  ])
})
