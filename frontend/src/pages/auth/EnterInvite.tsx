import { useStartRoute } from '@rentlark/app-core'
import { useEnterInviteForm } from '@rentlark/app-core/auth'
import type { ReactNode } from 'react'
import { FormPage } from '@/components'

const EnterInvite = (): ReactNode => <FormPage form={useEnterInviteForm()} backRoute={useStartRoute()} />

export default EnterInvite
