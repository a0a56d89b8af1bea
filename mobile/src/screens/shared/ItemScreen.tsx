import { useBusiness, useTranslation } from '@rentlark/app-core'
import { useRelatedBookings } from '@rentlark/app-core/bookings'
import { useItem, useItemDetail } from '@rentlark/app-core/items'
import type { Item } from '@rentlark/contract'
import { isItemBookable } from '@rentlark/domain'
import type { ReactNode } from 'react'
import { Text } from 'react-native-paper'
import { DetailList, ImageGallery, NoticeView, QueryView, RelatedList, Screen, Section } from '../../components'
import { ItemCalendar } from '../../components/availability/ItemCalendar'

const ItemView = ({ item }: { item: Item }): ReactNode => {
  const { t } = useTranslation()
  const { isManager } = useBusiness()
  const { title, subtitle, rows, notice, ...screenProps } = useItemDetail(item)
  const bookings = useRelatedBookings({ itemId: item.id })

  // The notice is in the footer, where it is visible at any scroll position.
  return (
    <Screen {...screenProps} title={t('common.item')} footer={notice && <NoticeView notice={notice} />}>
      <Section title={title} description={subtitle}>
        <ImageGallery imageKeys={item.imageKeys} label={item.name} />
        {item.description ? <Text variant="bodyLarge">{item.description}</Text> : null}
        <DetailList rows={rows} />
      </Section>
      {isItemBookable(item) && <ItemCalendar item={item} />}
      <RelatedList list={{ ...bookings, actions: [], emptyHint: isManager ? bookings.emptyHint : undefined }} />
    </Screen>
  )
}

export const ItemScreen = (): ReactNode => <QueryView query={useItem()}>{(item) => <ItemView item={item} />}</QueryView>
