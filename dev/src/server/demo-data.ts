import type { Config } from '@rentlark/backend/config/settings'
import type { JobQueue } from '@rentlark/backend/jobs/job-queue'
import { startServer, type Adapters } from '@rentlark/backend/server'
import { sql } from 'drizzle-orm'
import { isDatabaseEmpty, loadDemoData } from '../demo'
import { createTestClock, findFreePort } from '../testing'

const DISCARDING_JOB_QUEUE: JobQueue = { enqueueJob: () => Promise.resolve(), enqueueJobs: () => Promise.resolve() }

/** The table `incomplete_demo_data` exists from the start of a load to its end. */
const DELETE_INCOMPLETE_DEMO_DATA = sql`do $$ begin
  if to_regclass('incomplete_demo_data') is not null then
    truncate users, businesses cascade;
  end if;
end $$`

/**
 * Loads the demo data if the database is empty, or the previous load was interrupted. It uses a server of its own, whose
 * clock runs through the past year and which sends no mail.
 */
export const prepareDemoData = async (config: Config, adapters: Adapters): Promise<void> => {
  const clock = createTestClock()
  const port = await findFreePort()
  const server = await startServer(
    { ...config, host: '127.0.0.1', port, publicUrl: `http://127.0.0.1:${port}` },
    { ...adapters, getTime: clock.getTime, jobQueue: DISCARDING_JOB_QUEUE },
  )
  const { db } = server.createContext()
  try {
    await db.execute(DELETE_INCOMPLETE_DEMO_DATA)
    if (await isDatabaseEmpty(server)) {
      console.log('Loading the demo data (first start only)…')
      await db.execute(sql`create table if not exists incomplete_demo_data ()`)
      await loadDemoData(server, clock)
      await db.execute(sql`drop table incomplete_demo_data`)
    }
  } finally {
    await server.stop()
  }
}
