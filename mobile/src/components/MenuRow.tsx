import type { ReactNode } from 'react'
import { View, type Role } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'
import { CONTROL_HEIGHT, createStylesHook, RADIUS, usePalette } from '../config/theme'
import { Caption } from './Caption'
import { Icon, type AppIconName } from './Icon'

interface MenuRowProps {
  label: string
  description?: string | null
  icon?: AppIconName
  role?: Role
  isSelected?: boolean
  isDestructive?: boolean
  isDisabled?: boolean
  onPress: () => void
}

/** An entry of the drawer, a menu or a list of options. */
export const MenuRow = ({
  label,
  description,
  icon,
  role = 'button',
  isSelected,
  isDestructive,
  isDisabled,
  onPress,
}: MenuRowProps): ReactNode => {
  const { tones } = usePalette()
  const styles = useStyles()
  const color = (isDestructive && tones.danger.text) || (isSelected && tones.accent.text) || undefined
  return (
    <TouchableRipple
      role={role}
      aria-checked={role === 'radio' ? isSelected : undefined}
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled}
      borderless
      style={[styles.row, isSelected && styles.selected]}
      onPress={() => onPress()}
    >
      <View style={styles.content}>
        {icon && <Icon name={icon} color={color} />}
        <View style={styles.texts}>
          <Text
            variant={isSelected ? 'titleMedium' : 'bodyLarge'}
            style={[color !== undefined && { color }, isDisabled && styles.disabled]}
          >
            {label}
          </Text>
          <Caption>{description}</Caption>
        </View>
      </View>
    </TouchableRipple>
  )
}

const useStyles = createStylesHook((palette) => ({
  row: { borderRadius: RADIUS },
  selected: { backgroundColor: palette.tones.accent.background },
  disabled: { opacity: 0.5 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: 12,
    paddingVertical: 8,
  },
  texts: { flex: 1 },
}))
