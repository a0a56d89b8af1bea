import { ApiError, isMutation } from '@rentlark/contract'
import { createStore, type StoreApi } from 'zustand'
import { forwardCall, implementApi, NetworkError, ProxyError, type ApiCall, type RentalApi } from '../api'
import type { Platform } from './platform'

const SLOW_READ_TIMEOUT_MS = 8000
const HEALTH_POLL_INTERVAL_MS = 3000

export interface Connectivity {
  store: StoreApi<{ isOffline: boolean }>
  /** Calls through this API update `store`. */
  api: RentalApi
  /** Follows the network state, and polls the server while offline. Returns the stop function. */
  start: () => () => void
}

/** Rejects with `service_unavailable` instead of `ProxyError` if the server passes its health check. */
const sendCall = (serverApi: RentalApi, call: ApiCall): Promise<unknown> =>
  forwardCall(serverApi, call).catch(async (error: unknown) => {
    if (error instanceof ProxyError && call.name !== 'getHealth') {
      await serverApi.getHealth()
      throw new ApiError('service_unavailable', error.message)
    }
    throw error
  })

/** The app is offline after a network loss, a failed request or a slow read, until the server next responds. */
export const createConnectivity = (platform: Platform, serverApi: RentalApi): Connectivity => {
  const store = createStore(() => ({ isOffline: false }))
  const setOffline = (isOffline: boolean): void => {
    if (isOffline !== store.getState().isOffline) {
      store.setState({ isOffline })
    }
  }

  const api = implementApi(async (call) => {
    const slowReadTimer = isMutation(call.endpoint)
      ? undefined
      : setTimeout(() => setOffline(true), SLOW_READ_TIMEOUT_MS)
    try {
      const result = await sendCall(serverApi, call)
      setOffline(false)
      return result
    } catch (error) {
      if (!call.options.signal?.aborted) {
        setOffline(error instanceof NetworkError)
      }
      throw error
    } finally {
      clearTimeout(slowReadTimer)
    }
  })

  const pollServer = (): void => {
    if (store.getState().isOffline) {
      // The store records the outcome.
      api.getHealth().catch(() => undefined)
    }
  }

  const start = (): (() => void) => {
    const pollTimer = setInterval(pollServer, HEALTH_POLL_INTERVAL_MS)
    const unsubscribe = platform.subscribeToNetwork((isConnected) => (isConnected ? pollServer() : setOffline(true)))
    return () => {
      clearInterval(pollTimer)
      unsubscribe()
    }
  }

  return { store, api, start }
}
