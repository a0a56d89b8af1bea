import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query'
import { useBusiness } from '../..'

interface SelectedItems {
  itemIds: string[]
  setItemIds: (itemIds: string[]) => void
}

/** The items that a client has collected for one request. The query cache stores them, per user, until sign-out. */
export const useSelectedItems = (): SelectedItems => {
  const queryClient = useQueryClient()
  const queryKey = ['selectedItems', useBusiness().business.id]
  const { data: itemIds = [] } = useQuery<string[]>({ queryKey, queryFn: skipToken })
  return { itemIds, setItemIds: (nextIds) => void queryClient.setQueryData(queryKey, nextIds) }
}
