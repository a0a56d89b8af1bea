import type { Invoice } from '@rentlark/contract'
import { useState } from 'react'
import { compact, useBusiness, useCopyAction, useTranslation, type Action } from '../..'
import { usePaymentForm } from './use-payment-form'

/** A value that the client types into their bank's app. */
export interface TransferDetail {
  label: string
  text: string
  copyAction: Action
}

export interface TransferInstructions {
  description: string
  details: TransferDetail[]
}

export interface TransferPayment {
  /** Null until `showInstructions` is called. */
  instructions: TransferInstructions | null
  showInstructions: () => void
  /** The buttons below the instructions. */
  actions: Action[]
}

export const useTransferPayment = (invoice: Invoice): TransferPayment => {
  const { t } = useTranslation()
  const createCopyAction = useCopyAction()
  const { name: businessName, transferInstructions } = useBusiness().business
  const [isOpen, setIsOpen] = useState(false)
  const definePaymentForm = usePaymentForm()
  const form = definePaymentForm(invoice, () => setIsOpen(false))

  const createDetail = (label: string, text: string): TransferDetail => ({
    label,
    text,
    copyAction: createCopyAction(t('common.copy'), text),
  })

  const instructions = {
    description: t(transferInstructions ? 'payments.transfer.description' : 'payments.transfer.noDetails', {
      businessName,
    }),
    details: compact([
      transferInstructions && createDetail(t('payments.transfer.bankDetails'), transferInstructions),
      invoice.number && createDetail(t('payments.transfer.reference'), invoice.number),
    ]),
  }

  return {
    instructions: isOpen ? instructions : null,
    showInstructions: () => setIsOpen(true),
    actions: [
      { label: t('payments.transfer.markPaid'), variant: 'primary', form },
      { label: t('payments.transfer.hide'), perform: () => setIsOpen(false), isAvailableOffline: true },
    ],
  }
}
