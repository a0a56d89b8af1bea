import type { ImportOptions } from '@rentlark/contract'
import { createFieldError } from '../../errors'
import { readCsv } from './read-csv'
import { isWorkbook, readWorkbook } from './read-workbook'
import {
  assertRowLimit,
  createImportError,
  findHeaderIndex,
  HEADER_SEARCH_ROW_COUNT,
  type CountHeaders,
  type Sheet,
  type SheetRow,
} from './sheet'

/** A sheet whose `rows` are those below its header. */
export interface DataSheet extends Sheet {
  header: SheetRow
  /** The names of the workbook's sheets that are not empty. */
  sheetNames: string[]
}

const splitAtHeader = (sheet: Sheet, countHeaders: CountHeaders): Omit<DataSheet, 'sheetNames'>[] => {
  const headerIndex = findHeaderIndex(
    sheet.rows.slice(0, HEADER_SEARCH_ROW_COUNT).map(({ cells }) => cells),
    countHeaders,
  )
  const header = sheet.rows[headerIndex]
  // Printed reports and concatenated files repeat the header.
  const isDataRow = ({ cells }: SheetRow): boolean => cells.some((cell, index) => cell !== header?.cells[index])
  return header ? [{ ...sheet, header, rows: sheet.rows.slice(headerIndex + 1).filter(isDataRow) }] : []
}

/** Returns the sheet that `sheetName` names, or else the one whose header names the most fields. */
export const readFile = async (
  content: Buffer,
  { sheetName, encoding }: ImportOptions,
  timeZone: string,
  countHeaders: CountHeaders,
): Promise<DataSheet> => {
  const allSheets = isWorkbook(content)
    ? await readWorkbook(content)
    : [readCsv(content, encoding, timeZone, countHeaders)]
  const sheets = allSheets.flatMap((sheet) => splitAtHeader(sheet, countHeaders))
  if (sheets.length === 0) {
    throw createImportError([
      { path: 'file', code: 'required', reason: 'empty_file', message: 'file has no header row', row: 1, column: 'A' },
    ])
  }
  const [sheet] = sheets
    .filter(({ name }) => sheetName === undefined || name === sheetName)
    .sort((first, second) => countHeaders(second.header.cells) - countHeaders(first.header.cells))
  if (!sheet) {
    throw createFieldError('options.sheetName', 'invalid', `file has no filled sheet named ${sheetName}`)
  }
  assertRowLimit(sheet.rows.length)
  return { ...sheet, sheetNames: sheets.flatMap(({ name }) => name ?? []) }
}
