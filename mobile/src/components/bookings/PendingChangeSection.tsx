import { usePendingChange } from '@rentlark/app-core/bookings'
import type { BookingDetail, PendingChange } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { AmountList, Section, useTextLayout } from '..'
import { RADIUS, usePalette } from '../../config/theme'
import { NoticeList } from './NoticeList'

const MIN_COLUMN_WIDTH = 135

/** The booking as it is, beside the booking as requested. */
export const PendingChangeSection = ({
  booking,
  change,
}: {
  booking: BookingDetail
  change: PendingChange
}): ReactNode => {
  const { columns, differenceRow, notices, ...section } = usePendingChange(booking, change)
  const { surfaceVariant, textSecondary, tones } = usePalette()
  const columnStyle = useTextLayout().getColumnStyle(MIN_COLUMN_WIDTH)
  return (
    <Section {...section}>
      <View style={styles.columns}>
        {columns.map(({ title, fields }, index) => {
          const { background, text: color } =
            index === 0 ? { background: surfaceVariant, text: textSecondary } : tones.accent
          return (
            <View
              key={title}
              role="group"
              aria-label={title}
              style={[styles.column, columnStyle, { backgroundColor: background }]}
            >
              <Text variant="titleSmall" style={{ color }}>
                {title}
              </Text>
              {fields.map(({ label, lines }) => (
                <View key={label}>
                  <Text variant="bodySmall" style={{ color }}>
                    {label}
                  </Text>
                  <Text variant="bodyMedium">{lines.join('\n')}</Text>
                </View>
              ))}
            </View>
          )
        })}
      </View>
      <AmountList rows={[differenceRow]} />
      <NoticeList notices={notices} />
    </Section>
  )
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  column: { gap: 8, padding: 12, borderRadius: RADIUS },
})
