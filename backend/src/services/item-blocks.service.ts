import type { ItemBlock } from '@rentlark/contract'
import { eq, getTableColumns, sql, type SQL } from 'drizzle-orm'
import type { PgTable } from 'drizzle-orm/pg-core'
import type { BusinessContext } from '../context'
import { matchScope } from '../db/conditions'
import { fetchRows } from '../db/rows'
import { itemBlocks } from '../models/item-blocks.model'
import { items } from '../models/items.model'

export const ITEM_BLOCK_SOURCE = {
  table: itemBlocks,
  columns: { ...getTableColumns(itemBlocks), itemName: sql<string>`${items.name}` },
  joins: [[items, eq(items.id, itemBlocks.itemId)]] as [PgTable, SQL][],
}

export const loadItemBlocks = (context: BusinessContext, condition: SQL): Promise<ItemBlock[]> =>
  fetchRows(context.db, { ...ITEM_BLOCK_SOURCE, where: [matchScope(context, itemBlocks), condition] })
