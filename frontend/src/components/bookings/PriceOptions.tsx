import { Box } from '@mui/material'
import type { PriceOptionsModel } from '@rentlark/app-core/bookings'
import type { ReactNode } from 'react'
import { ActionButton, FormFields, Section } from '@/components'
import { NoticeList } from './NoticeList'

export const PriceOptions = ({ options }: { options: PriceOptionsModel }): ReactNode =>
  options.revealAction ? (
    <Box sx={{ mx: 1, my: -1 }}>
      <ActionButton action={options.revealAction} variant="text" />
    </Box>
  ) : (
    <Section title={options.title}>
      <FormFields fields={options.discountFields} columnCount={2} />
      <FormFields fields={options.billingFields} />
      <NoticeList notices={options.notices} />
    </Section>
  )
