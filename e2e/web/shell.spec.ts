import { randomUUID } from 'node:crypto'
import type { Route } from '@playwright/test'
import { createClient, createManager } from '@rentlark/dev/testing'
import { listAxeViolations } from '../support/web-actions'
import { expect, NARROW_VIEWPORT, test } from '../support/web-test'

test('switches between businesses with different roles, and reopens the last one', async ({ server, openPage }) => {
  const manager = await createManager(server)
  const client = await createClient(server, await createManager(server, { name: 'Alpine Vans' }), {
    email: manager.user.email,
  })
  const page = await openPage(manager, { name: 'services' }, { viewport: NARROW_VIEWPORT })
  const menuButton = page.getByRole('button', { name: 'Menu' })

  await menuButton.click()
  await page.getByRole('button', { name: 'Switch business: Harbour Hire' }).click()
  await page.getByRole('menuitem', { name: 'Alpine Vans Client' }).click()
  await expect(page).toHaveURL(`/b/${client.business.id}`)
  await menuButton.click()
  await expect(page.getByRole('navigation').getByRole('link')).toHaveText([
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

  await page.goto('/')
  await expect(page).toHaveURL(`/b/${client.business.id}`)
})

test('shows nothing of another role, another business or an unknown path', async ({ server, openPage }) => {
  const client = await createClient(server, await createManager(server))
  const otherManager = await createManager(server)
  const page = await openPage(client, { name: 'services' })
  await expect(page.getByRole('heading', { name: 'Page not found' })).toBeVisible()

  await page.goto(`/b/${otherManager.business.id}/services`)
  await expect(page.getByRole('alert')).toContainText('This does not exist, or you no longer have access to it.')

  await page.goto('/unknown/path')
  await page.getByRole('link', { name: 'Go to the start page' }).click()
  await expect(page).toHaveURL(`/b/${client.business.id}`)
})

test('gives a record page a heading while it loads, and a link to the start page once it fails', async ({
  server,
  openPage,
}) => {
  const manager = await createManager(server)
  const page = await openPage(manager, { name: 'services' })
  const pendingRoute = new Promise<Route>((resolve) => void page.route('**/api/**/bookings/*', resolve))
  await page.goto(`/b/${manager.business.id}/bookings/${randomUUID()}`)
  const route = await pendingRoute
  await expect(page.getByRole('heading', { level: 1 }).getByRole('progressbar')).toBeVisible()
  expect(await listAxeViolations(page, ['best-practice'])).toEqual([])

  await route.continue()
  await expect(page).toHaveTitle('This page could not be shown · Harbour Hire · Rentlark')
  expect(await listAxeViolations(page, ['best-practice'])).toEqual([])
  await page.getByRole('link', { name: 'Go to the start page' }).click()
  await expect(page).toHaveURL(`/b/${manager.business.id}`)
})

test('passes axe with a menu open', async ({ server, openPage }) => {
  const manager = await createManager(server)
  const client = await createClient(server, manager)
  const page = await openPage(manager, { name: 'client', clientId: client.membershipId })

  for (const name of ['More actions', 'Switch business']) {
    await page.getByRole('button', { name }).first().click()
    await expect(page.getByRole('dialog', { name })).toHaveCSS('opacity', '1')
    expect(await listAxeViolations(page, ['best-practice']), name).toEqual([])
    await page.keyboard.press('Escape')
  }
})

test('keeps the buttons of a long dialog in view, below the focused field', async ({ server, openPage }) => {
  const page = await openPage(await createManager(server), { name: 'newBooking' })
  await page.setViewportSize({ width: 1280, height: 600 })
  await page.getByRole('button', { name: 'New client' }).click()
  const dialog = page.getByRole('dialog', { name: 'New client' })
  const cancelButton = dialog.getByRole('button', { name: 'Cancel' })
  const lastField = dialog.getByRole('textbox').last()
  await expect(cancelButton).toBeInViewport({ ratio: 1 })

  await lastField.focus()
  const { y, height } = (await lastField.boundingBox())!
  expect(y + height).toBeLessThan((await cancelButton.boundingBox())!.y)
})

test('asks before a link or Back discards typed text', async ({ server, openPage }) => {
  const page = await openPage(await createManager(server), { name: 'services' })
  await page.getByRole('link', { name: 'Add service' }).click()
  await page.getByRole('textbox', { name: 'Name' }).fill('Delivery')

  await page.getByRole('link', { name: 'Enter invite code' }).click()
  await page.getByRole('button', { name: 'Keep editing' }).click()
  await expect(page.getByLabel('Name')).toHaveValue('Delivery')

  await page.evaluate(() => history.back())
  await page.getByRole('button', { name: 'Discard' }).click()
  await expect(page).toHaveTitle('Services · Harbour Hire · Rentlark')
})

test('moves the keyboard focus to the content by the skip link and after navigation', async ({ server, openPage }) => {
  const page = await openPage(await createManager(server), { name: 'newService' })
  await expect(page.getByRole('heading', { name: 'Add service' })).toBeVisible()

  await page.keyboard.press('Tab')
  await expect(page.getByRole('link', { name: 'Skip to content' })).toBeInViewport()
  await page.keyboard.press('Enter')
  await expect(page.getByRole('main')).toBeFocused()

  await page.getByRole('link', { name: 'Services' }).press('Enter')
  await expect(page.getByRole('link', { name: 'Services' })).toHaveAttribute('aria-current', 'page')
  await expect(page.getByRole('main')).toBeFocused()
})

test('offers Reload when a release has removed the code of a page', async ({ server, openPage, browserErrors }) => {
  const page = await openPage(await createManager(server), { name: 'services' })
  await page.route('**/assets/ServiceEditor-*.js', (route) => route.fulfill({ status: 404 }))

  await page.getByRole('link', { name: 'Add service' }).click()
  await expect(page.getByRole('alert')).toContainText('Rentlark may have been updated.')
  await page.unrouteAll()
  await page.getByRole('button', { name: 'Reload' }).click()

  await expect(page.getByRole('heading', { name: 'Add service' })).toBeVisible()
  expect(browserErrors.splice(0).filter((message) => !message.includes('ServiceEditor'))).toEqual([])
})
