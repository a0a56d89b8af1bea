import { ADDON_NAMES, CURRENCY_CODES, getDocumentTypeKey, MAX_INSPECTION_INTERVAL_DAYS } from '@rentlark/domain'
import * as z from 'zod'
import { BUSINESS_PATH, MANAGERS, MEMBERS, type EndpointGroup } from '../endpoint'
import { describeIssue } from '../field-issues'
import {
  createClearableSchema,
  createTextSchema,
  createUniqueCheck,
  emailSchema,
  idSchema,
  phoneSchema,
} from '../fields'
import { documentTypeSchema } from './documents'
import { checklistLabelSchema, MAX_CHECKLIST_LENGTH } from './inspections'
import { taxIdSchema } from './memberships'

export const businessSchema = z.object({
  id: z.string(),
  name: z.string(),
  currency: z.string(),
  /** True once the business has a priced record. */
  isCurrencyFixed: z.boolean(),
  /** Whether an item has more than one unit. Until then, the apps hide quantities. */
  hasStockedItems: z.boolean(),
  /** Whether an item asks for a deposit, or a booking holds one. */
  hasDeposits: z.boolean(),
  timeZone: z.string(),
  /** The current date in `timeZone`. */
  today: z.string(),
  industryAddon: z.enum(ADDON_NAMES),
  requiredDocTypes: z.array(z.string()),
  /** Each entry is a key of an add-on's checklist, or text that the business entered. */
  checklist: z.array(z.string()),
  /** The days between a client's regular inspections. Null asks for none. */
  inspectionIntervalDays: z.number().nullable(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  address: z.string(),
  taxId: z.string().nullable(),
  /** A media key. */
  logoKey: z.string().nullable(),
  /** While this is empty, the apps show a short default text. */
  terms: z.string(),
  /** Starts at 1 and increments when `terms` changes. */
  termsVersion: z.number(),
  transferInstructions: z.string(),
  paymentTermDays: z.number(),
  invoicePrefix: z.string(),
  creditNotePrefix: z.string(),
  /** The days between two reminders of an overdue invoice; 0 sends none. */
  overdueReminderDays: z.number(),
  pricesIncludeTax: z.boolean(),
  /** The rate of items, services and charges that name none. Null means no tax. */
  defaultTaxRateId: z.string().nullable(),
  /** Whether the server has a card processor. */
  hasCardPayments: z.boolean(),
  /** Null once that user's account is deleted. */
  createdBy: z.string().nullable(),
})

export type Business = z.output<typeof businessSchema>

export const businessInputSchema = z.object({
  name: createTextSchema(2, 80),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .refine((code) => CURRENCY_CODES.includes(code), describeIssue('invalid', 'currency must be an ISO 4217 code')),
  /** An IANA name. Only the server checks it, because phones reject some valid names. */
  timeZone: createTextSchema(1, 100),
  industryAddon: z.enum(ADDON_NAMES).optional(),
})

/** A new `industryAddon` also replaces `requiredDocTypes` and `checklist` where they are the old add-on's defaults. */
export const businessUpdateSchema = businessInputSchema
  .extend({
    requiredDocTypes: z.array(documentTypeSchema).max(20).check(createUniqueCheck(getDocumentTypeKey)),
    checklist: z.array(checklistLabelSchema).min(1).max(MAX_CHECKLIST_LENGTH).check(createUniqueCheck()),
    inspectionIntervalDays: z.int().min(1).max(MAX_INSPECTION_INTERVAL_DAYS).nullable(),
    email: createClearableSchema(emailSchema),
    phone: createClearableSchema(phoneSchema),
    address: createTextSchema(0, 500),
    taxId: taxIdSchema,
    logoKey: idSchema.nullable(),
    terms: createTextSchema(0, 50_000),
    transferInstructions: createTextSchema(0, 2000),
    paymentTermDays: z.int().min(0).max(365),
    invoicePrefix: createTextSchema(0, 20),
    creditNotePrefix: createTextSchema(1, 20),
    overdueReminderDays: z.int().min(0).max(365),
    pricesIncludeTax: z.boolean(),
    defaultTaxRateId: idSchema.nullable(),
  })
  .partial()

export const businessEndpoints = {
  createBusiness: {
    method: 'post',
    path: '/businesses',
    access: 'user',
    body: businessInputSchema,
    response: businessSchema,
    status: 201,
  },
  getBusiness: { method: 'get', path: BUSINESS_PATH, access: MEMBERS, response: businessSchema },
  updateBusiness: {
    method: 'patch',
    path: BUSINESS_PATH,
    access: MANAGERS,
    body: businessUpdateSchema,
    response: businessSchema,
  },
} as const satisfies EndpointGroup
