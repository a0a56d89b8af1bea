import type { Action, FormModel } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from './ActionButton'
import { Button, ButtonRow } from './Button'
import { Caption } from './Caption'
import { NoticeView } from './NoticeView'

export interface FormFooterProps {
  form: FormModel
  /** Buttons before the submit button, such as one that calls `form.submit(intent)`. */
  secondaryActions?: Action[]
}

/** The form's submit button, with its failure above and the reason why it is disabled below. */
export const FormFooter = ({ form, secondaryActions = [] }: FormFooterProps): ReactNode => (
  <View style={styles.container}>
    {form.errorMessage ? <NoticeView notice={{ tone: 'danger', title: form.errorMessage }} /> : null}
    <ButtonRow>
      {secondaryActions.map((action) => (
        <ActionButton key={action.label} action={action} isReasonHidden />
      ))}
      <Button
        label={form.submitLabel}
        variant="primary"
        isPending={form.isSubmitting}
        isDisabled={form.disabledReason !== null}
        onPress={form.submit}
      />
    </ButtonRow>
    <Caption isCentered>{form.disabledReason}</Caption>
  </View>
)

const styles = StyleSheet.create({ container: { gap: 8 } })
