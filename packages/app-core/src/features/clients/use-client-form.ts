import { membershipInputSchema, type EndpointInput, type Membership } from '@rentlark/contract'
import {
  useApi,
  useAppForm,
  useBusiness,
  useEditedRecord,
  useNavigation,
  useTranslation,
  type FormDefinition,
  type FormModel,
  type QueryModel,
} from '../..'

export const useEditedClient = (): QueryModel<Membership | null> => {
  const { clientId } = useNavigation().params
  return useEditedRecord('getMembership', clientId ? { membershipId: clientId } : null)
}

type ClientInput = EndpointInput<'createMembership', 'body'>
type ClientFields = Pick<
  FormDefinition<Record<keyof ClientInput, string>, ClientInput>,
  'schema' | 'initialValues' | 'fields'
>

export const useClientFields = (client: Membership | null): ClientFields => {
  const { t } = useTranslation()
  const { business } = useBusiness()
  return {
    schema: membershipInputSchema,
    initialValues: {
      name: client?.name ?? '',
      email: client?.email ?? '',
      phone: client?.phone ?? '',
      legalName: client?.legalName ?? '',
      dateOfBirth: client?.dateOfBirth ?? '',
      address: client?.address ?? '',
      taxId: client?.taxId ?? '',
    },
    fields: {
      name: { type: 'text', label: t('common.personName') },
      email: {
        type: 'email',
        label: t('common.email'),
        ...(client?.userId ? { isDisabled: true, hint: t('clients.emailLocked') } : { isOptional: true }),
      },
      phone: { type: 'phone', label: t('common.phone'), isOptional: true },
      legalName: { type: 'text', label: t('clients.legalName'), hint: t('clients.legalNameHint'), isOptional: true },
      dateOfBirth: { type: 'date', label: t('clients.dateOfBirth'), maxDate: business.today, isOptional: true },
      address: { type: 'multiline', label: t('clients.address'), rowCount: 3, isOptional: true },
      taxId: { type: 'text', label: t('pdf.taxId'), hint: t('pdf.taxIdHint'), isOptional: true },
    },
  }
}

/** Edits `client`, or adds a client with no account if it is null. */
export const useClientForm = (client: Membership | null): FormModel => {
  const { t } = useTranslation()
  const { goBack, replace } = useNavigation()
  const api = useApi()

  return useAppForm({
    title: t(client ? 'clients.edit' : 'clients.add'),
    description: client ? undefined : t('clients.addDescription'),
    ...useClientFields(client),
    submit: async (body) => {
      if (client) {
        await api.updateMembership({ membershipId: client.id, body })
        goBack({ name: 'client', clientId: client.id })
      } else {
        replace({ name: 'client', clientId: (await api.createMembership({ body })).id })
      }
    },
    successMessage: t('clients.saved'),
  })
}
