import { createConfirmedBooking, createTestBusiness, type TestServer } from '@rentlark/dev/testing'
import { addDays } from '@rentlark/domain'

/** Creates a Vehicles business whose van is out on a booking, with an odometer reading of 50,400. */
export const createRentedVan = async (server: TestServer) => {
  const business = await createTestBusiness(server, { industryAddon: 'vehicles' })
  const { manager, item } = business
  const { today } = await manager.updateBusiness({ body: { requiredDocTypes: [] } })
  await manager.updateItem({ itemId: item.id, body: { attrs: { registration: 'AB12 CDE' } } })
  const { id: bookingId } = await createConfirmedBooking(business, { start: today, end: addDays(today, 3) })
  await manager.startBooking({ bookingId })
  await manager.createInspection({ body: { bookingId, checklist: [], reading: 50_400 } })
  return { ...business, bookingId, itemId: item.id }
}
