import type { BookingItem, BookingQuote } from '@rentlark/contract'
import { LIMITS } from '@rentlark/domain'
import { useEffect, useRef } from 'react'
import { useFieldArray } from 'react-hook-form'
import {
  useCachedOption,
  useFormatter,
  useInputParsers,
  useTranslation,
  type Action,
  type AppForm,
  type Field,
} from '../..'
import { useItemSource } from '../items'
import type { BookingValues } from './booking-values'
import { useBookingPresenter } from './use-booking-presenter'

export interface ItemRowModel {
  key: string
  /** Null for a row that shows `name` in place of a picker. */
  itemField: Field | null
  name: string
  /** How many units are free for the dates. */
  availability: { text: string; isShort: boolean } | null
  quantityField: Field
  priceField: Field | null
  /** Null for the only row. */
  removal: { label: string; removeRow: () => void } | null
}

export interface ItemRowsModel {
  rows: ItemRowModel[]
  addAction: Action
}

interface ItemRowSources {
  /** The items that the form started with, whose names are known. */
  bookedItems: BookingItem[] | undefined
  freeQuantities: BookingQuote['freeQuantities'] | undefined
  getPriceField: (index: number) => Field | null
}

const serializeRow = (row: ItemRowModel): string =>
  JSON.stringify(row, (key, value: unknown) => (key === 'control' ? undefined : value))

/** For `memo`, so that typing renders one row of a long order. A row's functions depend only on its field names. */
export const areItemRowsEqual = (previous: { row: ItemRowModel }, next: { row: ItemRowModel }): boolean =>
  serializeRow(previous.row) === serializeRow(next.row)

/** Clears a row's agreed price when the row gets another item. */
const usePriceReset = ({ methods, values }: AppForm<BookingValues>, rows: { id: string }[]): void => {
  const itemIdsByRow = useRef(new Map<string, string>())
  useEffect(() => {
    rows.forEach(({ id }, index) => {
      const { itemId = '', priceOverride } = methods.getValues('items')[index] ?? {}
      const previousItemId = itemIdsByRow.current.get(id)
      itemIdsByRow.current.set(id, itemId)
      if (priceOverride && previousItemId && previousItemId !== itemId) {
        methods.setValue(`items.${index}.priceOverride`, '', { shouldDirty: true })
      }
    })
  }, [methods, rows, values])
}

export const useItemRows = (
  form: AppForm<BookingValues>,
  { bookedItems = [], freeQuantities = [], getPriceField }: ItemRowSources,
): ItemRowsModel => {
  const { t } = useTranslation()
  const { formatNumber } = useFormatter()
  const { parseNumber } = useInputParsers()
  const { describeLine } = useBookingPresenter()
  const source = useItemSource()
  const getCachedOption = useCachedOption(source)
  const { methods, values, bindField } = form
  const { fields, append, remove } = useFieldArray({ control: methods.control, name: 'items' })
  usePriceReset(form, fields)
  const hasSeveralRows = fields.length > 1
  const bookedNames = new Map(bookedItems.map((line) => [line.itemId, describeLine({ ...line, qty: 1 })]))
  const freeQuantitiesById = new Map(freeQuantities.map((entry) => [entry.itemId, entry]))
  const itemIds = values.items.map(({ itemId }) => itemId)
  const quantityLabel = t('common.quantity')

  const describeAvailability = (itemId: string, qty: string): ItemRowModel['availability'] => {
    const { availableQuantity, stockQuantity = 1 } = freeQuantitiesById.get(itemId) ?? {}
    if (availableQuantity === undefined) {
      return null
    }
    const missingQuantity = (parseNumber(qty) ?? 0) - availableQuantity
    const isShort = missingQuantity > 0
    const text =
      stockQuantity === 1 && parseNumber(qty) === 1
        ? t(isShort ? 'orders.rows.notFree' : 'orders.rows.free')
        : t(isShort ? 'orders.rows.shortCount' : 'orders.rows.freeCount', {
            missing: formatNumber(missingQuantity),
            available: formatNumber(availableQuantity),
            stock: formatNumber(stockQuantity),
          })
    return { text, isShort }
  }

  const createRow = ({ id: key }: { id: string }, index: number): ItemRowModel => {
    const { itemId = '', qty = '' } = values.items[index] ?? {}
    // A picker loads its item, so only the last row and those that need correcting have one.
    const isSettled = index < fields.length - 1 && itemIds.indexOf(itemId) === index
    const itemName = isSettled ? (bookedNames.get(itemId) ?? getCachedOption(itemId)?.label) : undefined
    const name =
      itemName ?? (hasSeveralRows ? t('bookings.form.numberedItem', { number: index + 1 }) : t('common.item'))
    return {
      key,
      name,
      itemField: itemName ? null : bindField(`items.${index}.itemId`, { type: 'picker', label: name, source }),
      availability: describeAvailability(itemId, qty),
      quantityField: bindField(`items.${index}.qty`, { type: 'integer', label: quantityLabel }),
      priceField: getPriceField(index),
      removal: hasSeveralRows ? { label: t('common.removeNamed', { name }), removeRow: () => remove(index) } : null,
    }
  }

  return {
    rows: fields.map(createRow),
    addAction: {
      label: t('bookings.form.addItem'),
      icon: 'add',
      disabledReason:
        fields.length < LIMITS.bookingItemCount ? null : t('validation.too_many', { limit: LIMITS.bookingItemCount }),
      perform: () => append({ itemId: '', qty: '1', priceOverride: '' }),
      isAvailableOffline: true,
    },
  }
}
