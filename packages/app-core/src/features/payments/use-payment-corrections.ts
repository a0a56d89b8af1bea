import { reasonBodySchema, refundInputSchema, type Invoice, type Payment } from '@rentlark/contract'
import { calculateRefundableAmount, getDefaultRefundMethod, isRecordedPayment, TENDER_METHODS } from '@rentlark/domain'
import { defineForm, useApi, useBusiness, useTranslation, type Action } from '../..'

/** Each function returns null where its action does not apply, and always for a client. */
export interface PaymentCorrections {
  getRefundAction: (payment: Payment, invoice: Invoice) => Action | null
  getReverseAction: (payment: Payment) => Action | null
}

export const usePaymentCorrections = (): PaymentCorrections => {
  const { t } = useTranslation()
  const { business, isManager, formatter } = useBusiness()
  const { formatAmount, formatDate } = formatter
  const api = useApi()

  const getRefundAction: PaymentCorrections['getRefundAction'] = (payment, invoice) => {
    const refundableAmount = calculateRefundableAmount(invoice, payment)
    if (!isManager || refundableAmount === 0) {
      return null
    }
    const methods = TENDER_METHODS.filter(
      (method) => method !== 'card' || (payment.method === 'card' && business.hasCardPayments),
    )
    return {
      label: t('refunds.refund'),
      icon: 'refund',
      form: defineForm({
        title: t('refunds.formTitle'),
        description: t('refunds.formDescription', {
          amount: formatAmount(payment.amount),
          date: formatDate(payment.paymentDate),
          method: t(`payments.methods.${payment.method}`),
          clientName: payment.clientName,
        }),
        submitLabel: t('refunds.refund'),
        schema: refundInputSchema,
        initialValues: {
          amount: formatter.formatAmountInput(refundableAmount),
          method: methods.find((method) => method === getDefaultRefundMethod(payment)) ?? 'transfer',
          reference: '',
        },
        fields: ({ method }) => ({
          amount: { type: 'amount', label: t('common.amount') },
          method: {
            type: 'choice',
            label: t('payments.method'),
            hint: t(method === 'card' ? 'refunds.cardHint' : 'refunds.manualHint'),
            options: methods.map((value) => ({ value, label: t(`payments.methods.${value}`) })),
          },
          reference: {
            type: 'text',
            label: t('payments.reference'),
            hint: t('refunds.referenceHint'),
            isOptional: true,
          },
        }),
        toInput: (values, { parseAmount }) => ({
          ...values,
          paymentId: payment.id,
          amount: parseAmount(values.amount),
        }),
        errorField: 'amount',
        submit: (body) => api.createRefund({ body }),
        successMessage: t('refunds.saved'),
      }),
    }
  }

  const getReverseAction: PaymentCorrections['getReverseAction'] = (payment) => {
    const { id: paymentId, method, invoiceNumber, refunded } = payment
    if (!isManager || !isRecordedPayment(payment)) {
      return null
    }
    return {
      label: t('payments.reverse.title'),
      icon: 'cancel',
      variant: 'destructive',
      disabledReason: refunded > 0 ? t('errors.reasons.payment_refunded') : null,
      form: defineForm({
        title: t('payments.reverse.title'),
        description: t(method === 'deposit' ? 'payments.reverse.depositDescription' : 'payments.reverse.description', {
          amount: formatAmount(payment.amount),
          invoiceNumber,
        }),
        submitLabel: t('payments.reverse.submit'),
        schema: reasonBodySchema,
        initialValues: { reason: '' },
        fields: {
          reason: { type: 'multiline', label: t('common.reason'), hint: t('refunds.referenceHint'), rowCount: 2 },
        },
        submit: (body) => api.reversePayment({ paymentId, body }),
        successMessage: t('payments.headlines.reversed'),
      }),
    }
  }

  return { getRefundAction, getReverseAction }
}
