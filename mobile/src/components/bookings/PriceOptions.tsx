import type { PriceOptionsModel } from '@rentlark/app-core/bookings'
import type { ReactNode } from 'react'
import { ActionButton, FormFields, Section } from '..'
import { NoticeList } from './NoticeList'

export const PriceOptions = ({ options }: { options: PriceOptionsModel }): ReactNode =>
  options.revealAction ? (
    <ActionButton action={options.revealAction} variant="text" />
  ) : (
    <Section title={options.title}>
      <FormFields fields={[...options.discountFields, ...options.billingFields]} />
      <NoticeList notices={options.notices} />
    </Section>
  )
