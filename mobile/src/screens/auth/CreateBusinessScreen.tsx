import { useCreateBusinessForm } from '@rentlark/app-core/auth'
import type { ReactNode } from 'react'
import { FormScreen } from '../../components'

export const CreateBusinessScreen = (): ReactNode => <FormScreen form={useCreateBusinessForm()} />
