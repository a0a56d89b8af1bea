import { createConfirmedBooking, createManager, createTestBusiness, signInUser } from '@rentlark/dev/testing'
import { selectOption } from '../support/web-actions'
import { expect, test } from '../support/web-test'

test('a user saves their profile and preferences, and signs out', async ({ server, openPage }) => {
  const manager = await createManager(server)
  const page = await openPage(manager, { name: 'settings' })
  const loadUser = async () => (await manager.getAccount()).user
  await expect(page.getByRole('region', { name: 'Your businesses' })).toContainText('Harbour Hire')

  await page.getByRole('switch', { name: 'Email notifications' }).uncheck()
  await page.getByRole('textbox', { name: 'Name' }).fill('Maria Novak')
  await page.getByRole('button', { name: 'Save' }).click()
  await expect(page.getByText('Profile saved')).toBeVisible()
  await page.getByRole('radio', { name: 'Deutsch' }).check()

  await expect(page.getByRole('heading', { name: 'Einstellungen' })).toBeVisible()
  expect(await loadUser()).toMatchObject({ displayName: 'Maria Novak', language: 'de', emailNotifications: false })
  await page.getByRole('button', { name: 'Abmelden' }).click()
  await expect(page).toHaveURL(/\/sign-in/)
})

test('deleting an account says what prevents it, and works once that is settled', async ({ server, openPage }) => {
  const business = await createTestBusiness(server)
  const { id: bookingId } = await createConfirmedBooking(business)
  const page = await openPage(business.client, { name: 'settings' })
  const dialog = page.getByRole('dialog')

  await page.getByRole('button', { name: 'Delete account' }).click()
  await dialog.getByRole('textbox', { name: 'Email' }).fill(business.client.user.email)
  await dialog.getByRole('button', { name: 'Delete account' }).click()
  await expect(dialog).toContainText('There is still a current or upcoming booking with Harbour Hire.')

  await business.manager.cancelBooking({ bookingId })
  await dialog.getByRole('button', { name: 'Delete account' }).click()
  await expect(page).toHaveURL(/\/sign-in/)
  await expect(dialog).toBeHidden()
})

test('a manager edits the business section by section, and a change of tab loses no input', async ({
  server,
  openPage,
}) => {
  const manager = await createManager(server)
  const page = await openPage(manager, { name: 'businessSettings' })
  const panel = page.getByRole('tabpanel')
  const saveButton = panel.getByRole('button', { name: 'Save' })
  await panel.getByRole('textbox', { name: 'Business name' }).fill('Quayside Vans')

  await page.getByRole('tab', { name: 'Add-on and checks' }).click()
  await selectOption(panel, 'Industry add-on', /Vehicles/)
  await expect(panel).toContainText('Driving licence')
  await panel.getByRole('combobox', { name: 'Inspection checklist' }).fill('Roof rack')
  await page.keyboard.press('Enter')
  await saveButton.click()

  await page.getByRole('tab', { name: 'Terms' }).click()
  await panel.getByRole('textbox', { name: 'Rental terms' }).fill('No smoking.')
  await saveButton.click()
  await page.getByRole('button', { name: 'Publish' }).click()

  await page.getByRole('tab', { name: 'Details' }).click()
  await saveButton.click()
  await expect(page.getByRole('button', { name: /Quayside Vans/ })).toBeVisible()
  await expect
    .poll(() => manager.getBusiness())
    .toMatchObject({
      industryAddon: 'vehicles',
      requiredDocTypes: ['driving_licence'],
      checklist: expect.arrayContaining(['tyres', 'Roof rack']),
      terms: 'No smoking.',
      termsVersion: 2,
    })
})

test('a manager leaves a business that has another manager', async ({ server, openPage }) => {
  const manager = await createManager(server)
  const otherManager = await signInUser(server)
  const { code } = await manager.createInvite({
    body: { name: 'Noor Colleague', email: otherManager.user.email, role: 'manager' },
  })
  await otherManager.redeemInvite({ body: { code } })
  const page = await openPage(manager, { name: 'businessSettings', query: { section: 'team' } })

  await page.getByRole('button', { name: 'More actions for Maria Manager' }).click()
  await page.getByRole('menuitem', { name: 'Leave' }).click()
  await page.getByRole('dialog').getByRole('button', { name: 'Leave' }).click()

  await expect(page.getByRole('heading', { name: 'Welcome to Rentlark' })).toBeVisible()
})
