import { ADDON_NAMES, ADDONS } from '@rentlark/domain'
import { eq, sql } from 'drizzle-orm'
import { precompile } from '../db/rows'
import { businesses } from '../models/businesses.model'
import { items } from '../models/items.model'

const IDENTIFIER_KEYS = JSON.stringify(
  Object.fromEntries(ADDON_NAMES.map((name) => [name, ADDONS[name].identifierKey])),
)

const IDENTIFIER_ATTRIBUTE = sql<string | null>`${items.attrs} ->> (
  select ${IDENTIFIER_KEYS}::jsonb ->> ${businesses.industryAddon} from ${businesses} where ${eq(businesses.id, items.businessId)}
)`

/** `getItemIdentifier` of an `items` row. It looks up the add-on, so a prepared statement needs no parameter for it. */
export const ITEM_IDENTIFIER = precompile(sql<string | null>`coalesce(${IDENTIFIER_ATTRIBUTE}, ${items.code})`)
