import { useBrowse } from '@rentlark/app-core/availability'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { EmptyState, FilterBar, NoMatchesState, PagedList, Screen } from '../../components'
import { ItemCard } from '../../components/availability/ItemCard'
import { RangeInputs } from '../../components/availability/RangeInputs'
import { GUTTER } from '../../config/theme'

export const BrowseScreen = (): ReactNode => {
  const browse = useBrowse()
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
    </Screen>
  )
}

const styles = StyleSheet.create({ list: { gap: GUTTER, padding: GUTTER } })
