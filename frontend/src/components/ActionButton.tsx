import { Box, Button, Typography, type ButtonProps } from '@mui/material'
import type { Action } from '@rentlark/app-core'
import { useId, type ReactNode } from 'react'
import { useActionControl } from '@/hooks/use-action-control'
import { Icon } from './Icon'

interface ActionButtonProps extends Pick<ButtonProps, 'variant' | 'fullWidth'> {
  action: Action
  /** Set where the caller shows why the action is disabled. */
  isReasonHidden?: boolean
}

export const ActionButton = ({
  action,
  variant = action.variant === 'primary' ? 'contained' : 'outlined',
  fullWidth,
  isReasonHidden,
}: ActionButtonProps): ReactNode => {
  const { isPending, disabledReason, controlProps } = useActionControl(action)
  const reasonId = useId()
  const defaultColor = variant === 'text' ? 'secondary' : 'primary'
  return (
    <Box
      sx={{
        display: 'inline-flex',
        flexDirection: 'column',
        gap: 0.5,
        width: fullWidth ? '100%' : 'fit-content',
        displayPrint: 'none',
      }}
    >
      <Button
        {...controlProps}
        variant={variant}
        color={action.variant === 'destructive' ? 'error' : defaultColor}
        startIcon={action.icon && <Icon name={action.icon} />}
        loading={isPending}
        aria-describedby={disabledReason ? reasonId : undefined}
      >
        {action.label}
      </Button>
      {disabledReason && (
        <Typography
          id={reasonId}
          variant="caption"
          color="textSecondary"
          sx={{ px: variant === 'text' ? 1 : 0 }}
          hidden={isReasonHidden}
          aria-label={isReasonHidden ? disabledReason : undefined}
        >
          {!isReasonHidden && disabledReason}
        </Typography>
      )}
    </Box>
  )
}
