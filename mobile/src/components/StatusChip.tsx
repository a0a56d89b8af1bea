import type { Badge } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { usePalette } from '../config/theme'

export const StatusChip = ({ badge }: { badge: Badge }): ReactNode => {
  const { background, text } = usePalette().tones[badge.tone]
  return (
    <View style={[styles.chip, { backgroundColor: background }]}>
      <Text variant="labelMedium" style={{ color: text }}>
        {badge.label}
      </Text>
    </View>
  )
}

export const StatusChips = ({ badges = [] }: { badges?: Badge[] }): ReactNode =>
  badges.length > 0 && (
    <View style={styles.chips}>
      {badges.map((badge) => (
        <StatusChip key={badge.label} badge={badge} />
      ))}
    </View>
  )

const styles = StyleSheet.create({
  chip: { alignSelf: 'flex-start', maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 4, borderRadius: 12 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 6 },
})
