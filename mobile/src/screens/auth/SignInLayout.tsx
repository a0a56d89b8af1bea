import { PALETTES, useTranslation, type Action, type FormModel } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ActionButton, Logo, FormFooter } from '../../components'
import { TextField } from '../../components/fields/TextField'
import { ScrollBody } from '../../components/ScrollBody'
import { createStylesHook, GUTTER } from '../../config/theme'

interface SignInLayoutProps {
  title: string
  description?: string
  /** Text buttons below `children`. */
  secondaryActions?: Action[]
  /** At the end of the content. */
  footer?: ReactNode
  children: ReactNode
}

/** The frame of the screens that are shown while signed out. */
export const SignInLayout = ({
  title,
  description,
  secondaryActions = [],
  footer,
  children,
}: SignInLayoutProps): ReactNode => {
  const { t } = useTranslation()
  const { top } = useSafeAreaInsets()
  const styles = useStyles()
  return (
    <View style={styles.screen}>
      <View style={[styles.statusBar, { height: top }]} />
      <ScrollBody contentContainerStyle={styles.body}>
        <View style={styles.brand}>
          <Logo size={56} color={PALETTES.dark.accent} />
          <Text variant="headlineMedium" style={styles.name}>
            {t('common.appName')}
          </Text>
          <Text variant="bodyLarge" style={styles.tagline}>
            {t('auth.tagline')}
          </Text>
        </View>
        <View style={styles.content}>
          <View style={styles.heading}>
            <Text role="heading" variant="headlineSmall">
              {title}
            </Text>
            {description ? (
              <Text variant="bodyMedium" style={styles.description}>
                {description}
              </Text>
            ) : null}
          </View>
          {children}
          <View>
            {secondaryActions.map((action) => (
              <ActionButton key={action.label} action={action} variant="text" />
            ))}
          </View>
        </View>
        <View style={styles.footer}>{footer}</View>
      </ScrollBody>
    </View>
  )
}

/** A form of text fields, which the keyboard's return key also submits. */
export const SignInForm = ({ form }: { form: FormModel }): ReactNode => (
  <>
    {form.fields.map((field) => (
      <TextField key={field.name} field={field} onSubmit={form.submit} />
    ))}
    <FormFooter form={form} />
  </>
)

const useStyles = createStylesHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.background },
  statusBar: { backgroundColor: palette.header },
  body: { gap: 0, padding: 0 },
  brand: { gap: 6, paddingHorizontal: 24, paddingTop: 48, paddingBottom: 28, backgroundColor: palette.header },
  name: { color: palette.onHeader },
  tagline: { color: PALETTES.dark.textSecondary },
  content: { flexGrow: 1, gap: GUTTER, paddingHorizontal: 24, paddingTop: 28 },
  heading: { gap: 4, marginBottom: 4 },
  description: { color: palette.textSecondary },
  footer: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', paddingHorizontal: 8 },
}))
