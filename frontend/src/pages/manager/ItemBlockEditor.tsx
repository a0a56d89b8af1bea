import { useEditedItemBlock, useItemBlockForm } from '@rentlark/app-core/item-blocks'
import type { ItemBlock } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { QueryView } from '@/components'
import { ReservationFormPage } from '@/components/bookings/ReservationFormPage'

const ItemBlockForm = ({ block }: { block: ItemBlock | null }): ReactNode => (
  <ReservationFormPage form={useItemBlockForm(block)} backRoute={{ name: 'availability' }} />
)

const ItemBlockEditor = (): ReactNode => (
  <QueryView query={useEditedItemBlock()}>{(block) => <ItemBlockForm block={block} />}</QueryView>
)

export default ItemBlockEditor
