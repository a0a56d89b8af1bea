import { Box, Typography } from '@mui/material'
import type { RecordSummary } from '@rentlark/app-core'
import type { SearchGroupModel } from '@rentlark/app-core/search'
import type { HTMLAttributes, ReactNode } from 'react'
import { TOUCH_TARGET_SIZE } from '@/config/theme'
import { Icon } from '../Icon'
import { StatusChips } from '../StatusChip'

export interface SearchEntry extends RecordSummary {
  groupName: SearchGroupModel['name']
  isViewAll?: boolean
}

export const listSearchEntries = ({ name: groupName, records, viewAll }: SearchGroupModel): SearchEntry[] => [
  ...records.map((record) => ({ ...record, groupName })),
  ...(viewAll ? [{ key: groupName, title: viewAll.label, route: viewAll.route, groupName, isViewAll: true }] : []),
]

export const SearchOption = ({
  entry,
  ...optionProps
}: { entry: SearchEntry } & HTMLAttributes<HTMLLIElement>): ReactNode => (
  <Box
    component="li"
    {...optionProps}
    sx={{
      display: 'flex',
      alignItems: 'center',
      gap: 1.5,
      minHeight: TOUCH_TARGET_SIZE,
      px: 1,
      py: 0.75,
      borderRadius: 1,
      cursor: 'pointer',
      typography: 'body2',
      '&.Mui-focused': {
        bgcolor: 'background.variant',
        outline: '1px solid var(--mui-palette-secondary-main)',
        outlineOffset: -1,
      },
    }}
  >
    <Box sx={{ display: 'flex', flexShrink: 0, justifyContent: 'center', width: 24, color: 'text.secondary' }}>
      {!entry.isViewAll && <Icon name={entry.groupName} fontSize="small" />}
    </Box>
    <Box sx={{ flex: 1, minWidth: 0, overflowWrap: 'anywhere' }}>
      <Box sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'center', columnGap: 1 }}>
        <Box sx={{ minWidth: 0, fontWeight: 600, color: entry.isViewAll ? 'secondary.main' : undefined }}>
          {entry.title}
        </Box>
        <StatusChips badges={entry.badges} />
        <Box sx={{ ml: 'auto', fontVariantNumeric: 'tabular-nums' }}>{entry.trailingText}</Box>
      </Box>
      <Typography
        component="div"
        variant="caption"
        color="textSecondary"
        sx={{ display: 'flex', flexWrap: 'wrap', columnGap: 1.5 }}
      >
        {entry.lines?.map((line, index) => (
          <span key={index}>{line}</span>
        ))}
      </Typography>
    </Box>
  </Box>
)
