import { AdapterDateFns } from '@mui/x-date-pickers/AdapterDateFns'
import { DatePicker } from '@mui/x-date-pickers/DatePicker'
import { DateTimePicker } from '@mui/x-date-pickers/DateTimePicker'
import { LocalizationProvider } from '@mui/x-date-pickers/LocalizationProvider'
import { useTranslation } from '@rentlark/app-core'
import { formatIsoDate, getFirstWeekday, LIMITS, parseIsoDate, type IsoDate } from '@rentlark/domain'
import { isValid } from 'date-fns/isValid'
import { use, useMemo, useReducer, useState, type ReactNode, type SyntheticEvent } from 'react'
import { flushSync } from 'react-dom'
import { loadPickerLanguage } from '@/config/locales'
import type { InputProps } from './input-props'

const INCOMPLETE_DATE = 'incomplete'

/**
 * Runs React's pending effects before `children` handle a keystroke. If the effects of a background render are still
 * pending, MUI clears every section at a keystroke that makes the date invalid, such as the 0 of 03.
 */
const EffectFlusher = ({ children }: { children: ReactNode }): ReactNode => {
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0)
  return (
    <div style={{ display: 'contents' }} onInputCapture={() => flushSync(requestRender)}>
      {children}
    </div>
  )
}

const PickerLocalization = ({ children }: { children: ReactNode }): ReactNode => {
  const { language, locale } = useTranslation()
  const { localeText, selectDateLocale } = use(loadPickerLanguage(language))
  const dateLocale = useMemo(() => {
    const { options, ...formats } = selectDateLocale(locale)
    return { ...formats, options: { ...options, weekStartsOn: getFirstWeekday(locale) } }
  }, [locale, selectDateLocale])
  return (
    <LocalizationProvider dateAdapter={AdapterDateFns} adapterLocale={dateLocale} localeText={localeText}>
      <EffectFlusher>{children}</EffectFlusher>
    </LocalizationProvider>
  )
}

interface DateConverter<Value> {
  parseValue: (value: Value) => Date | null
  formatValue: (date: Date | null) => Value
}

/** The picker keeps its own Date until `value` changes elsewhere, because a new Date resets the half-typed sections. */
const usePickerProps = <Value,>(
  { value, onChange, onBlur, helperText, error, ...pickerProps }: InputProps<Value>,
  { parseValue, formatValue }: DateConverter<Value>,
) => {
  const [date, setDate] = useState(() => parseValue(value))
  const [previousValue, setPreviousValue] = useState(value)
  if (!Object.is(value, previousValue)) {
    setPreviousValue(value)
    if (!Object.is(value, formatValue(date))) {
      setDate(parseValue(value))
    }
  }
  return {
    ...pickerProps,
    value: date,
    onChange: (nextDate: Date | null) => {
      setDate(nextDate)
      onChange(formatValue(nextDate))
    },
    slotProps: { textField: { fullWidth: true, color: 'secondary', helperText, error, onBlur } } as const,
  }
}

const ISO_DATE_CONVERTER: DateConverter<string> = {
  parseValue: (value) => (value && isValid(parseIsoDate(value)) ? parseIsoDate(value) : null),
  formatValue: (date) => (date ? (isValid(date) ? formatIsoDate(date) : INCOMPLETE_DATE) : ''),
}

const INSTANT_CONVERTER: DateConverter<number | null> = {
  parseValue: (value) => (value === null ? null : new Date(value)),
  formatValue: (date) => (date && isValid(date) ? date.getTime() : null),
}

export const IsoDatePicker = ({
  minDate,
  maxDate,
  ...props
}: InputProps & { minDate?: IsoDate; maxDate?: IsoDate }): ReactNode => {
  const pickerProps = usePickerProps(props, ISO_DATE_CONVERTER)

  // The picker reports a half-typed date as null, which an optional field would save as "no date".
  const reportIncompleteDate = ({ currentTarget }: SyntheticEvent): void => {
    const value = currentTarget.querySelector('input')?.value ? INCOMPLETE_DATE : ''
    if (!pickerProps.value && value !== props.value) {
      props.onChange(value)
    }
  }

  return (
    <PickerLocalization>
      <div style={{ width: '100%' }} onKeyUp={reportIncompleteDate} onBlur={reportIncompleteDate}>
        <DatePicker
          {...pickerProps}
          minDate={ISO_DATE_CONVERTER.parseValue(minDate ?? '') ?? parseIsoDate(LIMITS.minDate)}
          maxDate={ISO_DATE_CONVERTER.parseValue(maxDate ?? '') ?? parseIsoDate(LIMITS.maxDate)}
        />
      </div>
    </PickerLocalization>
  )
}

/** `value` is in epoch milliseconds. */
export const InstantPicker = (props: InputProps<number | null>): ReactNode => (
  <PickerLocalization>
    <DateTimePicker {...usePickerProps(props, INSTANT_CONVERTER)} />
  </PickerLocalization>
)
