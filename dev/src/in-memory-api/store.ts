import type {
  Booking,
  BookingDetail,
  Business,
  ClientDocument,
  Incident,
  Inspection,
  Invite,
  InvoiceDetail,
  Item,
  Membership,
  Payment,
  ServiceOption,
  User,
} from '@rentlark/contract'
import type { BillingState } from '@rentlark/domain'

export type StoredBusiness = Omit<Business, 'today' | 'isCurrencyFixed' | 'hasStockedItems' | 'hasDeposits'>
export type StoredInvite = Omit<Invite, 'isExpired'>
export type StoredItem = Item & { meterReadAt: number | null }
export type StoredBooking = Omit<Booking, 'itemId' | 'itemName' | 'isOverdue'> &
  BillingState &
  Pick<BookingDetail, 'changeRejection'>
export type StoredInvoice = Omit<InvoiceDetail, 'balance' | 'isOverdue' | 'isIssuable'>

/** The records that belong to a business, oldest first. */
export interface Tables {
  memberships: Membership[]
  invites: StoredInvite[]
  items: StoredItem[]
  services: ServiceOption[]
  bookings: StoredBooking[]
  invoices: StoredInvoice[]
  payments: Payment[]
  documents: ClientDocument[]
  incidents: Incident[]
  inspections: Inspection[]
  media: { id: string; businessId: string; uploaderId: string }[]
}

/** JSON data only, so that a failed mutation can be rolled back from a copy. */
export interface Store extends Tables {
  users: User[]
  businesses: StoredBusiness[]
  userIdsByToken: Record<string, string | undefined>
  emailCodes: Record<string, string | undefined>
  responsesByIdempotencyKey: Record<string, { result: unknown }>
}

export const createStore = (): Store => ({
  memberships: [],
  invites: [],
  items: [],
  services: [],
  bookings: [],
  invoices: [],
  payments: [],
  documents: [],
  incidents: [],
  inspections: [],
  media: [],
  users: [],
  businesses: [],
  userIdsByToken: {},
  emailCodes: {},
  responsesByIdempotencyKey: {},
})

let sequenceValue = 0

/** Returns digits that no earlier call returned. */
export const createSerialNumber = (digitCount: number): string => String(++sequenceValue).padStart(digitCount, '0')

export const createId = (): string => `00000000-0000-4000-8000-${createSerialNumber(12)}`
