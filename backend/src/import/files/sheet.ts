import { ApiError, type ImportIssue } from '@rentlark/contract'
import { LIMITS } from '@rentlark/domain'
import { removeFormulaGuard } from '../../export/formula-guard'

/** The count of filled rows in which the header is searched. */
export const HEADER_SEARCH_ROW_COUNT = 30
const MAX_COLUMN_COUNT = 256
const RULING = /^[-=_*`~]*$/
const LETTER_COUNT = 26
const LETTER_OFFSET = 'A'.charCodeAt(0)

/** Trimmed text that is not empty, or the value of a workbook's number cell. */
export type Cell = string | number

/** A row that has at least one filled cell. */
export interface SheetRow {
  /** Starts at 1, and counts empty rows. */
  number: number
  cells: (Cell | undefined)[]
}

export interface Sheet {
  /** Undefined for a CSV file. */
  name?: string
  encoding?: string
  rows: SheetRow[]
}

/** Returns how many fields the cells of a row name. */
export type CountHeaders = (cells: SheetRow['cells']) => number

export const getColumnLetter = (index: number): string =>
  (index >= LETTER_COUNT ? getColumnLetter(Math.floor(index / LETTER_COUNT) - 1) : '') +
  String.fromCharCode(LETTER_OFFSET + (index % LETTER_COUNT))

export const getColumnNumber = (letters: string): number =>
  [...letters].reduce((number, letter) => number * LETTER_COUNT + letter.charCodeAt(0) - LETTER_OFFSET + 1, 0)

/** Also unwraps `="007"`, with which programs keep a spreadsheet from dropping leading zeros. */
export const readTextCell = (text: string): string | undefined =>
  removeFormulaGuard(
    text
      .replace(/^\u200b|\u200b$/g, '')
      .trim()
      .replace(/^="([^"]*)"$/, '$1'),
  ) || undefined

export const createFileSizeError = (): ApiError =>
  new ApiError('payload_too_large', `unpacked content of file exceeds the limit of ${LIMITS.importBytes} bytes`, {
    reason: 'workbook_too_large',
    limit: LIMITS.importBytes,
  })

export const createFileTypeError = (cause: string): ApiError =>
  new ApiError('unsupported_media_type', `file is neither CSV nor XLSX: ${cause}`, { reason: 'not_a_spreadsheet' })

export const createImportError = (issues: ImportIssue[], issueCount = issues.length): ApiError =>
  new ApiError(
    'validation_failed',
    issues
      .slice(0, 10)
      .map(({ row, column, message }) => `row ${row}, column ${column}: ${message}`)
      .join('; '),
    { issues, issueCount },
  )

export const assertRowLimit = (dataRowCount: number): void => {
  const limit = LIMITS.importRowCount
  if (dataRowCount > limit) {
    throw new ApiError('payload_too_large', `file exceeds the limit of ${limit} rows`, {
      reason: 'too_many_rows',
      limit,
    })
  }
}

/** Adds a row unless it is empty or only a ruling. */
export const appendRow = (rows: SheetRow[], number: number, cells: SheetRow['cells']): void => {
  if (cells.some((cell = '') => !RULING.test(String(cell)))) {
    rows.push({ number, cells: cells.length > MAX_COLUMN_COUNT ? cells.slice(0, MAX_COLUMN_COUNT) : cells })
    assertRowLimit(rows.length - HEADER_SEARCH_ROW_COUNT)
  }
}

/**
 * Returns the index of the row that names the most fields. One name can be a coincidence, so with fewer than two, the
 * header is the first row that is more than half as wide as the widest, which a title is not.
 */
export const findHeaderIndex = (rows: SheetRow['cells'][], countHeaders: CountHeaders): number => {
  const headerCounts = rows.map(countHeaders)
  const maxHeaderCount = Math.max(...headerCounts)
  if (maxHeaderCount >= 2) {
    return headerCounts.indexOf(maxHeaderCount)
  }
  const widths = rows.map((cells) => cells.filter((cell) => cell !== undefined).length)
  const maxWidth = Math.max(...widths)
  return maxWidth === 1 ? headerCounts.indexOf(maxHeaderCount) : widths.findIndex((width) => width > maxWidth / 2)
}
