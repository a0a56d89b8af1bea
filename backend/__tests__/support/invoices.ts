import type { TestMember } from '@rentlark/dev/testing'

export const recordCash = (manager: TestMember, invoiceId: string, amount: number) =>
  manager.createPayment({ body: { invoiceId, amount, method: 'cash' } })
