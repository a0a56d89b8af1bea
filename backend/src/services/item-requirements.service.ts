import type { ItemRequirement, ListQuery, Page } from '@rentlark/contract'
import {
  addDays,
  ADDONS,
  DUE_REQUIREMENT_STATES,
  EXPIRY_WARNING_DAY_COUNT,
  LIMITS,
  METER_WARNING_SHARE,
  type IsoDate,
  type RequirementState,
} from '@rentlark/domain'
import { and, eq, getTableColumns, inArray, isNull, lt, ne, or, sql, type SQL } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { matchScope } from '../db/conditions'
import { fetchPage } from '../db/pagination'
import { itemRequirements } from '../models/item-requirements.model'
import { items } from '../models/items.model'
import { ITEM_IDENTIFIER } from './item-identifiers.service'

const { dueDate, dueReading, intervalUsage } = itemRequirements
const ITEM_JOIN = eq(items.id, itemRequirements.itemId)

/** A value that was stored under another add-on can be any text, and then counts as no reading. */
const selectMeterValue = ({ business }: BusinessContext): SQL<number | null> => {
  const text = sql`(${items.attrs} ->> ${ADDONS[business.industryAddon].meterKey}::text)`
  // The dashboard reads every item's value, and the regular expression is slow, so a whole number skips it.
  return sql`(case
    when octet_length(${text}) between 1 and 13 and ltrim(${text}, '0123456789') = '' then ${text}
    else substring(${text} from '^[0-9]{1,13}(?:[.][0-9]{1,20})?$') end)::float8`
}

const matchOverdue = (context: BusinessContext): SQL =>
  sql`(${lt(dueDate, context.today)} or (${dueReading} is not null and ${selectMeterValue(context)} >= ${dueReading}))`

const matchNearDueReading = (context: BusinessContext): SQL =>
  sql`(${dueReading} is not null and ${dueReading} - ${selectMeterValue(context)} <= ${intervalUsage} * ${METER_WARNING_SHARE})`

const selectState = (context: BusinessContext): SQL<RequirementState> => sql`case
  when ${matchOverdue(context)} then 'overdue'
  when ${dueDate} <= ${addDays(context.today, EXPIRY_WARNING_DAY_COUNT)} or ${matchNearDueReading(context)} then 'due_soon'
  else 'valid' end`

const matchListedRequirements = (context: BusinessContext): SQL | undefined =>
  and(matchScope(context, itemRequirements), matchScope(context, items), isNull(items.archivedAt))

export const matchRequirementState = (
  context: BusinessContext,
  states: RequirementState[] | undefined,
): SQL | undefined => states && inArray(selectState(context), states)

export const IS_ITEM_IN_USE = ne(items.status, 'retired')

/** Reads the requirements that satisfy `conditions`, which may refer to `items`. The most urgent come first. */
export const fetchRequirements = (
  context: BusinessContext,
  query: ListQuery,
  conditions: (SQL | undefined)[],
): Promise<Page<ItemRequirement>> =>
  fetchPage(context.db, query, {
    table: itemRequirements,
    joins: [[items, ITEM_JOIN]],
    columns: {
      ...getTableColumns(itemRequirements),
      itemName: items.name,
      itemIdentifier: ITEM_IDENTIFIER,
      currentReading: selectMeterValue(context),
      state: selectState(context),
    },
    where: [matchListedRequirements(context), ...conditions],
    order: {
      keys: [
        sql`array_position('{overdue,due_soon,valid}', ${selectState(context)})`,
        sql`coalesce(${dueDate}, 'infinity')`,
        itemRequirements.id,
      ],
      isDescending: false,
    },
  })

/** A subquery, which adds no round trip to the dashboard. */
export const countDueRequirements = (context: BusinessContext): SQL<number> =>
  context.db.$count(
    sql`${itemRequirements} join ${items} on ${ITEM_JOIN}`,
    and(matchListedRequirements(context), IS_ITEM_IN_USE, matchRequirementState(context, DUE_REQUIREMENT_STATES)),
  )

/** Returns what is overdue, falls due before `end`, or is near its meter limit. A client is told of none. */
export const findItemWarnings = async (
  context: BusinessContext,
  rental: { items: { itemId: string }[]; end: IsoDate },
): Promise<ItemRequirement[]> => {
  if (context.membership?.role === 'client' || rental.items.length === 0) {
    return []
  }
  const { data } = await fetchRequirements(context, { limit: LIMITS.pageSize }, [
    inArray(
      itemRequirements.itemId,
      rental.items.map(({ itemId }) => itemId),
    ),
    or(matchOverdue(context), lt(dueDate, rental.end), matchNearDueReading(context)),
  ])
  return data
}
