import type { Action } from '@rentlark/app-core'
import type { ReservationFormModel } from '@rentlark/app-core/bookings'
import type { ReactNode } from 'react'
import { FormFields, FormScreen } from '..'
import { NoticeList } from './NoticeList'

/** The notices can be below the visible part of the form, so the pinned footer repeats the first title. */
export const ReservationFormLayout = ({
  form,
}: {
  form: ReservationFormModel & { menuActions?: Action[] }
}): ReactNode => (
  <FormScreen
    form={{ ...form, errorMessage: form.errorMessage ?? form.notices[0]?.title ?? null }}
    menuActions={form.menuActions}
  >
    <FormFields fields={form.fields} />
    <NoticeList notices={form.notices} />
  </FormScreen>
)
