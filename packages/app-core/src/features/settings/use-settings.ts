import { useMenu, useSession, useTranslation, type Action, type FormModel, type RecordSummary } from '../..'
import { useDeleteAccountAction, useSignOutAction } from './use-account-actions'
import { usePreferencesForm, useProfileForm } from './use-account-forms'

export interface SettingsModel {
  title: string
  profileForm: FormModel
  /** Saves each change by itself. */
  preferencesForm: FormModel
  businesses: { title: string; records: RecordSummary[]; actions: Action[] }
  signOutAction: Action
  deletion: { title: string; description: string; action: Action }
}

export const useSettings = (): SettingsModel => {
  const { t } = useTranslation()
  const { activeBusinessId } = useSession()
  const { businesses, accountEntries } = useMenu()

  return {
    title: t('navigation.settings'),
    profileForm: useProfileForm(),
    preferencesForm: usePreferencesForm(),
    businesses: {
      title: t('settings.businesses'),
      records: businesses.map(({ label, description = '', route }) => ({
        key: route.businessId ?? label,
        title: label,
        lines: [description],
        badges: route.businessId === activeBusinessId ? [{ label: t('settings.activeBusiness'), tone: 'accent' }] : [],
        route,
      })),
      actions: accountEntries,
    },
    signOutAction: useSignOutAction(),
    deletion: {
      title: t('settings.account'),
      description: t('settings.deletion.hint'),
      action: useDeleteAccountAction(),
    },
  }
}
