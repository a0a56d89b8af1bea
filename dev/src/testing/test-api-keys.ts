import { bindBusiness, createHttpApi, type BusinessApi } from '@rentlark/app-core/api'
import type { RunningServer } from '@rentlark/backend/server'
import type { ApiKeyScope } from '@rentlark/contract'
import type { TestMember } from './test-users'

/** Returns the API of the manager's business, authenticated by a new API key named "Website". */
export const createKeyCaller = async (
  server: RunningServer,
  manager: TestMember,
  scope: ApiKeyScope,
): Promise<BusinessApi & { apiKeyId: string; token: string }> => {
  const { id: apiKeyId, secret } = await manager.createApiKey({ body: { name: 'Website', scope } })
  const token = secret ?? ''
  const api = createHttpApi({ serverUrl: server.createContext().config.publicUrl, getToken: () => token })
  return { ...bindBusiness(api, manager.business.id), apiKeyId, token }
}
