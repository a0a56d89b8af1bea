import { LIMITS } from '@rentlark/domain'
import { and, eq, getTableColumns, isNull, type SQL } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { matchScope, matchSearch } from '../db/conditions'
import { fetchPage } from '../db/pagination'
import { createFieldError, getSingleRow } from '../errors'
import { businesses, taxRates, type TaxRateRow } from '../models/businesses.model'
import { items } from '../models/items.model'
import { serviceOptions } from '../models/services.model'
import type { Handler } from '../routes/handler'
import { diffFields, recordAuditEvent, type AuditSubject } from '../services/audit.service'
import { lockBusiness } from '../services/businesses.service'
import { lockTaxRate } from '../services/pricing-rules.service'

const describeTaxRate = ({ id, name }: TaxRateRow): AuditSubject => ({
  recordType: 'tax_rate',
  recordId: id,
  recordLabel: name,
})

const matchListedRates = (context: BusinessContext): SQL | undefined =>
  and(matchScope(context, taxRates), isNull(taxRates.archivedAt))

export const listTaxRates: Handler<'listTaxRates'> = (context, { query }) =>
  fetchPage(context.db, query, {
    table: taxRates,
    columns: getTableColumns(taxRates),
    where: [matchListedRates(context), matchSearch(taxRates.searchText, query.search)],
    order: { keys: [taxRates.name, taxRates.id], isDescending: false },
  })

export const createTaxRate: Handler<'createTaxRate'> = async (context, { body }) => {
  const { db, business } = context
  const limit = LIMITS.taxRateCount
  await lockBusiness(context)
  if ((await db.$count(taxRates, matchListedRates(context))) >= limit) {
    throw createFieldError('name', 'too_many', `a business can have at most ${limit} tax rates`, limit)
  }
  const taxRate = getSingleRow(
    await db
      .insert(taxRates)
      .values({ ...body, businessId: business.id })
      .returning(),
  )
  await recordAuditEvent(context, { ...describeTaxRate(taxRate), action: 'created' })
  return taxRate
}

export const updateTaxRate: Handler<'updateTaxRate'> = async (context, { params, body }) => {
  const taxRate = await lockTaxRate(context, params.taxRateId, 'no key update')
  const updatedRate = { ...taxRate, ...body }
  const changes = diffFields(taxRate, body)
  if (changes) {
    await context.db.update(taxRates).set(body).where(eq(taxRates.id, taxRate.id))
    await recordAuditEvent(context, { ...describeTaxRate(updatedRate), action: 'updated', changes })
  }
  return updatedRate
}

/** Archives a rate, and removes it from the catalogue and the business. Bookings keep their copy of it. */
export const deleteTaxRate: Handler<'deleteTaxRate'> = async (context, { params: { taxRateId } }) => {
  const { db, now } = context
  const business = await lockBusiness(context)
  const taxRate = await lockTaxRate(context, taxRateId, 'no key update')
  await db.update(taxRates).set({ archivedAt: now }).where(eq(taxRates.id, taxRateId))
  for (const table of [items, serviceOptions]) {
    await db
      .update(table)
      .set({ taxRateId: null })
      .where(and(matchScope(context, table), eq(table.taxRateId, taxRateId)))
  }
  if (business.defaultTaxRateId === taxRateId) {
    await db.update(businesses).set({ defaultTaxRateId: null }).where(eq(businesses.id, business.id))
  }
  await recordAuditEvent(context, { ...describeTaxRate(taxRate), action: 'archived' })
}
