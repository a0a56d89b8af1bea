import { Box, Paper, Stack, Typography } from '@mui/material'
import type { Action } from '@rentlark/app-core'
import { useId, type ReactNode } from 'react'
import { ActionBar } from './ActionBar'

interface SectionProps {
  title?: string
  description?: string
  actions?: Action[]
  /** Removes the padding around `children`, for rows that span the panel. */
  isFlush?: boolean
  children?: ReactNode
}

/** A panel with a column of `children`. With a `title`, it is a named region. */
export const Section = ({ title, description, actions = [], isFlush, children }: SectionProps): ReactNode => {
  const titleId = useId()
  return (
    <Paper
      component="section"
      variant="outlined"
      aria-labelledby={title && titleId}
      // Takes the focus when the focused control inside it is removed.
      tabIndex={title ? -1 : undefined}
      sx={{ minWidth: 0, overflow: 'clip', outline: 0 }}
    >
      {title && (
        <Box sx={{ px: 2, pt: 0.75, pb: description ? 1.5 : 0.75 }}>
          <Box sx={{ display: 'flex', flexWrap: 'wrap', justifyContent: 'space-between', mx: -1 }}>
            <Typography id={titleId} variant="h2" sx={{ minWidth: 0, px: 1, py: 1.375 }}>
              {title}
            </Typography>
            <ActionBar actions={actions} variant="text" />
          </Box>
          {description && (
            <Typography variant="body2" color="textSecondary" sx={{ whiteSpace: 'pre-line' }}>
              {description}
            </Typography>
          )}
        </Box>
      )}
      <Stack sx={isFlush ? undefined : { gap: 2, p: 2, pt: title ? 0.5 : 2 }}>{children}</Stack>
    </Paper>
  )
}
