import { idSchema, itemInputSchema, listImportFields, OTHER_RATE_KEYS } from '@rentlark/contract'
import { ADDONS, mergeAttributes } from '@rentlark/domain'
import * as z from 'zod'
import type { BusinessContext } from '../context'
import { matchScope } from '../db/conditions'
import { taxRates } from '../models/businesses.model'
import { items, type ItemRow } from '../models/items.model'
import { diffFields } from '../services/audit.service'
import { getIdentifierKey, refreshMatchingSearchTexts } from '../services/booking-search.service'
import { loadReservedItems, matchIds } from '../services/item-usage.service'
import {
  describeItem,
  findAttributeIssues,
  findStockIssues,
  resolveAttributes,
  rethrowDuplicateCode,
} from '../services/items.service'
import { loadPricingRules } from '../services/pricing-rules.service'
import { applyChanges, insertRows, type RecordChange } from './bulk-writes'
import { groupByKey } from './collections'
import type { IssueLog } from './issue-log'
import {
  getMatchKey,
  indexExportedRecords,
  joinMatchKeys,
  matchRecords,
  reportDuplicates,
  type Entry,
  type ExportedRecords,
  type MatchRule,
} from './matching'
import { processBatches, type Planner } from './plan'
import type { ImportTable } from './table'
import { createTaxRateResolver, type TaxRateResolver } from './tax-rates'

const itemRowSchema = itemInputSchema.omit({ imageKeys: true }).extend({
  /** `attrs` holds the attributes that are not fields of the exporting business's add-on. */
  data: z.object({ id: idSchema, attrs: itemInputSchema.shape.attrs }).optional(),
})

const otherRateRowSchema = itemRowSchema.partial({ dailyRate: true })

type ItemInput = z.output<typeof otherRateRowSchema>

const validateRows = (
  { business }: BusinessContext,
  { rows, issues }: ImportTable,
  { findTaxRate }: TaxRateResolver,
): Entry<ItemInput>[] => {
  const attributeFields = listImportFields('items', business.industryAddon).filter(({ attributeKey }) => attributeKey)
  return rows.flatMap((row) => {
    const { values } = row
    const attrs = Object.fromEntries(
      attributeFields
        .filter(({ key }) => key in values)
        .map(({ key, attributeKey }) => [attributeKey, String(values[key])]),
    )
    const taxRateId = values.taxRate ? findTaxRate(String(values.taxRate))?.id : undefined
    if (values.taxRate && !taxRateId) {
      issues.add(row, {
        path: 'taxRate',
        code: 'invalid',
        reason: 'unknown_record',
        message: 'no tax rate has this name or percentage',
      })
    }
    const schema = OTHER_RATE_KEYS.some((key) => key in values) ? otherRateRowSchema : itemRowSchema
    const input = issues.validateRow(row, schema, { ...values, attrs, taxRateId })
    return input ? { row, input } : []
  })
}

const listMatchRules = (
  context: BusinessContext,
  { findRecord }: ExportedRecords<ItemRow>,
): MatchRule<ItemInput, ItemRow>[] => {
  const identifierKey = getIdentifierKey(context)
  const getCodeKey = ({ code }: ItemInput | ItemRow): string | undefined => getMatchKey(code)
  const getUnitKey = ({ name, attrs }: ItemInput | ItemRow): string | undefined =>
    joinMatchKeys(name, identifierKey && attrs?.[identifierKey])
  return [
    { getInputKey: getCodeKey, getRecordKey: getCodeKey, ambiguousPath: 'code' },
    { getInputKey: ({ data }) => findRecord(data?.id)?.id, getRecordKey: ({ id }) => id },
    { getInputKey: (input) => (input.code ? undefined : getUnitKey(input)), getRecordKey: getUnitKey },
    {
      getInputKey: ({ code, name }) => (code ? undefined : getMatchKey(name)),
      getRecordKey: ({ name }) => getMatchKey(name),
      ambiguousPath: 'name',
    },
  ]
}

/** `reductions` holds the entries that lower a stock, by item id. */
const checkStock = async (
  context: BusinessContext,
  reductions: Map<string, Entry<ItemInput>>,
  issues: IssueLog,
): Promise<void> => {
  const reservedItems = await loadReservedItems(context, matchIds(items.id, [...reductions.keys()]), {
    start: context.today,
  })
  for (const item of reservedItems) {
    const entry = reductions.get(item.id)
    const { stockQuantity = item.stockQuantity, bufferDays = item.bufferDays } = entry?.input ?? {}
    findStockIssues(context, { ...item, stockQuantity, bufferDays }).forEach(
      (issue) => entry && issues.add(entry.row, issue),
    )
  }
}

export const planItems: Planner = async (context, table) => {
  const { db, business } = context
  const { issues } = table
  const addon = ADDONS[business.industryAddon]
  const taxRateResolver = createTaxRateResolver((await loadPricingRules(context)).taxRates)
  const entries = validateRows(context, table, taxRateResolver)
  reportDuplicates(entries, 'code', ({ code }) => getMatchKey(code), issues)

  const storedItems = await db.select().from(items).where(matchScope(context, items))
  const exportedItems = indexExportedRecords(business.id, storedItems)
  const listedItems = storedItems.filter(({ archivedAt }) => archivedAt === null)
  const matches = matchRecords(entries, listedItems, listMatchRules(context, exportedItems), issues)

  const itemsByCategory = groupByKey([...listedItems, ...entries.map(({ input }) => input)], ({ category }) =>
    getMatchKey(category),
  )

  const newItems: (typeof items.$inferInsert)[] = []
  const recordChanges: RecordChange[] = []
  const reductions = new Map<string, Entry<ItemInput>>()
  for (const entry of entries) {
    const item = matches.get(entry)
    const { data, ...fields } = entry.input
    // "vans" joins the category "Vans", so that filters, seasons and reports do not treat it as another.
    if (!data && fields.category !== item?.category) {
      fields.category = itemsByCategory.get(getMatchKey(fields.category) ?? '')?.[0].category ?? fields.category
    }
    const attributeUpdate = { ...data?.attrs, ...fields.attrs }
    const storedAttrs = item?.attrs ?? {}
    const attrs = mergeAttributes(addon, storedAttrs, attributeUpdate)
    const attributeIssues = findAttributeIssues(addon, storedAttrs, attrs)
    attributeIssues.forEach((issue) => issues.add(entry.row, issue))
    if (!item) {
      newItems.push({
        ...fields,
        dailyRate: fields.dailyRate ?? 0,
        attrs,
        id: exportedItems.allocateId(data?.id),
        businessId: business.id,
      })
    } else if (attributeIssues.length === 0) {
      const changes = diffFields(item, { ...fields, ...resolveAttributes(context, attributeUpdate, item) })
      if (changes) {
        recordChanges.push({ ...describeItem({ id: item.id, name: fields.name }), action: 'updated', changes })
      }
      if ((fields.stockQuantity ?? Infinity) < item.stockQuantity) {
        reductions.set(item.id, entry)
      }
    }
  }

  const check = (): Promise<void> => checkStock(context, reductions, issues)
  return {
    createdCount: newItems.length,
    updatedCount: matches.size,
    check,
    save: async (reportProgress) => {
      await insertRows(
        db,
        taxRates,
        taxRateResolver.newTaxRates.map((rate) => ({ ...rate, businessId: business.id })),
      )
      await processBatches(newItems, reportProgress, (batch) =>
        insertRows(db, items, batch).catch(rethrowDuplicateCode),
      )
      // Updates come last, so that their locks are held briefly.
      await applyChanges(context, items, recordChanges).catch(rethrowDuplicateCode)
      await check()
      for (const { recordId, changes } of recordChanges) {
        if (changes.name || changes.code || changes.attrs) {
          await refreshMatchingSearchTexts(context, { itemId: recordId })
        }
      }
    },
  }
}
