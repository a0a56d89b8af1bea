import { expect, jest, test } from '@jest/globals'
import { toggleFilterValue } from '../src/lists/use-filters'

test.each<['single' | 'multiple', string, string, string]>([
  ['multiple', '', 'open', 'open'],
  ['multiple', 'open', 'closed', 'open,closed'],
  ['multiple', 'open,closed', 'open', 'closed'],
  ['single', 'open', 'closed', 'closed'],
  ['single', 'open', '', ''],
  ['single', 'open,closed', 'open,closed', ''],
])('a %s filter with value %j toggles option %j to %j', (type, value, optionValue, expectedValue) => {
  const setValue = jest.fn()

  toggleFilterValue({ type, name: 'status', label: 'Status', options: [], value, setValue }, optionValue)

  expect(setValue.mock.calls).toEqual([[expectedValue]])
})
