import type { Palette } from '@rentlark/app-core'
import { Children, type ReactNode } from 'react'
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'
import { CONTROL_HEIGHT, GUTTER, RADIUS, usePalette } from '../config/theme'
import { Icon, type AppIconName } from './Icon'

export type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text'

interface ButtonProps {
  label: string
  accessibilityLabel?: string
  icon?: AppIconName
  variant?: ButtonVariant
  isDisabled?: boolean
  isPending?: boolean
  style?: StyleProp<ViewStyle>
  onPress: () => void
}

const getButtonColors = (variant: ButtonVariant, palette: Palette): Record<'fill' | 'border' | 'text', string> =>
  ({
    primary: { fill: palette.primary, border: palette.primary, text: palette.onPrimary },
    secondary: { fill: palette.surface, border: palette.outline, text: palette.text },
    destructive: { fill: palette.surface, border: palette.tones.danger.text, text: palette.tones.danger.text },
    text: { fill: 'transparent', border: 'transparent', text: palette.accent },
  })[variant]

/** Paper's button cuts its label to one line. This one wraps, for long translations and large text. */
export const Button = ({
  label,
  accessibilityLabel = label,
  icon,
  variant = 'secondary',
  isDisabled,
  isPending,
  style,
  onPress,
}: ButtonProps): ReactNode => {
  const { fill, border, text } = getButtonColors(variant, usePalette())
  return (
    <TouchableRipple
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      borderless
      rippleColor={`${text}33`}
      style={[styles.button, { backgroundColor: fill, borderColor: border }, isDisabled && styles.disabled, style]}
      onPress={() => onPress()}
    >
      <View style={styles.content}>
        {isPending ? (
          <ActivityIndicator aria-hidden color={text} />
        ) : (
          icon && <Icon name={icon} size={20} color={text} />
        )}
        <Text variant="labelLarge" style={[styles.label, { color: text, textAlign: icon ? 'auto' : 'center' }]}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  )
}

/** Buttons that share the width, and wrap when they do not fit. */
export const ButtonRow = ({ children }: { children: ReactNode }): ReactNode => (
  <View style={styles.row}>{Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}</View>
)

const styles = StyleSheet.create({
  button: {
    minHeight: CONTROL_HEIGHT,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: RADIUS,
    borderWidth: 1,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  cell: { flexGrow: 1, maxWidth: '100%' },
  disabled: { opacity: 0.4 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  label: { flexShrink: 1, minWidth: 0 },
})
