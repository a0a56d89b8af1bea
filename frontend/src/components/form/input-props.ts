import type { Ref } from 'react'

/** What every input takes. Inputs are controlled, so that both forms and filters can use them. */
export interface InputProps<Value = string> {
  label: string
  value: Value
  onChange: (value: Value) => void
  onBlur?: () => void
  /** The error message, or else a hint. */
  helperText?: string
  error?: boolean
  disabled?: boolean
  inputRef?: Ref<HTMLInputElement>
}
