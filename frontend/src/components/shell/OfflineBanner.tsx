import CloudOffIcon from '@mui/icons-material/CloudOffOutlined'
import { Box } from '@mui/material'
import { useIsOffline, useTranslation } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { HEADER_HEIGHT } from '@/config/theme'

export const OfflineBanner = (): ReactNode => {
  const { t } = useTranslation()
  const isOffline = useIsOffline()
  // A live region announces changes only if it exists before them.
  return (
    <Box aria-live="polite" sx={{ position: 'sticky', top: HEADER_HEIGHT, zIndex: 'fab', displayPrint: 'none' }}>
      {isOffline && (
        <Box
          sx={{
            display: 'flex',
            alignItems: 'center',
            gap: 1,
            px: { xs: 2, sm: 3 },
            py: 1,
            typography: 'body2',
            bgcolor: 'tones.warning.background',
            color: 'tones.warning.text',
          }}
        >
          <CloudOffIcon fontSize="small" />
          <strong>{t('common.offline.title')}</strong>
          <span>{t('common.offline.message')}</span>
        </Box>
      )}
    </Box>
  )
}
