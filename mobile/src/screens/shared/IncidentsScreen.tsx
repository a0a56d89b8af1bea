import { useIncidentList } from '@rentlark/app-core/incidents'
import { useQueuedUploads } from '@rentlark/app-core/uploads'
import type { ReactNode } from 'react'
import { ListScreen, UploadList } from '../../components'

export const IncidentsScreen = (): ReactNode => {
  const hasUploads = useQueuedUploads('incident').length > 0
  return <ListScreen list={useIncidentList()}>{hasUploads && <UploadList kind="incident" />}</ListScreen>
}
