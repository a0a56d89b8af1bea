import type { Page } from '@playwright/test'
import { createItem, createManager, createTestEmail } from '@rentlark/dev/testing'
import { addPhotos } from '../support/photos'
import { clickButton, clickLink, expectAccessible, fillDate, openMailLink } from '../support/web-actions'
import { signInWithEmailCode } from '../support/web-sign-in'
import { expect, NARROW_VIEWPORT, test } from '../support/web-test'

const rejectWithReason = async (page: Page, reason: string) => {
  await clickButton(page, 'Reject')
  const dialog = page.getByRole('dialog')
  await dialog.getByRole('textbox').fill(reason)
  await dialog.getByRole('button', { name: 'Reject' }).click()
  await expect(dialog).toBeHidden()
}

/** Completes onboarding from its documents step. */
const submitLicence = async (page: Page) => {
  await expect(page.getByText('Upload the required documents first.')).toBeVisible()
  await clickLink(page, 'Upload')
  await fillDate(page, 'Expiry date', '2140-06-30')
  await addPhotos(page, 2)
  await expectAccessible(page)
  await clickButton(page, 'Upload')
  await expect(page.getByText('Awaiting review')).toBeVisible()
  await clickButton(page, 'Continue')
  await page.getByRole('checkbox', { name: 'I have read and accept the terms' }).check()
  await clickButton(page, 'Submit for review')
  await expect(page.getByText('Submitted for review')).toBeVisible()
}

test('a Vehicles client goes from the invite email to a booking, a change, a damage report and an inspection', async ({
  server,
  page,
  openPage,
}) => {
  test.slow()
  const email = createTestEmail()
  const manager = await createManager(server, { industryAddon: 'vehicles' })
  const item = await createItem(manager)
  const managerPage = await openPage(manager)
  await page.setViewportSize(NARROW_VIEWPORT)

  await test.step('the client accepts the invite and submits onboarding', async () => {
    await manager.createInvite({ body: { name: 'Nora Novak', email } })
    await openMailLink(page, server, email, /Your invite/)
    await signInWithEmailCode(page, server, email)
    await clickButton(page, 'Accept invite')
    await page.getByLabel('Legal name').fill('Eleonora Novak')
    await fillDate(page, 'Date of birth', '1990-04-12')
    await page.getByLabel('Address').fill('12 Quay Street, Bristol')
    await clickButton(page, 'Continue')
    await submitLicence(page)
  })

  await test.step('the manager rejects the licence and the onboarding', async () => {
    await openMailLink(managerPage, server, manager.user.email, /Driving licence to review/)
    await expect(managerPage.getByRole('region', { name: 'Client' })).toContainText('Eleonora Novak')
    await rejectWithReason(managerPage, 'The photo is blurred.')
    await expect(managerPage.getByRole('heading', { name: 'Nora Novak' })).toBeVisible()
    await rejectWithReason(managerPage, 'We need a readable licence.')
  })

  await test.step('the client reads both reasons and resubmits', async () => {
    await openMailLink(page, server, email, /Onboarding needs changes/)
    await expect(page.getByRole('alert')).toContainText('We need a readable licence.')
    await clickButton(page, 'Continue')
    await expect(page.getByText('The photo is blurred.')).toBeVisible()
    await submitLicence(page)
  })

  await test.step('the manager approves both', async () => {
    await openMailLink(managerPage, server, manager.user.email, /Driving licence to review/)
    await expect(managerPage.getByRole('checkbox', { name: 'Also approve the onboarding of Nora Novak' })).toBeChecked()
    await clickButton(managerPage, 'Approve')
    await expect(managerPage.getByRole('link', { name: 'New booking' })).toBeVisible()
  })

  await test.step('the client requests a booking, and the manager confirms it', async () => {
    await openMailLink(page, server, email, /Onboarding approved/)
    await clickLink(page, 'Browse items')
    await clickLink(page, 'Request booking')
    await expect(page.getByRole('heading', { name: 'Request booking' })).toBeVisible()
    await fillDate(page, 'Start date', '2131-03-01')
    await fillDate(page, 'End date', '2131-03-04')
    await clickButton(page, 'Send request')
    await openMailLink(managerPage, server, manager.user.email, /Booking #1001 requested/)
    await clickButton(managerPage, 'Confirm')
  })

  await test.step('the client requests new dates, and the manager approves them', async () => {
    await openMailLink(page, server, email, /Booking #1001 confirmed/)
    await clickLink(page, 'Request a change')
    await fillDate(page, 'End date', '2131-03-06')
    await clickButton(page, 'Send request')
    await openMailLink(managerPage, server, manager.user.email, /Change requested/)
    await clickButton(managerPage, 'Approve change')
    await openMailLink(page, server, email, /Change to booking #1001 approved/)
    await expect(page.getByRole('region', { name: 'Price' })).toContainText('$250.00')
  })

  await test.step('the client reports damage and sends an inspection', async () => {
    await clickLink(page, 'Report incident')
    await page.getByLabel('What happened?').fill('A stone chipped the windscreen.')
    await addPhotos(page)
    await clickButton(page, 'Send report')
    await expect(page.getByRole('heading', { name: 'Damage report' })).toBeVisible()
    await page.goBack()
    await clickLink(page, 'New inspection')
    await clickButton(page, 'Mark all OK')
    await page.getByLabel('Odometer').fill('48200')
    await clickButton(page, 'Send report')
    await expect(page.getByText('No issues')).toBeVisible()
  })

  await openMailLink(managerPage, server, manager.user.email, /Incident reported/)
  await expect(managerPage.getByText('A stone chipped the windscreen.')).toBeVisible()
  expect((await manager.getItem({ itemId: item.id })).attrs).toEqual({ odometer: '48200' })
})
