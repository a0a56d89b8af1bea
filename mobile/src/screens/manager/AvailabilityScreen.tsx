import { useTranslation } from '@rentlark/app-core'
import { useDaySelection, useTimeline } from '@rentlark/app-core/availability'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { ActionButton, EmptyState, FilterBar, NoMatchesState, QueryView, Screen, useTextLayout } from '../../components'
import { PeriodControls } from '../../components/availability/PeriodControls'
import { RangeInputs } from '../../components/availability/RangeInputs'
import { SelectionBar } from '../../components/availability/SelectionBar'
import { TimelineGrid } from '../../components/availability/TimelineGrid'
import { createStylesHook, GUTTER } from '../../config/theme'

export const AvailabilityScreen = (): ReactNode => {
  const { t } = useTranslation()
  const { bottom } = useSafeAreaInsets()
  const styles = useStyles()
  const { isSingleColumn } = useTextLayout()
  const timeline = useTimeline()
  const selection = useDaySelection()
  const emptyState = timeline.isFiltered ? (
    <NoMatchesState onClear={timeline.clearFilters} />
  ) : (
    <EmptyState icon="availability" hint={timeline.emptyHint} action={timeline.emptyAction} />
  )

  return (
    <Screen title={timeline.title} layout="fill">
      <FilterBar model={timeline}>
        <RangeInputs inputs={timeline.dateInputs} />
      </FilterBar>
      <View style={styles.period}>
        <PeriodControls period={timeline.period} />
      </View>
      <QueryView query={timeline.query}>
        {(rows) =>
          rows.length > 0 ? (
            <>
              <TimelineGrid key={timeline.columns[0]?.date} timeline={timeline} selection={selection} />
              <View style={[styles.footer, { paddingBottom: bottom + 8 }]}>
                {/* In large text, the hint would leave no room for the timeline. */}
                {(selection.prompt || !isSingleColumn) && (
                  <View style={styles.selection}>
                    <SelectionBar prompt={selection.prompt} hint={t('availability.selectHint')} />
                  </View>
                )}
                {!selection.prompt &&
                  timeline.actions.map((action) => <ActionButton key={action.label} action={action} />)}
              </View>
            </>
          ) : (
            emptyState
          )
        }
      </QueryView>
    </Screen>
  )
}

const useStyles = createStylesHook((palette) => ({
  period: { paddingHorizontal: 4, backgroundColor: palette.surface },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    paddingTop: 8,
    paddingHorizontal: GUTTER,
    borderTopWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  selection: { flex: 1 },
}))
