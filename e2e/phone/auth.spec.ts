import type { Page } from '@playwright/test'
import { createManager, createTestEmail, signInUser } from '@rentlark/dev/testing'
import { confirmFirstBooking } from '../support/first-booking'
import { getText, openDrawerEntry, restartApp, selectOption } from '../support/phone-actions'
import { expect, test } from '../support/phone-test'
import { requestEmailCode, signInWithEmailCode, submitEmailCode, takeEmailCode } from '../support/web-sign-in'

const openProviderPage = async (page: Page): Promise<Page> => {
  const popup = page.waitForEvent('popup')
  await page.getByRole('button', { name: 'Continue with Test accounts' }).click()
  return popup
}

const submitInviteCode = async (page: Page, code: string): Promise<void> => {
  await page.getByRole('textbox', { name: 'Invite code' }).fill(code)
  await page.getByRole('button', { name: 'Accept invite' }).click()
}

test('signs in with an email code after a wrong one, and stays signed in until sign-out', async ({ server, page }) => {
  const email = createTestEmail()
  await page.goto('/')
  await requestEmailCode(page, email)
  const code = await takeEmailCode(server, email)
  await submitEmailCode(page, code === '00000000' ? '11111111' : '00000000')
  await expect(page.getByRole('alert')).toHaveText(/^That code is wrong/)
  await submitEmailCode(page, code)
  await expect(getText(page, `Signed in as ${email}`)).toBeVisible()

  await restartApp(page)
  await page.getByRole('button', { name: 'Sign out' }).click()
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible()
  await restartApp(page)
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible()
})

test('signs in with the provider after a cancelled attempt', async ({ server, page }) => {
  const { user } = await createManager(server)
  await page.goto('/')
  await (await openProviderPage(page)).getByRole('button', { name: 'Cancel' }).click()
  await expect(page.getByRole('alert')).toContainText('The sign-in was cancelled.')
  await page.getByRole('button', { name: 'Back to sign-in' }).click()

  const providerPage = await openProviderPage(page)
  await providerPage.getByLabel('Name').fill('Maria Manager')
  await providerPage.getByLabel('Email', { exact: true }).fill(user.email)
  await providerPage.getByRole('button', { name: 'Sign in' }).click()

  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible()
})

test('shows a retry message while the server is unreachable', async ({ page }) => {
  await page.route('**/api/**', (route) => route.abort())
  await page.goto('/')
  await expect(page.getByRole('alert')).toContainText('Rentlark cannot be reached.')

  await page.route('**/api/server-info', (route) => route.continue())
  await page.getByRole('button', { name: 'Retry' }).click()

  await expect(page.getByRole('button', { name: 'Continue with Test accounts' })).toBeVisible()
})

test('returns to Sign-in after a 401, and deletes the token and the cache', async ({ server, openPage }) => {
  const manager = await createManager(server)
  const page = await openPage(manager, { name: 'services' })
  const listPrivateKeys = () => page.evaluate(() => Object.keys(localStorage).filter((key) => /token|cache/.test(key)))
  await expect.poll(listPrivateKeys).toHaveLength(2)
  await expect(getText(page, 'Offer extras')).toBeVisible()

  await manager.deleteSession()
  await page.getByRole('searchbox').fill('seat')

  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible()
  await expect.poll(listPrivateKeys).toEqual([])
})

test('returns to the same form, with its text, after a 401 and a new sign-in', async ({ server, openPage }) => {
  const manager = await createManager(server)
  const page = await openPage(manager, { name: 'newClient' })
  const nameInput = page.getByRole('textbox', { name: 'Name', exact: true })
  await nameInput.fill('Nina Newcomer')

  await manager.deleteSession()
  await page.getByRole('button', { name: 'Save' }).click()
  await expect(page.getByRole('alert')).toContainText('What you typed is kept')
  await signInWithEmailCode(page, server, manager.user.email)

  await expect(nameInput).toHaveValue('Nina Newcomer')
})

test('acceptance check 1: a new business opens the dashboard with zero counts and hints', async ({
  server,
  openPage,
}) => {
  const user = await signInUser(server)
  const page = await openPage(user)
  await page.getByRole('link', { name: 'Create business' }).click()
  await page.getByRole('textbox', { name: 'Business name' }).fill('Alpine Hire')
  await selectOption(page, 'Currency', 'CHF', 'swiss')
  await selectOption(page, 'Time zone', 'Europe/Zurich', 'zürich')
  await page.getByRole('radio', { name: 'Vehicles' }).click()
  await page.getByRole('button', { name: 'Create business' }).click()

  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible()
  for (const label of ['Pickups today', 'Returns today', 'Overdue invoices', 'Pending documents', 'Open incidents']) {
    await expect(page.getByRole('link', { name: label })).toHaveText(/^\D*0\D*$/)
  }
  await expect(getText(page, 'Add your first item')).toBeVisible()
  await expect(getText(page, 'No pickups are due.')).toBeVisible()
  const [membership] = (await user.getAccount()).memberships
  expect(await user.getBusiness({ businessId: membership!.businessId })).toMatchObject({
    name: 'Alpine Hire',
    currency: 'CHF',
    timeZone: 'Europe/Zurich',
    industryAddon: 'vehicles',
  })

  await confirmFirstBooking(page)
})

test('acceptance check 2: an invite code makes an invited client, who sees onboarding', async ({
  server,
  openPage,
}) => {
  const manager = await createManager(server)
  const managerPage = await openPage(manager, { name: 'newInvite' })
  await managerPage.getByRole('textbox', { name: 'Name' }).fill('Priya Patel')
  await managerPage.getByRole('textbox', { name: 'Email' }).fill(createTestEmail())
  await managerPage.getByRole('button', { name: 'Send invite' }).click()
  const code = await getText(managerPage, /^[A-Z\d]{4}[ -]?[A-Z\d]{4}$/).innerText()

  const user = await signInUser(server)
  const page = await openPage(user)
  await page.getByRole('link', { name: 'Enter invite code' }).click()
  await submitInviteCode(page, code.toLowerCase())

  await expect(page.getByRole('textbox', { name: 'Legal name' })).toBeVisible()
  expect((await user.getAccount()).memberships).toMatchObject([{ role: 'client', onboarding: 'invited' }])
})

test('acceptance check 3: a code that an invite link has used is no longer valid', async ({
  server,
  page,
  openPage,
}) => {
  const manager = await createManager(server)
  const { code, email } = await manager.createInvite({ body: { name: 'Priya Patel', email: createTestEmail() } })
  await page.goto(`/invite/${code}?server=${encodeURIComponent(server.url)}`)
  await expect(page.getByRole('alert')).toContainText('Sign in to accept your invite.')
  await signInWithEmailCode(page, server, email)
  await expect(page.getByRole('textbox', { name: 'Invite code' })).toHaveValue(code)
  await page.getByRole('button', { name: 'Accept invite' }).click()
  await expect(page.getByRole('textbox', { name: 'Legal name' })).toBeVisible()

  const otherPage = await openPage(await createManager(server))
  await openDrawerEntry(otherPage, 'Enter invite code')
  await submitInviteCode(otherPage, code)

  await expect(otherPage.getByRole('alert')).toHaveText('Invite no longer valid')
})
