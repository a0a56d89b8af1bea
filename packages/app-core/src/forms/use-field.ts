import { useController, type RefCallBack } from 'react-hook-form'
import { useTranslation } from '../i18n/use-translation'
import type { Field } from './field'

export interface FieldState<Value> {
  label: string
  value: Value
  errorMessage: string | undefined
  setValue: (value: Value) => void
  markTouched: () => void
  /** The first invalid field's ref is focused after a failed submit. */
  ref: RefCallBack
}

/** The state of the input that renders `field`. */
export const useField = <Value = string>({ control, name, label, isOptional }: Field): FieldState<Value> => {
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control, name })
  return {
    label: isOptional ? t('common.optionalLabel', { label }) : label,
    value: field.value as Value,
    errorMessage: fieldState.error?.message,
    setValue: field.onChange,
    markTouched: field.onBlur,
    ref: field.ref,
  }
}
