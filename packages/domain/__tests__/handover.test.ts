import { describe, expect, test } from '@jest/globals'
import {
  appendStrokePoint,
  buildSignaturePath,
  findLatestInspection,
  findReturnTime,
  getInspectionDueDate,
  isSignatureDrawn,
  listChecklistChanges,
  listInspectionSubjects,
  measureUsage,
  proposeReturnCharges,
  toSignaturePoint,
  type InspectionKind,
  type MeterReading,
  type ReturnedRental,
} from '../src'

const listReadings = (itemId: string, ...rows: [InspectionKind, number | null, number?][]): MeterReading[] =>
  rows.map(([kind, reading, previousReading = null], at) => ({ itemId, kind, reading, previousReading, at }))

const VAN_LINE = { id: 'line', qty: 1, dailyRate: 5000, dailyAllowance: 100, usagePrice: 25 }
const VAN_PERIOD = {
  bookingItemId: 'line',
  itemId: 'van',
  name: 'Van',
  qty: 1,
  start: '2031-03-01',
  end: '2031-03-04',
  isSwappedOut: false,
}

const createRental = (fields: Partial<ReturnedRental> = {}): ReturnedRental => ({
  start: '2031-03-01',
  end: '2031-03-04',
  returnDate: '2031-03-06',
  items: [VAN_LINE],
  periods: [VAN_PERIOD],
  readings: listReadings('van', ['pickup', 48_200], ['return', 48_940]),
  charges: [],
  decidedKeys: [],
  ...fields,
})

const listAmounts = (fields: Partial<ReturnedRental>): Record<string, number> =>
  Object.fromEntries(proposeReturnCharges(createRental(fields)).map(({ key, amount }) => [key, amount]))

describe('proposeReturnCharges', () => {
  test('charges two late days, and the use above the allowance of all five days', () => {
    expect(proposeReturnCharges(createRental())).toEqual([
      { key: 'late', kind: 'late', dayCount: 2, dailyAmount: 5000, amount: 10_000 },
      {
        key: 'usage:van',
        kind: 'usage',
        itemId: 'van',
        itemName: 'Van',
        usage: 740,
        allowance: 500,
        usagePrice: 25,
        amount: 6000,
      },
    ])
  })

  test.each<[string, Partial<ReturnedRental>, Record<string, number>]>([
    ['a punctual return', { returnDate: '2031-03-04' }, { 'usage:van': 11_000 }],
    ['an early return, which keeps the booked allowance', { returnDate: '2031-03-02' }, { 'usage:van': 11_000 }],
    [
      'a late pickup, which keeps the booked allowance',
      { periods: [{ ...VAN_PERIOD, start: '2031-03-03' }] },
      { late: 10_000, 'usage:van': 6000 },
    ],
    ['use equal to the allowance', { readings: listReadings('van', ['pickup', 0], ['return', 500]) }, { late: 10_000 }],
    ['no return reading', { readings: listReadings('van', ['pickup', 48_200], ['return', null]) }, { late: 10_000 }],
    ['no usage price', { items: [{ ...VAN_LINE, usagePrice: null }] }, { late: 10_000 }],
    ['no allowance', { items: [{ ...VAN_LINE, dailyAllowance: null }] }, { late: 10_000, 'usage:van': 18_500 }],
    [
      'decimal readings',
      { readings: listReadings('van', ['pickup', 1000.2], ['return', 1500.3]) },
      { late: 10_000, 'usage:van': 3 },
    ],
    [
      'several items',
      { items: [VAN_LINE, { ...VAN_LINE, id: 'chairs', qty: 40, dailyRate: 150 }] },
      { late: 22_000, 'usage:van': 6000 },
    ],
    ['a late charge entered by hand', { charges: [{ kind: 'late', itemId: 'van' }] }, { 'usage:van': 6000 }],
    [
      'a usage charge of another item',
      { charges: [{ kind: 'usage', itemId: 'other' }] },
      { late: 10_000, 'usage:van': 6000 },
    ],
    ['decided proposals', { decidedKeys: ['late', 'usage:van'] }, {}],
  ])('handles %s', (_, fields, expectedAmounts) => {
    expect(listAmounts(fields)).toEqual(expectedAmounts)
  })

  test('counts use and allowance per item across a swap', () => {
    expect(
      listAmounts({
        periods: [
          { ...VAN_PERIOD, itemId: 'spare', start: '2031-03-03' },
          { ...VAN_PERIOD, end: '2031-03-03', isSwappedOut: true },
        ],
        readings: [
          ...listReadings('van', ['pickup', 48_200], ['return', 48_440]),
          ...listReadings('spare', ['return', 9400, 9000]),
        ],
      }),
    ).toEqual({ late: 10_000, 'usage:van': 1000, 'usage:spare': 2500 })
  })
})

test.each<[string, MeterReading[], number]>([
  ['a reading in between', listReadings('van', ['pickup', 100], ['periodic', 150], ['return', 400]), 300],
  ['a corrected pickup reading', listReadings('van', ['pickup', 10], ['pickup', 100], ['return', 400]), 300],
  ['a corrected return reading', listReadings('van', ['pickup', 100], ['return', 4000], ['return', 400]), 300],
  [
    'two handovers of one item',
    listReadings('van', ['pickup', 100], ['return', 150], ['pickup', 900], ['return', 920]),
    70,
  ],
  ['no pickup reading', listReadings('van', ['return', 400, 250]), 150],
  ['no earlier value', listReadings('van', ['return', 400]), 0],
])('measures use with %s', (_, readings, expectedUsage) => {
  expect(measureUsage(readings, 'van')).toBe(expectedUsage)
})

test('gives each metered unit an inspection of its own', () => {
  const items = [
    { itemId: 'van', qty: 1 },
    { itemId: 'trailer', qty: 1 },
    { itemId: 'straps', qty: 6 },
  ]

  expect(listInspectionSubjects('vehicles', items)).toEqual(['van', 'trailer', null])
  expect(listInspectionSubjects('events', items)).toEqual([null])
  expect(listInspectionSubjects('events', items.slice(2))).toEqual(['straps'])
})

test('an inspection of the whole booking covers the items that have none of their own', () => {
  const van = { kind: 'return', itemId: 'van', at: 20 } as const
  const wholeBooking = { kind: 'return', itemId: null, at: 30 } as const

  expect(findLatestInspection([{ ...van, at: 10 }, van, wholeBooking], 'return', 'van')).toBe(van)
  expect(findLatestInspection([van], 'pickup', 'van')).toBeNull()
  expect(findReturnTime([van], ['van', 'trailer'])).toBeNull()
  expect(findReturnTime([van, wholeBooking], ['van', 'trailer'])).toBe(30)
})

test('lists the checklist rows that changed, by label', () => {
  expect(
    listChecklistChanges(
      [
        { label: 'glass', result: 'issue' },
        { label: 'bodywork', result: 'ok' },
      ],
      [
        { label: 'bodywork', result: 'issue' },
        { label: 'glass', result: 'issue' },
        { label: 'roof', result: 'issue' },
      ],
    ),
  ).toEqual([
    { label: 'bodywork', from: 'ok', to: 'issue' },
    { label: 'roof', from: 'na', to: 'issue' },
  ])
})

test.each([
  [{}, 30, '2031-02-02'],
  [{ lastInspectionDate: '2031-02-10' }, 30, '2031-03-12'],
  [{ lastInspectionDate: '2030-12-20' }, 30, '2031-02-02'],
  [{ end: '2031-02-02' }, 30, null],
  [{ status: 'confirmed' as const }, 30, null],
  [{}, null, null],
])('the next inspection of %j at an interval of %j days is due on %j', (fields, intervalDays, expectedDate) => {
  const booking = {
    status: 'active' as const,
    start: '2031-01-01',
    end: '2031-12-31',
    pickupDate: '2031-01-03',
    lastInspectionDate: null,
  }

  expect(getInspectionDueDate({ ...booking, ...fields }, intervalDays)).toBe(expectedDate)
})

describe('signature', () => {
  test('scales positions to the box, and clamps them', () => {
    expect(toSignaturePoint({ x: 150, y: 50.2 }, 300)).toEqual([300, 100])
    expect(toSignaturePoint({ x: -5, y: 900 }, 300)).toEqual([0, 280])
  })

  test('drops a point that is too close to the last one', () => {
    expect(appendStrokePoint([[10, 10]], [11, 11])).toEqual([[10, 10]])
    expect(appendStrokePoint([[10, 10]], [13, 10])).toEqual([
      [10, 10],
      [13, 10],
    ])
  })

  test('does not take taps for a signature', () => {
    expect(isSignatureDrawn([[[10, 10]], [[200, 200]]])).toBe(false)
    expect(
      isSignatureDrawn([
        [
          [10, 10],
          [50, 10],
        ],
      ]),
    ).toBe(true)
  })

  test('builds curves through the midpoints, and a dot for a tap', () => {
    expect(
      buildSignaturePath([
        [
          [0, 0],
          [10, 20],
          [30, 20],
        ],
        [[5, 5]],
      ]),
    ).toBe('M0 0Q0 0 5 10Q10 20 20 20L30 20M5 5L5 5')
  })
})
