import { createClient, createManager, createTestEmail, startTestServer, type TestServer } from '@rentlark/dev/testing'
import { getText, openDrawerEntry, restartApp } from '../support/phone-actions'
import { expect, test as phoneTest } from '../support/phone-test'
import { signInWithEmailCode } from '../support/web-sign-in'

const test = phoneTest.extend<{ otherServer: TestServer }>({
  otherServer: async ({ appUrl }, use) => {
    const server = await startTestServer({ config: { allowedOrigins: [appUrl] } })
    await use(server)
    await server.stop()
  },
})

test('switches between businesses and roles, and restarts in the last one', async ({ server, openPage }) => {
  const manager = await createManager(server, { name: 'Alpine Hire' })
  const { business } = await createClient(server, await createManager(server, { name: 'Bay Boats' }), {
    email: manager.user.email,
  })
  const page = await openPage(manager, { name: 'services' })
  const drawer = page.getByRole('navigation')

  await expect(page.getByRole('heading', { name: 'Services' })).toBeVisible()
  await page.getByRole('button', { name: 'Menu' }).click()
  await drawer.getByRole('button', { name: 'Switch business: Alpine Hire' }).click()
  await drawer.getByRole('button', { name: 'Bay Boats Client' }).click()
  await expect(drawer).toBeHidden()
  await expect
    .poll(() => page.evaluate(() => Object.values(localStorage).join()))
    .toContain(`"activeBusinessId":"${business.id}"`)

  await restartApp(page)
  await page.getByRole('button', { name: 'Menu' }).click()
  await expect(drawer.getByRole('button')).toContainText([
    'Bay Boats',
    'Home',
    'Browse',
    'Bookings',
    'Invoices',
    'Documents',
    'Incidents',
    'Inspections',
    'Create business',
    'Enter invite code',
    'Settings',
  ])
  await expect(drawer.getByRole('button', { name: 'Services' })).toBeHidden()
})

test('refuses a link to a screen of another role or another business, and leads back', async ({ server, openPage }) => {
  const client = await createClient(server, await createManager(server))
  const otherManager = await createManager(server)
  const page = await openPage(client, { name: 'newService' })
  await expect(getText(page, 'This does not exist, or you no longer have access to it.')).toBeVisible()

  await page.goto(`/b/${otherManager.business.id}/services`)
  await expect(getText(page, 'This does not exist, or you no longer have access to it.')).toBeVisible()
  await page.getByRole('button', { name: 'Back' }).click()
  await openDrawerEntry(page, 'Bookings')
  await expect(page.getByRole('heading', { name: 'Bookings' })).toBeVisible()
})

test('shows a cached list after a cold start offline, and refreshes it on reconnection', async ({
  server,
  openPage,
}) => {
  const manager = await createManager(server)
  await manager.createService({ body: { name: 'Delivery', price: 2500, per: 'booking' } })
  const page = await openPage(manager, { name: 'services' })
  await expect.poll(() => page.evaluate(() => Object.values(localStorage).join())).toContain('Delivery')

  await page.context().setOffline(true)
  await restartApp(page)
  await openDrawerEntry(page, 'Services')

  await expect(page.getByRole('alert')).toContainText('Offline')
  await page.getByRole('button', { name: 'More actions: Delivery' }).click()
  await expect(page.getByRole('menuitem', { name: 'Delete Not available while offline.' })).toBeDisabled()
  await page.getByRole('button', { name: 'Close', exact: true }).click()

  await manager.createService({ body: { name: 'Insurance', price: 900, per: 'day' } })
  await page.context().setOffline(false)
  await expect(page.getByRole('link')).toHaveText([/Delivery/, /Insurance/])
  await expect(page.getByRole('alert')).toBeHidden()
})

test('changes the server on the sign-in screen, to an address where Rentlark responds', async ({
  appUrl,
  otherServer,
  page,
}) => {
  const submitAddress = async (address: string): Promise<void> => {
    await page.getByRole('textbox', { name: 'Server address' }).fill(address)
    await page.getByRole('button', { name: 'Connect' }).click()
  }
  await page.goto('/')
  await page.getByRole('button', { name: 'Change server' }).click()

  await submitAddress('two words')
  await expect(page.getByRole('alert')).toHaveText('Enter a web address, such as rentals.example.com.')
  await page.route(`${appUrl}/api/**`, (route) => route.fulfill({ json: { name: 'Another product' } }))
  await submitAddress(appUrl)
  await expect(page.getByRole('alert')).toContainText('Rentlark cannot be reached.')
  await submitAddress(`${otherServer.url}/sign-in`)
  await expect(page.getByRole('button', { name: `Change server: ${otherServer.url}` })).toBeVisible()

  await restartApp(page)
  await signInWithEmailCode(page, otherServer, createTestEmail())
  await expect(page.getByRole('heading', { name: 'Welcome to Rentlark' })).toBeVisible()
})

test('asks before a link changes the server, and sends that server no token of the first', async ({
  server,
  otherServer,
  openPage,
}) => {
  const page = await openPage(await createManager(server))
  const link = `/invite/ABCD2345?server=${encodeURIComponent(otherServer.url)}`
  const dialog = page.getByRole('dialog', { name: `Connect to ${otherServer.url}?` })
  const authorizationHeaders = new Set<string | undefined>()
  page.on('request', (request) => {
    if (request.url().startsWith(otherServer.url)) {
      authorizationHeaders.add(request.headers().authorization)
    }
  })

  await page.goto(link)
  await dialog.getByRole('button', { name: 'Cancel' }).click()
  await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible()
  expect([...authorizationHeaders]).toEqual([])

  await page.goto(link)
  await dialog.getByRole('button', { name: 'Connect' }).click()
  await expect.poll(() => [...authorizationHeaders]).toStrictEqual([undefined])

  await signInWithEmailCode(page, otherServer, createTestEmail())
  await expect(page.getByRole('textbox', { name: 'Invite code' })).toHaveValue('ABCD2345')
})
