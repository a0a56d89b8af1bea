import type { AmountRow } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from 'react-native-paper'
import { createStylesHook, GUTTER } from '../config/theme'
import { Caption } from './Caption'
import { useTextLayout } from './use-text-layout'

/** A label up to this length stays on one line. If the amount does not fit beside it, the amount moves below. */
const MAX_SHORT_LABEL_LENGTH = 18
const MIN_LONG_LABEL_WIDTH = 140

export const AmountList = ({ rows }: { rows: AmountRow[] }): ReactNode => {
  const styles = useStyles()
  const longLabelStyle = useTextLayout().getColumnStyle(MIN_LONG_LABEL_WIDTH)
  return (
    <View role="list" style={styles.list}>
      {rows.map(({ label, description, amount, isTotal }, index) => {
        const variant = isTotal ? 'titleMedium' : 'bodyMedium'
        return (
          <View key={index} role="listitem" accessible style={isTotal && index > 0 && styles.total}>
            <View style={styles.row}>
              <View style={label.length > MAX_SHORT_LABEL_LENGTH ? longLabelStyle : styles.shortLabel}>
                <Text variant={variant}>{label}</Text>
              </View>
              <Text variant={variant} style={styles.amount}>
                {amount}
              </Text>
            </View>
            <Caption>{description}</Caption>
          </View>
        )
      })}
    </View>
  )
}

const useStyles = createStylesHook((palette) => ({
  list: { gap: 10 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'flex-end',
    columnGap: GUTTER,
  },
  total: { paddingTop: 10, borderTopWidth: 1, borderColor: palette.border },
  shortLabel: { flexGrow: 1, maxWidth: '100%' },
  amount: { maxWidth: '100%', fontVariant: ['tabular-nums'], textAlign: 'right' },
}))
