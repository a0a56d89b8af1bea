import { useTranslation, type Action } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { ActivityIndicator, View } from 'react-native'
import { Text } from 'react-native-paper'
import { createStylesHook, GUTTER, usePalette } from '../config/theme'
import { ActionButton } from './ActionButton'
import { Icon, type AppIconName } from './Icon'

interface EmptyStateProps {
  icon: AppIconName
  hint: string
  action?: Action | null
}

export const EmptyState = ({ icon, hint, action }: EmptyStateProps): ReactNode => {
  const styles = useStyles()
  return (
    <View style={styles.container}>
      <View style={styles.icon}>
        <Icon name={icon} size={32} />
      </View>
      <Text variant="bodyLarge" style={styles.hint}>
        {hint}
      </Text>
      {action && <ActionButton action={action} />}
    </View>
  )
}

export const ErrorState = ({ message, onRetry }: { message: string; onRetry: () => unknown }): ReactNode => {
  const { t } = useTranslation()
  const action: Action = { label: t('common.retry'), icon: 'retry', perform: onRetry, isAvailableOffline: true }
  return <EmptyState icon="alert-circle-outline" hint={message} action={action} />
}

export const LoadingState = (): ReactNode => {
  const { t } = useTranslation()
  const { accent } = usePalette()
  return (
    <View style={useStyles().container}>
      <ActivityIndicator aria-label={t('common.loading')} color={accent} />
    </View>
  )
}

const useStyles = createStylesHook((palette) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: GUTTER, padding: 24 },
  icon: { padding: 20, borderRadius: 40, backgroundColor: palette.tones.neutral.background },
  hint: { maxWidth: 320, color: palette.textSecondary, textAlign: 'center' },
}))
