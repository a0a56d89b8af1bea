import { dateSchema, type Booking } from '@rentlark/contract'
import { isStartFixed } from '@rentlark/domain'
import { useBusiness, useTranslation, type AppForm, type Field } from '../..'
import type { BookingValues } from './booking-values'
import type { ConflictFixes } from './use-conflict-notices'

/** The start and end fields, as far as the status of `booking` lets them change. */
export const useDateFields = (
  { values, methods, bindField }: AppForm<BookingValues>,
  booking: Booking | null,
): { dateFields: Field[] } & Pick<ConflictFixes, 'moveDates'> => {
  const { t } = useTranslation()
  const { business, isManager } = useBusiness()
  if (booking?.status === 'cancelled') {
    return { dateFields: [] }
  }
  const hasFixedStart = booking !== null && isStartFixed(booking)

  const moveDates: ConflictFixes['moveDates'] = ({ start, end }) => ({
    perform: () => {
      methods.setValue('start', start, { shouldDirty: true })
      methods.setValue('end', end, { shouldDirty: true })
    },
  })

  return {
    dateFields: [
      bindField('start', {
        type: 'date',
        label: t('bookings.start'),
        ...(hasFixedStart
          ? { isDisabled: true, hint: t('errors.reasons.start_fixed') }
          : { minDate: isManager ? undefined : business.today }),
      }),
      bindField('end', {
        type: 'date',
        label: t('bookings.end'),
        minDate: dateSchema.safeParse(values.start).data,
        ...(booking?.status === 'completed' && { maxDate: booking.end, hint: t('bookings.form.shortenOnly') }),
      }),
    ],
    moveDates: hasFixedStart ? undefined : moveDates,
  }
}
