import { Box, FormHelperText, Typography } from '@mui/material'
import { useField, useTranslation, type Field } from '@rentlark/app-core'
import { CHECKLIST_TONES } from '@rentlark/app-core/inspections'
import { CHECKLIST_RESULTS } from '@rentlark/domain'
import { useId, type ReactNode } from 'react'
import { TOUCH_TARGET_SIZE } from '@/config/theme'

const SEGMENT_STYLE = {
  position: 'relative',
  display: 'grid',
  placeItems: 'center',
  flexGrow: 1,
  minWidth: { xs: 52, sm: 76 },
  minHeight: TOUCH_TARGET_SIZE,
  px: 1,
  border: '2px solid transparent',
  borderRadius: 1,
  typography: 'button',
  color: 'text.secondary',
  '&:hover': { bgcolor: 'action.hover' },
  '&:has(:focus-visible)': { outline: '2px solid var(--mui-palette-secondary-main)', outlineOffset: 2 },
  '& input': { position: 'absolute', width: '100%', height: '100%', m: 0, opacity: 0, cursor: 'pointer' },
}

/** One row of a checklist, with a radio button for each result. */
export const ChecklistField = ({ field }: { field: Field }): ReactNode => {
  const { t } = useTranslation()
  const { label, value, errorMessage, setValue, ref } = useField(field)
  const errorId = useId()
  return (
    <Box
      role="radiogroup"
      aria-label={label}
      aria-describedby={errorMessage && errorId}
      sx={{
        display: 'flex',
        flexWrap: 'wrap',
        alignItems: 'center',
        gap: 1,
        px: 2,
        py: 1,
        borderTop: 1,
        borderColor: 'divider',
      }}
    >
      <Box sx={{ flex: '999 1 90px', maxWidth: '100%' }}>
        <Typography>{label}</Typography>
        {field.hint && (
          <Typography component="p" variant="caption" color="textSecondary">
            {field.hint}
          </Typography>
        )}
        {errorMessage && (
          <FormHelperText id={errorId} error sx={{ m: 0 }}>
            {errorMessage}
          </FormHelperText>
        )}
      </Box>
      <Box sx={{ display: 'flex', flexGrow: 1, borderRadius: 1, bgcolor: 'background.variant' }}>
        {CHECKLIST_RESULTS.map((result, index) => (
          <Box
            key={result}
            component="label"
            sx={{
              ...SEGMENT_STYLE,
              '&:has(:checked)': {
                borderColor: 'currentColor',
                bgcolor: `tones.${CHECKLIST_TONES[result]}.background`,
                color: `tones.${CHECKLIST_TONES[result]}.text`,
              },
            }}
          >
            <input
              ref={index === 0 ? ref : undefined}
              type="radio"
              name={field.name}
              checked={value === result}
              onChange={() => setValue(result)}
            />
            {t(`inspections.results.${result}`)}
          </Box>
        ))}
      </Box>
    </Box>
  )
}
