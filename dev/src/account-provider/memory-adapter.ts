import type { Adapter, AdapterPayload } from 'oidc-provider'

/** Stores the records of one oidc-provider model for the life of the process. The provider checks their expiry. */
export const createMemoryAdapter = (): Adapter => {
  const payloads = new Map<string, AdapterPayload>()
  const findPayload = (field: 'uid' | 'userCode') => async (value: string) =>
    [...payloads.values()].find((payload) => payload[field] === value)

  return {
    upsert: async (id, payload) => void payloads.set(id, payload),
    find: async (id) => payloads.get(id),
    findByUid: findPayload('uid'),
    findByUserCode: findPayload('userCode'),
    consume: async (id) => void payloads.set(id, { ...payloads.get(id), consumed: Math.floor(Date.now() / 1000) }),
    destroy: async (id) => void payloads.delete(id),
    revokeByGrantId: async (grantId) =>
      payloads.forEach((payload, id) => payload.grantId === grantId && payloads.delete(id)),
  }
}
