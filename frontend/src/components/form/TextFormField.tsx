import { FormControl, FormHelperText, InputAdornment, InputLabel, OutlinedInput } from '@mui/material'
import { useOptionalBusiness, type Field } from '@rentlark/app-core'
import { useId, type InputHTMLAttributes, type ReactNode } from 'react'
import { useInputProps } from './use-input-props'

const getInputAttributes = (field: Field): InputHTMLAttributes<HTMLInputElement | HTMLTextAreaElement> => {
  switch (field.type) {
    case 'text':
      return { autoComplete: field.autoComplete ?? 'off' }
    case 'email':
      // type="email" would convert an international domain name to Punycode.
      return { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', spellCheck: false }
    case 'phone':
      return { type: 'tel', autoComplete: 'tel' }
    case 'code':
      return {
        inputMode: field.isNumeric ? 'numeric' : 'text',
        autoComplete: 'one-time-code',
        autoCapitalize: 'characters',
        spellCheck: false,
        style: { letterSpacing: '0.25em', fontWeight: 600, textTransform: 'uppercase' },
      }
    case 'integer':
      return { inputMode: 'numeric', autoComplete: 'off' }
    case 'decimal':
    case 'amount':
      return { inputMode: 'decimal', autoComplete: 'off' }
    default:
      return {}
  }
}

/** Any field whose value is typed. MUI's TextField would add Select and its menu to the sign-in page's download. */
export const TextFormField = ({ field, autoFocus }: { field: Field; autoFocus?: boolean }): ReactNode => {
  const { helperText, error, disabled, onChange, ...inputProps } = useInputProps(field)
  const currencySymbol = useOptionalBusiness()?.formatter.currencySymbol
  const inputId = useId()
  const helperId = useId()
  const unit = 'unit' in field && field.unit

  return (
    <FormControl fullWidth error={error} disabled={disabled}>
      <InputLabel htmlFor={inputId}>{inputProps.label}</InputLabel>
      <OutlinedInput
        {...inputProps}
        id={inputId}
        name={field.name}
        autoFocus={autoFocus}
        onChange={(event) => onChange(event.target.value)}
        aria-describedby={helperText && helperId}
        inputProps={getInputAttributes(field)}
        {...(field.type === 'multiline' && { multiline: true, minRows: field.rowCount ?? 3, maxRows: 20 })}
        startAdornment={field.type === 'amount' && <InputAdornment position="start">{currencySymbol}</InputAdornment>}
        endAdornment={unit && <InputAdornment position="end">{unit}</InputAdornment>}
      />
      {helperText && (
        <FormHelperText id={helperId} role={error ? 'alert' : undefined}>
          {helperText}
        </FormHelperText>
      )}
    </FormControl>
  )
}
