import TuneIcon from '@mui/icons-material/Tune'
import { Box, Button, Drawer, Paper, Stack, Typography } from '@mui/material'
import { useTranslation, type FilterModel } from '@rentlark/app-core'
import { useState, type ReactNode } from 'react'
import { useIsNarrow } from '@/hooks/use-is-narrow'
import { FilterControl } from './FilterControl'
import { ListSearchInput } from './SearchInput'

// In a narrower window, the drawer and a filter column would leave too little width for a table.
const MIN_COLUMN_WINDOW_WIDTH = 1360

interface FilterLayoutProps {
  model: FilterModel
  /** Shown before the filters. */
  extraControls?: ReactNode
  children: ReactNode
}

/** A search box above `children`, with the filters in a column on a wide page and in a sheet on a narrow one. */
export const FilterLayout = ({ model, extraControls, children }: FilterLayoutProps): ReactNode => {
  const { t } = useTranslation()
  const isNarrow = useIsNarrow(MIN_COLUMN_WINDOW_WIDTH)
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const hasControls = model.filters.length > 0 || Boolean(extraControls)
  const activeCount = model.filters.filter(({ value }) => value).length
  const title = t('common.filters')

  const controls = (
    <Stack sx={{ gap: 2, p: 2, overflowY: 'auto', '& > label + label': { mt: -2 } }}>
      {extraControls}
      {model.filters.map((filter) => (
        <FilterControl key={filter.name} filter={filter} />
      ))}
      {activeCount > 0 && (
        <Button color="secondary" onClick={model.clearFilters}>
          {t('web.resetFilters')}
        </Button>
      )}
    </Stack>
  )

  return (
    <Box sx={{ display: 'flex', alignItems: 'flex-start', gap: 2 }}>
      {hasControls && !isNarrow && (
        <Paper component="section" variant="outlined" aria-label={title} sx={{ flexShrink: 0, width: 224 }}>
          {controls}
        </Paper>
      )}
      <Stack sx={{ flex: 1, gap: 2, minWidth: 0 }}>
        <Box sx={{ display: 'flex', gap: 1 }}>
          <ListSearchInput model={model} />
          {hasControls && isNarrow && (
            <Button
              variant="outlined"
              color={activeCount > 0 ? 'secondary' : 'primary'}
              startIcon={<TuneIcon />}
              aria-haspopup="dialog"
              onClick={() => setIsSheetOpen(true)}
              sx={{ flexShrink: 0 }}
            >
              {activeCount > 0 ? t('common.annotatedText', { text: title, note: activeCount }) : title}
            </Button>
          )}
        </Box>
        {children}
      </Stack>
      <Drawer
        anchor="bottom"
        open={isNarrow && isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        slotProps={{
          paper: {
            'aria-label': title,
            sx: { maxWidth: 520, maxHeight: '85dvh', mx: 'auto', borderRadius: '16px 16px 0 0' },
          },
        }}
      >
        <Box
          sx={{
            display: 'flex',
            justifyContent: 'space-between',
            alignItems: 'center',
            px: 2,
            py: 1.5,
            borderBottom: 1,
            borderColor: 'divider',
          }}
        >
          <Typography component="h2" variant="h6">
            {title}
          </Typography>
          <Button variant="contained" onClick={() => setIsSheetOpen(false)}>
            {t('common.done')}
          </Button>
        </Box>
        {controls}
      </Drawer>
    </Box>
  )
}
