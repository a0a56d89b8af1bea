import type { Booking } from '@rentlark/contract'
import { countDays, UNPAID_INVOICE_STATUSES } from '@rentlark/domain'
import {
  compact,
  useApiQuery,
  useBusiness,
  useRelatedList,
  useTranslation,
  type Action,
  type Notice,
  type RecordSummary,
  type RelatedListModel,
} from '../..'
import { useBookingPresenter } from '../bookings'
import { useContactActions } from '../clients'
import { useRelatedInvoices } from '../invoices'
import { useOnboardingPrompt } from '../onboarding'
import { useUploadNotice } from '../uploads'
import { useInspectionPrompts } from './use-inspection-prompts'

export interface HomeModel {
  title: string
  subtitle: string
  actions: Action[]
  notices: Notice[]
  lists: RelatedListModel[]
  /** Null if the business has given no phone number or email address. */
  contact: { title: string; description: string; actions: Action[] } | null
}

export const useHome = (): HomeModel => {
  const { t } = useTranslation()
  const { business } = useBusiness()
  const { getSummary, getReportAction } = useBookingPresenter()
  const onboardingPrompt = useOnboardingPrompt()
  const contactActions = useContactActions(business)
  const activeFilter = { status: 'active', sort: 'end' } as const
  const upcomingFilter = { status: 'requested,confirmed', from: business.today, sort: 'start' } as const

  const getCountdownSummary = (booking: Booking, date: 'start' | 'end'): RecordSummary => {
    const { lines = [], ...summary } = getSummary(booking)
    const count = countDays(business.today, booking[date])
    const countdown = count >= 0 && t(`home.${date}.${count === 0 ? 'today' : 'inDays'}`, { count })
    return { ...summary, lines: compact([...lines, countdown]) }
  }

  const activeBookings = useRelatedList('listBookings', {
    title: t('home.active'),
    query: activeFilter,
    viewAllRoute: { name: 'bookings', query: activeFilter },
    getSummary: (booking) => ({
      ...getCountdownSummary(booking, 'end'),
      actions: [
        getReportAction(booking),
        { label: t('inspections.add'), route: { name: 'newInspection', query: { bookingId: booking.id } } },
      ],
    }),
  })
  const upcomingBookings = useRelatedList('listBookings', {
    title: t('home.upcoming'),
    emptyHint: t('home.upcomingHint'),
    query: upcomingFilter,
    viewAllRoute: { name: 'bookings', query: upcomingFilter },
    getSummary: (booking) => getCountdownSummary(booking, 'start'),
  })
  const invoices = useRelatedInvoices({ status: UNPAID_INVOICE_STATUSES.join(',') })
  const reportedPayments = useApiQuery(
    'listPayments',
    invoices.query.data?.length ? { query: { status: 'pending', method: 'transfer' } } : null,
  ).data?.data
  const unpaidInvoices: RelatedListModel = {
    ...invoices,
    query: {
      ...invoices.query,
      data: invoices.query.data?.map((invoice) => ({
        ...invoice,
        ...(reportedPayments?.some(({ invoiceId }) => invoiceId === invoice.key)
          ? { lines: [...(invoice.lines ?? []), t('payments.headlines.reported')] }
          : { actions: [{ label: t('payments.pay'), icon: 'card', route: invoice.route }] }),
      })),
    },
    title: t('home.unpaid'),
    emptyHint: t('home.unpaidHint'),
  }

  return {
    title: t('navigation.home'),
    subtitle: t('home.subtitle', { businessName: business.name }),
    actions: [
      {
        label: t('home.browse'),
        icon: 'browse',
        variant: onboardingPrompt?.actions?.some(({ variant }) => variant === 'primary') ? undefined : 'primary',
        route: { name: 'browse' },
      },
    ],
    notices: compact([onboardingPrompt, ...useInspectionPrompts(), useUploadNotice()]),
    lists: [activeBookings, unpaidInvoices, upcomingBookings],
    contact:
      contactActions.length > 0
        ? { title: t('home.contact'), description: business.address || business.name, actions: contactActions }
        : null,
  }
}
