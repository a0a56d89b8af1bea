import { useInspectionList } from '@rentlark/app-core/inspections'
import type { ReactNode } from 'react'
import { ListPage, UploadList } from '@/components'

const Inspections = (): ReactNode => (
  <ListPage list={useInspectionList()}>
    <UploadList kind="inspection" />
  </ListPage>
)

export default Inspections
