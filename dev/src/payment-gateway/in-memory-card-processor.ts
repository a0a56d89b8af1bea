import type { CheckoutStatus } from '@rentlark/domain'

const DEFAULT_LATE_SUCCESS_DELAY_MS = 3000

/** The outcome of Pay, by the last two digits of the amount in minor units. Any other amount succeeds at once. */
const MAGIC_OUTCOMES: Record<number, 'declined' | 'cancelled' | 'late'> = { 2: 'declined', 3: 'cancelled', 4: 'late' }

export const CHECKOUT_ACTIONS = ['pay', 'decline', 'cancel'] as const
export type CheckoutAction = (typeof CHECKOUT_ACTIONS)[number]

interface CheckoutInput {
  paymentId: string
  amount: number
  currency: string
  description: string
  returnUrl: string
}

export interface FakeCheckout extends CheckoutInput {
  providerRef: string
  status: CheckoutStatus
  /** Until this time, in epoch milliseconds, `getCheckoutStatus` reports `pending` in place of `status`. */
  pendingUntil: number
}

export interface InMemoryCardProcessorOptions {
  getCheckoutUrl?: (paymentId: string) => string
  lateSuccessDelayMs?: number
}

/** A `CardProcessor` with no I/O, which also runs in a browser and under React Native. */
export interface InMemoryCardProcessor {
  /** By payment id. */
  checkouts: Map<string, FakeCheckout>
  /** Acts as the payer. A checkout that is already final does not change. */
  submitCheckout: (paymentId: string, action: CheckoutAction) => void
  createCheckout: (input: CheckoutInput) => Promise<{ providerRef: string; checkoutUrl: string }>
  getCheckoutStatus: (input: { providerRef: string }) => Promise<CheckoutStatus>
  cancelCheckout: (input: { providerRef: string }) => Promise<CheckoutStatus>
  createRefund: (input: { providerRef: string; refundId: string; amount: number }) => Promise<{ providerRef: string }>
}

const createReference = (prefix: string, id: string): string => `${prefix}_${id.replace(/-/g, '').slice(-16)}`

export const createInMemoryCardProcessor = ({
  getCheckoutUrl = (paymentId) => `https://checkout.invalid/${paymentId}`,
  lateSuccessDelayMs = DEFAULT_LATE_SUCCESS_DELAY_MS,
}: InMemoryCardProcessorOptions = {}): InMemoryCardProcessor => {
  const checkouts = new Map<string, FakeCheckout>()

  const requireCheckout = (field: 'paymentId' | 'providerRef', value: string): FakeCheckout => {
    const checkout = [...checkouts.values()].find((candidate) => candidate[field] === value)
    if (!checkout) {
      throw new Error(`no checkout has ${field} ${value}`)
    }
    return checkout
  }

  const submitCheckout: InMemoryCardProcessor['submitCheckout'] = (paymentId, action) => {
    const checkout = requireCheckout('paymentId', paymentId)
    if (checkout.status === 'pending') {
      const payOutcome = MAGIC_OUTCOMES[checkout.amount % 100] ?? 'succeeded'
      const outcome = ({ pay: payOutcome, decline: 'declined', cancel: 'cancelled' } as const)[action]
      checkout.status = outcome === 'late' ? 'succeeded' : outcome
      checkout.pendingUntil = outcome === 'late' ? Date.now() + lateSuccessDelayMs : 0
    }
  }

  return {
    checkouts,
    submitCheckout,
    createCheckout: async (input) => {
      const { paymentId } = input
      const providerRef = createReference('ch', paymentId)
      if (!checkouts.has(paymentId)) {
        checkouts.set(paymentId, { ...input, providerRef, status: 'pending', pendingUntil: 0 })
      }
      return { providerRef, checkoutUrl: getCheckoutUrl(paymentId) }
    },
    getCheckoutStatus: async ({ providerRef }) => {
      const { status, pendingUntil } = requireCheckout('providerRef', providerRef)
      return Date.now() < pendingUntil ? 'pending' : status
    },
    cancelCheckout: async ({ providerRef }) => {
      const checkout = requireCheckout('providerRef', providerRef)
      submitCheckout(checkout.paymentId, 'cancel')
      checkout.pendingUntil = 0
      return checkout.status
    },
    createRefund: async ({ providerRef, refundId, amount }) => {
      const checkout = requireCheckout('providerRef', providerRef)
      if (checkout.status !== 'succeeded' || amount > checkout.amount) {
        throw new Error(`amount ${amount} was not charged by providerRef ${providerRef}`)
      }
      return { providerRef: createReference('re', refundId) }
    },
  }
}
