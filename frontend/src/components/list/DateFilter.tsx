import { TextField } from '@mui/material'
import { dateSchema } from '@rentlark/contract'
import { LIMITS } from '@rentlark/domain'
import { useState, type ReactNode } from 'react'
import type { InputProps } from '../form/input-props'

/** The browser's own date input. MUI's picker would add about 70 kB to a list page's download. */
export const DateFilter = ({ label, value, onChange }: InputProps): ReactNode => {
  // While a year is typed, the input passes through dates such as 0020-05-01, which are no valid filter.
  const [draft, setDraft] = useState<string | null>(null)
  return (
    <TextField
      type="date"
      label={label}
      value={draft ?? value}
      onChange={({ target }) => {
        setDraft(target.value)
        onChange(dateSchema.safeParse(target.value).data ?? '')
      }}
      onBlur={() => setDraft(null)}
      slotProps={{ inputLabel: { shrink: true }, htmlInput: { min: LIMITS.minDate, max: LIMITS.maxDate } }}
    />
  )
}
