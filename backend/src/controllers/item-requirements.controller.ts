import { ApiError, type ItemRequirement } from '@rentlark/contract'
import { ADDONS, applyMeterReading, getMeterValue, scheduleNextService } from '@rentlark/domain'
import { eq, or } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { matchFilter, matchSearch } from '../db/conditions'
import { prepareInsert } from '../db/row-writes'
import { matchIdentifierSearch } from '../db/search-spellings'
import { createFieldError, requireRow } from '../errors'
import { itemRequirements, type ItemRequirementRow } from '../models/item-requirements.model'
import { items, type ItemRow } from '../models/items.model'
import type { Handler } from '../routes/handler'
import { diffFields, recordAuditEvent, type AuditSubject } from '../services/audit.service'
import { fetchRequirements, IS_ITEM_IN_USE, matchRequirementState } from '../services/item-requirements.service'
import { lockItem, updateItemRow } from '../services/items.service'

type Schedule = Pick<ItemRequirementRow, 'dueDate' | 'dueReading' | 'intervalMonths' | 'intervalUsage'>

const insertRequirementRow = prepareInsert(itemRequirements)

const describeRequirement = ({ id, kind, itemId, itemName }: ItemRequirement): AuditSubject => ({
  recordType: `item_${kind}`,
  recordId: id,
  recordLabel: itemName,
  parentIds: [itemId],
})

const loadRequirement = async (context: BusinessContext, requirementId: string): Promise<ItemRequirement> =>
  requireRow(
    (await fetchRequirements(context, { limit: 1 }, [eq(itemRequirements.id, requirementId)])).data,
    `requirementId ${requirementId}`,
  )

/** The item's lock guards its requirements and its meter. */
const lockRequirement = async (
  context: BusinessContext,
  requirementId: string,
): Promise<{ item: ItemRow; requirement: ItemRequirement }> => {
  const item = await lockItem(context, (await loadRequirement(context, requirementId)).itemId)
  return { item, requirement: await loadRequirement(context, requirementId) }
}

/** Validates when a requirement is due, and derives the due values that a service omits from its intervals. */
const resolveSchedule = (
  { business, today }: BusinessContext,
  item: ItemRow,
  {
    kind,
    dueDate = null,
    dueReading = null,
    intervalMonths = null,
    intervalUsage = null,
  }: Partial<Schedule> & Pick<ItemRequirement, 'kind'>,
): Schedule => {
  if (kind === 'certificate') {
    if (!dueDate) {
      throw createFieldError('dueDate', 'required', 'a certificate requires dueDate')
    }
    return { dueDate, dueReading: null, intervalMonths: null, intervalUsage: null }
  }
  if (intervalMonths === null && intervalUsage === null) {
    throw createFieldError('intervalMonths', 'required', 'a service requires intervalMonths or intervalUsage')
  }
  if (!ADDONS[business.industryAddon].meterKey && (intervalUsage ?? dueReading) !== null) {
    throw createFieldError('intervalUsage', 'invalid', `industryAddon ${business.industryAddon} has no meter`)
  }
  const defaults = scheduleNextService(
    { intervalMonths, intervalUsage },
    today,
    getMeterValue(business.industryAddon, item),
  )
  if (intervalUsage !== null && (dueReading ?? defaults.dueReading) === null) {
    throw createFieldError('dueReading', 'required', `itemId ${item.id} has no meter value to count intervalUsage from`)
  }
  return {
    intervalMonths,
    intervalUsage,
    dueDate: dueDate ?? defaults.dueDate,
    dueReading: dueReading ?? defaults.dueReading,
  }
}

const saveRequirement = async (
  context: BusinessContext,
  requirement: ItemRequirement,
  update: Partial<Omit<ItemRequirementRow, 'businessId' | 'searchText'>>,
  action: 'updated' | 'completed',
): Promise<ItemRequirement> => {
  const changes = diffFields(requirement, update)
  if (changes) {
    await context.db.update(itemRequirements).set(update).where(eq(itemRequirements.id, requirement.id))
    await recordAuditEvent(context, { ...describeRequirement(requirement), action, changes })
  }
  return loadRequirement(context, requirement.id)
}

/** A service that is entered late can have a reading below the meter's, which then stays as it is. */
const advanceMeter = async ({ db, business, now }: BusinessContext, item: ItemRow, reading: number): Promise<void> => {
  const meter = applyMeterReading(business.industryAddon, item, { reading, at: now }, now)
  if (meter && reading > (getMeterValue(business.industryAddon, item) ?? -Infinity)) {
    await updateItemRow(db, { ...meter, id: item.id })
  }
}

export const listItemRequirements: Handler<'listItemRequirements'> = (context, { query }) =>
  fetchRequirements(context, query, [
    query.itemId ? eq(itemRequirements.itemId, query.itemId) : IS_ITEM_IN_USE,
    matchFilter(itemRequirements.kind, query.kind),
    matchRequirementState(context, query.state),
    or(matchIdentifierSearch(items.searchText, query.search), matchSearch(itemRequirements.searchText, query.search)),
  ])

export const createItemRequirement: Handler<'createItemRequirement'> = async (context, { body }) => {
  const item = await lockItem(context, body.itemId)
  const { id } = await insertRequirementRow(context.db, {
    ...body,
    ...resolveSchedule(context, item, body),
    businessId: context.business.id,
  })
  const requirement = await loadRequirement(context, id)
  await recordAuditEvent(context, { ...describeRequirement(requirement), action: 'created' })
  return requirement
}

export const updateItemRequirement: Handler<'updateItemRequirement'> = async (context, { params, body }) => {
  const { item, requirement } = await lockRequirement(context, params.requirementId)
  const schedule = resolveSchedule(context, item, { ...requirement, ...body })
  return saveRequirement(context, requirement, { ...body, ...schedule }, 'updated')
}

export const deleteItemRequirement: Handler<'deleteItemRequirement'> = async (context, { params }) => {
  const { requirement } = await lockRequirement(context, params.requirementId)
  await context.db.delete(itemRequirements).where(eq(itemRequirements.id, requirement.id))
  await recordAuditEvent(context, { ...describeRequirement(requirement), action: 'deleted' })
}

export const recordItemService: Handler<'recordItemService'> = async (context, { params, body }) => {
  const { item, requirement } = await lockRequirement(context, params.requirementId)
  const { date = context.today, reading = requirement.currentReading } = body
  if (requirement.kind !== 'service') {
    throw new ApiError('invalid_transition', `requirementId ${requirement.id} is not a service`)
  }
  if (date > context.today) {
    throw createFieldError('date', 'invalid_date', `date ${date} is after today ${context.today}`)
  }
  if (reading !== null) {
    await advanceMeter(context, item, reading)
  } else if (requirement.intervalUsage !== null) {
    throw createFieldError('reading', 'required', 'a service with intervalUsage requires reading')
  }
  const update = {
    ...scheduleNextService(requirement, date, reading),
    lastServiceDate: date,
    lastServiceReading: reading,
  }
  return saveRequirement(context, requirement, update, 'completed')
}
