import { useEditedService, useServiceForm } from '@rentlark/app-core/services'
import type { ServiceOption } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { FormScreen, QueryView } from '../../components'

const ServiceForm = ({ service }: { service: ServiceOption | null }): ReactNode => (
  <FormScreen form={useServiceForm(service)} />
)

export const ServiceFormScreen = (): ReactNode => (
  <QueryView query={useEditedService()}>{(service) => <ServiceForm service={service} />}</QueryView>
)
