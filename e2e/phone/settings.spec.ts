import { createManager } from '@rentlark/dev/testing'
import { getText } from '../support/phone-actions'
import { expect, test } from '../support/phone-test'

test('a user changes the language and signs out', async ({ server, openPage }) => {
  const manager = await createManager(server)
  const page = await openPage(manager, { name: 'settings' })

  await page.getByRole('radio', { name: 'Deutsch' }).click()
  await page.getByRole('button', { name: 'Abmelden' }).click()

  await expect(page.getByRole('textbox', { name: 'E-Mail-Adresse' })).toBeVisible()
  await expect(manager.getAccount()).rejects.toMatchObject({ status: 401 })
})

test('a manager saves the transfer instructions, and returns to the list of sections', async ({ server, openPage }) => {
  const manager = await createManager(server)
  const page = await openPage(manager, { name: 'businessSettings' })

  await getText(page, 'Invoicing').click()
  await page.getByRole('textbox', { name: 'Transfer instructions' }).fill('IBAN DE02 1203 0000 0000 2020 51')
  await page.getByRole('textbox', { name: 'Payment term' }).fill('30')
  await page.getByRole('button', { name: 'Save' }).click()
  await expect(page.getByRole('status')).toContainText('Saved')
  await page.getByRole('button', { name: 'Back' }).click()

  await expect(getText(page, 'Invite and remove managers')).toBeVisible()
  expect(await manager.getBusiness()).toMatchObject({
    transferInstructions: 'IBAN DE02 1203 0000 0000 2020 51',
    paymentTermDays: 30,
  })
})
