import {
  accumulateOffsets,
  getRenderedRange,
  groupRuns,
  TIMELINE_CELL_SIZE,
  type DaySelectionModel,
  type TimelineModel,
} from '@rentlark/app-core/availability'
import { useCallback, useLayoutEffect, useMemo, useRef, useState, type ReactNode } from 'react'
import { Animated, Platform, useWindowDimensions, View, type NativeScrollEvent } from 'react-native'
import { Text } from 'react-native-paper'
import { PagedList } from '..'
import { createStylesHook } from '../../config/theme'
import { MAX_FONT_SCALE, PinnedView } from './PinnedView'
import { TimelineGridRow, type TimelineGeometry } from './TimelineGridRow'

const RENDER_STEP = 4

const HeaderRow = ({ columns, dayWidth, scrollX, startIndex, endIndex }: TimelineGeometry): ReactNode => {
  const styles = useStyles()
  return (
    <View aria-hidden style={styles.header}>
      <View style={styles.row}>
        {groupRuns(columns, ({ month }) => month).map((run) => (
          <View key={run.key} style={{ width: (run.endIndex - run.startIndex) * dayWidth, overflow: 'hidden' }}>
            <PinnedView scrollX={scrollX} parentX={run.startIndex * dayWidth} style={styles.month}>
              <Text variant="labelMedium" numberOfLines={1}>
                {run.key}
              </Text>
            </PinnedView>
          </View>
        ))}
      </View>
      <View style={[styles.row, { paddingLeft: startIndex * dayWidth }]}>
        {columns.slice(startIndex, endIndex).map((column) => (
          <View key={column.date} style={[styles.column, { width: dayWidth }]}>
            <Text variant="labelSmall" maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.secondary}>
              {column.weekday}
            </Text>
            <Text
              variant="titleSmall"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={[styles.dayOfMonth, column.isWeekend && styles.secondary, column.isToday && styles.today]}
            >
              {column.dayOfMonth}
            </Text>
          </View>
        ))}
      </View>
    </View>
  )
}

/** Items down and days across. It renders only the rows and days near the viewport. */
export const TimelineGrid = ({
  timeline: { columns, query },
  selection,
}: {
  timeline: TimelineModel
  selection: DaySelectionModel
}): ReactNode => {
  const { width } = useWindowDimensions()
  const styles = useStyles()
  const [scrollX] = useState(() => new Animated.Value(0))
  const [firstDayIndex, setFirstDayIndex] = useState(0)
  const dayWidth = Math.max(TIMELINE_CELL_SIZE, width / columns.length)
  const dayRange = getRenderedRange(
    accumulateOffsets(columns.map(() => dayWidth)),
    firstDayIndex * dayWidth,
    width,
    RENDER_STEP,
  )
  const geometry = { ...dayRange, columns, dayWidth, scrollX }

  // With a stable handler, a tap or a new page renders only the rows that it changes.
  const selectionRef = useRef(selection)
  useLayoutEffect(() => {
    selectionRef.current = selection
  })
  const pressDay = useCallback<DaySelectionModel['pressDay']>(
    (row, date) => selectionRef.current.pressDay(row, date),
    [],
  )

  const handleScroll = useMemo(
    () =>
      Animated.event<NativeScrollEvent>([{ nativeEvent: { contentOffset: { x: scrollX } } }], {
        useNativeDriver: Platform.OS !== 'web',
        listener: ({ nativeEvent }) => setFirstDayIndex(Math.floor(nativeEvent.contentOffset.x / dayWidth)),
      }),
    [dayWidth, scrollX],
  )

  return (
    <Animated.ScrollView
      horizontal
      bounces={false}
      scrollEventThrottle={16}
      keyboardShouldPersistTaps="handled"
      style={styles.grid}
      onScroll={handleScroll}
    >
      <View style={{ width: columns.length * dayWidth }}>
        <HeaderRow {...geometry} />
        <PagedList
          query={query}
          keyExtractor={({ itemId }) => itemId}
          initialNumToRender={8}
          windowSize={3}
          showsVerticalScrollIndicator={false}
          renderItem={({ item }) => (
            <TimelineGridRow
              {...geometry}
              row={item}
              labelWidth={width}
              selectedRange={selection.getSelectedRange(item)}
              onPressDay={pressDay}
            />
          )}
        />
      </View>
    </Animated.ScrollView>
  )
}

const useStyles = createStylesHook((palette) => ({
  grid: { flex: 1, backgroundColor: palette.surface },
  header: { gap: 2, paddingBottom: 4, borderBottomWidth: 1, borderColor: palette.border },
  row: { flexDirection: 'row' },
  month: { paddingHorizontal: 8 },
  column: { alignItems: 'center' },
  secondary: { color: palette.textSecondary },
  dayOfMonth: { minWidth: 28, paddingVertical: 3, overflow: 'hidden', borderRadius: 14, textAlign: 'center' },
  today: { color: palette.onAccent, backgroundColor: palette.accent },
}))
