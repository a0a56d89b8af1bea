/** A running clock that a test can move. */
export interface TestClock {
  getTime: () => number
  /** `instant` is an ISO 8601 date and time. A session expires 90 days after its sign-in, on this clock. */
  setTime: (instant: string) => void
  advanceTime: (durationMs: number) => void
  resetTime: () => void
}

export const createTestClock = (): TestClock => {
  let offsetMs = 0
  return {
    getTime: () => Date.now() + offsetMs,
    setTime: (instant) => (offsetMs = Date.parse(instant) - Date.now()),
    advanceTime: (durationMs) => (offsetMs += durationMs),
    resetTime: () => (offsetMs = 0),
  }
}
