import { useState } from 'react'
import { compact, createRevealAction, useFormatter, useTranslation, type Action, type AppForm, type Field } from '../..'
import type { BookingValues } from './booking-values'

const FIRST_HOUR = 6
/** Every half hour, from the morning on. */
const TIME_SLOTS = Array.from({ length: 24 }, (_, index) => String((FIRST_HOUR + index) % 24).padStart(2, '0')).flatMap(
  (hour) => [`${hour}:00`, `${hour}:30`],
)

export interface TimeFieldsModel {
  timeFields: Field[]
  /** Reveals `timeFields`. Null once they show. */
  timeAction: Action | null
}

/** The optional pickup and return times. */
export const useTimeFields = ({ values, bindField }: AppForm<BookingValues>): TimeFieldsModel => {
  const { t } = useTranslation()
  const { formatTime } = useFormatter()
  const [isRevealed, setIsRevealed] = useState(false)
  const times = compact([values.pickupTime, values.returnTime])
  if (!isRevealed && times.length > 0) {
    setIsRevealed(true)
  }
  if (!isRevealed) {
    return {
      timeFields: [],
      timeAction: { ...createRevealAction(t('orders.times.add'), () => setIsRevealed(true)), icon: 'time' },
    }
  }

  // The API and the import accept any minute.
  const options = [...new Set([...TIME_SLOTS, ...times])].map((value) => ({ value, label: formatTime(value) }))
  return {
    timeFields: (['pickup', 'return'] as const).map((event) =>
      bindField(`${event}Time`, { type: 'select', label: t(`orders.times.${event}`), options, isOptional: true }),
    ),
    timeAction: null,
  }
}
