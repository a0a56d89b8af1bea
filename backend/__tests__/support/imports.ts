import { ApiError, type ImportIssue, type ImportOptions, type ImportResource } from '@rentlark/contract'
import type { TestMember } from '@rentlark/dev/testing'
import Papa from 'papaparse'

const ENDPOINT_NAMES = { items: 'importItems', clients: 'importClients', bookings: 'importBookings' } as const

export type FileContent = string | string[] | Uint8Array | ArrayBuffer

/** An array holds the lines of a CSV file. */
export const createFile = (content: FileContent) =>
  new File([Array.isArray(content) ? content.join('\n') : (content as string)], 'import.csv')

export const importFile = (
  manager: TestMember,
  resource: ImportResource,
  content: FileContent,
  options?: ImportOptions,
) =>
  manager[ENDPOINT_NAMES[resource]]({
    file: createFile(content),
    query: { options: options && JSON.stringify(options) },
  })

/** Returns the row, column and cause of each issue with which `request` is refused. */
export const listIssues = async (request: Promise<unknown>) => {
  const error = await request.catch((reason: unknown) => reason)
  if (!(error instanceof ApiError) || error.status !== 422) {
    throw new Error(`expected status 422, received ${JSON.stringify(error)}`, { cause: error })
  }
  return (error.details!.issues as ImportIssue[]).map(({ row, column, reason, code }) => [row, column, reason ?? code])
}

/** Keeps the byte order mark. */
export const decodeExport = (content: ArrayBuffer) => Buffer.from(content).toString()

export const parseExport = (content: ArrayBuffer) =>
  Papa.parse<Record<string, string>>(decodeExport(content), { header: true, skipEmptyLines: true }).data
