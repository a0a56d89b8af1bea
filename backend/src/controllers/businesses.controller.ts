import { ApiError } from '@rentlark/contract'
import { getAddonDefaults, LIMITS, switchAddon } from '@rentlark/domain'
import { eq } from 'drizzle-orm'
import type { BusinessContext, Context } from '../context'
import { getSingleRow } from '../errors'
import { businesses, termsVersions } from '../models/businesses.model'
import type { UserRow } from '../models/users.model'
import type { Handler } from '../routes/handler'
import { diffFields, recordAuditEvent, type AuditSubject } from '../services/audit.service'
import { createBookingNumberSequence } from '../services/booking-numbers.service'
import { refreshMatchingSearchTexts } from '../services/booking-search.service'
import { createBusinessContext, lockBusiness, presentBusiness } from '../services/businesses.service'
import { attachMedia } from '../services/media.service'
import { insertMembership } from '../services/memberships.service'
import { assertTaxRateExists } from '../services/pricing-rules.service'
import { assertTimeZone } from '../services/time-zones.service'
import { getMemberName, lockUser } from '../services/user-profiles.service'

const describeBusiness = ({ business }: BusinessContext): AuditSubject => ({
  recordType: 'business',
  recordId: business.id,
  recordLabel: business.name,
})

const assertUserMayCreateBusiness = async ({ config, db }: Context, user: UserRow): Promise<void> => {
  if (config.businessCreatorEmails && !config.businessCreatorEmails.includes(user.email)) {
    throw new ApiError('forbidden', "BUSINESS_CREATOR_EMAILS does not list the account's email", {
      reason: 'business_creation_restricted',
    })
  }
  const limit = LIMITS.createdBusinessCount
  if ((await db.$count(businesses, eq(businesses.createdBy, user.id))) >= limit) {
    throw new ApiError('forbidden', `a user may create at most ${limit} businesses`, {
      reason: 'business_limit_reached',
      limit,
    })
  }
}

/** Creates a business with its add-on's defaults, and makes the caller its manager. */
export const createBusiness: Handler<'createBusiness'> = async (userContext, { body }) => {
  const { db, now } = userContext
  const user = await lockUser(userContext, userContext.user.id)
  await assertUserMayCreateBusiness(userContext, user)
  assertTimeZone(body.timeZone)
  const business = getSingleRow(
    await db
      .insert(businesses)
      .values({ ...body, ...getAddonDefaults(body.industryAddon ?? 'none'), createdBy: user.id, createdAt: now })
      .returning(),
  )
  const context = createBusinessContext(userContext, business)
  const membership = await insertMembership(context, {
    userId: user.id,
    role: 'manager',
    name: getMemberName(user),
    email: user.email,
    phone: user.phone,
    onboarding: 'approved',
  })
  await db.insert(termsVersions).values({ businessId: business.id, version: business.termsVersion, text: '' })
  await createBookingNumberSequence(context)
  await recordAuditEvent({ ...context, membership }, { ...describeBusiness(context), action: 'created' })
  return presentBusiness(context)
}

export const getBusiness: Handler<'getBusiness'> = (context) => presentBusiness(context)

/** Changed terms become a new version; earlier versions stay readable for those who accepted them. */
export const updateBusiness: Handler<'updateBusiness'> = async (context, { body: { terms, ...fields } }) => {
  const business = await lockBusiness(context)
  const current = await presentBusiness({ ...context, business })
  if (fields.timeZone) {
    assertTimeZone(fields.timeZone)
  }
  if (current.isCurrencyFixed && fields.currency && fields.currency !== business.currency) {
    throw new ApiError('invalid_transition', `currency ${business.currency} is fixed, because priced records exist`, {
      reason: 'currency_fixed',
    })
  }
  await assertTaxRateExists(context, fields.defaultTaxRateId)
  const hasNewTerms = terms !== undefined && terms !== current.terms
  const termsVersion = business.termsVersion + (hasNewTerms ? 1 : 0)
  const update = { ...switchAddon(business, fields.industryAddon ?? business.industryAddon), ...fields, termsVersion }
  const changes = diffFields(business, update)
  const updatedContext = createBusinessContext(context, { ...business, ...update })
  if (hasNewTerms) {
    await context.db.insert(termsVersions).values({ businessId: business.id, version: termsVersion, text: terms })
  }
  if (changes?.logoKey && fields.logoKey) {
    // Earlier logos stay attached, because issued invoices show them.
    await attachMedia(context, { recordType: 'business', recordId: business.id }, [fields.logoKey])
  }
  if (changes) {
    await context.db.update(businesses).set(update).where(eq(businesses.id, business.id))
    await recordAuditEvent(context, { ...describeBusiness(updatedContext), action: 'updated', changes })
  }
  if (changes?.industryAddon) {
    await refreshMatchingSearchTexts(updatedContext)
  }
  return presentBusiness(updatedContext)
}
