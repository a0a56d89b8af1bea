import { Box, IconButton, Tooltip, Typography } from '@mui/material'
import { useAction, useCopyAction, useTranslation } from '@rentlark/app-core'
import { useId, type ReactNode } from 'react'
import { Icon } from '../Icon'

/** A value to paste into another program. */
export const CopyField = ({ label, value }: { label: string; value: string }): ReactNode => {
  const { t } = useTranslation()
  const createCopyAction = useCopyAction()
  const labelId = useId()
  const copyLabel = t('common.copy')
  const { run } = useAction(createCopyAction(copyLabel, value))
  return (
    <div role="group" aria-labelledby={labelId}>
      <Typography id={labelId} variant="body2" color="textSecondary" sx={{ mb: 0.5 }}>
        {label}
      </Typography>
      <Box
        sx={{
          display: 'flex',
          alignItems: 'center',
          gap: 1,
          pl: 1.5,
          pr: 0.5,
          borderRadius: 1,
          bgcolor: 'background.variant',
        }}
      >
        <Box
          component="code"
          sx={{ flex: 1, py: 1.5, fontSize: '0.8125rem', wordBreak: 'break-all', userSelect: 'all' }}
        >
          {value}
        </Box>
        <Tooltip title={copyLabel}>
          <IconButton onClick={run}>
            <Icon name="copy" fontSize="small" />
          </IconButton>
        </Tooltip>
      </Box>
    </div>
  )
}
