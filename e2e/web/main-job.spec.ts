import { createTestEmail } from '@rentlark/dev/testing'
import { clickButton, clickLink, fillDate, openMailLink, selectOption } from '../support/web-actions'
import { signInWithEmailCode } from '../support/web-sign-in'
import { expect, NARROW_VIEWPORT, test } from '../support/web-test'

test('a new user goes from Create business to a paid invoice, through the screens alone', async ({
  server,
  page: managerPage,
  createContext,
}) => {
  test.slow()
  const clientEmail = createTestEmail()
  const clientPage = await (await createContext({ viewport: NARROW_VIEWPORT })).newPage()

  await test.step('the manager creates a business and follows its set-up steps', async () => {
    await managerPage.goto('/')
    await signInWithEmailCode(managerPage, server, createTestEmail())
    await clickLink(managerPage, 'Create business')
    await managerPage.getByLabel('Business name').fill('Quay Cycles')
    await managerPage.getByRole('combobox', { name: 'Currency' }).fill('euro')
    await managerPage.getByRole('option', { name: /^EUR/ }).click()
    await clickButton(managerPage, 'Create business')

    await clickLink(managerPage, 'Add your first item')
    await managerPage.getByRole('textbox', { name: 'Name' }).fill('Cargo bike')
    await managerPage.getByRole('combobox', { name: 'Category' }).fill('Bikes')
    await managerPage.getByRole('textbox', { name: 'Daily rate' }).fill('50')
    await clickButton(managerPage, 'Save')

    await clickLink(managerPage, 'Invite your first client')
    await managerPage.getByRole('textbox', { name: 'Name' }).fill('Casey Novak')
    await managerPage.getByRole('textbox', { name: 'Email' }).fill(clientEmail)
    await clickButton(managerPage, 'Send invite')
    await clickButton(managerPage, 'Done')

    await clickLink(managerPage, 'Add your bank details')
    await managerPage.getByLabel('Transfer instructions').fill('IBAN DE02 1203 0000 0000 2020 51')
    await clickButton(managerPage, 'Save')
  })

  await test.step('the client accepts the invite and submits onboarding', async () => {
    await openMailLink(clientPage, server, clientEmail, /Your invite from Quay Cycles/)
    await signInWithEmailCode(clientPage, server, clientEmail)
    await clickButton(clientPage, 'Accept invite')
    await fillDate(clientPage, 'Date of birth', '1990-04-12')
    await clientPage.getByLabel('Address').fill('12 Quay Street, Bristol')
    await clickButton(clientPage, 'Continue')
    await clientPage.getByRole('checkbox', { name: 'I have read and accept the terms' }).check()
    await clickButton(clientPage, 'Submit for review')
    await expect(clientPage.getByText('Submitted for review')).toBeVisible()
  })

  await test.step('the manager approves the client, then books, confirms and invoices', async () => {
    await managerPage.getByRole('link', { name: 'Clients', exact: true }).click()
    await clickLink(managerPage, 'Casey Novak')
    await clickButton(managerPage, 'Approve')
    await clickLink(managerPage, 'New booking')
    await fillDate(managerPage, 'Start date', '2131-03-01')
    await fillDate(managerPage, 'End date', '2131-03-04')
    await selectOption(managerPage, 'Item', 'Cargo bike')
    await clickButton(managerPage, 'Save as request')
    await clickButton(managerPage, 'Confirm')
    await expect(managerPage.locator('[aria-current="step"]')).toContainText('Confirmed')
    await clickButton(managerPage, 'Create invoice')
    await clickButton(managerPage, 'Issue')
    await clickButton(managerPage.getByRole('dialog'), 'Issue')
  })

  await test.step('the client pays by card, and the manager sees the payment', async () => {
    await openMailLink(clientPage, server, clientEmail, /INV-0001/)
    await clickButton(clientPage, 'Pay by bank transfer')
    await expect(clientPage.getByText('IBAN DE02 1203 0000 0000 2020 51')).toBeVisible()
    await clickButton(clientPage, 'Not now')
    await clickButton(clientPage, 'Pay')
    await clickButton(clientPage, 'Pay now')
    await expect(clientPage.getByRole('heading', { name: 'Receipt' })).toBeVisible()
    await managerPage.getByRole('link', { name: 'Invoices', exact: true }).click()
    await expect(managerPage.getByRole('row', { name: /INV-0001.*Casey Novak.*Paid.*€150\.00/ })).toBeVisible()
  })
})
