import { useClientForm, useEditedClient } from '@rentlark/app-core/clients'
import type { Membership } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { FormScreen, QueryView } from '../../components'

const ClientForm = ({ client }: { client: Membership | null }): ReactNode => <FormScreen form={useClientForm(client)} />

export const ClientFormScreen = (): ReactNode => (
  <QueryView query={useEditedClient()}>{(client) => <ClientForm client={client} />}</QueryView>
)
