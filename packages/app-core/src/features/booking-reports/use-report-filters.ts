import { compact, useBusiness, useNavigation, useTranslation, type FilterSpec } from '../..'
import { useBookingSource } from '../bookings'
import { CLIENT_SOURCE } from '../clients'
import { useItemSource } from '../items'
import type { ReportParent } from './report-cells'

type ReportFilter = FilterSpec<keyof ReportParent>

/** A manager filters by client and item, and a client by booking. A link can set either role's other filters. */
export const useReportFilters = (): ReportFilter[] => {
  const { t } = useTranslation()
  const { isManager } = useBusiness()
  const { query } = useNavigation()
  const bookingSource = useBookingSource()
  const itemSource = useItemSource()
  return compact<ReportFilter>([
    isManager && { name: 'clientId', type: 'picker', label: t('common.client'), source: CLIENT_SOURCE },
    (isManager || query.itemId) && { name: 'itemId', type: 'picker', label: t('common.item'), source: itemSource },
    (!isManager || query.bookingId) && {
      name: 'bookingId',
      type: 'picker',
      label: t('common.booking'),
      source: bookingSource,
    },
  ])
}
