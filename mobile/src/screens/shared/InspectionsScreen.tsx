import { useInspectionList } from '@rentlark/app-core/inspections'
import { useQueuedUploads } from '@rentlark/app-core/uploads'
import type { ReactNode } from 'react'
import { ListScreen, UploadList } from '../../components'

export const InspectionsScreen = (): ReactNode => {
  const hasUploads = useQueuedUploads('inspection').length > 0
  return <ListScreen list={useInspectionList()}>{hasUploads && <UploadList kind="inspection" />}</ListScreen>
}
