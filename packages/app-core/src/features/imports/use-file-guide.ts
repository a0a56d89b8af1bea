import type { ImportResource } from '@rentlark/contract'
import { ADDONS, LIMITS } from '@rentlark/domain'
import { useBusiness, useDownloadAction, useTranslation, type Action } from '../..'
import { useImportFields } from './use-import-fields'

const METER_FIELD_KEYS = ['dailyAllowance', 'usagePrice']

export interface FileGuide {
  limits: string
  hint: string
  requiredColumns: string[]
  optionalColumns: string[]
  templateAction: Action
}

export const useFileGuide = (resource: ImportResource): FileGuide => {
  const { t } = useTranslation()
  const {
    business,
    formatter: { formatNumber },
  } = useBusiness()
  const createDownloadAction = useDownloadAction()
  const { meterKey } = ADDONS[business.industryAddon]
  const fields = useImportFields(resource).filter(({ key }) => meterKey !== null || !METER_FIELD_KEYS.includes(key))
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
