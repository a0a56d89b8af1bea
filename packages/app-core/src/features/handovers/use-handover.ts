import type { Agreement, Booking, BookingDetail } from '@rentlark/contract'
import {
  calculateDeposit,
  findLatestInspection,
  listInspectionSubjects,
  type HandoverKind,
  type ProposedCharge,
} from '@rentlark/domain'
import {
  useApiQuery,
  useBusiness,
  useIsOffline,
  useRuntime,
  type QueryModel,
  type RelatedListModel,
  type RelatedRecord,
  type UploadEntry,
} from '../..'
import { readCachedBookings } from '../booking-reports'
import { readQueuedInspection, readStoredInspection, type RecordedInspection } from '../inspections'
import { useQueuedUploads } from '../uploads'

/** The steps that use these amounts need a connection, with which the detail loads. */
const UNKNOWN_BILLING = { billedAmount: 0, paidAmount: 0, unbilledAmount: 0, openInvoices: [] }

/** With an `id` of null, the agreement is in this device's upload queue. */
export type RecordedAgreement = Pick<Agreement, 'signerName' | 'signedAt' | 'start' | 'end' | 'subtotal'> & {
  id: string | null
}

/** What one inspection covers, with the latest of each kind. An `itemId` of null stands for all other items. */
export type HandoverSubject = Record<HandoverKind, RecordedInspection | null> & { itemId: string | null }

/** A booking's pickup and return as this device knows them: what the server has, and what waits to be sent. */
export interface HandoverState {
  booking: Booking & Pick<BookingDetail, 'deposit' | keyof typeof UNKNOWN_BILLING>
  /** Null while offline, if only a list has loaded the booking. */
  detail: BookingDetail | null
  inspections: RecordedInspection[]
  subjects: HandoverSubject[]
  /** Oldest first. */
  agreements: RecordedAgreement[]
  proposedCharges: ProposedCharge[]
  /** Returns a section of records that are derived from this state. */
  createList: (records: RelatedRecord[], presentation: Omit<RelatedListModel, 'query'>) => RelatedListModel
}

export const useHandover = (bookingId: string): QueryModel<HandoverState> => {
  const { business } = useBusiness()
  const { queryClient } = useRuntime()
  const isOffline = useIsOffline()
  const bookingQuery = useApiQuery('getBooking', { bookingId })
  const query = useApiQuery('getHandover', { bookingId })
  const isPending = ({ body, failure }: UploadEntry<'inspection' | 'agreement'>): boolean =>
    body.bookingId === bookingId && !failure
  const queuedInspections = useQueuedUploads('inspection').filter(isPending)
  const queuedAgreements = useQueuedUploads('agreement').filter(isPending)
  const booking =
    bookingQuery.data ?? (isOffline ? readCachedBookings(queryClient, business.id).get(bookingId) : undefined)

  if (!booking || !(query.data ?? isOffline)) {
    return {
      ...query,
      data: undefined,
      errorMessage: bookingQuery.errorMessage ?? query.errorMessage,
      refetch: () => Promise.all([bookingQuery.refetch(), query.refetch()]),
    }
  }
  const { inspections: storedInspections = [], agreements = [], proposedCharges = [] } = query.data ?? {}
  const inspections = [...storedInspections.map(readStoredInspection), ...queuedInspections.map(readQueuedInspection)]
  const unsentAgreements = queuedAgreements
    .map(({ body, createdAt }) => ({
      ...(body.content ?? booking),
      id: null,
      signerName: body.signerName,
      signedAt: body.signedAt ?? createdAt,
    }))
    // An entry leaves the queue only after the refetch that shows its record.
    .filter(({ signedAt }) => !agreements.some((agreement) => agreement.signedAt === signedAt))

  return {
    ...query,
    data: {
      booking: { ...UNKNOWN_BILLING, deposit: calculateDeposit(booking), ...booking },
      detail: bookingQuery.data ?? null,
      inspections,
      subjects: listInspectionSubjects(business.industryAddon, booking.items).map((itemId) => {
        const ownInspections =
          booking.items.length === 1 ? inspections : inspections.filter((inspection) => inspection.itemId === itemId)
        return {
          itemId,
          pickup: findLatestInspection(ownInspections, 'pickup', itemId),
          return: findLatestInspection(ownInspections, 'return', itemId),
        }
      }),
      agreements: [...agreements, ...unsentAgreements],
      proposedCharges,
      createList: (records, presentation) => ({
        ...presentation,
        query: { ...query, data: records, errorMessage: null },
      }),
    },
  }
}
