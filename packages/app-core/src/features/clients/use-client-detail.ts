import type { Membership, MembershipDetail } from '@rentlark/contract'
import { formatIsoDate } from '@rentlark/domain'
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
  const { formatDate } = useFormatter()
  const clientActions = useClientActions(client)
  const contactActions = useContactActions(client)
  const actions = isCurrentClient(client) ? clientActions : { main: [], menu: [], contact: [], profile: [] }
  const createRow = (label: string, text: string | null): DetailRow =>
    text ? { label, text } : { label, secondaryText: t('clients.notProvided') }

  return {
    title: client.name,
    subtitle: `${t('clients.joinedAt')} ${formatDate(formatIsoDate(new Date(client.joinedAt)))}`,
    badges: client.archivedAt
      ? [{ label: t('clients.archived'), tone: 'neutral' }]
      : compact<Badge>([
          getOnboardingBadge(t, client),
          !client.userId && { label: t('clients.noAccount'), tone: 'neutral' },
        ]),
    actions: actions.main,
    menuActions: actions.menu,
    contact: {
      title: t('clients.contact'),
      rows: [createRow(t('common.phone'), client.phone), createRow(t('common.email'), client.email)],
      actions: [...contactActions, ...actions.contact],
    },
    profile: {
      title: t('clients.profile'),
      actions: actions.profile,
      rows: compact([
        createRow(t('clients.legalName'), client.legalName),
        createRow(t('clients.dateOfBirth'), client.dateOfBirth && formatDate(client.dateOfBirth)),
        createRow(t('clients.address'), client.address),
        client.rejectionReason && createRow(t('clients.review.reason'), client.rejectionReason),
      ]),
    },
  }
}
