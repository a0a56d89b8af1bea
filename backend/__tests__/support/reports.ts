import type { Page } from '@rentlark/contract'

/** Reads a list two rows at a time, so that a sum over it also checks its cursors. */
export const listAllRows = async <Query extends object, Row>(
  list: (input: { query: Query }) => Promise<Page<Row>>,
  query: NoInfer<Query>,
  cursor?: string,
): Promise<Row[]> => {
  const { data, nextCursor } = await list({ query: { ...query, limit: 2, cursor } })
  return nextCursor ? [...data, ...(await listAllRows(list, query, nextCursor))] : data
}

export const decodeCsvLines = (content: ArrayBuffer) => new TextDecoder().decode(content).trim().split('\r\n')
