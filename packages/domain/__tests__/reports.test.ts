import { expect, test } from '@jest/globals'
import { calculateUtilization, getTaxKey, parseTaxKey, resolveReportPeriod, splitRangeByMonth } from '../src'

test.each<[Parameters<typeof resolveReportPeriod>[0], string, string, string]>([
  ['this_month', '2028-02-29', '2028-02-01', '2028-02-29'],
  ['last_month', '2028-03-31', '2028-02-01', '2028-02-29'],
  ['this_quarter', '2028-06-30', '2028-04-01', '2028-06-30'],
  ['last_quarter', '2028-01-01', '2027-10-01', '2027-12-31'],
  ['this_year', '2028-12-31', '2028-01-01', '2028-12-31'],
  ['last_year', '2028-05-31', '2027-01-01', '2027-12-31'],
  ['last_12_months', '2028-01-31', '2027-02-01', '2028-01-31'],
])('resolves %s on %s', (period, today, from, to) => {
  expect(resolveReportPeriod(period, today)).toEqual({ from, to })
})

test('splits a range into months, of which the first and last can be partial', () => {
  expect(splitRangeByMonth({ from: '2027-12-31', to: '2028-03-01' })).toEqual([
    { from: '2027-12-31', to: '2027-12-31' },
    { from: '2028-01-01', to: '2028-01-31' },
    { from: '2028-02-01', to: '2028-02-29' },
    { from: '2028-03-01', to: '2028-03-01' },
  ])
})

test('has no utilization without available days', () => {
  expect(calculateUtilization({ rentedDays: 2, availableDays: 3 })).toBe(66.7)
  expect(calculateUtilization({ rentedDays: 0, availableDays: 0 })).toBeNull()
})

test.each([
  { taxRate: 8.875, taxName: 'NY 8.875% sales tax' },
  { taxRate: 0, taxName: null },
])('parses the key of %j', (tax) => {
  expect(parseTaxKey(getTaxKey(tax))).toEqual(tax)
})
