import { useTranslation } from '@rentlark/app-core'
import { useContext, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react'
import { View } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'
import { CONTROL_HEIGHT, createStylesHook, GUTTER, RADIUS } from '../../config/theme'
import { Caption } from '../Caption'
import { Icon, type AppIconName } from '../Icon'
import { IconButton } from '../IconButton'
import { ScrollToViewContext } from '../use-scroll-to-view'

interface FieldFrameProps {
  label?: string
  hint?: string
  errorMessage?: string
  /** The `ref` of `useField`, for a control that cannot take focus. A failed submit then scrolls to the frame. */
  focusRef?: Ref<{ focus: () => void }>
  children: ReactNode
}

/** The label above a control, and its error or hint below. */
export const FieldFrame = ({ label, hint, errorMessage, focusRef, children }: FieldFrameProps): ReactNode => {
  const styles = useStyles()
  const scrollToView = useContext(ScrollToViewContext)
  const viewRef = useRef<View>(null)
  useImperativeHandle(focusRef, () => ({ focus: () => viewRef.current && scrollToView?.(viewRef.current) }))
  return (
    <View ref={viewRef} collapsable={false} style={styles.frame}>
      {label ? <Text variant="titleSmall">{label}</Text> : null}
      {children}
      {errorMessage ? (
        <Text role="alert" aria-live="polite" variant="bodySmall" style={styles.error}>
          {errorMessage}
        </Text>
      ) : (
        <Caption>{hint}</Caption>
      )}
    </View>
  )
}

/** What the controls that open a picker have in common. */
export interface ControlProps<Value = string> {
  label: string
  value: Value
  isDisabled?: boolean
  isInvalid?: boolean
  /** Adds a button that removes the value. */
  isClearable?: boolean
  onChange: (value: Value) => void
}

interface PickerButtonProps extends Omit<ControlProps, 'value' | 'onChange'> {
  /** Empty while there is no value. */
  text: string
  icon: AppIconName
  onPress: () => void
  onClear: () => void
}

/** Looks like an input, and opens a picker. */
export const PickerButton = ({
  label,
  text,
  icon,
  isDisabled,
  isInvalid,
  isClearable,
  onPress,
  onClear,
}: PickerButtonProps): ReactNode => {
  const { t } = useTranslation()
  const styles = useStyles()
  const hasClearButton = isClearable && !isDisabled && text !== ''
  return (
    <View style={[styles.control, isInvalid && styles.invalid, isDisabled && styles.disabled]}>
      <TouchableRipple
        role="combobox"
        aria-label={label}
        accessibilityValue={{ text }}
        disabled={isDisabled}
        style={styles.text}
        onPress={() => onPress()}
      >
        <View style={styles.content}>
          <Text variant="bodyLarge" numberOfLines={2} style={[styles.text, text === '' && styles.placeholder]}>
            {text || t('phone.choose')}
          </Text>
          {!hasClearButton && <Icon name={icon} />}
        </View>
      </TouchableRipple>
      {hasClearButton && <IconButton icon="close" label={t('common.removeNamed', { name: text })} onPress={onClear} />}
    </View>
  )
}

const useStyles = createStylesHook((palette) => ({
  frame: { gap: 6 },
  error: { color: palette.tones.danger.text },
  control: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  invalid: { borderWidth: 2, borderColor: palette.tones.danger.text },
  disabled: { opacity: 0.5 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: CONTROL_HEIGHT,
    paddingLeft: GUTTER - 1,
    paddingRight: 12,
    paddingVertical: 8,
  },
  text: { flex: 1, minWidth: 0 },
  placeholder: { color: palette.textSecondary },
}))
