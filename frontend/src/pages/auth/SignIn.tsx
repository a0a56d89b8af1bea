import { Box, Divider } from '@mui/material'
import { useTranslation } from '@rentlark/app-core'
import { useSignIn, type ProviderBrowser } from '@rentlark/app-core/auth'
import { ROUTE_PATHS } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { ActionButton, NoticeView, StandalonePage } from '@/components'
import { LanguageButtons } from '@/components/auth/LanguageButtons'
import { SignInForm } from '@/components/auth/SignInForm'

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

const SignIn = (): ReactNode => {
  const { t } = useTranslation()
  const { form, providerAction, secondaryActions, notice } = useSignIn(PROVIDER_BROWSER)

  return (
    <StandalonePage title={form.title} subtitle={form.description} footer={<LanguageButtons />}>
      <NoticeView notice={notice} />
      {providerAction && (
        <>
          <ActionButton action={providerAction} fullWidth />
          <Divider sx={{ typography: 'body2', color: 'text.secondary' }}>{t('auth.or')}</Divider>
        </>
      )}
      <SignInForm form={form} />
      {secondaryActions.length > 0 && (
        <Box sx={{ display: 'flex', flexWrap: 'wrap', justifyContent: 'space-around', my: -1 }}>
          {secondaryActions.map((action) => (
            <ActionButton key={action.label} action={action} variant="text" />
          ))}
        </Box>
      )}
    </StandalonePage>
  )
}

export default SignIn
