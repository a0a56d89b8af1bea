import { useNavigation, useTranslation } from '@rentlark/app-core'
import { useWelcome } from '@rentlark/app-core/auth'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'
import { ActionButton, Caption, Icon, Logo, Screen, Section } from '../../components'
import { createStylesHook, GUTTER, usePalette } from '../../config/theme'

export const WelcomeScreen = (): ReactNode => {
  const { t } = useTranslation()
  const { title, description, choices, accountText, signOutAction } = useWelcome()
  const { navigate } = useNavigation()
  const { tones } = usePalette()
  const styles = useStyles()
  return (
    <Screen title={t('common.appName')} layout="form">
      <View style={styles.introduction}>
        <Logo size={64} />
        <Text role="heading" variant="headlineSmall" style={styles.centered}>
          {title}
        </Text>
        <Text variant="bodyLarge" style={[styles.description, styles.centered]}>
          {description}
        </Text>
      </View>
      {choices.map((choice) => (
        <Section key={choice.route.name} isFlush>
          <TouchableRipple role="link" onPress={() => navigate(choice.route)}>
            <View style={styles.choice}>
              <View style={styles.icon}>
                <Icon name={choice.icon} size={24} color={tones.accent.text} />
              </View>
              <View style={styles.texts}>
                <Text variant="titleMedium">{choice.label}</Text>
                <Text variant="bodyMedium" style={styles.description}>
                  {choice.description}
                </Text>
              </View>
              <Icon name="chevron-right" />
            </View>
          </TouchableRipple>
        </Section>
      ))}
      <View style={styles.account}>
        <Caption isCentered>{accountText}</Caption>
        <ActionButton action={signOutAction} variant="text" />
      </View>
    </Screen>
  )
}

const useStyles = createStylesHook((palette) => ({
  introduction: { alignItems: 'center', gap: 8, paddingTop: 40, paddingBottom: GUTTER },
  centered: { textAlign: 'center' },
  description: { color: palette.textSecondary },
  choice: { flexDirection: 'row', alignItems: 'center', gap: 14, padding: GUTTER },
  icon: { padding: 12, borderRadius: 24, backgroundColor: palette.tones.accent.background },
  texts: { flex: 1, gap: 2 },
  account: { alignItems: 'center', marginTop: 'auto' },
}))
