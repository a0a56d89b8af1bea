import type { Membership } from '@rentlark/contract'
import type { Option, OptionSource } from '../..'

const createClientOption = ({ id, name, email, phone }: Membership): Option => ({
  value: id,
  label: name,
  description: email ?? phone ?? undefined,
})

export const CLIENT_SOURCE: OptionSource = {
  key: 'clients',
  searchOptions: async (api, search) =>
    (await api.listMemberships({ query: { role: 'client', search } })).data.map(createClientOption),
  loadOption: async (api, membershipId) => createClientOption(await api.getMembership({ membershipId })),
}
