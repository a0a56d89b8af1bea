import { createClient, createManager, createTestEmail } from '@rentlark/dev/testing'
import { getText } from '../support/phone-actions'
import { expect, test } from '../support/phone-test'

test('a manager invites a client and passes the invite to the share sheet', async ({ server, openPage }) => {
  const manager = await createManager(server)
  const page = await openPage(manager, { name: 'newInvite' })
  const sharedTexts: string[] = []
  page.on('dialog', (dialog) => {
    sharedTexts.push(dialog.defaultValue())
    void dialog.accept()
  })

  await page.getByRole('textbox', { name: 'Name' }).fill('Ivy Invitee')
  await page.getByRole('textbox', { name: 'Email' }).fill(createTestEmail())
  await page.getByRole('button', { name: 'Send invite' }).click()
  await page.getByRole('button', { name: 'Share' }).click()

  const { code, shareUrl } = (await manager.listInvites()).data[0]!
  await expect(page.getByRole('region', { name: 'Invite code' })).toContainText(code)
  expect(sharedTexts).toEqual([`Join Harbour Hire on Rentlark with the invite code ${code}: ${shareUrl}`])
})

test('a manager approves a submitted client, and later archives them', async ({ server, openPage }) => {
  const manager = await createManager(server)
  await createClient(server, manager, { onboarding: 'submitted' })
  const page = await openPage(manager, { name: 'clients' })

  await page.getByRole('link', { name: /Carl Client/ }).click()
  await page.getByRole('button', { name: 'Approve' }).click()
  await expect(getText(page, 'New booking')).toBeVisible()

  await page.getByRole('button', { name: 'More actions' }).click()
  await page.getByRole('menuitem', { name: 'Archive client' }).click()
  await page.getByRole('dialog').getByRole('button', { name: 'Archive client' }).click()
  await expect(getText(page, 'Invite your first client, or add one who is at the counter.')).toBeVisible()
})
