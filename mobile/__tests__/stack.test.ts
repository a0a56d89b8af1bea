import { expect, test } from '@jest/globals'
import type { Route } from '@rentlark/contract'
import { createPushAction, createReplaceAction, createStackEntry } from '../src/navigation/stack'

type Case = [description: string, stack: Route[], target: Route, expectedType: string | undefined]

const createEntry = (route: Route) => createStackEntry(route, 'business-1')

const BOOKING: Route = { name: 'booking', bookingId: '1' }

test.each<Case>([
  ['pushes a record onto its list', [{ name: 'bookings' }], BOOKING, 'PUSH'],
  ['pushes a record onto Settings', [{ name: 'settings' }], BOOKING, 'PUSH'],
  ['ignores the second tap of a double tap', [{ name: 'bookings' }, BOOKING], BOOKING, undefined],
  ['starts a new stack in another business', [{ name: 'bookings' }], { ...BOOKING, businessId: 'business-2' }, 'RESET'],
])('createPushAction %s', (_description, stack, target, expectedType) => {
  expect(createPushAction(stack.map(createEntry), createEntry(target))?.type).toBe(expectedType)
})

test.each<Case>([
  [
    'replaces a form with the record that it created',
    [{ name: 'bookings' }, { name: 'newBooking' }],
    BOOKING,
    'REPLACE',
  ],
  ['returns to the record that a form edited', [BOOKING, { name: 'editBooking', bookingId: '1' }], BOOKING, 'POP'],
  [
    'removes Welcome once there is a business',
    [{ name: 'welcome' }, { name: 'enterInvite' }],
    { name: 'onboarding' },
    'RESET',
  ],
])('createReplaceAction %s', (_description, stack, target, expectedType) => {
  expect(createReplaceAction(stack.map(createEntry), createEntry(target)).type).toBe(expectedType)
})
