import type { IsoDate } from '@rentlark/domain'
import type { Language } from '@rentlark/lang'
import { eq } from 'drizzle-orm'
import { buildTextSection, getPageSize, renderPdf, type PdfFile } from '.'
import type { BusinessContext } from '../context'
import { getSingleRow } from '../errors'
import { memberships } from '../models/memberships.model'
import type { BookingRecord } from '../services/bookings.service'
import { listDetails, loadLogo, loadWording } from './business-content'

const CHECKBOX = { isCheckbox: true } as const

/** The list travels with the goods, so it shows neither prices nor internal notes. */
export const renderPackingList = async (
  context: BusinessContext,
  booking: BookingRecord,
  language: Language,
): Promise<PdfFile> => {
  const { db, business, now } = context
  const { t, formatter } = await loadWording(context, language)
  const { formatNumber } = formatter
  const client = getSingleRow(await db.select().from(memberships).where(eq(memberships.id, booking.clientId)))
  const title = `${t('pdf.packingList.title')} #${booking.number}`
  const formatAppointment = (date: IsoDate, time: string | null): string =>
    [formatter.formatDate(date), time && formatter.formatTime(time)].filter(Boolean).join(t('common.separators.clause'))

  return renderPdf(context, {
    title,
    language,
    pageSize: getPageSize(business.currency),
    createdAt: now,
    footer: `${business.name} · ${title}`,
    watermark: booking.status === 'cancelled' ? t('bookings.statuses.cancelled') : undefined,
    blocks: [
      {
        type: 'header',
        title: t('pdf.packingList.title'),
        businessName: business.name,
        logo: await loadLogo(context, business.logoKey),
        details: listDetails(
          [t('common.booking'), `#${booking.number}`],
          [t('common.status'), t(`bookings.statuses.${booking.status}`)],
          [t('pdf.packingList.pickup'), formatAppointment(booking.start, booking.pickupTime)],
          [t('pdf.packingList.return'), formatAppointment(booking.end, booking.returnTime)],
        ),
      },
      {
        type: 'parties',
        parties: [
          { label: t('invoices.seller'), name: business.name, lines: [business.address, business.phone] },
          { label: t('common.client'), name: client.name, lines: [client.address, client.phone] },
        ],
      },
      ...buildTextSection(t('common.notes'), booking.notes),
      {
        type: 'table',
        columns: [
          { heading: t('pdf.quantity'), align: 'right' },
          { heading: t('common.item'), isFlexible: true },
          { heading: t('pdf.packingList.packed') },
          { heading: t('pdf.packingList.returned') },
        ],
        rows: booking.items.map(({ qty, name, identifier }) => [
          formatNumber(qty),
          { text: name, secondaryText: identifier },
          CHECKBOX,
          CHECKBOX,
        ]),
      },
      {
        type: 'totals',
        rows: [
          {
            label: t('pdf.packingList.unitCount'),
            value: formatNumber(booking.items.reduce((count, { qty }) => count + qty, 0)),
            isTotal: true,
          },
        ],
      },
      ...buildTextSection(
        t('navigation.services'),
        booking.services.map(({ name, qty }) => t('bookings.quantityOf', { name, qty: formatNumber(qty) })).join('\n'),
      ),
    ],
  })
}
