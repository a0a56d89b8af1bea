import * as z from 'zod'
import type { EndpointGroup } from '../endpoint'
import { createTextSchema, emailSchema, languageSchema, typedCodeSchema } from '../fields'
import { accountSchema } from './account'

export const EMAIL_CODE_LENGTH = 8

/** A browser opens this path, with `providerStartQuerySchema`, to sign in with the account provider. */
export const PROVIDER_START_PATH = '/auth/provider/start'
/** The redirect URI to register with the account provider, under the API prefix. */
export const PROVIDER_CALLBACK_PATH = '/auth/provider/callback'
export const PHONE_REDIRECT_URI = 'rentlark://sign-in/callback'

/** The browser returns to `redirectUri` with `code`, or with `error` as one of these values. */
export const PROVIDER_ERRORS = ['cancelled', 'missing_email', 'provider_failed'] as const
export type ProviderError = (typeof PROVIDER_ERRORS)[number]

export const providerStartQuerySchema = z.object({
  redirectUri: createTextSchema(1, 2000),
  /** The base64url SHA-256 digest of the app's `codeVerifier`. */
  codeChallenge: z.string().regex(/^[\w-]{43}$/),
  language: languageSchema.optional(),
})

export const emailCodeRequestSchema = z.object({ email: emailSchema, language: languageSchema.optional() })

/** `language` becomes the language of a new user. */
export const sessionRequestSchema = z.discriminatedUnion('grantType', [
  emailCodeRequestSchema.extend({ grantType: z.literal('email_code'), code: typedCodeSchema }),
  z.object({
    grantType: z.literal('provider_code'),
    code: createTextSchema(1, 200),
    codeVerifier: createTextSchema(1, 128),
    /** Proves the address after a 401 with reason `unverified_email`; `code` stays valid until then. */
    emailCode: typedCodeSchema.optional(),
    language: languageSchema.optional(),
  }),
])

export const sessionSchema = accountSchema.extend({ token: z.string() })

export type Session = z.output<typeof sessionSchema>

export const authEndpoints = {
  requestEmailCode: { method: 'post', path: '/auth/email-codes', access: 'public', body: emailCodeRequestSchema },
  createSession: {
    method: 'post',
    path: '/auth/session',
    access: 'public',
    body: sessionRequestSchema,
    response: sessionSchema,
  },
  deleteSession: { method: 'delete', path: '/auth/session', access: 'user' },
} as const satisfies EndpointGroup
