import { createInvoicedBusiness } from '@rentlark/dev/testing'
import { expectAccessible } from '../support/web-actions'
import { expect, NARROW_VIEWPORT, test } from '../support/web-test'

test.use({ hasCardProcessor: false })

test('with no card processor, a client reports a transfer and a manager confirms it', async ({ server, openPage }) => {
  const { manager, client } = await createInvoicedBusiness(server)
  await manager.updateBusiness({ body: { transferInstructions: 'IBAN GB33 BUKB 2020 1555 5555 55' } })
  const page = await openPage(client, { name: 'home' }, { viewport: NARROW_VIEWPORT })
  const unpaidInvoices = page.getByRole('region', { name: 'Unpaid invoices' })

  await page.getByRole('link', { name: 'INV-0001' }).click()
  await page.getByRole('button', { name: 'Pay', exact: true }).click()
  await expect(page.getByRole('group', { name: 'Bank details' })).toContainText('IBAN GB33 BUKB 2020 1555 5555 55')
  await expect(page.getByRole('group', { name: 'Payment reference' })).toContainText('INV-0001')
  await expectAccessible(page)
  await page.getByRole('button', { name: "I've paid" }).click()
  await page.getByRole('dialog').getByRole('button', { name: 'Send' }).click()
  await expect(page.getByText('Transfer of $180.00 waiting for confirmation')).toBeVisible()
  await expect(page.getByText('Issued', { exact: true })).toBeVisible()

  await page.goBack()
  await expect(unpaidInvoices).toContainText('Transfer waiting for confirmation')
  await expect(unpaidInvoices.getByRole('link', { name: 'Pay' })).toBeHidden()
  await page.goForward()

  const managerPage = await openPage(manager)
  await managerPage.getByRole('link', { name: 'Transfers to check' }).click()
  await managerPage.getByRole('region', { name: 'Transfers to check' }).getByRole('button', { name: 'Confirm' }).click()
  await managerPage.getByRole('dialog').getByRole('button', { name: 'Confirm' }).click()
  await expect(managerPage.getByRole('row', { name: /Bank transfer.*Received/ })).toBeVisible()

  await page.reload()
  await expect(page.getByText('Paid', { exact: true })).toBeVisible()
})
