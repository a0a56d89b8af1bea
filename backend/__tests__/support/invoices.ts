import type { TestMember } from '@rentlark/dev/testing'

export const recordCash = (manager: TestMember, invoiceId: string, amount: number) =>
  manager.createPayment({ body: { invoiceId, amount, method: 'cash' } })

/** Returns "ok" or the error code of each request, sorted. */
export const listOutcomes = async (requests: Promise<unknown>[]) =>
  (await Promise.allSettled(requests))
    .map((result) => (result.status === 'fulfilled' ? 'ok' : result.reason.code))
    .sort()

export const listNotificationTypes = async (member: TestMember) =>
  (await member.listNotifications({ query: {} })).data
    .map(({ type }) => type)
    .filter((type) => /^(invoice|payment)_/.test(type))
    .sort()
