import { compact, useTranslation } from '@rentlark/app-core'
import { useInspectionForm } from '@rentlark/app-core/inspections'
import { useUploadDraft, type UploadDraft } from '@rentlark/app-core/uploads'
import type { ReactNode } from 'react'
import { FormFields, FormScreen, NoticeView, QueryView, Section } from '../../components'
import { ChecklistField } from '../../components/inspections/ChecklistField'

const InspectionForm = ({ draft }: { draft: UploadDraft<'inspection'> | null }): ReactNode => {
  const { t } = useTranslation()
  const form = useInspectionForm(draft)
  return (
    <FormScreen form={form}>
      <NoticeView notice={form.notice} />
      <FormFields fields={form.subjectFields} />
      {form.checklistFields.length > 0 && (
        <Section title={t('inspections.checklist')} actions={compact([form.fillChecklistAction])} isFlush>
          {form.checklistFields.map((field) => (
            <ChecklistField key={field.name} field={field} />
          ))}
        </Section>
      )}
      <FormFields fields={form.findingFields} />
    </FormScreen>
  )
}

export const InspectionFormScreen = (): ReactNode => (
  <QueryView query={useUploadDraft('inspection')}>{(draft) => <InspectionForm draft={draft} />}</QueryView>
)
