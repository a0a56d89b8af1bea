import type { Membership } from '@rentlark/contract'
import { AUDIT_ACTIONS, AUDIT_RECORD_TYPES, LIMITS } from '@rentlark/domain'
import {
  compact,
  useApiQuery,
  useFilters,
  useNavigation,
  useTranslation,
  type FilterModel,
  type FilterSpec,
  type Option,
  type OptionSource,
  type PagedQueryModel,
} from '../..'
import { useAuditEntries, type AuditEntry } from './use-audit-entries'

const createMemberOption = ({ id, name, email }: Membership): Option => ({
  value: id,
  label: name,
  description: email ?? undefined,
})

/** Offers the managers, who make most changes, and finds clients too. */
const ACTOR_SOURCE: OptionSource = {
  key: 'actors',
  searchOptions: async (api, search) =>
    (await api.listMemberships({ query: search ? { search } : { role: 'manager' } })).data.map(createMemberOption),
  loadOption: async (api, membershipId) => createMemberOption(await api.getMembership({ membershipId })),
}

export const useAuditLog = (): FilterModel & { query: PagedQueryModel<AuditEntry> } => {
  const { t, locale } = useTranslation()
  const { apiKeyId } = useNavigation().query
  const keyPage = useApiQuery('listApiKeys', { query: { limit: LIMITS.pageSize } }).data
  const apiKeys = keyPage?.data.filter(({ scope }) => scope === 'write') ?? []
  const sortOptions = (options: Option[]): Option[] =>
    options.sort((first, second) => first.label.localeCompare(second.label, locale))

  const filterModel = useFilters(
    compact<FilterSpec>([
      { name: 'actorId', type: 'picker', label: t('audit.filters.actor'), source: ACTOR_SOURCE },
      {
        name: 'recordType',
        type: 'single',
        label: t('audit.filters.recordType'),
        options: sortOptions(
          AUDIT_RECORD_TYPES.map((value) => ({ value, label: t(`audit.recordTypes.${value}.name`) })),
        ),
      },
      {
        name: 'action',
        type: 'single',
        label: t('audit.filters.action'),
        options: sortOptions(AUDIT_ACTIONS.map((value) => ({ value, label: t(`audit.actions.${value}.name`) }))),
      },
      { name: 'from', type: 'date', label: t('bookings.filters.from') },
      { name: 'to', type: 'date', label: t('bookings.filters.to') },
      (apiKeys.length > 0 || Boolean(apiKeyId)) && {
        name: 'apiKeyId',
        type: 'single',
        label: t('audit.recordTypes.api_key.name'),
        options: apiKeys.map(({ id, name }) => ({ value: id, label: name })),
      },
    ]),
  )
  return { ...filterModel, query: useAuditEntries(filterModel.filterQuery) }
}
