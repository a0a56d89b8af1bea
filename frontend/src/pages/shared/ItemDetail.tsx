import { Typography } from '@mui/material'
import { useBusiness, useTranslation } from '@rentlark/app-core'
import { useRelatedBookings } from '@rentlark/app-core/bookings'
import { useItem, useItemDetail } from '@rentlark/app-core/items'
import type { Item } from '@rentlark/contract'
import { isItemBookable } from '@rentlark/domain'
import type { ReactNode } from 'react'
import { Columns, DetailList, ImageGallery, NoticeView, Page, QueryView, RelatedList, Section } from '@/components'
import { ItemCalendar } from '@/components/availability/ItemCalendar'

const ItemView = ({ item }: { item: Item }): ReactNode => {
  const { t } = useTranslation()
  const { isManager } = useBusiness()
  const { rows, notice, ...heading } = useItemDetail(item)
  const bookings = useRelatedBookings({ itemId: item.id })

  return (
    <Page {...heading} backRoute={{ name: isManager ? 'items' : 'browse' }}>
      <NoticeView notice={notice} />
      <Columns aside={isItemBookable(item) && <ItemCalendar item={item} />}>
        <Section title={t('items.details')}>
          <ImageGallery imageKeys={item.imageKeys} label={item.name} />
          {item.description && <Typography sx={{ whiteSpace: 'pre-line' }}>{item.description}</Typography>}
          <DetailList rows={rows} />
        </Section>
        <RelatedList list={{ ...bookings, actions: [], emptyHint: isManager ? bookings.emptyHint : undefined }} />
      </Columns>
    </Page>
  )
}

const ItemDetail = (): ReactNode => <QueryView query={useItem()}>{(item) => <ItemView item={item} />}</QueryView>

export default ItemDetail
