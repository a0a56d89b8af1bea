import { useDocumentList } from '@rentlark/app-core/documents'
import { useQueuedUploads } from '@rentlark/app-core/uploads'
import type { ReactNode } from 'react'
import { ListScreen, NoticeView, UploadList } from '../../components'

export const DocumentsScreen = (): ReactNode => {
  const list = useDocumentList()
  const hasHeader = useQueuedUploads('document').length > 0 || list.notice !== null
  return (
    <ListScreen list={list}>
      {hasHeader && (
        <>
          <NoticeView notice={list.notice} />
          <UploadList kind="document" />
        </>
      )}
    </ListScreen>
  )
}
