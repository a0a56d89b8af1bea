import { execFile } from 'node:child_process'
import { promisify } from 'node:util'
import { expect, test } from '@jest/globals'
import { addDays, countDays, countRentalDays, getEarlierDate, getLaterDate, listDates } from '../src'

test.each([
  ['2031-03-01', '2031-03-04', 3],
  ['2031-03-04', '2031-03-01', -3],
  ['2028-02-28', '2028-03-01', 2],
  ['2100-02-28', '2100-03-01', 1],
  ['1900-01-01', '2200-12-31', 109_937],
])('counts the days from %s to %s as %i, and adds them back', (start, end, expectedCount) => {
  expect(countDays(start, end)).toBe(expectedCount)
  expect(addDays(start, expectedCount)).toBe(end)
})

test('bills a same-day rental as 1 day', () => {
  expect(countRentalDays({ start: '2031-05-05', end: '2031-05-05' })).toBe(1)
})

test('lists the dates of a range without its end', () => {
  expect(listDates({ start: '2030-12-30', end: '2031-01-02' })).toEqual(['2030-12-30', '2030-12-31', '2031-01-01'])
  expect(listDates({ start: '2031-01-02', end: '2031-01-01' })).toEqual([])
})

test('returns the earlier and the later date', () => {
  expect(getEarlierDate('2031-10-01', '2031-09-30')).toBe('2031-09-30')
  expect(getLaterDate('2031-10-01', '2031-09-30')).toBe('2031-10-01')
})

// Jest cannot change the time zone of its own process. Santiago has no midnight on 2027-09-05.
test.each(['Europe/Berlin', 'America/Los_Angeles', 'America/Santiago', 'Australia/Lord_Howe', 'Pacific/Kiritimati'])(
  'counts and shows dates across daylight saving changes with host time zone %s',
  async (timeZone) => {
    const script = `
      import * as domain from '${new URL('../src/index.ts', import.meta.url).href}'
      const dates = domain.listDates({ start: '2027-01-01', end: '2028-01-01' })
      console.log(JSON.stringify({
        timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
        springDayCount: domain.countRentalDays({ start: '2027-03-27', end: '2027-03-29' }),
        autumnDayCount: domain.countRentalDays({ start: '2027-10-31', end: '2027-11-01' }),
        dateCount: new Set(dates).size,
        wrongDates: dates.filter((date, index) =>
          domain.countDays('2027-01-01', date) !== index || domain.formatIsoDate(domain.parseIsoDate(date)) !== date),
        text: domain.createFormatter('EUR', 'en-GB').formatDateRange({ start: '2027-03-27', end: '2027-03-29' }),
      }))`

    const { stdout } = await promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', '--input-type=module', '--eval', script],
      { env: { ...process.env, TZ: timeZone } },
    )

    expect(JSON.parse(stdout)).toEqual({
      timeZone,
      springDayCount: 2,
      autumnDayCount: 1,
      dateCount: 365,
      wrongDates: [],
      text: '27 Mar – 29 Mar 2027',
    })
  },
)
