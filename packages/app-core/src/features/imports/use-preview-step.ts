import type { ColumnFormat } from '@rentlark/contract'
import { compact, useFormatter, useTranslation, type Action, type Notice } from '../..'
import type { SelectControl } from './use-column-step'
import { useImportFields, useIssuePresenter, type IssueText, type LabelledField } from './use-import-fields'
import type { ImportDraft, ImportWizard } from './use-import-wizard'

export interface PreviewStepModel {
  summary: Notice | null
  /** One per column that fits two readings. */
  questions: SelectControl[]
  issues: IssueText[]
  /** Set if there are more issues than those listed. */
  issueNote?: string
  columns: { label: string; isNumeric: boolean }[]
  rows: { number: number; cells: { text: string; isInvalid: boolean }[] }[]
  backAction: Action
  /** Null while the file needs a correction. */
  importAction: Action | null
}

export const usePreviewStep = (
  { resource, pendingFileName, checkFile, importFile, openStep }: ImportWizard,
  draft: ImportDraft,
): PreviewStepModel => {
  const { t, translateValue } = useTranslation()
  const { formatAmount, formatDate, formatNumber, formatNumberInput } = useFormatter()
  const fields = useImportFields(resource)
  const describeIssue = useIssuePresenter(resource)
  const { file, options, preview } = draft
  const issues = preview.issues.filter(({ reason }) => reason !== 'ambiguous_format')
  const openQuestionCount = preview.ambiguities.filter(({ field }) => !options.formats?.[field]).length
  const issueCount = preview.issueCount - openQuestionCount
  const shownFields = fields.filter(
    ({ key, type }) =>
      type !== 'json' && (options.defaults?.[key] || preview.columns.some(({ field }) => field === key)),
  )
  const unusedHeaders = preview.columns.filter(({ field }) => !field).map(({ header, letter }) => header || letter)

  const describeCount = (key: 'createdCount' | 'updatedCount' | 'issueCount', count: number): string =>
    t(`imports.preview.${key}`, { count, number: formatNumber(count) })

  const formatValue = ({ type, choices }: LabelledField, value: unknown): string => {
    if (typeof value === 'number') {
      return type === 'amount' ? formatAmount(value) : formatNumberInput(value)
    }
    if (type === 'date' || type === 'pastDate') {
      return formatDate(String(value))
    }
    return choices ? translateValue(choices.scope, String(value)) : String(value)
  }

  const getSummary = (): Notice | null => {
    if (issueCount > 0) {
      return { tone: 'danger', title: describeCount('issueCount', issueCount), lines: [t('imports.preview.issueHint')] }
    }
    if (preview.rowCount === 0) {
      return { tone: 'warning', title: t('imports.preview.empty') }
    }
    const lines = compact([
      ...(['createdCount', 'updatedCount'] as const).map((key) => preview[key] > 0 && describeCount(key, preview[key])),
      unusedHeaders.length > 0 &&
        t('imports.preview.unused', { columns: unusedHeaders.join(t('common.separators.list')) }),
    ])
    return openQuestionCount > 0 ? null : { tone: 'success', title: t('imports.preview.ready'), lines }
  }

  const importAction: Action = {
    label: t(`imports.titles.${resource}`),
    variant: 'primary',
    disabledReason: compact([
      pendingFileName && t('imports.progress.checking'),
      openQuestionCount > 0 && t('imports.preview.answerFirst'),
    ])[0],
    perform: () => importFile(draft),
  }

  return {
    summary: getSummary(),
    questions: preview.ambiguities.map(({ field, value, readings }) => ({
      label: t('imports.preview.question', { field: fields.find(({ key }) => key === field)?.label, value }),
      helperText: t('imports.preview.questionHint'),
      options: readings.map((reading) => ({
        value: reading.format,
        label: typeof reading.value === 'number' ? formatNumberInput(reading.value) : formatDate(String(reading.value)),
        description: t(`imports.preview.formats.${reading.format}`),
      })),
      value: options.formats?.[field] ?? '',
      onChange: (format) =>
        checkFile(file, { ...options, formats: { ...options.formats, [field]: format as ColumnFormat } }, 'preview'),
    })),
    issues: issues.map(describeIssue),
    issueNote: issueCount > issues.length ? t('imports.preview.firstIssues', { number: issues.length }) : undefined,
    columns: shownFields.map(({ label, type }) => ({
      label,
      isNumeric: ['amount', 'integer', 'decimal'].includes(type),
    })),
    // Until each question has its answer, the values would be a guess.
    rows: (openQuestionCount > 0 ? [] : preview.rows).map(({ number, values }) => ({
      number,
      cells: shownFields.map((field) => {
        const issue = issues.find(({ row, path }) => row === number && path === field.key)
        const value = values[field.key]
        return {
          text: value === undefined ? (issue?.value ?? '') : formatValue(field, value),
          isInvalid: issue !== undefined,
        }
      }),
    })),
    backAction: {
      label: t('common.back'),
      isAvailableOffline: true,
      perform: () => openStep({ step: 'columns', draft }),
    },
    importAction: issueCount > 0 || preview.rowCount === 0 ? null : importAction,
  }
}
