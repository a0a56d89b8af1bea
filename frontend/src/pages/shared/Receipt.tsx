import { Avatar, Divider, Stack, Typography } from '@mui/material'
import { usePayment, useReceipt } from '@rentlark/app-core/payments'
import type { Payment } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { DetailList, Icon, Page, QueryView, Section } from '@/components'
import { LargeAmount } from '@/components/invoices/LargeAmount'

const ReceiptView = ({ payment }: { payment: Payment }): ReactNode => {
  const { title, icon, tone, headline, amount, rows, actions, menuActions, invoiceRoute } = useReceipt(payment)

  return (
    <Page title={title} actions={actions} menuActions={menuActions} backRoute={invoiceRoute} width="narrow">
      <Section>
        <Stack sx={{ alignItems: 'center', py: 2, textAlign: 'center' }}>
          <Avatar
            sx={{ width: 56, height: 56, mb: 2, bgcolor: `tones.${tone}.background`, color: `tones.${tone}.text` }}
          >
            <Icon name={icon} fontSize="large" />
          </Avatar>
          <Typography variant="h2">{headline}</Typography>
          <LargeAmount amount={amount} />
        </Stack>
        <Divider sx={{ borderStyle: 'dashed' }} />
        <DetailList rows={rows} />
      </Section>
    </Page>
  )
}

const Receipt = (): ReactNode => (
  <QueryView query={usePayment()}>{(payment) => <ReceiptView payment={payment} />}</QueryView>
)

export default Receipt
