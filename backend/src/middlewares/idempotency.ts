import { createHash } from 'node:crypto'
import { createReadStream } from 'node:fs'
import { and, eq, getTableColumns, sql } from 'drizzle-orm'
import type { Context, UserContext } from '../context'
import { statementBuilder } from '../db/database'
import { prepareQuery, prepareSelect } from '../db/rows'
import { deferStatement } from '../db/transaction'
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

const insertKey = prepareQuery<{ key: string }>(
  'insert_idempotency_key',
  statementBuilder
    .insert(idempotencyKeys)
    .values({
      userId: sql.placeholder('userId'),
      key: sql.placeholder('key'),
      requestHash: sql.placeholder('requestHash'),
      createdAt: sql.placeholder('now'),
    })
    .onConflictDoNothing()
    .returning({ key: idempotencyKeys.key }),
)

const selectKey = prepareSelect('select_idempotency_key', {
  table: idempotencyKeys,
  columns: getTableColumns(idempotencyKeys),
  where: [KEY_CONDITION],
})

const updateResponse = prepareQuery(
  'update_idempotent_response',
  statementBuilder
    .update(idempotencyKeys)
    .set({ responseBody: sql`${sql.placeholder('responseBody')}` })
    .where(KEY_CONDITION),
)

/** Each API key has idempotency keys of its own, because two programs can choose the same one. */
export const identifyRequest = async (
  { user, apiKey }: UserContext,
  key: string,
  endpointName: string,
  { file, ...input }: RequestInput,
): Promise<IdempotentRequest> => {
  if (key.length > MAX_KEY_LENGTH) {
    throw createFieldError(
      IDEMPOTENCY_HEADER,
      'too_long',
      `header must have at most ${MAX_KEY_LENGTH} characters`,
      MAX_KEY_LENGTH,
    )
  }
  const hash = createHash('sha256').update(JSON.stringify([endpointName, input]))
  if (file) {
    for await (const chunk of createReadStream(file.path)) {
      hash.update(chunk)
    }
  }
  return { userId: user.id, key: apiKey ? `${apiKey.id}:${key}` : key, requestHash: hash.digest('base64url') }
}

/** Returns the response body of an earlier success with this key, if there was one. */
export const findStoredResponse = async ({ db }: Context, request: IdempotentRequest): Promise<string | undefined> => {
  const [stored] = await selectKey(db, request)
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
  const { db, now } = context
  const insertedKeys = await insertKey(db, { ...request, now })
  const storedBody = insertedKeys.length === 0 ? await findStoredResponse(context, request) : undefined
  if (storedBody !== undefined) {
    return storedBody
  }
  const responseBody = await run()
  const bodyToStore = secretField ? JSON.stringify({ ...JSON.parse(responseBody), [secretField]: null }) : responseBody
  await deferStatement(db, updateResponse(db, { ...request, responseBody: bodyToStore }))
  return responseBody
}
