import { generateKeyPairSync, randomBytes } from 'node:crypto'
import type { ProviderConfig } from '@rentlark/backend/config/settings'
import { startHttpServer } from '@rentlark/backend/setup/http-server'
import { API_PREFIX, PROVIDER_CALLBACK_PATH } from '@rentlark/contract'
import express, { Router, type ErrorRequestHandler } from 'express'
import Provider, { type AccountClaims } from 'oidc-provider'
import { PROVIDER_NAME, renderErrorPage, renderLoginPage, type TestLogin } from './login-page'
import { createMemoryAdapter } from './memory-adapter'

const LIFETIME_SECONDS = 3600
const EXPIRING_MODELS = ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session']

export interface AccountProviderOptions {
  /** Rentlark's public URL. */
  serverUrl: string
  /** The default is loopback. With `0.0.0.0`, the issuer has the host name of `serverUrl`. */
  host?: string
  /** The default is a free port. */
  port?: number
  logins: readonly TestLogin[]
}

export interface AccountProvider {
  config: ProviderConfig
  stop: () => Promise<void>
}

type AccountStore = Map<string, AccountClaims>

type LoginForm = Partial<Record<'name' | 'email' | 'subject' | 'isUnverified' | 'isCancelled', string>>

const createProvider = (
  { issuer, clientId, clientSecret }: ProviderConfig,
  serverUrl: string,
  accounts: AccountStore,
): Provider => {
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 })
  const provider = new Provider(issuer, {
    adapter: createMemoryAdapter,
    clients: [
      {
        client_id: clientId,
        client_secret: clientSecret,
        redirect_uris: [serverUrl + API_PREFIX + PROVIDER_CALLBACK_PATH],
      },
    ],
    claims: { email: ['email', 'email_verified'], profile: ['name'] },
    cookies: { keys: [randomBytes(32).toString('hex')] },
    jwks: { keys: [{ ...privateKey.export({ format: 'jwk' }) }] },
    features: { devInteractions: { enabled: false }, rpInitiatedLogout: { enabled: false } },
    pkce: { required: () => true },
    ttl: Object.fromEntries(EXPIRING_MODELS.map((model) => [model, LIFETIME_SECONDS])),
    expiresWithSession: () => false,
    findAccount: (_context, accountId) => {
      const claims = accounts.get(accountId)
      return claims && { accountId, claims: () => claims }
    },
    renderError: (context, { error, error_description: description }) => {
      context.type = 'html'
      context.body = renderErrorPage(description ?? error)
    },
  })
  // With no session left over, every sign-in asks which account to use.
  provider.use(async (context, next) => {
    await next()
    if (context.oidc?.route === 'resume') {
      await context.oidc.session?.destroy()
    }
  })
  return provider
}

const showError: ErrorRequestHandler = (error: Error & { error_description?: string }, _request, response, _next) => {
  response.status(400).send(renderErrorPage(error.error_description ?? error.message))
}

const createLoginRouter = (provider: Provider, logins: readonly TestLogin[], accounts: AccountStore): Router =>
  Router()
    .get('/:uid', async (request, response) => {
      await provider.interactionDetails(request, response)
      response.send(renderLoginPage(logins))
    })
    .post('/:uid', express.urlencoded(), async (request, response) => {
      const { params } = await provider.interactionDetails(request, response)
      const { name, email = '', subject, isUnverified, isCancelled } = request.body as LoginForm
      if (isCancelled) {
        return provider.interactionFinished(request, response, { error: 'access_denied' })
      }
      const accountId = subject || (isUnverified ? `unverified:${email}` : email)
      accounts.set(accountId, { sub: accountId, name, email, email_verified: !isUnverified })
      const grant = new provider.Grant({ accountId, clientId: String(params.client_id) })
      grant.addOIDCScope(String(params.scope))
      return provider.interactionFinished(request, response, {
        login: { accountId },
        consent: { grantId: await grant.save() },
      })
    })
    .use(showError)

/** Starts an OpenID provider that signs anyone in without a password. It returns `email` only from userinfo. */
export const startAccountProvider = async ({
  serverUrl,
  host = '127.0.0.1',
  port = 0,
  logins,
}: AccountProviderOptions): Promise<AccountProvider> => {
  const app = express()
  const server = await startHttpServer(app, { host, port })
  const config = {
    issuer: `http://${host === '0.0.0.0' ? new URL(serverUrl).hostname : host}:${server.port}`,
    clientId: 'rentlark',
    clientSecret: randomBytes(32).toString('hex'),
    name: PROVIDER_NAME,
  }
  const accounts: AccountStore = new Map()
  const provider = createProvider(config, serverUrl, accounts)
  app.use('/interaction', createLoginRouter(provider, logins, accounts)).use(provider.callback())
  return { config, stop: server.stop }
}
