import { useDashboard, useDueBookings } from '@rentlark/app-core/dashboard'
import { useUploadNotice } from '@rentlark/app-core/uploads'
import type { ReactNode } from 'react'
import { NoticeView, QueryView, RelatedList, Screen } from '../../components'
import { NoticeList } from '../../components/bookings/NoticeList'
import { CountTiles } from '../../components/dashboard/CountTiles'
import { ReviewSection, SetupChecklist } from '../../components/dashboard/LinkSections'

export const DashboardScreen = (): ReactNode => {
  const { query, ...heading } = useDashboard()
  const { pickups, returns, notices } = useDueBookings()
  return (
    <Screen {...heading}>
      <NoticeView notice={useUploadNotice()} />
      <QueryView query={query}>
        {({ counts, review, checklist }) => (
          <>
            <CountTiles counts={counts} />
            {checklist && <SetupChecklist checklist={checklist} />}
            <ReviewSection review={review} />
            <NoticeList notices={notices} />
            <RelatedList list={pickups} />
            <RelatedList list={returns} />
          </>
        )}
      </QueryView>
    </Screen>
  )
}
