import { expect, type Page } from '@playwright/test'

/** From the dashboard of an empty Vehicles business in either app, confirms a booking without leaving its form. */
export const confirmFirstBooking = async (page: Page): Promise<void> => {
  const dialog = page.getByRole('dialog')
  const name = 'New booking'
  await page.getByRole('link', { name }).or(page.getByRole('button', { name })).click()

  await page.getByRole('button', { name: 'Add your first item' }).click()
  await dialog.getByRole('textbox', { name: 'Name' }).fill('Transit van')
  await dialog.getByRole('textbox', { name: 'Category' }).fill('Vans')
  await dialog.getByRole('textbox', { name: 'Daily rate' }).fill('60')
  await dialog.getByRole('button', { name: 'Save' }).click()
  await expect(dialog).toBeHidden()

  await page.getByRole('button', { name: 'New client' }).click()
  await dialog.getByRole('textbox', { name: 'Name', exact: true }).fill('Walt Inman')
  await dialog.getByRole('button', { name: 'Continue' }).click()
  await Promise.all([
    page.waitForResponse((response) => response.url().endsWith('/documents') && response.status() === 201),
    dialog.getByRole('button', { name: 'Approve client' }).click(),
  ])
  await expect(dialog).toBeHidden()

  await page.getByRole('button', { name: 'Save and confirm' }).click()
  await expect(page.getByRole('button', { name: 'Start', exact: true })).toBeVisible()
}
