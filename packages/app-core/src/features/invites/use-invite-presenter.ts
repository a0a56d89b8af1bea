import type { Invite } from '@rentlark/contract'
import {
  compact,
  useApi,
  useBusiness,
  useCopyAction,
  useRuntime,
  useTranslation,
  type Action,
  type RecordSummary,
  type Tone,
} from '../..'

const STATUS_TONES = { open: 'info', used: 'success', revoked: 'neutral', expired: 'warning' } satisfies Record<
  string,
  Tone
>

interface InvitePresenter {
  getSummary: (invite: Invite) => RecordSummary
  /** Null where the platform has no share sheet. */
  createShareAction: (invite: Invite) => Action | null
  getRowActions: (invite: Invite) => Action[]
}

export const isInviteUsable = ({ status, isExpired }: Invite): boolean => status === 'open' && !isExpired

export const useInvitePresenter = (): InvitePresenter => {
  const { t } = useTranslation()
  const { business, formatter } = useBusiness()
  const { shareText } = useRuntime().platform
  const createCopyAction = useCopyAction()
  const api = useApi()

  const getSummary = (invite: Invite): RecordSummary => {
    const status = invite.isExpired ? 'expired' : invite.status
    return {
      key: invite.id,
      title: invite.name,
      lines: compact([
        invite.email,
        isInviteUsable(invite) &&
          `${invite.code} · ${t('invites.validUntil', { date: formatter.formatInstantDate(invite.expiresAt) })}`,
      ]),
      badges: [{ label: t(`invites.statuses.${status}`), tone: STATUS_TONES[status] }],
      route:
        invite.membershipId && invite.role === 'client' ? { name: 'client', clientId: invite.membershipId } : undefined,
    }
  }

  const createShareAction = ({ code, shareUrl }: Invite): Action | null =>
    shareText && {
      label: t('invites.share'),
      icon: 'share',
      perform: () => shareText(t('invites.shareText', { businessName: business.name, code, url: shareUrl })),
      isAvailableOffline: true,
    }

  const getRowActions = (invite: Invite): Action[] => {
    const { id: inviteId, name, email, code, shareUrl, status, isExpired } = invite
    if (status !== 'open') {
      return []
    }
    return compact<Action>([
      !isExpired && createShareAction(invite),
      !isExpired && createCopyAction(t('invites.copyLink'), shareUrl),
      !isExpired && createCopyAction(t('invites.copyCode'), code),
      {
        label: t('invites.resend'),
        icon: 'send',
        perform: () => api.resendInvite({ inviteId }),
        successMessage: t('invites.resent', { email }),
      },
      {
        label: t('invites.revoke'),
        icon: 'cancel',
        variant: 'destructive',
        confirmation: { title: t('invites.revokeTitle', { name }), message: t('invites.revokeMessage') },
        perform: () => api.revokeInvite({ inviteId }),
        successMessage: t('invites.revoked'),
      },
    ])
  }

  return { getSummary, createShareAction, getRowActions }
}
