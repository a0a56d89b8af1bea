import type { Addon } from './addon'
import { equipment } from './equipment'
import { events } from './events'
import { none } from './none'
import { property } from './property'
import { vehicles } from './vehicles'

export type { Addon, ItemField } from './addon'
export * from './attributes'

export const ADDONS = { none, vehicles, equipment, property, events } satisfies Record<string, Addon>

export type AddonName = keyof typeof ADDONS

export const ADDON_NAMES = Object.keys(ADDONS) as [AddonName, ...AddonName[]]
