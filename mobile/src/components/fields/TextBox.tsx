import { useState, type ReactNode, type Ref } from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'
import { Text } from 'react-native-paper'
import { CONTROL_HEIGHT, createStylesHook, GUTTER, RADIUS, usePalette } from '../../config/theme'
import { useTextLayout } from '../use-text-layout'

const LINE_HEIGHT = 22
const VERTICAL_PADDING = 12

interface TextBoxProps extends TextInputProps {
  ref?: Ref<TextInput>
  prefix?: string
  suffix?: string
  /** Makes the input multiline, with room for at least this many lines. */
  rowCount?: number
  isCode?: boolean
  isInvalid?: boolean
}

/** An outlined input. Unlike Paper's, its height follows the system's text size. */
export const TextBox = ({
  prefix,
  suffix,
  rowCount,
  isCode,
  isInvalid,
  onBlur,
  ...inputProps
}: TextBoxProps): ReactNode => {
  const { accent } = usePalette()
  const styles = useStyles()
  const { scaleLength } = useTextLayout()
  const [isFocused, setIsFocused] = useState(false)
  const renderAffix = (text: string | undefined): ReactNode =>
    text ? (
      <Text variant="bodyLarge" style={styles.affix}>
        {text}
      </Text>
    ) : null
  return (
    <View style={[styles.box, inputProps.readOnly && styles.disabled]}>
      <View style={[styles.outline, isFocused && styles.focused, isInvalid && styles.invalid]} />
      {renderAffix(prefix)}
      <TextInput
        {...inputProps}
        multiline={rowCount !== undefined}
        cursorColor={accent}
        style={[
          styles.input,
          isCode && styles.code,
          rowCount !== undefined && {
            minHeight: rowCount * scaleLength(LINE_HEIGHT) + 2 * VERTICAL_PADDING,
            textAlignVertical: 'top',
          },
        ]}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false)
          onBlur?.(event)
        }}
      />
      {renderAffix(suffix)}
    </View>
  )
}

const useStyles = createStylesHook((palette) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    borderRadius: RADIUS,
    backgroundColor: palette.surface,
  },
  // A separate layer, so that a thicker border does not move the text.
  outline: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: palette.outline,
    pointerEvents: 'none',
  },
  focused: { borderWidth: 2, borderColor: palette.accent },
  invalid: { borderWidth: 2, borderColor: palette.tones.danger.text },
  disabled: { opacity: 0.5 },
  affix: { color: palette.textSecondary },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT + 2,
    paddingHorizontal: 0,
    paddingVertical: VERTICAL_PADDING,
    fontSize: 16,
    color: palette.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  code: { fontSize: 22, fontWeight: '600', letterSpacing: 4 },
}))
