import type { Field } from '@rentlark/app-core'
import type { InputHTMLAttributes } from 'react'

/** Returns the keyboard and autofill attributes of a typed field. */
export const getInputAttributes = (field: Field): InputHTMLAttributes<HTMLInputElement | HTMLTextAreaElement> => {
  switch (field.type) {
    case 'text':
      return { autoComplete: field.autoComplete ?? 'off' }
    case 'email':
      // type="email" would convert an international domain name to Punycode.
      return { inputMode: 'email', autoComplete: 'email', autoCapitalize: 'none', spellCheck: false }
    case 'phone':
      return { type: 'tel', autoComplete: 'tel' }
    case 'code':
      return {
        inputMode: field.isNumeric ? 'numeric' : 'text',
        autoComplete: 'one-time-code',
        autoCapitalize: 'characters',
        spellCheck: false,
        style: { letterSpacing: '0.25em', fontWeight: 600, textTransform: 'uppercase' },
      }
    case 'integer':
      return { inputMode: 'numeric', autoComplete: 'off' }
    case 'decimal':
    case 'amount':
      return { inputMode: 'decimal', autoComplete: 'off' }
    default:
      return {}
  }
}
