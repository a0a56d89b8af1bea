import {
  createConfirmedBooking,
  createItem,
  createManager,
  createTestBusiness,
  createTestEmail,
  signInUser,
} from '@rentlark/dev/testing'
import { addDays } from '@rentlark/domain'
import { createMachineRental } from '../support/machine-rental'
import { addWalkInClient } from '../support/walk-in'
import { expectAccessible, fillDate, selectOption } from '../support/web-actions'
import { expect, test } from '../support/web-test'

test('Events: of three overlapping orders for 200 chairs, the one over peak stock is refused', async ({
  server,
  openPage,
}) => {
  const { manager, client } = await createTestBusiness(server)
  const { id: itemId } = await createItem(manager, {
    name: 'Chair',
    category: 'Furniture',
    dailyRate: 300,
    stockQuantity: 200,
  })
  const orderChairs = async (qty: number, start: string, end: string, expectedAvailability: string) => {
    const page = await openPage(manager, {
      name: 'newBooking',
      query: { clientId: client.membershipId, itemId, start, end },
    })
    await page.getByLabel('Quantity').fill(String(qty))
    await expect(page.getByText(expectedAvailability, { exact: true })).toBeVisible()
    await page.getByRole('button', { name: 'Save and confirm' }).click()
    return page
  }

  await expect(
    (await orderChairs(120, '2131-06-01', '2131-06-05', '200 of 200 free')).getByRole('heading', {
      name: 'Booking #1001',
    }),
  ).toBeVisible()
  await expect(
    (await orderChairs(50, '2131-06-03', '2131-06-07', '80 of 200 free')).getByRole('heading', {
      name: 'Booking #1002',
    }),
  ).toBeVisible()
  const page = await orderChairs(70, '2131-06-02', '2131-06-06', '40 short: 30 of 200 free')

  await expect(
    page.getByText('Not enough stock of Chair: Jun 3 – Jun 4, 2131. 40 short: 70 needed, 30 free.'),
  ).toBeVisible()
  expect((await manager.listBookings({})).data).toHaveLength(2)
  await expectAccessible(page)

  await page.getByRole('button', { name: 'Reduce to 30' }).click()
  await page.getByRole('button', { name: 'Add times' }).click()
  await selectOption(page, 'Pickup time', /^8:30\sAM/)
  await page.getByRole('button', { name: 'Save and confirm' }).click()
  await expect(page.getByRole('region', { name: 'Rental' })).toContainText(/Pickup time8:30\sAM.*30 × Chair/)
})

test('Equipment: a machine breaks during a rental, is swapped and is blocked for repair', async ({
  server,
  openPage,
}) => {
  const { manager, bookingId } = await createMachineRental(server)
  const page = await openPage(manager, { name: 'booking', bookingId })

  await page.getByRole('button', { name: 'More actions', exact: true }).click()
  await page.getByRole('menuitem', { name: 'Swap item' }).click()
  await selectOption(page, 'Replacement', 'Yanmar excavator')
  await page.getByRole('checkbox', { name: 'Block the returned item' }).check()
  await page.getByRole('button', { name: 'Swap item' }).click()
  await fillDate(page, 'Free again on', addDays(manager.business.today, 4))
  await page.getByRole('textbox', { name: 'Note' }).fill('Hydraulic hose')
  await page.getByRole('button', { name: 'Save' }).click()

  await expect(page.getByRole('region', { name: 'Rental' })).toContainText(
    /Yanmar excavator.*Swapped outKubota excavator/,
  )
  await expect(page.getByRole('region', { name: 'Price' })).toContainText('Subtotal$1,200.00')
  await page.getByRole('link', { name: 'Availability' }).click()
  await expect(page.getByRole('row', { name: /Yanmar/ })).toContainText('Carl Client Active')
  await page
    .getByRole('row', { name: /Kubota/ })
    .getByRole('link', { name: 'Hydraulic hose Blocked' })
    .click()
  await page.getByRole('button', { name: 'More actions' }).click()
  await page.getByRole('menuitem', { name: 'Remove block' }).click()
  await page.getByRole('dialog').getByRole('button', { name: 'Remove block' }).click()
  await expect(page.getByRole('row', { name: /Kubota/ }).getByRole('gridcell', { name: 'Buffer day' })).toHaveCount(1)
})

test('setting an item to maintenance lists its bookings, each with a swap', async ({ server, openPage }) => {
  const rental = await createMachineRental(server)
  await createConfirmedBooking(rental)
  const page = await openPage(rental.manager, { name: 'editItem', itemId: rental.item.id })
  const swapLinks = page.getByRole('region', { name: 'Affected bookings' }).getByRole('link', { name: 'Swap item' })

  await page.getByRole('radio', { name: /maintenance/i }).check()
  await page.getByRole('button', { name: 'Save' }).click()
  await expect(swapLinks).toHaveCount(2)
  await swapLinks.last().click()
  await selectOption(page, 'Replacement', 'Yanmar excavator')
  await page.getByRole('button', { name: 'Swap item' }).click()

  await expect(swapLinks).toHaveCount(1)
})

test('a 200-row order is duplicated and edited with no request per row', async ({ server, openPage }) => {
  const business = await createTestBusiness(server)
  const items = await Promise.all(
    Array.from({ length: 200 }, (_, index) =>
      createItem(business.manager, { name: `Prop ${index + 1}`, dailyRate: 100, stockQuantity: 5 }),
    ),
  )
  const { id: bookingId } = await createConfirmedBooking(business, { items: items.map(({ id }) => ({ itemId: id })) })
  const page = await openPage(business.manager, { name: 'booking', bookingId })
  await expect(page.getByRole('region', { name: 'Price' })).toContainText('194 more items$582.00')
  const requestUrls: string[] = []
  page.on('request', (request) => requestUrls.push(request.url()))

  await page.getByRole('button', { name: 'More actions', exact: true }).click()
  await page.getByRole('menuitem', { name: 'Duplicate booking' }).click()
  await expect(page.getByLabel('Quantity')).toHaveCount(20)
  await page.getByRole('button', { name: 'Show more' }).click()
  await page.getByLabel('Remove Prop 37', { exact: true }).click()
  await page.getByRole('searchbox').fill('prop 150')
  const row = page.getByRole('group', { name: 'Prop 150', exact: true })
  await row.getByRole('textbox').fill('6')
  await expect(row).toContainText('1 short: 5 of 5 free')
  await row.getByRole('textbox').fill('5')
  await page.getByRole('searchbox').clear()
  await page.getByText('Save and confirm').click()

  await expect(page.getByRole('heading', { name: 'Booking #1002' })).toBeVisible()
  await expect(page.getByRole('region', { name: 'Rental' })).toContainText('Mar 4 – Mar 7, 2131')
  await expect(page.getByRole('region', { name: 'Price' })).toContainText('Subtotal$609.00')
  expect(requestUrls.filter((url) => url.includes('/api/')).length).toBeLessThan(50)
})

test('a walk-in is added, approved and booked in one form, and later joins their record', async ({
  server,
  openPage,
}) => {
  const manager = await createManager(server, { industryAddon: 'vehicles' })
  await createItem(manager)
  const email = createTestEmail()
  const page = await openPage(manager, { name: 'newBooking' })
  await selectOption(page, 'Item', 'Transit van')
  await page.getByRole('textbox', { name: /^Notes/ }).fill('Needs a roof rack')

  await addWalkInClient(page, { name: 'Walter Walk-in', email })
  await page.getByRole('button', { name: 'Save and confirm' }).click()
  await expect(page.getByRole('region', { name: 'Rental' })).toContainText('Needs a roof rack')

  await page.getByRole('region', { name: 'Client' }).getByRole('link', { name: 'Walter Walk-in' }).click()
  await page.getByRole('link', { name: 'Invite client' }).click()
  await page.getByRole('button', { name: 'Send invite' }).click()
  const { text = '' } = await server.takeMail(email, /invite/)
  const clientPage = await openPage(await signInUser(server, { email }), {
    name: 'invite',
    code: /\/invite\/(\w+)/.exec(text!)![1]!,
  })
  await clientPage.getByRole('button', { name: 'Accept invite' }).click()
  await expect(clientPage.getByRole('region', { name: 'Upcoming bookings' })).toContainText('Transit van')
})
