import type { Route } from '@rentlark/contract'
import type { AnyFormDefinition } from '../forms/form-definition'
import type { IconName } from '../view/icons'
import type { Tone } from '../view/theme'
import type { Confirmation } from '../view/view-models'

/** A button or a menu entry, as plain data. It has exactly one of `route`, `url`, `form` and `perform`. */
export interface Action {
  label: string
  icon?: IconName
  /** The default is a secondary button. */
  variant?: 'primary' | 'destructive'
  /** Disables the action, and is shown beside it. */
  disabledReason?: string | null
  route?: Route
  /** A `tel:`, `mailto:` or web address. */
  url?: string
  /** Opens in a dialog. */
  form?: AnyFormDefinition
  /** A rejection is shown as a toast. */
  perform?: () => unknown
  /** Asked before `perform`. Its `confirmLabel` defaults to `label`. */
  confirmation?: Pick<Confirmation, 'title'> & Partial<Confirmation>
  /** Returns a further question that depends on the server's data, or null if there is none. */
  loadWarning?: () => Promise<Confirmation | null>
  /** A toast after `perform`. */
  successMessage?: string
  /** `form` and `perform` are disabled while offline, unless this is set. */
  isAvailableOffline?: boolean
}

/** Returns the button that shows a form's hidden fields. */
export const createRevealAction = (label: string, perform: () => void): Action => ({
  label,
  icon: 'add',
  perform,
  isAvailableOffline: true,
})

/** An inline message, with the ways to proceed. */
export interface Notice {
  tone: Tone
  title: string
  lines?: string[]
  actions?: Action[]
}
