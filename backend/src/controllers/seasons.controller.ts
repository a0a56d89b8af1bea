import { doSeasonsOverlap, LIMITS, type SeasonRule } from '@rentlark/domain'
import { eq, getTableColumns } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { matchRecord, matchScope, matchSearch } from '../db/conditions'
import { fetchPage } from '../db/pagination'
import { createFieldError, getSingleRow, requireRow } from '../errors'
import { seasons, type SeasonRow } from '../models/seasons.model'
import type { Handler } from '../routes/handler'
import { diffFields, recordAuditEvent, type AuditSubject } from '../services/audit.service'
import { lockBusiness } from '../services/businesses.service'
import { loadPricingRules } from '../services/pricing-rules.service'

const describeSeason = ({ id, name }: SeasonRow): AuditSubject => ({
  recordType: 'season',
  recordId: id,
  recordLabel: name,
})

/** The business's lock keeps two concurrent requests from adding seasons that overlap each other. */
const lockSeasons = async (context: BusinessContext): Promise<SeasonRow[]> => {
  await lockBusiness(context)
  return context.db.select().from(seasons).where(matchScope(context, seasons))
}

const assertSeasonValid = ({ today }: BusinessContext, season: SeasonRule, otherSeasons: SeasonRow[]): void => {
  const limit = LIMITS.seasonCount
  if (season.end < season.start) {
    throw createFieldError('end', 'end_before_start', `end ${season.end} is before start ${season.start}`)
  }
  const overlapping = otherSeasons.find((other) => doSeasonsOverlap(season, other))
  if (overlapping) {
    const { id, start, end } = overlapping
    throw createFieldError('start', 'season_overlap', `the dates overlap seasonId ${id}, from ${start} to ${end}`)
  }
  if ([season, ...otherSeasons].filter(({ end }) => end >= today).length > limit) {
    throw createFieldError(
      'name',
      'too_many',
      `a business can have at most ${limit} seasons that have not ended`,
      limit,
    )
  }
}

export const getPricingRules: Handler<'getPricingRules'> = (context) => loadPricingRules(context)

export const listSeasons: Handler<'listSeasons'> = (context, { query }) =>
  fetchPage(context.db, query, {
    table: seasons,
    columns: getTableColumns(seasons),
    where: [matchScope(context, seasons), matchSearch(seasons.searchText, query.search)],
    order: { keys: [seasons.end, seasons.id], isDescending: true },
  })

export const createSeason: Handler<'createSeason'> = async (context, { body }) => {
  const fields = { ...body, category: body.category ?? null, businessId: context.business.id }
  assertSeasonValid(context, fields, await lockSeasons(context))
  const season = getSingleRow(await context.db.insert(seasons).values(fields).returning())
  await recordAuditEvent(context, { ...describeSeason(season), action: 'created' })
  return season
}

export const updateSeason: Handler<'updateSeason'> = async (context, { params: { seasonId }, body }) => {
  const storedSeasons = await lockSeasons(context)
  const season = requireRow(
    storedSeasons.filter(({ id }) => id === seasonId),
    `seasonId ${seasonId}`,
  )
  const updatedSeason = { ...season, ...body }
  assertSeasonValid(
    context,
    updatedSeason,
    storedSeasons.filter(({ id }) => id !== seasonId),
  )
  const changes = diffFields(season, body)
  if (changes) {
    await context.db.update(seasons).set(body).where(eq(seasons.id, seasonId))
    await recordAuditEvent(context, { ...describeSeason(updatedSeason), action: 'updated', changes })
  }
  return updatedSeason
}

/** Bookings keep their copy of the season. */
export const deleteSeason: Handler<'deleteSeason'> = async (context, { params: { seasonId } }) => {
  const season = requireRow(
    await context.db
      .delete(seasons)
      .where(matchRecord(context, seasons, seasonId))
      .returning(),
    `seasonId ${seasonId}`,
  )
  await recordAuditEvent(context, { ...describeSeason(season), action: 'deleted' })
}
