import type { BookingReport } from '@rentlark/contract'
import type { Translate } from '@rentlark/lang'
import { compact, createClientColumn, type Cell, type DetailRow, type ListColumn } from '../..'

// What the lists and details of incidents and inspections share.

/** The record whose reports a section lists. */
export type ReportParent = Partial<Record<'bookingId' | 'clientId' | 'itemId', string>>

/** The booking, the item and, for a manager, the client. */
export const listReportColumns = (t: Translate, isManager: boolean): ListColumn<BookingReport>[] =>
  compact<ListColumn<BookingReport>>([
    {
      key: 'booking',
      label: t('common.booking'),
      getCell: ({ bookingId, bookingNumber }) => ({ text: `#${bookingNumber}`, route: { name: 'booking', bookingId } }),
    },
    {
      key: 'item',
      label: t('common.item'),
      getCell: ({ itemId, itemName }): Cell => ({
        text: itemName ?? t('incidents.wholeBooking'),
        route: itemId ? { name: 'item', itemId } : undefined,
      }),
    },
    isManager && createClientColumn(t),
  ])

export const listReportRows = (t: Translate, isManager: boolean, report: BookingReport): DetailRow[] => [
  ...listReportColumns(t, isManager).map(({ label, getCell }) => ({ label, ...getCell(report) })),
  { label: t('incidents.reportedBy'), text: report.reporterName },
]

/** Names the booking, item and client of `report` in one line, omitting what `parent` already implies. */
export const describeReportSubject = (report: BookingReport, isManager: boolean, parent: ReportParent): string =>
  compact([
    !parent.bookingId && `#${report.bookingNumber}`,
    !parent.itemId && report.itemName,
    isManager && !parent.bookingId && !parent.clientId && report.clientName,
  ]).join(' · ')
