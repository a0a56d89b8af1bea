import { useInspectionForm } from '@rentlark/app-core/inspections'
import { useUploadDraft, type UploadDraft } from '@rentlark/app-core/uploads'
import type { ReactNode } from 'react'
import { FormScreen, QueryView } from '../../components'
import { InspectionFields } from '../../components/inspections/InspectionFields'

const InspectionForm = ({ draft }: { draft: UploadDraft<'inspection'> | null }): ReactNode => {
  const form = useInspectionForm(draft)
  return (
    <FormScreen form={form}>
      <InspectionFields form={form} />
    </FormScreen>
  )
}

export const InspectionFormScreen = (): ReactNode => (
  <QueryView query={useUploadDraft('inspection')}>{(draft) => <InspectionForm draft={draft} />}</QueryView>
)
