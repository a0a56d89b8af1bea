import { buildRoutePath } from '@rentlark/contract'
import { createBooking } from '@rentlark/dev/testing'
import { createRentedVan } from '../support/item-page'
import { fillDate } from '../support/web-actions'
import { signInWithEmailCode } from '../support/web-sign-in'
import { expect, NARROW_VIEWPORT, test } from '../support/web-test'

test('an expired certificate shows in Compliance and warns at Confirm, until it is renewed', async ({
  server,
  openPage,
}) => {
  const business = await createRentedVan(server)
  await createBooking(business)
  const page = await openPage(business.manager, { name: 'item', itemId: business.itemId })
  const dialog = page.getByRole('dialog')
  await expect(page.getByRole('region', { name: 'Current booking' })).toContainText('#1001')
  await expect(page.getByRole('region', { name: 'Meter readings' })).toContainText('50,400')

  await page.getByRole('button', { name: 'Add certificate' }).click()
  await fillDate(dialog, 'Valid until', '2020-05-04')
  await dialog.getByRole('button', { name: 'Save' }).click()
  await expect(page.getByRole('region', { name: 'Certificates and service' })).toContainText('Expired on May 4, 2020')

  await page.getByRole('region', { name: 'Next bookings' }).getByRole('link').click()
  await page.getByRole('button', { name: 'Confirm' }).click()
  await expect(dialog).toContainText('Transit van · AB12 CDE: Insurance · Expired on May 4, 2020')
  await dialog.getByRole('button', { name: 'Cancel' }).click()
  await page.getByRole('button', { name: 'Confirm', exact: true }).click()
  await dialog.getByRole('button', { name: 'Confirm anyway' }).click()
  await expect(page.getByText('Booking confirmed').first()).toBeVisible()

  await page.getByRole('link', { name: 'Dashboard' }).click()
  await page.getByRole('link', { name: 'Certificates and service due' }).click()
  await expect(page.getByRole('row', { name: 'Transit van' })).toContainText('Expired')
  await page.getByRole('button', { name: 'More actions for Transit van' }).click()
  await page.getByRole('menuitem', { name: 'Renew' }).click()
  await fillDate(dialog, 'Valid until', '2132-05-04')
  await dialog.getByRole('button', { name: 'Renew' }).click()
  await expect(page.getByText('No certificate or service is overdue')).toBeVisible()

  await page.getByRole('tab', { name: 'Clients' }).click()
  await expect(page.getByText('No document is missing')).toBeVisible()
  await expect(page.getByRole('tab', { name: 'Clients' })).toBeFocused()
})

test("a client who opens a label's link signs in, and reports on their current booking", async ({ server, page }) => {
  const { client, itemId, bookingId } = await createRentedVan(server)
  await page.setViewportSize(NARROW_VIEWPORT)
  await page.goto(buildRoutePath({ name: 'item', itemId }, client.business.id))
  await signInWithEmailCode(page, server, client.user.email)
  const reportLink = page
    .getByRole('region', { name: 'Your current booking' })
    .getByRole('link', { name: 'Report incident' })
  await expect(reportLink).toBeInViewport()

  await reportLink.click()

  await expect(page).toHaveURL(new RegExp(`incidents/new\\?bookingId=${bookingId}&itemId=${itemId}$`))
})
