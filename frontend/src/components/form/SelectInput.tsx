import { ListItemText, MenuItem, TextField } from '@mui/material'
import type { Option } from '@rentlark/app-core'
import { useMemo, type ReactNode } from 'react'
import type { InputProps } from './input-props'
import { OptionAutocomplete } from './OptionAutocomplete'

const MAX_UNSEARCHABLE_OPTION_COUNT = 12

interface SelectInputProps extends InputProps {
  options: Option[]
  /** The label of the entry that clears the value. Without it, the value cannot be cleared. */
  emptyLabel?: string
}

/** A dropdown, which is searchable when it is long. */
export const SelectInput = ({
  options,
  emptyLabel,
  value,
  onChange,
  ...textFieldProps
}: SelectInputProps): ReactNode => {
  const selectedLabel = options.find((option) => option.value === value)?.label
  // Autocomplete resets the typed text when the identity of its value changes.
  const selected = useMemo(() => (selectedLabel ? { value, label: selectedLabel } : null), [selectedLabel, value])

  if (options.length > MAX_UNSEARCHABLE_OPTION_COUNT) {
    return (
      <OptionAutocomplete
        textFieldProps={textFieldProps}
        options={options}
        value={selected}
        disableClearable={!emptyLabel}
        onChange={(_event, option) => onChange(option?.value ?? '')}
      />
    )
  }
  return (
    <TextField
      {...textFieldProps}
      select
      fullWidth
      value={selected ? value : ''}
      onChange={(event) => onChange(event.target.value)}
      slotProps={{
        select: { displayEmpty: selected !== null, renderValue: () => selectedLabel },
        inputLabel: selected ? { shrink: true } : {},
      }}
    >
      {emptyLabel && options.every((option) => option.value) && <MenuItem value="">{emptyLabel}</MenuItem>}
      {options.map((option) => (
        <MenuItem key={option.value} value={option.value}>
          <ListItemText primary={option.label} secondary={option.description} />
        </MenuItem>
      ))}
    </TextField>
  )
}
