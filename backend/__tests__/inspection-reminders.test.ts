import { expect, test } from '@jest/globals'
import { createConfirmedBooking, createTestBusiness } from '@rentlark/dev/testing'
import { listNotificationTypes } from './support/notifications'
import { setUpServer } from './support/server'

const server = setUpServer()

/** Starts a tenancy on 1 March 2031, in a business that asks for an inspection every 14 days. */
const startTenancy = async ({ end = '2031-12-31', timeZone = 'UTC' } = {}) => {
  server.clock.setTime('2031-03-01T10:30:00Z')
  const business = await createTestBusiness(server, { timeZone })
  const { manager, client } = business
  await manager.updateBusiness({ body: { inspectionIntervalDays: 14 } })
  const { id: bookingId } = await createConfirmedBooking(business, { start: '2031-03-01', end })
  await manager.startBooking({ bookingId })

  /** Runs the job twice at once, and returns the due dates of all reminders so far. */
  const runJobAt = async (instant: string) => {
    server.clock.setTime(instant)
    await Promise.all([server.runJob('sendInspectionReminders'), server.runJob('sendInspectionReminders')])
    return (await client.listNotifications({ query: { type: 'reminder_inspection' } })).data.map(
      ({ params }) => params.dueDate,
    )
  }
  const countBookings = async (inspection: 'due' | 'overdue') =>
    (await manager.listBookings({ query: { inspection } })).data.length
  return { manager, client, bookingId, runJobAt, countBookings }
}

test('reminds the client once per due date, and counts the next interval from their inspection', async () => {
  const { client, bookingId, runJobAt } = await startTenancy()

  expect(await runJobAt('2031-03-14T23:00:00Z')).toEqual([])
  expect(await runJobAt('2031-03-15T00:00:00Z')).toEqual(['2031-03-15'])
  expect(await runJobAt('2031-03-18T09:00:00Z')).toEqual(['2031-03-15'])
  await client.createInspection({ body: { bookingId, checklist: [], at: Date.parse('2031-03-17T09:00:00Z') } })
  await client.createInspection({ body: { bookingId, checklist: [], at: Date.parse('2031-03-02T09:00:00Z') } })

  expect((await client.getBooking({ bookingId })).inspectionDueDate).toBe('2031-03-31')
  expect(await runJobAt('2031-04-05T09:00:00Z')).toEqual(['2031-03-31', '2031-03-15'])
  expect((await server.takeMail(client.user.email, /Inspection due/)).text).toContain(
    `/inspections/new?bookingId=${bookingId}`,
  )
})

test('counts the days in the time zone of the business', async () => {
  const { runJobAt } = await startTenancy({ timeZone: 'Pacific/Auckland' })

  expect(await runJobAt('2031-03-14T10:30:00Z')).toEqual([])
  expect(await runJobAt('2031-03-14T11:00:00Z')).toEqual(['2031-03-15'])
})

test('an inspection is overdue from the day after its due date, in the list and on the dashboard', async () => {
  const { manager, countBookings } = await startTenancy()
  const readCounts = async () => [
    await countBookings('due'),
    await countBookings('overdue'),
    (await manager.getDashboard()).overdueInspectionCount,
  ]

  server.clock.setTime('2031-03-15T12:00:00Z')
  expect(await readCounts()).toEqual([1, 0, 0])
  server.clock.setTime('2031-03-16T12:00:00Z')
  expect(await readCounts()).toEqual([1, 1, 1])
  await manager.updateBusiness({ body: { inspectionIntervalDays: null } })
  expect(await readCounts()).toEqual([0, 0, 0])
})

test('asks for no inspection from the end date on, or after completion', async () => {
  const ending = await startTenancy({ end: '2031-03-15' })
  const completed = await startTenancy()
  await completed.manager.completeBooking({ bookingId: completed.bookingId })

  expect(await ending.runJobAt('2031-03-20T12:00:00Z')).toEqual([])
  expect(await completed.runJobAt('2031-03-20T12:00:00Z')).toEqual([])
})

test('only a result of Issue notifies the managers', async () => {
  const { manager, client, bookingId } = await startTenancy()

  await client.createInspection({ body: { bookingId, checklist: [{ label: 'damp', result: 'ok' }] } })
  expect(await listNotificationTypes(manager)).toEqual([])
  const { id } = await client.createInspection({ body: { bookingId, checklist: [{ label: 'damp', result: 'issue' }] } })

  expect(await listNotificationTypes(manager)).toEqual(['inspection_issue'])
  expect((await server.takeMail(manager.user.email, /Inspection found an issue/)).text).toContain(`/inspections/${id}`)
})
