import { useInviteList } from '@rentlark/app-core/invites'
import type { ReactNode } from 'react'
import { ListScreen } from '../../components'

export const InvitesScreen = (): ReactNode => <ListScreen list={useInviteList()} />
