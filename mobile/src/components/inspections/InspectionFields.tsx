import { compact, useTranslation } from '@rentlark/app-core'
import type { InspectionForm } from '@rentlark/app-core/inspections'
import type { ReactNode } from 'react'
import { FormFields, ImageGallery, NoticeView, Section } from '..'
import { InlineActions } from '../bookings/InlineActions'
import { ChecklistField } from './ChecklistField'

export const InspectionFields = ({ form }: { form: InspectionForm }): ReactNode => {
  const { t } = useTranslation()
  const { pickup } = form
  return (
    <>
      <NoticeView notice={form.notice} />
      {form.subjectFields.length > 0 && <FormFields fields={form.subjectFields} />}
      {form.checklistFields.length > 0 && (
        <Section title={t('inspections.checklist')} actions={compact([form.fillChecklistAction])} isFlush>
          {form.checklistFields.map((field) => (
            <ChecklistField key={field.name} field={field} />
          ))}
        </Section>
      )}
      {pickup && (
        <Section title={pickup.title} description={pickup.notes}>
          <ImageGallery imageKeys={pickup.imageKeys} label={pickup.title} />
        </Section>
      )}
      <InlineActions actions={[form.readingAction]} />
      <FormFields fields={form.findingFields} />
    </>
  )
}
