import { useHome } from '@rentlark/app-core/home'
import type { ReactNode } from 'react'
import { Page, RelatedList, Section } from '@/components'
import { NoticeList } from '@/components/bookings/NoticeList'

const Home = (): ReactNode => {
  const { notices, lists, contact, ...heading } = useHome()
  return (
    <Page {...heading} width="narrow">
      <NoticeList notices={notices} />
      {lists.map((list) => (
        <RelatedList key={list.title} list={list} />
      ))}
      {contact && <Section {...contact} isFlush />}
    </Page>
  )
}

export default Home
