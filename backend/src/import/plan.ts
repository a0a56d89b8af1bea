import type { ImportResult } from '@rentlark/contract'
import type { BusinessContext } from '../context'
import { splitIntoBatches } from './collections'
import type { ImportTable } from './table'

/** `fraction` is the completed part of the current stage, from 0 to 1. */
export type ReportProgress = (fraction: number) => Promise<void>

export interface ImportPlan extends ImportResult {
  /** Adds the issues that `save` would find, and writes nothing. */
  check?: () => Promise<void>
  /** Runs in the transaction of the planner. It can still add issues, and the caller then rolls back. */
  save: (reportProgress: ReportProgress) => Promise<void>
}

/** Validates the rows of `table`, adds their issues to it, and matches them to records. Writes and locks nothing. */
export type Planner = (context: BusinessContext, table: ImportTable) => Promise<ImportPlan>

export const processBatches = async <Element>(
  elements: readonly Element[],
  reportProgress: ReportProgress,
  processBatch: (batch: Element[]) => unknown,
): Promise<void> => {
  const batches = splitIntoBatches(elements)
  for (const [index, batch] of batches.entries()) {
    await processBatch(batch)
    await reportProgress((index + 1) / batches.length)
  }
}
