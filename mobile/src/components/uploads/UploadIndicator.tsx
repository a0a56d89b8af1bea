import { useNavigation } from '@rentlark/app-core'
import { useUnsentUploadCount, useUploadNotice } from '@rentlark/app-core/uploads'
import type { ReactNode } from 'react'
import { Pressable, StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { CONTROL_HEIGHT, usePalette } from '../../config/theme'
import { Icon } from '../Icon'

/** The header's link to Uploads, shown while entries are unsent. */
export const UploadIndicator = (): ReactNode => {
  const { navigate } = useNavigation()
  const { tones } = usePalette()
  const notice = useUploadNotice()
  const count = useUnsentUploadCount()
  if (!notice) {
    return null
  }
  const { background, text: color } = tones[notice.tone]
  return (
    <Pressable
      role="button"
      aria-label={notice.title}
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      onPress={() => navigate({ name: 'uploads' })}
    >
      <View style={[styles.chip, { backgroundColor: background }]}>
        <Icon name={notice.tone === 'danger' ? 'alert-circle-outline' : 'upload'} size={18} color={color} />
        <Text variant="labelLarge" maxFontSizeMultiplier={1.4} style={{ color }}>
          {count}
        </Text>
      </View>
    </Pressable>
  )
}

const styles = StyleSheet.create({
  button: { minHeight: CONTROL_HEIGHT, justifyContent: 'center', paddingHorizontal: 8 },
  pressed: { opacity: 0.6 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: 16,
  },
})
