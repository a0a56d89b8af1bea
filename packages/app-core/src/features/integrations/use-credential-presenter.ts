import type { Credential } from '@rentlark/contract'
import { useState } from 'react'
import {
  useFormatter,
  useTranslation,
  type Action,
  type IconName,
  type Notice,
  type RelatedListModel,
  type RelatedRecord,
} from '../..'

/** A secret that was just created. Only the screen's state holds it. */
interface RevealedSecret {
  notice: Notice
  label: string
  /** Null if the response that held it was lost. */
  value: string | null
  actions: Action[]
}

export interface CredentialsModel extends RelatedListModel {
  icon: IconName
  description: string
  secret: RevealedSecret | null
}

interface CredentialPresenter {
  secret: RevealedSecret | null
  revealSecret: (credential: Credential, value: string | null) => void
  getSummary: (credential: Credential, detail: string) => RelatedRecord
  createRevokeAction: (credential: Credential, revoke: () => Promise<unknown>) => Action
}

/** What API keys and calendar feeds share. `scope` names their messages. */
export const useCredentialPresenter = (scope: 'keys' | 'feeds'): CredentialPresenter => {
  const { t } = useTranslation()
  const { formatDateTime, formatInstantDate } = useFormatter()
  const [created, setCreated] = useState<{ id: string; name: string; value: string | null } | null>(null)

  return {
    secret: created && {
      notice: created.value
        ? {
            tone: 'success',
            title: t(`integrations.${scope}.secretTitle`, { name: created.name }),
            lines: [t(`integrations.${scope}.secretMessage`)],
          }
        : { tone: 'warning', title: t('integrations.secretLost', { name: created.name }) },
      label: t(`integrations.${scope}.secretLabel`),
      value: created.value,
      actions: [{ label: t('common.done'), perform: () => setCreated(null), isAvailableOffline: true }],
    },
    revealSecret: ({ id, name }, value) => setCreated({ id, name, value }),
    getSummary: ({ id, name, creatorName, createdAt, lastUsedAt }, detail) => ({
      key: id,
      title: name,
      lines: [
        `${detail} · ${lastUsedAt ? t('integrations.lastUsed', { date: formatDateTime(lastUsedAt) }) : t('integrations.neverUsed')}`,
        t('integrations.created', { date: formatInstantDate(createdAt), name: creatorName }),
      ],
    }),
    createRevokeAction: ({ id, name }, revoke) => ({
      label: t('integrations.revoke'),
      icon: 'cancel',
      variant: 'destructive',
      confirmation: {
        title: t('integrations.revokeTitle', { name }),
        message: t(`integrations.${scope}.revokeMessage`),
      },
      perform: async () => {
        await revoke()
        setCreated((current) => (current?.id === id ? null : current))
      },
      successMessage: t(`integrations.${scope}.revoked`),
    }),
  }
}
