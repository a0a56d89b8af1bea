import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { Text } from 'react-native-paper'

export const LargeAmount = ({ amount }: { amount: string }): ReactNode => (
  <Text variant="headlineMedium" selectable style={styles.amount}>
    {amount}
  </Text>
)

const styles = StyleSheet.create({ amount: { fontSize: 32, lineHeight: 40, fontVariant: ['tabular-nums'] } })
