import { useOptionSearch, useSelectedOption, useTranslation, type Option, type OptionSource } from '@rentlark/app-core'
import { useState, type ReactNode } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { GUTTER } from '../../config/theme'
import { EmptyState, ErrorState, LoadingState } from '../EmptyState'
import { SearchInput } from '../SearchInput'
import { Sheet } from '../Sheet'
import { OptionRow } from './ChoiceGroup'
import { PickerButton, type ControlProps } from './FieldFrame'

const MAX_UNSEARCHABLE_OPTION_COUNT = 10

interface SelectionProps {
  value: string
  onSelect: (value: string) => void
}

interface OptionListProps extends SelectionProps {
  options: Option[]
  searchText: string
  /** Replaces "No matches". */
  emptyState?: ReactNode
  onSearch: (text: string) => void
}

const OptionList = ({ options, value, searchText, emptyState, onSearch, onSelect }: OptionListProps): ReactNode => {
  const { t } = useTranslation()
  return (
    <>
      <View style={styles.search}>
        <SearchInput value={searchText} onChange={onSearch} />
      </View>
      <FlatList
        data={options}
        keyExtractor={(option) => option.value}
        renderItem={({ item }) => <OptionRow option={item} isSelected={item.value === value} onSelect={onSelect} />}
        ListEmptyComponent={<>{emptyState ?? <EmptyState icon="magnify" hint={t('common.noOptions')} />}</>}
        initialNumToRender={15}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.options}
      />
    </>
  )
}

/** Removes case and accents. */
const normalizeText = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()

const LocalOptionList = ({ options, ...selection }: SelectionProps & { options: Option[] }): ReactNode => {
  const [searchText, setSearchText] = useState('')
  const search = normalizeText(searchText.trim())
  const matches = options.filter(({ label, description = '' }) =>
    normalizeText(`${label} ${description}`).includes(search),
  )
  const selectedFirst = [
    ...matches.filter(({ value }) => value === selection.value),
    ...matches.filter(({ value }) => value !== selection.value),
  ]
  return <OptionList {...selection} options={selectedFirst} searchText={searchText} onSearch={setSearchText} />
}

const RemoteOptionList = ({ source, ...selection }: SelectionProps & { source: OptionSource }): ReactNode => {
  const [searchText, setSearchText] = useState('')
  const { data, errorMessage, refetch } = useOptionSearch(source, searchText)
  const pendingState = errorMessage ? <ErrorState message={errorMessage} onRetry={refetch} /> : <LoadingState />
  const emptyState = !searchText && source.emptyHint ? <EmptyState icon="magnify" hint={source.emptyHint} /> : undefined
  return (
    <OptionList
      {...selection}
      options={data ?? []}
      emptyState={data ? emptyState : pendingState}
      searchText={searchText}
      onSearch={setSearchText}
    />
  )
}

interface OptionPickerProps extends ControlProps {
  text: string
  layout: 'menu' | 'full'
  children: (selection: SelectionProps) => ReactNode
}

const OptionPicker = ({ value, layout, onChange, children, ...buttonProps }: OptionPickerProps): ReactNode => {
  const [isOpen, setIsOpen] = useState(false)
  const onSelect = (nextValue: string): void => {
    setIsOpen(false)
    onChange(nextValue)
  }
  return (
    <>
      <PickerButton {...buttonProps} icon="chevron-down" onPress={() => setIsOpen(true)} onClear={() => onChange('')} />
      {isOpen && (
        <Sheet title={buttonProps.label} layout={layout} onClose={() => setIsOpen(false)}>
          {children({ value, onSelect })}
        </Sheet>
      )}
    </>
  )
}

/** Picks one of `options` in a sheet, which has a search box if they are many. */
export const SelectInput = ({ options, ...props }: ControlProps & { options: Option[] }): ReactNode => {
  const isSearchable = options.length > MAX_UNSEARCHABLE_OPTION_COUNT
  const text = options.find((option) => option.value === props.value)?.label ?? ''
  return (
    <OptionPicker {...props} text={text} layout={isSearchable ? 'full' : 'menu'}>
      {({ value, onSelect }) =>
        isSearchable ? (
          <LocalOptionList options={options} value={value} onSelect={onSelect} />
        ) : (
          options.map((option) => (
            <OptionRow key={option.value} option={option} isSelected={option.value === value} onSelect={onSelect} />
          ))
        )
      }
    </OptionPicker>
  )
}

/** Picks one of the options that the server finds as the user types. */
export const SourceInput = ({ source, ...props }: ControlProps & { source: OptionSource }): ReactNode => (
  <OptionPicker {...props} text={useSelectedOption(source, props.value)?.label ?? (props.value && '…')} layout="full">
    {(selection) => <RemoteOptionList {...selection} source={source} />}
  </OptionPicker>
)

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  options: { paddingHorizontal: 4, paddingBottom: GUTTER },
})
