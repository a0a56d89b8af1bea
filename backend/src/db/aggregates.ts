import { sql, type SQL, type SQLWrapper } from 'drizzle-orm'

/** The sum of `value` over the rows that match `filter`, and 0 if there are none. */
export const selectSum = (value: SQLWrapper, filter?: SQL): SQL<number> =>
  sql`coalesce(sum(${value}) ${filter && sql`filter (where ${filter})`}, 0)`.mapWith(Number)

/** The rows of `query` as one JSON array, in its order. Each field of `query` needs its own name as its alias. */
export const selectRowArray = <Row>(query: SQL | (SQLWrapper & PromiseLike<Row[]>)): SQL<Row[]> =>
  sql`(select coalesce(json_agg(query_row), '[]') from (${query}) as query_row)`
