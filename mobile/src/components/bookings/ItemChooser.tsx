import { createRevealAction, useTranslation } from '@rentlark/app-core'
import { useItemChoices, type ItemSelection } from '@rentlark/app-core/bookings'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button, EmptyState, PagedList, SearchInput, Sheet, ToggleRow } from '..'
import { GUTTER } from '../../config/theme'
import { InlineActions } from './InlineActions'

const ChoiceList = ({ selection }: { selection: ItemSelection }): ReactNode => {
  const { t } = useTranslation()
  const { searchText, setSearchText, query } = useItemChoices(selection)
  return (
    <>
      <View style={styles.content}>
        <SearchInput value={searchText} onChange={setSearchText} />
      </View>
      <PagedList
        query={query}
        keyExtractor={({ value }) => value}
        renderItem={({ item: { value, label, description } }) => (
          <ToggleRow
            role="checkbox"
            label={label}
            description={description}
            value={selection.itemIds.includes(value)}
            onChange={() => selection.toggleItem(value)}
          />
        )}
        ListEmptyComponent={<EmptyState icon="magnify" hint={t('common.noOptions')} />}
        contentContainerStyle={styles.content}
      />
    </>
  )
}

/** The button that opens the catalogue, in which any number of items are ticked. */
export const ItemChooser = ({ selection }: { selection: ItemSelection }): ReactNode => {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const closeSheet = (): void => setIsOpen(false)
  return (
    <>
      <InlineActions actions={[createRevealAction(selection.title, () => setIsOpen(true))]} />
      {isOpen && (
        <Sheet
          title={selection.title}
          layout="full"
          footer={<Button label={t('common.done')} variant="primary" onPress={closeSheet} />}
          onClose={closeSheet}
        >
          <ChoiceList selection={selection} />
        </Sheet>
      )}
    </>
  )
}

const styles = StyleSheet.create({ content: { paddingHorizontal: GUTTER, paddingBottom: 8 } })
