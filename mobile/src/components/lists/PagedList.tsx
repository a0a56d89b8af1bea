import { useTranslation, type PagedQueryModel } from '@rentlark/app-core'
import { useEffect, type ReactNode } from 'react'
import { FlatList, StyleSheet, type FlatListProps } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { GUTTER } from '../../config/theme'
import { Button } from '../Button'
import { LoadingState } from '../EmptyState'
import { QueryView } from '../QueryView'
import { useRefreshControl } from '../use-refresh-control'

interface PagedListProps<Row> extends Omit<FlatListProps<Row>, 'data'> {
  query: PagedQueryModel<Row>
  /** Space below the last row, in addition to the safe area. */
  bottomSpace?: number
}

/** A virtualized list that pulls to refresh and loads the next page near its end. Its header shows in every state. */
export const PagedList = <Row,>({
  query,
  bottomSpace = GUTTER,
  contentContainerStyle,
  ListEmptyComponent,
  ...listProps
}: PagedListProps<Row>): ReactNode => {
  const { t } = useTranslation()
  const { bottom } = useSafeAreaInsets()
  const refreshControl = useRefreshControl(query.refetch)
  const { hasNextPage, hasNextPageFailed, isFetchingNextPage, fetchNextPage, trimPages } = query
  // The next visit starts at the top, and would otherwise refetch every page that this one has loaded.
  useEffect(() => trimPages, [trimPages])
  const nextPageButton = (
    <Button
      label={t(hasNextPageFailed ? 'common.retry' : 'common.showMore')}
      style={styles.nextPage}
      onPress={fetchNextPage}
    />
  )
  return (
    <FlatList
      data={query.data}
      ListEmptyComponent={query.data ? ListEmptyComponent : <QueryView query={query}>{() => null}</QueryView>}
      refreshControl={refreshControl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      initialNumToRender={12}
      windowSize={7}
      onEndReachedThreshold={1}
      onEndReached={hasNextPage && !hasNextPageFailed ? () => void fetchNextPage() : undefined}
      ListFooterComponent={<>{isFetchingNextPage ? <LoadingState /> : hasNextPage && nextPageButton}</>}
      style={query.isPreviousData && styles.outdated}
      contentContainerStyle={[styles.content, contentContainerStyle, { paddingBottom: bottom + bottomSpace }]}
      {...listProps}
    />
  )
}

const styles = StyleSheet.create({ content: { flexGrow: 1 }, outdated: { opacity: 0.6 }, nextPage: { margin: GUTTER } })
