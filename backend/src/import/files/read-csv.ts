import iconv from 'iconv-lite'
import Papa from 'papaparse'
import { createFieldError } from '../../errors'
import { selectEncoding } from './encoding'
import {
  appendRow,
  createFileTypeError,
  createImportError,
  findHeaderIndex,
  getColumnLetter,
  HEADER_SEARCH_ROW_COUNT,
  readTextCell,
  type CountHeaders,
  type Sheet,
  type SheetRow,
} from './sheet'

const SAMPLE_LENGTH = 65_536
const MAX_CONTROL_CHARACTER_COUNT = 8

/** Returns the header's separator. Papa Parse's guess for the whole file is misled by titles and decimal commas. */
const findDelimiter = (sample: string, countHeaders: CountHeaders): string => {
  const lines = sample
    .split('\n')
    .filter((line) => /[\p{L}\p{N}]/u.test(line))
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((line) => Papa.parse<string[]>(line))
  const headerIndex = findHeaderIndex(
    lines.map(({ data }) => data.flat().map(readTextCell)),
    countHeaders,
  )
  return lines[headerIndex]?.meta.delimiter ?? ','
}

export const readCsv = (
  content: Uint8Array,
  selectedEncoding: string | undefined,
  timeZone: string,
  countHeaders: CountHeaders,
): Sheet => {
  const encoding = selectedEncoding ?? selectEncoding(content, timeZone)
  if (!iconv.encodingExists(encoding)) {
    const message = `encoding ${encoding} is not supported`
    throw selectedEncoding ? createFieldError('options.encoding', 'invalid', message) : createFileTypeError(message)
  }
  const text = iconv.decode(content, encoding).replace(/\r\n?/g, '\n')
  const sample = text.slice(0, SAMPLE_LENGTH)
  if ((sample.match(/[^\P{Cc}\s]/gu)?.length ?? 0) > Math.max(MAX_CONTROL_CHARACTER_COUNT, sample.length / 100)) {
    throw createFileTypeError('content is binary')
  }

  const rows: SheetRow[] = []
  let rowNumber = 0
  Papa.parse<string[]>(text, {
    delimiter: findDelimiter(sample, countHeaders),
    newline: '\n',
    step: ({ data, errors: [error] }) => {
      rowNumber++
      if (error) {
        const columnLetter = getColumnLetter(data.length - 1)
        throw createImportError([
          {
            path: 'file',
            code: 'invalid',
            reason: 'unclosed_quote',
            message: error.message,
            row: rowNumber,
            column: columnLetter,
            columnLetter,
          },
        ])
      }
      appendRow(rows, rowNumber, data.map(readTextCell))
    },
  })
  return { encoding, rows }
}
