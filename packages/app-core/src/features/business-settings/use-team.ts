import type { Membership } from '@rentlark/contract'
import { LIMITS } from '@rentlark/domain'
import {
  compact,
  getStartRoute,
  useApi,
  useBusiness,
  useNavigation,
  useRelatedList,
  useRuntime,
  useTranslation,
  type Action,
  type Badge,
  type RelatedListModel,
} from '../..'

/** The business's managers. The only one is offered no way to leave. */
export const useTeam = (): RelatedListModel => {
  const { t } = useTranslation()
  const { business, membership } = useBusiness()
  const { session } = useRuntime()
  const { replace } = useNavigation()
  const api = useApi()

  const leaveAction: Action = {
    label: t('businessSettings.team.leave'),
    variant: 'destructive',
    confirmation: {
      title: t('businessSettings.team.leaveTitle', { name: business.name }),
      message: t('businessSettings.team.leaveMessage'),
    },
    perform: async () => {
      await api.deleteMembership({ membershipId: membership.id })
      const account = await api.getAccount()
      await session.setAccount(account)
      replace(getStartRoute(account, null))
    },
  }
  const createRemoveAction = ({ id, name }: Membership): Action => ({
    label: t('common.remove'),
    variant: 'destructive',
    confirmation: {
      title: t('businessSettings.team.removeTitle', { name }),
      message: t('businessSettings.team.removeMessage'),
    },
    perform: () => api.deleteMembership({ membershipId: id }),
    successMessage: t('businessSettings.team.removed'),
  })

  const team = useRelatedList('listMemberships', {
    title: t('businessSettings.team.managers'),
    emptyHint: t('businessSettings.team.summary'),
    actions: [
      {
        label: t('invites.create.manager'),
        icon: 'invite',
        variant: 'primary',
        route: { name: 'newInvite', query: { role: 'manager' } },
      },
    ],
    query: { role: 'manager', limit: LIMITS.pageSize },
    getSummary: (manager) => ({
      key: manager.id,
      title: manager.name,
      lines: compact([manager.email !== manager.name && manager.email]),
      badges: compact<Badge>([
        manager.id === membership.id && { label: t('businessSettings.team.you'), tone: 'accent' },
      ]),
      menuActions: [manager.id === membership.id ? leaveAction : createRemoveAction(manager)],
    }),
  })
  const data = team.query.data?.map((record, _index, records) =>
    records.length > 1 ? record : { ...record, menuActions: [] },
  )
  return { ...team, query: { ...team.query, data } }
}
