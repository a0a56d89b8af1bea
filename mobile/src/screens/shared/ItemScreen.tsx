import { useBusiness, useTranslation, type RelatedListModel } from '@rentlark/app-core'
import { useDaySelection } from '@rentlark/app-core/availability'
import { useClientItemRecords, useManagerItemRecords, type ItemRecords } from '@rentlark/app-core/item-records'
import { useItem, useItemDetail } from '@rentlark/app-core/items'
import type { Item } from '@rentlark/contract'
import { isItemBookable } from '@rentlark/domain'
import type { ReactNode } from 'react'
import { Text } from 'react-native-paper'
import { DetailList, ImageGallery, NoticeView, QueryView, RelatedList, Screen, Section } from '../../components'
import { HistorySection } from '../../components/audit/HistorySection'
import { ItemCalendar } from '../../components/availability/ItemCalendar'
import { SelectionBar } from '../../components/availability/SelectionBar'

const renderLists = (lists: RelatedListModel[]): ReactNode =>
  lists.map((list) => <RelatedList key={list.title} list={list} />)

const ItemView = ({ item, records }: { item: Item; records: ItemRecords }): ReactNode => {
  const { t } = useTranslation()
  const { isManager } = useBusiness()
  const { title, subtitle, rows, notice, actions, ...screenProps } = useItemDetail(item, records.menuActions)
  const selection = useDaySelection()
  const { prompt } = selection
  // The footer is visible at any scroll position.
  const footer = prompt ? <SelectionBar prompt={prompt} /> : notice && <NoticeView notice={notice} />

  return (
    <Screen {...screenProps} title={t('common.item')} actions={prompt ? [] : actions} footer={footer}>
      {!isManager && renderLists(records.leading)}
      <Section title={title} description={subtitle}>
        <ImageGallery imageKeys={item.imageKeys} label={item.name} />
        {item.description ? <Text variant="bodyLarge">{item.description}</Text> : null}
        <DetailList rows={rows} />
      </Section>
      {isManager && renderLists(records.leading)}
      {isItemBookable(item) && <ItemCalendar item={item} selection={selection} />}
      {renderLists(records.schedule)}
      {renderLists(records.trailing)}
      <HistorySection recordId={item.id} />
    </Screen>
  )
}

const ManagerItemView = ({ item }: { item: Item }): ReactNode => (
  <ItemView item={item} records={useManagerItemRecords(item)} />
)

const ClientItemView = ({ item }: { item: Item }): ReactNode => (
  <ItemView item={item} records={useClientItemRecords(item)} />
)

export const ItemScreen = (): ReactNode => {
  const RoleItemView = useBusiness().isManager ? ManagerItemView : ClientItemView
  return <QueryView query={useItem()}>{(item) => <RoleItemView item={item} />}</QueryView>
}
