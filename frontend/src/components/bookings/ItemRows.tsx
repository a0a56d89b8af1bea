import { Box, IconButton, Typography } from '@mui/material'
import { areItemRowsEqual, type ItemRowModel, type ItemRowsModel } from '@rentlark/app-core/bookings'
import { memo, type ReactNode } from 'react'
import { FormField, Icon } from '@/components'
import { SearchInput } from '../list/SearchInput'
import { InlineActions } from './InlineActions'
import { ItemChooser } from './ItemChooser'

export const QUANTITY_WIDTH = 88
const PRICE_WIDTH = 168
const FIELD_HEIGHT = 56

const Row = ({ row }: { row: ItemRowModel }): ReactNode => {
  const { itemField, name, availability, quantityField, priceField, removal } = row
  return (
    <Box
      {...(!itemField && { role: 'group', 'aria-label': name })}
      sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: 1, rowGap: 2 }}
    >
      <Box
        sx={{ flex: `1 1 ${priceField ? 260 : 120}px`, minWidth: 0, minHeight: FIELD_HEIGHT, alignContent: 'center' }}
      >
        {itemField ? <FormField field={itemField} /> : <Typography sx={{ fontWeight: 500 }}>{name}</Typography>}
        {availability && (
          <Typography
            component="p"
            variant="caption"
            sx={{
              ...(itemField && { mx: 1.75, mt: 0.375 }),
              ...(availability.isShort ? { color: 'tones.danger.text', fontWeight: 600 } : { color: 'text.secondary' }),
            }}
          >
            {availability.text}
          </Typography>
        )}
      </Box>
      {quantityField && (
        <Box sx={{ width: QUANTITY_WIDTH }}>
          <FormField field={quantityField} />
        </Box>
      )}
      {priceField && (
        <Box sx={{ flex: '1 1 120px', maxWidth: PRICE_WIDTH }}>
          <FormField field={priceField} />
        </Box>
      )}
      {removal && (
        <IconButton aria-label={removal.label} sx={{ mt: 0.75 }} onClick={removal.removeRow}>
          <Icon name="delete" />
        </IconButton>
      )}
    </Box>
  )
}

const ItemRow = memo(Row, areItemRowsEqual)

export const ItemRows = ({
  items: { rows, search, showMoreAction, selection },
}: {
  items: ItemRowsModel
}): ReactNode => (
  <>
    {search && (
      // Enter in this input must not submit the booking form.
      <Box role="search" onKeyDown={(event) => event.key === 'Enter' && event.preventDefault()}>
        <SearchInput value={search.text} onChange={search.setText} />
      </Box>
    )}
    {rows.map((row) => (
      <ItemRow key={row.key} row={row} />
    ))}
    {search && (
      <Typography aria-live="polite" variant="caption" color="textSecondary">
        {search.resultText}
      </Typography>
    )}
    <InlineActions actions={[showMoreAction]} />
    {selection && <ItemChooser selection={selection} />}
  </>
)
