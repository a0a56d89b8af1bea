import { Autocomplete, createFilterOptions, ListItemText, TextField, type AutocompleteProps } from '@mui/material'
import { useTranslation, type Option } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import type { InputProps } from './input-props'

const filterOptions = createFilterOptions<Option>({
  stringify: ({ label, description = '' }) => `${label} ${description}`,
  trim: true,
})

/** Returns the value of an option, or typed text unchanged. */
export const getOptionValue = (option: Option | string): string => (typeof option === 'string' ? option : option.value)

type OptionAutocompleteProps<Multiple extends boolean, FreeSolo extends boolean> = Omit<
  AutocompleteProps<Option, Multiple, boolean, FreeSolo>,
  'renderInput'
> & { textFieldProps: Omit<InputProps, 'value' | 'onChange'> }

/** A translated Autocomplete of `Option`s. */
export const OptionAutocomplete = <Multiple extends boolean = false, FreeSolo extends boolean = false>({
  textFieldProps,
  ...props
}: OptionAutocompleteProps<Multiple, FreeSolo>): ReactNode => {
  const { t } = useTranslation()
  return (
    <Autocomplete<Option, Multiple, boolean, FreeSolo>
      fullWidth
      autoHighlight={!props.freeSolo}
      disabled={textFieldProps.disabled}
      clearText={t('common.clear')}
      closeText={t('web.hideOptions')}
      openText={t('web.showOptions')}
      loadingText={t('common.loading')}
      noOptionsText={t('common.noOptions')}
      filterOptions={filterOptions}
      getOptionKey={getOptionValue}
      isOptionEqualToValue={(option, selected) => option.value === getOptionValue(selected)}
      renderOption={({ key, ...optionProps }, { label, description }) => (
        <li key={key} {...optionProps}>
          <ListItemText primary={label} secondary={description} />
        </li>
      )}
      renderInput={(params) => <TextField {...textFieldProps} {...params} />}
      {...props}
    />
  )
}
