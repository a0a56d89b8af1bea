import { useOptionSearch, useTranslation, type Field } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { getOptionValue, OptionAutocomplete } from './OptionAutocomplete'
import { PickerInput } from './PickerInput'
import { SelectInput } from './SelectInput'
import { useInputProps } from './use-input-props'

export const SelectField = ({ field }: { field: Field<'select' | 'choice'> }): ReactNode => {
  const { t } = useTranslation()
  return (
    <SelectInput
      {...useInputProps(field)}
      options={field.options}
      emptyLabel={field.isOptional ? t('web.noSelection') : undefined}
    />
  )
}

export const PickerField = ({ field }: { field: Field<'picker' | 'suggest'> }): ReactNode => (
  <PickerInput {...useInputProps(field)} source={field.source} />
)

export const SuggestField = ({ field }: { field: Field<'picker' | 'suggest'> }): ReactNode => {
  const { value, onChange, ...textFieldProps } = useInputProps(field)
  return (
    <OptionAutocomplete
      textFieldProps={textFieldProps}
      freeSolo
      options={useOptionSearch(field.source, value).data ?? []}
      value={null}
      inputValue={value}
      onChange={(_event, option) => onChange(getOptionValue(option ?? ''))}
      onInputChange={(_event, text, reason) => (reason === 'input' || reason === 'clear') && onChange(text)}
    />
  )
}

export const TagsField = ({ field }: { field: Field<'tags'> }): ReactNode => {
  const { value, onChange, ...textFieldProps } = useInputProps<string[]>(field)
  const getTagLabel = (tag: string): string => field.options.find((option) => option.value === tag)?.label ?? tag
  const resolveTag = (text: string): string =>
    field.options.find(({ label }) => label.toLowerCase() === text.toLowerCase())?.value ?? text

  const setTags = (tags: string[]): void =>
    onChange([...new Set(tags.map((tag) => resolveTag(tag.trim())))].filter(Boolean))

  return (
    <OptionAutocomplete
      textFieldProps={textFieldProps}
      multiple
      freeSolo
      clearOnBlur
      disableClearable
      filterSelectedOptions
      options={field.options}
      getOptionLabel={(option) => getTagLabel(getOptionValue(option))}
      value={value}
      onChange={(_event, tags) => setTags(tags.map(getOptionValue))}
      // Keeps text that was typed without Enter.
      onBlur={({ target }) => target instanceof HTMLInputElement && target.value && setTags([...value, target.value])}
    />
  )
}
