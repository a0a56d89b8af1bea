import { Box } from '@mui/material'
import type { ReactNode } from 'react'
import { Logo } from '../Logo'

export const SplashScreen = (): ReactNode => (
  <Box aria-busy sx={{ display: 'grid', placeItems: 'center', height: '100dvh' }}>
    <Logo size={72} />
  </Box>
)
