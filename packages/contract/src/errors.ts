import type { ItemStatus } from '@rentlark/domain'
import type { FieldIssue } from './field-issues'
import type { BookingConflict } from './resources/availability'
import type { ImportIssue } from './resources/imports'
import type { Eligibility } from './resources/memberships'

/** The HTTP status of each error code. */
export const ERROR_STATUSES = {
  malformed_request: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  booking_conflict: 409,
  item_unavailable: 409,
  item_in_use: 409,
  client_not_eligible: 409,
  invalid_transition: 409,
  stale_change: 409,
  amount_exceeds_balance: 409,
  nothing_to_invoice: 409,
  card_payments_unavailable: 409,
  invite_invalid: 410,
  payload_too_large: 413,
  unsupported_media_type: 415,
  validation_failed: 422,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
} as const

export type ErrorCode = keyof typeof ERROR_STATUSES

/** Narrows an error code to a cause that has its own message in the apps. */
export const ERROR_REASONS = [
  'already_member',
  'business_creation_restricted',
  'business_limit_reached',
  'cancellation_too_late',
  'card_processor_failed',
  'client_fixed',
  'client_has_balance',
  'client_has_bookings',
  'client_has_deposit',
  'client_has_refund_due',
  'currency_fixed',
  'exceeds_deposit',
  'exceeds_refundable',
  'has_balance',
  'has_deposit',
  'has_open_booking',
  'has_open_incident',
  'has_refund_due',
  'invalid_code',
  'invite_email_mismatch',
  'invoice_credited',
  'invoice_has_payments',
  'invoice_number_taken',
  'invoice_paid',
  'last_manager',
  'not_a_spreadsheet',
  'not_card_payment',
  'nothing_to_credit',
  'payment_refunded',
  'profile_incomplete',
  'profile_locked',
  'documents_missing',
  'refund_pending',
  'start_fixed',
  'terms_outdated',
  'too_many_rows',
  'unverified_email',
  'workbook_too_large',
] as const

export type ErrorReason = (typeof ERROR_REASONS)[number]

export interface ErrorDetails {
  reason?: ErrorReason
  /** `validation_failed` */
  issues?: (FieldIssue | ImportIssue)[]
  /** A refused import: the count of all issues, of which `issues` lists the first. */
  issueCount?: number
  /** `booking_conflict` */
  conflicts?: BookingConflict[]
  /** `client_not_eligible` */
  eligibility?: Eligibility
  /** `item_unavailable` */
  items?: { itemId: string; name: string; status: ItemStatus }[]
  /** `amount_exceeds_balance` */
  balance?: number
  /** `unverified_email`: the address to which the server sent an email code. */
  email?: string
  /** A refused account deletion: the business that `reason` applies to. */
  businessName?: string
  /** `payload_too_large`, `rate_limited`, `business_limit_reached` */
  limit?: number
  /** `rate_limited` */
  retryAfterSeconds?: number
}

export interface ErrorBody {
  error: { code: ErrorCode; message: string; details?: ErrorDetails }
}

/** An error response. The server throws it, and the API client rethrows it. `message` is technical. */
export class ApiError extends Error {
  override readonly name = 'ApiError'
  readonly status: number

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details?: ErrorDetails,
  ) {
    super(message)
    this.status = ERROR_STATUSES[code]
  }
}
