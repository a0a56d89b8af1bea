import {
  getTableName,
  sql,
  type HasDefault,
  type IsPrimaryKey,
  type NotNull,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm'
import {
  customType,
  index,
  uuid,
  type ExtraConfigColumn,
  type IndexBuilder,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core'

export const idColumn = (): IsPrimaryKey<NotNull<HasDefault<PgUUIDBuilderInitial<''>>>> =>
  uuid().defaultRandom().primaryKey()

/** Epoch milliseconds. */
export const instant = customType<{ data: number; driverData: string | null }>({
  dataType: () => 'timestamp(3) with time zone',
  // A prepared statement passes null to the encoder too.
  toDriver: (value: number | null) => (value === null ? null : new Date(value).toISOString()),
  fromDriver: (value) => Date.parse(value as string),
})

/** Minor units. */
export const amount = customType<{ data: number; driverData: string }>({ dataType: () => 'bigint', fromDriver: Number })

/** A percentage, such as 8.875. */
export const percentage = customType<{ data: number; driverData: string }>({
  dataType: () => 'numeric(8, 4)',
  fromDriver: Number,
})

/** Text that sorts as people expect: "van 2" before "Van 10", and "Émile" beside "Emil". */
export const sortedText = customType<{ data: string }>({ dataType: () => 'text COLLATE natural_order' })

/** The expression of a generated search column. The separator keeps a match within one of `expressions`. */
export const buildSearchText = (...expressions: string[]): SQL =>
  sql.raw(
    `normalize_search_text(${expressions.map((expression) => `coalesce(${expression}, '')`).join(' || chr(31) || ')})`,
  )

export const matchNonAsciiText = (text: SQLWrapper): SQL => sql`${text} ~ '[^[:ascii:]]'`

/** The indexes that serve `matchSearch`. */
export const createSearchIndexes = (
  { businessId, searchText }: Record<'businessId' | 'searchText', ExtraConfigColumn>,
  name = 'search',
): IndexBuilder[] => [
  index().using('gin', searchText.op('gin_trgm_ops')),
  index(`${getTableName(searchText.table)}_non_ascii_${name}_index`)
    .on(businessId)
    .where(matchNonAsciiText(searchText)),
]
