import { BarChart } from '@mui/x-charts/BarChart'
import { compact, useBusiness, useNavigation, useTranslation } from '@rentlark/app-core'
import type { ReportChartModel, ReportRow } from '@rentlark/app-core/reports'
import { getCurrencyDigits } from '@rentlark/domain'
import { useMemo, type ReactNode } from 'react'
import { useIsNarrow } from '@/hooks/use-is-narrow'

const SERIES_COLORS = ['var(--mui-palette-secondary-main)', 'var(--mui-palette-outline)']
const AXIS_STYLE = {
  disableLine: true,
  disableTicks: true,
  tickLabelStyle: { fontSize: 12, fill: 'var(--mui-palette-text-secondary)' },
}

interface ReportChartProps {
  chart: ReportChartModel
  rows: ReportRow[]
}

/** A bar chart that fills its parent. A bar opens the records behind it. */
export const ReportChart = ({ chart: { layout, unit, seriesLabels }, rows }: ReportChartProps): ReactNode => {
  const { locale } = useTranslation()
  const { navigate } = useNavigation()
  const { business, formatter } = useBusiness()
  const { currency } = business
  const isNarrow = useIsNarrow()
  const isHorizontal = layout === 'horizontal'
  const tickFormat = useMemo(
    () =>
      new Intl.NumberFormat(locale, { style: 'currency', currency, notation: 'compact', maximumSignificantDigits: 3 }),
    [currency, locale],
  )
  const formatValue = unit === 'amount' ? formatter.formatAmount : formatter.formatPercent

  const labels = rows.map(({ label, secondaryText }) => compact([secondaryText, label]).join(' · '))
  // Bands are indexes, because two rows can have one label.
  const bandAxis = {
    ...AXIS_STYLE,
    scaleType: 'band',
    data: rows.map((_, index) => index),
    valueFormatter: (index: number) => labels[index] ?? '',
    categoryGapRatio: !isHorizontal && rows.length < 4 ? 0.6 : 0.35,
  } as const
  const values = rows.flatMap(({ points }) => points.map(({ value }) => value))
  const valueAxis = {
    ...AXIS_STYLE,
    // Otherwise one small refund would extend the axis by a whole step below 0.
    min: Math.min(0, ...values),
    // Without a value, the chart would centre its axis on 0.
    max: values.some((value) => value !== 0) ? undefined : 100,
    tickNumber: isNarrow && isHorizontal ? 2 : 4,
    valueFormatter: (value: number) =>
      unit === 'amount' ? tickFormat.format(value / 10 ** getCurrencyDigits(currency)) : formatValue(value),
  }

  return (
    <BarChart
      layout={layout}
      series={seriesLabels.map((label, index) => ({
        id: String(index),
        label,
        color: SERIES_COLORS[index],
        data: rows.map(({ points }) => points[index]?.value ?? 0),
        valueFormatter: (value) => formatValue(value ?? 0),
      }))}
      xAxis={[isHorizontal ? valueAxis : bandAxis]}
      yAxis={[isHorizontal ? { ...bandAxis, width: isNarrow ? 116 : 164 } : { ...valueAxis, width: 'auto' }]}
      grid={{ horizontal: !isHorizontal, vertical: isHorizontal }}
      margin={{ top: 8, right: isHorizontal ? 40 : 28, bottom: 0, left: 0 }}
      borderRadius={3}
      hideLegend={seriesLabels.length === 1}
      disableKeyboardNavigation
      skipAnimation
      onItemClick={(_event, { seriesId, dataIndex }) => {
        const point = rows[dataIndex]?.points[Number(seriesId)]
        return point && navigate(point.route)
      }}
    />
  )
}
