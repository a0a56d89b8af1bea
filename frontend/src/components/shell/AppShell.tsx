import { Box, Button, LinearProgress } from '@mui/material'
import { BusinessContext, useBusinessScope, useTranslation } from '@rentlark/app-core'
import { useEffect, useState, type ReactNode } from 'react'
import { Outlet, useLocation, useParams } from 'react-router'
import { PageLevelContext } from '@/context/page-level-context'
import { useIsNarrow } from '@/hooks/use-is-narrow'
import { useMainFocus } from '@/hooks/use-main-focus'
import { useCurrentBusinessId } from '@/hooks/use-route-path'
import { useServiceWorker } from '@/hooks/use-service-worker'
import { useUnsavedChangesPrompt } from '@/hooks/use-unsaved-changes'
import { QueryView } from '../QueryView'
import { DialogHost } from './DialogHost'
import { Header } from './Header'
import { NavigationDrawer } from './NavigationDrawer'
import { OfflineBanner } from './OfflineBanner'

/** The frame of every signed-in page. */
export const AppShell = (): ReactNode => {
  const { t } = useTranslation()
  const { pathname } = useLocation()
  const isBusinessPage = useParams().businessId !== undefined
  const scope = useBusinessScope(useCurrentBusinessId())
  const isDrawerPermanent = !useIsNarrow('lg')
  const [isDrawerOpen, setIsDrawerOpen] = useState(false)
  const mainRef = useMainFocus()
  useUnsavedChangesPrompt()
  const isUpdating = useServiceWorker()

  // A toast is often first needed when the network has just failed.
  useEffect(() => void import('./toasts').catch(() => undefined), [])

  // The key keeps one record's state from carrying over to the next.
  const page = isUpdating ? <LinearProgress aria-label={t('common.loading')} /> : <Outlet key={pathname} />

  return (
    <BusinessContext value={scope.data ?? null}>
      <Button
        variant="contained"
        color="secondary"
        href="#main"
        onClick={(event) => {
          event.preventDefault()
          mainRef.current?.focus()
        }}
        sx={{ position: 'fixed', top: -100, left: 8, zIndex: 'tooltip', '&:focus': { top: 6 } }}
      >
        {t('web.skipToContent')}
      </Button>
      <Header onOpenMenu={isDrawerPermanent ? undefined : () => setIsDrawerOpen(true)} />
      <Box sx={{ display: 'flex' }}>
        <NavigationDrawer
          isPermanent={isDrawerPermanent}
          isOpen={isDrawerOpen}
          onClose={() => setIsDrawerOpen(false)}
        />
        <Box component="main" id="main" ref={mainRef} tabIndex={-1} sx={{ flex: 1, minWidth: 0, outline: 0 }}>
          <OfflineBanner />
          <Box sx={{ px: { xs: 2, sm: 3 }, pt: { xs: 2, sm: 3 }, pb: 8 }}>
            <PageLevelContext value>
              {isBusinessPage ? <QueryView query={scope}>{() => page}</QueryView> : page}
            </PageLevelContext>
          </Box>
        </Box>
      </Box>
      <DialogHost />
    </BusinessContext>
  )
}
