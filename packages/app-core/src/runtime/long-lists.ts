import type { InfiniteData } from '@tanstack/react-query'

const MAX_SHORT_PAGE_COUNT = 2

/** Whether `data` is a paged list that is slow to refetch: its pages are requested one after another. */
export const isLongList = (data: unknown): data is InfiniteData<unknown> =>
  ((data as Partial<InfiniteData<unknown>> | undefined)?.pageParams?.length ?? 0) > MAX_SHORT_PAGE_COUNT

/** Returns the first pages of a long list, and otherwise undefined, for which `setQueryData` changes nothing. */
export const trimLongList = (data: unknown): InfiniteData<unknown> | undefined =>
  isLongList(data)
    ? { pages: data.pages.slice(0, MAX_SHORT_PAGE_COUNT), pageParams: data.pageParams.slice(0, MAX_SHORT_PAGE_COUNT) }
    : undefined
