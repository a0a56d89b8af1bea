import { Box, Paper } from '@mui/material'
import { useTranslation } from '@rentlark/app-core'
import { useDaySelection, useTimeline, type TimelineModel } from '@rentlark/app-core/availability'
import type { ReactNode } from 'react'
import { FilterLayout, Page, QueryView } from '@/components'
import { NoItemsState } from '@/components/availability/NoItemsState'
import { PeriodControls } from '@/components/availability/PeriodControls'
import { RangeInputs } from '@/components/availability/RangeInputs'
import { SelectionBar } from '@/components/availability/SelectionBar'
import { TimelineGrid } from '@/components/availability/TimelineGrid'
import { TimelineLegend } from '@/components/availability/TimelineLegend'
import { FilterControl } from '@/components/list/FilterControl'
import { ListSearchInput } from '@/components/list/SearchInput'
import { useIsNarrow } from '@/hooks/use-is-narrow'

const TimelinePanel = ({ timeline }: { timeline: TimelineModel }): ReactNode => {
  const { t } = useTranslation()
  const selection = useDaySelection()
  return (
    <Paper variant="outlined" sx={{ overflow: 'clip' }}>
      <Box
        sx={{
          display: 'flex',
          flexWrap: 'wrap',
          alignItems: 'center',
          justifyContent: 'space-between',
          columnGap: 2,
          p: 0.5,
          borderBottom: 1,
          borderColor: 'divider',
        }}
      >
        <PeriodControls period={timeline.period} />
        <TimelineLegend badges={timeline.legend} />
      </Box>
      <QueryView query={timeline.query}>
        {(rows) =>
          rows.length > 0 ? (
            <>
              <TimelineGrid timeline={timeline} rows={rows} selection={selection} />
              <Box
                sx={{
                  position: selection.prompt ? 'sticky' : 'static',
                  bottom: 0,
                  px: 2,
                  py: 1,
                  borderTop: 1,
                  borderColor: 'divider',
                  bgcolor: 'background.paper',
                }}
              >
                <SelectionBar prompt={selection.prompt} hint={t('availability.selectHint')} />
              </Box>
            </>
          ) : (
            <NoItemsState model={timeline} icon="availability" action={timeline.emptyAction} />
          )
        }
      </QueryView>
    </Paper>
  )
}

/** On a wide page the filters are a row, which leaves the whole width to the days. */
const Availability = (): ReactNode => {
  const timeline = useTimeline()
  const isNarrow = useIsNarrow('lg')
  const dateInputs = <RangeInputs inputs={timeline.dateInputs} />
  const panel = <TimelinePanel timeline={timeline} />

  return (
    <Page title={timeline.title} actions={timeline.actions} width="wide">
      {isNarrow ? (
        <FilterLayout model={timeline} extraControls={dateInputs}>
          {panel}
        </FilterLayout>
      ) : (
        <>
          <Box
            sx={{
              display: 'grid',
              gridTemplateColumns: 'repeat(3, minmax(0, 1fr)) 344px',
              alignItems: 'start',
              gap: 1,
              '& .MuiInputBase-root': { minHeight: 56 },
            }}
          >
            <ListSearchInput model={timeline} />
            {timeline.filters.map((filter) => (
              <FilterControl key={filter.name} filter={filter} />
            ))}
            {dateInputs}
          </Box>
          {panel}
        </>
      )}
    </Page>
  )
}

export default Availability
