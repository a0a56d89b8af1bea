import { useNavigation, type DetailRow } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'
import { createStylesHook, TOUCH_TARGET } from '../config/theme'
import { Caption } from './Caption'
import { Icon } from './Icon'
import { MediaImage } from './MediaImage'
import { StatusChips } from './StatusChip'
import { useTextLayout } from './use-text-layout'

const LABEL_WIDTH = 108
/** A longer value gets the whole width, below its label. */
const MAX_COLUMN_TEXT_LENGTH = 60

const DetailRowView = ({ row }: { row: DetailRow }): ReactNode => {
  const { label, text, secondaryText, route, badges = [], imageKey } = row
  const { navigate } = useNavigation()
  const styles = useStyles()
  const layout = useTextLayout()
  const isSingleColumn = layout.isSingleColumn || (text?.length ?? 0) > MAX_COLUMN_TEXT_LENGTH
  const content = (
    <View style={isSingleColumn ? styles.column : [styles.row, route && styles.linkRow]}>
      <Text variant="bodyMedium" style={[styles.label, !isSingleColumn && { width: layout.scaleLength(LABEL_WIDTH) }]}>
        {label}
      </Text>
      <View style={[styles.value, !isSingleColumn && styles.valueCell]}>
        {imageKey !== undefined && <MediaImage imageKey={imageKey} width={40} />}
        <View style={styles.texts}>
          {(Boolean(text) || (badges.length === 0 && !secondaryText)) && (
            <Text variant={route ? 'titleSmall' : 'bodyMedium'} selectable={!route} style={route && styles.link}>
              {text || '–'}
            </Text>
          )}
          <StatusChips badges={badges} />
          <Caption>{secondaryText}</Caption>
        </View>
        {route && <Icon name="chevron-right" size={20} />}
      </View>
    </View>
  )
  return route ? (
    <TouchableRipple role="link" onPress={() => navigate(route)}>
      {content}
    </TouchableRipple>
  ) : (
    content
  )
}

export const DetailList = ({ rows }: { rows: DetailRow[] }): ReactNode => (
  <View>
    {rows.map((row, index) => (
      <DetailRowView key={index} row={row} />
    ))}
  </View>
)

const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 12, paddingVertical: 8 },
  linkRow: { alignItems: 'center', minHeight: TOUCH_TARGET },
  column: { gap: 2, paddingVertical: 8 },
  valueCell: { flex: 1 },
  label: { color: palette.textSecondary },
  value: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  texts: { flex: 1, gap: 2 },
  link: { color: palette.accent },
}))
