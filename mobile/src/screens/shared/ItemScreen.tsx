import { useBusiness, useTranslation } from '@rentlark/app-core'
import { useDaySelection } from '@rentlark/app-core/availability'
import { useRelatedBookings } from '@rentlark/app-core/bookings'
import { useItem, useItemDetail } from '@rentlark/app-core/items'
import type { Item } from '@rentlark/contract'
import { isItemBookable } from '@rentlark/domain'
import type { ReactNode } from 'react'
import { Text } from 'react-native-paper'
import { DetailList, ImageGallery, NoticeView, QueryView, RelatedList, Screen, Section } from '../../components'
import { ItemCalendar } from '../../components/availability/ItemCalendar'
import { SelectionBar } from '../../components/availability/SelectionBar'

const ItemView = ({ item }: { item: Item }): ReactNode => {
  const { t } = useTranslation()
  const { isManager } = useBusiness()
  const { title, subtitle, rows, notice, actions, ...screenProps } = useItemDetail(item)
  const bookings = useRelatedBookings({ itemId: item.id })
  const selection = useDaySelection()
  const { prompt } = selection
  // The footer is visible at any scroll position.
  const footer = prompt ? <SelectionBar prompt={prompt} /> : notice && <NoticeView notice={notice} />

  return (
    <Screen {...screenProps} title={t('common.item')} actions={prompt ? [] : actions} footer={footer}>
      <Section title={title} description={subtitle}>
        <ImageGallery imageKeys={item.imageKeys} label={item.name} />
        {item.description ? <Text variant="bodyLarge">{item.description}</Text> : null}
        <DetailList rows={rows} />
      </Section>
      {isItemBookable(item) && <ItemCalendar item={item} selection={selection} />}
      <RelatedList list={{ ...bookings, actions: [], emptyHint: isManager ? bookings.emptyHint : undefined }} />
    </Screen>
  )
}

export const ItemScreen = (): ReactNode => <QueryView query={useItem()}>{(item) => <ItemView item={item} />}</QueryView>
