import { useEditedService, useServiceForm } from '@rentlark/app-core/services'
import type { ServiceOption } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { FormPage, QueryView } from '@/components'

const ServiceForm = ({ service }: { service: ServiceOption | null }): ReactNode => (
  <FormPage form={useServiceForm(service)} backRoute={{ name: 'services' }} />
)

const ServiceEditor = (): ReactNode => (
  <QueryView query={useEditedService()}>{(service) => <ServiceForm service={service} />}</QueryView>
)

export default ServiceEditor
