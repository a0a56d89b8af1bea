import { emailCodeRequestSchema, emailSchema } from '@rentlark/contract'
import {
  useApiQuery,
  useAppForm,
  useIsOffline,
  useNavigation,
  useRuntime,
  useSession,
  useTranslation,
  type Action,
  type FormModel,
  type Notice,
} from '../..'
import { NetworkError } from '../../api'
import { startProviderSignIn, type ProviderBrowser } from './provider-sign-in'
import { useCodeForm } from './use-code-form'

export interface SignInModel {
  step: 'email' | 'code'
  /** The form of the current step. */
  form: FormModel
  /** Null in the code step, and if the server has no account provider. */
  providerAction: Action | null
  /** In the code step: send a new code, and change the address. */
  secondaryActions: Action[]
  /** The retry message while the server is unreachable, or else that the session has expired. */
  notice: Notice | null
}

export const useSignIn = (browser: ProviderBrowser): SignInModel => {
  const { t, language } = useTranslation()
  const runtime = useRuntime()
  const { api, session } = runtime
  const { expiry } = useSession()
  const { query, updateQuery, navigate } = useNavigation()
  const serverInfo = useApiQuery('getServerInfo', {}, { isTransient: true })
  const isUnreachable = useIsOffline() || serverInfo.errorMessage !== null
  // The route holds the step, because a phone's browser can reload the page while the user reads the mail.
  const email = emailSchema.safeParse(query.email).data ?? ''
  const providerName = serverInfo.data?.providerName

  const codeForm = useCodeForm(email, async (code) =>
    session.signIn(await api.createSession({ body: { grantType: 'email_code', email, code, language } })),
  )

  const requestCode = async (address: string): Promise<void> => {
    await api.requestEmailCode({ body: { email: address, language } })
    codeForm.methods.resetField('code')
    updateQuery({ email: address })
  }

  const emailForm = useAppForm({
    title: t('auth.signIn'),
    description: t('auth.email.description'),
    submitLabel: t('auth.email.submit'),
    schema: emailCodeRequestSchema,
    initialValues: { email: '' },
    fields: { email: { type: 'email', label: t('auth.email.label') } },
    submit: (input) => requestCode(emailSchema.parse(input.email)),
    isAvailableOffline: true,
  })

  const providerAction: Action = {
    label: t('auth.provider.continue', { providerName: providerName ?? '' }),
    perform: async () => {
      const callbackQuery = await startProviderSignIn(runtime, browser)
      if (callbackQuery) {
        navigate({ name: 'signInCallback', query: callbackQuery })
      }
    },
  }
  const codeActions: Action[] = [
    { label: t('auth.code.resend'), perform: () => requestCode(email), successMessage: t('auth.code.resent') },
    { label: t('auth.code.changeEmail'), perform: () => updateQuery({ email: undefined }), isAvailableOffline: true },
  ]
  const unreachableNotice: Notice = {
    tone: 'warning',
    title: t('errors.network'),
    actions: [{ label: t('common.retry'), icon: 'retry', perform: serverInfo.refetch, isAvailableOffline: true }],
  }
  const expiryNotice: Notice | null = expiry && {
    tone: 'info',
    title: t('errors.codes.unauthenticated'),
    lines: expiry.hasDrafts ? [t('auth.draftKept')] : [],
  }
  const form = email ? codeForm : emailForm

  return {
    step: email ? 'code' : 'email',
    // The notice has the same text as a form's network error.
    form: isUnreachable && form.submitError instanceof NetworkError ? { ...form, errorMessage: null } : form,
    providerAction: providerName && !email ? providerAction : null,
    secondaryActions: email ? codeActions : [],
    notice: isUnreachable ? unreachableNotice : expiryNotice,
  }
}
