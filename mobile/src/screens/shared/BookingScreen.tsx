import { useBusiness, useTranslation } from '@rentlark/app-core'
import { useBookingRecords } from '@rentlark/app-core/booking-records'
import { useBooking, useBookingDetail } from '@rentlark/app-core/bookings'
import { useBookingCharges } from '@rentlark/app-core/charges'
import { useBookingHandover } from '@rentlark/app-core/handovers'
import type { BookingDetail } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { Divider } from 'react-native-paper'
import {
  ActionButton,
  AmountList,
  DetailList,
  QueryView,
  RelatedList,
  Screen,
  Section,
  Stepper,
} from '../../components'
import { HistorySection } from '../../components/audit/HistorySection'
import { NoticeList } from '../../components/bookings/NoticeList'
import { PendingChangeSection } from '../../components/bookings/PendingChangeSection'

const BookingView = ({ booking }: { booking: BookingDetail }): ReactNode => {
  const { cancelAction, notices, stepper, rental, contact, price, ...heading } = useBookingDetail(booking)
  const { isManager } = useBusiness()
  const records = useBookingRecords(booking)
  const handoverLists = useBookingHandover(booking)
  const charges = useBookingCharges(booking)
  return (
    <Screen {...heading} subtitle={isManager ? booking.clientName : undefined}>
      {stepper && <Stepper {...stepper} />}
      <NoticeList notices={notices} />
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
      <RelatedList list={records.invoices} />
      <RelatedList list={records.deposit} />
      <RelatedList list={records.incidents} />
      <RelatedList list={records.inspections} />
      <HistorySection recordId={booking.id} />
      {cancelAction && <ActionButton action={cancelAction} />}
    </Screen>
  )
}

export const BookingScreen = (): ReactNode => (
  <QueryView query={useBooking()} title={useTranslation().t('common.booking')}>
    {(booking) => <BookingView booking={booking} />}
  </QueryView>
)
