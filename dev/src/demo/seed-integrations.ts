import { createKeyCaller } from '../testing'
import type { Seeder } from './seeder'

/** Adds a calendar feed, and an API key through which the business's website has registered a client. */
export const seedIntegrations = async ({ server, manager }: Seeder): Promise<void> => {
  await manager.createCalendarFeed({ body: { name: 'Front desk' } })
  const website = await createKeyCaller(server, manager, 'write')
  await website.createMembership({ body: { name: 'Tessa Lindqvist', email: 'tessa.lindqvist@example.com' } })
}
