import { useIsOffline, useTranslation } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from 'react-native-paper'
import { createStylesHook, GUTTER, MAX_TITLE_SCALE, usePalette } from '../config/theme'
import { Icon } from './Icon'

export const OfflineBanner = (): ReactNode => {
  const { t } = useTranslation()
  const { tones } = usePalette()
  const styles = useStyles()
  return (
    useIsOffline() && (
      <View role="alert" aria-live="polite" style={styles.banner}>
        <Icon name="cloud-off-outline" size={18} color={tones.warning.text} />
        <Text variant="bodyMedium" maxFontSizeMultiplier={MAX_TITLE_SCALE} style={styles.message}>
          <Text variant="titleSmall" style={styles.title}>
            {t('common.offline.title')}
          </Text>
          {` · ${t('common.offline.message')}`}
        </Text>
      </View>
    )
  )
}

const useStyles = createStylesHook(({ tones }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    backgroundColor: tones.warning.background,
  },
  title: { color: tones.warning.text },
  message: { flex: 1, color: tones.warning.text },
}))
