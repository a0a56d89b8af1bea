import { useBrowse } from '@rentlark/app-core/availability'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { EmptyState, FilterBar, NoMatchesState, PagedList, Screen } from '../../components'
import { ItemCard } from '../../components/availability/ItemCard'
import { RangeInputs } from '../../components/availability/RangeInputs'
import { SelectionBar } from '../../components/availability/SelectionBar'
import { createStylesHook, GUTTER } from '../../config/theme'

export const BrowseScreen = (): ReactNode => {
  const browse = useBrowse()
  const { bottom } = useSafeAreaInsets()
  const styles = useStyles()
  return (
    <Screen title={browse.title} layout="fill">
      <FilterBar model={browse} />
      <PagedList
        query={browse.query}
        renderItem={({ item }) => <ItemCard card={item} />}
        initialNumToRender={4}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<RangeInputs inputs={browse.dateInputs} />}
        ListEmptyComponent={
          browse.isFiltered ? (
            <NoMatchesState onClear={browse.clearFilters} />
          ) : (
            <EmptyState icon="browse" hint={browse.emptyHint} />
          )
        }
      />
      {browse.prompt && (
        <View style={[styles.footer, { paddingBottom: bottom + 8 }]}>
          <SelectionBar prompt={browse.prompt} />
        </View>
      )}
    </Screen>
  )
}

const useStyles = createStylesHook((palette) => ({
  list: { gap: GUTTER, padding: GUTTER },
  footer: {
    paddingTop: 8,
    paddingHorizontal: GUTTER,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}))
