import { Box } from '@mui/material'
import { compact, type Action } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { ActionButton } from '@/components'

/** Text buttons between the fields of a form, aligned with them. */
export const InlineActions = ({ actions }: { actions: (Action | null)[] }): ReactNode =>
  actions.some(Boolean) && (
    <Box sx={{ display: 'flex', flexWrap: 'wrap', columnGap: 1, m: -1 }}>
      {compact(actions).map((action) => (
        <ActionButton key={action.label} action={action} variant="text" />
      ))}
    </Box>
  )
