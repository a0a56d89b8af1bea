import { LIMITS, type CatalogueItem, type ItemStatus, type PricingRules } from '@rentlark/domain'
import { and, eq } from 'drizzle-orm'
import type { BusinessContext } from '../../context'
import { matchScope } from '../../db/conditions'
import { items } from '../../models/items.model'
import { memberships } from '../../models/memberships.model'
import { serviceOptions } from '../../models/services.model'
import { ITEM_IDENTIFIER } from '../../services/item-identifiers.service'
import { ITEM_PRICE_COLUMNS, loadPricingRules } from '../../services/pricing-rules.service'
import { insertRows } from '../bulk-writes'
import type { IssueLog } from '../issue-log'
import type { Entry } from '../matching'
import type { ImportRow } from '../table'
import type { BookingEntry, LineInput } from './booking-rows'
import { createRecordFinder, type NamedRecord } from './record-finder'
import { createServiceResolver, type ServiceResolver } from './service-lines'

export type SourceItem = NamedRecord & CatalogueItem & { status: ItemStatus }

/** The records that booking rows name. A lookup that fails adds an issue and returns undefined. */
export interface Catalogue extends Pick<ServiceResolver, 'resolveServices'> {
  pricingRules: PricingRules
  findClient: (entry: BookingEntry) => NamedRecord | undefined
  findItem: (line: Entry<LineInput>) => SourceItem | undefined
  /** Stores the archived records and the services that exported bookings have added since the last call. */
  saveAddedRecords: () => Promise<void>
}

export const loadCatalogue = async (context: BusinessContext, issues: IssueLog): Promise<Catalogue> => {
  const { db, now } = context
  const businessId = context.business.id
  const pricingRules = await loadPricingRules(context, LIMITS.minDate)
  const clientFinder = createRecordFinder<NamedRecord>(
    businessId,
    await db
      .select({
        id: memberships.id,
        name: memberships.name,
        key: memberships.email,
        alias: memberships.legalName,
        archivedAt: memberships.archivedAt,
      })
      .from(memberships)
      .where(and(matchScope(context, memberships), eq(memberships.role, 'client'))),
  )
  const itemFinder = createRecordFinder<SourceItem>(
    businessId,
    await db
      .select({
        ...ITEM_PRICE_COLUMNS,
        id: items.id,
        name: items.name,
        key: items.code,
        alias: ITEM_IDENTIFIER,
        status: items.status,
        archivedAt: items.archivedAt,
      })
      .from(items)
      .where(matchScope(context, items)),
  )
  const { resolveServices, newServices } = createServiceResolver(
    businessId,
    await db.select().from(serviceOptions).where(matchScope(context, serviceOptions)),
    pricingRules,
    issues,
  )

  const getOnlyCandidate = <Stored>(row: ImportRow, path: string, candidates: Stored[]): Stored | undefined => {
    if (candidates.length === 1) {
      return candidates[0]
    }
    const reason = candidates.length === 0 ? 'unknown_record' : 'ambiguous_reference'
    const message =
      candidates.length === 0 ? `${path} was not found` : `${path} is ambiguous: it fits ${candidates.length} records`
    issues.add(row, { path, code: 'invalid', reason, message })
    return undefined
  }

  return {
    pricingRules,
    resolveServices,
    findClient: ({ row, input: { client: text, clientEmail: key }, lines }) => {
      const { clientId: exportedId, isClientArchived } = lines[0]?.input.data ?? {}
      return exportedId && isClientArchived
        ? clientFinder.restoreRecord(exportedId, (id) => ({ id, name: text, key: null, alias: null, archivedAt: now }))
        : getOnlyCandidate(row, 'client', clientFinder.listCandidates({ text, key, exportedId }))
    },
    findItem: ({ row, input: { item: text, itemCode: key, dailyRate = 0, deposit = 0, data } }) => {
      const { itemId: exportedId, archivedItemCategory: category } = data ?? {}
      return exportedId && category
        ? itemFinder.restoreRecord(exportedId, (id) => ({
            id,
            name: text,
            key: key ?? null,
            alias: null,
            archivedAt: now,
            status: 'retired',
            category,
            dailyRate,
            deposit,
            weeklyRate: null,
            monthlyRate: null,
            flatRate: null,
            dailyAllowance: null,
            usagePrice: null,
            taxRateId: null,
          }))
        : getOnlyCandidate(row, 'item', itemFinder.listCandidates({ text, key, exportedId }))
    },
    saveAddedRecords: async () => {
      const clientFields = { businessId, role: 'client', onboarding: 'invited', joinedAt: now } as const
      await insertRows(
        db,
        memberships,
        clientFinder.unsavedRecords.splice(0).map((client) => ({ ...client, ...clientFields })),
      )
      await insertRows(
        db,
        items,
        itemFinder.unsavedRecords.splice(0).map((item) => ({ ...item, businessId, code: item.key })),
      )
      await insertRows(db, serviceOptions, newServices.splice(0))
    },
  }
}
