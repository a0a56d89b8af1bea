import {
  FormControl,
  FormControlLabel,
  FormHelperText,
  FormLabel,
  ListItemText,
  Radio,
  RadioGroup,
} from '@mui/material'
import type { Field } from '@rentlark/app-core'
import { useId, type ReactNode } from 'react'
import { useInputProps } from './use-input-props'

const MAX_ROW_OPTION_COUNT = 5
const GRID_STYLE = { display: 'grid', gridTemplateColumns: 'repeat(auto-fill, minmax(136px, 1fr))' }

/** Radio buttons: in a row, in a grid if they are many, or in a column if they have descriptions. */
export const ChoiceField = ({ field }: { field: Field<'select' | 'choice'> }): ReactNode => {
  const { label, value, onChange, helperText, error, disabled, inputRef } = useInputProps(field)
  const labelId = useId()
  const helperId = useId()
  const isRow = field.options.every((option) => !option.description)

  return (
    <FormControl fullWidth error={error} disabled={disabled}>
      <FormLabel id={labelId} component="span" sx={{ mb: 1, typography: 'body2' }}>
        {label}
      </FormLabel>
      <RadioGroup
        aria-labelledby={labelId}
        aria-describedby={helperText && helperId}
        row={isRow}
        value={value}
        onChange={(_event, selectedValue) => onChange(selectedValue)}
        sx={[{ gap: 1 }, isRow && field.options.length > MAX_ROW_OPTION_COUNT && GRID_STYLE]}
      >
        {field.options.map((option, index) => (
          <FormControlLabel
            key={option.value}
            value={option.value}
            control={<Radio size="small" slotProps={{ input: { ref: index === 0 ? inputRef : undefined } }} />}
            label={<ListItemText primary={option.label} secondary={option.description} />}
            disableTypography
            sx={{
              flex: '1 1 auto',
              m: 0,
              py: 0.5,
              pl: 0.25,
              pr: 1.5,
              border: 1,
              borderRadius: 1,
              borderColor: error ? 'error.main' : 'divider',
              '&:hover': { bgcolor: 'action.hover' },
              '&:has(:checked)': {
                borderColor: 'secondary.main',
                boxShadow: 'inset 0 0 0 1px var(--mui-palette-secondary-main)',
              },
            }}
          />
        ))}
      </RadioGroup>
      {helperText && <FormHelperText id={helperId}>{helperText}</FormHelperText>}
    </FormControl>
  )
}
