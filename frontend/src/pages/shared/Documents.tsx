import { useDocumentList } from '@rentlark/app-core/documents'
import type { ReactNode } from 'react'
import { ListPage, NoticeView, UploadList } from '@/components'

const Documents = (): ReactNode => {
  const list = useDocumentList()
  return (
    <ListPage list={list}>
      <NoticeView notice={list.notice} />
      <UploadList kind="document" />
    </ListPage>
  )
}

export default Documents
