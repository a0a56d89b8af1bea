import * as z from 'zod'
import type { EndpointGroup } from '../endpoint'
import { createClearableSchema, languageSchema, nameSchema, phoneSchema } from '../fields'
import { membershipSchema } from './memberships'

export const userSchema = z.object({
  id: z.string(),
  /** Empty until the provider, an invite or the user supplies it. */
  displayName: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  language: languageSchema,
  /** Whether notifications are also sent by email. Sign-in codes and invites always are. */
  emailNotifications: z.boolean(),
  createdAt: z.number(),
})

export type User = z.output<typeof userSchema>

export const accountMembershipSchema = membershipSchema
  .pick({ id: true, businessId: true, userId: true, role: true, onboarding: true, joinedAt: true })
  .extend({ businessName: z.string() })

export type AccountMembership = z.output<typeof accountMembershipSchema>

export const accountSchema = z.object({ user: userSchema, memberships: z.array(accountMembershipSchema) })

export type Account = z.output<typeof accountSchema>

export const accountUpdateSchema = z
  .object({
    displayName: nameSchema,
    phone: createClearableSchema(phoneSchema),
    language: languageSchema,
    emailNotifications: z.boolean(),
  })
  .partial()

export const accountEndpoints = {
  getAccount: { method: 'get', path: '/me', access: 'user', response: accountSchema },
  updateAccount: { method: 'patch', path: '/me', access: 'user', body: accountUpdateSchema, response: accountSchema },
  deleteAccount: { method: 'delete', path: '/me', access: 'user' },
} as const satisfies EndpointGroup
