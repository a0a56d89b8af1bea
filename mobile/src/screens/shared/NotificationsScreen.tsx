import { useNotificationList } from '@rentlark/app-core/notifications'
import type { ReactNode } from 'react'
import { ListScreen } from '../../components'

export const NotificationsScreen = (): ReactNode => <ListScreen list={useNotificationList()} />
