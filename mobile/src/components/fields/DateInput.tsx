import { useBusiness, useFormatter } from '@rentlark/app-core'
import { formatIsoDate, getEarlierDate, getLaterDate, parseIsoDate, type IsoDate } from '@rentlark/domain'
import { useState, type ReactNode } from 'react'
import { Keyboard } from 'react-native'
import { useDependencies, type DatePickerProps } from '../../context/dependencies-context'
import { PickerButton, type ControlProps } from './FieldFrame'

/** The width at which a date stays on one line. */
export const MIN_DATE_INPUT_WIDTH = 150

interface DateControlProps extends Omit<ControlProps<Date | null>, 'value'> {
  text: string
  picker: Pick<DatePickerProps, 'mode' | 'initialValue' | 'minimumDate' | 'maximumDate'>
}

const DateControl = ({ picker, onChange, ...buttonProps }: DateControlProps): ReactNode => {
  const { DatePicker } = useDependencies()
  const [isOpen, setIsOpen] = useState(false)
  const openPicker = (): void => {
    Keyboard.dismiss()
    setIsOpen(true)
  }
  const confirmDate = (date: Date): void => {
    setIsOpen(false)
    onChange(date)
  }
  return (
    <>
      <PickerButton
        {...buttonProps}
        icon="calendar-blank-outline"
        onPress={openPicker}
        onClear={() => onChange(null)}
      />
      {isOpen && (
        <DatePicker {...picker} title={buttonProps.label} onConfirm={confirmDate} onDismiss={() => setIsOpen(false)} />
      )}
    </>
  )
}

export const DateInput = ({
  value,
  minDate,
  maxDate,
  onChange,
  ...props
}: ControlProps<IsoDate> & { minDate?: IsoDate; maxDate?: IsoDate }): ReactNode => {
  const { business, formatter } = useBusiness()
  const preferredDate = value || business.today
  const initialDate = getLaterDate(getEarlierDate(preferredDate, maxDate || preferredDate), minDate ?? '')
  return (
    <DateControl
      {...props}
      text={value && formatter.formatDate(value)}
      picker={{
        mode: 'date',
        initialValue: parseIsoDate(initialDate),
        minimumDate: minDate ? parseIsoDate(minDate) : undefined,
        maximumDate: maxDate ? parseIsoDate(maxDate) : undefined,
      }}
      onChange={(date) => onChange(date ? formatIsoDate(date) : '')}
    />
  )
}

/** `value` is in epoch milliseconds. */
export const DateTimeInput = ({ value, onChange, ...props }: ControlProps<number | null>): ReactNode => {
  const { formatDateTime } = useFormatter()
  return (
    <DateControl
      {...props}
      text={value === null ? '' : formatDateTime(value)}
      picker={{ mode: 'datetime', initialValue: new Date(value ?? Date.now()) }}
      onChange={(date) => onChange(date && date.getTime())}
    />
  )
}
