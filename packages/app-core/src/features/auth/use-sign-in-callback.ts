import { ApiError, PROVIDER_ERRORS } from '@rentlark/contract'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import {
  useErrorMessages,
  useNavigation,
  useRuntime,
  useTranslation,
  type Action,
  type FormModel,
  type Notice,
} from '../..'
import { isTransientError } from '../../api'
import { finishProviderSignIn } from './provider-sign-in'
import { useCodeForm } from './use-code-form'

/** While `form` and `notice` are both null, the sign-in is in progress. */
export interface SignInCallbackModel {
  title: string
  /** The code step, if the provider has not verified the email address. */
  form: FormModel | null
  notice: Notice | null
  /** Returns to Sign-in. Empty while the sign-in is in progress. */
  secondaryActions: Action[]
}

const findUnverifiedEmail = (error: unknown): string | undefined =>
  error instanceof ApiError && error.details?.reason === 'unverified_email' ? error.details.email : undefined

/** Completes a provider sign-in from the route's `code` or `error`. */
export const useSignInCallback = (): SignInCallbackModel => {
  const { t } = useTranslation()
  const { describeError } = useErrorMessages()
  const runtime = useRuntime()
  const { query, replace } = useNavigation()
  const code = query.code ?? ''
  const [failure, setFailure] = useState<unknown>(null)
  const exchangedCode = useRef('')
  const unverifiedEmail = findUnverifiedEmail(failure)
  const codeForm = useCodeForm(unverifiedEmail ?? '', (emailCode) => finishProviderSignIn(runtime, code, emailCode))

  const exchangeCode = (): Promise<void> => {
    setFailure(null)
    return finishProviderSignIn(runtime, code).catch(setFailure)
  }
  const startExchange = useEffectEvent(exchangeCode)
  useEffect(() => {
    // The code is single-use, and React can run an effect twice.
    if (code && code !== exchangedCode.current) {
      exchangedCode.current = code
      void startExchange()
    }
  }, [code])

  const createNotice = (): Notice => {
    if (isTransientError(failure)) {
      const retryAction: Action = { label: t('common.retry'), perform: exchangeCode, isAvailableOffline: true }
      return { tone: 'warning', title: describeError(failure), actions: [retryAction] }
    }
    const providerError = PROVIDER_ERRORS.find((name) => name === query.error) ?? 'provider_failed'
    return {
      tone: providerError === 'cancelled' ? 'info' : 'danger',
      title: t(`auth.provider.errors.${code ? 'expired' : providerError}`),
    }
  }
  const isInProgress = code !== '' && failure === null
  const backAction: Action = {
    label: t('auth.provider.back'),
    perform: () => replace({ name: 'signIn' }),
    isAvailableOffline: true,
  }

  return {
    title: unverifiedEmail ? codeForm.title : t(isInProgress ? 'auth.provider.inProgress' : 'auth.provider.failed'),
    form: unverifiedEmail ? codeForm : null,
    notice: isInProgress || unverifiedEmail ? null : createNotice(),
    secondaryActions: isInProgress ? [] : [backAction],
  }
}
