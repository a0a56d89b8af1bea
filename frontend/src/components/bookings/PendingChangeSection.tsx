import { Box, Typography } from '@mui/material'
import { usePendingChange } from '@rentlark/app-core/bookings'
import type { BookingDetail, PendingChange } from '@rentlark/contract'
import type { ReactNode } from 'react'
import { ActionBar, AmountList, Section } from '@/components'
import { NoticeList } from './NoticeList'

const COLUMN_COLORS = [
  { bgcolor: 'background.variant', color: 'text.secondary' },
  { bgcolor: 'tones.accent.background', color: 'tones.accent.text' },
]

/** The booking as it is, beside the booking as requested. */
export const PendingChangeSection = ({
  booking,
  change,
}: {
  booking: BookingDetail
  change: PendingChange
}): ReactNode => {
  const { title, description, columns, differenceRow, notices, actions } = usePendingChange(booking, change)
  return (
    <Section title={title} description={description}>
      <Box sx={{ display: 'grid', gridTemplateColumns: 'repeat(2, minmax(0, 1fr))', gap: 1 }}>
        {columns.map((column, index) => (
          <Box
            key={column.title}
            role="group"
            aria-label={column.title}
            sx={{
              display: 'grid',
              gridRow: `span ${column.fields.length + 1}`,
              gridTemplateRows: 'subgrid',
              p: 1.5,
              borderRadius: 1,
              ...COLUMN_COLORS[index],
            }}
          >
            <Typography variant="h3">{column.title}</Typography>
            {column.fields.map(({ label, lines }) => (
              <div key={label}>
                <Typography variant="caption">{label}</Typography>
                <Typography variant="body2" color="textPrimary" sx={{ whiteSpace: 'pre-line' }}>
                  {lines.join('\n')}
                </Typography>
              </div>
            ))}
          </Box>
        ))}
      </Box>
      <AmountList rows={[differenceRow]} />
      <NoticeList notices={notices} />
      <ActionBar actions={actions} />
    </Section>
  )
}
