import { useNavigation as useStackNavigation, usePreventRemove } from '@react-navigation/native'
import type { FormModel } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { FormFields } from './fields/FormField'
import { Screen, type ScreenProps } from './Screen'
import { FormFooter, type FormFooterProps } from './FormFooter'

/** Asks before the user leaves the screen while `form` has unsaved changes. */
export const useDiscardGuard = (form: FormModel): void => {
  const { dispatch } = useStackNavigation()
  usePreventRemove(form.isDirty, async ({ data }) => {
    if (await form.confirmDiscard()) {
      dispatch(data.action)
    }
  })
}

interface FormScreenProps
  extends Pick<ScreenProps, 'badges' | 'menuActions'>, Pick<FormFooterProps, 'form' | 'secondaryActions'> {
  /** Stays above the submit button, such as a total. */
  footer?: ReactNode
  /** Replaces the default, which is `<FormFields fields={form.fields} />`. */
  children?: ReactNode
}

export const FormScreen = ({
  form,
  secondaryActions,
  footer,
  children,
  ...screenProps
}: FormScreenProps): ReactNode => {
  useDiscardGuard(form)
  return (
    <Screen
      title={form.title}
      subtitle={form.description}
      {...screenProps}
      layout="form"
      footer={
        <>
          {footer}
          <FormFooter form={form} secondaryActions={secondaryActions} />
        </>
      }
    >
      {children ?? <FormFields fields={form.fields} />}
    </Screen>
  )
}
