import type { Page } from '@playwright/test'
import { createClient, createManager } from '@rentlark/dev/testing'
import { fillDate, getText, restartApp } from '../support/phone-actions'
import { expect, test } from '../support/phone-test'
import { addPhotos } from '../support/photos'

const tapButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click()

const submitProfile = async (page: Page) => {
  await fillDate(page, 'Date of birth', '1990-04-12')
  await page.getByRole('textbox', { name: 'Address' }).fill('12 Quay Street, Bristol')
  await tapButton(page, 'Continue')
}

test('a client resumes onboarding after a restart, and adds the licence while offline', async ({
  server,
  openPage,
}) => {
  const manager = await createManager(server, { industryAddon: 'vehicles' })
  const client = await createClient(server, manager, { onboarding: 'invited' })
  const page = await openPage(client, { name: 'onboarding' })
  // The document list is never cached.
  await page.route('**/documents?*', (route) => route.fulfill({ status: 503 }))

  await submitProfile(page)
  await expect(page.getByRole('heading', { name: 'Your documents' })).toBeVisible()
  await restartApp(page)
  await tapButton(page, 'Finish onboarding')
  await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled()

  await tapButton(page, 'Upload')
  await page.context().setOffline(true)
  await fillDate(page, 'Expiry date', '2140-06-30')
  await addPhotos(page)
  await tapButton(page, 'Upload')
  await expect(getText(page, 'Waiting for connection')).toBeVisible()
  await page.unroute('**/documents?*')
  await page.context().setOffline(false)
  await expect(getText(page, 'Awaiting review')).toBeVisible()

  await tapButton(page, 'Continue')
  await page.getByRole('checkbox', { name: 'I have read and accept the terms' }).click()
  await tapButton(page, 'Submit for review')

  await expect(getText(page, 'Submitted for review')).toBeVisible()
  expect(await manager.getMembership({ membershipId: client.membershipId })).toMatchObject({
    onboarding: 'submitted',
    legalName: 'Carl Client',
    dateOfBirth: '1990-04-12',
    termsVersion: 1,
  })
  expect((await manager.listDocuments({})).data).toMatchObject([{ type: 'driving_licence', expiry: '2140-06-30' }])
})

test('onboarding skips the documents when none is required, and insists on the profile and the terms', async ({
  server,
  openPage,
}) => {
  const client = await createClient(server, await createManager(server), { onboarding: 'invited' })
  const page = await openPage(client, { name: 'onboarding' })

  await tapButton(page, 'Continue')
  await expect(getText(page, 'This is required.')).toHaveCount(2)
  await submitProfile(page)
  await expect(getText(page, 'Harbour Hire may store my details')).toBeVisible()
  await tapButton(page, 'Submit for review')

  await expect(getText(page, 'Accept the terms to continue.')).toBeVisible()
})
