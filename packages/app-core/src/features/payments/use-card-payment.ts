import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react'
import { useApi, useNavigation, useRuntime, useTranslation, type Notice, type Tone } from '../..'
import { getPaymentRoute } from './use-payment-presenter'

/** `unknown` means that the server or the processor did not answer. */
type AttemptState = 'pending' | 'declined' | 'cancelled' | 'unknown'

const STATE_TONES: Record<AttemptState, Tone> = {
  pending: 'info',
  declined: 'danger',
  cancelled: 'neutral',
  unknown: 'warning',
}

export interface CardPayment {
  isPending: boolean
  /** The state of the latest attempt, unless it succeeded. */
  notice: Notice | null
  /** Opens the payment sheet, and the receipt after a success. */
  pay: () => Promise<void>
}

export const useCardPayment = (invoiceId: string): CardPayment => {
  const { t } = useTranslation()
  const { platform } = useRuntime()
  const { navigate } = useNavigation()
  const api = useApi()
  const gateway = useMemo(() => platform.createPaymentGateway(api), [api, platform])
  const [attempt, setAttempt] = useState<{ intentId: string; state: AttemptState } | null>(null)
  const isMounted = useRef(false)

  const confirmIntent = async (intentId: string): Promise<void> => {
    setAttempt({ intentId, state: 'pending' })
    const state = await gateway.confirm(intentId).catch(() => 'unknown' as const)
    setAttempt(state === 'succeeded' ? null : { intentId, state })
    if (state === 'succeeded' && isMounted.current) {
      navigate(getPaymentRoute({ id: intentId }))
    }
  }

  const resumeInterruptedIntent = useEffectEvent(() => {
    const intentId = gateway.takeInterruptedIntent?.(invoiceId)
    if (intentId) {
      void confirmIntent(intentId)
    }
  })
  useEffect(() => {
    isMounted.current = true
    resumeInterruptedIntent()
    return () => {
      isMounted.current = false
    }
  }, [])

  return {
    isPending: attempt?.state === 'pending',
    notice: attempt && {
      tone: STATE_TONES[attempt.state],
      title: t(`payments.card.${attempt.state}.title`),
      lines: [t(`payments.card.${attempt.state}.message`)],
      actions:
        attempt.state === 'unknown'
          ? [{ label: t('payments.card.checkAgain'), icon: 'retry', perform: () => confirmIntent(attempt.intentId) }]
          : [],
    },
    pay: async () => {
      setAttempt(null)
      await confirmIntent((await gateway.createIntent(invoiceId)).id)
    },
  }
}
