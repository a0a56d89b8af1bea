import type { FieldPath, FieldValues } from 'react-hook-form'
import type * as z from 'zod'
import type { Confirmation } from '../view/view-models'
import type { FieldSpec } from './field'

/** Converts typed text. Empty text gives undefined and unreadable text gives NaN, which the schema then reports. */
export interface InputParsers {
  /** Returns minor units. */
  parseAmount: (text: string) => number | undefined
  parseNumber: (text: string) => number | undefined
}

/** The fields in display order. A false entry is hidden. */
export type FieldSpecs<Values extends FieldValues> = Partial<Record<FieldPath<Values>, FieldSpec | false>>

type UnvalidatedInput<Input> = Input extends object ? { [Key in keyof Input]?: UnvalidatedInput<Input[Key]> } : Input

/** A form as plain data. `Values` is what the inputs hold, and `Input` is what `schema` validates and `submit` sends. */
export interface FormDefinition<Values extends FieldValues, Input> {
  title: string
  description?: string
  /** The default is "Save". */
  submitLabel?: string
  /** The request's schema from the contract. An issue is shown beside the field of the same path. */
  schema: z.ZodType<unknown, Input>
  /** When these change, such as after a refetch, the fields that the user has not edited follow. */
  initialValues: Values
  fields: FieldSpecs<NoInfer<Values>> | ((values: NoInfer<Values>) => FieldSpecs<NoInfer<Values>>)
  /** The default passes the values unchanged. */
  toInput?: (values: NoInfer<Values>, parsers: InputParsers) => UnvalidatedInput<NoInfer<Input>>
  /** Returns messages by field path, for rules that `schema` cannot express. */
  validate?: (values: NoInfer<Values>, parsers: InputParsers) => Record<string, string | false | undefined>
  /** Returns a question to ask before `submit`. */
  getConfirmation?: (input: NoInfer<Input>) => Confirmation | null
  /** `intent` is the argument of `FormModel.submit`, for a form with several submit buttons. */
  submit: (input: NoInfer<Input>, context: { values: NoInfer<Values>; intent: string | undefined }) => Promise<unknown>
  /** The field beside which a refusal that names no field is shown. The default is above the submit button. */
  errorField?: FieldPath<NoInfer<Values>>
  successMessage?: string
  /** Submitting is disabled while offline, unless this is set. */
  isAvailableOffline?: boolean
  /** Set for a consent, which applies only to the text on screen, and is not kept when the session expires. */
  isDraftDisabled?: boolean
}

export type AnyFormDefinition = FormDefinition<FieldValues, unknown>

/** Type-checks the definition of a dialog form, and erases its type parameters. */
export const defineForm = <Values extends FieldValues, Input>(
  definition: FormDefinition<Values, Input>,
): AnyFormDefinition => definition as unknown as AnyFormDefinition
