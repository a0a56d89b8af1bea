import type { Item, ItemBlock } from '@rentlark/contract'
import { countRentalDays, LIMITS } from '@rentlark/domain'
import { compact, useApiQuery, useBusiness, useTranslation, type RelatedListModel, type RelatedRecord } from '../..'
import { useBlockActions } from './use-block-actions'

/** An item's current and upcoming blocks. The section is hidden from a client, and for a deleted item. */
export const useItemBlocks = ({ id: itemId, stockQuantity, archivedAt }: Item): RelatedListModel => {
  const { t } = useTranslation()
  const { business, isManager, formatter } = useBusiness()
  const listActions = useBlockActions()
  const isVisible = isManager && archivedAt === null
  const query = useApiQuery(
    'listItemBlocks',
    isVisible ? { query: { itemId, from: business.today, limit: LIMITS.pageSize } } : null,
  )
  const title = t('itemBlocks.title')

  const getSummary = (block: ItemBlock): RelatedRecord => ({
    key: block.id,
    title: t(`itemBlocks.kinds.${block.kind}`),
    lines: compact([
      `${formatter.formatDateRange(block)} · ${t('common.dayCount', { count: countRentalDays(block) })}`,
      block.note,
    ]),
    trailingText: stockQuantity > 1 ? `${formatter.formatNumber(block.qty)}×` : undefined,
    route: { name: 'editItemBlock', blockId: block.id },
    menuActions: listActions(block),
  })

  return isVisible
    ? {
        title,
        emptyHint: t('itemBlocks.emptyHint'),
        actions: [{ label: t('itemBlocks.add'), icon: 'block', route: { name: 'newItemBlock', query: { itemId } } }],
        query: { ...query, data: query.data?.data.map(getSummary) },
      }
    : { title, query: { ...query, data: [] } }
}
