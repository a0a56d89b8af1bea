import { providerStartQuerySchema, type ProviderError } from '@rentlark/contract'
import { loadTranslator, selectLanguage } from '@rentlark/lang'
import { eq } from 'drizzle-orm'
import type { Request, Response } from 'express'
import * as z from 'zod'
import type { Context } from '../context'
import { createFieldError } from '../errors'
import { parseInput } from '../middlewares/request-input'
import { providerRequests, type ProviderRequestRow } from '../models/auth.model'
import { renderConfirmationPage, renderExpiredPage } from '../pages/sign-in-pages'
import { findIdentityUser } from '../services/identities.service'
import { createAuthorizationRequest, fetchProviderProfile, isAccessDenied } from '../services/openid.service'
import { issueProviderCode } from '../services/provider-codes.service'
import { describeError } from '../setup/logger'

const REQUEST_LIFETIME_MS = 30 * 60_000

const stateSchema = z.base64url()

type Failure = { error: ProviderError }

const buildReturnUrl = (redirectUri: string, result: { code: string } | Failure): string =>
  `${redirectUri}?${new URLSearchParams(result)}`

// An app on one of the allowed origins signs in through a pop-up window, which needs to keep its opener.
const preserveOpener = (response: Response): Response => response.set('Cross-Origin-Opener-Policy', 'unsafe-none')

const reportFailure = ({ logger }: Context, error: unknown): Failure => {
  if (isAccessDenied(error)) {
    return { error: 'cancelled' }
  }
  logger.warn('provider sign-in failed', describeError(error))
  return { error: 'provider_failed' }
}

const takeProviderRequest = async ({ db }: Context, state: unknown): Promise<ProviderRequestRow | undefined> => {
  const [row] = await db
    .delete(providerRequests)
    .where(eq(providerRequests.state, stateSchema.safeParse(state).data ?? ''))
    .returning()
  return row
}

/** Returns the app's code, and the email of the account that it signs in to. */
const exchangeAuthorization = async (
  context: Context,
  providerRequest: ProviderRequestRow,
  queryString: string,
): Promise<{ code: string; email: string } | Failure> => {
  if (providerRequest.expiresAt <= context.now) {
    return { error: 'provider_failed' }
  }
  const profile = await fetchProviderProfile(context.config, providerRequest, queryString)
  const email = profile.email ?? (await findIdentityUser(context, profile))?.email
  if (!email) {
    return { error: 'missing_email' }
  }
  return {
    email,
    code: await issueProviderCode(context, { ...profile, email, codeChallenge: providerRequest.codeChallenge }),
  }
}

/** Sends the browser to the account provider. */
export const startProviderSignIn = async (context: Context, request: Request, response: Response): Promise<void> => {
  const { config, db, now, rateLimiter } = context
  const { language = selectLanguage(request.acceptsLanguages()), ...query } = parseInput(
    providerStartQuerySchema,
    request.query,
  )
  if (!config.redirectUris.includes(query.redirectUri)) {
    throw createFieldError('redirectUri', 'invalid', "value is not one of the server's redirect addresses")
  }
  await rateLimiter.consume('providerSignInsPerIpAddress', request.ip ?? '')
  const result = await createAuthorizationRequest(config).catch((error: unknown) => reportFailure(context, error))
  preserveOpener(response)
  if ('error' in result) {
    return response.redirect(buildReturnUrl(query.redirectUri, result))
  }
  await db
    .insert(providerRequests)
    .values({ ...query, ...result.secrets, language, expiresAt: now + REQUEST_LIFETIME_MS })
  response.redirect(result.url)
}

/** Returns the browser to the app that started the sign-in. */
export const finishProviderSignIn = async (context: Context, request: Request, response: Response): Promise<void> => {
  const providerRequest = await takeProviderRequest(context, request.query.state)
  preserveOpener(response)
  if (!providerRequest) {
    response.status(400).send(renderExpiredPage(await loadTranslator(selectLanguage(request.acceptsLanguages()))))
    return
  }
  const { redirectUri, language } = providerRequest
  const { search } = new URL(request.originalUrl, context.config.publicUrl)
  const result = await exchangeAuthorization(context, providerRequest, search).catch((error: unknown) =>
    reportFailure(context, error),
  )
  if ('error' in result) {
    return response.redirect(buildReturnUrl(redirectUri, result))
  }
  const confirmUrl = buildReturnUrl(redirectUri, { code: result.code })
  if (/^https?:/.test(redirectUri)) {
    return response.redirect(confirmUrl)
  }
  // Any installed app can register a custom scheme and start a sign-in, so the user confirms that they did.
  const cancelUrl = buildReturnUrl(redirectUri, { error: 'cancelled' })
  response.send(renderConfirmationPage(await loadTranslator(language), { email: result.email, confirmUrl, cancelUrl }))
}
