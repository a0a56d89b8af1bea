import { LOGO_PATH, LOGO_SIZE } from '@rentlark/app-core'
import type { ReactNode } from 'react'

interface LogoProps {
  size: number
  color?: string
}

export const Logo = ({ size, color = 'var(--accent)' }: LogoProps): ReactNode => (
  <svg aria-hidden width={size} height={size} viewBox={`0 0 ${LOGO_SIZE} ${LOGO_SIZE}`}>
    <path d={LOGO_PATH} fill={color} fillRule="evenodd" />
  </svg>
)
