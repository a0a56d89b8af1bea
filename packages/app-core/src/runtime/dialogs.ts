import { createStore, type StoreApi } from 'zustand'
import type { AnyFormDefinition } from '../forms/form-definition'
import type { Confirmation } from '../view/view-models'

/** An open dialog, which each app's dialog host renders. `close(true)` means confirmed or submitted. */
export type Dialog = { id: number; close: (isAccepted: boolean) => void } & DialogContent

type DialogContent = { kind: 'confirmation'; confirmation: Confirmation } | { kind: 'form'; form: AnyFormDefinition }

export interface Dialogs {
  /** The last dialog is on top. */
  store: StoreApi<{ dialogs: Dialog[] }>
  /** Resolves to whether the user confirmed. */
  requestConfirmation: (confirmation: Confirmation) => Promise<boolean>
  /** Resolves to whether the form was submitted. */
  openForm: (form: AnyFormDefinition) => Promise<boolean>
  closeAll: () => void
}

export const createDialogs = (): Dialogs => {
  const store = createStore<{ dialogs: Dialog[] }>(() => ({ dialogs: [] }))
  let nextId = 0

  const openDialog = (content: DialogContent): Promise<boolean> =>
    new Promise((resolve) => {
      const id = nextId++
      const close = (isAccepted: boolean): void => {
        store.setState(({ dialogs }) => ({ dialogs: dialogs.filter((dialog) => dialog.id !== id) }))
        resolve(isAccepted)
      }
      store.setState(({ dialogs }) => ({ dialogs: [...dialogs, { id, close, ...content }] }))
    })

  return {
    store,
    requestConfirmation: (confirmation) => openDialog({ kind: 'confirmation', confirmation }),
    openForm: (form) => openDialog({ kind: 'form', form }),
    closeAll: () => store.getState().dialogs.forEach((dialog) => dialog.close(false)),
  }
}
