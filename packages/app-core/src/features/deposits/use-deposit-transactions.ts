import type { Booking, DepositTransaction } from '@rentlark/contract'
import { LIMITS } from '@rentlark/domain'
import { useApiQuery, type QueryModel } from '../..'

/** A booking's deposit ledger, newest first. */
export const useDepositTransactions = ({ id: bookingId }: Booking): QueryModel<DepositTransaction[]> => {
  const query = useApiQuery('listDepositTransactions', { bookingId, query: { limit: LIMITS.pageSize } })
  return { ...query, data: query.data?.data }
}
