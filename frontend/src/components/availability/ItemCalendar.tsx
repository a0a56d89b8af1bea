import { Box, ButtonBase, styled, Typography } from '@mui/material'
import { useDaySelection, useItemCalendar } from '@rentlark/app-core/availability'
import type { Item } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { TOUCH_TARGET_SIZE } from '@/config/theme'
import { QueryView, Section } from '..'
import { PeriodControls } from './PeriodControls'
import { SelectionBar } from './SelectionBar'

const DayButton = styled(ButtonBase)(
  ({
    theme: {
      vars: { palette },
    },
  }) => ({
    flexDirection: 'column',
    minHeight: TOUCH_TARGET_SIZE,
    border: `1px solid ${palette.background.paper}`,
    borderRadius: 8,
    font: 'inherit',
    fontSize: '0.875rem',
    fontWeight: 600,
    lineHeight: 1.2,
    small: { fontSize: '0.6875rem', fontWeight: 400 },
    '&:hover, &[aria-current]': { borderColor: palette.secondary.main },
    '&:disabled': { fontWeight: 400, color: palette.text.disabled },
    '&[data-booked=true]': {
      color: palette.text.secondary,
      backgroundColor: palette.background.variant,
      textDecoration: 'line-through',
    },
    '&[aria-pressed=true]': { color: palette.secondary.contrastText, backgroundColor: palette.secondary.main },
  }),
)

export const ItemCalendar = ({ item }: { item: Item }): ReactNode => {
  const selection = useDaySelection()
  const calendar = useItemCalendar(item, selection)
  return (
    <Section title={calendar.title}>
      <Box sx={{ mx: -1, mt: -1 }}>
        <PeriodControls period={calendar.period} />
        <Box sx={{ display: 'grid', gridTemplateColumns: 'repeat(7, minmax(0, 1fr))', textAlign: 'center' }}>
          {calendar.weekdays.map((weekday) => (
            <Typography key={weekday} aria-hidden variant="caption" color="textSecondary" sx={{ py: 0.5 }}>
              {weekday}
            </Typography>
          ))}
          {calendar.days.map((day, index) => (
            <DayButton
              key={day.date}
              disabled={!day.isFree}
              aria-label={day.label}
              aria-pressed={day.isSelected}
              aria-current={day.isToday ? 'date' : undefined}
              data-booked={day.isBooked}
              style={index === 0 ? { gridColumnStart: calendar.leadingDayCount + 1 } : undefined}
              onMouseEnter={() => calendar.extendSelection(day.date)}
              onMouseLeave={selection.collapseSelection}
              onClick={() => calendar.pressDay(day.date)}
            >
              {day.dayOfMonth}
              {day.text && <small>{day.text}</small>}
            </DayButton>
          ))}
        </Box>
      </Box>
      <QueryView query={calendar.query}>
        {() => <SelectionBar prompt={selection.prompt} hint={calendar.hint} />}
      </QueryView>
    </Section>
  )
}
