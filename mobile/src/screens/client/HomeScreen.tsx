import { useHome } from '@rentlark/app-core/home'
import type { ReactNode } from 'react'
import { RelatedList, Screen, Section } from '../../components'
import { NoticeList } from '../../components/bookings/NoticeList'

export const HomeScreen = (): ReactNode => {
  const { notices, lists, contact, ...heading } = useHome()
  return (
    <Screen {...heading}>
      <NoticeList notices={notices} />
      {lists.map((list) => (
        <RelatedList key={list.title} list={list} />
      ))}
      {contact && <Section {...contact} />}
    </Screen>
  )
}
