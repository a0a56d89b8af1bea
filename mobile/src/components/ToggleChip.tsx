import type { ReactNode } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'
import { createStylesHook, RADIUS, TOUCH_TARGET, usePalette } from '../config/theme'
import { Icon, type AppIconName } from './Icon'

interface ToggleChipProps {
  label: string
  role?: 'radio' | 'checkbox'
  isSelected: boolean
  isDisabled?: boolean
  /** The icon while selected. */
  icon?: AppIconName
  accessibilityLabel?: string
  style?: StyleProp<ViewStyle>
  onPress: () => void
}

export const ToggleChip = ({
  label,
  role = 'checkbox',
  isSelected,
  isDisabled,
  icon = 'check',
  accessibilityLabel = label,
  style,
  onPress,
}: ToggleChipProps): ReactNode => {
  const palette = usePalette()
  const styles = useStyles()
  const color = isSelected ? palette.tones.accent.text : palette.text
  return (
    <TouchableRipple
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={isDisabled}
      borderless
      style={[styles.chip, isSelected && styles.selected, isDisabled && styles.disabled, style]}
      onPress={() => onPress()}
    >
      <View style={styles.content}>
        {isSelected && <Icon name={icon} size={18} color={color} />}
        <Text variant={isSelected ? 'titleSmall' : 'bodyMedium'} style={[styles.label, { color }]}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  )
}

/** Lays out chips in rows. */
export const ChipRow = ({ children }: { children: ReactNode }): ReactNode => (
  <View style={useStyles().row}>{children}</View>
)

const useStyles = createStylesHook((palette) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  chip: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  selected: { borderColor: palette.accent, backgroundColor: palette.tones.accent.background },
  disabled: { opacity: 0.5 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
  label: { flexShrink: 1, minWidth: 0 },
}))
