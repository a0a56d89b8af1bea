import { ApiError, getRequiredApiKeyScope, type ApiKeyScope, type Endpoint } from '@rentlark/contract'
import type { Role } from '@rentlark/domain'
import { customAlphabet } from 'nanoid'
import type { Context } from '../context'

const API_KEY_PREFIX = 'rlk_'

// Without punctuation, a double click selects the whole key. 40 characters hold 238 bits.
const generateRandomText = customAlphabet('0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz', 40)

export const generateApiKey = (): string => API_KEY_PREFIX + generateRandomText()

export const isApiKey = (token: string): boolean => token.startsWith(API_KEY_PREFIX)

export const assertApiKeyScope = (endpoint: Endpoint, scope: ApiKeyScope): void => {
  const requiredScope = getRequiredApiKeyScope(endpoint)
  if (requiredScope === 'none') {
    throw new ApiError('forbidden', 'this endpoint requires a session token, not an API key')
  }
  if (requiredScope === 'write' && scope !== 'write') {
    throw new ApiError('forbidden', `this endpoint requires an API key with scope write, not ${scope}`)
  }
}

/** Keeps an API key from deciding who the managers are, which would outlast the key's revocation. */
export const assertCallerMayManageRole = ({ apiKey }: Context, role: Role): void => {
  if (apiKey && role === 'manager') {
    throw new ApiError('forbidden', 'an API key may not invite or remove a manager')
  }
}
