import type { EndpointName } from '@rentlark/contract'

/** What an endpoint's name and schemas do not say. It is kept out of the contract, which the apps download. */
export const ENDPOINT_DESCRIPTIONS: Partial<Record<EndpointName, string>> = {
  requestEmailCode: 'Sends an 8-digit sign-in code, which is valid for 10 minutes and 5 attempts.',
  createSession: 'Exchanges an email code or a provider code for a session token.',
  deleteSession: 'Revokes the session token of the request.',
  listAvailability: 'The free units of each item per day, from `start` to `end` (exclusive), for at most 366 days.',
  listBookings: '`from` and `to` select the bookings that end on or after `from` and start on or before `to`.',
  createBooking:
    'Creates a requested booking, which reserves nothing. With `confirm`, a manager also confirms it. Either `items` or `itemId` is required. The server computes every price.',
  quoteBooking: 'Prices a booking and reports what would prevent its confirmation. Stores nothing.',
  confirmBooking: 'Reserves the items, or answers 409 `booking_conflict` with the conflicts in `details`.',
  startBooking: 'Records the pickup of a confirmed booking.',
  completeBooking: 'Records the return of an active booking. With `shortenEnd`, an early return moves `end` to today.',
  cancelBooking: 'A client can cancel only before the start date.',
  requestBookingChange: "Replaces the booking's pending change. `services` is the complete list.",
  approveBookingChange: 'Answers 409 `stale_change` if `changeId` is no longer the pending change.',
  createInvoice: "Creates the draft of the booking's unbilled amount, or recomputes the draft that it already has.",
  updateInvoice: 'Drafts only.',
  deleteInvoice: 'Drafts only.',
  issueInvoice: "Recomputes the draft's lines and gives it the next number.",
  createPayment: "A manager's payment succeeds at once. A client's must be a transfer, and stays pending.",
  createPaymentIntent: "Opens a card checkout for the invoice's balance, or returns the one that is still pending.",
  confirmPaymentIntent: 'Asks the card processor for the result, and records it. A repeat gives the same result.',
  createMembership: "Adds a client who has no account. A membership's `id` is the `clientId` of other records.",
  deleteMembership: 'Archives a client, or removes a manager. An API key cannot remove a manager.',
  createInvite: 'Emails a code and a link that are valid for 14 days. An API key cannot invite a manager.',
  listInvites: 'Needs scope `write`, because the code of an invite grants access.',
  searchRecords: 'Up to 5 clients, items, bookings and invoices each, exact matches first.',
  getBusinessReport:
    'Revenue, payments, utilization and tax from `from` to `to`, both inclusive. `receivables`, `refundsDue` and `deposits` are those of today.',
  listRevenueLines:
    'The lines of credit notes, and of issued invoices that are not void. `tax` is a rate, a percent sign and a name, such as `20%VAT`; `0%` matches untaxed lines.',
  listRentals: 'Per booking and item, the days of the range on which the item was out.',
  deleteItem: 'Archives an item that no open booking includes.',
  uploadMedia: 'Stores a JPEG. The uploader attaches the returned key to a record through `imageKeys`.',
  listAuditEvents: "Newest first. `recordId` selects a record's history, and `search` matches its name or number.",
  createApiKey: 'Only this response holds `secret`. In the response to a repeated Idempotency-Key, it is null.',
  createCalendarFeed: 'Only this response holds `url`. In the response to a repeated Idempotency-Key, it is null.',
  getCalendar: 'The iCalendar document of a calendar feed. `feedToken` is the secret in its `url`.',
}
