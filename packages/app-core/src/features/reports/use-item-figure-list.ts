import type { ItemFigures } from '@rentlark/contract'
import { compact, useDownloadAction, useList, useNavigation, type ListModel } from '../..'
import { getRentalsRoute, getRevenueRoute } from './report-routes'
import { useFigureFilters } from './use-figure-filters'
import { useReportLabels } from './use-report-labels'

export const useItemFigureList = (): ListModel<ItemFigures> => {
  const { t, formatAmount, formatNumber, formatUtilization, createAmountCell, createCountCell } = useReportLabels()
  const createDownloadAction = useDownloadAction()
  const filters = useFigureFilters()
  const { query: range } = useNavigation()

  const list = useList('listItemFigures', {
    title: t('reports.itemFigures.title'),
    icon: 'items',
    emptyHint: t('reports.itemFigures.emptyHint'),
    actions: [],
    filters: [
      ...filters.filter(({ name }) => name !== 'itemId'),
      { name: 'idle', type: 'flag', label: t('reports.itemFigures.idleOnly') },
    ],
    defaultSort: '-netAmount',
    columns: [
      {
        key: 'name',
        label: t('common.item'),
        isSortable: true,
        getCell: ({ itemId, name, identifier }) => ({
          text: name,
          secondaryText: identifier,
          route: { name: 'item', itemId },
        }),
      },
      {
        key: 'category',
        label: t('reports.columns.category'),
        getCell: ({ category }) => ({ text: category }),
      },
      {
        key: 'rentedDays',
        label: t('reports.columns.rentedDays'),
        isSortable: true,
        isNumeric: true,
        getCell: ({ itemId, rentedDays, availableDays }) => ({
          ...createCountCell(rentedDays, getRentalsRoute(range, { itemId })),
          secondaryText: t('reports.itemFigures.outOf', { days: formatNumber(availableDays) }),
        }),
      },
      {
        key: 'utilization',
        label: t('reports.columns.utilization'),
        isSortable: true,
        isNumeric: true,
        getCell: (figures) => ({ text: formatUtilization(figures) }),
      },
      {
        key: 'netAmount',
        label: t('reports.columns.revenue'),
        isSortable: true,
        isNumeric: true,
        getCell: ({ itemId, netAmount }) => createAmountCell(netAmount, getRevenueRoute(range, { itemId })),
      },
    ],
    getSummary: (figures) => ({
      key: figures.itemId,
      title: figures.name,
      lines: compact([
        compact([figures.identifier, figures.category]).join(' · '),
        figures.availableDays > 0 &&
          t('reports.itemFigures.usage', {
            rented: formatNumber(figures.rentedDays),
            available: formatNumber(figures.availableDays),
            percent: formatUtilization(figures),
          }),
      ]),
      trailingText: formatAmount(figures.netAmount),
      route: { name: 'item', itemId: figures.itemId },
    }),
    getRowActions: ({ itemId }) => [
      { label: t('reports.revenueLines.title'), icon: 'invoices', route: getRevenueRoute(range, { itemId }) },
      { label: t('reports.rentals.title'), icon: 'bookings', route: getRentalsRoute(range, { itemId }) },
    ],
  })
  const query: Record<string, string | undefined> = { ...list.filterQuery, sort: list.sort }

  return {
    ...list,
    actions: list.query.data?.length
      ? [createDownloadAction('exportItemFigures', { query }, { label: t('reports.export') })]
      : [],
  }
}
