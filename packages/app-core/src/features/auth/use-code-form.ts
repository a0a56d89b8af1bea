import { EMAIL_CODE_LENGTH, typedCodeSchema } from '@rentlark/contract'
import * as z from 'zod'
import { useAppForm, useTranslation, type AppForm } from '../..'

const codeFormSchema = z.object({ code: typedCodeSchema })
const EMAIL_CODE_PATTERN = new RegExp(`^\\d{${EMAIL_CODE_LENGTH}}$`)

/** The form for the code that the server sent to `email`. */
export const useCodeForm = (email: string, submitCode: (code: string) => Promise<void>): AppForm<{ code: string }> => {
  const { t } = useTranslation()
  return useAppForm({
    title: t('auth.code.title'),
    description: t('auth.code.description', { email, length: EMAIL_CODE_LENGTH }),
    submitLabel: t('auth.signIn'),
    schema: codeFormSchema,
    initialValues: { code: '' },
    fields: { code: { type: 'code', isNumeric: true, label: t('auth.code.label') } },
    // An incomplete code would use up one of the server's few attempts.
    validate: (values) => {
      const code = typedCodeSchema.safeParse(values.code).data
      return {
        code: code && !EMAIL_CODE_PATTERN.test(code) && t('auth.code.incomplete', { length: EMAIL_CODE_LENGTH }),
      }
    },
    submit: ({ code }) => submitCode(code),
    errorField: 'code',
    isAvailableOffline: true,
  })
}
