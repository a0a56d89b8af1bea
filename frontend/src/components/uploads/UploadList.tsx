import { Box, LinearProgress, Stack, Typography } from '@mui/material'
import { useTranslation, type UploadKind } from '@rentlark/app-core'
import { useUploadList, type UploadRow } from '@rentlark/app-core/uploads'
import type { ReactNode } from 'react'
import { ActionBar } from '../ActionBar'
import { Icon } from '../Icon'
import { Section } from '../Section'
import { StatusChip } from '../StatusChip'

const UploadItem = ({ row }: { row: UploadRow }): ReactNode => (
  <Box component="li" sx={{ display: 'flex', gap: 1.5, p: 2, borderTop: 1, borderColor: 'divider' }}>
    <Icon name={row.icon} color="action" />
    <Box sx={{ display: 'flex', flex: 1, flexWrap: 'wrap', alignItems: 'center', gap: 1.5, minWidth: 0 }}>
      <Stack sx={{ flex: '1 1 240px', alignItems: 'start', gap: 0.75, minWidth: 0 }}>
        <Box sx={{ maxWidth: '100%' }}>
          <Typography sx={{ fontSize: '0.9375rem', fontWeight: 600 }}>{row.title}</Typography>
          {row.lines.map((line) => (
            <Typography key={line} variant="body2" color="textSecondary">
              {line}
            </Typography>
          ))}
        </Box>
        <StatusChip badge={row.badge} />
        {row.progress !== null && (
          <LinearProgress
            variant="determinate"
            value={row.progress * 100}
            aria-label={row.badge.label}
            sx={{ width: '100%', mt: 0.5 }}
          />
        )}
        {row.failureMessage && (
          <Typography variant="body2" color="error">
            {row.failureMessage}
          </Typography>
        )}
      </Stack>
      <ActionBar actions={row.actions} />
    </Box>
  </Box>
)

/** The unsent entries of `kind` in this business, or all of them. Renders nothing if there are none. */
export const UploadList = ({ kind }: { kind?: UploadKind }): ReactNode => {
  const { t } = useTranslation()
  const rows = useUploadList(kind)
  return (
    rows.length > 0 && (
      <Section title={t('uploads.unsent')} description={t('uploads.explanation')} isFlush>
        <Box component="ul" sx={{ m: 0, p: 0 }}>
          {rows.map((row) => (
            <UploadItem key={row.key} row={row} />
          ))}
        </Box>
      </Section>
    )
  )
}
