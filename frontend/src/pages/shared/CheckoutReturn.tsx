import { Button } from '@mui/material'
import { useNavigation, useTranslation } from '@rentlark/app-core'
import { PHONE_CHECKOUT_RETURN_URI } from '@rentlark/contract'
import { useEffect, type ReactNode } from 'react'
import { StandalonePage } from '@/components'
import { readStoredCheckout, storeCheckout } from '@/config/payment-sheet'

/** The card processor's return URL. It leads back to the invoice, in the app that opened the checkout. */
const CheckoutReturn = (): ReactNode => {
  const { t } = useTranslation()
  const { query, replace } = useNavigation()
  const { businessId, invoiceId, intentId, app } = query
  // A checkout that the phone app created can be reused by the web app.
  const isPhoneCheckout = app === 'phone' && readStoredCheckout()?.intentId !== intentId

  useEffect(() => {
    if (isPhoneCheckout) {
      // A browser can refuse this without a user gesture, so the page also has a button.
      location.assign(PHONE_CHECKOUT_RETURN_URI)
    } else if (businessId && invoiceId && intentId) {
      storeCheckout({ invoiceId, intentId, exit: 'returned' })
      replace({ name: 'invoice', businessId, invoiceId })
    } else {
      location.replace('/')
    }
  }, [businessId, intentId, invoiceId, isPhoneCheckout, replace])

  return (
    isPhoneCheckout && (
      <StandalonePage title={t('payments.checkoutReturn.title')} subtitle={t('payments.checkoutReturn.message')}>
        <Button variant="contained" href={PHONE_CHECKOUT_RETURN_URI}>
          {t('payments.checkoutReturn.openApp')}
        </Button>
      </StandalonePage>
    )
  )
}

export default CheckoutReturn
