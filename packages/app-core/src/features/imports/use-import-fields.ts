import {
  getImportFieldLabel,
  listImportFields,
  type ImportField,
  type ImportIssue,
  type ImportResource,
} from '@rentlark/contract'
import { useBusiness, useErrorMessages, useTranslation } from '../..'

export interface LabelledField extends ImportField {
  label: string
  hint?: string
}

export interface IssueText {
  location: string
  value?: string
  message: string
}

export const useImportFields = (resource: ImportResource): LabelledField[] => {
  const translator = useTranslation()
  return listImportFields(resource, useBusiness().business.industryAddon).map((field) => {
    const hint = translator.translateValue('imports.fieldHints', field.key)
    return { ...field, label: getImportFieldLabel(translator, field), hint: hint === field.key ? undefined : hint }
  })
}

export const useIssuePresenter = (resource: ImportResource): ((issue: ImportIssue) => IssueText) => {
  const { t, translateValue } = useTranslation()
  const { describeFieldIssue } = useErrorMessages()
  const fields = useImportFields(resource)
  return (issue) => {
    const { row, column, columnLetter, value, limit, otherRow } = issue
    const { label, choices } = fields.find(({ key }) => key === issue.path) ?? {}
    const reason = issue.reason === 'booking_conflict' && otherRow ? 'row_conflict' : issue.reason
    const columnName =
      columnLetter && column !== columnLetter
        ? t('common.annotatedText', { text: columnLetter, note: column })
        : (columnLetter ?? label ?? column)
    return {
      location: t('imports.preview.location', { row, column: columnName }),
      value,
      message: reason
        ? t(`imports.issues.${reason}`, {
            limit,
            otherRow,
            choices: choices?.values
              .map((choice) => translateValue(choices.scope, choice))
              .join(t('common.separators.list')),
          })
        : describeFieldIssue(issue),
    }
  }
}
