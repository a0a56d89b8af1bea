import { getMeterLabel } from '@rentlark/contract'
import { useBusiness, useTranslation } from '../..'

export const useMeterLabel = (): string =>
  getMeterLabel({ ...useTranslation(), addonName: useBusiness().business.industryAddon })
