import { Box, IconButton, Typography } from '@mui/material'
import { areItemRowsEqual, type ItemRowModel, type ItemRowsModel } from '@rentlark/app-core/bookings'
import { memo, type ReactNode } from 'react'
import { FormField, Icon } from '@/components'
import { InlineActions } from './InlineActions'

export const QUANTITY_WIDTH = 88
const PRICE_WIDTH = 168
const FIELD_HEIGHT = 56

const Row = ({ row }: { row: ItemRowModel }): ReactNode => {
  const { itemField, name, availability, quantityField, priceField, removal } = row
  const needsOwnLine = Boolean(priceField ?? (itemField && removal))
  return (
    <Box
      {...(!itemField && { role: 'group', 'aria-label': name })}
      sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: 1, rowGap: 2 }}
    >
      <Box
        sx={{ flex: `1 1 ${needsOwnLine ? 260 : 120}px`, minWidth: 0, minHeight: FIELD_HEIGHT, alignContent: 'center' }}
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
      <Box sx={{ width: QUANTITY_WIDTH }}>
        <FormField field={quantityField} />
      </Box>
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

export const ItemRows = ({ items: { rows, addAction } }: { items: ItemRowsModel }): ReactNode => (
  <>
    {rows.map((row) => (
      <ItemRow key={row.key} row={row} />
    ))}
    <InlineActions actions={[addAction]} />
  </>
)
