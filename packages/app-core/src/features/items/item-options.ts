import { ITEM_STATUSES } from '@rentlark/domain'
import type { Translate } from '@rentlark/lang'
import type { Option } from '../..'

export const listItemStatusOptions = (t: Translate): Option[] =>
  ITEM_STATUSES.map((status) => ({ value: status, label: t(`items.statuses.${status}`) }))
