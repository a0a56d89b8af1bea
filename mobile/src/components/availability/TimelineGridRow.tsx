import { arePropsDeeplyEqual, useNavigation } from '@rentlark/app-core'
import {
  getBarBorderStyle,
  includesDate,
  isInRange,
  overlapsRange,
  TIMELINE_CELL_SIZE,
  type CalendarDay,
  type DaySelectionModel,
  type IndexRange,
  type TimelineBar,
  type TimelineRow,
} from '@rentlark/app-core/availability'
import type { DateRange } from '@rentlark/domain'
import { memo, type ReactNode } from 'react'
import { Pressable, StyleSheet, View, type Animated } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'
import { ActionButton, Icon } from '..'
import { createStylesHook, TOUCH_TARGET, usePalette } from '../../config/theme'
import { MAX_FONT_SCALE, PinnedView } from './PinnedView'

const CELL_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: MAX_FONT_SCALE }
const STATE_ICONS = {
  free: null,
  booked: null,
  blocked: null,
  buffer: 'timer-sand',
  unavailable: 'wrench-outline',
} as const

/** The `IndexRange` is that of the days to render. */
export interface TimelineGeometry extends IndexRange {
  columns: CalendarDay[]
  dayWidth: number
  scrollX: Animated.Value
}

const Bar = ({
  bar,
  dayWidth,
  scrollX,
}: { bar: TimelineBar } & Pick<TimelineGeometry, 'dayWidth' | 'scrollX'>): ReactNode => {
  const { navigate } = useNavigation()
  const styles = useStyles()
  const { text: color, background: backgroundColor } = usePalette().tones[bar.badge.tone]
  const left = bar.startIndex * dayWidth
  const frame = { left, top: bar.laneIndex * TIMELINE_CELL_SIZE, width: bar.endIndex * dayWidth - left }
  return (
    <Pressable
      role="link"
      aria-label={bar.label}
      style={({ pressed }) => [styles.barTarget, frame, pressed && styles.pressedBar]}
      onPress={() => navigate(bar.route)}
    >
      <View
        style={[
          styles.bar,
          { backgroundColor, borderColor: `${color}80`, borderStyle: getBarBorderStyle(bar.badge.tone) },
        ]}
      >
        <PinnedView scrollX={scrollX} parentX={left}>
          <Text {...CELL_TEXT_PROPS} variant="labelMedium" style={[styles.barText, { color }]}>
            {bar.text}
          </Text>
          <Text {...CELL_TEXT_PROPS} variant="bodySmall" style={[styles.barStatus, { color }]}>
            {bar.secondaryText}
          </Text>
        </PinnedView>
      </View>
    </Pressable>
  )
}

interface RowProps extends TimelineGeometry {
  row: TimelineRow
  labelWidth: number
  selectedRange: DateRange | null
  onPressDay: DaySelectionModel['pressDay']
}

/** The item's name is above its days, which leaves them the whole width of the phone. */
const Row = ({
  row,
  labelWidth,
  selectedRange,
  onPressDay,
  columns,
  dayWidth,
  scrollX,
  ...dayRange
}: RowProps): ReactNode => {
  const { navigate } = useNavigation()
  const styles = useStyles()
  return (
    <View role="listitem" style={styles.row}>
      <PinnedView scrollX={scrollX} style={{ width: labelWidth }}>
        <TouchableRipple role="link" onPress={() => navigate(row.route)}>
          <View style={styles.label}>
            <Text variant="titleSmall" numberOfLines={1} style={styles.title}>
              {row.title}
            </Text>
            <Text variant="bodySmall" numberOfLines={1} style={styles.subtitle}>
              {row.subtitle}
            </Text>
          </View>
        </TouchableRipple>
      </PinnedView>
      <View style={[styles.days, { height: row.laneCount * TIMELINE_CELL_SIZE }]}>
        <View style={{ width: dayRange.startIndex * dayWidth }} />
        {row.days.map((day, index) => {
          const isSelected = includesDate(selectedRange, day.date)
          const icon = STATE_ICONS[day.state]
          return (
            isInRange(dayRange, index) && (
              <Pressable
                key={day.date}
                role="button"
                aria-label={`${columns[index]?.label}, ${day.stateLabel}`}
                aria-selected={isSelected}
                disabled={!day.isFree}
                style={({ pressed }) => [
                  styles.day,
                  { width: dayWidth, paddingBottom: (row.laneCount - 1) * TIMELINE_CELL_SIZE },
                  columns[index]?.isWeekend && styles.weekend,
                  columns[index]?.isToday && styles.today,
                  (isSelected || pressed) && styles.selected,
                ]}
                onPress={() => onPressDay(row, day.date)}
              >
                {day.text === null ? (
                  icon && <Icon name={icon} size={16} />
                ) : (
                  <Text
                    {...CELL_TEXT_PROPS}
                    variant="bodySmall"
                    style={[styles.count, day.isReduced && styles.reducedCount, !day.isFree && styles.zeroCount]}
                  >
                    {day.text}
                  </Text>
                )}
              </Pressable>
            )
          )
        })}
        {row.bars
          .filter((bar) => overlapsRange(bar, dayRange))
          .map((bar) => (
            <Bar key={bar.key} bar={bar} dayWidth={dayWidth} scrollX={scrollX} />
          ))}
      </View>
      {row.overflow && (
        <PinnedView scrollX={scrollX} style={{ width: labelWidth }}>
          <ActionButton action={row.overflow} variant="text" />
        </PinnedView>
      )}
    </View>
  )
}

export const TimelineGridRow = memo(Row, arePropsDeeplyEqual)

const useStyles = createStylesHook((palette) => ({
  row: { backgroundColor: palette.surface },
  label: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: 8,
    minHeight: TOUCH_TARGET,
    paddingTop: 18,
    paddingHorizontal: 8,
  },
  title: { flexShrink: 1 },
  subtitle: { maxWidth: '45%', flexShrink: 0, color: palette.textSecondary },
  days: { flexDirection: 'row' },
  day: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: StyleSheet.hairlineWidth,
    borderLeftWidth: 0,
    borderColor: palette.border,
  },
  weekend: { backgroundColor: palette.surfaceVariant },
  today: { backgroundColor: `${palette.accent}14` },
  selected: { backgroundColor: `${palette.accent}4d` },
  count: { color: palette.textSecondary, fontVariant: ['tabular-nums'] },
  reducedCount: { fontWeight: '700', color: palette.text },
  zeroCount: { color: palette.tones.danger.text },
  barTarget: { position: 'absolute', height: TIMELINE_CELL_SIZE, paddingVertical: 3, paddingHorizontal: 1 },
  pressedBar: { opacity: 0.7 },
  bar: { flex: 1, justifyContent: 'center', overflow: 'hidden', paddingHorizontal: 5, borderRadius: 6, borderWidth: 1 },
  barText: { fontWeight: '600', lineHeight: 15 },
  barStatus: { fontSize: 11, lineHeight: 14 },
}))
