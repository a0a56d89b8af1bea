import { Box, Typography } from '@mui/material'
import type { SelectionPrompt } from '@rentlark/app-core/availability'
import type { ReactNode } from 'react'
import { ActionBar } from '../ActionBar'

/** Shows `hint` until days are selected. */
export const SelectionBar = ({ prompt, hint }: { prompt: SelectionPrompt | null; hint?: string }): ReactNode => (
  <Box sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: 1 }}>
    <div aria-live="polite">
      {prompt && (
        <Typography component="p" variant="h3">
          {prompt.title}
        </Typography>
      )}
      <Typography component="p" variant="caption" color="textSecondary">
        {prompt?.hint ?? hint}
      </Typography>
    </div>
    <ActionBar actions={prompt?.actions ?? []} />
  </Box>
)
