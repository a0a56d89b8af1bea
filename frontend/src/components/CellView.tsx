import { Box, Typography } from '@mui/material'
import type { Cell } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { MediaImage } from './MediaImage'
import { RouteLink } from './RouteLink'
import { StatusChips } from './StatusChip'

/** The content of a table cell, or the value of a detail row. */
export const CellView = ({ cell: { text, secondaryText, route, badges, imageKey } }: { cell: Cell }): ReactNode => (
  <Box sx={{ display: 'flex', alignItems: 'center', gap: 1.5, minWidth: 0, typography: 'body2' }}>
    {imageKey !== undefined && <MediaImage imageKey={imageKey} width={40} />}
    <Box sx={{ minWidth: 0, whiteSpace: 'pre-line' }}>
      {text && (
        <div className="text">
          {route ? (
            <RouteLink route={route} sx={{ fontWeight: 600 }}>
              {text}
            </RouteLink>
          ) : (
            text
          )}
        </div>
      )}
      <StatusChips badges={badges} />
      {secondaryText && (
        <Typography component="div" variant="caption" color="textSecondary">
          {secondaryText}
        </Typography>
      )}
      {!text && !secondaryText && !badges?.length && <Box sx={{ color: 'text.secondary' }}>–</Box>}
    </Box>
  </Box>
)
