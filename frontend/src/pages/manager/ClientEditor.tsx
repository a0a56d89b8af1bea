import { useClientForm, useEditedClient } from '@rentlark/app-core/clients'
import type { Membership } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { FormPage, QueryView } from '@/components'

const ClientForm = ({ client }: { client: Membership | null }): ReactNode => (
  <FormPage form={useClientForm(client)} backRoute={{ name: 'clients' }} />
)

const ClientEditor = (): ReactNode => (
  <QueryView query={useEditedClient()}>{(client) => <ClientForm client={client} />}</QueryView>
)

export default ClientEditor
