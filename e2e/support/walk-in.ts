import { expect, type Page } from '@playwright/test'
import { addPhotos } from './photos'

/**
 * From the open New booking form of either app, adds a client, photographs their document and approves them. The
 * business must require exactly one document.
 */
export const addWalkInClient = async (
  page: Page,
  { name, email = '' }: { name: string; email?: string },
): Promise<void> => {
  await page.getByRole('button', { name: 'New client' }).click()
  const clientDialog = page.getByRole('dialog', { name: 'New client' })
  await clientDialog.getByRole('textbox', { name: 'Name', exact: true }).fill(name)
  await clientDialog.getByRole('textbox', { name: 'Email' }).fill(email)
  await clientDialog.getByRole('button', { name: 'Continue' }).click()

  const documentsDialog = page.getByRole('dialog', { name: `Documents of ${name}` })
  await addPhotos(page)
  await Promise.all([
    page.waitForResponse((response) => response.url().endsWith('/documents') && response.status() === 201),
    documentsDialog.getByRole('button', { name: 'Approve client' }).click(),
  ])
  await expect(documentsDialog).toBeHidden()
}
