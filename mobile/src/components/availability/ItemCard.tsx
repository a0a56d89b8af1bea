import { useNavigation } from '@rentlark/app-core'
import type { BrowseCard } from '@rentlark/app-core/availability'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'
import { ActionButton, Caption, MediaImage, StatusChip, useTextLayout } from '..'
import { createStylesHook, RADIUS } from '../../config/theme'

const IMAGE_WIDTH = 112
const MIN_TEXT_WIDTH = 130

export const ItemCard = ({ card }: { card: BrowseCard }): ReactNode => {
  const { navigate } = useNavigation()
  const styles = useStyles()
  const { getColumnStyle } = useTextLayout()
  return (
    <View role="listitem" style={styles.card}>
      <TouchableRipple role="link" onPress={() => navigate(card.route)}>
        <View style={styles.summary}>
          <MediaImage imageKey={card.imageKey} width={IMAGE_WIDTH} />
          <View style={[styles.text, getColumnStyle(MIN_TEXT_WIDTH)]}>
            <View>
              <Text variant="titleMedium" numberOfLines={3}>
                {card.title}
              </Text>
              <Caption>{card.category}</Caption>
            </View>
            <View style={styles.badge}>
              <StatusChip badge={card.badge} />
            </View>
            <View>
              <Text variant="titleSmall">{card.rate}</Text>
              <Caption>{card.total}</Caption>
            </View>
          </View>
        </View>
      </TouchableRipple>
      <View style={styles.footer}>
        {card.partialAvailability && (
          <View>
            <View style={styles.runs}>
              {card.partialAvailability.runs.map(({ key: isFree, startIndex, endIndex }) => (
                <View
                  key={startIndex}
                  style={[styles.run, isFree && styles.freeRun, { flex: endIndex - startIndex }]}
                />
              ))}
            </View>
            <Caption>{card.partialAvailability.text}</Caption>
          </View>
        )}
        <ActionButton action={card.action} />
      </View>
    </View>
  )
}

const useStyles = createStylesHook((palette) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: 12, padding: 12 },
  text: { gap: 6 },
  badge: { flexDirection: 'row' },
  footer: { gap: 8, padding: 12, paddingTop: 0 },
  runs: { flexDirection: 'row', gap: 2, marginBottom: 4 },
  run: { height: 6, borderRadius: 3, backgroundColor: palette.border },
  freeRun: { backgroundColor: palette.accent },
}))
