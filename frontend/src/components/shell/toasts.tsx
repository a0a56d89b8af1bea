import { PALETTES, type Toast } from '@rentlark/app-core'
import type { CSSProperties } from 'react'
import { createRoot } from 'react-dom/client'
import { Slide, toast, ToastContainer } from 'react-toastify'

const TOAST_OPTIONS = {
  success: { type: 'success', role: 'status', autoClose: 3000, pauseOnHover: false, style: { pointerEvents: 'none' } },
  danger: { type: 'error', role: 'alert', autoClose: 8000, style: { pointerEvents: 'auto' } },
} as const

const CONTAINER_STYLE = {
  pointerEvents: 'none',
  '--toastify-color-dark': PALETTES.dark.surfaceVariant,
  '--toastify-icon-color-success': PALETTES.dark.accent,
  '--toastify-icon-color-error': PALETTES.dark.tones.danger.text,
  '--toastify-font-family': 'inherit',
  '--toastify-toast-min-height': '52px',
  // A short message then stays clear of a form's last button.
  '--toastify-toast-width': 'auto',
  maxWidth: 480,
} as CSSProperties

let container: HTMLElement | undefined

/** The toasts have a React root of their own, so that a page loads this module only when it needs it. */
export const showToast = ({ message, tone }: Toast): void => {
  if (!container) {
    container = document.body.appendChild(document.createElement('div'))
    createRoot(container).render(
      <ToastContainer
        position="bottom-right"
        theme="dark"
        transition={Slide}
        closeButton={false}
        closeOnClick
        hideProgressBar
        pauseOnFocusLoss={false}
        aria-label=""
        style={CONTAINER_STYLE}
      />,
    )
  }
  // An open dialog hides its siblings from screen readers.
  container.removeAttribute('aria-hidden')
  toast(message, TOAST_OPTIONS[tone])
}
