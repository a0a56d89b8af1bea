import { useDashboard, useDueBookings } from '@rentlark/app-core/dashboard'
import { useUploadNotice } from '@rentlark/app-core/uploads'
import type { ReactNode } from 'react'
import { Columns, NoticeView, Page, QueryView, RelatedList } from '@/components'
import { NoticeList } from '@/components/bookings/NoticeList'
import { CountTiles } from '@/components/dashboard/CountTiles'
import { ReviewSection, SetupChecklist } from '@/components/dashboard/LinkSections'

const Dashboard = (): ReactNode => {
  const { query, ...heading } = useDashboard()
  const { pickups, returns, notices } = useDueBookings()
  return (
    <Page {...heading}>
      <NoticeView notice={useUploadNotice()} />
      <QueryView query={query}>
        {({ counts, review, checklist }) => (
          <>
            <CountTiles counts={counts} />
            <Columns aside={<ReviewSection review={review} />}>
              {checklist && <SetupChecklist checklist={checklist} />}
              <NoticeList notices={notices} />
              <RelatedList list={pickups} />
              <RelatedList list={returns} />
            </Columns>
          </>
        )}
      </QueryView>
    </Page>
  )
}

export default Dashboard
