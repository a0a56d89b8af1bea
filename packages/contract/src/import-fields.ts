import {
  ADDONS,
  BILLING_PERIODS,
  BOOKING_STATUSES,
  ITEM_STATUSES,
  ONBOARDING_STATES,
  type AddonName,
  type ItemField,
} from '@rentlark/domain'
import type { Translator } from '@rentlark/lang'
import type { ImportResource } from './resources/imports'

const ATTRIBUTE_PREFIX = 'attrs.'

/** `contact` is text in which a placeholder such as "n/a" means no value. */
export type ImportFieldType =
  'text' | 'contact' | 'amount' | 'integer' | 'decimal' | 'date' | 'pastDate' | 'time' | 'boolean' | 'choice' | 'json'

/** A column that an import reads and an export writes. */
export interface ImportField {
  key: string
  /** The key of the label in `imports.fields`; the default is `key`. */
  labelKey?: string
  type: ImportFieldType
  isRequired?: boolean
  /** Fields of which any one makes a required field optional. */
  alternativeKeys?: string[]
  /** Whether the import merges the column into another field, so that exports and templates omit it. */
  isImportOnly?: boolean
  /** The values of a choice or a boolean, and the translation scope of their names. */
  choices?: { values: readonly string[]; scope: string }
  /** The key of an add-on field in the item's `attrs`. */
  attributeKey?: string
}

const BOOLEAN_CHOICES = { values: ['true', 'false'], scope: 'addons.options' }

export const OTHER_RATE_KEYS = ['weeklyRate', 'monthlyRate', 'flatRate']

const ITEM_FIELDS: ImportField[] = [
  { key: 'name', type: 'text', isRequired: true },
  { key: 'category', type: 'text', isRequired: true },
  { key: 'dailyRate', type: 'amount', isRequired: true, alternativeKeys: OTHER_RATE_KEYS },
  { key: 'code', type: 'text' },
  { key: 'deposit', type: 'amount' },
  { key: 'stockQuantity', type: 'integer' },
  { key: 'status', type: 'choice', choices: { values: ITEM_STATUSES, scope: 'items.statuses' } },
  { key: 'weeklyRate', type: 'amount' },
  { key: 'monthlyRate', type: 'amount' },
  { key: 'flatRate', type: 'amount' },
  { key: 'taxRate', type: 'text' },
  { key: 'bufferDays', type: 'integer' },
  { key: 'dailyAllowance', type: 'decimal' },
  { key: 'usagePrice', type: 'amount' },
  { key: 'description', type: 'text' },
]

const CLIENT_FIELDS: ImportField[] = [
  { key: 'name', labelKey: 'personName', type: 'text', isRequired: true },
  { key: 'email', type: 'contact' },
  { key: 'phone', type: 'contact' },
  { key: 'onboarding', type: 'choice', choices: { values: ONBOARDING_STATES, scope: 'clients.states' } },
  { key: 'legalName', type: 'text' },
  { key: 'dateOfBirth', type: 'pastDate' },
  { key: 'address', type: 'text' },
  { key: 'taxId', type: 'text' },
  { key: 'firstName', type: 'text', isImportOnly: true },
  { key: 'houseNumber', type: 'text', isImportOnly: true },
  { key: 'addressLine2', type: 'text', isImportOnly: true },
  { key: 'postcode', type: 'text', isImportOnly: true },
  { key: 'city', type: 'text', isImportOnly: true },
  { key: 'country', type: 'text', isImportOnly: true },
]

const BOOKING_FIELDS: ImportField[] = [
  { key: 'reference', type: 'text' },
  { key: 'client', type: 'text', isRequired: true },
  { key: 'clientEmail', type: 'contact' },
  { key: 'item', type: 'text', isRequired: true },
  { key: 'itemCode', type: 'text' },
  { key: 'start', type: 'date', isRequired: true },
  { key: 'end', type: 'date', isRequired: true },
  { key: 'status', type: 'choice', choices: { values: BOOKING_STATUSES, scope: 'bookings.statuses' } },
  { key: 'quantity', type: 'integer' },
  { key: 'dailyRate', type: 'amount' },
  { key: 'price', type: 'amount' },
  { key: 'rowTotal', type: 'amount', isImportOnly: true },
  { key: 'deposit', type: 'amount' },
  { key: 'services', type: 'text' },
  { key: 'billingPeriod', type: 'choice', choices: { values: BILLING_PERIODS, scope: 'imports.billingPeriods' } },
  { key: 'billedThrough', type: 'date' },
  { key: 'autoRenew', type: 'boolean', choices: BOOLEAN_CHOICES },
  { key: 'pickupTime', type: 'time' },
  { key: 'returnTime', type: 'time' },
  { key: 'notes', type: 'text' },
  { key: 'internalNotes', type: 'text' },
]

/** What an export adds so that an import restores the record exactly. */
const DATA_FIELD: ImportField = { key: 'data', type: 'json' }

const describeAttribute = (field: ItemField): ImportField => ({
  key: ATTRIBUTE_PREFIX + field.key,
  attributeKey: field.key,
  type: field.type === 'year' ? 'integer' : field.type,
  ...(field.type === 'boolean' && { choices: BOOLEAN_CHOICES }),
  ...(field.type === 'choice' && { choices: { ...BOOLEAN_CHOICES, values: field.options } }),
})

export const listImportFields = (resource: ImportResource, addonName: AddonName): ImportField[] => {
  const itemFields = [...ITEM_FIELDS, ...ADDONS[addonName].itemFields.map(describeAttribute)]
  return [...{ items: itemFields, clients: CLIENT_FIELDS, bookings: BOOKING_FIELDS }[resource], DATA_FIELD]
}

/** Returns the header of a field's column. */
export const getImportFieldLabel = (
  { translateValue }: Translator,
  { key, labelKey = key, attributeKey }: Pick<ImportField, 'key' | 'labelKey' | 'attributeKey'>,
): string => (attributeKey ? translateValue('addons.fields', attributeKey) : translateValue('imports.fields', labelKey))
