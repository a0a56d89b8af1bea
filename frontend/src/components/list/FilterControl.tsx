import { Checkbox, FormControl, FormControlLabel, FormLabel, Radio } from '@mui/material'
import { listFilterValues, toggleFilterValue, useTranslation, type Filter, type Option } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { TOUCH_TARGET_SIZE } from '@/config/theme'
import { PickerInput } from '../form/PickerInput'
import { SelectInput } from '../form/SelectInput'
import { DateFilter } from './DateFilter'

const MAX_RADIO_COUNT = 8

interface FilterOptionProps {
  label: string
  /** Makes the option a radio button of this group. */
  radioName?: string
  isChecked: boolean
  onChange: (isChecked: boolean) => void
}

const FilterOption = ({ label, radioName, isChecked, onChange }: FilterOptionProps): ReactNode => (
  <FormControlLabel
    label={label}
    control={radioName ? <Radio size="small" name={radioName} /> : <Checkbox size="small" />}
    checked={isChecked}
    onChange={(_event, checked) => onChange(checked)}
    slotProps={{ typography: { variant: 'body2', sx: { minWidth: 0 } } }}
    sx={{ mr: 0, '@media (pointer: coarse)': { minHeight: TOUCH_TARGET_SIZE } }}
  />
)

const OptionGroup = ({ filter, options }: { filter: Filter; options: Option[] }): ReactNode => {
  const isSingle = filter.type === 'single'
  const selectedValues = isSingle ? [filter.value] : listFilterValues(filter)

  return (
    <FormControl component="fieldset">
      <FormLabel component="legend" focused={false} sx={{ mb: 0.5, typography: 'h3', color: 'text.primary' }}>
        {filter.label}
      </FormLabel>
      {options.map(({ value, label }) => (
        <FilterOption
          key={value}
          label={label}
          radioName={isSingle ? filter.name : undefined}
          isChecked={selectedValues.includes(value)}
          onChange={() => toggleFilterValue(filter, value)}
        />
      ))}
    </FormControl>
  )
}

export const FilterControl = ({ filter }: { filter: Filter }): ReactNode => {
  const { t } = useTranslation()
  const { label, value, setValue } = filter
  const inputProps = { label, value, onChange: setValue }

  switch (filter.type) {
    case 'single':
      return filter.options.length > MAX_RADIO_COUNT ? (
        <SelectInput {...inputProps} options={filter.options} emptyLabel={t('common.all')} />
      ) : (
        <OptionGroup filter={filter} options={[{ value: '', label: t('common.all') }, ...filter.options]} />
      )
    case 'multiple':
      return <OptionGroup filter={filter} options={filter.options} />
    case 'flag':
      return (
        <FilterOption
          label={label}
          isChecked={value === 'true'}
          onChange={(isChecked) => setValue(isChecked ? 'true' : '')}
        />
      )
    case 'date':
      return <DateFilter {...inputProps} />
    case 'picker':
      return <PickerInput {...inputProps} source={filter.source} />
  }
}
