import {
  listFilterValues,
  useFormatter,
  useSearchInput,
  useSelectedOption,
  useTranslation,
  type Filter,
  type FilterModel,
} from '@rentlark/app-core'
import { useState, type ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { createStylesHook, GUTTER, usePalette } from '../../config/theme'
import { Button, ButtonRow } from '../Button'
import { IconButton } from '../IconButton'
import { SearchInput } from '../SearchInput'
import { Sheet } from '../Sheet'
import { ToggleChip } from '../ToggleChip'
import { FilterControl } from './FilterControl'

const RemovableChip = ({ text, filter }: { text: string; filter: Filter }): ReactNode => {
  const { t } = useTranslation()
  return (
    <ToggleChip
      label={text}
      accessibilityLabel={t('common.removeNamed', { name: text })}
      icon="close"
      isSelected
      onPress={() => filter.setValue('')}
    />
  )
}

const PickerFilterChip = ({ filter }: { filter: Filter & { type: 'picker' } }): ReactNode => (
  <RemovableChip filter={filter} text={useSelectedOption(filter.source, filter.value)?.label ?? filter.label} />
)

const ActiveFilterChip = ({ filter }: { filter: Filter }): ReactNode => {
  const { t } = useTranslation()
  const { formatDate } = useFormatter()
  switch (filter.type) {
    case 'picker':
      return <PickerFilterChip filter={filter} />
    case 'flag':
      return <RemovableChip filter={filter} text={filter.label} />
    case 'date':
      return (
        <RemovableChip
          filter={filter}
          text={t('common.labeledValue', { label: filter.label, value: formatDate(filter.value) })}
        />
      )
    default: {
      const options = filter.options.filter(({ value }) => listFilterValues(filter).includes(value))
      return (
        <RemovableChip
          filter={filter}
          text={options.map(({ label }) => label).join(t('common.separators.list')) || filter.label}
        />
      )
    }
  }
}

const ListSearchInput = ({ model }: { model: FilterModel }): ReactNode => <SearchInput {...useSearchInput(model)} />

interface FilterBarProps {
  model: FilterModel
  /** Further controls at the end of the filter sheet. */
  children?: ReactNode
}

/** A search box, a button that opens the filters in a sheet, and a chip for each filter that is set. */
export const FilterBar = ({ model, children }: FilterBarProps): ReactNode => {
  const { t } = useTranslation()
  const { accent, text } = usePalette()
  const styles = useStyles()
  const [isOpen, setIsOpen] = useState(false)
  const activeFilters = model.filters.filter(({ value }) => value !== '')
  const hasControls = model.filters.length > 0 || Boolean(children)
  const footer = (
    <ButtonRow>
      {model.isFiltered && <Button label={t('common.clearFilters')} onPress={model.clearFilters} />}
      <Button label={t('common.done')} variant="primary" onPress={() => setIsOpen(false)} />
    </ButtonRow>
  )
  return (
    <View style={styles.bar}>
      <View style={[styles.controls, hasControls && styles.beforeButton]}>
        <View style={styles.search}>
          <ListSearchInput model={model} />
        </View>
        {hasControls && (
          <IconButton
            icon="tune-variant"
            label={t('common.filters')}
            color={activeFilters.length > 0 ? accent : text}
            onPress={() => setIsOpen(true)}
          />
        )}
      </View>
      {activeFilters.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.chips}
        >
          {activeFilters.map((filter) => (
            <ActiveFilterChip key={filter.name} filter={filter} />
          ))}
        </ScrollView>
      )}
      {isOpen && (
        <Sheet title={t('common.filters')} footer={footer} onClose={() => setIsOpen(false)}>
          {model.filters.map((filter) => (
            <FilterControl key={filter.name} filter={filter} />
          ))}
          {children}
        </Sheet>
      )}
    </View>
  )
}

const useStyles = createStylesHook((palette) => ({
  bar: {
    gap: 8,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingHorizontal: GUTTER },
  beforeButton: { paddingRight: 4 },
  search: { flex: 1 },
  chips: { gap: 8, paddingHorizontal: GUTTER },
}))
