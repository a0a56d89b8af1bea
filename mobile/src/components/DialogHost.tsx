import {
  useFormDialog,
  useOpenDialogs,
  useTranslation,
  type AnyFormDefinition,
  type Confirmation,
} from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { Text } from 'react-native-paper'
import { createStylesHook } from '../config/theme'
import { Button, ButtonRow } from './Button'
import { FormFields } from './fields/FormField'
import { Overlay } from './Overlay'
import { Sheet } from './Sheet'
import { FormFooter } from './FormFooter'

interface DialogProps {
  close: (isAccepted: boolean) => void
}

const ConfirmationDialog = ({ confirmation, close }: DialogProps & { confirmation: Confirmation }): ReactNode => {
  const { t } = useTranslation()
  const { title, message, confirmLabel, cancelLabel = t('common.cancel'), isDestructive } = confirmation
  const styles = useStyles()
  return (
    <Overlay label={title} style={styles.overlay} onClose={() => close(false)}>
      <ScrollView style={styles.dialog} contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        <Text role="heading" variant="titleLarge">
          {title}
        </Text>
        {message ? (
          <Text variant="bodyLarge" style={styles.message}>
            {message}
          </Text>
        ) : null}
        <View style={styles.buttons}>
          <ButtonRow>
            <Button label={cancelLabel} onPress={() => close(false)} />
            <Button
              label={confirmLabel}
              variant={isDestructive ? 'destructive' : 'primary'}
              onPress={() => close(true)}
            />
          </ButtonRow>
        </View>
      </ScrollView>
    </Overlay>
  )
}

const FormDialog = ({ definition, close }: DialogProps & { definition: AnyFormDefinition }): ReactNode => {
  const { form, requestClose } = useFormDialog(definition, close)
  const styles = useStyles()
  return (
    <Sheet title={form.title} footer={<FormFooter form={form} />} onClose={requestClose}>
      {form.description ? (
        <Text variant="bodyMedium" style={styles.message}>
          {form.description}
        </Text>
      ) : null}
      <FormFields fields={form.fields} />
    </Sheet>
  )
}

/** Renders the runtime's open dialogs. */
export const DialogHost = (): ReactNode =>
  useOpenDialogs().map((dialog) =>
    dialog.kind === 'confirmation' ? (
      <ConfirmationDialog key={dialog.id} confirmation={dialog.confirmation} close={dialog.close} />
    ) : (
      <FormDialog key={dialog.id} definition={dialog.form} close={dialog.close} />
    ),
  )

const useStyles = createStylesHook((palette) => ({
  overlay: { padding: 24 },
  dialog: { alignSelf: 'center', width: '100%', maxWidth: 420, borderRadius: 16, backgroundColor: palette.surface },
  content: { gap: 8, padding: 20 },
  message: { color: palette.textSecondary },
  buttons: { marginTop: 12 },
}))
