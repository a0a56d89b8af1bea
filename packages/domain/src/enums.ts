export const ROLES = ['manager', 'client'] as const
export type Role = (typeof ROLES)[number]

export const ONBOARDING_STATES = ['invited', 'in_progress', 'submitted', 'approved', 'rejected'] as const
export type OnboardingState = (typeof ONBOARDING_STATES)[number]

export const INVITE_STATUSES = ['open', 'used', 'revoked'] as const
export type InviteStatus = (typeof INVITE_STATUSES)[number]

export const ITEM_STATUSES = ['available', 'maintenance', 'retired'] as const
export type ItemStatus = (typeof ITEM_STATUSES)[number]

export const SERVICE_UNITS = ['booking', 'day'] as const
export type ServiceUnit = (typeof SERVICE_UNITS)[number]

export const BOOKING_STATUSES = ['requested', 'confirmed', 'active', 'completed', 'cancelled'] as const
export type BookingStatus = (typeof BOOKING_STATUSES)[number]

export const INVOICE_KINDS = ['invoice', 'credit_note'] as const
export type InvoiceKind = (typeof INVOICE_KINDS)[number]

export const INVOICE_STATUSES = ['draft', 'issued', 'part_paid', 'paid', 'void'] as const
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number]

export const MANUAL_PAYMENT_METHODS = ['cash', 'transfer'] as const

/** The ways in which money changes hands. */
export const TENDER_METHODS = ['card', ...MANUAL_PAYMENT_METHODS] as const
export type TenderMethod = (typeof TENDER_METHODS)[number]

export const PAYMENT_METHODS = [...TENDER_METHODS, 'deposit'] as const
export type PaymentMethod = (typeof PAYMENT_METHODS)[number]

export const PAYMENT_STATUSES = ['pending', 'succeeded', 'failed', 'reversed'] as const
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number]

export const REFUND_STATUSES = ['pending', 'succeeded', 'cancelled'] as const
export type RefundStatus = (typeof REFUND_STATUSES)[number]

/** `reversal` returns the amount of an `apply` whose payment was reversed. */
export const DEPOSIT_TRANSACTION_KINDS = ['collect', 'apply', 'refund', 'reversal'] as const
export type DepositTransactionKind = (typeof DEPOSIT_TRANSACTION_KINDS)[number]

/** Every status except `pending` is final. */
export const CHECKOUT_STATUSES = ['pending', 'succeeded', 'declined', 'cancelled'] as const
export type CheckoutStatus = (typeof CHECKOUT_STATUSES)[number]

/** Document types with a translated name. Any other type is text that a business entered. */
export const STANDARD_DOCUMENT_TYPES = [
  'driving_licence',
  'photo_id',
  'proof_of_income',
  'proof_of_address',
  'insurance',
  'other',
] as const
export type StandardDocumentType = (typeof STANDARD_DOCUMENT_TYPES)[number]

export const DOCUMENT_STATUSES = ['pending', 'approved', 'rejected'] as const
export type DocumentStatus = (typeof DOCUMENT_STATUSES)[number]

export const COMPLIANCE_STATES = ['expired', 'expiring', 'missing'] as const
export type ComplianceState = (typeof COMPLIANCE_STATES)[number]

export const INCIDENT_TYPES = ['damage', 'accident'] as const
export type IncidentType = (typeof INCIDENT_TYPES)[number]

export const INCIDENT_STATUSES = ['open', 'reviewing', 'closed'] as const
export type IncidentStatus = (typeof INCIDENT_STATUSES)[number]

export const INSPECTION_KINDS = ['pickup', 'periodic', 'return'] as const
export type InspectionKind = (typeof INSPECTION_KINDS)[number]

export const CHECKLIST_RESULTS = ['ok', 'issue', 'na'] as const
export type ChecklistResult = (typeof CHECKLIST_RESULTS)[number]
