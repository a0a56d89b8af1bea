import { useTranslation } from '@rentlark/app-core'
import { useSignIn, type ProviderBrowser } from '@rentlark/app-core/auth'
import { ROUTE_PATHS } from '@rentlark/contract'
import type { ReactNode } from 'react'
import styles from '@/components/auth/controls.module.css'
import { LanguageButtons } from '@/components/auth/LanguageButtons'
import { PhoneAppLink } from '@/components/auth/PhoneAppLink'
import { SignInButton } from '@/components/auth/SignInButton'
import { SignInForm } from '@/components/auth/SignInForm'
import { SignInNotice } from '@/components/auth/SignInNotice'
import { StandalonePage } from '@/components/StandalonePage'
import { readRequestedPage } from '@/config/sign-in-redirects'

const PROVIDER_BROWSER: ProviderBrowser = {
  redirectUri: location.origin + ROUTE_PATHS.signInCallback,
  computeDigest: async (text) => {
    const digest = await crypto.subtle.digest('SHA-256', new TextEncoder().encode(text))
    return btoa(String.fromCharCode(...new Uint8Array(digest)))
  },
  openSignInPage: async (url) => {
    location.assign(url)
    return null
  },
}

export const SignIn = (): ReactNode => {
  const { t } = useTranslation()
  const { step, form, providerAction, secondaryActions, notice } = useSignIn(PROVIDER_BROWSER)
  const { path = '' } = readRequestedPage()
  const isInvited = step === 'email' && path.startsWith(`${ROUTE_PATHS.enterInvite}/`)

  return (
    <StandalonePage
      title={form.title}
      subtitle={isInvited ? t('auth.invite.signInFirst') : form.description}
      footer={<LanguageButtons />}
    >
      {notice && <SignInNotice notice={notice} />}
      {providerAction && (
        <>
          <SignInButton action={providerAction} />
          <div className={styles.divider}>{t('auth.or')}</div>
        </>
      )}
      <SignInForm form={form} />
      {secondaryActions.length > 0 && (
        <div className={styles.row}>
          {secondaryActions.map((action) => (
            <SignInButton key={action.label} action={action} variant="text" />
          ))}
        </div>
      )}
      {isInvited && <PhoneAppLink path={path} />}
    </StandalonePage>
  )
}
