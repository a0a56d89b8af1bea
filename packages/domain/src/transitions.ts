import { RuleError } from './errors'

/** For each action, the statuses that allow it and the status that results. */
export type TransitionTable<Status extends string, Action extends string> = Record<
  Action,
  { from: readonly Status[]; to: Status }
>

export const canTransition = <Status extends string, Action extends string>(
  table: TransitionTable<Status, Action>,
  status: NoInfer<Status>,
  action: NoInfer<Action>,
): boolean => table[action].from.includes(status)

/** Returns the status after `action`. Throws `invalid_transition` if `status` does not allow it. */
export const getNextStatus = <Status extends string, Action extends string>(
  table: TransitionTable<Status, Action>,
  status: NoInfer<Status>,
  action: NoInfer<Action>,
): Status => {
  if (!canTransition(table, status, action)) {
    throw new RuleError('invalid_transition', `action ${action} is not allowed in status ${status}`)
  }
  return table[action].to
}
