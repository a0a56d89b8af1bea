import { expect, test } from '@jest/globals'
import { buildEmailUri, buildPhoneUri } from '../src'

test.each([
  ['+1 (202) 555-0143', 'tel:+12025550143'],
  ['+44 (0)20 7946 0123', 'tel:+442079460123'],
  ['0049 (0) 30/1234.567', 'tel:0049301234567'],
  ['(020) 7946 0123', 'tel:02079460123'],
])('builds the URI of phone number %s', (phone, expectedUri) => {
  expect(buildPhoneUri(phone)).toBe(expectedUri)
})

test.each([
  ['carl@example.test', 'mailto:carl@example.test'],
  ['carl?subject=hi&x@example.test', 'mailto:carl%3Fsubject%3Dhi%26x@example.test'],
])('builds the URI of email %s without header fields', (email, expectedUri) => {
  expect(buildEmailUri(email)).toBe(expectedUri)
})
