import { createClient, createDocument, createManager } from '@rentlark/dev/testing'
import { createExpiredLicence } from '../support/expired-licence'
import { getText, selectOption } from '../support/phone-actions'
import { expect, test } from '../support/phone-test'

test('acceptance check 10: an expired licence is listed in Compliance and blocks bookings', async ({
  server,
  openPage,
}) => {
  const { manager } = await createExpiredLicence(server)
  const page = await openPage(manager, { name: 'compliance' })
  const row = page.getByRole('link', { name: /Carl Client/ })

  await expect(row).toContainText('Driving licence · Expired on')
  await row.click()
  await page.getByRole('button', { name: 'New booking' }).first().click()
  await selectOption(page, 'Item', 'Transit van')
  await expect(getText(page, 'Driving licence has expired.')).toBeVisible()
  await page.getByRole('button', { name: 'Save and confirm' }).click()

  await expect(getText(page, 'Onboarding and the required documents must be approved first.')).toBeVisible()
  expect((await manager.listBookings({})).data).toEqual([])
})

test('a manager reviews one document after another from a notification', async ({ server, openPage }) => {
  const manager = await createManager(server)
  const client = await createClient(server, manager)
  await createDocument(client)
  await createDocument(client, { type: 'photo_id' })
  const page = await openPage(manager, { name: 'notifications' })

  await page.getByRole('link', { name: /Driving licence to review/ }).click()
  await expect(getText(page, '1 more document awaits review.')).toBeVisible()
  await page.getByRole('button', { name: 'Reject' }).click()
  await page.getByRole('textbox', { name: 'Reason' }).fill('The photo is blurred.')
  await page.getByRole('dialog').getByRole('button', { name: 'Reject' }).click()
  await expect(page.getByRole('heading', { name: 'Photo ID' })).toBeVisible()
  await page.getByRole('button', { name: 'Approve' }).click()

  await expect(page.getByRole('heading', { name: 'Notifications' })).toBeVisible()
  expect((await client.listDocuments({})).data).toMatchObject([
    { type: 'photo_id', status: 'approved' },
    { type: 'driving_licence', status: 'rejected', reason: 'The photo is blurred.' },
  ])
})
