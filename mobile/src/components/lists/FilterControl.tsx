import { listFilterValues, toggleFilterValue, useTranslation, type Filter, type ListModel } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { DateInput } from '../fields/DateInput'
import { FieldFrame } from '../fields/FieldFrame'
import { SourceInput } from '../fields/SelectInput'
import { ToggleRow } from '../fields/ToggleField'
import { ChipRow, ToggleChip } from '../ToggleChip'

const OptionChips = ({ filter }: { filter: Filter & { type: 'single' | 'multiple' } }): ReactNode => {
  const values = listFilterValues(filter)
  return (
    <ChipRow>
      {filter.options.map(({ value, label }) => (
        <ToggleChip
          key={value}
          label={label}
          isSelected={values.includes(value)}
          onPress={() => toggleFilterValue(filter, value)}
        />
      ))}
    </ChipRow>
  )
}

export const FilterControl = ({ filter }: { filter: Filter }): ReactNode => {
  const { label, value, setValue } = filter
  const inputProps = { label, value, isClearable: true, onChange: setValue }
  switch (filter.type) {
    case 'flag':
      return (
        <ToggleRow
          role="switch"
          label={label}
          value={value === 'true'}
          onChange={(isSet) => setValue(isSet ? 'true' : '')}
        />
      )
    case 'date':
      return (
        <FieldFrame label={label}>
          <DateInput {...inputProps} />
        </FieldFrame>
      )
    case 'picker':
      return (
        <FieldFrame label={label}>
          <SourceInput {...inputProps} source={filter.source} />
        </FieldFrame>
      )
    default:
      return (
        <FieldFrame label={label}>
          <OptionChips filter={filter} />
        </FieldFrame>
      )
  }
}

/** A tap on the active column reverses the order. */
export const SortControl = <Row,>({ list: { columns, sort, setSort } }: { list: ListModel<Row> }): ReactNode => {
  const { t } = useTranslation()
  const direction = sort?.startsWith('-') ? 'descending' : 'ascending'
  const sortKey = sort?.replace(/^-/, '')
  return (
    <FieldFrame label={t('common.sortBy')}>
      <ChipRow>
        {columns
          .filter(({ isSortable }) => isSortable)
          .map(({ key, label }) => (
            <ToggleChip
              key={key}
              role="radio"
              label={label}
              accessibilityLabel={key === sortKey ? t(`phone.sort.${direction}`, { label }) : label}
              icon={direction === 'descending' ? 'arrow-down' : 'arrow-up'}
              isSelected={key === sortKey}
              onPress={() => setSort(sort === key ? `-${key}` : key)}
            />
          ))}
      </ChipRow>
    </FieldFrame>
  )
}
