import { reasonBodySchema, type Membership } from '@rentlark/contract'
import { compact, defineForm, useApi, useBusiness, useNavigation, useTranslation, type Action } from '../..'

/** Returns what a manager can do with a client, by the part of the screen that offers it. */
export const useClientActions = ({
  id: membershipId,
  name,
  userId,
  onboarding,
}: Membership): Record<'main' | 'menu' | 'contact' | 'profile', Action[]> => {
  const { t } = useTranslation()
  const { business } = useBusiness()
  const { goBack } = useNavigation()
  const api = useApi()
  const isApproved = onboarding === 'approved'

  const approveAction: Action = {
    label: t('common.approve'),
    icon: 'approve',
    variant: 'primary',
    confirmation:
      onboarding === 'submitted'
        ? undefined
        : { title: t('clients.review.approveTitle', { name }), message: t('clients.review.notSubmitted') },
    perform: () => api.approveOnboarding({ membershipId }),
    successMessage: t('clients.review.approved'),
  }
  const rejectAction: Action = {
    label: t(isApproved ? 'clients.review.withdraw' : 'common.reject'),
    icon: 'cancel',
    form: defineForm({
      title: t('clients.review.rejectTitle'),
      description: t('clients.review.rejectDescription', { name }),
      submitLabel: t('common.reject'),
      schema: reasonBodySchema,
      initialValues: { reason: '' },
      fields: { reason: { type: 'multiline', label: t('common.reason'), rowCount: 3 } },
      submit: (body) => api.rejectOnboarding({ membershipId, body }),
      successMessage: t('clients.review.rejected'),
    }),
  }
  const archiveAction: Action = {
    label: t('clients.archive'),
    icon: 'delete',
    variant: 'destructive',
    confirmation: { title: t('clients.archiveTitle', { name }), message: t('clients.archiveMessage') },
    perform: async () => {
      await api.deleteMembership({ membershipId })
      goBack({ name: 'clients' })
    },
    successMessage: t('clients.archivedMessage'),
  }

  const bookAction: Action = {
    label: t('clients.newBooking'),
    icon: 'add',
    variant: 'primary',
    route: { name: 'newBooking', query: { clientId: membershipId } },
  }

  return {
    main: compact([isApproved ? bookAction : approveAction, onboarding === 'submitted' && rejectAction]),
    menu: compact<Action>([
      // The Documents section, which also has this action, is then hidden while it is empty.
      business.requiredDocTypes.length === 0 && {
        label: t('documents.upload'),
        icon: 'upload',
        route: { name: 'newDocument', query: { clientId: membershipId } },
      },
      isApproved && rejectAction,
      archiveAction,
    ]),
    contact: userId
      ? []
      : [{ label: t('invites.create.client'), icon: 'invite', route: { name: 'newInvite', query: { membershipId } } }],
    profile: [{ label: t('common.edit'), icon: 'edit', route: { name: 'editClient', clientId: membershipId } }],
  }
}
