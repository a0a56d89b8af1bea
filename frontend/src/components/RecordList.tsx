import ChevronRightIcon from '@mui/icons-material/ChevronRight'
import { Box, Typography } from '@mui/material'
import { arePropsDeeplyEqual, type Action, type RelatedRecord } from '@rentlark/app-core'
import { memo, type ReactNode } from 'react'
import { ActionBar } from './ActionBar'
import { ActionMenu } from './ActionMenu'
import { MediaImage } from './MediaImage'
import { RouteLink } from './RouteLink'
import { StatusChips } from './StatusChip'

type ListedRecord = RelatedRecord & { menuActions?: Action[] }

// The title's link covers the row, and the row's buttons lie above it.
const ROW_LINK_STYLE = { '&::after': { content: '""', position: 'absolute', inset: 0 } }

// A wide row has its badges and its amount at the end; a narrow row has the badges below the text.
const SUMMARY_STYLE = {
  display: 'grid',
  gridTemplate: '"title trailing" "lines lines" "badges badges" / minmax(0, 1fr) auto',
  '@container (width < 600px)': {
    '.longAmounts &': { gridTemplateAreas: '"title title" "lines lines" "badges trailing"', alignItems: 'baseline' },
  },
  '& .title, & .trailing': { fontSize: '0.9375rem', fontWeight: 600 },
  '& .trailing': { pl: 1.5, textAlign: 'end', whiteSpace: 'nowrap', fontVariantNumeric: 'tabular-nums' },
  '& .badges': { mt: 0.75 },
  '@container (min-width: 600px)': {
    gridTemplate: '"title badges trailing" "lines badges trailing" / minmax(0, 1fr) fit-content(45%) auto',
    alignItems: 'center',
    '& .trailing': { minWidth: 96 },
    '& .badges': { mt: 0, pl: 1.5, '& > span': { justifyContent: 'flex-end' } },
  },
}

const MAX_SHORT_AMOUNT_LENGTH = 12

/** Such an amount would leave the title of a narrow row too little width, so it goes below the text. */
const hasLongAmount = ({ trailingText }: ListedRecord): boolean => (trailingText?.length ?? 0) > MAX_SHORT_AMOUNT_LENGTH

const Row = ({ record }: { record: ListedRecord }): ReactNode => {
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
        <Box sx={{ ...SUMMARY_STYLE, flex: `1 1 ${trailingText && actions.length > 1 ? 400 : 170}px`, minWidth: 0 }}>
          <Box className="title" sx={{ gridArea: 'title' }}>
            {route ? (
              <RouteLink route={route} color="inherit" underline="none" sx={ROW_LINK_STYLE}>
                {title}
              </RouteLink>
            ) : (
              title
            )}
          </Box>
          {trailingText && (
            <Box className="trailing" sx={{ gridArea: 'trailing' }}>
              {trailingText}
            </Box>
          )}
          <Box sx={{ gridArea: 'lines' }}>
            {lines.map((line, index) => (
              <Typography key={index} variant="body2" color="textSecondary">
                {line}
              </Typography>
            ))}
          </Box>
          {badges.length > 0 && (
            <Box className="badges" sx={{ gridArea: 'badges' }}>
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

const RecordRow = memo(Row, arePropsDeeplyEqual)

/** One row per record, for a flush `Section`. */
export const RecordList = ({ records }: { records: ListedRecord[] }): ReactNode => (
  <Box
    component="ul"
    className={records.some(hasLongAmount) ? 'longAmounts' : undefined}
    sx={{ m: 0, p: 0, listStyle: 'none', containerType: 'inline-size' }}
  >
    {records.map((record) => (
      <RecordRow key={record.key} record={record} />
    ))}
  </Box>
)
