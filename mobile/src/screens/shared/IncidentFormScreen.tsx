import { useIncidentForm } from '@rentlark/app-core/incidents'
import { useUploadDraft, type UploadDraft } from '@rentlark/app-core/uploads'
import type { ReactNode } from 'react'
import { FormFields, FormScreen, NoticeView, QueryView } from '../../components'

const IncidentForm = ({ draft }: { draft: UploadDraft<'incident'> | null }): ReactNode => {
  const form = useIncidentForm(draft)
  return (
    <FormScreen form={form}>
      <NoticeView notice={form.notice} />
      <FormFields fields={form.fields} />
    </FormScreen>
  )
}

export const IncidentFormScreen = (): ReactNode => (
  <QueryView query={useUploadDraft('incident')}>{(draft) => <IncidentForm draft={draft} />}</QueryView>
)
