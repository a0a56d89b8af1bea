import { createHash, randomUUID } from 'node:crypto'
import { afterAll, describe, expect, test } from '@jest/globals'
import { createHttpApi } from '@rentlark/app-core/api'
import { startAccountProvider, type AccountProvider } from '@rentlark/dev/account-provider'
import { createManager, createTestEmail, findFreePort, signInUser } from '@rentlark/dev/testing'
import request from 'supertest'
import { takeEmailCode } from './support/email-codes'
import { listOutcomes } from './support/outcomes'
import { setUpServer } from './support/server'

const CODE_VERIFIER = 'v'.repeat(43)
const codeChallenge = createHash('sha256').update(CODE_VERIFIER).digest('base64url')

let provider: AccountProvider
const server = setUpServer(async () => {
  const port = await findFreePort()
  const logins = [{ email: 'maria@example.test', name: 'Maria Manager', description: 'Manager of Harbour Hire' }]
  provider = await startAccountProvider({ serverUrl: `http://127.0.0.1:${port}`, logins })
  return { port, config: { provider: provider.config } }
})
afterAll(() => provider.stop())

const buildStartUrl = (serverUrl: string, query = {}) =>
  `${serverUrl}/api/auth/provider/start?${new URLSearchParams({ redirectUri: `${serverUrl}/sign-in/callback`, codeChallenge, ...query })}`

const getLocation = (response: request.Response) => new URL(response.get('Location')!, provider.config.issuer).href

/** Submits the provider's login form, and returns the address of the server's callback. */
const submitLogin = async (form: Record<string, string>, query = {}, browser = request.agent('')) => {
  const authorizationUrl = getLocation(await browser.get(buildStartUrl(server.url, query)))
  const loginUrl = getLocation(await browser.get(authorizationUrl))
  await browser.get(loginUrl).expect(200, /Manager of Harbour Hire/)
  return getLocation(await browser.get(getLocation(await browser.post(loginUrl).type('form').send(form))))
}

const openUrl = (url: string) => request('').get(url)

const receiveCode = async (...login: Parameters<typeof submitLogin>) =>
  new URL(getLocation(await openUrl(await submitLogin(...login)))).searchParams.get('code')!

const exchangeCode = (code: string, fields = {}) =>
  createHttpApi({ serverUrl: server.url }).createSession({
    body: { grantType: 'provider_code', code, codeVerifier: CODE_VERIFIER, ...fields },
  })

const signIn = async (...login: Parameters<typeof submitLogin>) =>
  (await exchangeCode(await receiveCode(...login))).user

describe('identities', () => {
  test('creates a user from the userinfo claims, and asks for the account again in the same browser', async () => {
    const browser = request.agent('')

    for (const name of ['Ada', 'Ben']) {
      const email = createTestEmail()
      expect(await signIn({ name, email: email.toUpperCase() }, {}, browser)).toMatchObject({
        displayName: name,
        email,
      })
    }
  })

  test('joins the user who has the verified email', async () => {
    const { user } = await signInUser(server, { displayName: 'Own Name' })

    expect(await signIn({ name: 'Provider Name', email: user.email })).toEqual(user)
  })

  test('keeps the user when the email of a subject changes, and passes the address on to their businesses', async () => {
    const manager = await createManager(server)
    const [subject, email] = [randomUUID(), createTestEmail()]
    await signIn({ subject, email: manager.user.email })

    expect(await signIn({ subject, email })).toMatchObject({ id: manager.user.id, email })
    expect((await manager.listMemberships()).data).toMatchObject([{ email }])
  })

  test("does not adopt an unverified address, another user's address or a missing one", async () => {
    const subject = randomUUID()
    const user = await signIn({ subject, email: createTestEmail() })
    const otherUser = await signInUser(server)

    expect(await signIn({ subject, email: createTestEmail(), isUnverified: 'true' })).toEqual(user)
    expect(await signIn({ subject, email: otherUser.user.email })).toEqual(user)
    expect(await signIn({ subject })).toEqual(user)
  })

  test('joins an unverified email only with an email code in the same sign-in', async () => {
    const { user } = await signInUser(server)
    const login = { email: user.email, isUnverified: 'true' }
    const expectedRefusal = { status: 401, details: { reason: 'unverified_email', email: user.email } }
    const code = await receiveCode(login)
    await expect(exchangeCode(code)).rejects.toMatchObject(expectedRefusal)

    // The owner's own email sign-in proves nothing about the provider's account.
    const body = { grantType: 'email_code', email: user.email, code: await takeEmailCode(server, user.email) } as const
    await createHttpApi({ serverUrl: server.url }).createSession({ body })
    await expect(exchangeCode(code)).rejects.toMatchObject(expectedRefusal)
    await expect(exchangeCode(code, { emailCode: '0' })).rejects.toMatchObject({ details: { reason: 'invalid_code' } })

    expect((await exchangeCode(code, { emailCode: await takeEmailCode(server, user.email) })).user).toEqual(user)
    expect(await signIn(login)).toEqual(user)
  })
})

describe("the app's code", () => {
  test('works once, and only with the verifier of its challenge', async () => {
    const code = await receiveCode({ email: createTestEmail() })

    await expect(exchangeCode(code, { codeVerifier: codeChallenge })).rejects.toMatchObject({ status: 401 })
    expect(await listOutcomes([exchangeCode(code), exchangeCode(code)])).toEqual(['ok', 'unauthenticated'])
  })

  test('expires after 10 minutes', async () => {
    const code = await receiveCode({ email: createTestEmail() })
    server.clock.advanceTime(10 * 60_000)

    await expect(exchangeCode(code)).rejects.toMatchObject({ status: 401 })
  })
})

describe('redirects', () => {
  test.each(['/sign-in/callback/', '/sign-in/callback?next=1', '/'])('refuses the return path %s', async (path) => {
    const response = await openUrl(buildStartUrl(server.url, { redirectUri: server.url + path }))

    expect([response.status, response.get('Location')]).toEqual([422, undefined])
  })

  test("asks for confirmation, in the app's language, before the phone app's scheme", async () => {
    const email = createTestEmail()

    const response = await openUrl(
      await submitLogin({ email }, { redirectUri: 'rentlark://sign-in/callback', language: 'de' }),
    )

    expect(response.status).toBe(200)
    expect(response.text).toContain('In der Rentlark-App anmelden?')
    expect(response.text).toContain(email)
    const [, code] = /href="rentlark:\/\/sign-in\/callback\?code=([\w-]+)"/.exec(response.text)!
    expect((await exchangeCode(code!)).user.email).toBe(email)
  })

  test.each<[string, Record<string, string>]>([
    ['cancelled', { isCancelled: 'true' }],
    ['missing_email', { subject: 'no-email' }],
  ])('returns to the app with the error %s', async (expectedError, form) => {
    expect(getLocation(await openUrl(await submitLogin(form)))).toBe(
      `${server.url}/sign-in/callback?error=${expectedError}`,
    )
  })

  test('shows an explanation for a repeated callback', async () => {
    const callbackUrl = await submitLogin({ email: createTestEmail() })
    await openUrl(callbackUrl)

    expect(await openUrl(callbackUrl)).toMatchObject({
      status: 400,
      text: expect.stringContaining('This sign-in has expired'),
    })
  })
})

describe('a provider that is down', () => {
  const isolatedServer = setUpServer(async () => {
    const stoppedProvider = await startAccountProvider({ serverUrl: server.url, logins: [] })
    await stoppedProvider.stop()
    return { config: { provider: stoppedProvider.config } }
  })

  test('lets the server start, and returns to the app with provider_failed', async () => {
    const response = await openUrl(buildStartUrl(isolatedServer.url))

    expect(getLocation(response)).toBe(`${isolatedServer.url}/sign-in/callback?error=provider_failed`)
  })
})
