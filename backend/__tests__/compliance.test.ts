import { beforeEach, expect, test } from '@jest/globals'
import type { ComplianceRow, EndpointInput } from '@rentlark/contract'
import { addDays, getDocumentTypeKey, listComplianceIssues, type ComplianceIssue } from '@rentlark/domain'
import {
  createApprovedDocument,
  createClient,
  createDocument,
  createManager,
  type TestMember,
} from '@rentlark/dev/testing'
import { eq } from 'drizzle-orm'
import fc from 'fast-check'
import { businesses } from '../src/models/businesses.model'
import { documents } from '../src/models/documents.model'
import { memberships } from '../src/models/memberships.model'
import { setUpServer } from './support/server'

const server = setUpServer()
const TODAY = '2031-03-10'

beforeEach(() => {
  server.clock.setTime(`${TODAY}T12:00:00Z`)
})

const listAllRows = async (manager: TestMember, query: EndpointInput<'listCompliance', 'query'> = {}) => {
  const rows: ComplianceRow[] = []
  let cursor: string | undefined
  do {
    const page = await manager.listCompliance({ query: { ...query, cursor } })
    expect(cursor !== undefined && page.data.length === 0).toBe(false)
    rows.push(...page.data)
    cursor = page.nextCursor ?? undefined
  } while (cursor)
  return rows
}

test('lists expired, expiring and missing documents in that order, with filters and search', async () => {
  const manager = await createManager(server, { industryAddon: 'vehicles' })
  const expiries = { 'Day 31': '2031-04-10', 'Day 30': '2031-04-09', Today: TODAY, Yesterday: '2031-03-09' }
  for (const [name, expiry] of Object.entries(expiries)) {
    const { membershipId: clientId } = await createClient(server, manager, { name })
    await createApprovedDocument(manager, { clientId, expiry, type: 'Driving Licence' })
  }
  const pendingDocument = await createDocument(
    await createClient(server, manager, { name: 'Émile', onboarding: 'invited' }),
  )
  const listNames = async (query: object) => (await listAllRows(manager, query)).map(({ clientName }) => clientName)

  expect(await listAllRows(manager)).toMatchObject([
    { clientName: 'Yesterday', documentType: 'driving_licence', state: 'expired', pendingDocumentId: null },
    { clientName: 'Today', state: 'expiring', expiry: TODAY },
    { clientName: 'Day 30', state: 'expiring' },
    { clientName: 'Émile', state: 'missing', expiry: null, pendingDocumentId: pendingDocument.id },
  ])
  expect(await listNames({ state: 'expired,missing', limit: 1 })).toEqual(['Yesterday', 'Émile'])
  expect(await listNames({ state: 'expiring' })).toEqual(['Today', 'Day 30'])
  expect(await listNames({ state: 'missing' })).toEqual(['Émile'])
  expect(await listNames({ search: 'emile' })).toEqual(['Émile'])
  expect(await listNames({ search: 'YESTER' })).toEqual(['Yesterday'])
  expect(await listNames({ search: 'driving lic' })).toHaveLength(4)
  expect(await listNames({ documentType: 'photo_id' })).toEqual([])
  expect(await listNames({ clientId: pendingDocument.clientId })).toEqual(['Émile'])
})

test("judges expiry by the date in the business's time zone", async () => {
  const manager = await createManager(server, { timeZone: 'Pacific/Auckland' })
  const { membershipId: clientId } = await createClient(server, manager)
  await createApprovedDocument(manager, { clientId, expiry: TODAY })

  expect(await listAllRows(manager)).toMatchObject([{ clientId, state: 'expired' }])
})

test.each(['x', '2.', '0.AAAA', '1.AAAA'])('returns 422 for cursor %s', async (cursor) => {
  const manager = await createManager(server, { industryAddon: 'vehicles' })

  await expect(manager.listCompliance({ query: { cursor } })).rejects.toMatchObject({ status: 422 })
})

test('pages through exactly the issues that listComplianceIssues returns', async () => {
  const typeArbitrary = fc.constantFrom(
    'driving_licence',
    'Driving  Licence',
    'ＰＨＯＴＯ-ID',
    'photo\u00a0id',
    'İzin ΟΔΟΣ',
    'Ärztliches Attest',
  )
  const documentArbitrary = fc.record({
    type: typeArbitrary,
    status: fc.constantFrom('approved', 'approved', 'pending', 'rejected'),
    expiry: fc.constantFrom(null, ...[-400, -1, 0, 7, 30, 31].map((dayCount) => addDays(TODAY, dayCount))),
  })
  const clientArbitrary = fc.record({
    name: fc.constantFrom('Ada', 'Bo'),
    archivedAt: fc.constantFrom(null, null, null, 0),
    clientDocuments: fc.array(documentArbitrary, { maxLength: 6 }),
  })
  const describeIssue = (clientId: string, { documentType, state, expiry }: ComplianceIssue) =>
    [clientId, getDocumentTypeKey(documentType), state, expiry].join()

  const property = fc.asyncProperty(
    fc.uniqueArray(typeArbitrary, { maxLength: 3 }),
    fc.array(clientArbitrary, { minLength: 3, maxLength: 8 }),
    fc.integer({ min: 1, max: 6 }),
    async (requiredDocTypes, clients, limit) => {
      const manager = await createManager(server)
      const businessId = manager.business.id
      const { db, now } = server.createContext()
      await db.update(businesses).set({ requiredDocTypes }).where(eq(businesses.id, businessId))
      const expectedIssues: string[] = []
      for (const { clientDocuments, ...client } of clients) {
        const clientId = crypto.randomUUID()
        await db
          .insert(memberships)
          .values({ ...client, id: clientId, businessId, role: 'client', onboarding: 'invited', joinedAt: now })
        for (const document of clientDocuments) {
          await db.insert(documents).values({ ...document, businessId, clientId, imageKeys: [], createdAt: now })
        }
        const issues = client.archivedAt === null ? listComplianceIssues(clientDocuments, requiredDocTypes, TODAY) : []
        expectedIssues.push(...issues.map((issue) => describeIssue(clientId, issue)))
      }

      const rows = await listAllRows(manager, { limit })
      await server.runJob('markRenewedDocuments')
      const { totalCount } = await manager.listCompliance({ query: { limit, includeTotal: true } })

      expect(rows.map((row) => describeIssue(row.clientId, row)).sort()).toEqual(expectedIssues.sort())
      expect(totalCount).toBe(expectedIssues.length)
    },
  )
  await fc.assert(property, { seed: 20310310, numRuns: 25 })
})
