import { useState } from 'react'
import { useTranslation, type Action } from '../..'

const PAGE_SIZE = 20

export interface RowWindow {
  /** Null for a short order. `resultText` says how many rows are shown. */
  search: { text: string; setText: (text: string) => void; resultText: string } | null
  showMoreAction: Action | null
}

/** Limits a long order to the first rows that match a search, because mounting hundreds of inputs is slow. */
export const useRowWindow = <Row extends { name: string; isPinned: boolean }>(
  rows: Row[],
): RowWindow & { visibleRows: Row[] } => {
  const { t } = useTranslation()
  const [text, setText] = useState('')
  const [limit, setLimit] = useState(PAGE_SIZE)
  const isLong = rows.length > PAGE_SIZE
  const searchTerm = isLong ? text.trim().toLowerCase() : ''
  const matches = rows.filter(({ name }) => name.toLowerCase().includes(searchTerm))
  const firstMatches = new Set(matches.slice(0, limit))
  const visibleRows = rows.filter((row) => row.isPinned || firstMatches.has(row))

  const startSearch = (nextText: string): void => {
    setText(nextText)
    setLimit(PAGE_SIZE)
  }
  const resultText = t('orders.rows.shownCount', { shown: visibleRows.length, total: rows.length })

  return {
    visibleRows,
    search: isLong ? { text, setText: startSearch, resultText } : null,
    showMoreAction: matches.slice(limit).some(({ isPinned }) => !isPinned)
      ? { label: t('common.showMore'), perform: () => setLimit(limit + PAGE_SIZE), isAvailableOffline: true }
      : null,
  }
}
