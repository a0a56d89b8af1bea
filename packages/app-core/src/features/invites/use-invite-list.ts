import type { Invite } from '@rentlark/contract'
import { INVITE_STATUSES, ROLES } from '@rentlark/domain'
import { useFormatter, useList, useTranslation, type Badge, type ListModel } from '../..'
import { isInviteUsable, useInvitePresenter } from './use-invite-presenter'

export const useInviteList = (): ListModel<Invite> => {
  const { t } = useTranslation()
  const { formatInstantDate } = useFormatter()
  const { getSummary, getRowActions } = useInvitePresenter()

  return useList('listInvites', {
    title: t('invites.title'),
    icon: 'invite',
    emptyHint: t('invites.emptyHint'),
    actions: [{ label: t('invites.create.client'), icon: 'invite', variant: 'primary', route: { name: 'newInvite' } }],
    filters: [
      {
        name: 'status',
        type: 'multiple',
        label: t('common.status'),
        options: INVITE_STATUSES.map((value) => ({ value, label: t(`invites.statuses.${value}`) })),
      },
      {
        name: 'role',
        type: 'single',
        label: t('invites.role'),
        options: ROLES.map((value) => ({ value, label: t(`navigation.roles.${value}`) })),
      },
    ],
    defaultSort: '-createdAt',
    columns: [
      {
        key: 'name',
        label: t('common.personName'),
        isSortable: true,
        getCell: (invite) => ({ text: invite.name, secondaryText: invite.email, route: getSummary(invite).route }),
      },
      { key: 'role', label: t('invites.role'), getCell: ({ role }) => ({ text: t(`navigation.roles.${role}`) }) },
      {
        key: 'code',
        label: t('invites.code'),
        getCell: (invite) => ({
          text: invite.code,
          secondaryText: isInviteUsable(invite)
            ? t('invites.validUntil', { date: formatInstantDate(invite.expiresAt) })
            : null,
        }),
      },
      { key: 'status', label: t('common.status'), getCell: (invite) => ({ badges: getSummary(invite).badges }) },
      {
        key: 'createdAt',
        label: t('invites.createdAt'),
        isSortable: true,
        getCell: ({ createdAt }) => ({ text: formatInstantDate(createdAt) }),
      },
    ],
    getSummary: (invite) => {
      const { badges = [], ...summary } = getSummary(invite)
      const roleBadge: Badge = { label: t('navigation.roles.manager'), tone: 'accent' }
      return { ...summary, badges: invite.role === 'manager' ? [...badges, roleBadge] : badges }
    },
    getRowActions,
  })
}
