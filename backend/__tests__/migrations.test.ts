import { expect, test } from '@jest/globals'
import { createTemporaryDatabase } from '@rentlark/dev/database'
import { readMigrationFiles } from 'drizzle-orm/migrator'
import { MIGRATIONS_DIRECTORY } from '../src/paths'
import { connectDatabase } from '../src/setup/migrate'

const FIRST_SCHEMA_MIGRATION_COUNT = 2

const FIRST_SCHEMA_ROWS = `
  insert into businesses (name, currency, time_zone, industry_addon, required_doc_types, checklist, created_at)
    values ('Harbour Hire', 'USD', 'UTC', 'none', '{}', '{}', now());
  insert into memberships (business_id, role, name, onboarding, joined_at)
    select id, 'client', 'Carl Client', 'approved', now() from businesses;
  insert into bookings (business_id, number, client_id, start_date, end_date, subtotal, prices_include_tax, created_at, search_text)
    select business_id, 1001, id, '2030-05-01', '2030-05-02', 5000, false, now(), '#1001 carl client' from memberships;
  insert into incidents (business_id, booking_id, client_id, reporter_id, image_keys, created_at, type, occurred_at, description)
    select business_id, id, client_id, client_id, '{}', now(), 'damage', now(), 'Scratch' from bookings;
  insert into inspections (business_id, booking_id, client_id, reporter_id, image_keys, created_at, kind, checklist, at)
    select business_id, id, client_id, client_id, '{}', now(), 'pickup', '[]', now() from bookings`

test('keeps the rows of the first schema, and fills the columns that later migrations add', async () => {
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map(({ sql }) => sql.join('\n'))
  const database = await createTemporaryDatabase()
  const client = await connectDatabase(database.url)
  const readRow = async (table: string) => (await client.query(`select * from ${table}`)).rows[0]
  try {
    await client.query([...migrations.slice(0, FIRST_SCHEMA_MIGRATION_COUNT), FIRST_SCHEMA_ROWS].join('\n'))
    const [booking, incident, inspection] = [
      await readRow('bookings'),
      await readRow('incidents'),
      await readRow('inspections'),
    ]

    await client.query(migrations.slice(FIRST_SCHEMA_MIGRATION_COUNT).join('\n'))

    expect(await readRow('bookings')).toMatchObject(booking)
    expect(await readRow('incidents')).toMatchObject({ ...incident, booking_search_text: '#1001 carl client' })
    expect(await readRow('inspections')).toMatchObject({ ...inspection, booking_search_text: '#1001 carl client' })
  } finally {
    await client.end()
    await database.drop()
  }
})
