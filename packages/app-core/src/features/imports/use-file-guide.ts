import type { ImportResource } from '@rentlark/contract'
import { LIMITS } from '@rentlark/domain'
import { useDownloadAction, useFormatter, useTranslation, type Action } from '../..'
import { useImportFields } from './use-import-fields'

export interface FileGuide {
  limits: string
  hint: string
  requiredColumns: string[]
  optionalColumns: string[]
  templateAction: Action
}

export const useFileGuide = (resource: ImportResource): FileGuide => {
  const { t } = useTranslation()
  const { formatNumber } = useFormatter()
  const createDownloadAction = useDownloadAction()
  const fields = useImportFields(resource)
  return {
    limits: t('imports.file.limits', {
      megabytes: LIMITS.importBytes / 2 ** 20,
      rowCount: formatNumber(LIMITS.importRowCount),
    }),
    hint: t(`imports.file.hints.${resource}`),
    requiredColumns: fields.filter(({ isRequired }) => isRequired).map(({ label }) => label),
    optionalColumns: fields.filter(({ isRequired, type }) => !isRequired && type !== 'json').map(({ label }) => label),
    templateAction: createDownloadAction(
      'getImportTemplate',
      { query: { resource } },
      { label: t('imports.file.downloadTemplate') },
    ),
  }
}
