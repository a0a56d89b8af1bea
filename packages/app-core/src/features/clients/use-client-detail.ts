import type { Membership, MembershipDetail } from '@rentlark/contract'
import {
  compact,
  useApiQuery,
  useFormatter,
  useRouteParam,
  useTranslation,
  type Action,
  type Badge,
  type DetailRow,
  type QueryModel,
} from '../..'
import { getOnboardingBadge } from './onboarding-badge'
import { useClientActions } from './use-client-actions'
import { useContactActions } from './use-contact-actions'
import { createOptionalRow, useProfileRows } from './use-profile-rows'

interface ClientSection {
  title: string
  rows: DetailRow[]
  actions: Action[]
}

export interface ClientDetailModel {
  title: string
  subtitle: string
  badges: Badge[]
  actions: Action[]
  menuActions: Action[]
  contact: ClientSection
  profile: ClientSection
}

export const isCurrentClient = ({ role, archivedAt }: Membership): boolean => role === 'client' && archivedAt === null

export const useClient = (): QueryModel<MembershipDetail> =>
  useApiQuery('getMembership', { membershipId: useRouteParam('clientId') })

export const useClientDetail = (client: MembershipDetail): ClientDetailModel => {
  const { t } = useTranslation()
  const { formatAmount, formatInstantDate } = useFormatter()
  const clientActions = useClientActions(client)
  const contactActions = useContactActions(client)
  const actions = isCurrentClient(client) ? clientActions : { main: [], menu: [], contact: [], profile: [] }
  const profileRows = useProfileRows(client)

  return {
    title: client.name,
    subtitle: `${t('clients.joinedAt')} ${formatInstantDate(client.joinedAt)}`,
    badges: client.archivedAt
      ? [{ label: t('clients.archived'), tone: 'neutral' }]
      : compact<Badge>([
          getOnboardingBadge(t, client),
          !client.userId && { label: t('clients.noAccount'), tone: 'neutral' },
          client.balance !== 0 && {
            label: `${t(client.balance > 0 ? 'invoices.balanceDue' : 'invoices.refundDue')} ${formatAmount(Math.abs(client.balance))}`,
            tone: 'warning',
          },
        ]),
    actions: actions.main,
    menuActions: actions.menu,
    contact: {
      title: t('clients.contact'),
      rows: [
        createOptionalRow(t, t('common.phone'), client.phone),
        createOptionalRow(t, t('common.email'), client.email),
      ],
      actions: [...contactActions, ...actions.contact],
    },
    profile: {
      title: t('clients.profile'),
      actions: actions.profile,
      rows: compact([
        ...profileRows,
        client.taxId && createOptionalRow(t, t('pdf.taxId'), client.taxId),
        client.rejectionReason && createOptionalRow(t, t('clients.review.reason'), client.rejectionReason),
      ]),
    },
  }
}
