import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { useTranslation } from '@rentlark/app-core'
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react'
import { Platform } from 'react-native'
import { DatePickerSheet } from '../components/DatePickerSheet'
import { usePalette } from '../config/theme'
import type { DatePickerProps } from '../context/dependencies-context'

/** Android has separate dialogs for the date and the time. */
const AndroidDatePicker = ({
  mode,
  initialValue,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DatePickerProps): null => {
  // Without `onError`, a dialog that fails to open would leave the picker mounted, and its field unresponsive.
  const closeHandlers = { onDismiss, onError: onDismiss }
  const openTimeDialog = (value: Date): void =>
    DateTimePickerAndroid.open({
      mode: 'time',
      value,
      ...closeHandlers,
      onValueChange: (_event, date) => onConfirm(date),
    })

  const openDateDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: initialValue,
      minimumDate,
      maximumDate,
      ...closeHandlers,
      onValueChange: (_event, date) => (mode === 'date' ? onConfirm(date) : openTimeDialog(date)),
    }),
  )
  useEffect(() => {
    openDateDialog()
  }, [])
  return null
}

const IosDatePicker = ({ title, initialValue, onConfirm, onDismiss, ...pickerProps }: DatePickerProps): ReactNode => {
  const { locale } = useTranslation()
  const { accent } = usePalette()
  const [value, setValue] = useState(initialValue)
  return (
    <DatePickerSheet title={title} onDone={() => onConfirm(value)} onDismiss={onDismiss}>
      <DateTimePicker
        {...pickerProps}
        display="inline"
        locale={locale}
        accentColor={accent}
        value={value}
        onValueChange={(_event, date) => setValue(date)}
      />
    </DatePickerSheet>
  )
}

export const NativeDatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker
