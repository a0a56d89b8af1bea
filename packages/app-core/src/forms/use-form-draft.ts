import { useContext, useEffect, useEffectEvent, useState } from 'react'
import type { FieldValues, UseFormReturn } from 'react-hook-form'
import { useTranslation } from '../i18n/use-translation'
import { NavigationContext, type RouteValues } from '../navigation/navigation-context'
import { useRuntime } from '../runtime/runtime-context'

interface DraftOptions {
  /** Together with the route, these identify the form. */
  title: string
  description?: string
  /** Returns whether the form's input is worth keeping at this moment. */
  shouldSave: () => boolean
}

const listRouteValues = (values: RouteValues = {}): unknown[] =>
  Object.entries(values)
    .filter(([, value]) => value)
    .sort()

/** Keeps a form's edited fields if the session expires, and restores them. Returns a function that deletes the draft. */
export const useFormDraft = <Values extends FieldValues>(
  methods: UseFormReturn<Values>,
  { title, description, shouldSave }: DraftOptions,
): (() => void) => {
  const { t } = useTranslation()
  const { formDrafts, platform, session } = useRuntime()
  const navigation = useContext(NavigationContext)
  const [userId] = useState(session.store.getState().account?.user.id)
  const formKey = JSON.stringify([title, description, ...[navigation?.params, navigation?.query].map(listRouteValues)])

  const readEditedValues = useEffectEvent((): FieldValues => {
    const initialValues: FieldValues = methods.formState.defaultValues ?? {}
    return Object.fromEntries(
      Object.entries(shouldSave() ? methods.getValues() : {}).filter(
        ([name, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[name]),
      ),
    )
  })
  const restoreValues = useEffectEvent((values: FieldValues): void => {
    methods.reset({ ...methods.getValues(), ...values }, { keepDefaultValues: true, keepDirtyValues: false })
    platform.showToast({ tone: 'success', message: t('common.draftRestored') })
  })

  useEffect(() => {
    if (!userId) {
      return undefined
    }
    void formDrafts.takeDraft(userId, formKey).then((values) => values && restoreValues(values))
    return formDrafts.registerForm({ formKey, getEditedValues: () => readEditedValues() })
  }, [formDrafts, formKey, userId])

  return () => void (userId && formDrafts.takeDraft(userId, formKey))
}
