import { createHash, randomUUID } from 'node:crypto'
import { groupByKey } from './collections'
import type { IssueLog } from './issue-log'
import type { ImportRow } from './table'

/** Returns the form in which names, codes and references are compared. */
export const getMatchKey = (text: string | null | undefined): string | undefined =>
  text?.normalize().toLowerCase().replace(/\s+/g, ' ')

/** Returns one key of all `parts`, or undefined if one is missing. */
export const joinMatchKeys = (...parts: (string | null | undefined)[]): string | undefined =>
  parts.every(Boolean) ? getMatchKey(parts.join('\0')) : undefined

/**
 * Returns the id that an exported record gets in the business that imports it. A later import of bookings finds the
 * record by it, even among others of the same name.
 */
const deriveRecordId = (businessId: string, exportedId: string): string =>
  createHash('sha256')
    .update(businessId + exportedId)
    .digest('hex')
    .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5')

export interface ExportedRecords<Stored> {
  /** Returns the record that was exported with `exportedId`, from this business or from another. */
  findRecord: (exportedId: string | undefined) => Stored | undefined
  /** Returns an unused id for a new record. */
  allocateId: (exportedId: string | undefined) => string
}

/** `records` includes the archived ones. */
export const indexExportedRecords = <Stored extends { id: string }>(
  businessId: string,
  records: Stored[],
): ExportedRecords<Stored> => {
  const recordsById = new Map(records.map((record) => [record.id, record]))
  const usedIds = new Set(recordsById.keys())
  return {
    findRecord: (exportedId) =>
      exportedId ? (recordsById.get(exportedId) ?? recordsById.get(deriveRecordId(businessId, exportedId))) : undefined,
    allocateId: (exportedId) => {
      const derivedId = exportedId && deriveRecordId(businessId, exportedId)
      const id = derivedId && !usedIds.has(derivedId) ? derivedId : randomUUID()
      usedIds.add(id)
      return id
    },
  }
}

/** A valid row. */
export interface Entry<Input> {
  row: ImportRow
  input: Input
}

export interface MatchRule<Input, Stored> {
  getInputKey: (input: Input) => string | null | undefined
  getRecordKey: (record: Stored) => string | null | undefined
  /** If set, entries that fit a record, but not one to one, get an issue on this field. */
  ambiguousPath?: string
}

/** Pairs entries with records. Each rule pairs those that earlier rules left, and that are alone with their key. */
export const matchRecords = <Input, Stored>(
  entries: Entry<Input>[],
  records: Stored[],
  rules: MatchRule<Input, Stored>[],
  issues: IssueLog,
): Map<Entry<Input>, Stored> => {
  const matches = new Map<Entry<Input>, Stored>()
  const unmatchedRecords = new Set(records)
  for (const { getInputKey, getRecordKey, ambiguousPath } of records.length > 0 ? rules : []) {
    const recordGroups = groupByKey(unmatchedRecords, getRecordKey)
    for (const [key, group] of groupByKey(entries, (entry) =>
      matches.has(entry) ? undefined : getInputKey(entry.input),
    )) {
      const candidates = recordGroups.get(key)
      if (candidates?.length === 1 && group.length === 1) {
        matches.set(group[0], candidates[0])
        unmatchedRecords.delete(candidates[0])
      } else if (candidates && ambiguousPath) {
        const message = `match is ambiguous: ${group.length} rows fit ${candidates.length} existing records`
        group.forEach(({ row }) =>
          issues.add(row, { path: ambiguousPath, code: 'duplicate', reason: 'ambiguous_match', message }),
        )
      }
    }
  }
  return matches
}

/** Adds an issue to each entry that has the key of an earlier one. */
export const reportDuplicates = <Input>(
  entries: Entry<Input>[],
  path: string,
  getKey: (input: Input) => string | undefined,
  issues: IssueLog,
): void => {
  for (const [first, ...repeats] of groupByKey(entries, ({ input }) => getKey(input)).values()) {
    const otherRow = first.row.number
    repeats.forEach(({ row }) =>
      issues.add(row, {
        path,
        code: 'duplicate',
        reason: 'duplicate_row',
        message: `${path} is also in row ${otherRow}`,
        otherRow,
      }),
    )
  }
}
