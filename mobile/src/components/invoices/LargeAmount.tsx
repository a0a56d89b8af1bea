import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Text } from 'react-native-paper'
import { MAX_TITLE_SCALE } from '../../config/theme'

// A longer amount would wrap on a small phone.
const MAX_FULL_SIZE_LENGTH = 12

export const LargeAmount = ({ amount }: { amount: string }): ReactNode => (
  <Text
    variant="headlineSmall"
    selectable
    maxFontSizeMultiplier={MAX_TITLE_SCALE}
    style={[styles.amount, amount.length <= MAX_FULL_SIZE_LENGTH && styles.fullSize]}
  >
    {amount}
  </Text>
)

const styles = StyleSheet.create({
  amount: { fontVariant: ['tabular-nums'] },
  fullSize: { fontSize: 32, lineHeight: 40 },
})
