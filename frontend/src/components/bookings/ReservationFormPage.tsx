import type { Action } from '@rentlark/app-core'
import type { ReservationFormModel } from '@rentlark/app-core/bookings'
import type { Route } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { FormFields, FormPage, Section } from '@/components'
import { NoticeList } from './NoticeList'

interface ReservationFormPageProps {
  form: ReservationFormModel & { menuActions?: Action[] }
  backRoute: Route
}

export const ReservationFormPage = ({ form, backRoute }: ReservationFormPageProps): ReactNode => (
  <FormPage form={form} backRoute={backRoute} menuActions={form.menuActions}>
    <Section>
      <FormFields fields={form.fields} />
    </Section>
    <NoticeList notices={form.notices} />
  </FormPage>
)
