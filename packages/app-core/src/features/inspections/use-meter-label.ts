import { ADDONS } from '@rentlark/domain'
import { useBusiness, useTranslation } from '../..'

/** Returns the name of the add-on's meter, or a general name if it has none. */
export const useMeterLabel = (): string => {
  const { t, translateValue } = useTranslation()
  const { meterKey } = ADDONS[useBusiness().business.industryAddon]
  return meterKey ? translateValue('addons.fields', meterKey) : t('inspections.reading')
}
