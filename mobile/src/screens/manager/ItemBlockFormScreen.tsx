import { useTranslation } from '@rentlark/app-core'
import { useEditedItemBlock, useItemBlockForm } from '@rentlark/app-core/item-blocks'
import type { ItemBlock } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { QueryView } from '../../components'
import { ReservationFormLayout } from '../../components/bookings/ReservationFormLayout'

const ItemBlockForm = ({ block }: { block: ItemBlock | null }): ReactNode => (
  <ReservationFormLayout form={useItemBlockForm(block)} />
)

export const ItemBlockFormScreen = (): ReactNode => (
  <QueryView query={useEditedItemBlock()} title={useTranslation().t('itemBlocks.edit')}>
    {(block) => <ItemBlockForm block={block} />}
  </QueryView>
)
