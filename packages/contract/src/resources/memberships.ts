import { ONBOARDING_STATES, ROLES } from '@rentlark/domain'
import * as z from 'zod'
import { BUSINESS_PATH, CLIENTS, MANAGERS, MEMBERS, type EndpointGroup } from '../endpoint'
import {
  createClearableSchema,
  createTextSchema,
  dateSchema,
  emailSchema,
  nameSchema,
  phoneSchema,
  reasonBodySchema,
} from '../fields'
import { createFilterSchema, createPageSchema, createSortSchema, listQuerySchema } from '../lists'

export const membershipSchema = z.object({
  /** Other records' `clientId`. */
  id: z.string(),
  businessId: z.string(),
  /** Null for a client who has no account. */
  userId: z.string().nullable(),
  role: z.enum(ROLES),
  name: z.string(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  legalName: z.string().nullable(),
  dateOfBirth: z.string().nullable(),
  address: z.string().nullable(),
  taxId: z.string().nullable(),
  onboarding: z.enum(ONBOARDING_STATES),
  rejectionReason: z.string().nullable(),
  /** The accepted version of the business's terms. */
  termsVersion: z.number().nullable(),
  termsAcceptedAt: z.number().nullable(),
  joinedAt: z.number(),
  archivedAt: z.number().nullable(),
})

export type Membership = z.output<typeof membershipSchema>

/** Whether a client may book, and otherwise what is missing. */
export const eligibilitySchema = z.object({
  isEligible: z.boolean(),
  isOnboardingApproved: z.boolean(),
  /** The required types that have no approved, unexpired document; `pending` if one awaits review. */
  missingDocuments: z.array(z.object({ type: z.string(), state: z.enum(['missing', 'pending', 'expired']) })),
})

export type Eligibility = z.output<typeof eligibilitySchema>

/** `balance` is what the client owes on all invoices, less the refunds due to them. */
const membershipRowSchema = membershipSchema.extend({ balance: z.number() })

export type MembershipListRow = z.output<typeof membershipRowSchema>

export const membershipDetailSchema = membershipRowSchema.extend({ eligibility: eligibilitySchema })

export type MembershipDetail = z.output<typeof membershipDetailSchema>

export const taxIdSchema = createClearableSchema(createTextSchema(1, 60))

export const membershipInputSchema = z.object({
  name: nameSchema,
  /** Writable only by a manager, while the client has no account. */
  email: createClearableSchema(emailSchema),
  phone: createClearableSchema(phoneSchema),
  legalName: createClearableSchema(nameSchema),
  dateOfBirth: createClearableSchema(dateSchema),
  address: createClearableSchema(createTextSchema(1, 500)),
  taxId: taxIdSchema,
})

const membershipQuerySchema = listQuerySchema.extend({
  role: z.enum(ROLES).optional(),
  onboarding: createFilterSchema(ONBOARDING_STATES),
  sort: createSortSchema(['name', 'joinedAt'], 'name'),
})

const termsAcceptanceSchema = z.object({ termsVersion: z.int().min(1).max(1_000_000) })

const COLLECTION = `${BUSINESS_PATH}/memberships` as const
const RECORD = `${COLLECTION}/:membershipId` as const
const response = membershipDetailSchema

export const membershipEndpoints = {
  /** A client's list holds only their own record. */
  listMemberships: {
    method: 'get',
    path: COLLECTION,
    access: MEMBERS,
    query: membershipQuerySchema,
    response: createPageSchema(membershipRowSchema),
  },
  /** Adds a client who has no account. */
  createMembership: {
    method: 'post',
    path: COLLECTION,
    access: MANAGERS,
    body: membershipInputSchema,
    response,
    status: 201,
  },
  getMembership: { method: 'get', path: RECORD, access: MEMBERS, response },
  updateMembership: { method: 'patch', path: RECORD, access: MEMBERS, body: membershipInputSchema.partial(), response },
  /** Removes a manager, or archives a client. */
  deleteMembership: { method: 'delete', path: RECORD, access: MANAGERS },
  submitOnboarding: {
    method: 'post',
    path: `${RECORD}/onboarding/submit`,
    access: CLIENTS,
    body: termsAcceptanceSchema,
    response,
  },
  approveOnboarding: { method: 'post', path: `${RECORD}/onboarding/approve`, access: MANAGERS, response },
  rejectOnboarding: {
    method: 'post',
    path: `${RECORD}/onboarding/reject`,
    access: MANAGERS,
    body: reasonBodySchema,
    response,
  },
  /** Accepts a newer version of the terms, and keeps the onboarding state. */
  acceptTerms: {
    method: 'post',
    path: `${RECORD}/terms/accept`,
    access: CLIENTS,
    body: termsAcceptanceSchema,
    response,
  },
  /** The text of the terms that the member accepted last. */
  getAcceptedTerms: {
    method: 'get',
    path: `${RECORD}/terms`,
    access: MEMBERS,
    response: z.object({ version: z.number(), text: z.string(), acceptedAt: z.number() }),
  },
} as const satisfies EndpointGroup
