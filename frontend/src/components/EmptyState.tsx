import { Avatar, Box, Stack, Typography } from '@mui/material'
import type { Action, IconName } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { ActionButton } from './ActionButton'
import { Icon } from './Icon'

interface EmptyStateProps {
  icon: IconName
  hint: string
  action?: Action | null
  secondaryAction?: Action
}

export const EmptyState = ({ icon, hint, action, secondaryAction }: EmptyStateProps): ReactNode => (
  <Stack sx={{ alignItems: 'center', gap: 2, px: 2, py: { xs: 5, sm: 7 }, textAlign: 'center' }}>
    <Avatar sx={{ width: 56, height: 56, bgcolor: 'background.variant', color: 'text.secondary' }}>
      <Icon name={icon} />
    </Avatar>
    <Typography color="textSecondary" sx={{ maxWidth: 520, textWrap: 'balance' }}>
      {hint}
    </Typography>
    {action && (
      <Box sx={{ display: 'flex', flexWrap: 'wrap', justifyContent: 'center', gap: 1 }}>
        <ActionButton action={action} />
        {secondaryAction && <ActionButton action={secondaryAction} />}
      </Box>
    )}
  </Stack>
)
