import { expect, test } from '@jest/globals'
import { ENDPOINTS, idSchema, isMutation, type EndpointName } from '@rentlark/contract'
import type { Role } from '@rentlark/domain'
import { createKeyCaller, type RequestInput } from '@rentlark/dev/testing'
import { ROUTES } from '../src/routes'
import {
  addClientScenario,
  createScenario,
  ENDPOINT_NAMES,
  getSample,
  INTERNAL_NOTES,
  listValues,
  replaceValue,
  sendRequest,
  setUpScenarioServer,
  type Scenario,
} from './support/endpoint-samples'

const SESSION_ONLY_PATH = /\/(api-keys|calendar-feeds|notifications)\b/

const server = setUpScenarioServer()

/** A member, with a request that is theirs to make. */
interface Party {
  scenario: Scenario
  role: Role
  input: RequestInput
}

interface Attempt {
  description: string
  caller?: { token: string }
  input: RequestInput
  expectedStatuses: number[]
  /** Text that the response must not contain. */
  secrets?: string[]
}

const SUCCESS_STATUSES = [200, 201, 204]

const prepareParty = async (name: EndpointName, scenario: Scenario, role: Role): Promise<Party> => ({
  scenario,
  role,
  input: await getSample(name).prepareInput(scenario, role),
})

/** Sends each request in turn, and describes every response that is not as expected. */
const listViolations = async (name: EndpointName, attempts: Attempt[]) => {
  const violations: string[] = []
  for (const { description, caller, input, expectedStatuses, secrets = [] } of attempts) {
    const { status, text } = await sendRequest(server, name, input, caller)
    if (!expectedStatuses.includes(status)) {
      violations.push(`${description}: status ${status} is not ${expectedStatuses.join(' or ')}: ${text.slice(0, 200)}`)
    }
    violations.push(
      ...secrets.filter((secret) => text.includes(secret)).map((secret) => `${description}: response has ${secret}`),
    )
  }
  return violations
}

const isFilter = (path: string) => path.startsWith('query.') && path !== 'query.businessId'

const getRefusalStatuses = (path: string) => {
  // A change id is only compared with that of the booking's pending change, so every other id is stale.
  if (path === 'body.changeId') {
    return [409]
  }
  // A filter on a record that the caller cannot read may also match nothing.
  return isFilter(path) ? [200, 404] : [404]
}

/** The request of `unauthorizedParty` with each id of `owner`, with all of them, with no filter, and unchanged. */
const listUnauthorizedAttempts = (
  name: EndpointName,
  description: string,
  owner: Party,
  unauthorizedParty: Party,
): Attempt[] => {
  const caller = unauthorizedParty.scenario[unauthorizedParty.role]
  const { businessMarker, clientMarker } = owner.scenario
  const secrets = [clientMarker, businessMarker].filter(
    (marker) => marker !== unauthorizedParty.scenario.businessMarker,
  )
  const ownValues = new Map(listValues(unauthorizedParty.input))
  const foreignIds = listValues(owner.input).filter(
    ([path, value]) =>
      idSchema.safeParse(value).success &&
      value !== ownValues.get(path) &&
      (path.includes('.') || ENDPOINTS[name].path.includes(`:${path}`)),
  )
  const recordIds = foreignIds.filter(([path]) => !path.endsWith('businessId'))
  const filters = foreignIds.filter(([path]) => isFilter(path))
  const createAttempt = (variant: string, values: [string, unknown][], expectedStatuses: number[]): Attempt => ({
    description: `${description}, ${variant}`,
    caller,
    input: values.reduce((input, [path, value]) => replaceValue(input, path, value), unauthorizedParty.input),
    expectedStatuses,
    secrets,
  })
  return [
    ...foreignIds.map(([path, id]) => createAttempt(`foreign ${path}`, [[path, id]], getRefusalStatuses(path))),
    ...[recordIds, foreignIds]
      .filter((ids) => ids.length > 1)
      .map((ids) =>
        createAttempt(`${ids.length} foreign ids`, ids, ids.length === filters.length ? [200, 404] : [404]),
      ),
    ...(filters.length > 0
      ? [
          createAttempt(
            'no filter',
            filters.map(([path]) => [path, undefined]),
            [200],
          ),
        ]
      : []),
    createAttempt('own ids', [], SUCCESS_STATUSES),
  ]
}

const listApiKeyAttempts = async (
  name: EndpointName,
  { scenario, role, input }: Party,
  otherBusinessParty: Party,
): Promise<Attempt[]> => {
  const [readKey, writeKey, foreignKey] = await Promise.all([
    createKeyCaller(server, scenario.manager, 'read'),
    createKeyCaller(server, scenario.manager, 'write'),
    createKeyCaller(server, otherBusinessParty.scenario.manager, 'write'),
  ])
  const acceptsKey = name === 'getMedia' || (role === 'manager' && !SESSION_ONLY_PATH.test(ENDPOINTS[name].path))
  const acceptsReadKey = acceptsKey && !isMutation(ENDPOINTS[name]) && name !== 'listInvites'
  return [
    { description: 'read-only key', caller: readKey, input, expectedStatuses: [acceptsReadKey ? 200 : 403] },
    acceptsKey
      ? { description: "another business's key", caller: foreignKey, input, expectedStatuses: [404] }
      : { description: 'read-write key', caller: writeKey, input, expectedStatuses: [403] },
  ]
}

const listRefusedAttempts = async (name: EndpointName, owner: Party): Promise<Attempt[]> => {
  const { access, roles } = getSample(name)
  const { scenario, role, input } = owner
  const otherBusinessParty = await prepareParty(name, await createScenario(server), role)
  const attempts: Attempt[] = [{ description: 'anonymous', input, expectedStatuses: [401] }]
  if (access !== 'user' && roles.length === 1) {
    const caller = role === 'client' ? scenario.manager : scenario.client
    attempts.push({ description: 'wrong role', caller, input, expectedStatuses: [403] })
  }
  if (role === roles[0]) {
    attempts.push(...(await listApiKeyAttempts(name, owner, otherBusinessParty)))
  }
  if (role === 'client') {
    const otherClient = await prepareParty(name, await addClientScenario(scenario), role)
    attempts.push(...listUnauthorizedAttempts(name, 'another client', owner, otherClient))
  }
  return [...attempts, ...listUnauthorizedAttempts(name, `another business's ${role}`, owner, otherBusinessParty)]
}

test('binds every endpoint to exactly one route', () => {
  const countRoutes = (name: EndpointName) =>
    ROUTES.filter(({ method, path }) => method === ENDPOINTS[name].method && path === ENDPOINTS[name].path).length

  expect(ENDPOINT_NAMES.filter((name) => countRoutes(name) !== 1)).toEqual([])
})

test.each(ENDPOINT_NAMES)('%s serves only its authorized callers', async (name) => {
  const { access, roles } = getSample(name)
  expect(ENDPOINTS[name].access).toEqual(access)

  for (const role of roles) {
    const owner = await prepareParty(name, await createScenario(server), role)
    const caller = access === 'public' ? undefined : owner.scenario[role]

    expect(await listViolations(name, caller ? await listRefusedAttempts(name, owner) : [])).toEqual([])

    const { status, text } = await sendRequest(server, name, owner.input, caller)
    expect(`${status} ${text}`).toMatch(/^20[014] (?!{"data":\[])/)
    expect(role === 'client' && text.includes(INTERNAL_NOTES)).toBe(false)
    if (role === 'client' && text.startsWith('{"data":')) {
      const search = replaceValue(owner.input, 'query.search', INTERNAL_NOTES)
      const unmatchedSearch = replaceValue(owner.input, 'query.search', 'No such text')
      expect(await sendRequest(server, name, search, caller)).toEqual(
        await sendRequest(server, name, unmatchedSearch, caller),
      )
    }
  }
})
