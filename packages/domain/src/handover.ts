import { ADDONS, type AddonName } from './addons'
import type { ChecklistResult, InspectionKind } from './enums'

export type HandoverKind = Exclude<InspectionKind, 'periodic'>

/** An `itemId` of null covers the whole booking. `at` is in epoch milliseconds. */
export interface InspectionStamp {
  kind: InspectionKind
  itemId: string | null
  at: number
}

export interface ChecklistChange {
  label: string
  from: ChecklistResult
  to: ChecklistResult
}

type Checklist = readonly { label: string; result: ChecklistResult }[]

/**
 * Returns the `itemId` of each inspection that a pickup or a return takes. A single unit with a meter has its own,
 * because a reading belongs to one item. All other items share one, whose `itemId` is null.
 */
export const listInspectionSubjects = (
  addonName: AddonName,
  items: readonly { itemId: string; qty: number }[],
): (string | null)[] => {
  const hasMeter = ADDONS[addonName].meterKey !== null
  const itemIds = items.filter(({ qty }) => items.length === 1 || (hasMeter && qty === 1)).map(({ itemId }) => itemId)
  return itemIds.length < items.length ? [...itemIds, null] : itemIds
}

/** Returns the latest inspection of `kind` for `itemId`, or without one, the latest of the whole booking. */
export const findLatestInspection = <Inspection extends InspectionStamp>(
  inspections: readonly Inspection[],
  kind: HandoverKind,
  itemId: string | null,
): Inspection | null => {
  const candidates = inspections
    .filter((inspection) => inspection.kind === kind)
    .sort((first, second) => second.at - first.at)
  return (
    candidates.find((inspection) => inspection.itemId === itemId) ??
    candidates.find((inspection) => inspection.itemId === null) ??
    null
  )
}

/** Returns when the last of `itemIds` had its return inspection, or null while one has had none. */
export const findReturnTime = (inspections: readonly InspectionStamp[], itemIds: readonly string[]): number | null => {
  const times = itemIds.flatMap((itemId) => findLatestInspection(inspections, 'return', itemId)?.at ?? [])
  return times.length === itemIds.length ? Math.max(...times) : null
}

/** Returns the rows of `after` whose result differs. A row that `before` lacks counts as not applicable then. */
export const listChecklistChanges = (before: Checklist, after: Checklist): ChecklistChange[] =>
  after
    .map(({ label, result }) => ({
      label,
      from: before.find((row) => row.label === label)?.result ?? 'na',
      to: result,
    }))
    .filter(({ from, to }) => from !== to)
