import type { SvgIconProps } from '@mui/material'
import type { IconName } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { ICONS } from '@/config/icons'

export const Icon = ({ name, ...props }: SvgIconProps & { name: IconName }): ReactNode => {
  const NamedIcon = ICONS[name]
  return <NamedIcon {...props} />
}
