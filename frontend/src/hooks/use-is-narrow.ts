import { useMediaQuery, type Breakpoint } from '@mui/material'

/** Whether the window is narrower than `breakpoint`, which is a name or a width in pixels. */
export const useIsNarrow = (breakpoint: Breakpoint | number = 'sm'): boolean =>
  useMediaQuery((theme) => theme.breakpoints.down(breakpoint), { noSsr: true })
