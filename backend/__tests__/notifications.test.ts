import { describe, expect, test } from '@jest/globals'
import {
  createApprovedDocument,
  createClient,
  createDocument,
  createManager,
  waitUntil,
  type TestMember,
} from '@rentlark/dev/testing'
import { eq, sql } from 'drizzle-orm'
import { runTransaction } from '../src/db/transaction'
import { businesses } from '../src/models/businesses.model'
import { memberships, type MembershipRow } from '../src/models/memberships.model'
import { users } from '../src/models/users.model'
import { createBusinessContext } from '../src/services/businesses.service'
import { enqueueNotification } from '../src/services/notifications.service'
import { setUpServer } from './support/server'

const server = setUpServer()

const updateMembershipRow = ({ membershipId }: TestMember, fields: Partial<MembershipRow>) =>
  server.createContext().db.update(memberships).set(fields).where(eq(memberships.id, membershipId))

const listMailJobStates = async () => {
  const { db } = server.createContext()
  const { rows } = await db.execute(sql`select state from pgboss.job where name = 'sendNotificationMail'`)
  return rows.map(({ state }) => state)
}

/** Waits until every mail job has finished, and returns the subjects that `member` received. */
const listReceivedSubjects = async ({ user }: TestMember) => {
  await waitUntil('an empty mail queue', async () => (await listMailJobStates()).length === 0)
  return server.smtpSink.messages
    .filter(({ recipients }) => recipients.includes(user.email))
    .map(({ subject }) => subject)
}

test("lists, counts and marks only the caller's notifications", async () => {
  const manager = await createManager(server)
  const client = await createClient(server, manager)
  const licence = await createDocument(client)
  const insurance = await createDocument(client, { type: 'insurance' })
  await manager.approveDocument({ documentId: licence.id, body: {} })
  const listRecordIds = async (query = {}) =>
    (await manager.listNotifications({ query })).data.map(({ recordId }) => recordId)
  const ids = [(await manager.listNotifications({})).data[0]!.id]

  expect(await listRecordIds()).toEqual([insurance.id, licence.id])
  expect(await listRecordIds({ search: 'INSUR' })).toEqual([insurance.id])
  await expect(client.markNotificationsRead({ body: { ids } })).rejects.toMatchObject({ status: 404 })
  expect(await manager.markNotificationsRead({ body: { ids: [] } })).toEqual({ unreadCount: 2 })
  expect(await manager.markNotificationsRead({ body: { ids } })).toEqual({ unreadCount: 1 })
  expect(await listRecordIds({ unread: true })).toEqual([licence.id])
  expect(await manager.markNotificationsRead({ body: {} })).toEqual({ unreadCount: 0 })
  expect(await client.countUnreadNotifications({})).toEqual({ unreadCount: 1 })
})

describe('mail', () => {
  test("has text and HTML in the recipient's language, and links to the record", async () => {
    const manager = await createManager(server, { name: 'Harbour Ltd.' })
    const client = await createClient(server, manager, { language: 'de' })
    const { id: documentId } = await createDocument(client)
    const expectedUrl = `${server.url}/b/${manager.business.id}/documents/${documentId}`

    await manager.rejectDocument({ documentId, body: { reason: '<b>Unscharf</b>' } })

    const mail = await server.takeMail(client.user.email)
    expect(mail.subject).toBe('Führerschein abgelehnt')
    expect(mail.text).toContain(`Begründung: <b>Unscharf</b>\n\nDokument öffnen\n${expectedUrl}`)
    expect(mail.text).toContain('im Auftrag von Harbour Ltd. Sie')
    expect(mail.html).toContain('Begründung: &lt;b&gt;Unscharf&lt;/b&gt;')
    expect(mail.html).toContain(`href="${expectedUrl}"`)
    expect(await listReceivedSubjects(manager)).toEqual(['Driving licence to review'])
  })

  test('is not sent when emailNotifications is false', async () => {
    const manager = await createManager(server)
    const client = await createClient(server, manager)
    await server.createContext().db.update(users).set({ emailNotifications: false }).where(eq(users.id, client.user.id))

    await createApprovedDocument(manager, { clientId: client.membershipId })

    expect(await listReceivedSubjects(client)).toEqual([])
    expect(await client.countUnreadNotifications({})).toEqual({ unreadCount: 1 })
  })

  test("reaches a client with no account, in the language of the business's creator and without a link", async () => {
    const manager = await createManager(server, {}, { language: 'de' })
    const client = await createClient(server, manager)
    await updateMembershipRow(client, { userId: null, email: 'walk-in@example.test' })

    const { id: documentId } = await createDocument(manager, { clientId: client.membershipId })
    await manager.rejectDocument({ documentId, body: { reason: 'Unscharf' } })

    const mail = await server.takeMail('walk-in@example.test')
    expect(mail.subject).toBe('Führerschein abgelehnt')
    expect(mail.text).not.toContain(server.url)
  })

  test('reaches each manager once after an outage of the mail server', async () => {
    const manager = await createManager(server)
    const [client, otherManager] = [await createClient(server, manager), await createClient(server, manager)]
    await updateMembershipRow(otherManager, { role: 'manager' })

    server.smtpSink.setFailing(true)
    await createDocument(client)
    await waitUntil('two failed jobs', async () => (await listMailJobStates()).join() === 'retry,retry')
    server.smtpSink.setFailing(false)
    await server.createContext().db.execute(sql`update pgboss.job set start_after = now() where state = 'retry'`)

    expect(await listReceivedSubjects(manager)).toEqual(['Driving licence to review'])
    expect(await listReceivedSubjects(otherManager)).toEqual(['Driving licence to review'])
  })

  test('is not sent when the transaction rolls back', async () => {
    const manager = await createManager(server)
    const context = server.createContext()
    const [business] = await context.db.select().from(businesses).where(eq(businesses.id, manager.business.id))

    const result = runTransaction(createBusinessContext(context, business!), async (transaction) => {
      await enqueueNotification(transaction, {
        recipient: 'managers',
        type: 'incident_reported',
        recordId: crypto.randomUUID(),
        params: {},
      })
      throw new Error('rollback')
    })

    await expect(result).rejects.toThrow('rollback')
    expect(await listReceivedSubjects(manager)).toEqual([])
    expect(await manager.countUnreadNotifications({})).toEqual({ unreadCount: 0 })
  })
})
