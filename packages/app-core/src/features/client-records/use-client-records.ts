import type { MembershipDetail } from '@rentlark/contract'
import type { Notice, RelatedListModel } from '../..'
import { useRelatedBookings } from '../bookings'
import { isCurrentClient } from '../clients'
import { useApprovalNotice, useRelatedDocuments } from '../documents'
import { useRelatedIncidents } from '../incidents'
import { useOpenInvites } from '../invites'
import { useRelatedInvoices } from '../invoices'

export interface ClientRecordsModel {
  /** What the client lacks in order to book. */
  notice: Notice | null
  lists: RelatedListModel[]
}

/** The sections of a client's detail screen that come from other features, which themselves import `clients`. */
export const useClientRecords = (client: MembershipDetail): ClientRecordsModel => {
  const clientId = client.id
  const isEditable = isCurrentClient(client)
  const lists = [
    useOpenInvites({ membershipId: clientId }),
    useRelatedDocuments({ clientId }),
    // New booking is the screen's own primary action.
    { ...useRelatedBookings({ clientId }), actions: [] },
    useRelatedInvoices({ clientId }),
    useRelatedIncidents({ clientId }, { canReport: false }),
  ]
  return {
    notice: useApprovalNotice(isEditable ? client.eligibility : null, clientId),
    lists: isEditable ? lists : lists.map((list) => ({ ...list, actions: [] })),
  }
}
