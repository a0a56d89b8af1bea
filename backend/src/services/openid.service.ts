import { API_PREFIX, emailSchema, nameSchema, PROVIDER_CALLBACK_PATH } from '@rentlark/contract'
import * as openid from 'openid-client'
import type { Config } from '../config/settings'
import type { ProviderRequestRow } from '../models/auth.model'

const PROVIDER_TIMEOUT_SECONDS = 10

export type AuthorizationSecrets = Pick<ProviderRequestRow, 'state' | 'nonce' | 'codeVerifier'>

export interface ProviderProfile {
  issuer: string
  subject: string
  email: string | undefined
  isEmailVerified: boolean
  displayName: string
}

const getCallbackUrl = ({ publicUrl }: Config): string => publicUrl + API_PREFIX + PROVIDER_CALLBACK_PATH

// Basic is the protocol's default, but some providers do not decode its form-encoded credentials.
const createSecretAuthentication =
  (secret: string): openid.ClientAuth =>
  (server, ...request) => {
    const acceptsPost = server.token_endpoint_auth_methods_supported?.includes('client_secret_post')
    return (acceptsPost ? openid.ClientSecretPost : openid.ClientSecretBasic)(secret)(server, ...request)
  }

// Discovery runs per sign-in, so the server starts while the provider is down, and follows its changes.
const discoverProvider = ({ provider }: Config): Promise<openid.Configuration> => {
  if (!provider) {
    throw new Error('OIDC_ISSUER is not set')
  }
  const issuer = new URL(provider.issuer)
  const authentication = provider.clientSecret ? createSecretAuthentication(provider.clientSecret) : openid.None()
  return openid.discovery(issuer, provider.clientId, undefined, authentication, {
    timeout: PROVIDER_TIMEOUT_SECONDS,
    // The settings admit http:// only for a loopback address.
    execute: issuer.protocol === 'http:' ? [openid.allowInsecureRequests] : [],
  })
}

/** Returns the provider's sign-in address, and the secrets that its answer is checked against. */
export const createAuthorizationRequest = async (
  config: Config,
): Promise<{ url: string; secrets: AuthorizationSecrets }> => {
  const secrets = {
    state: openid.randomState(),
    nonce: openid.randomNonce(),
    codeVerifier: openid.randomPKCECodeVerifier(),
  }
  const url = openid.buildAuthorizationUrl(await discoverProvider(config), {
    redirect_uri: getCallbackUrl(config),
    scope: 'openid email profile',
    state: secrets.state,
    nonce: secrets.nonce,
    code_challenge: await openid.calculatePKCECodeChallenge(secrets.codeVerifier),
    code_challenge_method: 'S256',
  })
  return { url: url.href, secrets }
}

/** Exchanges the authorization response in `queryString` for the user's profile. */
export const fetchProviderProfile = async (
  config: Config,
  { state, nonce, codeVerifier }: AuthorizationSecrets,
  queryString: string,
): Promise<ProviderProfile> => {
  const provider = await discoverProvider(config)
  const tokens = await openid.authorizationCodeGrant(provider, new URL(getCallbackUrl(config) + queryString), {
    expectedState: state,
    expectedNonce: nonce,
    pkceCodeVerifier: codeVerifier,
  })
  const idToken = tokens.claims()
  if (!idToken) {
    throw new Error('token response has no id_token')
  }
  const userInfo = provider.serverMetadata().userinfo_endpoint
    ? await openid.fetchUserInfo(provider, tokens.access_token, idToken.sub)
    : undefined
  const sources = [userInfo, idToken].map((claims) => ({
    email: emailSchema.safeParse(claims?.email).data,
    // Some providers send the boolean as a string.
    isVerified: String(claims?.email_verified) === 'true',
  }))
  const email = sources.find((source) => source.email)?.email
  return {
    issuer: idToken.iss,
    subject: idToken.sub,
    email,
    isEmailVerified: sources.some((source) => source.isVerified && source.email === email),
    displayName: nameSchema.safeParse(userInfo?.name ?? idToken.name).data ?? '',
  }
}

export const isAccessDenied = (error: unknown): boolean =>
  error instanceof openid.AuthorizationResponseError && error.error === 'access_denied'
