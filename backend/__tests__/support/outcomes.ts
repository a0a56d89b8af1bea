/** Returns the sorted outcomes of concurrent calls: "ok" or the error code. */
export const listOutcomes = async (calls: Promise<unknown>[]) =>
  (await Promise.allSettled(calls)).map((result) => (result.status === 'fulfilled' ? 'ok' : result.reason.code)).sort()
