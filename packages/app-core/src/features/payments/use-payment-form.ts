import { paymentInputSchema, type Invoice } from '@rentlark/contract'
import { MANUAL_PAYMENT_METHODS } from '@rentlark/domain'
import { defineForm, useApi, useBusiness, useTranslation, type AnyFormDefinition } from '../..'

type PaymentFormFactory = (invoice: Pick<Invoice, 'id' | 'balance'>, onSaved?: () => void) => AnyFormDefinition

/** Defines the dialog in which a manager records a payment, or a client reports a transfer. The amount starts at the balance. */
export const usePaymentForm = (): PaymentFormFactory => {
  const { t } = useTranslation()
  const { business, isManager, formatter } = useBusiness()
  const api = useApi()
  const scope = isManager ? 'payments.record' : 'payments.report'

  return ({ id: invoiceId, balance }, onSaved) =>
    defineForm({
      title: t(`${scope}.title`),
      description: t(`${scope}.description`, { balance: formatter.formatAmount(balance), businessName: business.name }),
      submitLabel: t(`${scope}.submit`),
      schema: paymentInputSchema,
      initialValues: {
        amount: formatter.formatAmountInput(balance),
        method: isManager ? ('cash' as const) : ('transfer' as const),
        paymentDate: business.today,
        reference: '',
      },
      fields: {
        amount: { type: 'amount', label: t('common.amount') },
        method: isManager && {
          type: 'choice',
          label: t('payments.method'),
          options: MANUAL_PAYMENT_METHODS.map((value) => ({ value, label: t(`payments.methods.${value}`) })),
        },
        paymentDate: isManager && { type: 'date', label: t('payments.paymentDate'), maxDate: business.today },
        reference: isManager && {
          type: 'text',
          label: t('payments.reference'),
          hint: t('payments.record.referenceHint'),
          isOptional: true,
        },
      },
      toInput: (values, { parseAmount }) => ({
        ...values,
        invoiceId,
        amount: parseAmount(values.amount),
        paymentDate: isManager ? values.paymentDate : undefined,
      }),
      errorField: 'amount',
      submit: async (body) => {
        await api.createPayment({ body })
        onSaved?.()
      },
      successMessage: t(`${scope}.saved`),
    })
}
