import { countRentalDays, type DateRange, type IsoDate } from '@rentlark/domain'
import { useState } from 'react'
import { compact, useBusiness, useNavigation, useTranslation, type Action } from '../..'
import { clampToFreeDays, spanDays, type SelectableRow } from './day-selection'

interface Selection extends DateRange {
  itemId: string
  anchor: IsoDate
  /** The days shown when the selection began, whose bookings still limit it after a move to other dates. */
  anchorDays: SelectableRow['days']
}

/** What is selected, and the ways to finish. */
export interface SelectionPrompt {
  title: string
  hint: string
  actions: Action[]
}

export interface DaySelectionModel {
  prompt: SelectionPrompt | null
  getSelectedRange: (row: SelectableRow) => DateRange | null
  /** A click, a tap or Enter. The first on a row begins a selection, and the second opens the booking form. */
  pressDay: (row: SelectableRow, date: IsoDate) => void
  /** A hover, a drag or a focus move. `anchor` begins a new selection. */
  extendSelection: (row: SelectableRow, date: IsoDate, anchor?: IsoDate) => void
  /** The end of a drag. */
  bookDays: (row: SelectableRow, date: IsoDate, anchor: IsoDate) => void
  /** The end of a hover: only the first chosen day stays selected. */
  collapseSelection: () => void
  clearSelection: () => void
}

/** Selects free days of one item, and opens the booking form or the block form with them. */
export const useDaySelection = (): DaySelectionModel => {
  const { t } = useTranslation()
  const { isManager, formatter } = useBusiness()
  const { navigate } = useNavigation()
  const [selection, setSelection] = useState<Selection | null>(null)

  const clearSelection = (): void => setSelection(null)
  const getAnchor = (row: SelectableRow): IsoDate | undefined =>
    selection?.itemId === row.itemId ? selection.anchor : undefined
  const createSelection = ({ itemId, days }: SelectableRow, date: IsoDate, anchor: IsoDate): Selection => {
    const anchorDays = selection?.itemId === itemId && selection.anchor === anchor ? selection.anchorDays : days
    return { itemId, anchor, anchorDays, ...clampToFreeDays([...anchorDays, ...days], anchor, spanDays(anchor, date)) }
  }
  const openForm = ({ itemId, start, end }: Selection, name: 'newBooking' | 'newItemBlock' = 'newBooking'): void => {
    clearSelection()
    navigate({ name, query: { itemId, start, end } })
  }

  return {
    prompt: selection && {
      title: `${formatter.formatDateRange(selection)} · ${t('common.dayCount', { count: countRentalDays(selection) })}`,
      hint: t('availability.lastDayHint'),
      actions: compact<Action>([
        { label: t('common.cancel'), perform: clearSelection, isAvailableOffline: true },
        isManager && {
          label: t('itemBlocks.addShort'),
          perform: () => openForm(selection, 'newItemBlock'),
          isAvailableOffline: true,
        },
        {
          label: t(isManager ? 'availability.bookDays' : 'availability.requestDays'),
          variant: 'primary',
          perform: () => openForm(selection),
          isAvailableOffline: true,
        },
      ]),
    },
    getSelectedRange: (row) => (selection?.itemId === row.itemId ? selection : null),
    pressDay: (row, date) => {
      const anchor = getAnchor(row)
      if (anchor) {
        openForm(createSelection(row, date, anchor))
      } else if (row.days.some((day) => day.date === date && day.isFree)) {
        setSelection(createSelection(row, date, date))
      }
    },
    extendSelection: (row, date, anchor = getAnchor(row)) => {
      if (anchor) {
        setSelection(createSelection(row, date, anchor))
      }
    },
    bookDays: (row, date, anchor) => openForm(createSelection(row, date, anchor)),
    collapseSelection: () =>
      setSelection((current) => current && { ...current, ...spanDays(current.anchor, current.anchor) }),
    clearSelection,
  }
}
