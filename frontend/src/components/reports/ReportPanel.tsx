import { Box, Skeleton } from '@mui/material'
import { useTranslation } from '@rentlark/app-core'
import type { ReportPanelModel } from '@rentlark/app-core/reports'
import { lazy, Suspense, type ReactNode } from 'react'
import { ActionBar, EmptyState, Section } from '@/components'
import { useIsNarrow } from '@/hooks/use-is-narrow'
import { ReportTable } from './ReportTable'

const ReportChart = lazy(async () => ({ default: (await import('./ReportChart')).ReportChart }))

const MAX_HORIZONTAL_BAR_COUNT = 16
const BAR_HEIGHT = 33
const AXIS_HEIGHT = 36

/** A chart beside its table, or above it on a narrow page. */
export const ReportPanel = ({ panel }: { panel: ReportPanelModel }): ReactNode => {
  const { t } = useTranslation()
  const isNarrow = useIsNarrow()
  const { title, description, actions, emptyHint, chart, rows } = panel
  const isHorizontal = chart.layout === 'horizontal'
  const chartRows = isHorizontal ? rows.slice(0, MAX_HORIZONTAL_BAR_COUNT) : rows
  const height = isHorizontal
    ? chartRows.length * BAR_HEIGHT + AXIS_HEIGHT
    : { xs: 260, md: rows.length > 6 ? 440 : 260 }

  return (
    <Section title={title} description={description} actions={isNarrow ? [] : actions} isFlush={rows.length === 0}>
      {rows.length === 0 ? (
        <EmptyState icon="reports" hint={emptyHint} />
      ) : (
        <Box
          sx={{
            display: 'grid',
            gap: 2,
            alignItems: 'start',
            gridTemplateColumns: { xs: 'minmax(0, 1fr)', md: 'repeat(2, minmax(0, 1fr))' },
          }}
        >
          <Box
            role="img"
            aria-label={t('reports.chartLabel', { title })}
            sx={{ height, mt: { md: isHorizontal ? 3 : 0 } }}
          >
            <Suspense fallback={<Skeleton variant="rounded" height="100%" />}>
              <ReportChart chart={chart} rows={chartRows} />
            </Suspense>
          </Box>
          <ReportTable panel={panel} />
        </Box>
      )}
      {isNarrow && <ActionBar actions={actions} variant="outlined" />}
    </Section>
  )
}
