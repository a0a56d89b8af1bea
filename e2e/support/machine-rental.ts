import type { Item } from '@rentlark/contract'
import {
  createConfirmedBooking,
  createItem,
  createTestBusiness,
  type TestBusiness,
  type TestServer,
} from '@rentlark/dev/testing'
import { addDays } from '@rentlark/domain'

/** Creates a business whose excavator is out for 5 days from today at 1,200.00, with a dearer spare. */
export const createMachineRental = async (
  server: TestServer,
): Promise<TestBusiness & { spare: Item; bookingId: string }> => {
  const { manager, client } = await createTestBusiness(server)
  const { today } = manager.business
  const item = await createItem(manager, {
    name: 'Kubota excavator',
    category: 'Excavators',
    dailyRate: 24_000,
    bufferDays: 1,
  })
  const spare = await createItem(manager, { name: 'Yanmar excavator', category: 'Excavators', dailyRate: 36_000 })
  const { id: bookingId } = await createConfirmedBooking(
    { manager, client, item },
    { start: today, end: addDays(today, 5) },
  )
  await manager.startBooking({ bookingId })
  return { manager, client, item, spare, bookingId }
}
