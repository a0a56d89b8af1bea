import { useSignInCallback } from '@rentlark/app-core/auth'
import type { ReactNode } from 'react'
import { LoadingState, NoticeView } from '../../components'
import { SignInForm, SignInLayout } from './SignInLayout'

export const SignInCallbackScreen = (): ReactNode => {
  const { title, form, notice, secondaryActions } = useSignInCallback()
  return (
    <SignInLayout title={title} description={form?.description} secondaryActions={secondaryActions}>
      <NoticeView notice={notice} />
      {form ? <SignInForm form={form} /> : !notice && <LoadingState />}
    </SignInLayout>
  )
}
