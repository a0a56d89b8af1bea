import type { Eligibility, MembershipDetail } from '@rentlark/contract'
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

export interface ClientDetailModel {
  title: string
  subtitle: string
  badges: Badge[]
  actions: Action[]
  /** Null for a record that can no longer book at all. */
  eligibility: Eligibility | null
  contact: { title: string; rows: DetailRow[]; actions: Action[] }
  profile: { title: string; rows: DetailRow[] }
}

export const useClient = (): QueryModel<MembershipDetail> =>
  useApiQuery('getMembership', { membershipId: useRouteParam('clientId') })

export const useClientDetail = (client: MembershipDetail): ClientDetailModel => {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  const actions = useClientActions(client)
  const contactActions = useContactActions(client)
  const isCurrentClient = client.role === 'client' && client.archivedAt === null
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
    actions: isCurrentClient ? actions : [],
    eligibility: isCurrentClient ? client.eligibility : null,
    contact: {
      title: t('clients.contact'),
      rows: [createRow(t('common.phone'), client.phone), createRow(t('common.email'), client.email)],
      actions: contactActions,
    },
    profile: {
      title: t('clients.profile'),
      rows: compact([
        createRow(t('clients.legalName'), client.legalName),
        createRow(t('clients.dateOfBirth'), client.dateOfBirth && formatDate(client.dateOfBirth)),
        createRow(t('clients.address'), client.address),
        client.rejectionReason && createRow(t('clients.review.reason'), client.rejectionReason),
      ]),
    },
  }
}
