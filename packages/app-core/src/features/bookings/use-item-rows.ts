import { LIMITS } from '@rentlark/domain'
import { useFieldArray } from 'react-hook-form'
import { useTranslation, type Action, type AppForm, type Field } from '../..'
import { useItemSource } from '../items'
import type { BookingValues } from './booking-values'

export interface ItemRowModel {
  key: string
  itemField: Field
  quantityField: Field
  /** Null for the only row. */
  removal: { label: string; removeRow: () => void } | null
}

export interface ItemRowsModel {
  rows: ItemRowModel[]
  addAction: Action
}

export const useItemRows = ({ methods, bindField }: AppForm<BookingValues>): ItemRowsModel => {
  const { t } = useTranslation()
  const source = useItemSource()
  const { fields, append, remove } = useFieldArray({ control: methods.control, name: 'items' })
  const hasSeveralRows = fields.length > 1

  return {
    rows: fields.map(({ id }, index) => {
      const label = hasSeveralRows ? t('bookings.form.numberedItem', { number: index + 1 }) : t('common.item')
      return {
        key: id,
        itemField: bindField(`items.${index}.itemId`, { type: 'picker', label, source }),
        quantityField: bindField(`items.${index}.qty`, { type: 'integer', label: t('common.quantity') }),
        removal: hasSeveralRows
          ? { label: t('common.removeNamed', { name: label }), removeRow: () => remove(index) }
          : null,
      }
    }),
    addAction: {
      label: t('bookings.form.addItem'),
      icon: 'add',
      disabledReason:
        fields.length < LIMITS.bookingItemCount ? null : t('validation.too_many', { limit: LIMITS.bookingItemCount }),
      perform: () => append({ itemId: '', qty: '1' }),
      isAvailableOffline: true,
    },
  }
}
