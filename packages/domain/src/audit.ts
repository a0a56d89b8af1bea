import type { AuditField } from './audit-fields'

export const AUDIT_RECORD_TYPES = [
  'api_key',
  'booking',
  'business',
  'calendar_feed',
  'charge',
  'credit_note',
  'document',
  'incident',
  'inspection',
  'invite',
  'invoice',
  'item',
  'item_block',
  'item_certificate',
  'item_service',
  'membership',
  'payment',
  'refund',
  'season',
  'service',
  'tax_rate',
] as const
export type AuditRecordType = (typeof AUDIT_RECORD_TYPES)[number]

export const AUDIT_ACTIONS = [
  'approved',
  'archived',
  'cancelled',
  'change_approved',
  'change_rejected',
  'change_requested',
  'change_withdrawn',
  'charge_waived',
  'completed',
  'confirmed',
  'created',
  'credited',
  'deleted',
  'deposit_applied',
  'deposit_collected',
  'deposit_refunded',
  'deposit_restored',
  'issued',
  'item_swapped',
  'redeemed',
  'rejected',
  'resent',
  'reversed',
  'reviewed',
  'revoked',
  'signed',
  'started',
  'submitted',
  'terms_accepted',
  'updated',
  'voided',
] as const
export type AuditAction = (typeof AUDIT_ACTIONS)[number]

/** The old and the new value of each changed field. */
export type AuditChanges = Partial<Record<AuditField, { from: unknown; to: unknown }>>
