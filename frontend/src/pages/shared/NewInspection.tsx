import { useInspectionForm } from '@rentlark/app-core/inspections'
import { useUploadDraft, type UploadDraft } from '@rentlark/app-core/uploads'
import type { ReactNode } from 'react'
import { FormPage, QueryView } from '@/components'
import { InspectionFields } from '@/components/inspections/InspectionFields'

const InspectionForm = ({ draft }: { draft: UploadDraft<'inspection'> | null }): ReactNode => {
  const form = useInspectionForm(draft)
  return (
    <FormPage form={form} backRoute={{ name: 'inspections' }}>
      <InspectionFields form={form} />
    </FormPage>
  )
}

const NewInspection = (): ReactNode => (
  <QueryView query={useUploadDraft('inspection')}>{(draft) => <InspectionForm draft={draft} />}</QueryView>
)

export default NewInspection
