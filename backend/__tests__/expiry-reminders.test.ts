import { expect, test } from '@jest/globals'
import { createApprovedDocument, createClient, createDocument, createManager } from '@rentlark/dev/testing'
import { setUpServer } from './support/server'

const server = setUpServer()

/** Creates a client whose approved licence expires on 17 March 2031. */
const createExpiringLicence = async (timeZone = 'UTC') => {
  server.clock.setTime('2031-03-01T12:00:00Z')
  const manager = await createManager(server, { industryAddon: 'vehicles', timeZone })
  const client = await createClient(server, manager)
  const licence = await createApprovedDocument(manager, { clientId: client.membershipId, expiry: '2031-03-17' })
  const listReminders = async () =>
    (await client.listNotifications({ query: { type: 'document_expiring,document_expired' } })).data
  const runJobAt = async (instant: string) => {
    server.clock.setTime(instant)
    await server.runJob('sendExpiryReminders')
    return listReminders()
  }
  return { manager, client, licence, listReminders, runJobAt }
}

test('sends the reminder once, 7 days before expiry, by mail and in the app', async () => {
  const { client, licence, runJobAt } = await createExpiringLicence()

  expect(await runJobAt('2031-03-09T23:00:00Z')).toEqual([])
  expect(await runJobAt('2031-03-10T00:00:00Z')).toMatchObject([{ type: 'document_expiring', recordId: licence.id }])
  expect(await runJobAt('2031-03-11T00:00:00Z')).toHaveLength(1)
  expect(await runJobAt('2031-03-20T00:00:00Z')).toHaveLength(1)
  expect((await server.takeMail(client.user.email, /expires/)).subject).toBe('Driving licence expires on Mar 17, 2031')
})

test.each([
  ['Pacific/Auckland', '2031-03-09T10:30:00Z', '2031-03-09T11:00:00Z'],
  ['Pacific/Honolulu', '2031-03-10T09:30:00Z', '2031-03-10T10:00:00Z'],
])('counts the days in time zone %s', async (timeZone, beforeMidnight, midnight) => {
  const { runJobAt } = await createExpiringLicence(timeZone)

  expect(await runJobAt(beforeMidnight)).toHaveLength(0)
  expect(await runJobAt(midnight)).toHaveLength(1)
})

test.each([
  ['two days', '2031-03-12T09:00:00Z', 'document_expiring'],
  ['eight days', '2031-03-18T09:00:00Z', 'document_expired'],
])('still sends the reminder after %s of downtime', async (_, instant, expectedType) => {
  const { runJobAt } = await createExpiringLicence()

  expect(await runJobAt(instant)).toMatchObject([{ type: expectedType }])
})

test('sends no reminder once a renewal is approved', async () => {
  const { manager, licence, runJobAt } = await createExpiringLicence()
  await createApprovedDocument(manager, { clientId: licence.clientId, type: 'Driving licence', expiry: '2041-03-17' })

  expect(await runJobAt('2031-03-10T09:00:00Z')).toEqual([])
})

test('sends the reminder while a renewal is only pending', async () => {
  const { client, licence, runJobAt } = await createExpiringLicence()
  await createDocument(client, { expiry: '2041-03-17' })

  expect(await runJobAt('2031-03-10T09:00:00Z')).toMatchObject([{ recordId: licence.id }])
})

test('sends one reminder across concurrent runs', async () => {
  const { listReminders } = await createExpiringLicence()
  server.clock.setTime('2031-03-10T09:00:00Z')

  await Promise.all(Array.from({ length: 4 }, () => server.runJob('sendExpiryReminders')))

  expect(await listReminders()).toHaveLength(1)
})
