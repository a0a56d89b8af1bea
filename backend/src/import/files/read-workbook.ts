import { Readable } from 'node:stream'
import { ApiError } from '@rentlark/contract'
import { LIMITS } from '@rentlark/domain'
import { zipSync } from 'fflate'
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
const ERROR_CELL_TYPE = /(<(?:\w{1,9}:)?c [^<>]{0,80}?\bt=["'])e(?=["'])/g
// A program that writes a formula without calculating it stores no result.
const UNCALCULATED_CELL = /<c (r="\w+")(?: s="\d+")?(?: t="n")?><f>[^<]*<\/f>(?:<v ?\/>|<v><\/v>)?<\/c>/g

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

/** read-excel-file reads an error cell as empty, so it becomes a text cell with the error's name, as in a CSV file. */
const convertErrorCells = (sheetXml: Buffer): Buffer =>
  Buffer.from(
    sheetXml
      .toString('latin1')
      .replace(ERROR_CELL_TYPE, '$1str')
      .replace(UNCALCULATED_CELL, '<c $1 t="str"><v>#N/A</v></c>'),
    'latin1',
  )

/** Returns the archive's parts by path. Checks the limits while it unpacks, because the declared sizes can be false. */
const unpackParts = (content: Buffer): Promise<Record<string, Buffer>> =>
  new Promise((resolve, reject) => {
    const parts: Promise<[string, Buffer]>[] = []
    let byteCount = 0
    const readPart = async (entry: Entry): Promise<[string, Buffer]> => {
      const checkGrid = createGridCheck()
      const chunks: Buffer[] = []
      for await (const chunk of entry) {
        byteCount += chunk.length
        if (byteCount > MAX_UNPACKED_BYTES) {
          throw createFileSizeError()
        }
        checkGrid(chunk)
        chunks.push(chunk)
      }
      const part = Buffer.concat(chunks)
      return [entry.path, entry.path.endsWith('.xml') ? convertErrorCells(part) : part]
    }
    Readable.from(content)
      .pipe(Parse())
      .on('entry', (entry: Entry) => {
        const part = readPart(entry)
        part.catch(reject)
        parts.push(part)
      })
      .on('error', reject)
      .on('finish', () => void Promise.all(parts).then(Object.fromEntries).then(resolve, reject))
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
  const sheets = await unpackParts(content)
    .then((parts) => readXlsxFile(Buffer.from(zipSync(parts, { level: 0 }).buffer)))
    .catch((error: Error) => {
      throw error instanceof ApiError ? error : createFileTypeError(error.message)
    })
  return sheets.map(({ sheet, data }) => ({ name: sheet, rows: readRows(data) }))
}
