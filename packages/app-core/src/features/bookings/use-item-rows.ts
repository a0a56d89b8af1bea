import { quantitySchema, type Booking, type BookingQuote } from '@rentlark/contract'
import { applyItemRevision, LIMITS, type ItemRevision } from '@rentlark/domain'
import { useEffect, useRef } from 'react'
import { useFieldArray } from 'react-hook-form'
import {
  compact,
  useBusiness,
  useInputParsers,
  useOptionLabels,
  useRuntime,
  useTranslation,
  type AppForm,
  type Field,
} from '../..'
import { parseTerms, type BookingValues } from './booking-values'
import { useBookingPresenter } from './use-booking-presenter'
import { useBookableItemSource, type ItemSelection } from './use-item-choices'
import { useRowWindow, type RowWindow } from './use-row-window'

export interface ItemRowModel {
  key: string
  /** The picker of a booking's only item. Each of several rows shows `name`. */
  itemField: Field | null
  name: string
  /** How many units are free for the dates. */
  availability: { text: string; isShort: boolean } | null
  /** Null in a business of single items. */
  quantityField: Field | null
  priceField: Field | null
  /** Null for the only row. */
  removal: { label: string; removeRow: () => void } | null
}

export interface ItemRowsModel extends RowWindow {
  rows: ItemRowModel[]
  /** Null if only the quantities can change. */
  selection: ItemSelection | null
  reviseItem: (revision: ItemRevision) => void
}

interface ItemRowOptions {
  booking: Booking | null
  /** The booking that a new one is copied from. */
  template?: Booking | null
  freeQuantities: BookingQuote['freeQuantities'] | undefined
  isSelectionFixed?: boolean
  getPriceField?: (index: number) => Field | null
}

const serializeRow = (row: ItemRowModel): string =>
  JSON.stringify(row, (key, value: unknown) => (key === 'control' ? undefined : value))

/** For `memo`, so that typing renders one row of a long order. A row's function depends only on its item. */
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

const useRowAvailability = (
  freeQuantities: BookingQuote['freeQuantities'] = [],
): ((itemId: string, qty: number | undefined) => ItemRowModel['availability']) => {
  const { t } = useTranslation()
  const { formatNumber } = useBusiness().formatter
  return (itemId, qty = 0) => {
    const { availableQuantity, stockQuantity = 1 } = freeQuantities.find((entry) => entry.itemId === itemId) ?? {}
    if (availableQuantity === undefined) {
      return null
    }
    const isShort = qty > availableQuantity
    const text =
      stockQuantity === 1 && qty === 1
        ? t(isShort ? 'orders.rows.notFree' : 'orders.rows.free')
        : t(isShort ? 'orders.rows.shortCount' : 'orders.rows.freeCount', {
            missing: formatNumber(qty - availableQuantity),
            available: formatNumber(availableQuantity),
            stock: formatNumber(stockQuantity),
          })
    return { text, isShort }
  }
}

export const useItemRows = (
  form: AppForm<BookingValues>,
  { booking, template, freeQuantities, isSelectionFixed, getPriceField }: ItemRowOptions,
): ItemRowsModel => {
  const { t } = useTranslation()
  const { business } = useBusiness()
  const { platform } = useRuntime()
  const parsers = useInputParsers()
  const { describeLine } = useBookingPresenter()
  const describeAvailability = useRowAvailability(freeQuantities)
  const { methods, values, bindField } = form
  const { fields, append, remove, replace } = useFieldArray({ control: methods.control, name: 'items' })
  usePriceReset(form, fields)
  // The watched values follow a change of `fields` one render late.
  const items = methods.getValues('items')
  const itemIds = compact(items.map(({ itemId }) => itemId))
  const scope = { start: values.start, end: values.end, ownItemIds: booking?.items.map(({ itemId }) => itemId) ?? [] }
  const source = useBookableItemSource(scope)
  const bookedItems = (booking ?? template)?.items ?? []
  const bookedNames = new Map(bookedItems.map((line) => [line.itemId, describeLine({ ...line, qty: 1 })]))
  const hasPicker = fields.length === 1 && !isSelectionFixed
  const addedNames = useOptionLabels(source, hasPicker ? [] : itemIds.filter((itemId) => !bookedNames.has(itemId)))
  const hasQuantities = business.hasStockedItems || bookedItems.some(({ qty }) => qty > 1)

  const { visibleRows, ...rowWindow } = useRowWindow(
    fields.map(({ id: key }, index) => {
      const { itemId = '', qty: quantityText = '' } = items[index] ?? {}
      const qty = parsers.parseNumber(quantityText)
      const isPinned = !bookedNames.has(itemId) || !quantitySchema.safeParse(qty).success
      return { key, index, itemId, qty, isPinned, name: bookedNames.get(itemId) ?? addedNames.get(itemId) ?? '…' }
    }),
  )

  const toggleItem = (itemId: string): void => {
    const rows = methods.getValues('items')
    const index = rows.findIndex((row) => row.itemId === itemId)
    const newRow = { itemId: index < 0 ? itemId : '', qty: '1', priceOverride: '' }
    if (rows.every((row) => row.itemId === itemId || !row.itemId)) {
      replace([newRow])
    } else if (index >= 0) {
      remove(index)
    } else if (rows.length < LIMITS.bookingItemCount) {
      append(newRow, { shouldFocus: false })
    } else {
      platform.showToast({ tone: 'danger', message: t('validation.too_many', { limit: LIMITS.bookingItemCount }) })
    }
  }

  const reviseItem = (revision: ItemRevision): void => {
    const overrides = new Map(items.map(({ itemId, priceOverride }) => [itemId, priceOverride]))
    replace(
      applyItemRevision(parseTerms(values, parsers).items, revision).map(({ itemId, qty }) => ({
        itemId,
        qty: String(qty || ''),
        priceOverride: overrides.get(itemId) ?? '',
      })),
    )
  }

  return {
    ...rowWindow,
    rows: visibleRows.map(({ key, index, itemId, qty, name }) => ({
      key,
      name,
      itemField: hasPicker ? bindField('items.0.itemId', { type: 'picker', label: t('common.item'), source }) : null,
      availability: describeAvailability(itemId, qty),
      quantityField: hasQuantities
        ? bindField(`items.${index}.qty`, { type: 'integer', label: t('common.quantity') })
        : null,
      priceField: getPriceField?.(index) ?? null,
      removal:
        hasPicker || isSelectionFixed
          ? null
          : { label: t('common.removeNamed', { name }), removeRow: () => toggleItem(itemId) },
    })),
    selection: isSelectionFixed ? null : { title: t('bookings.form.addItem'), scope, itemIds, toggleItem },
    reviseItem,
  }
}
