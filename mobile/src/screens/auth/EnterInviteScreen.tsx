import { useEnterInviteForm } from '@rentlark/app-core/auth'
import type { ReactNode } from 'react'
import { FormScreen } from '../../components'

export const EnterInviteScreen = (): ReactNode => <FormScreen form={useEnterInviteForm()} />
