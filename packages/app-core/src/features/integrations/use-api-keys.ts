import { API_KEY_SCOPES, API_PREFIX, apiKeyInputSchema, buildPath, BUSINESS_PATH, ENDPOINTS } from '@rentlark/contract'
import { LIMITS } from '@rentlark/domain'
import {
  compact,
  defineForm,
  useApi,
  useBusiness,
  useRelatedList,
  useRuntime,
  useTranslation,
  type Action,
} from '../..'
import { useCredentialPresenter, type CredentialsModel } from './use-credential-presenter'

export const useApiKeys = (): CredentialsModel => {
  const { t } = useTranslation()
  const api = useApi()
  const { secret, revealSecret, getSummary, createRevokeAction } = useCredentialPresenter('keys')

  const form = defineForm({
    title: t('integrations.keys.create'),
    submitLabel: t('integrations.keys.create'),
    schema: apiKeyInputSchema,
    initialValues: { name: '', scope: 'read' },
    fields: {
      name: { type: 'text', label: t('common.name'), hint: t('integrations.keys.nameHint') },
      scope: {
        type: 'choice',
        label: t('integrations.keys.scope'),
        options: API_KEY_SCOPES.map((value) => ({
          value,
          label: t(`integrations.keys.scopes.${value}`),
          description: t(`integrations.keys.scopeDescriptions.${value}`),
        })),
      },
    },
    submit: async (body) => {
      const apiKey = await api.createApiKey({ body })
      revealSecret(apiKey, apiKey.secret)
    },
  })

  const list = useRelatedList('listApiKeys', {
    title: t('businessSettings.api.title'),
    emptyHint: t('integrations.keys.emptyHint'),
    actions: [{ label: form.title, icon: 'add', variant: 'primary', form }],
    query: { limit: LIMITS.pageSize },
    getSummary: (apiKey) => ({
      ...getSummary(apiKey, t('integrations.keys.suffix', { suffix: apiKey.secretSuffix })),
      badges: [
        {
          label: t(`integrations.keys.scopes.${apiKey.scope}`),
          tone: apiKey.scope === 'write' ? 'warning' : 'neutral',
        },
      ],
      menuActions: compact<Action>([
        apiKey.scope === 'write' && {
          label: t('integrations.keys.viewActivity'),
          icon: 'auditLog',
          route: { name: 'auditLog', query: { apiKeyId: apiKey.id } },
        },
        createRevokeAction(apiKey, () => api.revokeApiKey({ apiKeyId: apiKey.id })),
      ]),
    }),
  })
  return { ...list, icon: 'apiKey', description: t('businessSettings.api.description'), secret }
}

/** The addresses that a developer needs beside a key. */
export const useApiAddresses = (): { label: string; value: string }[] => {
  const { t } = useTranslation()
  const apiUrl = useRuntime().platform.serverUrl + API_PREFIX
  const businessId = useBusiness().business.id
  return [
    { label: t('integrations.reference.baseUrl'), value: apiUrl + buildPath(BUSINESS_PATH, { businessId }) },
    { label: t('integrations.reference.openApi'), value: apiUrl + ENDPOINTS.getOpenApiDocument.path },
  ]
}
