import type { Page } from '@playwright/test'
import { createManager, createTestEmail, signInUser } from '@rentlark/dev/testing'
import { confirmFirstBooking } from '../support/first-booking'
import { expectAccessible } from '../support/web-actions'
import { signInWithEmailCode } from '../support/web-sign-in'
import { expect, NARROW_VIEWPORT, test } from '../support/web-test'

const enterInviteCode = async (page: Page, code: string): Promise<void> => {
  await page.getByRole('main').getByRole('link', { name: 'Enter invite code' }).click()
  await page.getByLabel('Invite code').fill(code)
  await page.getByRole('button', { name: 'Accept invite' }).click()
}

test('acceptance check 1: a new business opens its dashboard with zero counts and hints', async ({
  server,
  openPage,
}) => {
  const user = await signInUser(server)
  const page = await openPage(user, undefined, { timezoneId: 'Asia/Calcutta' })
  await page.getByRole('main').getByRole('link', { name: 'Create business' }).click()
  await expect(page.getByRole('combobox', { name: 'Time zone' })).toHaveValue('Asia/Kolkata')
  await expect(page.getByRole('combobox', { name: 'Currency' })).toHaveValue('INR – Indian rupee')

  await page.getByLabel('Business name').fill('A')
  await page.getByRole('button', { name: 'Create business' }).click()
  await expect(page.getByLabel('Business name')).toHaveAccessibleDescription('Use at least 2 characters.')
  await expectAccessible(page)
  await page.getByLabel('Business name').fill('Alpine Vans')
  await page.getByLabel('Your name').fill('Olga Owner')
  await page.getByRole('combobox', { name: 'Currency' }).fill('swiss')
  await page.getByRole('option', { name: 'CHF' }).click()
  await page.getByRole('combobox', { name: 'Time zone' }).fill('munich')
  await page.getByRole('option', { name: 'Europe/Berlin' }).click()
  await page.getByRole('radio', { name: 'Vehicles' }).check()
  await page.getByRole('button', { name: 'Create business' }).click()

  await expect(page).toHaveTitle('Dashboard · Alpine Vans · Rentlark')
  for (const name of ['Pickups today', 'Returns today', 'Overdue invoices', 'Pending documents', 'Open incidents']) {
    await expect(page.getByRole('link', { name }).getByText('0', { exact: true })).toBeVisible()
  }
  await expect(page.getByText('No pickups are due.')).toBeVisible()
  await expect(page.getByText('Add your first item')).toBeVisible()
  const { businessId } = (await user.getAccount()).memberships[0]!
  expect(await user.getBusiness({ businessId })).toMatchObject({
    currency: 'CHF',
    timeZone: 'Europe/Berlin',
    industryAddon: 'vehicles',
  })
  expect((await user.getAccount()).user.displayName).toBe('Olga Owner')

  await confirmFirstBooking(page)
})

test('acceptance check 2: an invite code makes a second account an invited client', async ({ server, openPage }) => {
  const manager = await createManager(server)
  const { code } = await manager.createInvite({ body: { name: 'Carl Client', email: createTestEmail() } })
  const user = await signInUser(server)
  const page = await openPage(user, undefined, { viewport: NARROW_VIEWPORT })

  await enterInviteCode(page, `${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase())

  await expect(page.getByRole('heading', { name: 'Onboarding', exact: true })).toBeVisible()
  expect((await user.getAccount()).memberships).toMatchObject([
    { businessName: 'Harbour Hire', role: 'client', onboarding: 'invited' },
  ])
})

test('acceptance check 3: a code that was used through its share link is no longer valid', async ({
  server,
  page,
  openPage,
}) => {
  const manager = await createManager(server)
  const { code, shareUrl, email } = await manager.createInvite({ body: { name: 'Carl', email: createTestEmail() } })
  await page.goto(shareUrl)
  await signInWithEmailCode(page, server, email)
  await expect(page.getByLabel('Invite code')).toHaveValue(code)
  expect((await manager.listInvites()).data).toMatchObject([{ status: 'open' }])
  await page.getByRole('button', { name: 'Accept invite' }).click()
  await expect(page).toHaveURL(`/b/${manager.business.id}/onboarding`)

  const secondPage = await openPage(await signInUser(server))
  await enterInviteCode(secondPage, code)

  await expect(secondPage.getByLabel('Invite code')).toHaveAccessibleDescription('Invite no longer valid')
})
