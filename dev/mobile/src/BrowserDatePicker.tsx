import { formatIsoDate } from '@rentlark/domain'
import { DatePickerSheet, type DatePickerProps } from '@rentlark/mobile/app'
import { useRef, type ReactNode } from 'react'

const INPUT_STYLE = { alignSelf: 'stretch', padding: 12, fontSize: 16 }

export const BrowserDatePicker = ({
  mode,
  title,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DatePickerProps): ReactNode => {
  const inputRef = useRef<HTMLInputElement>(null)
  const hasTime = mode === 'datetime'
  const formatValue = (date: Date | undefined): string | undefined =>
    date && formatIsoDate(date) + (hasTime ? `T${date.toTimeString().slice(0, 5)}` : '')

  const confirmValue = (): void => {
    if (inputRef.current?.reportValidity()) {
      // With a time and no offset, the text is read in the browser's time zone.
      onConfirm(new Date(inputRef.current.value + (hasTime ? '' : 'T00:00')))
    }
  }

  return (
    <DatePickerSheet title={title} onDone={confirmValue} onDismiss={onDismiss}>
      <input
        ref={inputRef}
        type={hasTime ? 'datetime-local' : 'date'}
        aria-label={title}
        required
        defaultValue={formatValue(initialValue)}
        min={formatValue(minimumDate)}
        max={formatValue(maximumDate)}
        style={INPUT_STYLE}
      />
    </DatePickerSheet>
  )
}
