import { validateInput, type ImportIssue } from '@rentlark/contract'
import type * as z from 'zod'
import { createImportError, getColumnLetter, type SheetRow } from './files/sheet'

const MAX_LISTED_ISSUE_COUNT = 200
const MAX_VALUE_LENGTH = 100

export type RowIssue = Omit<ImportIssue, 'row' | 'column' | 'columnLetter' | 'value'> & {
  /** The default is the column of the field `path`. */
  columnIndex?: number
}

/** Collects the issues of a file: at most one per row and field. */
export class IssueLog {
  count = 0
  private issues: ImportIssue[] = []
  private readonly reportedPaths = new Map<number, string[]>()

  constructor(
    private readonly header: SheetRow,
    private readonly columnIndexes: Map<string, number>,
  ) {}

  add(row: SheetRow, { columnIndex, ...issue }: RowIssue): void {
    const paths = this.reportedPaths.get(row.number) ?? []
    if (paths.includes(issue.path)) {
      return
    }
    this.reportedPaths.set(row.number, [...paths, issue.path])
    this.count++
    const index = columnIndex ?? this.columnIndexes.get(issue.path) ?? -1
    const columnLetter = index < 0 ? undefined : getColumnLetter(index)
    const getText = ({ cells }: SheetRow): string | undefined => cells[index]?.toString().slice(0, MAX_VALUE_LENGTH)
    this.issues.push({
      ...issue,
      row: row.number,
      column: getText(this.header) ?? columnLetter ?? issue.path,
      columnLetter,
      value: getText(row),
    })
    if (this.issues.length > 2 * MAX_LISTED_ISSUE_COUNT) {
      this.issues = this.listFirstIssues()
    }
  }

  /** Returns `input` as validated by `schema`, or null after adding its issues. */
  validateRow<Schema extends z.ZodType>(row: SheetRow, schema: Schema, input: unknown): z.output<Schema> | null {
    const { data = null, issues = [] } = validateInput(schema, input)
    for (const issue of issues) {
      const message = issue.code === 'required' ? `${issue.path} is required` : issue.message
      this.add(row, { ...issue, message, path: issue.path.startsWith('data.') ? 'data' : issue.path })
    }
    return data
  }

  listFirstIssues(): ImportIssue[] {
    return this.issues.toSorted((first, second) => first.row - second.row).slice(0, MAX_LISTED_ISSUE_COUNT)
  }

  /** Throws 422 if there is any issue. */
  assertEmpty(): void {
    if (this.count > 0) {
      throw createImportError(this.listFirstIssues(), this.count)
    }
  }
}
