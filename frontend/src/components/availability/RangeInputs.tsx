import { Box } from '@mui/material'
import { useFormatter, useTranslation } from '@rentlark/app-core'
import type { RangeInput } from '@rentlark/app-core/availability'
import { dateSchema } from '@rentlark/contract'
import { useState, type ReactNode } from 'react'
import { DateInput } from '../form/DateInput'

/** Holds a date that is incomplete or out of range, as most are while they are typed, and reports only valid ones. */
const RangeDateInput = ({ value, onChange, ...input }: RangeInput): ReactNode => {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  const [draft, setDraft] = useState({ text: value, value })
  if (draft.value !== value) {
    setDraft({ text: value, value })
  }
  const isDate = (text: string): boolean => dateSchema.safeParse(text).success
  const describeViolation = (date: string): string | false =>
    date < input.minDate
      ? t('availability.minDateHint', { date: formatDate(input.minDate) })
      : date > input.maxDate && t('availability.maxDateHint', { date: formatDate(input.maxDate) })
  const errorMessage = isDate(draft.text) && describeViolation(draft.text)

  const changeText = (text: string): void => {
    setDraft({ text, value })
    if (isDate(text) && !describeViolation(text)) {
      onChange(text)
    }
  }
  return (
    <DateInput
      {...input}
      value={draft.text}
      onChange={changeText}
      error={Boolean(errorMessage)}
      helperText={errorMessage || undefined}
    />
  )
}

const RANGE_STYLE = {
  display: 'grid',
  gridTemplateColumns: 'repeat(2, minmax(0, 1fr))',
  gap: 1,
  // Leaves room for the year at 360 px, in a wide system font too.
  '& .MuiInputAdornment-root': { ml: -1 },
}

export const RangeInputs = ({ inputs }: { inputs: RangeInput[] }): ReactNode => (
  <Box sx={RANGE_STYLE}>
    {inputs.map((input) => (
      <RangeDateInput key={input.label} {...input} />
    ))}
  </Box>
)
