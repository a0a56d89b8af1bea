import { useOptionSearch, useSelectedOption, useTranslation, type OptionSource } from '@rentlark/app-core'
import { useState, type ReactNode } from 'react'
import type { InputProps } from './input-props'
import { OptionAutocomplete } from './OptionAutocomplete'

/** Selects one of the options that the server finds for the typed text. */
export const PickerInput = ({
  source,
  value,
  onChange,
  ...textFieldProps
}: InputProps & { source: OptionSource }): ReactNode => {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const [searchText, setSearchText] = useState('')
  const { data: options, errorMessage } = useOptionSearch(source, searchText, isOpen || !searchText)

  return (
    <OptionAutocomplete
      textFieldProps={textFieldProps}
      options={options ?? []}
      filterOptions={(serverOptions) => serverOptions}
      loading={!options && !errorMessage}
      noOptionsText={errorMessage ?? ((!searchText && source.emptyHint) || t('common.noOptions'))}
      open={isOpen}
      onOpen={() => setIsOpen(true)}
      onClose={() => setIsOpen(false)}
      value={useSelectedOption(source, value)}
      onChange={(_event, option) => onChange(option?.value ?? '')}
      onInputChange={(_event, text, reason) => setSearchText(reason === 'input' ? text : '')}
    />
  )
}
