import { Box, Button, Typography } from '@mui/material'
import { useIsOffline, useTranslation } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { useRouteError } from 'react-router'
import { useDocumentTitle } from '@/hooks/use-document-title'
import { Logo } from '../Logo'

// The messages of Chromium and Firefox, of Safari, and of Vite's style sheet loader.
const CHUNK_ERROR_PATTERN = /dynamically imported module|importing a module script|unable to preload/i

/** Replaces a page that threw, or whose code did not load because a release removed it or the network failed. */
export const ErrorPage = (): ReactNode => {
  const { t } = useTranslation()
  const error = useRouteError()
  const chunkErrorCause = useIsOffline() ? 'offline' : 'outdated'
  const cause = error instanceof Error && CHUNK_ERROR_PATTERN.test(error.message) ? chunkErrorCause : 'unexpected'
  useDocumentTitle(t('web.error.title'))

  return (
    <Box role="alert" sx={{ display: 'grid', justifyItems: 'center', gap: 2, px: 2, py: 10, textAlign: 'center' }}>
      <Logo size={56} />
      <Typography variant="h1">{t('web.error.title')}</Typography>
      <Typography color="textSecondary">{t(`web.error.${cause}`)}</Typography>
      <Button variant="contained" onClick={() => location.reload()}>
        {t('web.error.reload')}
      </Button>
    </Box>
  )
}
