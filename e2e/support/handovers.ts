import { expect, type Locator, type Page } from '@playwright/test'
import {
  createClient,
  createConfirmedBooking,
  createItem,
  createManager,
  extractPdfText,
  type TestMember,
  type TestServer,
} from '@rentlark/dev/testing'
import { addDays } from '@rentlark/domain'
import { addPhotos } from './photos'

// The steps of pickup, return and regular inspection tests that are the same in both apps.

/** Called on each screen of a flow, for an app's own checks. */
type CheckScreen = (name: string) => Promise<unknown>

const getButton = (scope: Page | Locator, name: string): Locator => scope.getByRole('button', { name, exact: true })
const getRegion = (page: Page, name: string): Locator => page.getByRole('region', { name, exact: true })

/** An action with a route is a link on the web, and a button on the phone. */
export const followAction = (page: Page, name: string): Promise<void> =>
  page.getByRole('link', { name, exact: true }).or(getButton(page, name)).click()

export const submitDialog = async (page: Page, buttonName: string | RegExp): Promise<void> => {
  await page.getByRole('dialog').getByRole('button', { name: buttonName }).click()
  await expect(page.getByRole('dialog')).toBeHidden()
}

/** Creates a Vehicles business whose van costs 50.00 a day, includes 100 a day, and has a deposit of 500.00. */
export const createVanBusiness = async (server: TestServer) => {
  const manager = await createManager(server, { industryAddon: 'vehicles' })
  await manager.updateBusiness({ body: { terms: 'Return the van with a full tank.' } })
  const item = await createItem(manager, {
    deposit: 50_000,
    dailyAllowance: 100,
    usagePrice: 25,
    attrs: { registration: 'AB12 CDE', odometer: '48200' },
  })
  const { today } = manager.business
  return { manager, rental: { itemId: item.id, start: addDays(today, -5), end: addDays(today, -2) } }
}

export const inspectAtPickup = async (page: Page, reading = '48200'): Promise<void> => {
  await getButton(page, 'Mark all OK').click()
  await page.getByRole('textbox', { name: 'Odometer' }).fill(reading)
  await addPhotos(page)
  await getButton(page, 'Save inspection').click()
}

const drawSignature = async (page: Page): Promise<void> => {
  const pad = page.getByRole('img', { name: 'Empty signature box' })
  await pad.evaluate((element) => element.scrollIntoView({ block: 'center' }))
  await pad.hover({ position: { x: 40, y: 70 } })
  const { x, y } = (await pad.boundingBox())!
  await page.mouse.down()
  for (let index = 1; index <= 12; index++) {
    await page.mouse.move(x + 40 + index * 18, y + 70 + 40 * Math.sin(index * 1.9))
  }
  await page.mouse.up()
  await expect(page.getByRole('img', { name: 'Signature drawn' })).toBeVisible()
}

/** Goes from the open booking of `createVanBusiness` through the pickup, and back to the booking. */
export const signOutVan = async (page: Page, checkScreen?: CheckScreen): Promise<void> => {
  await followAction(page, 'Guided pickup')
  await inspectAtPickup(page)
  await expect(getRegion(page, 'Deposit')).toContainText('$500.00')
  await checkScreen?.('deposit')
  await getButton(page, 'Collect deposit').click()
  await submitDialog(page, 'Collect')

  await expect(getRegion(page, 'Terms, version 2')).toContainText('Return the van with a full tank.')
  await getButton(page, 'Sign agreement').click()
  await expect(getRegion(page, 'Signature')).toContainText('Sign in the box, or type your name instead.')
  await drawSignature(page)
  await checkScreen?.('signature')
  await getButton(page, 'Sign agreement').click()
  await expect(getRegion(page, 'Summary')).toContainText('$500.00 held')
  await checkScreen?.('start')
  await getButton(page, 'Start').click()
  await getButton(page, 'Done').click()
  await expect(getRegion(page, 'Pickup and return').getByRole('button', { name: 'Open PDF' })).toBeVisible()
  await checkScreen?.('booking')
}

/** Returns the van of `signOutVan` two days late, 240 over its allowance and dented, and settles the deposit. */
export const returnVan = async (page: Page, checkScreen?: CheckScreen): Promise<void> => {
  await followAction(page, 'Guided return')
  await page.getByRole('radiogroup', { name: 'Bodywork' }).getByRole('radio', { name: 'Issue' }).click()
  await getButton(page, 'Mark the rest OK').click()
  await page.getByRole('textbox', { name: 'Odometer' }).fill('48940')
  await page.getByRole('textbox', { name: 'Notes' }).fill('Dent in the rear door')
  await addPhotos(page)
  await checkScreen?.('return')
  await getButton(page, 'Save inspection').click()

  const comparison = getRegion(page, 'Before and after')
  await expect(comparison.getByRole('button', { name: /^At (pickup|return): photo 1 of 1/ })).toHaveCount(2)
  await expect(comparison.getByRole('group')).toHaveText(['48,200', '48,940740 used', 'OK', 'Issue'])
  const proposals = getRegion(page, 'Proposed charges').getByRole('listitem')
  await expect(proposals).toHaveText([
    /Late return, 2 days\$100\.00/,
    /Extra use of Transit van\$60\.00.*740 used, 500 included/,
  ])
  await checkScreen?.('charges')
  await getButton(proposals.first(), 'Accept').click()
  await expect(proposals).toHaveCount(1)
  await getButton(proposals, 'Edit').click()
  await page.getByRole('textbox', { name: 'Amount' }).fill('50')
  await submitDialog(page, 'Accept')
  await getButton(page, 'Record damage').click()
  await page.getByRole('textbox', { name: 'Charge for the damage' }).fill('120')
  await submitDialog(page, 'Save')
  await getButton(page, 'Continue').click()
  await getButton(page, 'Complete').click()

  await expect(getRegion(page, 'Final bill')).toContainText('$420.00')
  await checkScreen?.('settlement')
  await getButton(page, 'Issue final invoice').click()
  await submitDialog(page, 'Issue')
  await getButton(page, 'Apply deposit').click()
  await submitDialog(page, 'Apply')
  await getButton(page, 'Refund deposit').click()
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('80.00')
  await submitDialog(page, 'Refund')
  await expect(getButton(page, 'Done')).toBeVisible()
  await checkScreen?.('settled')
}

export const readAgreementTexts = async (manager: TestMember, bookingId: string): Promise<string[]> =>
  Promise.all(
    (await manager.getHandover({ bookingId })).agreements.map(async ({ id }) =>
      extractPdfText(await manager.getAgreementPdf({ agreementId: id })),
    ),
  )

export const expectVanSettled = async (manager: TestMember): Promise<void> => {
  const [booking] = (await manager.listBookings()).data
  expect(booking).toMatchObject({
    status: 'completed',
    depositBalance: 0,
    charges: [
      { kind: 'late', amount: 10_000 },
      { kind: 'usage', amount: 5000 },
      { kind: 'damage', amount: 12_000 },
    ],
  })
  expect((await manager.listInvoices()).data).toMatchObject([{ status: 'paid', total: 42_000 }])
  expect((await manager.listIncidents()).data).toMatchObject([
    { description: 'Dent in the rear door', imageKeys: [expect.any(String)] },
  ])
  expect(await readAgreementTexts(manager, booking!.id)).toEqual([
    expect.stringContaining(`Signed by ${booking!.clientName}`),
  ])
}

/** Records a pickup with no connection while the terms change, starting from the dashboard. `reopenApp` restarts the app on the flow. */
export const pickUpOffline = async (
  page: Page,
  manager: TestMember,
  bookingId: string,
  reopenApp: () => Promise<unknown>,
): Promise<void> => {
  await page.context().setOffline(true)
  await manager.updateBusiness({ body: { terms: 'Terms that the client never saw.' } })
  await followAction(page, 'Guided pickup')
  await inspectAtPickup(page, '48350')
  await drawSignature(page)
  await getButton(page, 'Sign agreement').click()
  await expect(getRegion(page, 'Summary')).toBeVisible()
  await reopenApp()

  await expect(getRegion(page, 'Summary').getByText('Saved on this device')).toHaveCount(2)
  await expect(getButton(page, 'Start')).toBeDisabled()
  await expect(page.getByText('Start needs a connection.')).toBeVisible()
  await page.context().setOffline(false)
  await getButton(page, 'Start').click()
  await expect(getButton(page, 'Done')).toBeVisible()
  await expect
    .poll(() => readAgreementTexts(manager, bookingId))
    .toEqual([expect.stringMatching(/48,350.*Terms, version 1 I confirm.*Signed by Carl Client/)])
  expect((await manager.listInspections()).data).toMatchObject([{ kind: 'pickup', imageKeys: [expect.any(String)] }])
}

/** Creates a Property business whose tenant moved in 32 days ago, and was just reminded of a 30-day inspection. */
export const remindTenant = async (server: TestServer) => {
  const manager = await createManager(server, { industryAddon: 'property' })
  await manager.updateBusiness({ body: { requiredDocTypes: [], inspectionIntervalDays: 30 } })
  const business = {
    manager,
    client: await createClient(server, manager),
    item: await createItem(manager, { name: 'Garden flat' }),
  }
  const start = addDays(manager.business.today, -32)
  const { id: bookingId } = await createConfirmedBooking(business, { start, end: addDays(start, 365) })
  await manager.startBooking({ bookingId })
  // The tests of a worker share the server's clock, so the pickup moves instead.
  await server
    .createContext()
    .db.$client.query('update bookings set pickup_date = $1 where id = $2', [start, bookingId])
  await server.runJob('sendInspectionReminders')
  expect((await server.takeMail(business.client.user.email, /Inspection due/)).text).toContain('Garden flat')
  return business
}

/** Answers the prompt on the tenant's Home with no connection, and reconnects. */
export const inspectFlatOffline = async (page: Page, manager: TestMember): Promise<void> => {
  await page.context().setOffline(true)
  await followAction(page, 'Inspect now')
  await page.getByRole('radiogroup', { name: 'Damp' }).getByRole('radio', { name: 'Issue' }).click()
  await getButton(page, 'Mark the rest OK').click()
  await addPhotos(page)
  await getButton(page, 'Send report').click()
  await expect(getRegion(page, 'Not sent yet')).toContainText('Waiting for connection')
  expect((await manager.getDashboard()).overdueInspectionCount).toBe(1)

  await page.context().setOffline(false)
  await expect.poll(async () => (await manager.listNotifications()).data).toMatchObject([{ type: 'inspection_issue' }])
  expect((await manager.getDashboard()).overdueInspectionCount).toBe(0)
}
