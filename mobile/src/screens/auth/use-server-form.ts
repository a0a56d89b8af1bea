import { defineForm, useTranslation, type AnyFormDefinition } from '@rentlark/app-core'
import { NetworkError } from '@rentlark/app-core/api'
import { serverInfoSchema } from '@rentlark/contract'
import * as z from 'zod'
import { useDependencies } from '../../context/dependencies-context'
import { formatServerUrl, parseServerUrl, useServer } from '../../context/server-context'

const serverFormSchema = z.object({ address: z.string() })

/** The form that changes the server. It accepts only an address at which Rentlark responds. */
export const useServerFormDefinition = (): AnyFormDefinition => {
  const { t } = useTranslation()
  const { createApi } = useDependencies()
  const server = useServer()
  return defineForm({
    title: t('phone.server.title'),
    description: t('phone.server.description'),
    submitLabel: t('phone.server.connect'),
    schema: serverFormSchema,
    initialValues: { address: formatServerUrl(server.url) },
    fields: {
      address: { type: 'text', autoComplete: 'url', label: t('phone.server.address'), hint: t('phone.server.hint') },
    },
    validate: ({ address }) => ({ address: !parseServerUrl(address) && t('phone.server.invalid') }),
    toInput: ({ address }) => ({ address: parseServerUrl(address) ?? '' }),
    submit: async ({ address }) => {
      const serverInfo = await createApi({ serverUrl: address })
        .getServerInfo()
        .catch(() => null)
      if (!serverInfoSchema.safeParse(serverInfo).success) {
        throw new NetworkError(`no Rentlark server responded at ${address}`)
      }
      await server.changeUrl(address)
    },
    isAvailableOffline: true,
  })
}
