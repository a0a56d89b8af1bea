import { setTimeout } from 'node:timers/promises'

const POLL_INTERVAL_MS = 25

/** Polls `getValue` until it returns a truthy value, and returns that. */
export const waitUntil = async <Value>(
  description: string,
  getValue: () => Value | Promise<Value>,
  timeoutMs = 20_000,
): Promise<NonNullable<Value>> => {
  const deadline = Date.now() + timeoutMs
  while (Date.now() < deadline) {
    const value = await getValue()
    if (value) {
      return value
    }
    await setTimeout(POLL_INTERVAL_MS)
  }
  throw new Error(`timeout of ${timeoutMs} ms exceeded while waiting for ${description}`)
}
