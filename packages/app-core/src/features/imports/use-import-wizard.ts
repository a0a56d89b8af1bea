import {
  ApiError,
  type ImportOptions,
  type ImportPreview,
  type ImportResource,
  type ImportResult,
} from '@rentlark/contract'
import { useState } from 'react'
import { useApi, useErrorMessages, useTranslation, type Notice } from '../..'
import { useIssuePresenter } from './use-import-fields'

const STEPS = ['file', 'columns', 'preview', 'import'] as const
const ENDPOINT_NAMES = { items: 'importItems', clients: 'importClients', bookings: 'importBookings' } as const

export type ImportFile = Blob & { name: string }

/** A chosen file with the manager's choices, and the server's latest check of it. */
export interface ImportDraft {
  file: ImportFile
  options: ImportOptions
  preview: ImportPreview
}

type WizardState =
  | { step: 'file' }
  | { step: 'columns' | 'preview' | 'import'; draft: ImportDraft }
  | { step: 'result'; result: ImportResult }

export interface ImportWizard {
  resource: ImportResource
  state: WizardState
  stepLabels: string[]
  stepIndex: number
  /** Why the latest request failed. */
  failure: Notice | null
  /** The name of the file that the server is checking. */
  pendingFileName: string | null
  uploadFraction: number
  /** Checks `file` on the server, and then opens `step`. Never rejects. */
  checkFile: (file: ImportFile, options?: ImportOptions, step?: 'columns' | 'preview') => Promise<void>
  /** Keeps the choices of `draft` if the corrected `file` has the same columns. Never rejects. */
  replaceFile: (draft: ImportDraft, file: ImportFile) => Promise<void>
  /** Never rejects. */
  importFile: (draft: ImportDraft) => Promise<void>
  openStep: (state: WizardState) => void
}

const getHeaderText = ({ preview }: ImportDraft): string =>
  preview.columns.map(({ letter, header }) => letter + header).join()

export const useImportWizard = (resource: ImportResource): ImportWizard => {
  const api = useApi()
  const { t } = useTranslation()
  const { describeError } = useErrorMessages()
  const describeIssue = useIssuePresenter(resource)
  const [state, setState] = useState<WizardState>({ step: 'file' })
  const [failure, setFailure] = useState<Notice | null>(null)
  const [pendingFileName, setPendingFileName] = useState<string | null>(null)
  const [uploadFraction, setUploadFraction] = useState(0)

  const openStep = (nextState: WizardState): void => {
    setFailure(null)
    setState(nextState)
  }

  const listIssues = (error: unknown): ImportPreview['issues'] =>
    (error instanceof ApiError && error.details?.issues?.filter((issue) => 'row' in issue)) || []

  const showFailure = (error: unknown): void => {
    const [issue] = listIssues(error)
    const text = issue && describeIssue(issue)
    setFailure({
      tone: 'danger',
      title: text?.message ?? describeError(error),
      lines: text && issue.columnLetter ? [text.location] : [],
    })
  }

  const loadDraft = async (file: ImportFile, options: ImportOptions): Promise<ImportDraft | null> => {
    setPendingFileName(file.name)
    try {
      return {
        file,
        options,
        preview: await api.previewImport({ file, query: { resource, options: JSON.stringify(options) } }),
      }
    } catch (error) {
      showFailure(error)
      return null
    } finally {
      setPendingFileName(null)
    }
  }

  const checkFile: ImportWizard['checkFile'] = async (file, options = {}, step = 'columns') => {
    const draft = await loadDraft(file, options)
    if (draft) {
      openStep({ step, draft })
    }
  }

  const replaceFile: ImportWizard['replaceFile'] = async (previous, file) => {
    const draft = await loadDraft(
      file,
      file.name === previous.file.name ? previous.options : { ...previous.options, sheetName: undefined },
    )
    if (draft && getHeaderText(draft) === getHeaderText(previous)) {
      openStep({ step: 'preview', draft })
    } else if (draft) {
      await checkFile(file)
    }
  }

  const importFile: ImportWizard['importFile'] = async (draft) => {
    setUploadFraction(0)
    openStep({ step: 'import', draft })
    try {
      const input = { file: draft.file, query: { options: JSON.stringify(draft.options) } }
      openStep({
        step: 'result',
        result: await api[ENDPOINT_NAMES[resource]](input, { onUploadProgress: setUploadFraction }),
      })
    } catch (error) {
      // The records can have changed since the preview.
      const issues = listIssues(error)
      openStep({
        step: 'preview',
        draft: { ...draft, preview: { ...draft.preview, issues, issueCount: issues.length } },
      })
      if (issues.length === 0) {
        showFailure(error)
      }
    }
  }

  return {
    resource,
    state,
    stepLabels: STEPS.map((step) => t(`imports.steps.${step}`)),
    stepIndex: state.step === 'result' ? STEPS.length : STEPS.indexOf(state.step),
    failure,
    pendingFileName,
    uploadFraction,
    checkFile,
    replaceFile,
    importFile,
    openStep,
  }
}
