import { Readable } from 'node:stream'
import { buildFileName, getImportFieldLabel, type ImportField, type Page } from '@rentlark/contract'
import { getCurrencyDigits, getDecimalSeparator } from '@rentlark/domain'
import { DEFAULT_LANGUAGE, loadTranslator, type Translate, type Translator } from '@rentlark/lang'
import type { MemberContext } from '../context'
import type { Download } from '../routes/handler'
import { addFormulaGuard } from './formula-guard'

/** Makes Excel read the file as UTF-8. */
const BYTE_ORDER_MARK = '\ufeff'
const LINE_END = '\r\n'
// The rows of a larger page outlive the young generation, which costs both time and memory.
const PAGE_SIZE = 250

/** `getLabel` replaces the header that `key` gives. */
export type CsvColumn = ImportField & { getLabel?: (t: Translate) => string }

/** The values of one line by column key, in the types of the API. Spreading a wide record into one is slow. */
export type CsvRecord = Record<string, unknown>

export interface CsvSource {
  getTitle: (t: Translate) => string
  columns: CsvColumn[]
  loadPage: (paging: { limit: number; cursor: string | undefined; includeTotal: false }) => Promise<Page<CsvRecord>>
}

const createValueFormatter = (
  column: CsvColumn,
  { language, translateValue }: Translator,
  currency: string,
): ((value: unknown) => string) => {
  const decimalSeparator = getDecimalSeparator(language)
  const digitCount = getCurrencyDigits(currency)
  // A fourth decimal place keeps 1.250 from also reading as 1250.
  const localizeNumber = (text: string): string =>
    text.replace(/^[1-9]\d{0,2}\.\d{3}$/, '$&0').replace('.', decimalSeparator)
  const { type, choices } = column
  if (choices) {
    const labels = new Map(choices.values.map((value) => [value, translateValue(choices.scope, value)]))
    return (value) => labels.get(String(value)) ?? addFormulaGuard(String(value))
  }
  if (type === 'amount') {
    return (value) => localizeNumber((Number(value) / 10 ** digitCount).toFixed(digitCount))
  }
  if (type === 'decimal') {
    return (value) => addFormulaGuard(localizeNumber(String(value)))
  }
  return type === 'json' ? JSON.stringify : (value) => addFormulaGuard(String(value))
}

/**
 * Streams a CSV file in the caller's language, with the separators that Excel expects in it. Each page is a query of
 * its own, which runs when the reader has taken the previous one, so a slow reader holds no connection.
 */
export const createCsvDownload = async (
  { user, business }: MemberContext,
  { getTitle, columns, loadPage }: CsvSource,
): Promise<Download> => {
  const { default: Papa } = await import('papaparse')
  const translator = await loadTranslator(user.language ?? DEFAULT_LANGUAGE)
  const delimiter = getDecimalSeparator(translator.language) === ',' ? ';' : ','
  const formatters = columns.map((column) => ({
    key: column.key,
    formatValue: createValueFormatter(column, translator, business.currency),
  }))
  const formatLines = (lines: string[][]): string =>
    lines.length > 0 ? Papa.unparse(lines, { delimiter, newline: LINE_END }) + LINE_END : ''
  const formatRecord = (record: CsvRecord): string[] =>
    formatters.map(({ key, formatValue }) =>
      record[key] === null || record[key] === undefined ? '' : formatValue(record[key]),
    )
  const loadPageAfter = (cursor?: string): Promise<Page<CsvRecord>> =>
    loadPage({ limit: PAGE_SIZE, cursor, includeTotal: false })

  // A failure of the first query can still be answered with an error status.
  let page = await loadPageAfter()
  const generateChunks = async function* (): AsyncGenerator<string> {
    const headers = columns.map((column) =>
      addFormulaGuard(column.getLabel?.(translator.t) ?? getImportFieldLabel(translator, column)),
    )
    yield BYTE_ORDER_MARK + formatLines([headers, ...page.data.map(formatRecord)])
    while (page.nextCursor) {
      page = await loadPageAfter(page.nextCursor)
      yield formatLines(page.data.map(formatRecord))
    }
  }
  return {
    content: Readable.from(generateChunks(), { objectMode: false }),
    fileName: buildFileName(getTitle(translator.t), 'text/csv'),
  }
}

export const buildCsvPage = <Row>(
  { data, nextCursor }: Page<Row>,
  buildRecords: (row: Row) => CsvRecord | CsvRecord[],
): Page<CsvRecord> => ({ data: data.flatMap<CsvRecord>(buildRecords), nextCursor })
