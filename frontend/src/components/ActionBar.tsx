import { Box, Typography, type ButtonProps } from '@mui/material'
import { useDisabledReasons, type Action } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { ActionButton } from './ActionButton'

interface ActionBarProps extends Pick<ButtonProps, 'variant'> {
  actions: Action[]
  /** Makes the buttons fill their rows on a narrow page. */
  isStretched?: boolean
}

/** A row of buttons that wraps. A reason that disables several of them is shown once. */
export const ActionBar = ({ actions, variant, isStretched }: ActionBarProps): ReactNode => {
  const reasons = useDisabledReasons(actions)
  if (actions.length === 0) {
    return null
  }

  return (
    <Box sx={{ displayPrint: 'none' }}>
      <Box
        sx={{ display: 'flex', flexWrap: 'wrap', gap: 1, '& > *': { flexGrow: { xs: isStretched ? 1 : 0, sm: 0 } } }}
      >
        {actions.map((action) => (
          <ActionButton key={action.label} action={action} variant={variant} isReasonHidden />
        ))}
      </Box>
      {reasons.map((reason) => (
        <Typography key={reason} component="p" variant="caption" color="textSecondary" sx={{ mt: 0.5, maxWidth: 420 }}>
          {reason}
        </Typography>
      ))}
    </Box>
  )
}
