import {
  Box,
  Button,
  Checkbox,
  Dialog,
  DialogActions,
  DialogContent,
  DialogTitle,
  FormControlLabel,
  ListItemText,
} from '@mui/material'
import { createRevealAction, useTranslation } from '@rentlark/app-core'
import { useItemChoices, type ItemSelection } from '@rentlark/app-core/bookings'
import { useState, type ReactNode } from 'react'
import { EmptyState, QueryView, ShowMoreButton } from '@/components'
import { SearchInput } from '../list/SearchInput'
import { InlineActions } from './InlineActions'

const ChoiceList = ({ selection }: { selection: ItemSelection }): ReactNode => {
  const { t } = useTranslation()
  const { searchText, setSearchText, query } = useItemChoices(selection)
  return (
    <>
      <Box sx={{ px: 3, pb: 2 }}>
        <SearchInput value={searchText} onChange={setSearchText} />
      </Box>
      <DialogContent dividers sx={{ display: 'grid', alignContent: 'start', py: 1 }}>
        <QueryView query={query}>
          {(options) =>
            options.length === 0 ? (
              <EmptyState icon="search" hint={t('common.noOptions')} />
            ) : (
              options.map(({ value, label, description }) => (
                <FormControlLabel
                  key={value}
                  control={
                    <Checkbox
                      checked={selection.itemIds.includes(value)}
                      onChange={() => selection.toggleItem(value)}
                    />
                  }
                  label={<ListItemText primary={label} secondary={description} />}
                  disableTypography
                />
              ))
            )
          }
        </QueryView>
        <ShowMoreButton query={query} />
      </DialogContent>
    </>
  )
}

/** The button that opens the catalogue, in which any number of items are ticked. */
export const ItemChooser = ({ selection }: { selection: ItemSelection }): ReactNode => {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const closeDialog = (): void => setIsOpen(false)
  return (
    <>
      <InlineActions actions={[createRevealAction(selection.title, () => setIsOpen(true))]} />
      {isOpen && (
        <Dialog open slotProps={{ paper: { sx: { width: '100%', height: '100%', m: 2 } } }} onClose={closeDialog}>
          <DialogTitle>{selection.title}</DialogTitle>
          <ChoiceList selection={selection} />
          <DialogActions sx={{ px: 3, py: 2 }}>
            <Button variant="contained" onClick={closeDialog}>
              {t('common.done')}
            </Button>
          </DialogActions>
        </Dialog>
      )}
    </>
  )
}
