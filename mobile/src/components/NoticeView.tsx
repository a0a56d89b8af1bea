import type { Notice, Tone } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import type { GlyphName } from '../config/icons'
import { RADIUS, usePalette } from '../config/theme'
import { ActionBar } from './ActionBar'
import { Icon } from './Icon'

const TONE_ICONS: Partial<Record<Tone, GlyphName>> = {
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
}

export const NoticeView = ({ notice }: { notice: Notice | null | undefined }): ReactNode => {
  const { tones } = usePalette()
  if (!notice) {
    return null
  }
  const { tone, title, lines = [], actions = [] } = notice
  const { background, text: color } = tones[tone]
  return (
    <View role="alert" aria-live="polite" style={[styles.notice, { backgroundColor: background }]}>
      <View style={styles.message}>
        <Icon name={TONE_ICONS[tone] ?? 'information-outline'} size={20} color={color} />
        <View style={styles.texts}>
          <Text variant="titleSmall" style={{ color }}>
            {title}
          </Text>
          {lines.map((line, index) => (
            <Text key={index} variant="bodyMedium" style={{ color }}>
              {line}
            </Text>
          ))}
        </View>
      </View>
      <ActionBar actions={actions} />
    </View>
  )
}

const styles = StyleSheet.create({
  notice: { gap: 12, padding: 12, borderRadius: RADIUS },
  message: { flexDirection: 'row', alignItems: 'flex-start', gap: 10 },
  texts: { flex: 1, gap: 2 },
})
