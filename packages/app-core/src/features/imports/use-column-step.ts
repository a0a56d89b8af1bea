import type { ImportOptions } from '@rentlark/contract'
import { useFormatter, useTranslation, type Action, type Option } from '../..'
import { useImportFields } from './use-import-fields'
import type { ImportDraft, ImportWizard } from './use-import-wizard'

const ENCODINGS = [
  'UTF-8',
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'Shift_JIS',
  'GB18030',
] as const

export interface TextControl {
  label: string
  helperText?: string
  value: string
  onChange: (value: string) => void
}

export type SelectControl = TextControl & { options: Option[] }

export interface ColumnStepModel {
  fileSummary: string
  /** The choice of a workbook's sheet, or of a CSV file's encoding. */
  sourceControl: SelectControl | null
  columns: { letter: string; header: string; samples: string; isUsed: boolean; control: SelectControl }[]
  /** One per required field that has no column. */
  defaultControls: (TextControl & { key: string })[]
  /** For a file of clients with no onboarding column. */
  approvalControl: { label: string; isChecked: boolean; onChange: (isChecked: boolean) => void } | null
  continueAction: Action
}

export const useColumnStep = ({ resource, checkFile, openStep }: ImportWizard, draft: ImportDraft): ColumnStepModel => {
  const { t } = useTranslation()
  const { formatNumber } = useFormatter()
  const fields = useImportFields(resource)
  const { file, options, preview } = draft
  const mapping = options.mapping ?? Object.fromEntries(preview.columns.map(({ letter, field }) => [letter, field]))
  const isMapped = (key: string): boolean => Object.values(mapping).includes(key)
  const missingFields = fields.filter(
    ({ key, isRequired, alternativeKeys = [] }) => isRequired && ![key, ...alternativeKeys].some(isMapped),
  )
  const offersApproval = resource === 'clients' && !isMapped('onboarding')
  const defaultKeys = [...missingFields.map(({ key }) => key), ...(offersApproval ? ['onboarding'] : [])]
  const defaults = Object.fromEntries(defaultKeys.map((key) => [key, options.defaults?.[key] ?? '']))
  const emptyLabels = missingFields.filter(({ key }) => !defaults[key]?.trim()).map(({ label }) => label)

  const updateOptions = (update: ImportOptions): void =>
    openStep({ step: 'columns', draft: { ...draft, options: { ...options, mapping, ...update } } })

  /** A field has one column, so choosing it releases its previous one. */
  const mapColumn = (letter: string, key: string): void =>
    updateOptions({
      mapping: {
        ...Object.fromEntries(Object.entries(mapping).map(([other, field]) => [other, field === key ? null : field])),
        [letter]: key || null,
      },
      formats: undefined,
    })

  const fieldOptions = [
    { value: '', label: t('imports.columns.unused') },
    ...fields.map(({ key, label, hint }) => ({ value: key, label, description: hint })),
  ]

  const encodingControl: SelectControl = {
    label: t('imports.columns.encoding'),
    helperText: t('imports.columns.encodingHint'),
    options: [
      { value: '', label: t('imports.columns.automatic') },
      ...ENCODINGS.map((value) => ({ value, label: t(`imports.columns.encodings.${value}`), description: value })),
    ],
    value: options.encoding ?? '',
    onChange: (encoding) => checkFile(file, { encoding: encoding || undefined }),
  }
  const sheetControl: SelectControl = {
    label: t('imports.columns.sheet'),
    options: preview.sheetNames.map((name) => ({ value: name, label: name })),
    value: preview.sheetName ?? '',
    onChange: (sheetName) => checkFile(file, { sheetName }),
  }

  return {
    fileSummary: t('imports.file.rowCount', { count: preview.rowCount, number: formatNumber(preview.rowCount) }),
    sourceControl: (preview.encoding && encodingControl) || (preview.sheetNames.length > 1 ? sheetControl : null),
    columns: preview.columns.map(({ letter, header, samples }) => ({
      letter,
      header: header || t('imports.columns.untitled'),
      samples: samples.join(' · ') || t('imports.columns.noValues'),
      isUsed: Boolean(mapping[letter]),
      control: {
        label: t('imports.columns.importAs', { letter }),
        helperText: fields.find(({ key }) => key === mapping[letter])?.hint,
        options: fieldOptions,
        value: mapping[letter] ?? '',
        onChange: (key) => mapColumn(letter, key),
      },
    })),
    defaultControls: missingFields.map(({ key, label, hint }) => ({
      key,
      label: t('imports.columns.defaultValue', { field: label }),
      helperText: hint,
      value: defaults[key] ?? '',
      onChange: (value) => updateOptions({ defaults: { ...defaults, [key]: value } }),
    })),
    approvalControl: offersApproval
      ? {
          label: t('imports.columns.approveClients'),
          isChecked: Boolean(defaults.onboarding),
          onChange: (isChecked) =>
            updateOptions({ defaults: { ...defaults, onboarding: isChecked ? 'approved' : '' } }),
        }
      : null,
    continueAction: {
      label: t('common.continue'),
      variant: 'primary',
      disabledReason:
        emptyLabels.length > 0
          ? t('imports.columns.stillMissing', { fields: emptyLabels.join(t('common.separators.list')) })
          : null,
      // An unchanged file without issues needs no second check.
      perform: () =>
        options.mapping || preview.issueCount > 0
          ? checkFile(file, { ...options, mapping, defaults }, 'preview')
          : openStep({ step: 'preview', draft }),
    },
  }
}
