import type { ColumnFormat, ImportIssue } from '@rentlark/contract'
import type { Cell } from '../files/sheet'

/** Converts the cells of one column. */
export interface CellReader {
  /** Returns null if `cell` is not a value of the column's type. */
  parseCell: (cell: Cell, format?: ColumnFormat) => unknown
  /** The issue of such a cell. */
  failure: Pick<ImportIssue, 'code' | 'reason' | 'message'>
  /** For a type that has two spellings. */
  ambiguity?: {
    formats: ColumnFormat[]
    /** Returns the format that `text` proves, `ambiguous` if its value depends on the format, or else undefined. */
    detectFormat: (text: string) => ColumnFormat | 'ambiguous' | undefined
    /** Returns the number or the date that `text` means in `format`. */
    getReading: (text: string, format: ColumnFormat) => unknown
  }
}
