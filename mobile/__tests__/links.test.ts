import { expect, test } from '@jest/globals'
import { parseServerUrl } from '../src/context/server-context'
import { parseLink } from '../src/navigation/links'

test.each([
  ['rentlark://invite/ABCD2345', { name: 'invite', code: 'ABCD2345', query: {} }],
  ['rentlark:///invite/ABCD2345', { name: 'invite', code: 'ABCD2345', query: {} }],
  ['exp://192.0.2.1:8081/--/invite/ABCD2345', { name: 'invite', code: 'ABCD2345', query: {} }],
  ['rentlark://b/7/bookings/new', { name: 'newBooking', businessId: '7', query: {} }],
  ['rentlark://b/7/bookings/9', { name: 'booking', businessId: '7', bookingId: '9', query: {} }],
  [
    'rentlark://b/7/items?search=van+%26+trailer&businessId=8',
    { name: 'items', businessId: '7', query: { search: 'van & trailer', businessId: '8' } },
  ],
])('parseLink reads the route of %s', (url, expectedRoute) => {
  expect(parseLink(url)).toEqual({ route: expectedRoute, serverUrl: null })
})

test('parseLink reads the server that a link names', () => {
  expect(parseLink('rentlark://invite/ABCD2345?server=https%3A%2F%2Fhire.example.test%2F')?.serverUrl).toBe(
    'https://hire.example.test',
  )
})

test.each([
  'rentlark://',
  'rentlark://unknown',
  'rentlark://invite/%E0%A4%A',
  'rentlark://invite/A?server=file:///x',
  'text',
])('parseLink returns null for %s', (url) => {
  expect(parseLink(url)).toBeNull()
})

test.each([
  [' Hire.Example.test ', 'https://hire.example.test'],
  ['https://hire.example.test:443/b/7/bookings?status=active', 'https://hire.example.test'],
  ['http://192.0.2.1:4000', 'http://192.0.2.1:4000'],
  ['hire.example.test@other.example.test', null],
  ['ftp://hire.example.test', null],
  ['hire.example.test:99999', null],
  ['two words', null],
  ['', null],
])('parseServerUrl converts "%s" to %s', (text, expectedUrl) => {
  expect(parseServerUrl(text)).toBe(expectedUrl)
})
