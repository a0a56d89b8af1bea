import { useAccount, useTranslation, type Action, type MenuEntry } from '../..'
import { useSignOutAction } from '../settings/use-account-actions'

export interface WelcomeModel {
  title: string
  description: string
  /** "Create business" and "Enter invite code", each with a description. */
  choices: MenuEntry[]
  /** Names the signed-in address. */
  accountText: string
  signOutAction: Action
}

/** The first screen of a user with no membership. */
export const useWelcome = (): WelcomeModel => {
  const { t } = useTranslation()
  const signOutAction = useSignOutAction()
  const { email } = useAccount().user
  return {
    title: t('auth.welcome.title'),
    description: t('auth.welcome.description'),
    choices: (['createBusiness', 'enterInvite'] as const).map((name) => ({
      label: t(`navigation.${name}`),
      description: t(`auth.welcome.${name}`),
      icon: name,
      route: { name },
    })),
    accountText: t('auth.signedInAs', { email }),
    signOutAction,
  }
}
