import { createConfirmedBooking, createItem, createManager, createTestBusiness } from '@rentlark/dev/testing'
import { addDays } from '@rentlark/domain'
import { createMachineRental } from '../support/machine-rental'
import { fillDate, getText, selectOption } from '../support/phone-actions'
import { expect, test } from '../support/phone-test'
import { addWalkInClient } from '../support/walk-in'

test('a walk-in is added, approved and booked for two items in one form', async ({ server, openPage }) => {
  const manager = await createManager(server, { industryAddon: 'vehicles' })
  const { id: itemId } = await createItem(manager)
  await createItem(manager, { name: 'Blanket', category: 'Extras', dailyRate: 100, stockQuantity: 10 })
  const page = await openPage(manager, { name: 'newBooking', query: { itemId } })
  await page.getByRole('button', { name: 'Add items' }).click()
  await page.getByRole('checkbox', { name: 'Blanket, 10 available' }).click()
  await page.getByRole('button', { name: 'Done' }).click()
  await page.getByRole('textbox', { name: 'Quantity' }).last().fill('12')
  await expect(getText(page, '2 short: 10 of 10 free')).toBeVisible()
  await page.getByRole('textbox', { name: 'Quantity' }).last().fill('8')

  await addWalkInClient(page, { name: 'Walter Walk-in' })
  await page.getByRole('button', { name: 'Save and confirm' }).click()

  await expect(page.getByRole('heading', { name: 'Booking #1001' })).toBeVisible()
  expect((await manager.listBookings({})).data).toMatchObject([
    { clientName: 'Walter Walk-in', status: 'confirmed', subtotal: 5800 },
  ])
})

test('an Events business enters the stock of its first item in the booking form', async ({ server, openPage }) => {
  const { manager, item } = await createTestBusiness(server)
  await manager.deleteItem({ itemId: item.id })
  await manager.updateBusiness({ body: { industryAddon: 'events' } })
  const page = await openPage(manager, { name: 'newBooking' })
  const dialog = page.getByRole('dialog')

  await page.getByRole('button', { name: 'Add your first item' }).click()
  await dialog.getByRole('textbox', { name: 'Name' }).fill('Chair')
  await dialog.getByRole('textbox', { name: 'Category' }).fill('Seating')
  await dialog.getByRole('textbox', { name: 'Daily rate' }).fill('2.50')
  await dialog.getByRole('textbox', { name: 'Units in stock' }).fill('200')
  await dialog.getByRole('button', { name: 'Save' }).click()

  await expect(page.getByText('200 of 200 free')).toBeVisible()
})

test('a client collects an order in Browse, makes up a shortage, and asks for another quantity', async ({
  server,
  openPage,
}) => {
  const { manager, client } = await createTestBusiness(server)
  for (const name of ['Chair', 'Stool']) {
    await createItem(manager, { name, category: 'Seating', dailyRate: 100, stockQuantity: name === 'Chair' ? 80 : 200 })
  }
  const page = await openPage(client, { name: 'browse', query: { start: '2131-03-01', end: '2131-03-02' } })
  const getQuantityInput = (name: string) => page.getByRole('group', { name }).getByRole('textbox')
  for (const name of ['Chair', 'Transit van']) {
    await page.getByRole('listitem').filter({ hasText: name }).getByRole('button', { name: 'Add to request' }).click()
  }
  await page.getByRole('button', { name: 'Request booking' }).click()
  await getQuantityInput('Chair').fill('100')
  await page.getByRole('button', { name: 'Keep 80 and add 20 × Stool' }).click()
  await page.getByRole('button', { name: 'Send request' }).click()
  await expect(page.getByRole('region', { name: 'Rental' })).toContainText(/80 × Chair.*20 × Stool.*Transit van/)

  await page.getByRole('button', { name: 'Request a change' }).click()
  await getQuantityInput('Stool').fill('35')
  await page.getByRole('button', { name: 'Send request' }).click()

  await expect(page.getByRole('region', { name: 'Requested change' })).toContainText(
    /20 × Stool.*35 × Stool.*\+\$15\.00/,
  )

  await page.getByRole('button', { name: 'Back' }).click()
  await expect(page.getByRole('button', { name: 'Add to request' })).toHaveCount(2)
  await expect(page.getByRole('button', { name: 'Clear', exact: true })).toBeHidden()
})

test('pieces that are counted as broken after the return are charged and leave the stock', async ({
  server,
  openPage,
}) => {
  const business = await createTestBusiness(server)
  const { manager } = business
  const { id: itemId } = await createItem(manager, { name: 'Wine glass', stockQuantity: 240 })
  const { id: bookingId } = await createConfirmedBooking(business, { items: [{ itemId, qty: 240 }] })
  await manager.startBooking({ bookingId })
  await manager.completeBooking({ bookingId })
  const page = await openPage(manager, { name: 'booking', bookingId })

  await page.getByRole('button', { name: 'Missing or broken pieces' }).click()
  await page.getByRole('textbox', { name: 'Quantity' }).fill('12')
  await page.getByRole('textbox', { name: 'Charge per piece' }).fill('3.80')
  await page.getByRole('button', { name: 'Save' }).click()

  await expect(page.getByRole('region', { name: 'Charges' })).toContainText('Missing or broken: 12 × Wine glass$45.60')
  expect(await manager.getItem({ itemId })).toMatchObject({ stockQuantity: 228 })
})

test('a machine is swapped during its rental and blocked for repair', async ({ server, openPage }) => {
  const { manager, item, bookingId } = await createMachineRental(server)
  const end = addDays(manager.business.today, 4)
  const page = await openPage(manager, { name: 'booking', bookingId })

  await page.getByRole('button', { name: 'More actions', exact: true }).click()
  await page.getByRole('menuitem', { name: 'Swap item' }).click()
  await selectOption(page, 'Replacement', 'Yanmar excavator')
  await page.getByRole('checkbox', { name: 'Block the returned item' }).click()
  await page.getByRole('button', { name: 'Swap item' }).click()
  await fillDate(page, 'Free again on', end)
  await page.getByRole('button', { name: 'Save' }).click()

  await expect(page.getByRole('region', { name: 'Rental' })).toContainText(
    /Yanmar excavator.*Swapped out.*Kubota excavator/,
  )
  expect((await manager.listItemBlocks({})).data).toMatchObject([{ itemId: item.id, kind: 'maintenance', end }])
})

test('a free day of the timeline is blocked for own use', async ({ server, openPage }) => {
  const manager = await createManager(server)
  await createItem(manager)
  const page = await openPage(manager, { name: 'availability', query: { start: '2131-03-01' } })

  await page.getByRole('button', { name: / (2 Mar|Mar 2,) 2131, Free/ }).click()
  await page.getByRole('button', { name: 'Block', exact: true }).click()
  await page.getByRole('radio', { name: 'Own use' }).click()
  await page.getByRole('button', { name: 'Save' }).click()

  await expect(page.getByRole('link', { name: 'Own use · Blocked · Mar 2 – Mar 3, 2131' })).toBeVisible()
})
