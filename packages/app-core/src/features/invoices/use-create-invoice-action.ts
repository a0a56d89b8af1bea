import type { BookingDetail } from '@rentlark/contract'
import { useApi, useBusiness, useNavigation, useTranslation, type Action } from '../..'
import { getInvoiceRoute } from './use-invoice-presenter'

/** Returns the action that opens the booking's draft, or null for a client and when nothing is unbilled. */
export const useCreateInvoiceAction = (booking: Pick<BookingDetail, 'id' | 'isInvoiceable'>): Action | null => {
  const { t } = useTranslation()
  const { isManager } = useBusiness()
  const { navigate } = useNavigation()
  const api = useApi()

  if (!isManager || !booking.isInvoiceable) {
    return null
  }
  return {
    label: t('invoices.create'),
    icon: 'invoices',
    perform: async () => navigate(getInvoiceRoute(await api.createInvoice({ body: { bookingId: booking.id } }))),
  }
}
