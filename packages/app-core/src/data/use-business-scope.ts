import { createFormatter } from '@rentlark/domain'
import { useEffect, useMemo } from 'react'
import { useTranslation } from '../i18n/use-translation'
import { useRuntime, useSession } from '../runtime/runtime-context'
import type { BusinessScope } from '../session/business-context'
import { useApiQuery, type QueryModel } from './use-api-query'

// Keeps `business.today` current in an app that stays open past midnight.
const BUSINESS_REFETCH_INTERVAL_MS = 60_000

/** Loads the value of `BusinessContext`, and makes `businessId` the active business. Without one, it loads nothing. */
export const useBusinessScope = (businessId: string | undefined): QueryModel<BusinessScope> => {
  const { session } = useRuntime()
  const { locale } = useTranslation()
  const membership = useSession().account?.memberships.find((candidate) => candidate.businessId === businessId)
  const query = useApiQuery('getBusiness', businessId ? {} : null, {
    businessId,
    refetchIntervalMs: BUSINESS_REFETCH_INTERVAL_MS,
  })
  const business = query.data
  const currency = business?.currency
  const formatter = useMemo(() => (currency ? createFormatter(currency, locale) : undefined), [currency, locale])
  const isMember = membership !== undefined
  const hasFailed = query.errorMessage !== null

  useEffect(() => {
    if (businessId) {
      // The stored account is outdated if the membership was added or removed elsewhere.
      void (isMember && !hasFailed ? session.setActiveBusiness(businessId) : session.synchronize())
    }
  }, [businessId, hasFailed, isMember, session])

  const data = useMemo(
    () =>
      business &&
      membership &&
      formatter && { business, membership, formatter, isManager: membership.role === 'manager' },
    [business, formatter, membership],
  )
  return { ...query, data }
}
