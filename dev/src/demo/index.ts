import { users } from '@rentlark/backend/models/users.model'
import type { RunningServer } from '@rentlark/backend/server'
import { getLocalDate } from '@rentlark/backend/services/time-zones.service'
import { createManager, type TestClock } from '../testing'
import { equipment } from './businesses/equipment'
import { events } from './businesses/events'
import { property } from './businesses/property'
import { vehicles } from './businesses/vehicles'
import type { DemoBusiness } from './definition'
import { HISTORY_DAY_COUNT, seedCurrentBookings, seedHistory } from './seed-bookings'
import { seedCatalogue } from './seed-catalogue'
import { seedApprovedClients, seedNewClients } from './seed-clients'
import { seedPickup, seedSettledReturn } from './seed-handovers'
import { seedIntegrations } from './seed-integrations'
import { seedEarlyReturn } from './seed-ledger'
import { seedOrders } from './seed-orders'
import { seedItemRequirements, seedLetterhead } from './seed-paperwork'
import { seedLongRental, seedPricingRules } from './seed-pricing'
import { seedReports } from './seed-reports'
import { getCyclicElement, setDayOffset } from './seeder'

export type { DemoBusiness } from './definition'
export { TEST_LOGINS } from './logins'

export const DEMO_BUSINESSES = { events, property, equipment, vehicles }

const seedBusiness = async (server: RunningServer, clock: TestClock, definition: DemoBusiness): Promise<void> => {
  setDayOffset({ clock }, -HISTORY_DAY_COUNT)
  const manager = await createManager(server, definition.details, {
    email: definition.manager.email,
    displayName: definition.manager.name,
  })
  const seeder = { server, clock, definition, manager, today: getLocalDate(Date.now(), definition.details.timeZone) }
  await manager.updateBusiness({ body: definition.settings })
  await seedLetterhead(seeder)
  const [catalogue, clients] = await Promise.all([seedCatalogue(seeder), seedApprovedClients(seeder)])
  await seedPricingRules(seeder, catalogue)
  await seedHistory(seeder, catalogue, clients)
  await seedEarlyReturn(seeder, catalogue, clients.expiring)
  await seedSettledReturn(seeder, catalogue, clients.regular)
  await seedLongRental(seeder, catalogue, clients.requesting)
  await Promise.all([manager, ...Object.values(clients)].map((member) => member.markNotificationsRead()))

  const activeBooking = await seedCurrentBookings(seeder, catalogue, clients)
  setDayOffset(seeder, -2)
  await seedPickup(seeder, catalogue, activeBooking)
  await seedReports(seeder, catalogue, clients.regular, activeBooking)
  await seedOrders(seeder, catalogue, activeBooking)
  await seedNewClients(seeder)
  await seedIntegrations(seeder)
  await seedItemRequirements(seeder, catalogue)
  await manager.updateItem({
    itemId: getCyclicElement(catalogue.items, catalogue.items.length - 1).id,
    body: { status: 'maintenance' },
  })
}

export const isDatabaseEmpty = async (server: RunningServer): Promise<boolean> =>
  (await server.createContext().db.$count(users)) === 0

/** Creates `definitions`, by default one business per add-on, with dates relative to today. `clock` is that of `server`. */
export const loadDemoData = async (
  server: RunningServer,
  clock: TestClock,
  definitions: DemoBusiness[] = Object.values(DEMO_BUSINESSES),
): Promise<void> => {
  // A session that started a year ago would expire while the history loads.
  const createContext: RunningServer['createContext'] = () => ({ ...server.createContext(), now: Date.now() })
  for (const definition of definitions) {
    await seedBusiness({ ...server, createContext }, clock, definition)
  }
  clock.resetTime()
}
