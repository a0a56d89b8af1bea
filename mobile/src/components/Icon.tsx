import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons'
import type { IconName } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import type { ProviderProps } from 'react-native-paper'
import { ICONS, type GlyphName } from '../config/icons'
import { MAX_TITLE_SCALE, usePalette } from '../config/theme'

/** One of app-core's icon names, or else the name of a Material Community icon. */
export type AppIconName = IconName | GlyphName

interface IconProps {
  name: AppIconName
  size?: number
  color?: string
}

/** A decorative icon, which screen readers skip. */
export const Icon = ({ name, size = 22, color }: IconProps): ReactNode => {
  const { textSecondary } = usePalette()
  const glyphName = name in ICONS ? ICONS[name as IconName] : (name as GlyphName)
  return (
    <MaterialCommunityIcons
      aria-hidden
      allowFontScaling
      maxFontSizeMultiplier={MAX_TITLE_SCALE}
      name={glyphName}
      size={size}
      color={color ?? textSecondary}
    />
  )
}

export const PAPER_SETTINGS: ProviderProps['settings'] = {
  icon: ({ name, size, color }) => <Icon name={name as AppIconName} size={size} color={color} />,
}
