import { createClient, createManager, createTestEmail, signInUser } from '@rentlark/dev/testing'
import { expect, NARROW_VIEWPORT, test } from '../support/web-test'

test('a manager adds a walk-in client, approves them and invites them to their record', async ({
  server,
  openPage,
}) => {
  const email = createTestEmail()
  const page = await openPage(
    await createManager(server),
    { name: 'clients' },
    { permissions: ['clipboard-read', 'clipboard-write'] },
  )

  await page.getByRole('link', { name: 'Add client' }).click()
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Walter Walk-in')
  await page.getByRole('textbox', { name: 'Email' }).fill(email)
  await page.getByRole('textbox', { name: 'Phone' }).fill('+44 (0)20 7946 0123')
  await page.getByRole('button', { name: 'Save' }).click()
  await expect(page.getByRole('link', { name: 'Call' })).toHaveAttribute('href', 'tel:+442079460123')

  await page.getByRole('button', { name: 'Approve' }).click()
  await page.getByRole('dialog').getByRole('button', { name: 'Approve' }).click()
  await expect(page.getByRole('link', { name: 'New booking' })).toBeVisible()

  await page.getByRole('link', { name: 'Invite client' }).click()
  await page.getByRole('button', { name: 'Send invite' }).click()
  await page.getByRole('button', { name: 'Copy code' }).click()
  const code = await page.evaluate(() => navigator.clipboard.readText())
  await expect(page.getByRole('group', { name: 'Share link' })).toContainText(`${server.url}/invite/${code}`)
  await page.getByRole('button', { name: 'Done' }).click()
  await expect(page.getByRole('region', { name: 'Open invites' })).toContainText(code)

  const user = await signInUser(server, { email })
  expect(await user.redeemInvite({ body: { code } })).toMatchObject({ name: 'Walter Walk-in', onboarding: 'approved' })
})

test('a manager reads a submitted onboarding and rejects it with a reason', async ({ server, openPage }) => {
  const manager = await createManager(server)
  const client = await createClient(server, manager, { onboarding: 'invited' })
  const { membershipId } = client
  await createClient(server, manager, { name: 'Ada Approved' })
  await manager.updateBusiness({ body: { terms: 'No smoking in the vans.' } })
  await client.updateMembership({
    membershipId,
    body: { legalName: 'Carl C. Client', dateOfBirth: '1990-02-03', address: '1 Quay Road' },
  })
  await client.submitOnboarding({ membershipId, body: { termsVersion: 2 } })
  const page = await openPage(
    manager,
    { name: 'clients', query: { onboarding: 'submitted' } },
    { viewport: NARROW_VIEWPORT },
  )

  await expect(page.getByRole('main').getByRole('listitem')).toHaveText([/Carl Client/])
  await page.getByRole('link', { name: 'Carl Client' }).click()
  await page.getByRole('button', { name: 'Show text' }).click()
  await expect(page.getByRole('region', { name: 'Terms' })).toContainText('No smoking in the vans.')

  await page.getByRole('button', { name: 'Reject' }).click()
  await page.getByRole('textbox', { name: 'Reason' }).fill('The postcode is missing')
  await page.getByRole('dialog').getByRole('button', { name: 'Reject' }).click()
  await expect(page.getByRole('region', { name: 'Profile' })).toContainText('The postcode is missing')
})

test('a manager sends two invites in a row, resends one and revokes the other', async ({ server, openPage }) => {
  const emails = { Ada: createTestEmail(), Ben: createTestEmail() }
  const page = await openPage(await createManager(server), { name: 'newInvite' })
  for (const [name, email] of Object.entries(emails)) {
    await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('')
    await page.getByRole('textbox', { name: 'Name' }).fill(name)
    await page.getByRole('textbox', { name: 'Email' }).fill(email)
    await page.getByRole('button', { name: 'Send invite' }).click()
    await page.getByRole('button', { name: name === 'Ada' ? 'Invite someone else' : 'Done' }).click()
  }
  await server.takeMail(emails.Ada)
  await expect(page.getByRole('row', { name: /Ada/ })).toContainText('Open')

  await page.getByRole('button', { name: 'More actions for Ada' }).click()
  await page.getByRole('menuitem', { name: 'Resend' }).click()
  expect((await server.takeMail(emails.Ada)).subject).toBe('Your invite from Harbour Hire')
  await page.getByRole('button', { name: 'More actions for Ben' }).click()
  await page.getByRole('menuitem', { name: 'Revoke' }).click()
  await page.getByRole('dialog').getByRole('button', { name: 'Revoke' }).click()
  await expect(page.getByRole('row', { name: /Ben/ })).toContainText('Revoked')
})
