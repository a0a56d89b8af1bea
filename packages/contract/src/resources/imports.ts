import { LIMITS } from '@rentlark/domain'
import * as z from 'zod'
import { BUSINESS_PATH, MANAGERS, type EndpointGroup } from '../endpoint'
import { FIELD_ISSUE_CODES } from '../field-issues'
import { flagSchema } from '../lists'

const IMPORT_RESOURCES = ['items', 'clients', 'bookings'] as const
export type ImportResource = (typeof IMPORT_RESOURCES)[number]

const columnFormatSchema = z.enum(['decimal_point', 'decimal_comma', 'day_first', 'month_first'])
export type ColumnFormat = z.output<typeof columnFormatSchema>

const importOptionsSchema = z.object({
  sheetName: z.string().optional(),
  /** The encoding of a CSV file, such as `windows-1252`. */
  encoding: z.string().optional(),
  /** The field of each column letter; null leaves the column unused. Other columns are matched by their header. */
  mapping: z.record(z.string(), z.string().nullable()).optional(),
  /** By field: how to read a column that fits two readings. */
  formats: z.record(z.string(), columnFormatSchema).optional(),
  /** By field: the cell text of every row that has none. */
  defaults: z.record(z.string(), z.string()).optional(),
})

export type ImportOptions = z.output<typeof importOptionsSchema>

/** Returns null if `text` is not JSON. */
export const parseJsonText = (text: string): unknown => {
  try {
    return JSON.parse(text)
  } catch {
    return null
  }
}

const importIssueSchema = z.object({
  /** The field. */
  path: z.string(),
  code: z.enum(FIELD_ISSUE_CODES),
  /** Narrows `code` to a cause that has its own message. */
  reason: z
    .enum([
      'ambiguous_format',
      'ambiguous_match',
      'ambiguous_reference',
      'booking_conflict',
      'booking_fixed',
      'duplicate_column',
      'duplicate_row',
      'empty_file',
      'extra_cells',
      'formula_error',
      'inconsistent_rows',
      'item_unavailable',
      'missing_column',
      'total_mismatch',
      'unclosed_quote',
      'undecodable_text',
      'unknown_choice',
      'unknown_record',
    ])
    .optional(),
  message: z.string(),
  limit: z.number().optional(),
  /** The row number that a spreadsheet program shows. */
  row: z.number(),
  /** The column's header, or the field if the file has no such column. */
  column: z.string(),
  columnLetter: z.string().optional(),
  value: z.string().optional(),
  otherRow: z.number().optional(),
})

export type ImportIssue = z.output<typeof importIssueSchema>

/** `updatedCount` counts the records that a row matched, changed or not. */
const importResultSchema = z.object({ createdCount: z.number(), updatedCount: z.number() })

export type ImportResult = z.output<typeof importResultSchema>

const importPreviewSchema = importResultSchema.extend({
  sheetNames: z.array(z.string()),
  sheetName: z.string().optional(),
  encoding: z.string().optional(),
  rowCount: z.number(),
  columns: z.array(
    z.object({ letter: z.string(), header: z.string(), samples: z.array(z.string()), field: z.string().nullable() }),
  ),
  /** The fields that need an entry in `formats`, each with a value and what it would mean. */
  ambiguities: z.array(
    z.object({
      field: z.string(),
      value: z.string(),
      readings: z.array(z.object({ format: columnFormatSchema, value: z.unknown() })),
    }),
  ),
  /** The first rows, as read. */
  rows: z.array(z.object({ number: z.number(), values: z.record(z.string(), z.unknown()) })),
  /** The first of `issueCount` issues, in row order. */
  issues: z.array(importIssueSchema),
  issueCount: z.number(),
})

export type ImportPreview = z.output<typeof importPreviewSchema>

/** JSON text. */
const options = z.string().transform(parseJsonText).pipe(importOptionsSchema).optional()
const resource = z.enum(IMPORT_RESOURCES)
const upload = { maxBytes: LIMITS.importBytes }

const importEndpoint = {
  method: 'post',
  access: MANAGERS,
  upload,
  query: z.object({ dryRun: flagSchema, options }),
  response: importResultSchema,
} as const

export const importEndpoints = {
  importItems: { ...importEndpoint, path: `${BUSINESS_PATH}/imports/items` },
  importClients: { ...importEndpoint, path: `${BUSINESS_PATH}/imports/clients` },
  importBookings: { ...importEndpoint, path: `${BUSINESS_PATH}/imports/bookings` },
  /** A dry run that also describes the file, and answers 200 whatever its issues. */
  previewImport: {
    method: 'post',
    path: `${BUSINESS_PATH}/import-preview`,
    access: MANAGERS,
    isReadOnly: true,
    upload,
    query: z.object({ resource, options }),
    response: importPreviewSchema,
  },
  /** The caller's running import. `fraction` is from 0 to 1, over all stages. */
  getImportProgress: {
    method: 'get',
    path: `${BUSINESS_PATH}/import-progress`,
    access: MANAGERS,
    response: z.object({ stage: z.enum(['idle', 'reading', 'checking', 'saving']), fraction: z.number() }),
  },
  getImportTemplate: {
    method: 'get',
    path: `${BUSINESS_PATH}/import-template`,
    access: MANAGERS,
    query: z.object({ resource }),
    download: 'text/csv',
  },
} as const satisfies EndpointGroup

export type ImportProgress = z.output<typeof importEndpoints.getImportProgress.response>
