import type { PriceOptionsModel } from '@rentlark/app-core/bookings'
import type { ReactNode } from 'react'
import { FormFields } from '..'
import { InlineActions } from './InlineActions'
import { NoticeList } from './NoticeList'

export const PriceOptions = ({ options }: { options: PriceOptionsModel }): ReactNode => {
  const fields = [...options.discountFields, ...options.billingFields]
  return (
    <>
      {fields.length > 0 && <FormFields fields={fields} />}
      <NoticeList notices={options.notices} />
      <InlineActions actions={options.revealActions} />
    </>
  )
}
