import type { Item } from '@rentlark/contract'
import { LIMITS } from '@rentlark/domain'
import { useApiQuery, useDownloadAction, useTranslation, type Action, type ListModel } from '../..'

/** Prints a label for each item that the list's filters match. Null while the list is empty. */
export const useLabelSheetAction = ({ query, filterQuery, sort }: ListModel<Item>): Action | null => {
  const { t } = useTranslation()
  const createDownloadAction = useDownloadAction()
  const countQuery = useApiQuery(
    'listItems',
    query.hasNextPage ? { query: { ...filterQuery, limit: 1, includeTotal: true } } : null,
    { isTransient: true },
  )
  const itemCount = countQuery.data?.totalCount ?? query.data?.length ?? 0
  const labelQuery: Record<string, string | undefined> = { ...filterQuery, sort }
  const limit = LIMITS.labelCount

  return itemCount === 0
    ? null
    : createDownloadAction(
        'getItemLabelsPdf',
        { query: labelQuery },
        {
          label: t('pdf.labels.printMany'),
          title: t('pdf.labels.title'),
          icon: 'print',
          disabledReason: itemCount > limit ? t('pdf.labels.limit', { limit }) : null,
        },
      )
}
