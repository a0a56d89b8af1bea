import { createBooking, createInvoicedBusiness } from '@rentlark/dev/testing'
import { expectAccessible } from '../support/web-actions'
import { expect, test } from '../support/web-test'

test('a manager finds records from the header with the keyboard', async ({ server, openPage }) => {
  const business = await createInvoicedBusiness(server)
  await Promise.all(Array.from({ length: 5 }, () => createBooking(business)))
  const page = await openPage(business.manager)
  const searchButton = page.getByRole('button', { name: 'Search everything' })
  const typeSearch = async (text: string) => {
    await expect(searchButton).toBeVisible()
    await page.keyboard.press('ControlOrMeta+k')
    await expect(page.getByRole('combobox', { name: 'Search everything' })).toBeFocused()
    await page.keyboard.type(text)
  }

  await typeSearch('(202) 555-0143\n')
  await expect(page.getByRole('heading', { level: 1, name: 'Carl Client' })).toBeVisible()

  await typeSearch('inv-1\n')
  await expect(page).toHaveURL(new RegExp(`/invoices/${business.invoiceId}$`))

  await typeSearch('nobody')
  await expect(page.getByText('Nothing found for “nobody”.')).toBeVisible()
  await page.keyboard.press('Escape')

  await typeSearch('carl')
  await expect(page.getByRole('group', { name: 'Bookings' }).getByRole('option')).toHaveCount(6)
  await expectAccessible(page)
  for (const key of ['ArrowUp', 'ArrowUp', 'Enter']) {
    await page.keyboard.press(key)
  }
  await expect(page).toHaveURL(/\/bookings\?search=carl$/)
  await expect(page.getByRole('row', { name: /Carl Client/ })).toHaveCount(6)

  const clientPage = await openPage(business.client)
  await expect(clientPage.getByRole('heading', { level: 1 })).not.toBeEmpty()
  await expect(clientPage.getByRole('button', { name: 'Search everything' })).toBeHidden()
})
