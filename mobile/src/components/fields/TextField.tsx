import { useField, useOptionalBusiness, useOptionSearch, type Field } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import type { TextInputProps } from 'react-native'
import { ChipRow, ToggleChip } from '../ToggleChip'
import { FieldFrame } from './FieldFrame'
import { TextBox } from './TextBox'

const DEFAULT_ROW_COUNT = 3
const MAX_SUGGESTION_COUNT = 6

const getKeyboardProps = (field: Field): TextInputProps => {
  switch (field.type) {
    case 'text':
      return field.autoComplete === 'url'
        ? { inputMode: 'url', autoComplete: 'url', autoCapitalize: 'none', autoCorrect: false }
        : { autoComplete: field.autoComplete ?? 'off', autoCapitalize: field.autoComplete ? 'words' : 'sentences' }
    case 'email':
      return { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', autoCorrect: false }
    case 'phone':
      return { inputMode: 'tel', autoComplete: 'tel' }
    case 'amount':
    case 'decimal':
      return { inputMode: 'decimal', autoComplete: 'off' }
    case 'integer':
      return { inputMode: 'numeric', autoComplete: 'off', selectTextOnFocus: true }
    case 'code':
      return field.isNumeric
        ? { inputMode: 'numeric', autoComplete: 'one-time-code' }
        : { autoCapitalize: 'characters', autoComplete: 'off', autoCorrect: false }
    default:
      return { autoComplete: 'off' }
  }
}

interface TextFieldProps {
  field: Field
  /** Called for the keyboard's return key. */
  onSubmit?: () => void
  /** Shown between the input and its error. */
  children?: ReactNode
}

export const TextField = ({ field, onSubmit, children }: TextFieldProps): ReactNode => {
  const { label, value, errorMessage, setValue, markTouched, ref } = useField(field)
  const currencySymbol = useOptionalBusiness()?.formatter.currencySymbol
  return (
    <FieldFrame label={label} hint={field.hint} errorMessage={errorMessage}>
      <TextBox
        {...getKeyboardProps(field)}
        ref={ref}
        accessibilityLabel={label}
        accessibilityHint={errorMessage ?? field.hint}
        value={value}
        prefix={field.type === 'amount' ? currencySymbol : undefined}
        suffix={'unit' in field ? field.unit : undefined}
        rowCount={field.type === 'multiline' ? (field.rowCount ?? DEFAULT_ROW_COUNT) : undefined}
        isCode={field.type === 'code'}
        isInvalid={errorMessage !== undefined}
        readOnly={field.isDisabled}
        enterKeyHint={onSubmit && 'go'}
        onChangeText={setValue}
        onBlur={markTouched}
        onSubmitEditing={onSubmit && (() => onSubmit())}
      />
      {children}
    </FieldFrame>
  )
}

/** A text field with the server's matching values as chips. */
export const SuggestField = ({ field }: { field: Field<'suggest'> }): ReactNode => {
  const { value, setValue } = useField(field)
  const { data: options = [] } = useOptionSearch(field.source, value, !field.isDisabled)
  const suggestions = options.filter((option) => option.value !== value).slice(0, MAX_SUGGESTION_COUNT)
  return (
    <TextField field={field}>
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((option) => (
            <ToggleChip
              key={option.value}
              role="radio"
              label={option.label}
              isSelected={false}
              onPress={() => setValue(option.value)}
            />
          ))}
        </ChipRow>
      )}
    </TextField>
  )
}
