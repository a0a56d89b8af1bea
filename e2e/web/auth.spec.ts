import type { Page } from '@playwright/test'
import { createManager, createTestEmail } from '@rentlark/dev/testing'
import { addPhotos } from '../support/photos'
import { createVehicleBooking, listIncidentPhotos } from '../support/reports'
import { expectAccessible } from '../support/web-actions'
import { requestEmailCode, signInWithEmailCode, submitEmailCode, takeEmailCode } from '../support/web-sign-in'
import { expect, NARROW_VIEWPORT, test } from '../support/web-test'

const signInWithProvider = async (page: Page, email: string, { isVerified = true } = {}): Promise<void> => {
  await page.getByRole('button', { name: 'Continue with Test accounts' }).click()
  await page.getByLabel('Name').fill('Priya Patel')
  await page.getByLabel('Email', { exact: true }).fill(email)
  await page.getByLabel('Report the address as unverified').setChecked(!isVerified)
  await page.getByRole('button', { name: 'Sign in' }).click()
}

test('signs in with an email code after a wrong address, a wrong code and a reload', async ({ server, page }) => {
  const email = createTestEmail()
  await page.setViewportSize(NARROW_VIEWPORT)
  await page.goto('/')
  await requestEmailCode(page, 'priya')
  await expect(page.getByLabel('Email address')).toHaveAccessibleDescription(/^Enter an email address/)
  await expectAccessible(page)
  await requestEmailCode(page, createTestEmail())
  await page.getByRole('button', { name: 'Use another address' }).click()
  await requestEmailCode(page, ` ${email.toUpperCase()} `)
  await expect(page.getByText(`Enter the 8-digit code that we sent to ${email}.`)).toBeVisible()
  const firstCode = await takeEmailCode(server, email)

  await page.reload()
  await submitEmailCode(page, '123')
  await expect(page.getByLabel('Sign-in code')).toHaveAccessibleDescription('Enter the 8 digits from the email.')
  await submitEmailCode(
    page,
    firstCode.replace(/\d/, (digit) => (digit === '0' ? '1' : '0')),
  )
  await expect(page.getByLabel('Sign-in code')).toHaveAccessibleDescription(/^That code is wrong/)
  await page.getByRole('button', { name: 'Send a new code' }).click()
  await expect(page.getByText('A new code is on its way')).toBeVisible()
  await submitEmailCode(page, await takeEmailCode(server, email))

  await expect(page).toHaveTitle('Welcome to Rentlark · Rentlark')
  await page.getByRole('button', { name: 'Sign out' }).click()
  await expect(page).toHaveURL('/sign-in')
  expect(await page.context().cookies()).toEqual([])
})

test('gives a new account the language that was chosen while signed out', async ({ server, page }) => {
  const email = createTestEmail()
  await page.goto('/sign-in')
  await page.getByLabel('Email address').fill(email)
  await page.getByRole('button', { name: 'Deutsch' }).click()
  await page.getByRole('button', { name: 'Code per E-Mail senden' }).click()
  await page.getByLabel('Anmeldecode').fill(await takeEmailCode(server, email))
  await page.keyboard.press('Enter')

  await expect(page.getByRole('heading', { name: 'Willkommen bei Rentlark' })).toBeVisible()
  await expect(page.locator('html')).toHaveAttribute('lang', 'de')
})

test('signs in with the provider after a cancelled attempt, and opens the requested URL', async ({ server, page }) => {
  const { user, business } = await createManager(server)
  const requestedUrl = `/b/${business.id}/services?per=day`
  await page.goto(requestedUrl)
  await page.getByRole('button', { name: 'Continue with Test accounts' }).click()
  await page.getByRole('button', { name: 'Cancel' }).click()
  await expect(page.getByText('The sign-in was cancelled.')).toBeVisible()
  await page.getByRole('button', { name: 'Back to sign-in' }).click()

  await signInWithProvider(page, user.email)

  await expect(page.getByRole('heading', { name: 'Services' })).toBeVisible()
  await expect(page).toHaveURL(requestedUrl)
})

test('asks for an email code when the provider has not verified the address', async ({ server, page }) => {
  const { user } = await createManager(server)
  await page.goto('/')
  await signInWithProvider(page, user.email, { isVerified: false })
  await expect(page.getByRole('heading', { name: 'Check your email' })).toBeVisible()

  await submitEmailCode(page, await takeEmailCode(server, user.email))

  await expect(page.getByRole('button', { name: 'Switch business: Harbour Hire' })).toBeVisible()
})

test('stays on its origin after a sign-in from a path that names a host, and shows markup as text', async ({
  server,
  page,
}) => {
  const name = '<img src=x> <b>Hire</b>'
  const { user } = await createManager(server, { name })
  const requestedUrl = `${server.url}//localhost:${server.config.port}/`
  await page.goto(requestedUrl)

  await signInWithProvider(page, user.email)

  await expect(page.getByRole('button', { name: /^Switch business/ })).toContainText(name)
  expect(new URL(page.url()).origin).toBe(server.url)
})

test('refuses a callback that this browser did not start', async ({ page }) => {
  await page.goto('/sign-in/callback?code=unknown')
  await expect(page.getByRole('alert')).toHaveText(/^This sign-in has expired/)
})

test('shows a retry message on Sign-in until the server is reachable', async ({ page }) => {
  await page.route('**/api/**', (route) => route.abort())
  await page.goto('/')
  await expect(page.getByRole('alert')).toContainText('Rentlark cannot be reached.')

  await page.getByRole('button', { name: 'Retry' }).click()
  await page.unrouteAll({ behavior: 'wait' })

  await expect(page.getByRole('button', { name: 'Continue with Test accounts' })).toBeVisible()
  await expect(page.getByRole('alert')).toBeHidden()
})

test('returns to Sign-in after a 401, and then to the page that was open', async ({ server, openPage }) => {
  const manager = await createManager(server)
  const page = await openPage(manager, { name: 'services' })
  await expect(page.getByText('Offer extras')).toBeVisible()

  await manager.deleteSession()
  await page.getByRole('searchbox').fill('seat')
  await expect(page).toHaveURL('/sign-in')

  await signInWithEmailCode(page, server, manager.user.email)
  await expect(page.getByRole('searchbox')).toHaveValue('seat')
})

test('keeps the text and the photo of a form across a 401 and a provider sign-in', async ({ server, openPage }) => {
  const { manager, client, bookingId } = await createVehicleBooking(server)
  const page = await openPage(client, { name: 'newIncident', query: { bookingId } })
  const description = page.getByRole('textbox', { name: 'What happened?' })
  await description.fill('Dent in the rear door')
  await addPhotos(page)

  await client.deleteSession()
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')))
  await expect(page.getByRole('alert')).toContainText('What you typed is kept')
  await signInWithProvider(page, client.user.email)

  await expect(description).toHaveValue('Dent in the rear door')
  await page.getByRole('button', { name: 'Send report' }).click()
  await expect.poll(() => listIncidentPhotos(manager)).toEqual([['320x240']])
})
