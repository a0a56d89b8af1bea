import { Divider } from '@mui/material'
import { useBookingRecords } from '@rentlark/app-core/booking-records'
import { useBooking, useBookingDetail } from '@rentlark/app-core/bookings'
import { useBookingCharges } from '@rentlark/app-core/charges'
import { useBookingHandover } from '@rentlark/app-core/handovers'
import type { BookingDetail } from '@rentlark/contract'
import type { ReactNode } from 'react'
import {
  ActionButton,
  AmountList,
  Columns,
  DetailList,
  Page,
  QueryView,
  RelatedList,
  Section,
  Stepper,
} from '@/components'
import { HistorySection } from '@/components/audit/HistorySection'
import { NoticeList } from '@/components/bookings/NoticeList'
import { PendingChangeSection } from '@/components/bookings/PendingChangeSection'
import { useIsNarrow } from '@/hooks/use-is-narrow'

const BookingView = ({ booking }: { booking: BookingDetail }): ReactNode => {
  const { cancelAction, notices, stepper, rental, contact, price, ...heading } = useBookingDetail(booking)
  const { invoices, deposit, incidents, inspections } = useBookingRecords(booking)
  const handoverLists = useBookingHandover(booking)
  const charges = useBookingCharges(booking)
  const isNarrow = useIsNarrow('md')
  const records = (
    <>
      <RelatedList list={invoices} />
      <RelatedList list={deposit} />
      <RelatedList list={incidents} />
      <RelatedList list={inspections} />
      <HistorySection recordId={booking.id} />
    </>
  )
  const aside = (
    <>
      <Section title={price.title} actions={charges.actions}>
        <AmountList rows={price.rows} />
        {price.billingRows.length > 0 && (
          <>
            <Divider />
            <AmountList rows={price.billingRows} />
          </>
        )}
      </Section>
      <RelatedList list={charges.list} />
      {price.schedule && (
        <Section title={price.schedule.title}>
          <AmountList rows={price.schedule.rows} />
        </Section>
      )}
      {isNarrow && records}
      {cancelAction && <ActionButton action={cancelAction} fullWidth />}
    </>
  )

  return (
    <Page {...heading} backRoute={{ name: 'bookings' }}>
      <NoticeList notices={notices} />
      <Columns aside={aside}>
        {stepper && (
          <Section>
            <Stepper {...stepper} />
          </Section>
        )}
        {booking.pendingChange && <PendingChangeSection booking={booking} change={booking.pendingChange} />}
        {handoverLists.map((list) => (
          <RelatedList key={list.title} list={list} />
        ))}
        <Section title={rental.title} actions={rental.actions}>
          <DetailList rows={rental.rows} />
        </Section>
        <Section title={contact.title} actions={contact.actions}>
          <DetailList rows={contact.rows} />
        </Section>
        {!isNarrow && records}
      </Columns>
    </Page>
  )
}

const Booking = (): ReactNode => (
  <QueryView query={useBooking()}>{(booking) => <BookingView booking={booking} />}</QueryView>
)

export default Booking
