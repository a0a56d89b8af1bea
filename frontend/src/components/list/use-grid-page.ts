import type { PagedQueryModel } from '@rentlark/app-core'
import { DEFAULT_PAGE_SIZE } from '@rentlark/contract'
import { useLocation, useNavigate } from 'react-router'

export interface GridPage<Row> {
  rows: Row[]
  /** The index of the first of `rows` in the whole list. */
  offset: number
  /** Undefined on the first page. */
  showPrevious: (() => void) | undefined
  /** Undefined on the last page. */
  showNext: (() => void) | undefined
}

/**
 * Shows the rows of `query` one page at a time, and loads the next page by its cursor. The history entry holds the
 * page index, so Back and reload keep it, and a new search, filter or order resets it.
 */
export const useGridPage = <Row>(query: PagedQueryModel<Row>): GridPage<Row> => {
  const { search, state } = useLocation()
  const navigate = useNavigate()
  const loadedRows = query.data ?? []
  const lastLoadedIndex = Math.max(0, Math.ceil(loadedRows.length / DEFAULT_PAGE_SIZE) - 1)
  const pageIndex = Math.min((state as { pageIndex?: number } | null)?.pageIndex ?? 0, lastLoadedIndex)
  const offset = pageIndex * DEFAULT_PAGE_SIZE

  const showPage = (index: number): void => {
    if (index > lastLoadedIndex) {
      void query.fetchNextPage()
    }
    void navigate({ search }, { replace: true, preventScrollReset: true, state: { pageIndex: index } })
  }

  return {
    rows: loadedRows.slice(offset, offset + DEFAULT_PAGE_SIZE),
    offset,
    showPrevious: pageIndex > 0 ? () => showPage(pageIndex - 1) : undefined,
    showNext: pageIndex < lastLoadedIndex || query.hasNextPage ? () => showPage(pageIndex + 1) : undefined,
  }
}
