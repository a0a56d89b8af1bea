import type { Route, SearchGroup, SearchResults } from '@rentlark/contract'
import { useState } from 'react'
import { compact, useApiQuery, useDebouncedValue, useTranslation, type QueryModel, type RecordSummary } from '../..'
import { useBookingPresenter } from '../bookings/use-booking-presenter'
import { useInvoicePresenter } from '../invoices/use-invoice-presenter'
import { useItemLabels } from '../items/use-item-labels'

export interface SearchGroupModel {
  name: keyof SearchResults
  title: string
  hasExactMatch: boolean
  records: RecordSummary[]
  /** The resource's list with the same search, if it has further matches. */
  viewAll: { label: string; route: Route } | null
}

export interface RecordSearchModel {
  searchText: string
  setSearchText: (text: string) => void
  /** The groups that have a match, those with an exact one first. */
  query: QueryModel<SearchGroupModel[]>
  /** Whether the results for `searchText` have yet to arrive. */
  isPending: boolean
  /** Shown when there are no groups. */
  emptyHint: string
}

export const useRecordSearch = (): RecordSearchModel => {
  const { t } = useTranslation()
  const bookingPresenter = useBookingPresenter()
  const invoicePresenter = useInvoicePresenter()
  const { describeUnits, listBadges } = useItemLabels()
  const [searchText, setSearchText] = useState('')
  const search = useDebouncedValue(searchText.trim())
  const query = useApiQuery('searchRecords', search ? { query: { search } } : null, { isTransient: true })
  const isLoading = search !== '' && (query.isPreviousData || !(query.data || query.errorMessage))

  const presentGroup = <Row>(
    name: keyof SearchResults,
    { data, hasExactMatch, hasMore }: SearchGroup<Row>,
    getSummary: (row: Row) => RecordSummary,
  ): SearchGroupModel => ({
    name,
    title: t(`navigation.${name}`),
    hasExactMatch,
    records: data.map((row) => getSummary(row)),
    viewAll: hasMore ? { label: t(`search.viewAll.${name}`), route: { name, query: { search } } } : null,
  })

  const listGroups = ({ clients, items, bookings, invoices }: SearchResults): SearchGroupModel[] =>
    [
      presentGroup('clients', clients, ({ id, name, email, phone }) => ({
        key: id,
        title: name,
        lines: compact([phone, email]),
        route: { name: 'client', clientId: id },
      })),
      presentGroup('items', items, (item) => ({
        key: item.id,
        title: item.name,
        lines: [compact([describeUnits(item), item.category]).join(' · ')],
        badges: listBadges(item),
        route: { name: 'item', itemId: item.id },
      })),
      presentGroup('bookings', bookings, bookingPresenter.getSummary),
      presentGroup('invoices', invoices, (invoice) => invoicePresenter.getSummary(invoice, { hasClientName: true })),
    ]
      .filter(({ records }) => records.length > 0)
      .sort((first, second) => Number(second.hasExactMatch) - Number(first.hasExactMatch))

  return {
    searchText,
    setSearchText,
    query: { ...query, data: search ? query.data && listGroups(query.data) : [] },
    isPending: isLoading || search !== searchText.trim(),
    emptyHint: search && !isLoading ? t('search.noResults', { search }) : t('search.hint'),
  }
}
