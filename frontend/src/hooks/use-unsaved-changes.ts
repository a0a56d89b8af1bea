import type { FormModel } from '@rentlark/app-core'
import { useEffect, useRef, type RefObject } from 'react'
import { useBeforeUnload, useBlocker } from 'react-router'

type GuardedForm = Pick<FormModel, 'hasUnsavedChanges' | 'confirmDiscard'>

// The router supports one blocker, and a page can have several forms.
const mountedForms = new Set<RefObject<GuardedForm>>()

const findUnsavedForm = (): GuardedForm | undefined =>
  [...mountedForms].find(({ current }) => current.hasUnsavedChanges())?.current

const hasUnsavedForm = (): boolean => findUnsavedForm() !== undefined

const preventUnload = (event: BeforeUnloadEvent): void => {
  if (hasUnsavedForm()) {
    event.preventDefault()
  }
}

/** Makes `useUnsavedChangesPrompt` consider `form` while the caller is mounted. */
export const useGuardedForm = (form: GuardedForm): void => {
  const formRef = useRef(form)
  useEffect(() => {
    formRef.current = form
    mountedForms.add(formRef)
    return () => void mountedForms.delete(formRef)
  }, [form])
}

/** Asks before the user leaves a page that has unsaved changes. */
export const useUnsavedChangesPrompt = (): void => {
  const blocker = useBlocker(
    ({ currentLocation, nextLocation }) => currentLocation.pathname !== nextLocation.pathname && hasUnsavedForm(),
  )
  useBeforeUnload(preventUnload)
  useEffect(() => {
    if (blocker.state === 'blocked') {
      void Promise.resolve(findUnsavedForm()?.confirmDiscard() ?? true).then((isConfirmed) =>
        isConfirmed ? blocker.proceed() : blocker.reset(),
      )
    }
  }, [blocker])
}
