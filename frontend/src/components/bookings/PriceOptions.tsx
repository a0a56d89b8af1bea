import { Box } from '@mui/material'
import type { PriceOptionsModel } from '@rentlark/app-core/bookings'
import type { ReactNode } from 'react'
import { FormFields, Section } from '@/components'
import { InlineActions } from './InlineActions'
import { NoticeList } from './NoticeList'

export const PriceOptions = ({
  options: { discountFields, billingFields, notices, revealActions },
}: {
  options: PriceOptionsModel
}): ReactNode => (
  <>
    {discountFields.length > 0 && (
      <Section>
        <FormFields fields={discountFields} columnCount={2} />
      </Section>
    )}
    {billingFields.length > 0 && (
      <Section>
        <FormFields fields={billingFields} />
        <NoticeList notices={notices} />
      </Section>
    )}
    {revealActions.length > 0 && (
      <Box sx={{ mx: 2 }}>
        <InlineActions actions={revealActions} />
      </Box>
    )}
  </>
)
