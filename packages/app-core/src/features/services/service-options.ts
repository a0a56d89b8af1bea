import { SERVICE_UNITS } from '@rentlark/domain'
import type { Translate } from '@rentlark/lang'
import type { Option } from '../..'

export const listServiceUnitOptions = (t: Translate): Option[] =>
  SERVICE_UNITS.map((unit) => ({ value: unit, label: t(`services.units.${unit}`) }))
