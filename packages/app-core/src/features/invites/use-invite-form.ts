import { inviteInputSchema, type Invite, type Membership } from '@rentlark/contract'
import { requiresMatchingEmail, type Role } from '@rentlark/domain'
import { useState } from 'react'
import {
  compact,
  useApi,
  useAppForm,
  useCopyAction,
  useEditedRecord,
  useFormatter,
  useNavigation,
  useTranslation,
  type Action,
  type FormModel,
  type Notice,
  type QueryModel,
} from '../..'
import { useInvitePresenter } from './use-invite-presenter'

export interface CopyableValue {
  label: string
  text: string
  copyAction: Action
}

export interface SentInviteModel {
  notice: Notice
  code: CopyableValue
  link: CopyableValue
  /** How long the invite works, and for whom. */
  validity: string
  actions: Action[]
  secondaryActions: Action[]
}

export interface InviteFormModel {
  form: FormModel
  /** Replaces the form once the invite is sent. */
  sentInvite: SentInviteModel | null
}

/** Reads the client record that the route's `membershipId` presets. */
export const useInvitedClient = (): QueryModel<Membership | null> => {
  const { membershipId } = useNavigation().query
  return useEditedRecord('getMembership', membershipId ? { membershipId } : null)
}

export const useInviteForm = (client: Membership | null): InviteFormModel => {
  const { t } = useTranslation()
  const { query, goBack } = useNavigation()
  const { formatInstantDate } = useFormatter()
  const createCopyAction = useCopyAction()
  const { createShareAction } = useInvitePresenter()
  const api = useApi()
  const [invite, setInvite] = useState<Invite | null>(null)
  const role: Role = query.role === 'manager' ? 'manager' : 'client'
  const initialValues = { name: client?.name ?? '', email: client?.email ?? '', phone: client?.phone ?? '' }

  const form = useAppForm({
    title: t(`invites.create.${role}`),
    description: t(`invites.description.${client ? 'record' : role}`),
    submitLabel: t('invites.send'),
    schema: inviteInputSchema,
    initialValues,
    fields: {
      name: { type: 'text', label: t('common.personName') },
      email: { type: 'email', label: t('common.email') },
      phone: { type: 'phone', label: t('common.phone'), isOptional: true },
    },
    toInput: (values) => ({ ...values, role, membershipId: client?.id }),
    submit: async (body) => setInvite(await api.createInvite({ body })),
  })

  const restartForm = (): void => {
    form.methods.reset(initialValues, { keepDirtyValues: false, keepIsSubmitted: false })
    setInvite(null)
  }

  return {
    form,
    sentInvite: invite && {
      notice: {
        tone: 'success',
        title: t('invites.sentTitle'),
        lines: [t('invites.sentMessage', { email: invite.email })],
      },
      code: {
        label: t('invites.code'),
        text: invite.code,
        copyAction: createCopyAction(t('invites.copyCode'), invite.code),
      },
      link: {
        label: t('invites.link'),
        text: invite.shareUrl,
        copyAction: createCopyAction(t('invites.copyLink'), invite.shareUrl),
      },
      validity: t(requiresMatchingEmail(invite) ? 'invites.matchingAccount' : 'invites.anyAccount', {
        date: formatInstantDate(invite.expiresAt),
      }),
      actions: compact<Action>([
        {
          label: t('common.done'),
          variant: 'primary',
          perform: () => goBack({ name: 'invites' }),
          isAvailableOffline: true,
        },
        createShareAction(invite),
      ]),
      secondaryActions: client ? [] : [{ label: t('invites.inviteAnother'), icon: 'invite', perform: restartForm }],
    },
  }
}
