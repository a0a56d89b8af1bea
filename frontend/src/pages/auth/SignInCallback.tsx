import { LinearProgress } from '@mui/material'
import { useSignInCallback } from '@rentlark/app-core/auth'
import type { ReactNode } from 'react'
import { ActionButton, NoticeView, StandalonePage } from '@/components'
import { SignInForm } from '@/components/auth/SignInForm'

const SignInCallback = (): ReactNode => {
  const { title, form, notice, secondaryActions } = useSignInCallback()
  return (
    <StandalonePage title={title} subtitle={form?.description}>
      <NoticeView notice={notice} />
      {form && <SignInForm form={form} />}
      {!form && !notice && <LinearProgress aria-label={title} />}
      {secondaryActions.map((action) => (
        <ActionButton key={action.label} action={action} fullWidth />
      ))}
    </StandalonePage>
  )
}

export default SignInCallback
