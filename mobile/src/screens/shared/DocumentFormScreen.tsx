import { useDocumentForm } from '@rentlark/app-core/documents'
import { useUploadDraft, type UploadDraft } from '@rentlark/app-core/uploads'
import type { ReactNode } from 'react'
import { FormScreen, QueryView } from '../../components'

const DocumentForm = ({ draft }: { draft: UploadDraft<'document'> | null }): ReactNode => (
  <FormScreen form={useDocumentForm(draft)} />
)

export const DocumentFormScreen = (): ReactNode => (
  <QueryView query={useUploadDraft('document')}>{(draft) => <DocumentForm draft={draft} />}</QueryView>
)
