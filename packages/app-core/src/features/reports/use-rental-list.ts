import type { Rental } from '@rentlark/contract'
import { createClientColumn, useApiQuery, useList } from '../..'
import { useBookingPresenter } from '../bookings/use-booking-presenter'
import type { FigureListModel } from './report-models'
import { useFigureFilters } from './use-figure-filters'
import { useReportLabels } from './use-report-labels'

export const useRentalList = (): FigureListModel<Rental> => {
  const { t, formatNumber, formatDateRange } = useReportLabels()
  const { describeLine } = useBookingPresenter()
  const filters = useFigureFilters()
  const describeDays = ({ firstDay, lastDay }: Rental): string => formatDateRange({ start: firstDay, end: lastDay })

  const list = useList('listRentals', {
    title: t('reports.rentals.title'),
    icon: 'bookings',
    emptyHint: t('reports.rentals.emptyHint'),
    actions: [],
    filters,
    columns: [
      {
        key: 'booking',
        label: t('common.booking'),
        getCell: ({ bookingId, bookingNumber }) => ({
          text: `#${bookingNumber}`,
          route: { name: 'booking', bookingId },
        }),
      },
      {
        key: 'item',
        label: t('common.item'),
        getCell: ({ itemId, name, qty, identifier }) => ({
          text: describeLine({ name, qty }),
          secondaryText: identifier,
          route: { name: 'item', itemId },
        }),
      },
      createClientColumn(t),
      { key: 'dates', label: t('common.dates'), getCell: (rental) => ({ text: describeDays(rental) }) },
      {
        key: 'rentedDays',
        label: t('reports.columns.rentedDays'),
        isNumeric: true,
        getCell: ({ rentedDays }) => ({ text: formatNumber(rentedDays) }),
      },
    ],
    getSummary: (rental) => ({
      key: rental.id,
      title: describeLine(rental),
      lines: [rental.clientName, `#${rental.bookingNumber} · ${describeDays(rental)}`],
      trailingText: t('common.dayCount', { count: rental.rentedDays }),
      route: { name: 'booking', bookingId: rental.bookingId },
    }),
  })
  const query = list.filterQuery
  const totals = useApiQuery('sumRentals', { query }, { isTransient: Boolean(query.search) }).data
  return { ...list, totalText: totals && t('reports.rentals.total', { days: formatNumber(totals.rentedDays) }) }
}
