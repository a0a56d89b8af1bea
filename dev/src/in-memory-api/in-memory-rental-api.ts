import { implementApi, NetworkError, type ApiCall, type ApiOptions, type RentalApi } from '@rentlark/app-core/api'
import { ApiError } from '@rentlark/contract'
import { RuleError } from '@rentlark/domain'
import { createInMemoryCardProcessor } from '../payment-gateway'
import { dispatchCall } from './dispatch'
import { createStore, type Store } from './store'

/** The spec's resources in memory, for screen tests. It calls the domain rules, does no I/O and sends no mail. */
export class InMemoryRentalApi {
  readonly processor = createInMemoryCardProcessor()
  /** While true, every call rejects with `NetworkError`. */
  isOffline = false
  #store = createStore()
  #lastCall: Promise<unknown> = Promise.resolve()

  /** Replaces `createHttpApi`. */
  readonly createApi = ({ getToken }: Pick<ApiOptions, 'getToken'> = {}): RentalApi =>
    implementApi((call) => {
      const token = getToken?.() ?? ''
      const result = this.#lastCall.then(() => this.#runTransaction(token, call))
      this.#lastCall = result.catch(() => undefined)
      return result
    })

  /** Returns the code that the server would have mailed to `email`. */
  readonly readEmailCode = async (email: string): Promise<string> => this.#store.emailCodes[email] ?? ''

  /** Calls run one at a time on a copy of the store, which replaces the store only after a success. */
  async #runTransaction(token: string, call: ApiCall): Promise<unknown> {
    if (this.isOffline) {
      throw new NetworkError('isOffline is true')
    }
    const store = JSON.parse(JSON.stringify(this.#store)) as Store
    const result = await dispatchCall({ store, now: Date.now(), processor: this.processor }, token, call).catch(
      (error: unknown) => {
        throw error instanceof RuleError ? new ApiError(error.code, error.message, error.details) : error
      },
    )
    this.#store = store
    return result
  }
}
