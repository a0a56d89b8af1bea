import { Box, Button } from '@mui/material'
import { useLanguageChoice } from '@rentlark/app-core/auth'
import type { ReactNode } from 'react'

export const LanguageButtons = (): ReactNode => {
  const choice = useLanguageChoice()
  return (
    <Box role="group" aria-label={choice.label} sx={{ display: 'flex', justifyContent: 'center', gap: 1, mt: 2 }}>
      {choice.options.map(({ value, label }) => (
        <Button
          key={value}
          lang={value}
          aria-pressed={value === choice.value}
          onClick={() => choice.setValue(value)}
          sx={{ '&[aria-pressed=false]': { color: 'text.secondary', fontWeight: 400 } }}
        >
          {label}
        </Button>
      ))}
    </Box>
  )
}
