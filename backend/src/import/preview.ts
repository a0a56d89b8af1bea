import type { ImportPreview, ImportResult } from '@rentlark/contract'
import { getColumnLetter } from './files/sheet'
import type { ImportTable } from './table'

const PREVIEW_ROW_COUNT = 10
const SAMPLE_COUNT = 3
const SAMPLED_ROW_COUNT = 200
const MAX_SAMPLE_LENGTH = 100

export const buildPreview = (table: ImportTable, { createdCount, updatedCount }: ImportResult): ImportPreview => {
  const { name, sheetNames, encoding, header, rows, columnIndexes, ambiguities, issues } = table
  const fieldsByIndex = new Map([...columnIndexes].map(([key, index]) => [index, key]))
  const sampledRows = rows.slice(0, SAMPLED_ROW_COUNT)
  const columns = header.cells.map((cell = '', index) => ({
    letter: getColumnLetter(index),
    header: String(cell).slice(0, MAX_SAMPLE_LENGTH),
    samples: [
      ...new Set(sampledRows.flatMap(({ cells }) => cells[index]?.toString().slice(0, MAX_SAMPLE_LENGTH) ?? [])),
    ].slice(0, SAMPLE_COUNT),
    field: fieldsByIndex.get(index) ?? null,
  }))
  return {
    createdCount,
    updatedCount,
    sheetNames,
    sheetName: name,
    encoding,
    rowCount: rows.length,
    columns: columns.filter((column) => column.header || column.samples.length > 0),
    ambiguities,
    rows: rows.slice(0, PREVIEW_ROW_COUNT).map(({ number, values }) => ({ number, values })),
    issues: issues.listFirstIssues(),
    issueCount: issues.count,
  }
}
