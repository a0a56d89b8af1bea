import { CssBaseline, ThemeProvider } from '@mui/material'
import { useLayoutEffect, useState, type ReactNode } from 'react'
import type { DataRouter } from 'react-router'
import { RouterProvider } from 'react-router/dom'
import { createRouter } from './config/router'
import { restoreRequestedPath } from './config/sign-in-redirects'
import { theme } from './config/theme'

/** Every page but Sign-in. Each session has its own router, because `GuestApp` changes the address between sessions. */
export const RoutedApp = ({ userId }: { userId: string | undefined }): ReactNode => {
  const [router, setRouter] = useState<DataRouter | null>(null)

  useLayoutEffect(() => {
    restoreRequestedPath(userId)
    const sessionRouter = createRouter()
    setRouter(sessionRouter)
    return () => sessionRouter.dispose()
  }, [userId])

  return (
    <ThemeProvider theme={theme} storageManager={null} noSsr>
      <CssBaseline enableColorScheme />
      {/* Filter controls take their value from the URL, and a transition would make them lag. */}
      {router && <RouterProvider router={router} useTransitions={false} />}
    </ThemeProvider>
  )
}
