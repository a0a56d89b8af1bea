import { useIncidentList } from '@rentlark/app-core/incidents'
import type { ReactNode } from 'react'
import { ListPage, UploadList } from '@/components'

const Incidents = (): ReactNode => (
  <ListPage list={useIncidentList()}>
    <UploadList kind="incident" />
  </ListPage>
)

export default Incidents
