import { describe, expect, jest, test } from '@jest/globals'
import { buildRoutePath, type Route } from '@rentlark/contract'
import { createSampleBusiness, InMemoryRentalApi } from '@rentlark/dev/in-memory-api'
import { createFakePaymentGateway } from '@rentlark/dev/payment-gateway'
import type { Role } from '@rentlark/domain'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { Linking, Share } from 'react-native'
import { pressButton } from './support/press-button'
import { openLink, renderApp } from './support/render-app'

const getVisibleText = () =>
  screen
    .getAllByText(/./)
    .map(({ children }) => children.join(''))
    .join('\n')

/** A business with a confirmed 3-day booking of 180.00 that starts today, its issued invoice, and one report of each kind. */
const createScenario = async () => {
  const backend = new InMemoryRentalApi()
  const sample = await createSampleBusiness(backend, {
    uri: 'file:///licence.jpg',
    name: 'licence.jpg',
    type: 'image/jpeg',
  })
  const { manager, client, service, business } = sample
  const { id: bookingId } = await sample.createBooking(0, 3, { services: [{ serviceId: service.id }], confirm: true })
  const { id: invoiceId } = await manager.issueInvoice({
    invoiceId: (await manager.createInvoice({ body: { bookingId } })).id,
  })
  const { id: incidentId } = await client.createIncident({
    body: { bookingId, type: 'damage', occurredAt: Date.now(), description: 'Dent in the rear door' },
  })
  const { id: inspectionId } = await client.createInspection({
    body: { bookingId, checklist: [{ label: 'tyres', result: 'ok' }], notes: 'Tread is even' },
  })

  const openApp = (role: Role, route: Route = { name: 'home' }) =>
    renderApp({
      createApi: backend.createApi,
      createPaymentGateway: (api) => createFakePaymentGateway(api, backend.processor),
      token: sample[role].token,
      route: { ...route, businessId: business.id },
    })

  const expectScreens = async (expectedTexts: [Route, RegExp][]) => {
    for (const [route, expectedText] of expectedTexts) {
      await openLink(`rentlark:/${buildRoutePath(route, business.id)}`)
      await waitFor(() => expect(getVisibleText()).toMatch(expectedText))
      expect(screen.queryByText('Retry')).toBeNull()
    }
  }
  return { ...sample, backend, bookingId, invoiceId, incidentId, inspectionId, openApp, expectScreens }
}

describe('every screen shows its records', () => {
  test.each(['manager', 'client'] as const)('the shared screens, for a %s', async (role) => {
    const { openApp, expectScreens, item, bookingId, invoiceId, documentId, incidentId, inspectionId } =
      await createScenario()
    await openApp(role)

    await expectScreens([
      [{ name: 'home' }, /Transit van/],
      [{ name: 'bookings' }, /#1001/],
      [{ name: 'booking', bookingId }, /Child seat/],
      [{ name: 'item', itemId: item.id }, /\$50\.00/],
      [{ name: 'newBooking', query: { itemId: item.id } }, /already booked/],
      [{ name: 'invoices' }, /INV-0001/],
      [{ name: 'invoice', invoiceId }, /\$150\.00/],
      [{ name: 'documents' }, /Driving licence/],
      [{ name: 'document', documentId }, /Approved/],
      [{ name: 'newDocument' }, /0 of 4/],
      [{ name: 'incidents' }, /Damage/],
      [{ name: 'incident', incidentId }, /Dent in the rear door/],
      [{ name: 'newIncident', query: { bookingId } }, /What happened\?/],
      [{ name: 'inspections' }, /#1001/],
      [{ name: 'inspection', inspectionId }, /Tread is even/],
      [{ name: 'newInspection', query: { bookingId } }, /Warning lights/],
      [{ name: 'settings' }, /Sign out/],
    ])
  })

  test("the manager's screens", async () => {
    const { openApp, expectScreens, item, clientId, bookingId, inviteCode } = await createScenario()
    await openApp('manager')

    await expectScreens([
      [{ name: 'items' }, /\$50\.00/],
      [{ name: 'editItem', itemId: item.id }, /Odometer/],
      [{ name: 'services' }, /Child seat/],
      [{ name: 'editBooking', bookingId }, /\$180\.00/],
      [{ name: 'clients' }, /Carl Client/],
      [{ name: 'client', clientId }, /INV-0001/],
      [{ name: 'editClient', clientId }, /Legal name/],
      [{ name: 'invites' }, new RegExp(`${inviteCode}|carl@example`)],
      [{ name: 'availability' }, /Today/],
      [{ name: 'compliance' }, /Compliance/],
      [{ name: 'businessSettings' }, /Team/],
    ])
  })

  test("the client's screens", async () => {
    const { openApp, expectScreens, bookingId } = await createScenario()
    await openApp('client')

    await expectScreens([
      [{ name: 'browse' }, /\$50\.00/],
      [{ name: 'changeBooking', bookingId }, /Child seat/],
      [{ name: 'onboarding' }, /approved|terms/i],
    ])
  })
})

test('acceptance check 4: an overlapping booking is refused with the conflict', async () => {
  const { openApp, createBooking } = await createScenario()
  await openApp('manager', { name: 'booking', bookingId: (await createBooking(2, 4)).id })

  await pressButton('Confirm')

  expect(await screen.findByText('This item is already booked for those dates.')).toBeTruthy()
})

test('acceptance check 6: a card payment shows the receipt, and pays the invoice', async () => {
  const { openApp, manager, invoiceId } = await createScenario()
  await openApp('client', { name: 'invoice', invoiceId })

  await pressButton('Pay')

  await screen.findByRole('heading', { name: 'Receipt' })
  expect((await manager.listPayments()).data).toMatchObject([{ method: 'card', amount: 18_000, status: 'succeeded' }])
})

test('acceptance check 7: a declined card shows an error, and leaves the balance', async () => {
  const { openApp, manager, invoiceId } = await createScenario()
  await manager.createPayment({ body: { invoiceId, amount: 98, method: 'cash' } })
  await openApp('client', { name: 'invoice', invoiceId })

  await pressButton('Pay')

  await screen.findByText(/The card was declined/)
  expect(await manager.getInvoice({ invoiceId })).toMatchObject({ balance: 17_902 })
})

test('acceptance check 9: a report that is made offline is sent once the server answers', async () => {
  const { openApp, backend, manager, bookingId } = await createScenario()
  await openApp('client', { name: 'newIncident', query: { bookingId } })
  fireEvent.changeText(await screen.findByLabelText('What happened?'), 'Cracked wing mirror')
  backend.isOffline = true

  await pressButton('Send report')
  await screen.findAllByText(/Offline/)
  backend.isOffline = false

  await screen.findByText('Incident report sent')
  expect((await manager.listIncidents()).data.map(({ description }) => description).sort()).toEqual([
    'Cracked wing mirror',
    'Dent in the rear door',
  ])
})

test("acceptance check 11: Call opens the dialler with the client's number", async () => {
  const { openApp, bookingId } = await createScenario()
  jest.mocked(Linking.openURL).mockResolvedValueOnce(true)
  await openApp('manager', { name: 'booking', bookingId })

  await pressButton('Call')

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+12025550143')
})

test('a link waits until the open form dialog is closed', async () => {
  const { openApp, business, invoiceId } = await createScenario()
  await openApp('manager', { name: 'invoice', invoiceId })
  await pressButton('Record payment')
  const amountInput = await screen.findByLabelText('Amount')
  await act(async () => fireEvent.changeText(amountInput, '12'))

  await openLink(`rentlark:/${buildRoutePath({ name: 'services' }, business.id)}`)
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('12')
  await pressButton('Close')
  await pressButton('Discard')

  expect(await screen.findByRole('heading', { name: 'Services' })).toBeOnTheScreen()
})

test('a new invite goes to the share sheet', async () => {
  const { openApp, manager } = await createScenario()
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
  await openApp('manager', { name: 'newInvite' })
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Nina Newcomer')
  fireEvent.changeText(screen.getByLabelText('Email'), 'nina@example.test')

  await pressButton('Send invite')
  await pressButton('Share')

  const [invite] = (await manager.listInvites({ query: { status: 'open' } })).data
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(invite!.shareUrl) })
})
