import { useNoMatchesState, type ListModel } from '@rentlark/app-core'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Divider } from 'react-native-paper'
import { GUTTER } from '../../config/theme'
import { EmptyState } from '../EmptyState'
import { Screen } from '../Screen'
import { FilterBar } from './FilterBar'
import { SortControl } from './FilterControl'
import { FLOATING_ACTION_SPACE, FloatingAction } from './FloatingAction'
import { PagedList } from './PagedList'
import { RecordRow } from './RecordRow'

/** The empty state of a list whose search or filters match nothing. */
export const NoMatchesState = ({ onClear }: { onClear: () => void }): ReactNode => (
  <EmptyState icon="magnify" {...useNoMatchesState(onClear)} />
)

interface ListScreenProps<Row> {
  list: ListModel<Row>
  /** Scrolls with the list, above its first row. */
  children?: ReactNode
}

/** The first of the list's actions floats above the rows, and the others are in the header's menu. */
export const ListScreen = <Row,>({ list, children }: ListScreenProps<Row>): ReactNode => {
  const [primaryAction, ...menuActions] = list.actions
  const hasNoRecords = list.query.data?.length === 0 && !list.isFiltered
  const renderRow = ({ item }: { item: Row }): ReactElement => (
    <>
      <RecordRow record={list.getSummary(item)} menuActions={list.getRowActions?.(item)} />
      <Divider />
    </>
  )
  return (
    <Screen title={list.title} menuActions={menuActions} layout="fill">
      <FilterBar model={list}>
        {list.columns.some(({ isSortable }) => isSortable) && <SortControl list={list} />}
      </FilterBar>
      <PagedList
        query={list.query}
        keyExtractor={(row) => list.getSummary(row).key}
        renderItem={renderRow}
        bottomSpace={primaryAction && FLOATING_ACTION_SPACE}
        ListHeaderComponent={children ? <View style={styles.header}>{children}</View> : undefined}
        ListEmptyComponent={
          hasNoRecords ? (
            <EmptyState icon={list.icon} hint={list.emptyHint} action={primaryAction} />
          ) : (
            <NoMatchesState onClear={list.clearFilters} />
          )
        }
      />
      {primaryAction && !hasNoRecords && <FloatingAction action={primaryAction} />}
    </Screen>
  )
}

const styles = StyleSheet.create({ header: { gap: GUTTER, padding: GUTTER } })
