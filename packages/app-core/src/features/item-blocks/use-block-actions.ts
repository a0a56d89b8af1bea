import type { ItemBlock } from '@rentlark/contract'
import { compact, useApi, useBusiness, useTranslation, type Action } from '../..'

/** Returns a function that lists the ways to release a block. `onReleased` runs after either. */
export const useBlockActions = (onReleased?: (block: ItemBlock) => void): ((block: ItemBlock) => Action[]) => {
  const { t } = useTranslation()
  const { today } = useBusiness().business
  const api = useApi()

  return (block) =>
    compact<Action>([
      // A block that begins today has no past days to keep, and is removed instead.
      block.start < today &&
        block.end > today && {
          label: t('itemBlocks.endNow'),
          icon: 'approve',
          perform: () => api.updateItemBlock({ blockId: block.id, body: { end: today } }).then(onReleased),
          successMessage: t('itemBlocks.ended'),
        },
      {
        label: t('itemBlocks.remove'),
        icon: 'delete',
        variant: 'destructive',
        confirmation: {
          title: t('itemBlocks.removeTitle'),
          message: t('itemBlocks.removeMessage', { name: block.itemName }),
        },
        perform: () => api.deleteItemBlock({ blockId: block.id }).then(() => onReleased?.(block)),
        successMessage: t('itemBlocks.removed'),
      },
    ])
}
