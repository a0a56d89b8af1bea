import ErrorOutlineIcon from '@mui/icons-material/ErrorOutlineOutlined'
import { Box, ButtonBase } from '@mui/material'
import { useUnsentUploadCount, useUploadNotice } from '@rentlark/app-core/uploads'
import type { ReactNode } from 'react'
import { TOUCH_TARGET_SIZE } from '@/config/theme'
import { Icon } from '../Icon'
import { RouteAnchor } from '../RouteLink'

/** The header's link to Uploads, shown while entries are unsent. */
export const UploadIndicator = (): ReactNode => {
  const notice = useUploadNotice()
  const count = useUnsentUploadCount()
  return (
    notice && (
      <ButtonBase
        component={RouteAnchor}
        nativeButton={false}
        route={{ name: 'uploads' }}
        aria-label={notice.title}
        sx={{ minHeight: TOUCH_TARGET_SIZE, px: 0.5, borderRadius: 1 }}
      >
        <Box
          component="span"
          sx={{
            display: 'flex',
            alignItems: 'center',
            gap: 0.75,
            px: 1.25,
            py: 0.5,
            borderRadius: 2,
            typography: 'button',
            bgcolor: `tones.${notice.tone}.background`,
            color: `tones.${notice.tone}.text`,
          }}
        >
          {notice.tone === 'danger' ? <ErrorOutlineIcon fontSize="small" /> : <Icon name="upload" fontSize="small" />}
          {count}
        </Box>
      </ButtonBase>
    )
  )
}
