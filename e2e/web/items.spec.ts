import { createBooking, createItem, createManager, createTestBusiness } from '@rentlark/dev/testing'
import { expectAccessible, selectOption } from '../support/web-actions'
import { expect, test } from '../support/web-test'

test('adds a vehicle with its add-on fields, and finds it by category', async ({ server, openPage }) => {
  const manager = await createManager(server, { industryAddon: 'vehicles' })
  await createItem(manager)
  const page = await openPage(manager, { name: 'items' })

  await page.getByRole('link', { name: 'Add item' }).click()
  await page.getByRole('textbox', { name: 'Name' }).fill('Fiat Panda')
  await page.getByRole('combobox', { name: 'Category' }).fill('Cars')
  await page.getByRole('textbox', { name: 'Daily rate' }).fill('19.99')
  await page.getByRole('textbox', { name: 'Registration' }).fill('AB12 CDE')
  await page.getByRole('textbox', { name: 'Odometer' }).fill('48,200')
  await page.getByRole('textbox', { name: 'Year' }).fill('24')
  await selectOption(page, 'Fuel type', 'Petrol')
  await page.getByRole('button', { name: 'Save' }).click()
  await expect(page.getByText('Enter a year like 2024.')).toBeVisible()
  await expectAccessible(page)
  await page.getByRole('textbox', { name: 'Year' }).fill('2024')
  await page.getByRole('button', { name: 'Save' }).click()

  await expect(page.getByRole('row', { name: /Fiat Panda AB12 CDE.*19\.99/ })).toBeVisible()
  await selectOption(page, 'Category', 'Cars')
  await expect(page.getByRole('row', { name: /Transit van/ })).toBeHidden()
  expect((await manager.listItems({ query: { category: 'Cars' } })).data).toMatchObject([
    { dailyRate: 1999, attrs: { registration: 'AB12 CDE', odometer: '48200', year: '2024', fuelType: 'petrol' } },
  ])
})

test('keeps a meter reading that arrives while the form is open', async ({ server, openPage }) => {
  const manager = await createManager(server, { industryAddon: 'vehicles' })
  const { id: itemId } = await createItem(manager, { attrs: { odometer: '100' } })
  const page = await openPage(manager, { name: 'editItem', itemId })
  await page.getByRole('textbox', { name: 'Make' }).fill('Ford')

  await manager.updateItem({ itemId, body: { attrs: { odometer: '250' } } })
  await page.getByRole('button', { name: 'Save' }).click()

  await expect(page.getByRole('region', { name: 'Details' })).toContainText(/Ford.*Odometer\s*250/)
})

test('explains a refused deletion, and deletes once the booking is cancelled', async ({ server, openPage }) => {
  const business = await createTestBusiness(server)
  const booking = await createBooking(business)
  const page = await openPage(business.manager, { name: 'item', itemId: business.item.id })
  const deleteItem = async (): Promise<void> => {
    await page.getByRole('button', { name: 'More actions' }).click()
    await page.getByRole('menuitem', { name: 'Delete' }).click()
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click()
  }
  await expect(page.getByRole('region', { name: 'Next bookings' })).toContainText('Carl Client')

  await deleteItem()
  await expect(page.getByText('This item cannot be deleted yet')).toBeVisible()
  await business.manager.cancelBooking({ bookingId: booking.id })
  await deleteItem()

  await expect(page.getByText('Add what you rent out')).toBeVisible()
})
