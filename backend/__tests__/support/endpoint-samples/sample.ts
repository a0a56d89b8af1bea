import type { BusinessApiInput } from '@rentlark/app-core/api'
import type { EndpointName } from '@rentlark/contract'
import type { Role } from '@rentlark/domain'
import type { Scenario } from './scenario'

/**
 * For each endpoint, a function that prepares the scenario and returns a request that succeeds for `role`. It sets
 * every id that the endpoint accepts, and makes a list hold at least one row.
 */
export type Samples = {
  [Name in EndpointName]?: (scenario: Scenario, role: Role) => BusinessApiInput<Name> | Promise<BusinessApiInput<Name>>
}

type IdGetterName = Extract<keyof Scenario, `get${string}`>

/** Returns a sample that has the path parameter `name`, and `input`. */
export const selectRecord =
  <Name extends string, const Input extends object = object>(name: Name, getterName: IdGetterName, input?: Input) =>
  async (scenario: Scenario) =>
    ({ ...input, [name]: await scenario[getterName]() }) as Record<NoInfer<Name>, string> & NoInfer<Input>

/** Returns a sample that needs a record, but not its id. */
export const requireRecord =
  <const Input extends object = object>(getterName: IdGetterName, input?: Input) =>
  async (scenario: Scenario) => {
    await scenario[getterName]()
    return { ...input } as NoInfer<Input>
  }
