import { useState } from 'react'
import { useTranslation, type Action } from '../..'

const FOLDED_ITEM_COUNT = 6
const MIN_HIDDEN_COUNT = 3

/** Limits the items that a long order shows, until the user asks for all of them with the one of `actions`. */
export const useItemFolding = (itemCount: number): { maxItemCount: number; actions: Action[] } => {
  const { t } = useTranslation()
  const [isExpanded, setIsExpanded] = useState(false)
  if (isExpanded || itemCount < FOLDED_ITEM_COUNT + MIN_HIDDEN_COUNT) {
    return { maxItemCount: itemCount, actions: [] }
  }
  const label = t('orders.rows.showAll', { count: itemCount })
  return {
    maxItemCount: FOLDED_ITEM_COUNT,
    actions: [{ label, perform: () => setIsExpanded(true), isAvailableOffline: true }],
  }
}
