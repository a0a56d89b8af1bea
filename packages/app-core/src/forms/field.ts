import type { IsoDate } from '@rentlark/domain'
import type { Control } from 'react-hook-form'
import type { BusinessApi } from '../api'
import type { Option } from '../view/view-models'

/** Options that the server searches, such as clients or items. */
export interface OptionSource {
  /** Identifies the source in the query cache. */
  key: string
  /** Says what to do when the source has no options at all. */
  emptyHint?: string
  /** What the search results depend on besides the text, such as a form's dates. */
  searchScope?: object
  searchOptions: (api: BusinessApi, search: string) => Promise<Option[]>
  /** Returns the option of a preset value. */
  loadOption: (api: BusinessApi, value: string) => Promise<Option>
}

/** An input control. Its value is a string, empty when unset, unless a comment says otherwise. */
export type InputSpec =
  | { type: 'text'; autoComplete?: 'name' | 'organization' | 'street-address' | 'url' }
  | { type: 'multiline'; rowCount?: number }
  | { type: 'email' | 'phone' | 'amount' }
  | { type: 'code'; isNumeric?: boolean }
  | { type: 'integer' | 'decimal'; unit?: string }
  /** The value is an `IsoDate`, or any other non-empty text while the typed date is incomplete. */
  | { type: 'date'; minDate?: IsoDate; maxDate?: IsoDate }
  /** The value is in epoch milliseconds, or null. */
  | { type: 'dateTime' }
  /** `select` is a dropdown, which is searchable when long. `choice` shows every option. */
  | { type: 'select' | 'choice'; options: Option[] }
  /** A `picker` takes an option's value. `suggest` also takes any typed text. */
  | { type: 'picker' | 'suggest'; source: OptionSource }
  /** The value is a boolean. */
  | { type: 'checkbox' | 'switch' }
  /** The value is an array of option values and typed texts. */
  | { type: 'tags'; options: Option[] }
  /** The value is an array of `SignatureStroke`. */
  | { type: 'signature' }
  /** The value is an array of `LocalImage` for the upload queue, or with `isUploadedDirectly`, of media keys. */
  | { type: 'images'; maxCount: number; isUploadedDirectly?: boolean }

export type FieldSpec = InputSpec & {
  label: string
  hint?: string
  /** Adds "(optional)" to the label. */
  isOptional?: boolean
  isDisabled?: boolean
}

/** A field that is bound to a form. Each app renders it with its `FormField`. */
export type Field<Type extends InputSpec['type'] = InputSpec['type']> = FieldSpec & {
  type: Type
  name: string
  control: Control
}
