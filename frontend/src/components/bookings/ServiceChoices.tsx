import { Box, Checkbox, FormControlLabel, ListItemText } from '@mui/material'
import type { ServiceChoicesModel } from '@rentlark/app-core/bookings'
import type { ReactNode } from 'react'
import { ActionButton, FormField, Section } from '@/components'
import { QUANTITY_WIDTH } from './ItemRows'

export const ServiceChoices = ({
  services: { title, choices, loadAction },
}: {
  services: ServiceChoicesModel
}): ReactNode => (
  <Section title={title}>
    <Box sx={{ display: 'flex', flexDirection: 'column', gap: 2, mt: -1 }}>
      {choices.map(({ key, label, description, quantityField, toggleSelection }) => (
        <Box key={key} sx={{ display: 'flex', alignItems: 'center' }}>
          <FormControlLabel
            control={<Checkbox checked={quantityField !== null} onChange={toggleSelection} />}
            label={<ListItemText primary={label} secondary={description} />}
            disableTypography
            sx={{ flex: 1, minWidth: 0 }}
          />
          {quantityField && (
            <Box sx={{ width: QUANTITY_WIDTH }}>
              <FormField field={quantityField} />
            </Box>
          )}
        </Box>
      ))}
    </Box>
    {loadAction && <ActionButton action={loadAction} variant="text" />}
  </Section>
)
