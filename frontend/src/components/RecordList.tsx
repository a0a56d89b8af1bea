import ChevronRightIcon from '@mui/icons-material/ChevronRight'
import { Box, Typography } from '@mui/material'
import type { Action, RelatedRecord } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { ActionBar } from './ActionBar'
import { ActionMenu } from './ActionMenu'
import { MediaImage } from './MediaImage'
import { RouteLink } from './RouteLink'
import { StatusChips } from './StatusChip'

type ListedRecord = RelatedRecord & { menuActions?: Action[] }

// The title's link covers the row, and the row's buttons lie above it.
const ROW_LINK_STYLE = { '&::after': { content: '""', position: 'absolute', inset: 0 } }

const RecordRow = ({ record }: { record: ListedRecord }): ReactNode => {
  const { title, lines = [], trailingText, badges = [], imageKey, route, actions = [], menuActions = [] } = record
  return (
    <Box
      component="li"
      sx={{
        position: 'relative',
        display: 'flex',
        alignItems: 'center',
        gap: 1.5,
        minHeight: 56,
        px: 2,
        py: 1.5,
        '& + &': { borderTop: 1, borderColor: 'divider' },
        '&:has(a:hover)': { bgcolor: 'action.hover' },
        '&:has(a:active)': { bgcolor: 'action.selected' },
      }}
    >
      {imageKey !== undefined && <MediaImage imageKey={imageKey} width={48} />}
      <Box
        sx={{ display: 'flex', flex: 1, flexWrap: 'wrap', alignItems: 'center', columnGap: 2, rowGap: 1, minWidth: 0 }}
      >
        <Box sx={{ flex: '1 1 170px', minWidth: 0 }}>
          <Box
            sx={{ display: 'flex', justifyContent: 'space-between', gap: 1.5, fontSize: '0.9375rem', fontWeight: 600 }}
          >
            <Box sx={{ minWidth: 0 }}>
              {route ? (
                <RouteLink route={route} color="inherit" underline="none" sx={ROW_LINK_STYLE}>
                  {title}
                </RouteLink>
              ) : (
                title
              )}
            </Box>
            {trailingText && (
              <Box sx={{ whiteSpace: 'nowrap', fontVariantNumeric: 'tabular-nums' }}>{trailingText}</Box>
            )}
          </Box>
          {lines.map((line, index) => (
            <Typography key={index} variant="body2" color="textSecondary">
              {line}
            </Typography>
          ))}
          {badges.length > 0 && (
            <Box sx={{ mt: 0.75 }}>
              <StatusChips badges={badges} />
            </Box>
          )}
        </Box>
        <ActionBar actions={actions} variant="outlined" />
      </Box>
      <Box sx={{ display: 'flex', mx: -1, '&:empty': { display: 'none' } }}>
        <ActionMenu actions={menuActions} recordName={title} />
        {route && actions.length + menuActions.length === 0 && <ChevronRightIcon fontSize="small" color="action" />}
      </Box>
    </Box>
  )
}

/** One row per record, for a flush `Section`. */
export const RecordList = ({ records }: { records: ListedRecord[] }): ReactNode => (
  <Box component="ul" sx={{ m: 0, p: 0, listStyle: 'none' }}>
    {records.map((record) => (
      <RecordRow key={record.key} record={record} />
    ))}
  </Box>
)
