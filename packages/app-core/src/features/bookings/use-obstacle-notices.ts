import type { BookingQuote, ErrorDetails } from '@rentlark/contract'
import { compact, useTranslation, type Notice } from '../..'
import { useDocumentWarningNotice, useEligibilityNotice } from '../documents'
import { useItemWarnings } from '../item-compliance/use-item-warnings'
import { useConflictNotices, type ConflictFixes } from './use-conflict-notices'

/** What stands in the way of a booking, from a quote or from a refusal. */
export type BookingObstacles = Partial<
  Pick<BookingQuote, 'conflicts' | 'unavailableItems' | 'eligibility' | 'documentWarnings' | 'itemWarnings'>
> & { isRefused?: boolean }

export const getRefusalObstacles = ({ conflicts, items, eligibility }: ErrorDetails = {}): BookingObstacles => ({
  conflicts,
  eligibility,
  unavailableItems: items,
  isRefused: true,
})

/** Explains each of `obstacles`, with the ways to proceed. */
export const useObstacleNotices = (
  {
    conflicts = [],
    unavailableItems = [],
    eligibility,
    documentWarnings,
    itemWarnings,
    isRefused,
  }: BookingObstacles = {},
  clientId: string | undefined,
  fixes: ConflictFixes = {},
): Notice[] => {
  const { t } = useTranslation()
  return compact<Notice>([
    ...useConflictNotices(conflicts, isRefused, fixes),
    unavailableItems.length > 0 && {
      tone: 'warning',
      title: t('bookings.conflict.unavailableTitle'),
      lines: unavailableItems.map(({ name, status }) =>
        t(`bookings.conflict.unavailable.${status === 'maintenance' ? status : 'retired'}`, { name }),
      ),
    },
    useEligibilityNotice(eligibility, clientId),
    useDocumentWarningNotice(documentWarnings, clientId),
    useItemWarnings().createNotice(itemWarnings),
  ])
}
