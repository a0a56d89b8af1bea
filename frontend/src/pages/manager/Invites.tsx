import { useInviteList } from '@rentlark/app-core/invites'
import type { ReactNode } from 'react'
import { ListPage } from '@/components'

const Invites = (): ReactNode => <ListPage list={useInviteList()} backRoute={{ name: 'clients' }} />

export default Invites
