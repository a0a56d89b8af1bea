import type { Payment, Route } from '@rentlark/contract'
import { isReportedPayment, type CheckoutStatus } from '@rentlark/domain'
import { useApi, useBusiness, useTranslation, type Action, type Badge, type Tone } from '../..'
import { useSettlementPresenter, type SettlementPresenter } from './use-settlement-presenter'

/** A payment's status, refined by its method. */
export type PaymentState = CheckoutStatus | 'reported' | 'rejected' | 'reversed'

const STATE_TONES: Record<PaymentState, Tone> = {
  pending: 'info',
  reported: 'warning',
  succeeded: 'success',
  declined: 'danger',
  rejected: 'danger',
  cancelled: 'neutral',
  reversed: 'neutral',
}

export const getPaymentState = ({ status, checkoutStatus }: Payment): PaymentState =>
  checkoutStatus ??
  ({ pending: 'reported', succeeded: 'succeeded', failed: 'rejected', reversed: 'reversed' } as const)[status]

export const getPaymentRoute = ({ id }: Pick<Payment, 'id'>): Route => ({ name: 'payment', paymentId: id })

export interface PaymentPresenter extends SettlementPresenter<Payment> {
  getBadge: (payment: Payment) => Badge
  /** Returns Confirm and Reject for a manager and a reported transfer, and otherwise nothing. */
  listDecisionActions: (payment: Payment) => Action[]
}

export const usePaymentPresenter = (): PaymentPresenter => {
  const { t } = useTranslation()
  const { isManager, formatter } = useBusiness()
  const api = useApi()

  const getBadge: PaymentPresenter['getBadge'] = (payment) => {
    const state = getPaymentState(payment)
    return { label: t(`payments.states.${state}`), tone: STATE_TONES[state] }
  }

  const listDecisionActions: PaymentPresenter['listDecisionActions'] = (payment) => {
    if (!isManager || !isReportedPayment(payment)) {
      return []
    }
    const { id: paymentId, clientName, invoiceNumber } = payment
    const params = { amount: formatter.formatAmount(payment.amount), clientName, invoiceNumber }
    const describeDecision = (decision: 'confirm' | 'reject'): Action => ({
      label: t(`payments.${decision}.label`),
      confirmation: {
        title: t(`payments.${decision}.title`, params),
        message: t(`payments.${decision}.message`, params),
      },
      successMessage: t(`payments.${decision}.done`),
    })
    return [
      {
        ...describeDecision('confirm'),
        icon: 'approve',
        variant: 'primary',
        perform: () => api.confirmPayment({ paymentId }),
      },
      {
        ...describeDecision('reject'),
        icon: 'cancel',
        variant: 'destructive',
        perform: () => api.rejectPayment({ paymentId }),
      },
    ]
  }

  const presenter = useSettlementPresenter((payment: Payment) => ({
    date: payment.paymentDate,
    badge: getBadge(payment),
    route: getPaymentRoute(payment),
  }))
  return { ...presenter, getBadge, listDecisionActions }
}
