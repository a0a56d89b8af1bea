import type { ItemBlock } from '@rentlark/contract'
import { convertBlockToReservable } from '@rentlark/domain'
import { eq, gt, gte, isNull, or, sql } from 'drizzle-orm'
import type { BusinessContext } from '../context'
import { matchFilter, matchRecord, matchScope, matchSearch } from '../db/conditions'
import { fetchPage } from '../db/pagination'
import { createFieldError, getSingleRow, requireRow } from '../errors'
import { itemBlocks } from '../models/item-blocks.model'
import { items } from '../models/items.model'
import type { Handler } from '../routes/handler'
import { diffFields, recordAuditEvent, type AuditSubject } from '../services/audit.service'
import { ITEM_BLOCK_SOURCE, loadItemBlocks } from '../services/item-blocks.service'
import { lockItem } from '../services/items.service'
import { reserveItems } from '../services/reservations.service'

const describeBlock = ({ id, itemId, itemName }: ItemBlock): AuditSubject => ({
  recordType: 'item_block',
  recordId: id,
  recordLabel: itemName,
  parentIds: [itemId],
})

const loadBlock = async (context: BusinessContext, blockId: string): Promise<ItemBlock> =>
  requireRow(await loadItemBlocks(context, eq(itemBlocks.id, blockId)), `blockId ${blockId}`)

const lockBlock = async (context: BusinessContext, blockId: string): Promise<ItemBlock> => {
  await context.db
    .select({ id: itemBlocks.id })
    .from(itemBlocks)
    .where(matchRecord(context, itemBlocks, blockId))
    .for('update')
  return loadBlock(context, blockId)
}

export const listItemBlocks: Handler<'listItemBlocks'> = (context, { query }) =>
  fetchPage(context.db, query, {
    ...ITEM_BLOCK_SOURCE,
    where: [
      matchScope(context, itemBlocks),
      isNull(items.archivedAt),
      matchFilter(itemBlocks.itemId, query.itemId),
      query.from ? or(gt(itemBlocks.end, query.from), gte(itemBlocks.start, query.from)) : undefined,
      or(
        matchSearch(items.searchText, query.search),
        matchSearch(sql`normalize_search_text(${itemBlocks.note})`, query.search),
      ),
    ],
    order: { keys: [itemBlocks.start, itemBlocks.id], isDescending: false },
  })

export const createItemBlock: Handler<'createItemBlock'> = async (context, { body }) => {
  const item = await lockItem(context, body.itemId)
  const row = getSingleRow(
    await context.db
      .insert(itemBlocks)
      .values({ ...body, businessId: context.business.id })
      .returning(),
  )
  const block = { ...row, itemName: item.name }
  await reserveItems(context, convertBlockToReservable(block))
  await recordAuditEvent(context, { ...describeBlock(block), action: 'created' })
  return block
}

export const getItemBlock: Handler<'getItemBlock'> = (context, { params }) => loadBlock(context, params.blockId)

export const updateItemBlock: Handler<'updateItemBlock'> = async (context, { params, body }) => {
  const block = await lockBlock(context, params.blockId)
  const savedBlock = { ...block, ...body }
  if (savedBlock.end < savedBlock.start) {
    throw createFieldError('end', 'end_before_start', `end ${savedBlock.end} is before start ${savedBlock.start}`)
  }
  const changes = diffFields(block, body)
  if (changes) {
    await context.db.update(itemBlocks).set(body).where(eq(itemBlocks.id, block.id))
    await reserveItems(context, convertBlockToReservable(savedBlock))
    await recordAuditEvent(context, { ...describeBlock(block), action: 'updated', changes })
  }
  return savedBlock
}

export const deleteItemBlock: Handler<'deleteItemBlock'> = async (context, { params }) => {
  const block = await lockBlock(context, params.blockId)
  await reserveItems(context, { ...convertBlockToReservable(block), status: 'cancelled' })
  await context.db.delete(itemBlocks).where(eq(itemBlocks.id, block.id))
  await recordAuditEvent(context, { ...describeBlock(block), action: 'deleted' })
}
