import { CssBaseline, ThemeProvider } from '@mui/material'
import { AppProvider, type Runtime } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { RouterProvider } from 'react-router/dom'
import { SplashScreen } from './components/shell/SplashScreen'
import { router } from './config/router'
import { theme } from './config/theme'

export const App = ({ runtime }: { runtime: Runtime }): ReactNode => (
  <ThemeProvider theme={theme} storageManager={null} noSsr>
    <CssBaseline enableColorScheme />
    <AppProvider runtime={runtime} fallback={<SplashScreen />}>
      {/* Filter controls take their value from the URL, and a transition would make them lag. */}
      <RouterProvider router={router} useTransitions={false} />
    </AppProvider>
  </ThemeProvider>
)
