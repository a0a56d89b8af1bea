import { describe, expect, test } from '@jest/globals'
import { buildAgreementContent, type EndpointInput } from '@rentlark/contract'
import {
  createClient,
  createConfirmedBooking,
  createItem,
  createManager,
  extractPdfText,
  TEST_SIGNATURE,
} from '@rentlark/dev/testing'
import { createFormatter } from '@rentlark/domain'
import { loadTranslator } from '@rentlark/lang'
import { setUpServer } from './support/server'

const server = setUpServer()

/** Starts a rental from 1 to 4 March 2031 at 50.00 a day, with 100 a day included and 0.25 above that. */
const startRental = async () => {
  server.clock.setTime('2031-03-01T10:00:00Z')
  const manager = await createManager(server, { industryAddon: 'vehicles', timeZone: 'UTC' })
  await manager.updateBusiness({ body: { requiredDocTypes: [], terms: 'No smoking in the van.' } })
  const client = await createClient(server, manager)
  const item = await createItem(manager, {
    deposit: 30_000,
    dailyAllowance: 100,
    usagePrice: 25,
    attrs: { registration: 'AB12 CDE' },
  })
  const { id: bookingId } = await createConfirmedBooking(
    { manager, client, item },
    { start: '2031-03-01', end: '2031-03-04' },
  )
  const createInspection = (body: Partial<EndpointInput<'createInspection', 'body'>>, reporter = manager) =>
    reporter.createInspection({ body: { bookingId, checklist: [], ...body } })
  await createInspection({
    kind: 'pickup',
    reading: 48_200,
    checklist: [{ label: 'glass', result: 'issue' }],
    notes: 'Chip in the windscreen',
  })
  const booking = await manager.startBooking({ bookingId })

  const signAgreement = (body: Partial<EndpointInput<'createAgreement', 'body'>> = {}) =>
    manager.createAgreement({
      body: { bookingId, signerName: 'Carl Client', strokes: TEST_SIGNATURE, termsVersion: 2, ...body },
    })
  const listProposals = async () =>
    (await manager.getHandover({ bookingId })).proposedCharges.map(({ kind, amount }) => [kind, amount])
  return { manager, client, item, booking, bookingId, createInspection, signAgreement, listProposals }
}

describe('agreements', () => {
  test('the PDF holds the parties, rental, prices, condition and terms, and is mailed to the client', async () => {
    const { client, bookingId, signAgreement } = await startRental()

    const { id: agreementId } = await signAgreement({ signedAt: Date.parse('2031-03-01T09:45:00Z') })

    const file = Buffer.from(await client.getAgreementPdf({ agreementId }))
    const text = await extractPdfText(file)
    for (const expectedText of [
      'Harbour Hire',
      'Transit van · AB12 CDE',
      'Mar 1 – Mar 4, 2031',
      '100 a day included, then $0.25 per unit',
      'Total $150.00',
      'Refundable deposit $300.00',
      '48,200',
      'Glass',
      'Chip in the windscreen',
      'No smoking in the van.',
      'Signed by Carl Client on Mar 1, 2031, 9:45:00 AM UTC',
    ]) {
      expect(text).toContain(expectedText)
    }
    expect((await client.getHandover({ bookingId })).agreements).toMatchObject([{ id: agreementId, termsVersion: 2 }])
    const { attachments, text: mailText } = await server.takeMail(client.user.email, /Rental agreement/)
    expect(mailText).toContain('Transit van (AB12 CDE)')
    expect(attachments.map(({ content }) => content.equals(file))).toEqual([true])
  })

  test('a signature accepts its version of the terms, unless the client has accepted a later one', async () => {
    const { manager, client, signAgreement } = await startRental()
    const signedAt = Date.parse('2031-03-01T09:45:00Z')
    await manager.updateBusiness({ body: { terms: 'No pets.' } })

    await signAgreement({ termsVersion: 3, signedAt })
    await signAgreement({ termsVersion: 2 })

    expect(await manager.getAcceptedTerms({ membershipId: client.membershipId })).toEqual({
      version: 3,
      acceptedAt: signedAt,
      text: 'No pets.',
    })
  })

  test('a signature that arrives late keeps the terms and the booking that were shown', async () => {
    const { manager, booking, bookingId, signAgreement } = await startRental()
    const wording = {
      ...(await loadTranslator('en')),
      formatter: createFormatter('USD', 'en'),
      addonName: 'vehicles' as const,
    }
    const content = buildAgreementContent(booking, [], wording)
    await manager.updateBusiness({ body: { terms: 'No pets.' } })
    await manager.updateBooking({ bookingId, body: { end: '2031-03-09' } })

    const agreement = await signAgreement({ content, strokes: undefined, signerName: 'Карл Клиент' })

    const text = await extractPdfText(await manager.getAgreementPdf({ agreementId: agreement.id }))
    expect(agreement).toMatchObject({ end: '2031-03-04', subtotal: 15_000 })
    expect(text).toMatch(/Total \$150\.00.*Terms, version 2 No smoking in the van\..*Карл Клиент signed by typing/)
    expect(text).not.toContain('No pets')
  })

  test('the file is unchanged after edits and after the client deletes their account', async () => {
    const { manager, client, bookingId, signAgreement } = await startRental()
    const { id: agreementId } = await signAgreement()
    const file = Buffer.from(await manager.getAgreementPdf({ agreementId }))

    await manager.updateBusiness({ body: { name: 'Renamed Hire', terms: 'No pets.' } })
    await manager.completeBooking({ bookingId })
    await client.deleteAccount()

    expect(Buffer.from(await manager.getAgreementPdf({ agreementId })).equals(file)).toBe(true)
  })

  test('returns 404 to another client and another business, and 403 to a client who signs', async () => {
    const { manager, client, bookingId, signAgreement } = await startRental()
    const { id: agreementId } = await signAgreement()

    for (const unrelatedMember of [await createClient(server, manager), await createManager(server)]) {
      await expect(unrelatedMember.getAgreementPdf({ agreementId })).rejects.toMatchObject({ status: 404 })
      await expect(unrelatedMember.getHandover({ bookingId })).rejects.toMatchObject({ status: 404 })
    }
    await expect(
      client.createAgreement({ body: { bookingId, signerName: 'Carl', termsVersion: 2 } }),
    ).rejects.toMatchObject({ status: 403 })
  })

  test('returns 422 for unknown terms, a tap, and a point outside the box', async () => {
    const { signAgreement } = await startRental()

    await expect(signAgreement({ termsVersion: 3 })).rejects.toMatchObject({ status: 422 })
    await expect(signAgreement({ strokes: [[[5, 5]]] })).rejects.toMatchObject({ status: 422 })
    await expect(
      signAgreement({
        strokes: [
          [
            [5, 5],
            [601, 5],
          ],
        ],
      }),
    ).rejects.toMatchObject({ status: 422 })
  })
})

describe('proposed charges', () => {
  test('Complete proposes charges at the prices of the booking, to managers only, and adds none', async () => {
    const { manager, client, item, bookingId, createInspection, listProposals } = await startRental()
    await manager.updateItem({ itemId: item.id, body: { dailyRate: 9000, dailyAllowance: 1, usagePrice: 900 } })
    server.clock.setTime('2031-03-06T10:00:00Z')
    await createInspection({ reading: 48_940 })

    expect((await manager.completeBooking({ bookingId })).charges).toEqual([])
    server.clock.setTime('2031-03-20T10:00:00Z')

    expect(await listProposals()).toEqual([
      ['late', 10_000],
      ['usage', 6000],
    ])
    expect((await client.getHandover({ bookingId })).proposedCharges).toEqual([])
  })

  test('a proposal is decided once, and does not return when its charge is removed', async () => {
    const { manager, item, bookingId, createInspection, listProposals } = await startRental()
    server.clock.setTime('2031-03-06T10:00:00Z')
    await createInspection({ kind: 'return', reading: 48_940 })
    const acceptCharge = () =>
      manager.acceptProposedCharge({ bookingId, body: { key: 'late', label: 'Late return', amount: 8000 } })

    const results = await Promise.allSettled([acceptCharge(), acceptCharge()])
    await manager.waiveProposedCharge({ bookingId, body: { key: `usage:${item.id}` } })

    const { charges } = await manager.getBooking({ bookingId })
    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected'])
    expect(charges).toMatchObject([{ kind: 'late', label: 'Late return', amount: 8000 }])
    await manager.deleteCharge({ bookingId, chargeId: charges[0]!.id })
    expect(await listProposals()).toEqual([])
    await expect(acceptCharge()).rejects.toMatchObject({ status: 409, code: 'invalid_transition' })
  })

  test('late days end at the capture time of a manager’s return inspection, and not of a client’s', async () => {
    const { client, createInspection, listProposals } = await startRental()
    server.clock.setTime('2031-03-08T10:00:00Z')

    await createInspection({ kind: 'return', at: Date.parse('2031-03-04T10:00:00Z') }, client)
    expect(await listProposals()).toEqual([['late', 20_000]])
    await createInspection({ kind: 'return', at: Date.parse('2031-03-05T10:00:00Z') })
    expect(await listProposals()).toEqual([['late', 5000]])
  })

  test('meter use is counted per item across a swap', async () => {
    const { manager, item, bookingId, createInspection, listProposals } = await startRental()
    const spare = await createItem(manager, { name: 'Spare van', attrs: { odometer: '9000' } })
    server.clock.setTime('2031-03-03T10:00:00Z')
    await manager.swapBookingItem({ bookingId, body: { itemId: item.id, replacementItemId: spare.id } })
    await createInspection({ kind: 'return', itemId: item.id, reading: 48_440 })
    server.clock.setTime('2031-03-04T10:00:00Z')
    await createInspection({ kind: 'return', itemId: spare.id, reading: 9300 })

    expect(await listProposals()).toEqual([
      ['usage', 1000],
      ['usage', 5000],
    ])
  })
})

test('a manager records damage with its charge in one step, and a client cannot', async () => {
  const { manager, client, item, bookingId } = await startRental()
  const body = {
    bookingId,
    type: 'damage' as const,
    occurredAt: server.clock.getTime(),
    description: 'Dent in the rear door',
    charge: { label: 'Dent', amount: 12_000 },
  }

  await expect(client.createIncident({ body })).rejects.toMatchObject({ status: 403 })
  const incident = await manager.createIncident({ body })

  expect((await manager.getBooking({ bookingId })).charges).toMatchObject([
    { kind: 'damage', amount: 12_000, incidentId: incident.id, itemId: item.id },
  ])
})
