import type { EndpointInput, Item } from '@rentlark/contract'
import { ADDONS } from '@rentlark/domain'
import {
  useBusiness,
  useRelatedList,
  useTranslation,
  type Action,
  type RelatedListDefinition,
  type RelatedListModel,
} from '../..'
import { useAffectedBookings, useBookingPresenter, useRelatedBookings } from '../bookings'
import { useRelatedIncidents } from '../incidents'
import { listInspectionBadges } from '../inspections'
import { useItemBlocks } from '../item-blocks'
import { useItemRequirements } from '../item-compliance'

/** The sections of an item's page, by position. */
export interface ItemRecords {
  /** What is happening with the item now. */
  leading: RelatedListModel[]
  /** What is planned. Shown with the calendar. */
  schedule: RelatedListModel[]
  /** The item's other records. */
  trailing: RelatedListModel[]
  /** The actions of sections that are hidden while they are empty. */
  menuActions: Action[]
}

type BookingFilter = Pick<NonNullable<EndpointInput<'listBookings', 'query'>>, 'status' | 'sort' | 'from'>

const useItemBookings = (
  itemId: string,
  filter: BookingFilter,
  presentation: Pick<RelatedListDefinition<'listBookings'>, 'title' | 'emptyHint'>,
  listActions?: (bookingId: string) => Action[],
): RelatedListModel => {
  const { t } = useTranslation()
  const { formatter } = useBusiness()
  const { getSummary } = useBookingPresenter()
  const query = { itemId, ...filter }
  return useRelatedList('listBookings', {
    ...presentation,
    query,
    viewAllRoute: { name: 'bookings', query },
    getSummary: (booking) => {
      const qty = booking.items.find((line) => line.itemId === itemId)?.qty ?? 0
      return {
        ...getSummary(booking),
        lines: [`#${booking.number} · ${formatter.formatDateRange(booking)}`],
        ...(qty === 0 && { badges: [{ label: t('itemRecords.swappedOut'), tone: 'neutral' }] }),
        ...(qty > 1 && { trailingText: `${formatter.formatNumber(qty)}×` }),
        actions: listActions?.(booking.id),
      }
    },
  })
}

const useMeterReadings = (itemId: string): RelatedListModel => {
  const { t } = useTranslation()
  const { formatter } = useBusiness()
  return useRelatedList('listInspections', {
    title: t('itemRecords.readings'),
    query: { itemId, hasReading: true },
    viewAllRoute: { name: 'inspections', query: { itemId } },
    getSummary: (inspection) => ({
      key: inspection.id,
      title: formatter.formatDateTime(inspection.at),
      lines: [
        [t(`inspections.titles.${inspection.kind}`), `#${inspection.bookingNumber}`, inspection.clientName].join(' · '),
      ],
      trailingText: formatter.formatNumber(inspection.reading ?? 0),
      badges: listInspectionBadges(t, inspection).filter(({ tone }) => tone === 'danger' || tone === 'warning'),
      route: { name: 'inspection', inspectionId: inspection.id },
    }),
  })
}

export const useManagerItemRecords = (item: Item): ItemRecords => {
  const { t } = useTranslation()
  const { business } = useBusiness()
  const itemId = item.id
  const affected = useAffectedBookings(item)
  const current = useItemBookings(
    itemId,
    { status: 'active', sort: 'end' },
    { title: t('itemRecords.current.manager') },
  )
  const next = useItemBookings(
    itemId,
    { status: 'requested,confirmed', from: business.today, sort: 'start' },
    { title: t('itemRecords.next'), emptyHint: item.archivedAt === null ? t('itemRecords.noneNext') : undefined },
  )
  const requirements = useItemRequirements(item)
  const { hasCertificates } = ADDONS[business.industryAddon]
  // The affected bookings of an unavailable item are its current and next ones.
  const isAvailable = item.status === 'available'
  return {
    leading: [isAvailable ? current : affected],
    schedule: [...(isAvailable ? [next] : []), useItemBlocks(item)],
    trailing: [
      hasCertificates ? requirements : { ...requirements, emptyHint: undefined },
      useRelatedIncidents({ itemId }, { canReport: false }),
      useMeterReadings(itemId),
      useItemBookings(itemId, { status: 'completed', sort: '-end' }, { title: t('itemRecords.past') }),
    ],
    menuActions: hasCertificates ? [] : (requirements.actions ?? []),
  }
}

/** A client who scans an item's label first sees their current booking of it, with its report actions. */
export const useClientItemRecords = ({ id: itemId }: Item): ItemRecords => {
  const { t } = useTranslation()
  const current = useItemBookings(
    itemId,
    { status: 'active' },
    { title: t('itemRecords.current.client') },
    (bookingId) => [
      { label: t('incidents.report'), icon: 'incidents', route: { name: 'newIncident', query: { bookingId, itemId } } },
      {
        label: t('inspections.add'),
        icon: 'inspections',
        route: { name: 'newInspection', query: { bookingId, itemId } },
      },
    ],
  )
  const { query, title, viewAllRoute } = useRelatedBookings({ itemId })
  const otherBookings = query.data?.filter(({ key }) => !current.query.data?.some((booking) => booking.key === key))
  return {
    leading: [current],
    schedule: [],
    menuActions: [],
    trailing: [{ title, viewAllRoute, query: { ...query, data: otherBookings } }],
  }
}
