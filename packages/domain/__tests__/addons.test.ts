import { expect, test } from '@jest/globals'
import { ADDON_NAMES, ADDONS, getItemIdentifier, listInvalidAttributes, mergeAttributes } from '../src'

const { vehicles, property, none } = ADDONS

test('gives each add-on its required documents and its meter', () => {
  expect(ADDON_NAMES.map((name) => [name, ADDONS[name].requiredDocTypes, ADDONS[name].meterKey])).toEqual([
    ['none', [], null],
    ['vehicles', ['driving_licence'], 'odometer'],
    ['equipment', ['photo_id'], 'hours'],
    ['property', ['photo_id', 'proof_of_income'], 'utilityMeter'],
    ['events', ['photo_id'], null],
  ])
})

test.each(ADDON_NAMES)('names item fields as the identifier and the meter of add-on %s', (name) => {
  const { itemFields, identifierKey, meterKey } = ADDONS[name]

  expect([null, ...itemFields.map(({ key }) => key)]).toEqual(expect.arrayContaining([identifierKey, meterKey]))
})

test('merges attributes, removes empty ones and lowers the case of choices', () => {
  expect(
    mergeAttributes(vehicles, { make: 'Ford', vin: 'WF0' }, { vin: '', fuelType: 'Diesel', roof: 'High' }),
  ).toEqual({
    make: 'Ford',
    fuelType: 'diesel',
    roof: 'High',
  })
})

test.each([
  [vehicles, { year: '2024', odometer: '48200.5', fuelType: 'diesel', roof: 'High' }, []],
  [vehicles, { year: '24', odometer: '48,200', fuelType: 'steam' }, ['year', 'fuelType', 'odometer']],
  [property, { bedrooms: '2.5', bathrooms: '1.5', furnished: 'partly' }, ['bedrooms', 'furnished']],
])('lists the invalid attributes of case %#', (addon, attrs, expectedKeys) => {
  expect(listInvalidAttributes(addon, {}, attrs).map(({ key }) => key)).toEqual(expectedKeys)
})

test('accepts an unchanged value that predates the add-on', () => {
  expect(listInvalidAttributes(vehicles, { year: 'old' }, { year: 'old', make: 'Ford' })).toEqual([])
})

test("prefers the add-on's identifier to the item code", () => {
  const item = { code: 'V-1', attrs: { registration: 'AB12 CDE' } }

  expect([getItemIdentifier(vehicles, item), getItemIdentifier(none, item)]).toEqual(['AB12 CDE', 'V-1'])
})
