import { InputAdornment, TextField } from '@mui/material'
import { useOptionalBusiness, type Field } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { getInputAttributes } from './input-attributes'
import { useInputProps } from './use-input-props'

/** Any field whose value is typed. */
export const TextFormField = ({ field }: { field: Field }): ReactNode => {
  const { onChange, ...inputProps } = useInputProps(field)
  const currencySymbol = useOptionalBusiness()?.formatter.currencySymbol
  const unit = 'unit' in field && field.unit

  return (
    <TextField
      {...inputProps}
      {...(field.type === 'multiline' && { multiline: true, minRows: field.rowCount ?? 3, maxRows: 20 })}
      fullWidth
      name={field.name}
      onChange={(event) => onChange(event.target.value)}
      onFocus={(event) => field.type === 'integer' && event.target.select()}
      slotProps={{
        htmlInput: getInputAttributes(field),
        input: {
          startAdornment: field.type === 'amount' && <InputAdornment position="start">{currencySymbol}</InputAdornment>,
          endAdornment: unit && <InputAdornment position="end">{unit}</InputAdornment>,
        },
        formHelperText: { role: inputProps.error ? 'alert' : undefined },
      }}
    />
  )
}
