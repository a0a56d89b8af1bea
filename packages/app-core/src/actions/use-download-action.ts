import { API_PREFIX, buildFileName, buildPath, ENDPOINTS, type EndpointName, type Endpoints } from '@rentlark/contract'
import axios from 'axios'
import { forwardCall, type BusinessApiInput } from '../api'
import { useRuntime } from '../runtime/runtime-context'
import { useBusiness } from '../session/business-context'
import type { Action } from './action'

type DownloadName = {
  [Name in EndpointName]: Endpoints[Name] extends { download: string } ? Name : never
}[EndpointName]

interface DownloadOptions extends Pick<Action, 'label' | 'icon' | 'variant' | 'disabledReason'> {
  /** Names the file on the phone. The default is `label`. */
  title?: string
}

type CreateDownloadAction = <Name extends DownloadName>(
  name: Name,
  input: BusinessApiInput<Name>,
  options: DownloadOptions,
) => Action

/** Returns a function that creates the action which opens or saves the file of an endpoint. */
export const useDownloadAction = (): CreateDownloadAction => {
  const { api, platform } = useRuntime()
  const { business } = useBusiness()
  return (name, businessInput, { title, ...action }) => ({
    icon: 'download',
    ...action,
    perform: () => {
      const { path, download: mediaType } = ENDPOINTS[name]
      const input: Record<string, unknown> = { businessId: business.id, ...businessInput }
      return platform.downloads.openDownload({
        url: axios.getUri({ url: platform.serverUrl + API_PREFIX + buildPath(path, input), params: input.query }),
        mediaType,
        fileName: buildFileName(title ?? action.label, mediaType),
        loadContent: () => forwardCall(api, { name, input, options: {} }) as Promise<ArrayBuffer>,
      })
    },
  })
}
