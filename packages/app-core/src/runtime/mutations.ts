import { acceptsIdempotencyKey, ApiError, ENDPOINTS, isMutation, type EndpointName } from '@rentlark/contract'
import type { QueryClient } from '@tanstack/react-query'
import { nanoid } from 'nanoid'
import { forwardCall, implementApi, isTransientError, type ApiCall, type RentalApi } from '../api'
import { isLongList } from './long-lists'

/** Adds an idempotency key to each mutation. A repeat of a mutation whose outcome is unknown reuses its key. */
export const addIdempotencyKeys = (api: RentalApi): RentalApi => {
  const unresolvedKeys = new Map<string, string>()
  return implementApi(async (call) => {
    if (!acceptsIdempotencyKey(call.endpoint) || call.options.idempotencyKey) {
      return forwardCall(api, call)
    }
    // Files do not serialize, so each upload counts as a different request.
    const fingerprint = call.endpoint.upload ? nanoid() : JSON.stringify([call.name, call.input])
    const idempotencyKey = unresolvedKeys.get(fingerprint) ?? nanoid()
    unresolvedKeys.set(fingerprint, idempotencyKey)
    try {
      const result = await forwardCall(api, { ...call, options: { ...call.options, idempotencyKey } })
      unresolvedKeys.delete(fingerprint)
      return result
    } catch (error) {
      if (!isTransientError(error)) {
        unresolvedKeys.delete(fingerprint)
      }
      throw error
    }
  })
}

const invalidateBusinessQueries = (queryClient: QueryClient, { endpoint, input }: ApiCall): Promise<void> => {
  const invalidateQueries = (isLong: boolean): Promise<void> =>
    queryClient.invalidateQueries({
      queryKey: [input.businessId],
      // Refetching a deleted record would show an error on the screen that is about to close.
      predicate: ({ queryKey, state }) =>
        isLongList(state.data) === isLong &&
        (endpoint.method !== 'delete' || ENDPOINTS[queryKey[1] as EndpointName]?.path !== endpoint.path),
    })
  // A long list refetches in the background, so that a save does not wait for each of its pages.
  void invalidateQueries(true)
  return invalidateQueries(false)
}

/** Makes each mutation under a business refetch that business's visible queries before it resolves. */
export const addInvalidation = (api: RentalApi, queryClient: QueryClient): RentalApi =>
  implementApi(async (call) => {
    if (!isMutation(call.endpoint) || !call.endpoint.path.includes(':businessId')) {
      return forwardCall(api, call)
    }
    try {
      const result = await forwardCall(api, call)
      await invalidateBusinessQueries(queryClient, call)
      return result
    } catch (error) {
      // A conflict can mean that the screen shows an outdated state.
      if (error instanceof ApiError && error.status === 409) {
        await invalidateBusinessQueries(queryClient, call)
      }
      throw error
    }
  })
