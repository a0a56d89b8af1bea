import { LOGO_PATH, LOGO_SIZE } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import Svg, { Path } from 'react-native-svg'
import { usePalette } from '../config/theme'

export const Logo = ({ size = 32, color }: { size?: number; color?: string }): ReactNode => {
  const { accent } = usePalette()
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}>
      <Path d={LOGO_PATH} fill={color ?? accent} fillRule="evenodd" />
    </Svg>
  )
}
