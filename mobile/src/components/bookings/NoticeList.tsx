import type { Notice } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { NoticeView } from '..'

export const NoticeList = ({ notices }: { notices: Notice[] }): ReactNode =>
  notices.map((notice, index) => <NoticeView key={index} notice={notice} />)
