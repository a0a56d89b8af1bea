import { Checkbox, FormControl, FormControlLabel, FormHelperText, Switch } from '@mui/material'
import type { Field } from '@rentlark/app-core'
import { useId, type ReactNode } from 'react'
import { TOUCH_TARGET_SIZE } from '@/config/theme'
import { useInputProps } from './use-input-props'

export const BooleanField = ({ field }: { field: Field<'checkbox' | 'switch'> }): ReactNode => {
  const { label, value, onChange, helperText, error, disabled, inputRef } = useInputProps<boolean>(field)
  const helperId = useId()
  const isSwitch = field.type === 'switch'
  const Control = isSwitch ? Switch : Checkbox

  return (
    <FormControl fullWidth error={error} disabled={disabled}>
      <FormControlLabel
        label={label}
        labelPlacement={isSwitch ? 'start' : 'end'}
        control={
          <Control
            checked={value}
            onChange={(_event, isChecked) => onChange(isChecked)}
            slotProps={{ input: { ref: inputRef, role: field.type, 'aria-describedby': helperText && helperId } }}
          />
        }
        sx={{ minHeight: TOUCH_TARGET_SIZE, ...(isSwitch && { justifyContent: 'space-between', ml: 0 }) }}
      />
      {helperText && (
        <FormHelperText id={helperId} sx={{ mt: 0, ml: isSwitch ? 0 : 4 }}>
          {helperText}
        </FormHelperText>
      )}
    </FormControl>
  )
}
