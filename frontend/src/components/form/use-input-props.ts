import { useField, type Field } from '@rentlark/app-core'
import type { InputProps } from './input-props'

/** Binds an input to `field`. */
export const useInputProps = <Value = string>(field: Field): InputProps<Value> => {
  const { label, value, errorMessage, setValue, markTouched, ref } = useField<Value>(field)
  return {
    label,
    value,
    onChange: setValue,
    onBlur: markTouched,
    helperText: errorMessage ?? field.hint,
    error: errorMessage !== undefined,
    disabled: field.isDisabled,
    inputRef: ref,
  }
}
