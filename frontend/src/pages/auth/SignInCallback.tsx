import { useSignInCallback } from '@rentlark/app-core/auth'
import type { ReactNode } from 'react'
import styles from '@/components/auth/controls.module.css'
import { SignInButton } from '@/components/auth/SignInButton'
import { SignInForm } from '@/components/auth/SignInForm'
import { SignInNotice } from '@/components/auth/SignInNotice'
import { StandalonePage } from '@/components/StandalonePage'

export const SignInCallback = (): ReactNode => {
  const { title, form, notice, secondaryActions } = useSignInCallback()
  return (
    <StandalonePage title={title} subtitle={form?.description}>
      {notice && <SignInNotice notice={notice} />}
      {form && <SignInForm form={form} />}
      {!form && !notice && <div role="progressbar" aria-label={title} className={styles.spinner} />}
      {secondaryActions.map((action) => (
        <SignInButton key={action.label} action={action} />
      ))}
    </StandalonePage>
  )
}
