import { useStartRoute } from '@rentlark/app-core'
import { useCreateBusinessForm } from '@rentlark/app-core/auth'
import type { ReactNode } from 'react'
import { FormPage } from '@/components'

const CreateBusiness = (): ReactNode => <FormPage form={useCreateBusinessForm()} backRoute={useStartRoute()} />

export default CreateBusiness
