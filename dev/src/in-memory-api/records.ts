import { ApiError, type FieldIssue, type ListQuery, type Page } from '@rentlark/contract'
import type { MemberContext } from './handler'
import { createId, type Tables } from './store'

type Row<Table extends keyof Tables> = Tables[Table][number]

export const assertNoIssues = (issues: FieldIssue[] = []): void => {
  if (issues.length > 0) {
    throw new ApiError('validation_failed', issues.map(({ path, message }) => `${path}: ${message}`).join('; '), {
      issues,
    })
  }
}

export const requireValue = <Value>(value: Value | undefined, description: string): Value => {
  if (value === undefined) {
    throw new ApiError('not_found', `${description} was not found`)
  }
  return value
}

/** Returns the rows of `table` that the caller may read. */
export const listRecords = <Table extends keyof Tables>(
  { store, business, membership }: MemberContext,
  table: Table,
): Row<Table>[] =>
  (store[table] as Row<Table>[]).filter(
    (row: { id: string; businessId: string; clientId?: string; status?: string }) => {
      const clientId = table === 'memberships' ? row.id : (row.clientId ?? membership.id)
      return (
        row.businessId === business.id &&
        (membership.role === 'manager' || (clientId === membership.id && row.status !== 'draft'))
      )
    },
  )

export const getRecord = <Table extends keyof Tables>(context: MemberContext, table: Table, id: string): Row<Table> =>
  requireValue(
    listRecords(context, table).find((row) => row.id === id),
    `id ${id} of ${table}`,
  )

export const insertRecord = <Table extends keyof Tables>(
  { store, business }: Pick<MemberContext, 'store' | 'business'>,
  table: Table,
  fields: Omit<Row<Table>, 'id' | 'businessId'>,
): Row<Table> => {
  const row = { ...fields, id: createId(), businessId: business.id } as Row<Table>
  const rows: Row<Table>[] = store[table]
  rows.push(row)
  return row
}

export const isCurrent = ({ archivedAt }: { archivedAt: number | null }): boolean => archivedAt === null

const SEARCHED_FIELDS = ['name', 'category', 'number', 'clientName', 'itemName', 'email']

const normalizeText = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()

/** Searches, sorts and pages `rows`. Every other parameter of `query` is compared with the row's field of that name. */
export const createPage = <PageRow extends object>(
  rows: PageRow[],
  query: ListQuery & { sort?: string },
): Page<PageRow> => {
  const { limit, cursor = '0', search = '', includeTotal, sort = '', ...filters } = query
  const readField = (row: PageRow, name: string): unknown => row[name as keyof PageRow]
  const getSortKey = (row: PageRow): string => String(readField(row, sort.replace('-', '')))
  const matches = rows
    .filter((row) =>
      Object.entries(filters).every(
        ([name, value]) => value === undefined || [value].flat().some((option) => option === readField(row, name)),
      ),
    )
    .filter((row) =>
      SEARCHED_FIELDS.some((name) => normalizeText(String(readField(row, name) ?? '')).includes(normalizeText(search))),
    )
    .sort((first, second) => getSortKey(first).localeCompare(getSortKey(second), 'en', { numeric: true }))
  const endIndex = Number(cursor) + limit
  return {
    data: (sort.startsWith('-') ? matches.reverse() : matches).slice(Number(cursor), endIndex),
    nextCursor: endIndex < matches.length ? String(endIndex) : null,
    totalCount: includeTotal ? matches.length : undefined,
  }
}
