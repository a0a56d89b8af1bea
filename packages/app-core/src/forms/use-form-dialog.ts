import type { AnyFormDefinition } from './form-definition'
import { useAppForm, type FormModel } from './use-app-form'

export interface FormDialogModel {
  /** A successful submit closes the dialog. */
  form: FormModel
  /** Closes the dialog, after a confirmation if the form has unsaved changes. Does nothing during a submit. */
  requestClose: () => Promise<void>
}

export const useFormDialog = (
  definition: AnyFormDefinition,
  closeDialog: (isSubmitted: boolean) => void,
): FormDialogModel => {
  const form = useAppForm(definition)
  const submitForm = async (intent?: string): Promise<boolean> => {
    const isSaved = await form.submit(intent)
    if (isSaved) {
      closeDialog(true)
    }
    return isSaved
  }
  const requestClose = async (): Promise<void> => {
    if (!form.isSubmitting && (await form.confirmDiscard())) {
      closeDialog(false)
    }
  }
  return { form: { ...form, submit: submitForm }, requestClose }
}
