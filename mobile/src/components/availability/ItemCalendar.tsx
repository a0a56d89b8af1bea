import { useItemCalendar, type DaySelectionModel } from '@rentlark/app-core/availability'
import type { Item } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'
import { Text } from 'react-native-paper'
import { Caption, QueryView, Section } from '..'
import { createStylesHook, RADIUS, TOUCH_TARGET } from '../../config/theme'
import { PeriodControls } from './PeriodControls'

// Just under a seventh, so that rounding never wraps a week.
const COLUMN_PERCENT = 14.28
/** Seven columns limit how far their text can scale. */
const CELL_TEXT_PROPS = { numberOfLines: 1, maxFontSizeMultiplier: 1.5 }

export const ItemCalendar = ({ item, selection }: { item: Item; selection: DaySelectionModel }): ReactNode => {
  const calendar = useItemCalendar(item, selection)
  const styles = useStyles()
  return (
    <Section title={calendar.title}>
      <View style={styles.calendar}>
        <PeriodControls period={calendar.period} />
        <View style={styles.grid}>
          {calendar.weekdays.map((weekday) => (
            <Text key={weekday} {...CELL_TEXT_PROPS} aria-hidden variant="bodySmall" style={styles.weekday}>
              {weekday}
            </Text>
          ))}
          <View style={{ width: `${calendar.leadingDayCount * COLUMN_PERCENT}%` }} />
          {calendar.days.map((day) => (
            <Pressable
              key={day.date}
              role="button"
              disabled={!day.isFree}
              aria-label={day.label}
              aria-selected={day.isSelected}
              style={({ pressed }) => [
                styles.day,
                day.isToday && styles.today,
                (day.isBooked || pressed) && styles.shaded,
                day.isSelected && styles.selected,
              ]}
              onPress={() => calendar.pressDay(day.date)}
            >
              <Text
                {...CELL_TEXT_PROPS}
                variant={day.isFree ? 'titleSmall' : 'bodyMedium'}
                style={[
                  !day.isFree && styles.disabledText,
                  day.isBooked && styles.bookedText,
                  day.isSelected && styles.selectedText,
                ]}
              >
                {day.dayOfMonth}
              </Text>
              {day.text !== null && (
                <Text
                  {...CELL_TEXT_PROPS}
                  variant="labelSmall"
                  style={day.isSelected ? styles.selectedText : styles.count}
                >
                  {day.text}
                </Text>
              )}
            </Pressable>
          ))}
        </View>
      </View>
      <QueryView query={calendar.query}>{() => <Caption>{calendar.hint}</Caption>}</QueryView>
    </Section>
  )
}

const useStyles = createStylesHook((palette) => ({
  calendar: { marginHorizontal: -8, marginTop: -8 },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  weekday: { width: `${COLUMN_PERCENT}%`, paddingVertical: 4, textAlign: 'center', color: palette.textSecondary },
  day: {
    width: `${COLUMN_PERCENT}%`,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: palette.surface,
  },
  today: { borderColor: palette.accent },
  shaded: { backgroundColor: palette.surfaceVariant },
  selected: { backgroundColor: palette.accent },
  count: { color: palette.textSecondary },
  disabledText: { color: palette.outline },
  bookedText: { color: palette.textSecondary, textDecorationLine: 'line-through' },
  selectedText: { color: palette.onAccent },
}))
