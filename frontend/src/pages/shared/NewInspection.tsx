import { compact, useTranslation } from '@rentlark/app-core'
import { useInspectionForm } from '@rentlark/app-core/inspections'
import { useUploadDraft, type UploadDraft } from '@rentlark/app-core/uploads'
import type { ReactNode } from 'react'
import { FormFields, FormPage, NoticeView, QueryView, Section } from '@/components'
import { ChecklistField } from '@/components/inspections/ChecklistField'

const InspectionForm = ({ draft }: { draft: UploadDraft<'inspection'> | null }): ReactNode => {
  const { t } = useTranslation()
  const form = useInspectionForm(draft)
  return (
    <FormPage form={form} backRoute={{ name: 'inspections' }}>
      <NoticeView notice={form.notice} />
      <Section>
        <FormFields fields={form.subjectFields} />
      </Section>
      {form.checklistFields.length > 0 && (
        <Section title={t('inspections.checklist')} actions={compact([form.fillChecklistAction])} isFlush>
          {form.checklistFields.map((field) => (
            <ChecklistField key={field.name} field={field} />
          ))}
        </Section>
      )}
      <Section>
        <FormFields fields={form.findingFields} />
      </Section>
    </FormPage>
  )
}

const NewInspection = (): ReactNode => (
  <QueryView query={useUploadDraft('inspection')}>{(draft) => <InspectionForm draft={draft} />}</QueryView>
)

export default NewInspection
