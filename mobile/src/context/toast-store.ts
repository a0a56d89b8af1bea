import type { Toast } from '@rentlark/app-core'
import { createStore } from 'zustand'

export const toastStore = createStore<{ toast: Toast | null }>(() => ({ toast: null }))

/** Replaces the visible toast. */
export const showToast = (toast: Toast): void => toastStore.setState({ toast })
