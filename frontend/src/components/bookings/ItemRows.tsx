import { Box, IconButton } from '@mui/material'
import type { ItemRowsModel } from '@rentlark/app-core/bookings'
import type { ReactNode } from 'react'
import { ActionButton, FormField, Icon } from '@/components'

export const QUANTITY_WIDTH = 88

export const ItemRows = ({ items: { rows, addAction } }: { items: ItemRowsModel }): ReactNode => (
  <>
    {rows.map(({ key, itemField, quantityField, removal }) => (
      <Box key={key} sx={{ display: 'flex', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: 1, rowGap: 2 }}>
        <Box sx={{ flex: removal ? '1 1 260px' : '1 1 160px', minWidth: 0 }}>
          <FormField field={itemField} />
        </Box>
        <Box sx={{ width: QUANTITY_WIDTH }}>
          <FormField field={quantityField} />
        </Box>
        {removal && (
          <IconButton aria-label={removal.label} onClick={removal.removeRow}>
            <Icon name="delete" />
          </IconButton>
        )}
      </Box>
    ))}
    <Box sx={{ m: -1 }}>
      <ActionButton action={addAction} variant="text" />
    </Box>
  </>
)
