import { expect, test } from '@jest/globals'
import { describeAuditEvent, ENDPOINTS, isMutation } from '@rentlark/contract'
import { AUDIT_FIELDS, createFormatter, getAuditFormat } from '@rentlark/domain'
import {
  createConfirmedBooking,
  createItem,
  createKeyCaller,
  createTestBusiness,
  uploadTestImage,
  type TestMember,
} from '@rentlark/dev/testing'
import { loadTranslator, type Language } from '@rentlark/lang'
import { createScenario, ENDPOINT_NAMES, getSample, sendRequest, setUpScenarioServer } from './support/endpoint-samples'

const server = setUpScenarioServer()

/** A UUID, an ISO date, an identifier, a marker, or the text of a value that is not a string. */
const RAW_TEXT = /[\da-f]{8}-[\da-f]{4}|\d{4}-\d\d-\d\d|[a-z]_[a-z]|[a-z][A-Z]|[<{[]|undefined|null|NaN/

const readAuditLog = async (manager: TestMember, language: Language = 'en') => {
  const wording = { ...(await loadTranslator(language)), formatter: createFormatter('USD', language) }
  return (await manager.listAuditEvents({ query: { limit: 200 } })).data.map((event) => {
    const { sentence, changes } = describeAuditEvent(event, wording)
    const choices = Object.entries(event.changes).filter(([field]) => getAuditFormat(field) === 'choice')
    return {
      fields: Object.keys(event.changes),
      lines: [
        sentence.map(({ text }) => text).join(''),
        ...changes.map(({ label, from, to }) => `${label}: ${from === null ? '' : `${from} → `}${to}`),
      ],
      choiceTexts: choices.map(
        (choice) =>
          describeAuditEvent({ ...event, action: 'updated', changes: Object.fromEntries([choice]) }, wording).changes[0]
            ?.to ?? choice[0],
      ),
    }
  })
}

const readLatestLines = async (manager: TestMember, language?: Language) =>
  (await readAuditLog(manager, language))[0]?.lines

test.each(ENDPOINT_NAMES.filter((name) => isMutation(ENDPOINTS[name]) && ENDPOINTS[name].access !== 'public'))(
  '%s leaves a log with no raw value',
  async (name) => {
    const {
      roles: [role = 'client'],
      prepareInput,
    } = getSample(name)
    const scenario = await createScenario(server)
    await sendRequest(server, name, await prepareInput(scenario, role), scenario[role])

    for (const { fields, lines, choiceTexts } of await readAuditLog(scenario.manager)) {
      expect(Object.values(AUDIT_FIELDS).flat()).toEqual(expect.arrayContaining(fields))
      expect(
        lines.join('\n').replaceAll(scenario.businessMarker, '').replaceAll(scenario.clientMarker, ''),
      ).not.toMatch(RAW_TEXT)
      expect(choiceTexts.filter((text) => !/^[A-Z]/.test(text))).toEqual([])
    }
  },
)

test("formats an item's old and new values in both languages, and names the API key", async () => {
  const { manager, item } = await createTestBusiness(server, { industryAddon: 'vehicles' })
  const { id: taxRateId } = await manager.createTaxRate({ body: { name: 'VAT', percent: 19 } })
  const imageKeys = [await uploadTestImage(manager)]
  const caller = await createKeyCaller(server, manager, 'write')

  await caller.updateItem({
    itemId: item.id,
    body: {
      name: '<actor> van',
      dailyRate: 123_450,
      status: 'maintenance',
      attrs: { fuelType: 'petrol' },
      taxRateId,
      imageKeys,
    },
  })

  expect(await readLatestLines(manager)).toEqual([
    'Website (API key) changed the item <actor> van',
    'Name: Transit van → <actor> van',
    'Fuel type: Petrol',
    'Status: Available → Maintenance',
    'Daily rate: $50.00 → $1,234.50',
    'Photos: 1 image added',
    'Own tax rate: VAT',
  ])
  expect(await readLatestLines(manager, 'de')).toEqual(
    expect.arrayContaining([
      'Website (API-Schlüssel) hat das Mietobjekt <actor> van geändert',
      'Tagespreis: 50,00\u00a0$ → 1.234,50\u00a0$',
    ]),
  )
})

test('shows only the changed lines of a booking, and the changed part of a long text', async () => {
  const business = await createTestBusiness(server)
  const { manager, item } = business
  const chair = await createItem(manager, { name: 'Chair', dailyRate: 100, stockQuantity: 50 })
  const booking = await createConfirmedBooking(business, { notes: `${'a'.repeat(300)}1`, internalNotes: 'Call first' })

  await manager.updateBooking({
    bookingId: booking.id,
    body: {
      end: '2131-03-05',
      items: [{ itemId: item.id }, { itemId: chair.id, qty: 20 }],
      notes: `${'a'.repeat(300)}2`,
      internalNotes: '',
    },
  })

  expect(await readLatestLines(manager)).toEqual([
    'Maria Manager changed booking #1001',
    'End: Mar 4, 2131 → Mar 5, 2131',
    'Items: 20 × Chair added',
    `Notes: …${'a'.repeat(40)}1 → …${'a'.repeat(40)}2`,
    'Subtotal: $150.00 → $280.00',
    'Internal notes: Call first → None',
  ])
})
