import { expect, test } from '@jest/globals'
import { createHttpApi } from '@rentlark/app-core/api'
import { DAY_MS } from '@rentlark/domain'
import { createTestEmail, signInUser, waitUntil } from '@rentlark/dev/testing'
import { eq, sql } from 'drizzle-orm'
import request from 'supertest'
import { enqueueMail } from '../src/mail/enqueue-mail'
import type { MailMessage } from '../src/mail/message'
import { emailCodes, sessions } from '../src/models/auth.model'
import { takeEmailCode } from './support/email-codes'
import { listOutcomes } from './support/outcomes'
import { setUpServer } from './support/server'

const server = setUpServer(() => ({ config: { trustedProxyCount: 1 } }))
const MINUTE_MS = 60_000
const INVALID_CODE = { status: 401, details: { reason: 'invalid_code' } }

const requestCode = (email: string, ipAddress = '192.0.2.1') =>
  request(server.url).post('/api/auth/email-codes').set('X-Forwarded-For', ipAddress).send({ email })

const receiveCode = async (email = createTestEmail()) => {
  await requestCode(email).expect(204)
  return { email, code: await takeEmailCode(server, email) }
}

const signIn = (grant: { email: string; code: string }) =>
  createHttpApi({ serverUrl: server.url }).createSession({ body: { grantType: 'email_code', ...grant } })

test('signs in to the same user however the address is typed, and stores only a hash of the code', async () => {
  const { user } = await signInUser(server)
  const { code } = await receiveCode(user.email)
  expect(JSON.stringify(await server.createContext().db.select().from(emailCodes))).not.toContain(code)

  expect(await signIn({ email: ` ${user.email.toUpperCase()} `, code })).toMatchObject({
    user: { id: user.id },
    memberships: [],
  })
})

test('accepts a code once, and only for its own address', async () => {
  const grant = await receiveCode()

  await expect(signIn({ ...grant, email: createTestEmail() })).rejects.toMatchObject(INVALID_CODE)
  expect(await listOutcomes([signIn(grant), signIn(grant)])).toEqual(['ok', 'unauthenticated'])
})

test('accepts a code for 10 minutes', async () => {
  const [earlyGrant, lateGrant] = await Promise.all([receiveCode(), receiveCode()])

  server.clock.advanceTime(9 * MINUTE_MS)
  expect((await signIn(earlyGrant)).user.email).toBe(earlyGrant.email)
  server.clock.advanceTime(MINUTE_MS)
  await expect(signIn(lateGrant)).rejects.toMatchObject(INVALID_CODE)
})

test.each([
  [4, 'ok'],
  [5, 'unauthenticated'],
])('answers the correct code after %d wrong attempts with %s', async (attemptCount, expectedOutcome) => {
  const grant = await receiveCode()
  await listOutcomes(Array.from({ length: attemptCount }, () => signIn({ ...grant, code: '0' })))

  expect(await listOutcomes([signIn(grant)])).toEqual([expectedOutcome])
})

test('returns 429 with Retry-After for the 6th code to one address', async () => {
  const email = createTestEmail()
  await Promise.all(Array.from({ length: 5 }, () => requestCode(email).expect(204)))

  const response = await requestCode(email)

  expect(response.status).toBe(429)
  expect(Number(response.get('Retry-After'))).toBeGreaterThan(14 * 60)
})

test('returns 429 for the 101st code from one IP address', async () => {
  const { rateLimiter } = server.createContext()
  await Promise.all(Array.from({ length: 99 }, () => rateLimiter.consume('emailCodesPerIpAddress', '192.0.2.2')))
  const getStatus = async (ipAddress: string) => (await requestCode(createTestEmail(), ipAddress)).status

  expect([await getStatus('192.0.2.2'), await getStatus('192.0.2.2'), await getStatus('192.0.2.3')]).toEqual([
    204, 429, 204,
  ])
})

test('sends a burst of 20 codes ahead of a backlog of other mail, and then the whole backlog', async () => {
  const backlogAddress = createTestEmail()
  const unblockBacklog = server.smtpSink.blockRecipient(backlogAddress)
  const countBacklogMail = () =>
    server.smtpSink.messages.filter(({ recipients }) => recipients.includes(backlogAddress)).length
  const message: MailMessage = { to: backlogAddress, language: 'en', subject: 'Invoice', paragraphs: [] }
  await Promise.all(Array.from({ length: 60 }, () => enqueueMail(server.createContext(), message)))

  const results = await Promise.all(Array.from({ length: 20 }, () => receiveCode()))

  expect([results.length, countBacklogMail()]).toEqual([20, 0])
  unblockBacklog()
  await waitUntil('the 60 messages of the backlog', () => countBacklogMail() === 60)
})

test('answers 204 while the mail server fails, and retries the mail within 15 seconds', async () => {
  const email = createTestEmail()
  const { db } = server.createContext()
  const isFailedJob = sql`state = 'retry' and data ->> 'to' = ${email}`
  server.smtpSink.setFailing(true)
  await requestCode(email).expect(204)

  const { delay_seconds: delaySeconds } = await waitUntil('the failed mail job', async () => {
    const { rows } = await db.execute(
      sql`select extract(epoch from start_after - started_on) as delay_seconds from pgboss.job where ${isFailedJob}`,
    )
    return rows[0]
  })
  server.smtpSink.setFailing(false)
  await db.execute(sql`update pgboss.job set start_after = now() where ${isFailedJob}`)

  expect(Number(delaySeconds)).toBeLessThan(15)
  expect((await signIn({ email, code: await takeEmailCode(server, email) })).user.email).toBe(email)
})

test('revokes only the session that signs out', async () => {
  const firstDevice = await signInUser(server)
  const secondDevice = await signInUser(server, { email: firstDevice.user.email })

  await firstDevice.deleteSession()

  expect(await listOutcomes([firstDevice.getAccount()])).toEqual(['unauthenticated'])
  expect((await secondDevice.getAccount()).user.id).toBe(firstDevice.user.id)
})

test('refuses a token after 90 days, although it was accepted before', async () => {
  const user = await signInUser(server)
  await user.getAccount()

  server.clock.advanceTime(90 * DAY_MS)

  expect(await listOutcomes([user.getAccount()])).toEqual(['unauthenticated'])
})

test('deletes a code once it has expired', async () => {
  const email = createTestEmail()
  await createHttpApi({ serverUrl: server.url }).requestEmailCode({ body: { email } })
  const countCodesAfter = async (minuteCount: number) => {
    server.clock.advanceTime(minuteCount * 60_000)
    await server.runJob('deleteExpiredCredentials')
    return server.createContext().db.$count(emailCodes, eq(emailCodes.email, email))
  }

  expect([await countCodesAfter(9), await countCodesAfter(1)]).toEqual([1, 0])
})

test('deletes a session once it has expired', async () => {
  const { user } = await signInUser(server)
  const countSessionsAfter = async (dayCount: number) => {
    server.clock.advanceTime(dayCount * DAY_MS)
    await server.runJob('deleteExpiredCredentials')
    return server.createContext().db.$count(sessions, eq(sessions.userId, user.id))
  }

  expect([await countSessionsAfter(89), await countSessionsAfter(1)]).toEqual([1, 0])
})
