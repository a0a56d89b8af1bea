import { useIncidentForm } from '@rentlark/app-core/incidents'
import { useUploadDraft, type UploadDraft } from '@rentlark/app-core/uploads'
import type { ReactNode } from 'react'
import { FormFields, FormPage, NoticeView, QueryView, Section } from '@/components'

const IncidentForm = ({ draft }: { draft: UploadDraft<'incident'> | null }): ReactNode => {
  const form = useIncidentForm(draft)
  return (
    <FormPage form={form} backRoute={{ name: 'incidents' }}>
      <NoticeView notice={form.notice} />
      <Section>
        <FormFields fields={form.fields} />
      </Section>
    </FormPage>
  )
}

const NewIncident = (): ReactNode => (
  <QueryView query={useUploadDraft('incident')}>{(draft) => <IncidentForm draft={draft} />}</QueryView>
)

export default NewIncident
