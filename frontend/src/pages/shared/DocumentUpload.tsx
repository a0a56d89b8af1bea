import { useDocumentForm } from '@rentlark/app-core/documents'
import { useUploadDraft, type UploadDraft } from '@rentlark/app-core/uploads'
import type { ReactNode } from 'react'
import { FormPage, QueryView } from '@/components'

const DocumentForm = ({ draft }: { draft: UploadDraft<'document'> | null }): ReactNode => (
  <FormPage form={useDocumentForm(draft)} backRoute={{ name: 'documents' }} />
)

const DocumentUpload = (): ReactNode => (
  <QueryView query={useUploadDraft('document')}>{(draft) => <DocumentForm draft={draft} />}</QueryView>
)

export default DocumentUpload
