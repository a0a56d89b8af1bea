import { Typography } from '@mui/material'
import { useBusiness, useTranslation, type RelatedListModel } from '@rentlark/app-core'
import { useClientItemRecords, useManagerItemRecords, type ItemRecords } from '@rentlark/app-core/item-records'
import { useItem, useItemDetail } from '@rentlark/app-core/items'
import type { Item } from '@rentlark/contract'
import { isItemBookable } from '@rentlark/domain'
import type { ReactNode } from 'react'
import { Columns, DetailList, ImageGallery, NoticeView, Page, QueryView, RelatedList, Section } from '@/components'
import { HistorySection } from '@/components/audit/HistorySection'
import { ItemCalendar } from '@/components/availability/ItemCalendar'
import { useIsNarrow } from '@/hooks/use-is-narrow'

const renderLists = (lists: RelatedListModel[]): ReactNode =>
  lists.map((list) => <RelatedList key={list.title} list={list} />)

const ItemView = ({ item, records }: { item: Item; records: ItemRecords }): ReactNode => {
  const { t } = useTranslation()
  const { isManager } = useBusiness()
  const { rows, notice, ...heading } = useItemDetail(item, records.menuActions)
  const isNarrow = useIsNarrow('md')
  const schedule = (
    <>
      {isItemBookable(item) && <ItemCalendar item={item} />}
      {renderLists(records.schedule)}
    </>
  )

  return (
    <Page {...heading} backRoute={{ name: isManager ? 'items' : 'browse' }}>
      <NoticeView notice={notice} />
      <Columns aside={!isNarrow && schedule}>
        {renderLists(records.leading)}
        <Section title={t('items.details')}>
          <ImageGallery imageKeys={item.imageKeys} label={item.name} />
          {item.description && <Typography sx={{ whiteSpace: 'pre-line' }}>{item.description}</Typography>}
          <DetailList rows={rows} />
        </Section>
        {isNarrow && schedule}
        {renderLists(records.trailing)}
        <HistorySection recordId={item.id} />
      </Columns>
    </Page>
  )
}

const ManagerItemView = ({ item }: { item: Item }): ReactNode => (
  <ItemView item={item} records={useManagerItemRecords(item)} />
)

const ClientItemView = ({ item }: { item: Item }): ReactNode => (
  <ItemView item={item} records={useClientItemRecords(item)} />
)

const ItemDetail = (): ReactNode => {
  const RoleItemView = useBusiness().isManager ? ManagerItemView : ClientItemView
  return <QueryView query={useItem()}>{(item) => <RoleItemView item={item} />}</QueryView>
}

export default ItemDetail
