import type { AmountRow } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from 'react-native-paper'
import { createStylesHook, GUTTER } from '../config/theme'
import { Caption } from './Caption'

export const AmountList = ({ rows }: { rows: AmountRow[] }): ReactNode => {
  const styles = useStyles()
  return (
    <View role="list" style={styles.list}>
      {rows.map(({ label, description, amount, isTotal }, index) => {
        const variant = isTotal ? 'titleMedium' : 'bodyMedium'
        return (
          <View key={index} role="listitem" accessible style={[styles.row, isTotal && index > 0 && styles.total]}>
            <View style={styles.texts}>
              <Text variant={variant}>{label}</Text>
              <Caption>{description}</Caption>
            </View>
            <Text variant={variant} style={styles.amount}>
              {amount}
            </Text>
          </View>
        )
      })}
    </View>
  )
}

const useStyles = createStylesHook((palette) => ({
  list: { gap: 10 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: GUTTER },
  total: { paddingTop: 10, borderTopWidth: 1, borderColor: palette.border },
  texts: { flex: 1 },
  amount: { maxWidth: '60%', fontVariant: ['tabular-nums'], textAlign: 'right' },
}))
