import SuccessIcon from '@mui/icons-material/CheckCircleOutlined'
import ErrorIcon from '@mui/icons-material/ErrorOutlineOutlined'
import InfoIcon from '@mui/icons-material/InfoOutlined'
import { Box, Typography } from '@mui/material'
import type { Notice, Tone } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { ActionButton } from './ActionButton'

const TONE_ICONS: Partial<Record<Tone, typeof InfoIcon>> = {
  success: SuccessIcon,
  warning: ErrorIcon,
  danger: ErrorIcon,
}

/** Renders nothing without a `notice`. */
export const NoticeView = ({ notice }: { notice: Notice | null | undefined }): ReactNode => {
  if (!notice) {
    return null
  }
  const { tone, title, lines = [], actions = [] } = notice
  const ToneIcon = TONE_ICONS[tone] ?? InfoIcon

  return (
    <Box
      role={tone === 'danger' || tone === 'warning' ? 'alert' : 'status'}
      sx={{
        display: 'flex',
        gap: 1.5,
        p: 2,
        borderRadius: 1,
        bgcolor: `tones.${tone}.background`,
        color: `tones.${tone}.text`,
      }}
    >
      <ToneIcon fontSize="small" />
      <Box sx={{ minWidth: 0 }}>
        <Typography component="p" variant="h3">
          {title}
        </Typography>
        {lines.map((line, index) => (
          <Typography key={index} variant="body2" sx={{ mt: 0.5, whiteSpace: 'pre-line' }}>
            {line}
          </Typography>
        ))}
        {actions.length > 0 && (
          <Box sx={{ display: 'flex', flexWrap: 'wrap', gap: 1, mt: 1.5 }}>
            {actions.map((action, index) => (
              <ActionButton key={index} action={action} />
            ))}
          </Box>
        )}
      </Box>
    </Box>
  )
}
