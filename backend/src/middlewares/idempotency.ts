import { createHash } from 'node:crypto'
import { and, eq, sql } from 'drizzle-orm'
import type { Context, UserContext } from '../context'
import { defineStatement } from '../db/database'
import { createFieldError } from '../errors'
import { idempotencyKeys } from '../models/requests.model'
import type { RequestInput } from './request-input'

export const IDEMPOTENCY_HEADER = 'Idempotency-Key'
export const MAX_KEY_LENGTH = 255

export type IdempotentRequest = Record<'userId' | 'key' | 'requestHash', string>

const KEY_CONDITION = and(
  eq(idempotencyKeys.userId, sql.placeholder('userId')),
  eq(idempotencyKeys.key, sql.placeholder('key')),
)

const insertKey = defineStatement((db) =>
  db
    .insert(idempotencyKeys)
    .values({
      userId: sql.placeholder('userId'),
      key: sql.placeholder('key'),
      requestHash: sql.placeholder('requestHash'),
      createdAt: sql.placeholder('now'),
    })
    .onConflictDoNothing()
    .prepare('insert_idempotency_key'),
)

const selectKey = defineStatement((db) =>
  db.select().from(idempotencyKeys).where(KEY_CONDITION).prepare('select_idempotency_key'),
)

const updateResponse = defineStatement((db) =>
  db
    .update(idempotencyKeys)
    .set({ responseBody: sql`${sql.placeholder('responseBody')}` })
    .where(KEY_CONDITION)
    .prepare('update_idempotent_response'),
)

/** Each API key has idempotency keys of its own, because two programs can choose the same one. */
export const identifyRequest = (
  { user, apiKey }: UserContext,
  key: string,
  endpointName: string,
  { file, ...input }: RequestInput,
): IdempotentRequest => {
  if (key.length > MAX_KEY_LENGTH) {
    throw createFieldError(
      IDEMPOTENCY_HEADER,
      'too_long',
      `header must have at most ${MAX_KEY_LENGTH} characters`,
      MAX_KEY_LENGTH,
    )
  }
  const hash = createHash('sha256')
    .update(JSON.stringify([endpointName, input]))
    .update(file?.content ?? '')
  return { userId: user.id, key: apiKey ? `${apiKey.id}:${key}` : key, requestHash: hash.digest('base64url') }
}

/** Returns the response body of an earlier success with this key, if there was one. */
export const findStoredResponse = async ({ db }: Context, request: IdempotentRequest): Promise<string | undefined> => {
  const [stored] = await selectKey(db).execute(request)
  if (stored && stored.requestHash !== request.requestHash) {
    throw createFieldError(IDEMPOTENCY_HEADER, 'duplicate', 'key was already used for a different request')
  }
  return stored?.responseBody
}

/**
 * Calls `run` at most once per key, in the caller's transaction. A concurrent repeat waits for that transaction. The
 * stored response has null in place of `secretField`.
 */
export const runOncePerKey = async (
  context: Context,
  request: IdempotentRequest,
  run: () => Promise<string>,
  secretField?: string,
): Promise<string> => {
  const { rowCount } = await insertKey(context.db).execute({ ...request, now: context.now })
  const storedBody = rowCount === 0 ? await findStoredResponse(context, request) : undefined
  if (storedBody !== undefined) {
    return storedBody
  }
  const responseBody = await run()
  await updateResponse(context.db).execute({
    ...request,
    responseBody: secretField ? JSON.stringify({ ...JSON.parse(responseBody), [secretField]: null }) : responseBody,
  })
  return responseBody
}
