import { expect, test } from '@jest/globals'
import { createFormatter, type Role } from '@rentlark/domain'
import { loadTranslator } from '@rentlark/lang'
import { buildRoutePath, describeNotification, type NotificationParams, type NotificationType } from '../src'

const BOOKING = { bookingNumber: 12, clientName: 'Carl', itemName: 'Van', start: '2031-03-01', end: '2031-03-04' }

test.each<[NotificationType, Role, NotificationParams, string[], string]>([
  [
    'booking_requested',
    'manager',
    BOOKING,
    ['Booking #12 requested', 'Carl · Van · 1 Mar – 4 Mar 2031'],
    '/b/b1/bookings/r1',
  ],
  [
    'change_rejected',
    'client',
    { ...BOOKING, reason: 'Fully booked' },
    ['Change to booking #12 declined', 'Van · 1 Mar – 4 Mar 2031', 'Reason: Fully booked'],
    '/b/b1/bookings/r1',
  ],
  ['onboarding_submitted', 'manager', { clientName: 'Carl' }, ['Onboarding to review', 'Carl'], '/b/b1/clients/r1'],
  ['onboarding_approved', 'client', {}, ['Onboarding approved'], '/b/b1/onboarding'],
  [
    'document_expiring',
    'client',
    { documentType: 'DRIVING LICENCE', expiry: '2031-03-17' },
    ['Driving licence expires on 17 Mar 2031'],
    '/b/b1/documents/r1',
  ],
  [
    'invoice_issued',
    'client',
    { invoiceNumber: 'INV-7', amount: 0, dueDate: '2031-03-15' },
    ['Invoice INV-7 issued', '£0.00 · due 15 Mar 2031'],
    '/b/b1/invoices/r1',
  ],
])('describes %s for a %s', async (type, role, params, expectedTexts, expectedPath) => {
  const { t } = await loadTranslator('en')

  const { title, lines, route } = describeNotification(
    { type, params, businessId: 'b1', recordId: 'r1' },
    { role, t, formatter: createFormatter('GBP', 'en-GB') },
  )

  expect([title, ...lines]).toEqual(expectedTexts)
  expect(buildRoutePath(route)).toBe(expectedPath)
})
