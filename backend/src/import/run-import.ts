import type { ImportPreview, ImportProgress, ImportResource, ImportResult } from '@rentlark/contract'
import { sql } from 'drizzle-orm'
import type { PgTable } from 'drizzle-orm/pg-core'
import type { BusinessContext, MemberContext } from '../context'
import { runTransaction } from '../db/transaction'
import { runOncePerKey, type IdempotentRequest } from '../middlewares/idempotency'
import { bookingItems, bookings } from '../models/bookings.model'
import { importProgress } from '../models/imports.model'
import { items } from '../models/items.model'
import { memberships } from '../models/memberships.model'
import { reservations } from '../models/reservations.model'
import { recordAuditEvent } from '../services/audit.service'
import { planBookings } from './bookings/plan-bookings'
import type { ImportPlan, Planner, ReportProgress } from './plan'
import { planClients } from './plan-clients'
import { planItems } from './plan-items'
import { buildPreview } from './preview'
import { readTable, type ImportTable } from './table'
import type { ImportSource } from './task'

const IMPORTERS: Record<ImportResource, { planImport: Planner; tables: PgTable[] }> = {
  items: { planImport: planItems, tables: [items] },
  clients: { planImport: planClients, tables: [memberships] },
  bookings: { planImport: planBookings, tables: [bookings, bookingItems, reservations] },
}

/** The part of the whole import at which each stage starts and ends. */
const STAGE_RANGES = { reading: [0, 0.1], checking: [0.1, 0.15], saving: [0.15, 0.85] } as const
const MIN_ANALYZED_RECORD_COUNT = 2000

/** `context` has no transaction, so that every replica sees the progress at once. */
const createProgressReporter =
  ({ db, business, membership }: MemberContext, stage: keyof typeof STAGE_RANGES): ReportProgress =>
  async (stageFraction) => {
    const [start, end] = STAGE_RANGES[stage]
    const progress: ImportProgress = { stage, fraction: start + (end - start) * stageFraction }
    await db
      .insert(importProgress)
      .values({ ...progress, businessId: business.id, membershipId: membership.id })
      .onConflictDoUpdate({ target: importProgress.membershipId, set: progress })
  }

/** Finds every issue that an import of `source` would report. Writes nothing. */
export const checkImport = async (context: BusinessContext, source: ImportSource): Promise<ImportPreview> => {
  const table = await readTable(context, source)
  if (table.hasColumnIssue) {
    return buildPreview(table, { createdCount: 0, updatedCount: 0 })
  }
  const plan = await IMPORTERS[source.resource].planImport(context, table)
  await plan.check?.()
  return buildPreview(table, plan)
}

const savePlan = async (
  { issues }: ImportTable,
  plan: ImportPlan,
  reportProgress: ReportProgress,
): Promise<ImportResult> => {
  await reportProgress(0)
  await (issues.count === 0 ? plan.save(reportProgress) : plan.check?.())
  issues.assertEmpty()
  return { createdCount: plan.createdCount, updatedCount: plan.updatedCount }
}

const analyzeTables = ({ db }: BusinessContext, tables: PgTable[]): Promise<unknown> =>
  db.execute(sql`analyze (skip_locked) ${sql.join(tables, sql`, `)}`)

/** Does at once what autovacuum would do later. Until then, the planner would treat the business as small. */
const optimizeTables = async (context: BusinessContext, tables: PgTable[]): Promise<void> => {
  await analyzeTables(context, tables)
  await context.db.execute(sql`
    select gin_clean_pending_list(pg_class.oid)
    from pg_class join pg_am on pg_am.oid = relam
    where amname = 'gin' and pg_table_is_visible(pg_class.oid) and pg_has_role(relowner, 'usage')`)
}

/** Imports `source` and stores the idempotency key in one transaction, or throws 422 with the issues. */
export const runImport = async (
  context: MemberContext,
  source: ImportSource,
  idempotentRequest: IdempotentRequest | undefined,
): Promise<ImportResult> => {
  const { business } = context
  const { planImport, tables } = IMPORTERS[source.resource]
  await createProgressReporter(context, 'reading')(0)
  const table = await readTable(context, source)
  if (table.hasColumnIssue) {
    table.issues.assertEmpty()
  }

  // Without statistics of just-imported items or clients, each foreign key check can scan all of the business's.
  if (source.resource === 'bookings' && table.rows.length >= MIN_ANALYZED_RECORD_COUNT) {
    await analyzeTables(context, [items, memberships])
  }

  const importRows = async (transaction: MemberContext): Promise<string> => {
    // A second import waits, and then matches the records that the first one created.
    await transaction.db.execute(sql`select pg_advisory_xact_lock(hashtextextended(${`import:${business.id}`}, 0))`)
    // A long pending list makes a bulk insert into a search index faster.
    await transaction.db.execute(sql`set local gin_pending_list_limit = '4MB'`)
    await createProgressReporter(context, 'checking')(0)
    const plan = await planImport(transaction, table)
    const result = await savePlan(table, plan, createProgressReporter(context, 'saving'))
    const facts = Object.entries({ resource: source.resource, ...result })
    await recordAuditEvent(transaction, {
      recordType: 'business',
      recordId: business.id,
      recordLabel: business.name,
      action: 'imported',
      changes: Object.fromEntries(facts.map(([name, to]) => [name, { from: null, to }])),
    })
    return JSON.stringify(result)
  }
  const result: ImportResult = JSON.parse(
    await runTransaction(context, (transaction) =>
      idempotentRequest
        ? runOncePerKey(transaction, idempotentRequest, () => importRows(transaction))
        : importRows(transaction),
    ),
  )

  if (result.createdCount >= MIN_ANALYZED_RECORD_COUNT) {
    await optimizeTables(context, tables)
  }
  return result
}
