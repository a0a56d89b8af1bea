import { Readable } from 'node:stream'
import { ApiError } from '@rentlark/contract'
import { LIMITS } from '@rentlark/domain'
import readXlsxFile, { type SheetData } from 'read-excel-file/node'
import { Parse, type Entry } from 'unzipper-esm'
import {
  appendRow,
  assertRowLimit,
  createFileSizeError,
  createFileTypeError,
  getColumnNumber,
  HEADER_SEARCH_ROW_COUNT,
  readTextCell,
  type Cell,
  type Sheet,
  type SheetRow,
} from './sheet'

/** XML markup is about four times the size of the values that it holds. */
const MAX_UNPACKED_BYTES = 5 * LIMITS.importBytes
/** read-excel-file allocates every cell from A1 to the last filled row and column. */
const MAX_GRID_CELL_COUNT = 20_000_000
const EXCEL_DIGIT_COUNT = 15
// The signatures of a ZIP archive, and of the container of XLS files and encrypted workbooks.
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0']
// The start tag of a cell that is not self-closing.
const FILLED_CELL = / r="([A-Z]{1,9})(\d{1,15})"[^<>/]{0,80}>/g

export const isWorkbook = (content: Buffer): boolean => WORKBOOK_SIGNATURES.includes(content.toString('hex', 0, 4))

/** Returns a function that takes the chunks of one XML part, and throws once its cells are past the limits. */
const createGridCheck = (): ((chunk: Buffer) => void) => {
  let filledRowCount = 0
  let lastRowNumber = 0
  let columnCount = 0
  return (chunk) => {
    for (const [, letters = '', digits] of chunk.toString('latin1').matchAll(FILLED_CELL)) {
      filledRowCount += Number(Number(digits) > lastRowNumber)
      lastRowNumber = Math.max(lastRowNumber, Number(digits))
      columnCount = Math.max(columnCount, getColumnNumber(letters))
    }
    assertRowLimit(filledRowCount - HEADER_SEARCH_ROW_COUNT)
    if (lastRowNumber * columnCount > MAX_GRID_CELL_COUNT) {
      throw createFileSizeError()
    }
  }
}

/** Unpacks the archive as a stream and keeps nothing, because the sizes that it declares can be false. */
const assertUnpackedLimits = (content: Buffer): Promise<void> =>
  new Promise((resolve, reject) => {
    const inspections: Promise<void>[] = []
    let byteCount = 0
    const inspectEntry = async (entry: Entry): Promise<void> => {
      const checkGrid = createGridCheck()
      for await (const chunk of entry) {
        byteCount += chunk.length
        if (byteCount > MAX_UNPACKED_BYTES) {
          throw createFileSizeError()
        }
        checkGrid(chunk)
      }
    }
    Readable.from(content)
      .pipe(Parse())
      .on('entry', (entry: Entry) => inspections.push(inspectEntry(entry).catch(reject)))
      .on('error', reject)
      .on('finish', () => void Promise.all(inspections).then(() => resolve()))
  })

/** A date cell becomes ISO text. A cell with only a time has a date before 1900. */
const readCell = (value: unknown): Cell | undefined => {
  if (value instanceof Date) {
    const text = new Date(Math.round(value.getTime() / 1000) * 1000).toJSON() ?? String(value)
    return text < LIMITS.minDate ? text.slice(11, 16) : text.slice(0, 16).replace('T00:00', '')
  }
  if (typeof value === 'number') {
    return Number(value.toPrecision(EXCEL_DIGIT_COUNT))
  }
  return value === null ? undefined : readTextCell(String(value))
}

const readRows = (data: SheetData): SheetRow[] => {
  const rows: SheetRow[] = []
  // Any count of cells can share one long string.
  let characterCount = 0
  for (const [index, values] of data.entries()) {
    characterCount += values.reduce<number>((sum, value) => sum + (typeof value === 'string' ? value.length : 0), 0)
    if (characterCount > LIMITS.importBytes) {
      throw createFileSizeError()
    }
    appendRow(rows, index + 1, values.map(readCell))
  }
  return rows
}

export const readWorkbook = async (content: Buffer): Promise<Sheet[]> => {
  const sheets = await assertUnpackedLimits(content)
    .then(() => readXlsxFile(content))
    .catch((error: Error) => {
      throw error instanceof ApiError ? error : createFileTypeError(error.message)
    })
  return sheets.map(({ sheet, data }) => ({ name: sheet, rows: readRows(data) }))
}
