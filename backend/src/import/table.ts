import fs from 'node:fs/promises'
import {
  listImportFields,
  type ColumnFormat,
  type ImportField,
  type ImportOptions,
  type ImportPreview,
} from '@rentlark/contract'
import type { BusinessContext } from '../context'
import { createCellReader, findCellDefect, isPlaceholder } from './cells'
import type { CellReader } from './cells/cell-reader'
import { groupByKey } from './collections'
import { readFile, type DataSheet } from './files/read-file'
import { readTextCell, type Cell, type SheetRow } from './files/sheet'
import { IssueLog } from './issue-log'
import { createColumnMapper, type ColumnMapping } from './mapping'
import type { ImportSource } from './task'
import { loadVocabulary } from './vocabulary'

export interface ImportRow extends SheetRow {
  /** By field. An empty or unreadable cell has no entry. */
  values: Record<string, unknown>
}

/** A file whose cells are converted to the types of their fields. */
export interface ImportTable extends DataSheet, ColumnMapping {
  rows: ImportRow[]
  ambiguities: ImportPreview['ambiguities']
  issues: IssueLog
  /** Whether an issue concerns a whole column, so that checks of the rows would only repeat it. */
  hasColumnIssue: boolean
}

interface Column {
  field: ImportField
  reader: CellReader
  /** The rows of each distinct cell, which is then converted once. */
  rowsByCell: Map<Cell, [ImportRow, ...ImportRow[]]>
}

/** Returns the format that the manager selected or that the cells prove. Adds an issue if a cell needs one and there is none. */
const resolveFormat = (
  table: ImportTable,
  { field, reader, rowsByCell }: Column,
  options: ImportOptions,
): ColumnFormat | undefined => {
  if (!reader.ambiguity) {
    return undefined
  }
  const { formats, detectFormat, getReading } = reader.ambiguity
  const selectedFormat = formats.find((format) => format === options.formats?.[field.key])
  const findings = [...rowsByCell].flatMap(([cell, [row]]) =>
    typeof cell === 'string' ? { cell, row, format: detectFormat(cell) } : [],
  )
  const provenFormats = formats.filter((format) => findings.some((finding) => finding.format === format))
  const example = provenFormats.length === 1 ? undefined : findings.find(({ format }) => format === 'ambiguous')
  if (example) {
    const readings = formats.map((format) => ({ format, value: getReading(example.cell, format) }))
    table.ambiguities.push({ field: field.key, value: example.cell, readings })
    if (!selectedFormat) {
      const choices = readings.map(({ format, value }) => `${format} for ${value}`).join(' or ')
      const message = `value ${example.cell} is ambiguous: set options.formats.${field.key} to ${choices}`
      table.issues.add(example.row, { path: field.key, code: 'invalid', reason: 'ambiguous_format', message })
      table.hasColumnIssue = true
    }
  }
  return selectedFormat ?? provenFormats[0]
}

const convertColumn = (table: ImportTable, field: ImportField, reader: CellReader, options: ImportOptions): void => {
  const columnIndex = table.columnIndexes.get(field.key)
  const defaultCell = readTextCell(options.defaults?.[field.key] ?? '')
  if (columnIndex === undefined && defaultCell === undefined) {
    if (field.isRequired && !field.alternativeKeys?.some((key) => table.columnIndexes.has(key))) {
      table.issues.add(table.header, {
        path: field.key,
        code: 'required',
        reason: 'missing_column',
        message: `header has no column for the required field ${field.key}`,
      })
      table.hasColumnIssue = true
    }
    return
  }
  const rowsByCell = groupByKey(table.rows, ({ cells }) => {
    const cell = columnIndex === undefined ? undefined : cells[columnIndex]
    return cell === undefined || isPlaceholder(field, cell) ? defaultCell : cell
  })
  const format = resolveFormat(table, { field, reader, rowsByCell }, options)
  for (const [cell, rows] of rowsByCell) {
    const defect = findCellDefect(cell)
    const value = defect ? null : reader.parseCell(cell, format)
    for (const row of rows) {
      if (value === null) {
        table.issues.add(row, { ...(defect ?? reader.failure), path: field.key })
      } else {
        row.values[field.key] = value
      }
    }
  }
}

/** In a CSV file, a separator inside an unquoted value shifts the rest of its row into the wrong columns. */
const reportExtraCells = ({ header, rows, issues }: ImportTable): void => {
  const columnCount = header.cells.length
  for (const row of rows) {
    const columnIndex = row.cells.findLastIndex((cell) => cell !== undefined)
    if (columnIndex >= columnCount) {
      issues.add(row, {
        path: 'file',
        columnIndex,
        code: 'invalid',
        reason: 'extra_cells',
        message: `row has ${columnIndex + 1} cells, and the header has ${columnCount}`,
      })
    }
  }
}

export const readTable = async (
  context: BusinessContext,
  { resource, filePath, options }: ImportSource,
): Promise<ImportTable> => {
  const fields = listImportFields(resource, context.business.industryAddon)
  const vocabulary = await loadVocabulary(resource)
  const mapColumns = createColumnMapper(fields, vocabulary)
  const sheet = await readFile(
    await fs.readFile(filePath),
    options,
    context.business.timeZone,
    (cells) => mapColumns(cells).columnIndexes.size,
  )
  const mapping = mapColumns(sheet.header.cells, options.mapping)
  const table: ImportTable = {
    ...sheet,
    ...mapping,
    rows: sheet.rows.map(({ number, cells }) => ({ number, cells, values: {} })),
    ambiguities: [],
    issues: new IssueLog(sheet.header, mapping.columnIndexes),
    hasColumnIssue: mapping.duplicates.length > 0,
  }
  for (const duplicate of mapping.duplicates) {
    table.issues.add(sheet.header, {
      ...duplicate,
      code: 'duplicate',
      reason: 'duplicate_column',
      message: 'two columns have this header: select one in options.mapping',
    })
  }
  reportExtraCells(table)
  for (const field of fields) {
    convertColumn(table, field, createCellReader(context, field, vocabulary), options)
  }
  return table
}
