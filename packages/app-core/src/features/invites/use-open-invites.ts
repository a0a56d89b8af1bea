import { useRelatedList, useTranslation, type RelatedListModel } from '../..'
import { useInvitePresenter } from './use-invite-presenter'

/** The open invites to the team or to one client record. The section is hidden while there are none. */
export const useOpenInvites = (filter: { role: 'manager' } | { membershipId: string }): RelatedListModel => {
  const { t } = useTranslation()
  const { getSummary, getRowActions } = useInvitePresenter()

  return useRelatedList('listInvites', {
    title: t('invites.openInvites'),
    viewAllRoute: { name: 'invites', query: { ...filter, status: 'open' } },
    query: { ...filter, status: 'open' },
    getSummary: (invite) => ({ ...getSummary(invite), route: undefined, menuActions: getRowActions(invite) }),
  })
}
