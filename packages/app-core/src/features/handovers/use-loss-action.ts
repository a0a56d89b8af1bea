import { incidentInputSchema } from '@rentlark/contract'
import { useState } from 'react'
import { defineForm, useApi, useTranslation, type Action } from '../..'
import { useBookingPresenter } from '../bookings'
import type { HandoverState } from './use-handover'

const MAX_NAME_LENGTH = 120

/** Records units that did not come back, with their charge and the lower stock. Null for a booking of single items. */
export const useLossAction = ({ id: bookingId, items }: HandoverState['booking']): Action | null => {
  const { t } = useTranslation()
  const { describeLine } = useBookingPresenter()
  const api = useApi()
  // A constant time lets a repeated submit keep its idempotency key.
  const [occurredAt] = useState(Date.now)
  const lines = items.filter(({ qty }) => qty > 1)
  if (!lines[0]) {
    return null
  }

  const form = defineForm({
    title: t('handovers.loss.title'),
    schema: incidentInputSchema,
    initialValues: {
      itemId: lines.length === 1 ? lines[0].itemId : '',
      loss: { qty: '', reducesStock: true },
      charge: { amount: '' },
    },
    fields: {
      itemId: {
        type: 'select',
        label: t('common.item'),
        options: lines.map((line) => ({ value: line.itemId, label: describeLine(line) })),
      },
      'loss.qty': { type: 'integer', label: t('common.quantity') },
      'charge.amount': { type: 'amount', label: t('handovers.loss.unitPrice'), isOptional: true },
      'loss.reducesStock': {
        type: 'checkbox',
        label: t('handovers.loss.reducesStock'),
        hint: t('handovers.loss.reducesStockHint'),
      },
    },
    toInput: ({ itemId, loss, charge }, { parseAmount, parseNumber }) => {
      const qty = parseNumber(loss.qty)
      const unitPrice = parseAmount(charge.amount) ?? 0
      const name = lines.find((line) => line.itemId === itemId)?.name.slice(0, MAX_NAME_LENGTH) ?? ''
      const label = t('handovers.loss.label', { qty: qty ?? 0, name })
      return {
        bookingId,
        itemId,
        type: 'damage' as const,
        occurredAt,
        description: label,
        loss: { ...loss, qty },
        // An invalid `qty` has its own message, and must not add one to the price.
        charge: unitPrice === 0 ? undefined : { label, amount: unitPrice * Math.ceil(qty || 1) },
      }
    },
    submit: (body) => api.createIncident({ body }),
    successMessage: t('common.saved'),
  })
  return { label: form.title, icon: 'items', form }
}
