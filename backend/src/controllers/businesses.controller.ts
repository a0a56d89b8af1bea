import { ADDONS } from '@rentlark/domain'
import { getSingleRow } from '../errors'
import { businesses, termsVersions } from '../models/businesses.model'
import { memberships } from '../models/memberships.model'
import type { Handler } from '../routes/handler'
import { recordAuditEvent } from '../services/audit.service'
import { createBookingNumberSequence } from '../services/booking-numbers.service'
import { createBusinessContext, presentBusiness } from '../services/businesses.service'
import { assertTimeZone } from '../services/time-zones.service'

/** Creates a business with its add-on's defaults, and makes the caller its manager. */
export const createBusiness: Handler<'createBusiness'> = async (
  context,
  { body: { industryAddon = 'none', ...fields } },
) => {
  const { db, user, now } = context
  const { requiredDocTypes, checklist } = ADDONS[industryAddon]
  assertTimeZone(fields.timeZone)
  const business = getSingleRow(
    await db
      .insert(businesses)
      .values({
        ...fields,
        industryAddon,
        requiredDocTypes: [...requiredDocTypes],
        checklist: [...checklist],
        createdBy: user.id,
        createdAt: now,
      })
      .returning(),
  )
  const membership = getSingleRow(
    await db
      .insert(memberships)
      .values({
        businessId: business.id,
        userId: user.id,
        role: 'manager',
        name: user.displayName || user.email,
        email: user.email,
        onboarding: 'approved',
        joinedAt: now,
      })
      .returning(),
  )
  const businessContext = { ...createBusinessContext(context, business), membership }
  await db.insert(termsVersions).values({ businessId: business.id, version: business.termsVersion, text: '' })
  await createBookingNumberSequence(businessContext)
  await recordAuditEvent(businessContext, {
    recordType: 'business',
    recordId: business.id,
    recordLabel: business.name,
    action: 'created',
  })
  return presentBusiness(businessContext)
}

export const getBusiness: Handler<'getBusiness'> = (context) => presentBusiness(context)
