import type { ImportField, ImportOptions } from '@rentlark/contract'
import { createFieldError } from '../errors'
import { getColumnLetter, type SheetRow } from './files/sheet'
import { AMBIGUOUS_NAME_HEADERS, normalizeHeader, SURNAME_HEADERS, type Vocabulary } from './vocabulary'

const MAX_HEADER_LENGTH = 100

export interface ColumnMapping {
  /** The column index of each mapped field. */
  columnIndexes: Map<string, number>
  /** The unused columns whose header is that of a field's column, so that either could be meant. */
  duplicates: { path: string; columnIndex: number }[]
}

type MapColumns = (headerCells: SheetRow['cells'], selection?: ImportOptions['mapping']) => ColumnMapping

/** Returns a function that maps the columns of `selection` as it says, and the others by their headers. */
export const createColumnMapper = (fields: ImportField[], vocabulary: Vocabulary): MapColumns => {
  // Required fields choose first: "Email" is the client of a booking unless the file also has a "Client" column.
  const candidates = fields
    .toSorted((first, second) => Number(second.isRequired ?? false) - Number(first.isRequired ?? false))
    .map((field) => ({ key: field.key, names: vocabulary.listHeaders(field) }))

  return (headerCells, selection = {}) => {
    const columnIndexes = new Map<string, number>()
    const headers = headerCells.map((cell, index) => {
      const key = selection[getColumnLetter(index)]
      if (key && (columnIndexes.has(key) || !fields.some((field) => field.key === key))) {
        throw createFieldError('options.mapping', 'invalid', `field ${key} is unknown or has two columns`)
      }
      if (key) {
        columnIndexes.set(key, index)
      }
      return key === undefined && typeof cell === 'string' ? normalizeHeader(cell.slice(0, MAX_HEADER_LENGTH)) : null
    })
    const hasSurname = SURNAME_HEADERS.some((header) => headers.includes(header))
    const unusedHeaders = headers.map((header) =>
      hasSurname && header && AMBIGUOUS_NAME_HEADERS.includes(header) ? normalizeHeader('firstName') : header,
    )

    const duplicates: ColumnMapping['duplicates'] = []
    for (const { key, names } of candidates) {
      const name = columnIndexes.has(key) ? undefined : names.find((candidate) => unusedHeaders.includes(candidate))
      if (name) {
        columnIndexes.set(key, unusedHeaders.indexOf(name))
        unusedHeaders[unusedHeaders.indexOf(name)] = null
        if (unusedHeaders.includes(name)) {
          duplicates.push({ path: key, columnIndex: unusedHeaders.indexOf(name) })
        }
      }
    }
    // Beside an unused surname, the name column is complete: it can be the company of which that person is the contact.
    if (
      SURNAME_HEADERS.some((header) => unusedHeaders.includes(header)) &&
      !Object.values(selection).includes('firstName')
    ) {
      columnIndexes.delete('firstName')
    }
    return { columnIndexes, duplicates }
  }
}
