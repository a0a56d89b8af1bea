import { dateSchema, reportRangeSchema, validateInput } from '@rentlark/contract'
import { REPORT_PERIODS, resolveReportPeriod, type ReportPeriod, type ReportRange } from '@rentlark/domain'
import { useBusiness, useNavigation, useTranslation, type Option } from '../..'

const DEFAULT_PERIOD: ReportPeriod = 'last_12_months'

interface RangeInput {
  label: string
  value: string
  onChange: (value: string) => void
}

export interface ReportRangeModel {
  range: ReportRange
  /** Why no report can be made for `range`. */
  errorMessage: string | undefined
  isCustom: boolean
  periodInput: RangeInput & { options: Option[] }
  dateInputs: RangeInput[]
}

/** Keeps either `period`, or `from` and `to`, in the route's query. */
export const useReportRange = (): ReportRangeModel => {
  const { t } = useTranslation()
  const { business, formatter } = useBusiness()
  const { query, updateQuery } = useNavigation()
  const period = REPORT_PERIODS.find((name) => name === query.period) ?? DEFAULT_PERIOD
  const [from, to] = [query.from, query.to].map((date) => dateSchema.safeParse(date).data)
  const periodRange = resolveReportPeriod(period, business.today)
  const range = { from: from ?? periodRange.from, to: to ?? periodRange.to }
  const isCustom = Boolean(from ?? to)
  const issue = validateInput(reportRangeSchema, range).issues?.[0]

  const setDates = (dates?: Partial<ReportRange>): void => updateQuery({ ...range, ...dates, period: undefined })

  return {
    range,
    isCustom,
    errorMessage: issue && t(`validation.${issue.code}`, { limit: formatter.formatNumber(issue.limit ?? 0) }),
    periodInput: {
      label: t('reports.period'),
      options: [...REPORT_PERIODS, 'custom' as const].map((value) => ({ value, label: t(`reports.periods.${value}`) })),
      value: isCustom ? 'custom' : period,
      onChange: (value) =>
        value === 'custom' ? setDates() : updateQuery({ period: value, from: undefined, to: undefined }),
    },
    dateInputs: (['from', 'to'] as const).map((name) => ({
      label: t(`reports.${name}`),
      value: range[name],
      onChange: (date) => date && setDates({ [name]: date }),
    })),
  }
}
