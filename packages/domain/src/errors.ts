export type RuleErrorCode = 'invalid_transition' | 'stale_change' | 'amount_exceeds_balance' | 'nothing_to_invoice'

/** A violated business rule. The server responds with the API error of the same `code` and `details`. */
export class RuleError extends Error {
  override readonly name = 'RuleError'

  constructor(
    readonly code: RuleErrorCode,
    message: string,
    readonly details?: Record<string, unknown>,
  ) {
    super(message)
  }
}
