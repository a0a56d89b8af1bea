import type { Locator } from '@playwright/test'
import { createManager } from '@rentlark/dev/testing'
import { expectFocusInMain, pressOn, tabTo, typeInto } from '../support/keyboard'
import { takeEmailCode } from '../support/web-sign-in'
import { expect, test } from '../support/web-test'

test('a manager goes from sign-in to a paid rental by keyboard alone', async ({ server, page }) => {
  test.slow()
  const manager = await createManager(server)
  const main = page.getByRole('main')
  const dialog = page.getByRole('dialog')
  const getControl = (name: string, scope = main): Locator =>
    scope.getByRole('button', { name, exact: true }).or(scope.getByRole('link', { name, exact: true }))
  const getField = (name: string, scope = main): Locator =>
    scope.getByRole('textbox', { name, exact: true }).or(scope.getByRole('combobox', { name, exact: true }))
  /** Activates the control named `name`, and expects the focus in the page that then shows `nextName`. */
  const activateControl = async (name: string, nextName: string, scope = main): Promise<void> => {
    await pressOn(getControl(name, scope))
    await expectFocusInMain(page, getControl(nextName))
  }
  const openMenuEntry = (name: string, nextName: string): Promise<void> =>
    activateControl(name, nextName, page.getByRole('navigation', { name: 'Menu' }))
  const pickOption = async (label: string, name: string): Promise<void> => {
    await typeInto(getField(label), name)
    await expect(page.getByRole('option', { name })).toBeVisible()
    await page.keyboard.press('Enter')
  }

  await test.step('signs in, and skips the menu', async () => {
    await page.goto('/')
    await typeInto(getField('Email address'), manager.user.email)
    await page.keyboard.press('Enter')
    await expect(getField('Sign-in code')).toBeFocused()
    await page.keyboard.insertText(await takeEmailCode(server, manager.user.email))
    await page.keyboard.press('Enter')
    await expect(page.getByRole('heading', { name: 'Dashboard' })).toBeVisible()
    await pressOn(page.getByRole('link', { name: 'Skip to content' }))
    await expect(main).toBeFocused()
  })

  await test.step('adds an item and a client', async () => {
    await openMenuEntry('Items', 'Add item')
    await activateControl('Add item', 'Save')
    await pressOn(getControl('Save'))
    await expect(getField('Name'), 'the first invalid field').toBeFocused()
    await typeInto(getField('Name'), 'Cargo bike')
    await typeInto(getField('Category'), 'Bikes')
    await typeInto(getField('Daily rate'), '50')
    await page.keyboard.press('Enter')
    await expectFocusInMain(page, main.getByText('Cargo bike'))

    await openMenuEntry('Bookings', 'New booking')
    await activateControl('New booking', 'New client')
    await pressOn(getControl('New client'))
    await tabTo(getControl('Cancel', dialog))
    await page.keyboard.press('Escape')
    await expect(getControl('New client'), 'the button that opened the dialog').toBeFocused()
    await page.keyboard.press('Enter')
    await typeInto(getField('Name', dialog), 'Wanda Walker')
    await page.keyboard.press('Enter')
    await expect(getField('Client')).toHaveValue('Wanda Walker')
  })

  await test.step('books and confirms', async () => {
    const [year, month, day] = manager.business.today.split('-')
    await tabTo(main.getByRole('group', { name: 'End date' }))
    await page.keyboard.type(`${month}${day}${year}`)
    await pickOption('Item', 'Cargo bike')
    await activateControl('Save as request', 'Confirm')
    await activateControl('Confirm', 'Guided pickup')
  })

  await test.step('hands the item over with a signature', async () => {
    await activateControl('Guided pickup', 'Mark all OK')
    await activateControl('Skip', 'Sign agreement')
    await expect(main.locator('.MuiStep-root.Mui-completed'), 'a skipped step is not ticked').toHaveCount(0)
    await activateControl('Previous', 'Mark all OK')
    await pressOn(getControl('Mark all OK'), 'Space')
    await activateControl('Save inspection', 'Sign agreement')
    await pressOn(main.getByRole('checkbox'), 'Space')
    await typeInto(main.getByRole('textbox'), 'Wanda Walker')
    await activateControl('Sign agreement', 'Start')
    await activateControl('Start', 'Done')
    await activateControl('Done', 'Guided return')
  })

  await test.step('takes it back, invoices and records the payment', async () => {
    await activateControl('Guided return', 'Mark all OK')
    await pressOn(main.getByRole('radiogroup').first(), 'Space')
    await pressOn(getControl('Mark the rest OK'))
    await activateControl('Save inspection', 'Continue')
    await activateControl('Continue', 'Complete')
    await activateControl('Complete', 'Issue final invoice')
    await pressOn(getControl('Issue final invoice'))
    await activateControl('Issue', 'Record payment', dialog)
    await pressOn(getControl('Record payment'))
    await pressOn(getField('Amount', dialog))
    await expectFocusInMain(page, page.getByText('Everything is settled'))
  })

  expect((await manager.listBookings()).data).toMatchObject([{ status: 'completed', clientName: 'Wanda Walker' }])
  expect((await manager.listInvoices()).data).toMatchObject([{ status: 'paid', total: 5000 }])
})
