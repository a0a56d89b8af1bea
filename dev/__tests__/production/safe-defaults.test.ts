import { expect, test } from '@jest/globals'
import { createItem, uploadTestImage, waitUntil } from '@rentlark/dev/testing'
import { sql } from 'drizzle-orm'
import request from 'supertest'
import { countValues, listIndexes, mapConcurrently, startCluster } from '../support/cluster'

const PUBLIC_URL = 'https://rentals.example.test'

test('sends a strict content security policy, a protected cookie, and nothing private that a shared cache may keep', async () => {
  const { deployment, replicas, manager } = await startCluster({ environment: { PUBLIC_URL } })
  const agent = request(replicas[0].url)
  const email = 'cookie@example.test'
  await agent.post('/api/auth/email-codes').send({ email })
  const code = await deployment.readEmailCode(email)
  const [catalogueKey, privateKey] = [await uploadTestImage(manager), await uploadTestImage(manager)]
  await createItem(manager, { imageKeys: [catalogueKey] })
  const getCacheControl = async (path: string) =>
    (await agent.get(`/api${path}`).auth(manager.token, { type: 'bearer' }).expect(200)).get('Cache-Control')

  const page = await agent.get('/invite/ABCD2345').expect(200)
  const session = await agent.post('/api/auth/session').send({ grantType: 'email_code', email, code })

  expect(page.get('Content-Security-Policy')!.split(';')).toEqual(
    expect.arrayContaining([
      "default-src 'self'",
      "script-src 'self'",
      "object-src 'none'",
      "base-uri 'none'",
      "frame-ancestors 'none'",
    ]),
  )
  expect(page.headers).toMatchObject({
    'referrer-policy': 'no-referrer',
    'x-content-type-options': 'nosniff',
    'strict-transport-security': 'max-age=31536000',
  })
  expect(session.get('Set-Cookie')![0]!.split('; ')).toEqual(
    expect.arrayContaining(['HttpOnly', 'Secure', 'SameSite=Lax', 'Path=/api']),
  )
  expect(await getCacheControl('/me')).toBe('no-store')
  expect(await getCacheControl(`/media/${privateKey}`)).toBe('private, no-store')
  expect(await getCacheControl(`/media/${catalogueKey}`)).toMatch(/^private, /)
  expect(
    (await agent.get('/api/health').set('Origin', 'https://other.example.test')).get('Access-Control-Allow-Origin'),
  ).toBeUndefined()
})

test.each([
  { trustedProxyCount: '1', expectedOtherStatus: 204 },
  { trustedProxyCount: '0', expectedOtherStatus: 429 },
])(
  'limits sign-in codes per IP address across replicas, with TRUST_PROXY=$trustedProxyCount',
  async ({ trustedProxyCount, expectedOtherStatus }) => {
    const { replicas } = await startCluster({ environment: { TRUST_PROXY: trustedProxyCount } })
    // The first address is the caller's own claim, and the second is what the proxy appended.
    const requestCode = async (index: number, address: string) =>
      (
        await request(replicas[index % 2]!.url)
          .post('/api/auth/email-codes')
          .set('X-Forwarded-For', `198.51.100.${index}, ${address}`)
          .send({ email: `user${index}@example.test` })
      ).status
    // Without a proxy, the manager's sign-in has already used one code of this address.
    const remainingCount = trustedProxyCount === '1' ? 100 : 99

    const statuses = await mapConcurrently(listIndexes(remainingCount + 3), 8, (index) =>
      requestCode(index, '192.0.2.1'),
    )

    expect(countValues(statuses.map(String))).toEqual({ 204: remainingCount, 429: 3 })
    expect(await requestCode(200, '192.0.2.2')).toBe(expectedOtherStatus)
  },
)

test('logs failures without a token, a code or a personal detail', async () => {
  const { deployment, replicas, directManager } = await startCluster()
  const person = { name: 'Zelda Privatename', email: 'zelda.private@example.test', phone: '+1 202 555 0177' }
  const getLog = () => replicas.map((replica) => replica.getOutput()).join('')
  deployment.smtpSink.setFailing(true)
  const { code } = await directManager.createInvite({ body: person })
  await request(replicas[0].url).get(`/invite/${code}`)
  await deployment.db.execute(sql`alter table memberships add constraint failing_check check (false) not valid`)

  await expect(directManager.createMembership({ body: person })).rejects.toMatchObject({
    status: 500,
    message: 'unexpected server error',
  })

  await waitUntil(
    'both failures in the log',
    () => getLog().includes('job failed') && getLog().includes('failing_check'),
  )
  const signInCode = await deployment.readEmailCode(directManager.user.email)
  const secrets = [...Object.values(person), code, signInCode, directManager.token, directManager.user.email]
  expect(secrets.filter((secret) => getLog().includes(secret))).toEqual([])
})
