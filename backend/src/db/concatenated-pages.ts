import type { ListQuery, Page } from '@rentlark/contract'
import { createCursorError } from './pagination'

type FetchSegment<Row> = (paging: Pick<ListQuery, 'limit' | 'cursor'>) => Promise<Page<Row>>

/**
 * Pages through several lists as one, each in the order of its own index. A list is read only when the page reaches
 * it, or to count it. The cursor is `<index of the list>.<cursor within it>`.
 */
export const fetchConcatenatedPage = async <Row>(
  { limit, cursor, includeTotal }: ListQuery,
  segments: FetchSegment<Row>[],
): Promise<Page<Row>> => {
  const [, startText, startCursor] = /^(\d)\.(.*)$/.exec(cursor || '0.') ?? []
  const startIndex = Number(startText)
  if (!segments[startIndex]) {
    throw createCursorError()
  }
  const data: Row[] = []
  let nextCursor: string | null = null
  let totalCount = 0
  for (const [index, fetchSegment] of segments.entries()) {
    const isOnPage: boolean = index >= startIndex && nextCursor === null
    if (!isOnPage && !includeTotal) {
      continue
    }
    const remainingCount = isOnPage ? limit - data.length : 0
    const page = await fetchSegment({
      limit: Math.max(remainingCount, 1),
      cursor: index === startIndex ? startCursor : undefined,
    })
    totalCount += page.totalCount ?? 0
    if (remainingCount > 0) {
      data.push(...page.data)
      nextCursor = page.nextCursor && `${index}.${page.nextCursor}`
    } else if (isOnPage && page.data.length > 0) {
      nextCursor = `${index}.`
    }
  }
  return { data, nextCursor, totalCount: includeTotal ? totalCount : undefined }
}
