import { dateSchema } from '@rentlark/contract'
import { addDays, type DateRange } from '@rentlark/domain'
import { useEffect, useEffectEvent, useRef } from 'react'

/** Keeps a form's `end` one day after `start` until the user chooses an end. A `setEnd` of null disables this. */
export const useDefaultEnd = ({ start, end }: DateRange, setEnd: ((end: string) => void) | null): void => {
  const defaultEnd = useRef(end)
  const followStart = useEffectEvent((date: string) => {
    if (setEnd && dateSchema.safeParse(date).success && end === defaultEnd.current) {
      defaultEnd.current = addDays(date, 1)
      setEnd(defaultEnd.current)
    }
  })
  useEffect(() => followStart(start), [start])
}
