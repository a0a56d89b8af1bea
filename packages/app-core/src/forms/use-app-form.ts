import { ApiError, validateInput, type FieldIssue } from '@rentlark/contract'
import { useRef, useState } from 'react'
import {
  set,
  useForm,
  useWatch,
  type Control,
  type FieldErrors,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form'
import { useOfflineReason } from '../actions/use-action'
import { isTransientError } from '../api'
import { useErrorMessages } from '../i18n/use-error-messages'
import { useTranslation } from '../i18n/use-translation'
import { useRuntime } from '../runtime/runtime-context'
import type { Field, FieldSpec } from './field'
import type { FormDefinition } from './form-definition'
import { useFormDraft } from './use-form-draft'
import { useInputParsers } from './use-input-parsers'

/** What a page, a screen or a dialog needs to render a form. */
export interface FormModel {
  title: string
  description: string | undefined
  submitLabel: string
  /** The visible fields in display order. */
  fields: Field[]
  /** A failure that is not shown beside a field. */
  errorMessage: string | null
  isSubmitting: boolean
  /** Whether a value differs from its initial one. Unlike `hasUnsavedChanges`, this is safe to read in a render. */
  isDirty: boolean
  disabledReason: string | null
  /** Resolves to whether the form was saved. Never rejects. */
  submit: (intent?: string) => Promise<boolean>
  /** Returns false during a submit, which may itself navigate. */
  hasUnsavedChanges: () => boolean
  /** Resolves to whether the user may leave. Asks first if there are unsaved changes. */
  confirmDiscard: () => Promise<boolean>
}

/** A `FormModel` with access to its values, for the hook that owns it. */
export interface AppForm<Values extends FieldValues> extends FormModel {
  values: Values
  /** The rejection of the last submit. */
  submitError: unknown
  methods: UseFormReturn<Values>
  /** Binds a field that is laid out apart from `fields`, such as a row of an array. */
  bindField: (name: FieldPath<Values>, spec: FieldSpec) => Field
}

type FieldMessage = [path: string, message: string]

export const useAppForm = <Values extends FieldValues, Input>(
  definition: FormDefinition<Values, Input>,
): AppForm<Values> => {
  const { t } = useTranslation()
  const { platform, dialogs } = useRuntime()
  const { describeError, describeFieldIssue } = useErrorMessages()
  const parsers = useInputParsers()
  const offlineReason = useOfflineReason()
  const [failure, setFailure] = useState<{ error?: unknown; message: string | null } | null>(null)
  const isSubmitInProgress = useRef(false)
  const isInputQueued = useRef(false)
  const savedValuesText = useRef<string | null>(null)
  const fieldNames = new Set<string>()

  const createInput = (values: Values): Input => (definition.toInput?.(values, parsers) ?? values) as Input
  const findFieldName = (path: string): string | undefined =>
    [...fieldNames].find((name) => `${path}.`.startsWith(`${name}.`))
  const describeIssues = (issues: FieldIssue[] = []): FieldMessage[] =>
    issues.map((issue) => [findFieldName(issue.path) ?? issue.path, describeFieldIssue(issue)])
  const findUnboundMessage = (messages: FieldMessage[]): string | null =>
    messages.find(([path]) => !fieldNames.has(path))?.[1] ?? null

  const validateValues = (values: Values): FieldMessage[] => [
    ...describeIssues(validateInput(definition.schema, createInput(values)).issues),
    ...Object.entries(definition.validate?.(values, parsers) ?? {}).filter((entry): entry is FieldMessage =>
      Boolean(entry[1]),
    ),
  ]

  const methods = useForm<Values>({
    values: definition.initialValues,
    resetOptions: { keepDirtyValues: true, keepErrors: true, keepIsSubmitted: true },
    resolver: (values) => {
      const errors: FieldErrors<Values> = {}
      const messages = validateValues(values)
      messages.forEach(([path, message]) => set(errors, path || 'form', { type: 'validate', message }))
      return messages.length > 0 ? { values: {}, errors } : { values, errors: {} }
    },
  })
  const { isDirty, isSubmitting } = methods.formState
  const values = useWatch({ control: methods.control }) as Values
  const deleteDraft = useFormDraft(methods, {
    ...definition,
    shouldSave: () => !definition.isDraftDisabled && !isInputQueued.current,
  })

  const showFailure = (error: unknown): void => {
    const { issues, reason } = (error instanceof ApiError && error.details) || {}
    const errorField = issues?.[0]?.path ?? (isTransientError(error) ? '' : (definition.errorField ?? ''))
    const messages =
      issues?.length && !reason ? describeIssues(issues) : [[errorField, describeError(error)] satisfies FieldMessage]
    messages
      .filter(([path]) => fieldNames.has(path))
      .forEach(([path, message], index) =>
        methods.setError(path as FieldPath<Values>, { message }, { shouldFocus: index === 0 }),
      )
    setFailure({ error, message: findUnboundMessage(messages) })
  }

  const saveValues = async (validValues: Values, intent: string | undefined): Promise<boolean> => {
    const input = createInput(validValues)
    const confirmation = definition.getConfirmation?.(input)
    if (confirmation && !(await dialogs.requestConfirmation(confirmation))) {
      return false
    }
    // The upload queue keeps this input itself, and a draft would make the user send it twice.
    isInputQueued.current = definition.isAvailableOffline ?? false
    await definition.submit(input, { values: validValues, intent })
    // The session can expire between the request and the refetch that follows it.
    deleteDraft()
    savedValuesText.current = JSON.stringify(validValues)
    // The saved fields are no longer edits, and follow `initialValues` again.
    methods.reset(methods.getValues(), {
      keepValues: true,
      keepDirtyValues: false,
      keepErrors: false,
      keepIsSubmitted: false,
    })
    if (definition.successMessage) {
      platform.showToast({ tone: 'success', message: definition.successMessage })
    }
    return true
  }

  const submit = async (intent?: string): Promise<boolean> => {
    if (isSubmitInProgress.current) {
      return false
    }
    let isSaved = false
    isSubmitInProgress.current = true
    setFailure(null)
    await methods
      .handleSubmit(
        async (validValues) => {
          isSaved = await saveValues(validValues, intent)
        },
        () => setFailure({ message: findUnboundMessage(validateValues(methods.getValues())) }),
      )()
      .catch(showFailure)
    isSubmitInProgress.current = false
    isInputQueued.current = false
    return isSaved
  }

  const hasUnsavedChanges = (): boolean =>
    isDirty && !isSubmitInProgress.current && JSON.stringify(methods.getValues()) !== savedValuesText.current

  const confirmDiscard = async (): Promise<boolean> =>
    !hasUnsavedChanges() ||
    dialogs.requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    })

  const bindField = (name: string, spec: FieldSpec): Field => {
    fieldNames.add(name)
    return { ...spec, name, control: methods.control as Control }
  }
  const specs = typeof definition.fields === 'function' ? definition.fields(values) : definition.fields

  return {
    title: definition.title,
    description: definition.description,
    submitLabel: definition.submitLabel ?? t('common.save'),
    fields: Object.entries<FieldSpec | false | undefined>(specs).flatMap(([name, spec]) =>
      spec ? [bindField(name, spec)] : [],
    ),
    errorMessage: failure?.message ?? null,
    isSubmitting,
    isDirty,
    disabledReason: definition.isAvailableOffline ? null : offlineReason,
    submit,
    hasUnsavedChanges,
    confirmDiscard,
    values,
    submitError: failure?.error,
    methods,
    bindField,
  }
}
