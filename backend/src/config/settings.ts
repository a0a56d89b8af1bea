import { resolve } from 'node:path'
import { emailSchema, PHONE_REDIRECT_URI, ROUTE_PATHS } from '@rentlark/contract'
import * as z from 'zod'
import { StartupError } from '../setup/startup-error'

export interface ProviderConfig {
  issuer: string
  clientId: string
  /** Undefined for a public client. */
  clientSecret: string | undefined
  name: string
}

export interface Config {
  databaseUrl: string
  /** An origin, with no trailing slash. */
  publicUrl: string
  sessionSecret: string
  smtpUrl: string
  mailFrom: string
  mediaDirectory: string
  host: string
  port: number
  trustedProxyCount: number
  provider: ProviderConfig | null
  /** Null if anyone may create a business. */
  businessCreatorEmails: string[] | null
  cardProcessorModule: string | null
  /** Other origins whose pages may call the API with a bearer token. */
  allowedOrigins: string[]
  /** The addresses to which a provider sign-in may return. */
  redirectUris: string[]
}

export const isLoopbackUrl = (url: string): boolean =>
  /^(localhost|127(\.\d+){3}|\[::1\])$/i.test(new URL(url).hostname)

const createUrlSchema = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, abort: true, error: `must be a URL such as ${example}` })

const secureUrlSchema = createUrlSchema(/^https?$/, 'https://example.com').refine(
  (url) => new URL(url).protocol === 'https:' || isLoopbackUrl(url),
  'must use https:// unless its host is a loopback address',
)

const createIntegerSchema = (minimum: number, maximum: number): z.ZodCoercedNumber =>
  z.coerce.number(`must be an integer from ${minimum} to ${maximum}`).int().min(minimum).max(maximum)

const settingsSchema = z
  .object({
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must be a URL such as postgres://user:password@localhost:5432/rentlark'),
    PUBLIC_URL: secureUrlSchema.refine((url) => new URL(url).pathname === '/', 'must not have a path'),
    SESSION_SECRET: z.string().min(32, 'must have at least 32 characters'),
    SMTP_URL: createUrlSchema(/^smtps?$/, 'smtps://user:password@mail.example.com'),
    MAIL_FROM: z.string().regex(/\S@\S/, 'must contain an email address'),
    MEDIA_DIRECTORY: z.string(),
    HOST: z.string().default('127.0.0.1'),
    PORT: createIntegerSchema(1, 65_535).default(4000),
    TRUST_PROXY: createIntegerSchema(0, 10).default(0),
    OIDC_ISSUER: secureUrlSchema.optional(),
    OIDC_CLIENT_ID: z.string().optional(),
    OIDC_CLIENT_SECRET: z.string().optional(),
    OIDC_PROVIDER_NAME: z.string().optional(),
    BUSINESS_CREATOR_EMAILS: z
      .string()
      .transform((text) => text.split(/[\s,;]+/).filter(Boolean))
      .pipe(z.array(emailSchema))
      .optional(),
    CARD_PROCESSOR_MODULE: z.string().optional(),
  })
  .refine((settings) => !settings.OIDC_ISSUER || settings.OIDC_CLIENT_ID, {
    path: ['OIDC_CLIENT_ID'],
    error: 'is required with OIDC_ISSUER',
  })
  .refine((settings) => !settings.OIDC_CLIENT_ID || settings.OIDC_ISSUER, {
    path: ['OIDC_ISSUER'],
    error: 'is required with OIDC_CLIENT_ID',
  })

/** Validates the settings. An empty variable counts as unset. The error names each invalid setting, and no value. */
export const parseSettings = (environment: Record<string, string | undefined>): Config => {
  const values = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  )
  const { data: settings, error } = settingsSchema.safeParse(values, {
    error: (issue) => (issue.input === undefined ? 'is required' : 'is invalid'),
  })
  if (error) {
    const problems = error.issues.map(({ path, message }) => `${String(path[0])} ${message}`)
    throw new StartupError(`Invalid settings: ${problems.join('; ')}. See .env.example.`)
  }
  const publicUrl = new URL(settings.PUBLIC_URL).origin
  const { OIDC_ISSUER: issuer, OIDC_CLIENT_ID: clientId } = settings
  return {
    databaseUrl: settings.DATABASE_URL,
    publicUrl,
    sessionSecret: settings.SESSION_SECRET,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    mediaDirectory: resolve(settings.MEDIA_DIRECTORY),
    host: settings.HOST,
    port: settings.PORT,
    trustedProxyCount: settings.TRUST_PROXY,
    provider:
      issuer && clientId
        ? {
            issuer,
            clientId,
            clientSecret: settings.OIDC_CLIENT_SECRET,
            name: settings.OIDC_PROVIDER_NAME ?? new URL(issuer).hostname,
          }
        : null,
    businessCreatorEmails: settings.BUSINESS_CREATOR_EMAILS ?? null,
    cardProcessorModule: settings.CARD_PROCESSOR_MODULE ?? null,
    allowedOrigins: [],
    redirectUris: [publicUrl + ROUTE_PATHS.signInCallback, PHONE_REDIRECT_URI],
  }
}
