import type { Eligibility, MembershipDetail } from '@rentlark/contract'
import { defineForm, useApi, useBusiness, useRuntime, useTranslation, type Action, type Notice } from '../..'
import { useClientFields } from '../clients'
import { useApprovalNotice, useCounterApproval } from '../documents'

/**
 * Adds and approves a client in dialogs over the booking form, which keeps its values. `notice` says why the chosen
 * client cannot book, and offers a manager the same dialogs.
 */
export const useWalkIn = (
  clientId: string,
  eligibility: Eligibility | null | undefined,
  selectClient: (clientId: string) => void,
): { addAction: Action; notice: Notice | null } => {
  const { t } = useTranslation()
  const { business } = useBusiness()
  const { dialogs } = useRuntime()
  const api = useApi()
  const clientFields = useClientFields(null)
  const approveClient = useCounterApproval()
  const notice = useApprovalNotice(eligibility, clientId)
  const needsDocuments = business.requiredDocTypes.length > 0

  const addClient = async (): Promise<void> => {
    let client: MembershipDetail | undefined
    await dialogs.openForm(
      defineForm({
        ...clientFields,
        title: t('orders.walkIn.add'),
        description: t(needsDocuments ? 'orders.walkIn.documentsNext' : 'clients.addDescription'),
        submitLabel: t(needsDocuments ? 'common.continue' : 'orders.walkIn.addAndApprove'),
        submit: async (body) => (client = await api.createMembership({ body })),
      }),
    )
    if (client) {
      selectClient(client.id)
      await approveClient(client)
    }
  }
  const addAction: Action = { label: t('orders.walkIn.add'), icon: 'invite', perform: addClient }
  return { addAction, notice }
}
