import { Box, Stack, Typography } from '@mui/material'
import type { InvoicePaymentModel, TransferInstructions } from '@rentlark/app-core/payments'
import type { ReactNode } from 'react'
import { ActionButton, NoticeView, Section } from '@/components'
import { LargeAmount } from './LargeAmount'

const TransferDetails = ({ description, details }: TransferInstructions): ReactNode => (
  <Stack sx={{ gap: 1 }}>
    <Typography variant="body2">{description}</Typography>
    {details.map(({ label, text, copyAction }) => (
      <Box
        key={label}
        role="group"
        aria-label={label}
        sx={{ px: 2, pb: 1.5, borderRadius: 1, bgcolor: 'background.variant' }}
      >
        <Box sx={{ display: 'flex', justifyContent: 'space-between', alignItems: 'center', mr: -1, mb: -0.5 }}>
          <Typography variant="caption" color="textSecondary">
            {label}
          </Typography>
          <ActionButton action={copyAction} variant="text" />
        </Box>
        <Typography variant="body2" sx={{ fontWeight: 600, whiteSpace: 'pre-line' }}>
          {text}
        </Typography>
      </Box>
    ))}
  </Stack>
)

export const PaymentPanel = ({ payment }: { payment: InvoicePaymentModel }): ReactNode => {
  const { title, balance, dueText, isOverdue, notice, transferInstructions, actions } = payment
  return (
    <Box sx={{ displayPrint: 'none' }}>
      <Section title={title}>
        <Box sx={{ mt: -1.5 }}>
          <LargeAmount amount={balance} />
          <Typography variant="body2" sx={{ color: isOverdue ? 'tones.danger.text' : 'text.secondary' }}>
            {dueText}
          </Typography>
        </Box>
        <NoticeView notice={notice} />
        {transferInstructions && <TransferDetails {...transferInstructions} />}
        <Stack sx={{ gap: 1, '&:empty': { display: 'none' } }}>
          {/* With an index as its key, the button keeps the focus when Pay becomes "I've paid". */}
          {actions.map((action, index) => (
            <ActionButton key={index} action={action} fullWidth />
          ))}
        </Stack>
      </Section>
    </Box>
  )
}
