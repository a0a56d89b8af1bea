import { Box, Divider, Paper, Typography } from '@mui/material'
import { useTranslation } from '@rentlark/app-core'
import { useInvoiceDocument } from '@rentlark/app-core/invoices'
import type { InvoiceDetail } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { AmountList, CellView, RouteLink } from '@/components'

const LabelledValue = ({ label, children }: { label: string; children: ReactNode }): ReactNode => (
  <div>
    <Typography component="dt" variant="caption" color="textSecondary" sx={{ mb: 0.25 }}>
      {label}
    </Typography>
    <Box component="dd" sx={{ m: 0 }}>
      {children}
    </Box>
  </div>
)

export const InvoiceDocument = ({ invoice }: { invoice: InvoiceDetail }): ReactNode => {
  const { t } = useTranslation()
  const { title, parties, facts, amountLabel, lines, totals } = useInvoiceDocument(invoice)

  return (
    <Paper
      component="section"
      variant="outlined"
      aria-label={title}
      sx={{ display: 'flex', flexDirection: 'column', gap: { xs: 2, sm: 3 }, p: { xs: 2, sm: 4 } }}
    >
      <Box
        component="dl"
        sx={{
          display: 'grid',
          gridTemplateColumns: 'repeat(auto-fit, minmax(200px, 1fr))',
          columnGap: 4,
          rowGap: 2,
          m: 0,
        }}
      >
        {parties.map(({ label, text, secondaryText, route }) => (
          <LabelledValue key={label} label={label}>
            <Typography sx={{ fontWeight: 600 }}>
              {route ? <RouteLink route={route}>{text}</RouteLink> : text}
            </Typography>
            <Typography variant="body2" color="textSecondary" sx={{ whiteSpace: 'pre-line' }}>
              {secondaryText}
            </Typography>
          </LabelledValue>
        ))}
      </Box>
      <Box
        component="dl"
        sx={{
          display: { xs: 'grid', sm: 'flex' },
          gridTemplateColumns: '1fr 1fr',
          flexWrap: 'wrap',
          justifyContent: 'space-between',
          gap: 2,
          m: 0,
          p: 2,
          borderRadius: 1,
          bgcolor: 'background.variant',
        }}
      >
        {facts.map((fact) => (
          <LabelledValue key={fact.label} label={fact.label}>
            <CellView cell={fact} />
          </LabelledValue>
        ))}
      </Box>
      <Box sx={{ display: 'flex', flexDirection: 'column', gap: 2 }}>
        <Box
          aria-hidden
          sx={{
            display: 'flex',
            justifyContent: 'space-between',
            mb: -1,
            typography: 'caption',
            color: 'text.secondary',
          }}
        >
          <span>{t('invoices.description')}</span>
          <span>{amountLabel}</span>
        </Box>
        <Divider />
        {lines.length > 0 && (
          <>
            <AmountList rows={lines} />
            <Divider />
          </>
        )}
        <Box sx={{ alignSelf: { sm: 'flex-end' }, minWidth: '50%' }}>
          <AmountList rows={totals} />
        </Box>
      </Box>
    </Paper>
  )
}
