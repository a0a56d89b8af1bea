import { ENDPOINTS, type Endpoint, type EndpointName } from '@rentlark/contract'
import type { Role } from '@rentlark/domain'
import { encodeRequest, type EncodedRequest, type RequestInput, type TestServer } from '@rentlark/dev/testing'
import { PUBLIC_SAMPLES, USER_SAMPLES } from './account-samples'
import { ADMINISTRATION_SAMPLES } from './administration-samples'
import { DATA_SAMPLES } from './data-samples'
import { CLIENT_SAMPLES, MEMBER_SAMPLES } from './member-samples'
import { RENTAL_SAMPLES } from './rental-samples'
import type { Samples } from './sample'
import type { Scenario } from './scenario'

export * from './scenario'

export const ENDPOINT_NAMES = Object.keys(ENDPOINTS) as EndpointName[]

/** The group of a sample states the expected access, independently of the endpoint table. */
const SAMPLE_GROUPS: { access: Endpoint['access']; samples: Samples }[] = [
  { access: 'public', samples: PUBLIC_SAMPLES },
  { access: 'user', samples: USER_SAMPLES },
  { access: ['client'], samples: CLIENT_SAMPLES },
  { access: ['manager', 'client'], samples: MEMBER_SAMPLES },
  { access: ['manager'], samples: { ...ADMINISTRATION_SAMPLES, ...RENTAL_SAMPLES, ...DATA_SAMPLES } },
]

export const getSample = (name: EndpointName) => {
  const group = SAMPLE_GROUPS.find(({ samples }) => name in samples)
  if (!group) {
    throw new Error(`endpoint ${name} has no sample in backend/__tests__/support/endpoint-samples`)
  }
  const { access, samples } = group
  return {
    access,
    /** The scenario's members for whom the sample succeeds. */
    roles: typeof access === 'string' ? (['client'] as const) : access,
    prepareInput: async (scenario: Scenario, role: Role) =>
      ({ businessId: scenario.manager.business.id, ...(await samples[name]!(scenario, role)) }) as RequestInput,
  }
}

export const sendEncodedRequest = async (server: TestServer, { path, ...options }: EncodedRequest) => {
  const response = await fetch(server.url + path, options)
  return { status: response.status, text: await response.text() }
}

export const sendRequest = async (
  server: TestServer,
  name: EndpointName,
  input: RequestInput,
  caller?: { token: string },
) => sendEncodedRequest(server, await encodeRequest(name, input, caller?.token))

/** Returns every value within `input`, nested ones included, by its dot-separated path. */
export const listValues = (input: unknown, prefix = ''): [path: string, value: unknown][] =>
  Object.entries(typeof input === 'object' ? (input ?? {}) : {}).flatMap(([key, value]): [string, unknown][] => [
    [prefix + key, value],
    ...listValues(value, `${prefix}${key}.`),
  ])

/** Returns a copy of `input` with `value` at the dot-separated `path`. */
export const replaceValue = (input: RequestInput | undefined, path: string, value: unknown): RequestInput => {
  const [key = '', ...nestedKeys] = path.split('.')
  const child = nestedKeys.length > 0 ? replaceValue(input?.[key] as RequestInput, nestedKeys.join('.'), value) : value
  return Object.assign(Array.isArray(input) ? [] : {}, input, { [key]: child })
}
