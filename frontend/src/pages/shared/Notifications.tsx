import { useNotificationList } from '@rentlark/app-core/notifications'
import type { ReactNode } from 'react'
import { ListPage } from '@/components'

const Notifications = (): ReactNode => <ListPage list={useNotificationList()} />

export default Notifications
