import { arePropsDeeplyEqual, useNavigation, type Action, type RelatedRecord } from '@rentlark/app-core'
import { memo, type ReactNode } from 'react'
import { View } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'
import { createStylesHook, GUTTER } from '../../config/theme'
import { ActionBar } from '../ActionBar'
import { ActionMenu } from '../ActionMenu'
import { MediaImage } from '../MediaImage'
import { StatusChips } from '../StatusChip'
import { useTextLayout } from '../use-text-layout'

const MIN_TITLE_WIDTH = 140

interface RecordRowProps {
  record: RelatedRecord
  menuActions?: Action[]
}

const Row = ({ record, menuActions = [] }: RecordRowProps): ReactNode => {
  const { title, lines = [], trailingText, badges = [], imageKey, route, actions = [] } = record
  const { navigate } = useNavigation()
  const styles = useStyles()
  const { getColumnStyle } = useTextLayout()
  const summary = (
    <View style={[styles.summary, menuActions.length > 0 && styles.beforeMenu]}>
      {imageKey !== undefined && <MediaImage imageKey={imageKey} width={56} />}
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Text variant="titleMedium" numberOfLines={3} style={getColumnStyle(MIN_TITLE_WIDTH)}>
            {title}
          </Text>
          {trailingText ? (
            <Text variant="bodyLarge" style={styles.trailing}>
              {trailingText}
            </Text>
          ) : null}
        </View>
        {lines.map((line, index) => (
          <Text key={index} variant="bodyMedium" numberOfLines={3} style={styles.line}>
            {line}
          </Text>
        ))}
        {badges.length > 0 && (
          <View style={styles.badges}>
            <StatusChips badges={badges} />
          </View>
        )}
      </View>
    </View>
  )
  return (
    <View role="listitem" style={styles.row}>
      <View style={styles.main}>
        {route ? (
          <TouchableRipple role="link" style={styles.grow} onPress={() => navigate(route)}>
            {summary}
          </TouchableRipple>
        ) : (
          <View style={styles.grow}>{summary}</View>
        )}
        <ActionMenu title={title} actions={menuActions} />
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          <ActionBar actions={actions} />
        </View>
      )}
    </View>
  )
}

export const RecordRow = memo(Row, arePropsDeeplyEqual)

const useStyles = createStylesHook((palette) => ({
  row: { backgroundColor: palette.surface },
  main: { flexDirection: 'row', alignItems: 'center' },
  grow: { flex: 1, minWidth: 0 },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 56,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
  beforeMenu: { paddingRight: 0 },
  texts: { flex: 1, gap: 2 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: 12 },
  trailing: { maxWidth: '100%', fontVariant: ['tabular-nums'] },
  line: { color: palette.textSecondary },
  badges: { marginTop: 4 },
  actions: { paddingHorizontal: GUTTER, paddingBottom: 12 },
}))
