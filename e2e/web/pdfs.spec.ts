import type { Locator } from '@playwright/test'
import { buildRoutePath, type Route } from '@rentlark/contract'
import {
  createBooking,
  createIssuedInvoice,
  createItem,
  createTestBusiness,
  extractPdfText,
} from '@rentlark/dev/testing'
import { addPhotos } from '../support/photos'
import { expect, test } from '../support/web-test'

/** Returns the text of the PDF that `control` opens in a new tab. The viewer hides the body, so it is requested again. */
const openPdf = async (control: Locator): Promise<string> => {
  const page = control.page()
  const [response] = await Promise.all([
    page.context().waitForEvent('response', (candidate) => candidate.headers()['content-type'] === 'application/pdf'),
    control.click(),
  ])
  await page.bringToFront()
  return extractPdfText(await (await page.request.get(response.url())).body())
}

test('a manager sets the logo and tax ID, and opens labels; the client opens the invoice', async ({
  server,
  openPage,
}) => {
  const business = await createTestBusiness(server)
  const { manager, client } = business
  const page = await openPage(manager, { name: 'businessSettings' })
  const openMenuPdf = async (route: Route, name: string): Promise<string> => {
    await page.goto(buildRoutePath(route, manager.business.id))
    await page.getByRole('button', { name: 'More actions', exact: true }).click()
    return openPdf(page.getByRole('menuitem', { name }))
  }
  await page.getByRole('textbox', { name: 'Tax ID' }).fill('12-3456789')
  await addPhotos(page)
  await page.getByRole('button', { name: 'Save' }).click()
  await expect(page.getByText('Saved', { exact: true })).toBeVisible()
  await createItem(manager, { name: 'Drill', category: 'Tools' })
  const { id: bookingId } = await createBooking(business)
  const { id: invoiceId, seller } = await createIssuedInvoice(manager, { bookingId })

  expect(seller.logoKey).not.toBeNull()
  expect(await openMenuPdf({ name: 'items', query: { category: 'Tools' } }, 'Print QR labels')).toBe(
    'Drill Harbour Hire',
  )
  const clientPage = await openPage(client, { name: 'invoice', invoiceId })
  expect(await openPdf(clientPage.getByRole('button', { name: 'Open PDF' }))).toMatch(
    /Tax ID: 12-3456789.*Total \$150\.00/,
  )
})
