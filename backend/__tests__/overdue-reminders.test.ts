import { expect, test } from '@jest/globals'
import { createInvoicedBusiness } from '@rentlark/dev/testing'
import { recordCash } from './support/invoices'
import { setUpServer } from './support/server'

const server = setUpServer()

/** Creates an invoice of 180.00 that is due on 15 March 2031 in Honolulu, which is 10 hours behind UTC. */
const createDueInvoice = async () => {
  server.clock.setTime('2031-03-01T20:00:00Z')
  const business = await createInvoicedBusiness(server, 18_000, { timeZone: 'Pacific/Honolulu' })
  const listRemindedAmounts = async (instant: string) => {
    server.clock.setTime(instant)
    await Promise.all([server.runJob('sendOverdueReminders'), server.runJob('sendOverdueReminders')])
    return (await business.client.listNotifications({ query: { type: 'invoice_overdue' } })).data.map(
      ({ params }) => params.amount,
    )
  }
  return { ...business, listRemindedAmounts }
}

test('reminds of the balance on the first overdue day and then every 7 days, until it is paid', async () => {
  const { manager, client, invoiceId, listRemindedAmounts } = await createDueInvoice()

  expect(await listRemindedAmounts('2031-03-16T09:00:00Z')).toEqual([])
  expect(await listRemindedAmounts('2031-03-16T10:00:00Z')).toEqual([18_000])
  expect((await server.takeMail(client.user.email, /overdue/)).subject).toBe('Reminder: invoice INV-0001 is overdue')
  await recordCash(manager, invoiceId, 8000)
  expect(await listRemindedAmounts('2031-03-22T20:00:00Z')).toEqual([18_000])
  expect(await listRemindedAmounts('2031-03-23T20:00:00Z')).toEqual([10_000, 18_000])
  expect(await listRemindedAmounts('2031-04-20T20:00:00Z')).toHaveLength(3)
  await recordCash(manager, invoiceId, 10_000)
  expect(await listRemindedAmounts('2031-05-01T20:00:00Z')).toHaveLength(3)
})

test('sends none while the business has switched reminders off, or a reported transfer awaits a decision', async () => {
  const { manager, client, invoiceId, listRemindedAmounts } = await createDueInvoice()
  await manager.updateBusiness({ body: { overdueReminderDays: 0 } })
  expect(await listRemindedAmounts('2031-03-20T20:00:00Z')).toEqual([])

  await manager.updateBusiness({ body: { overdueReminderDays: 3 } })
  const { id: paymentId } = await client.createPayment({ body: { invoiceId, amount: 18_000, method: 'transfer' } })
  expect(await listRemindedAmounts('2031-03-21T20:00:00Z')).toEqual([])

  await manager.rejectPayment({ paymentId })
  expect(await listRemindedAmounts('2031-03-22T20:00:00Z')).toHaveLength(1)
  expect(await listRemindedAmounts('2031-03-25T20:00:00Z')).toHaveLength(2)
})
