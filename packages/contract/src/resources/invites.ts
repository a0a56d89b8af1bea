import { INVITE_STATUSES, ROLES } from '@rentlark/domain'
import * as z from 'zod'
import { BUSINESS_PATH, MANAGERS, type EndpointGroup } from '../endpoint'
import { createClearableSchema, emailSchema, idSchema, nameSchema, phoneSchema, typedCodeSchema } from '../fields'
import { createFilterSchema, createPageSchema, createSortSchema, listQuerySchema } from '../lists'
import { membershipSchema } from './memberships'

export const inviteSchema = z.object({
  id: z.string(),
  businessId: z.string(),
  code: z.string(),
  shareUrl: z.string(),
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  role: z.enum(ROLES),
  /** The existing client record that redeeming joins. Once the invite is used, the resulting membership. */
  membershipId: z.string().nullable(),
  status: z.enum(INVITE_STATUSES),
  isExpired: z.boolean(),
  expiresAt: z.number(),
  createdAt: z.number(),
})

export type Invite = z.output<typeof inviteSchema>

export const inviteInputSchema = z.object({
  name: nameSchema,
  email: emailSchema,
  phone: createClearableSchema(phoneSchema),
  role: z.enum(ROLES).default('client'),
  membershipId: idSchema.optional(),
})

export const inviteRedemptionSchema = z.object({ code: typedCodeSchema })

const inviteQuerySchema = listQuerySchema.extend({
  status: createFilterSchema(INVITE_STATUSES),
  role: z.enum(ROLES).optional(),
  membershipId: idSchema.optional(),
  sort: createSortSchema(['createdAt', 'name'], '-createdAt'),
})

const COLLECTION = `${BUSINESS_PATH}/invites` as const
const RECORD = `${COLLECTION}/:inviteId` as const
const response = inviteSchema

export const inviteEndpoints = {
  listInvites: {
    method: 'get',
    path: COLLECTION,
    access: MANAGERS,
    // Whoever reads an open invite's code can redeem it.
    apiKeyScope: 'write',
    query: inviteQuerySchema,
    response: createPageSchema(inviteSchema),
  },
  createInvite: { method: 'post', path: COLLECTION, access: MANAGERS, body: inviteInputSchema, response, status: 201 },
  /** Sends the mail again and restarts the 14 days. */
  resendInvite: { method: 'post', path: `${RECORD}/resend`, access: MANAGERS, response },
  revokeInvite: { method: 'post', path: `${RECORD}/revoke`, access: MANAGERS, response },
  redeemInvite: {
    method: 'post',
    path: '/invites/redeem',
    access: 'user',
    body: inviteRedemptionSchema,
    response: membershipSchema,
  },
} as const satisfies EndpointGroup
