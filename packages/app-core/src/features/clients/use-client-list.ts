import type { Membership, MembershipListRow, Route } from '@rentlark/contract'
import { ONBOARDING_STATES } from '@rentlark/domain'
import { compact, useFormatter, useList, useTranslation, type ListModel } from '../..'
import { getOnboardingBadge } from './onboarding-badge'

const getClientRoute = ({ id }: Membership): Route => ({ name: 'client', clientId: id })

export const useClientList = (): ListModel<MembershipListRow> => {
  const { t } = useTranslation()
  const { formatAmount, formatInstantDate } = useFormatter()
  const describeBalance = ({ balance }: MembershipListRow): string | undefined =>
    balance === 0 ? undefined : formatAmount(balance)

  return useList('listMemberships', {
    title: t('navigation.clients'),
    icon: 'clients',
    emptyHint: t('clients.emptyHint'),
    actions: [
      { label: t('invites.create.client'), icon: 'invite', variant: 'primary', route: { name: 'newInvite' } },
      { label: t('clients.add'), icon: 'add', route: { name: 'newClient' } },
      { label: t('invites.title'), icon: 'email', route: { name: 'invites' } },
    ],
    fixedQuery: { role: 'client' },
    filters: [
      {
        name: 'onboarding',
        type: 'multiple',
        label: t('clients.onboarding'),
        options: ONBOARDING_STATES.map((value) => ({ value, label: t(`clients.states.${value}`) })),
      },
    ],
    defaultSort: 'name',
    columns: [
      {
        key: 'name',
        label: t('common.personName'),
        isSortable: true,
        getCell: (client) => ({
          text: client.name,
          secondaryText: client.userId ? null : t('clients.noAccount'),
          route: getClientRoute(client),
        }),
      },
      { key: 'email', label: t('common.email'), getCell: ({ email }) => ({ text: email }) },
      { key: 'phone', label: t('common.phone'), getCell: ({ phone }) => ({ text: phone }) },
      {
        key: 'onboarding',
        label: t('clients.onboarding'),
        getCell: (client) => ({ badges: [getOnboardingBadge(t, client)] }),
      },
      {
        key: 'joinedAt',
        label: t('clients.joinedAt'),
        isSortable: true,
        getCell: ({ joinedAt }) => ({ text: formatInstantDate(joinedAt) }),
      },
      {
        key: 'balance',
        label: t('invoices.balance'),
        isNumeric: true,
        getCell: (client) => ({ text: describeBalance(client) }),
      },
    ],
    getSummary: (client) => ({
      key: client.id,
      title: client.name,
      lines: compact([client.email ?? client.phone]),
      trailingText: describeBalance(client),
      badges: [getOnboardingBadge(t, client)],
      route: getClientRoute(client),
    }),
  })
}
