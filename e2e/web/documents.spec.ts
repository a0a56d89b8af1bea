import { createClient, createDocument, createManager } from '@rentlark/dev/testing'
import { createExpiredLicence } from '../support/expired-licence'
import { addPhotos } from '../support/photos'
import { clickButton, clickLink, fillDate, selectOption } from '../support/web-actions'
import { expect, NARROW_VIEWPORT, test } from '../support/web-test'

test('acceptance check 10: an expired licence is listed in Compliance and blocks bookings until it is renewed', async ({
  server,
  openPage,
}) => {
  const { manager, client } = await createExpiredLicence(server)
  const page = await openPage(manager, { name: 'compliance' })

  await expect(page.getByRole('row', { name: /Carl Client/ })).toContainText(/Driving licence.*Expired/)
  await page.getByRole('link', { name: 'Carl Client' }).click()
  await page.getByRole('link', { name: 'New booking' }).first().click()
  await selectOption(page, 'Item', 'Transit van')
  await expect(page.getByRole('alert')).toContainText('Driving licence has expired.')
  await page.getByRole('button', { name: 'Save and confirm' }).click()

  await expect(page.getByText('Onboarding and the required documents must be approved first.')).toBeVisible()
  expect((await manager.listBookings({})).data).toEqual([])

  await page.getByRole('button', { name: 'Add documents and approve' }).click()
  await addPhotos(page)
  await page.getByRole('button', { name: 'Approve client' }).click()

  await expect(page.getByText('Document sent')).toBeVisible()
  await expect(page.getByText('must be approved first')).toBeHidden()
  expect((await manager.listCompliance({})).data).toEqual([])
  expect((await manager.getMembership({ membershipId: client.membershipId })).eligibility.isEligible).toBe(true)
})

test('Review documents returns to the client, and the approval can be withdrawn', async ({ server, openPage }) => {
  const manager = await createManager(server, { industryAddon: 'vehicles' })
  const { clientId } = await createDocument(await createClient(server, manager))
  const page = await openPage(manager, { name: 'client', clientId })

  await clickLink(page, 'Review documents')
  await clickButton(page, 'Approve')
  await expect(page.getByRole('heading', { name: 'Carl Client' })).toBeVisible()
  await clickLink(page, 'Driving licence')
  await expect(page.getByRole('heading', { name: 'Driving licence', level: 1 })).toBeVisible()
  await clickButton(page, 'More actions')
  await page.getByRole('menuitem', { name: 'Withdraw approval' }).click()
  await page.getByRole('textbox', { name: 'Reason' }).fill('This licence is not yours.')
  await clickButton(page.getByRole('dialog'), 'Reject')

  await expect(page.getByText('This document was not accepted')).toBeVisible()
  expect((await manager.listCompliance({})).data).toMatchObject([{ clientId, state: 'missing' }])
  await clickLink(page, 'Carl Client')
  await expect(page.getByRole('alert').filter({ hasText: 'cannot book yet' })).toContainText(
    'This licence is not yours.',
  )
})

test('a decision opens the next pending document, and Approve corrects the expiry', async ({ server, openPage }) => {
  const manager = await createManager(server)
  const licence = await createDocument(await createClient(server, manager), { expiry: '2131-05-01' })
  await createDocument(await createClient(server, manager, { name: 'Zoe Other' }), { type: 'photo_id' })
  const page = await openPage(manager, { name: 'documents' })
  await page.getByRole('link', { name: 'Driving licence' }).click()

  await expect(page.getByText('1 more document awaits review.')).toBeVisible()
  await fillDate(page, 'Expiry date', '2131-01-05')
  await page.getByRole('button', { name: 'Approve' }).click()
  await expect(page.getByRole('region', { name: 'Client' })).toContainText('Zoe Other')
  await page.getByRole('button', { name: 'Approve' }).click()

  await expect(page.getByRole('row', { name: /Photo ID/ })).toContainText('Approved')
  expect(await manager.getDocument({ documentId: licence.id })).toMatchObject({
    status: 'approved',
    expiry: '2131-01-05',
  })
})

test('a client finds the expiry reminder in Settings, and reads their notifications', async ({ server, openPage }) => {
  const { client } = await createExpiredLicence(server)
  await server.runJob('sendExpiryReminders')
  const page = await openPage(client, { name: 'settings' }, { viewport: NARROW_VIEWPORT })

  await page.getByRole('link', { name: /Driving licence expired on/ }).click()
  await expect(page.getByRole('link', { name: 'Upload renewal' })).toBeVisible()
  await page.getByRole('link', { name: /2 unread notifications/ }).click()

  await expect(page.getByRole('link', { name: /unread notification/ })).toBeHidden()
  await expect(page.getByText('New', { exact: true })).toHaveCount(2)
})

test('terms that change while a client reads them must be accepted again', async ({ server, openPage }) => {
  const manager = await createManager(server)
  const client = await createClient(server, manager)
  const page = await openPage(client, { name: 'home' }, { viewport: NARROW_VIEWPORT })
  const checkbox = page.getByRole('checkbox', { name: 'I have read and accept the terms' })
  await page.getByRole('link', { name: 'Read terms' }).click()
  await checkbox.check()

  await manager.updateBusiness({ body: { terms: 'No smoking.' } })
  await page.getByRole('button', { name: 'Accept terms' }).click()
  await expect(page.getByText('No smoking.')).toBeVisible()
  await expect(checkbox).not.toBeChecked()
  await checkbox.check()
  await page.getByRole('button', { name: 'Accept terms' }).click()

  await expect(page.getByText('You are approved')).toBeVisible()
  expect(await client.getMembership({ membershipId: client.membershipId })).toMatchObject({ termsVersion: 2 })
})
