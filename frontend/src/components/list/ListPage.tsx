import { useNoMatchesState, useTranslation, type Action, type ListModel } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { useIsNarrow } from '@/hooks/use-is-narrow'
import { EmptyState } from '../EmptyState'
import { SelectInput } from '../form/SelectInput'
import { Page, type PageProps } from '../Page'
import { QueryView } from '../QueryView'
import { RecordList } from '../RecordList'
import { Section } from '../Section'
import { FilterLayout } from './FilterLayout'
import { ListGrid } from './ListGrid'
import { ShowMoreButton } from './ShowMoreButton'

interface ListProps<Row> {
  list: ListModel<Row>
  /** Offered beside the first action while the business has no such record. */
  emptyAction?: Action
}

const SortSelect = <Row,>({ list }: ListProps<Row>): ReactNode => {
  const { t } = useTranslation()
  const options = list.columns
    .filter(({ isSortable }) => isSortable)
    .flatMap(({ key, label }) => [
      { value: key, label: t('web.sort.ascending', { label }) },
      { value: `-${key}`, label: t('web.sort.descending', { label }) },
    ])
  return <SelectInput label={t('common.sortBy')} options={options} value={list.sort ?? ''} onChange={list.setSort} />
}

const EmptyList = <Row,>({ list, emptyAction }: ListProps<Row>): ReactNode => {
  const noMatchesState = useNoMatchesState(list.clearFilters)
  return list.isFiltered ? (
    <EmptyState icon={list.icon} {...noMatchesState} />
  ) : (
    <EmptyState icon={list.icon} hint={list.emptyHint} action={list.actions[0]} secondaryAction={emptyAction} />
  )
}

const SummaryRows = <Row,>({ list, emptyAction }: ListProps<Row>): ReactNode => (
  <>
    <Section isFlush>
      <QueryView query={list.query}>
        {(rows) =>
          rows.length > 0 ? (
            <RecordList
              records={rows.map((row) => ({ ...list.getSummary(row), menuActions: list.getRowActions?.(row) }))}
            />
          ) : (
            <EmptyList list={list} emptyAction={emptyAction} />
          )
        }
      </QueryView>
    </Section>
    <ShowMoreButton query={list.query} />
  </>
)

type ListPageProps<Row> = ListProps<Row> & Pick<PageProps, 'subtitle' | 'backRoute' | 'menuActions' | 'children'>

/** A list with search, filters, sorting and paging. `children` are shown above it. */
export const ListPage = <Row,>({ list, emptyAction, children, ...pageProps }: ListPageProps<Row>): ReactNode => {
  const isNarrow = useIsNarrow('md')
  const isEmpty = list.query.data?.length === 0
  const hasSortSelect = isNarrow && list.columns.some(({ isSortable }) => isSortable)
  // The empty state shows the first action.
  const actions = isEmpty && !list.isFiltered ? list.actions.slice(1) : list.actions

  return (
    <Page {...pageProps} title={list.title} actions={actions} width="wide">
      {children}
      <FilterLayout model={list} extraControls={hasSortSelect && <SortSelect list={list} />}>
        {isNarrow || isEmpty || list.query.errorMessage ? (
          <SummaryRows list={list} emptyAction={emptyAction} />
        ) : (
          <ListGrid list={list} />
        )}
      </FilterLayout>
    </Page>
  )
}
