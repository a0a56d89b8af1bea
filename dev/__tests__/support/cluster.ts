import { randomInt, randomUUID } from 'node:crypto'
import { setTimeout } from 'node:timers/promises'
import { afterEach, expect } from '@jest/globals'
import { createHttpApi, forwardCall, hasErrorCode, implementApi, NetworkError } from '@rentlark/app-core/api'
import { ApiError } from '@rentlark/contract'
import { createDeployment, type Deployment, type Replica, type ReplicaOptions } from '@rentlark/dev/production'
import { loadMember, type TestUser } from '@rentlark/dev/testing'

const RETRY_TIMEOUT_MS = 120_000
const RETRY_DELAY_MS = 100

const deployments: Deployment[] = []

afterEach(async () => {
  await Promise.all(deployments.splice(0).map((deployment) => deployment.stop()))
})

/** Returns a deployment that is removed after the test. */
export const createTestDeployment = async () => {
  const deployment = await createDeployment()
  deployments.push(deployment)
  return deployment
}

/** Sends each call to a random replica, and repeats it with the same idempotency key after a 503 or a lost connection. */
const addFailover = ({ user, token }: TestUser, replicas: Replica[]): TestUser => {
  const apis = replicas.map(({ url }) => createHttpApi({ serverUrl: url, getToken: () => token }))
  const api = implementApi(async (call) => {
    const options = { idempotencyKey: randomUUID(), ...call.options }
    const deadline = Date.now() + RETRY_TIMEOUT_MS
    for (;;) {
      try {
        return await forwardCall(apis[randomInt(apis.length)]!, { ...call, options })
      } catch (error) {
        if (Date.now() > deadline || !(error instanceof NetworkError || hasErrorCode(error, 'service_unavailable'))) {
          throw error
        }
        await setTimeout(RETRY_DELAY_MS)
      }
    }
  })
  return { ...api, user, token }
}

/** Starts two production replicas together on an empty database, and creates a business with one approved client. */
export const startCluster = async (options?: Partial<ReplicaOptions>) => {
  const deployment = await createTestDeployment()
  const replicas = await Promise.all([deployment.startReplica(options), deployment.startReplica(options)])
  const owner = await deployment.signIn(replicas[0])
  const { id: businessId } = await owner.createBusiness({
    body: { name: 'Harbour Hire', currency: 'USD', timeZone: 'UTC' },
  })
  const manager = await loadMember(addFailover(owner, replicas), businessId)
  const client = await manager.createMembership({ body: { name: 'Carl Client', email: 'carl@example.test' } })
  await manager.approveOnboarding({ membershipId: client.id })
  return {
    deployment,
    replicas,
    manager,
    client,
    /** Calls only the first replica, and reports its failures. */
    directManager: await loadMember(owner, businessId),
    signInNewUser: async () => addFailover(await deployment.signIn(replicas[0]), replicas),
  }
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>

/** Calls `run` for each of `elements`, at most `callerCount` at a time. */
export const mapConcurrently = async <Element, Result>(
  elements: Element[],
  callerCount: number,
  run: (element: Element) => Promise<Result>,
) => {
  const results: Result[] = []
  const entries = elements.entries()
  const runCaller = async () => {
    for (const [index, element] of entries) {
      results[index] = await run(element)
    }
  }
  await Promise.all(Array.from({ length: callerCount }, runCaller))
  return results
}

export const listIndexes = (count: number) => [...Array(count).keys()]

/** Resolves to "ok", or to the code of the refusal. */
export const getOutcome = (call: Promise<unknown>) =>
  call.then(
    () => 'ok',
    (error) => {
      expect(error).toBeInstanceOf(ApiError)
      return error.code as string
    },
  )

export const countValues = (values: string[]) =>
  values.reduce<Record<string, number>>(
    (counts, value) => Object.assign(counts, { [value]: (counts[value] ?? 0) + 1 }),
    {},
  )
