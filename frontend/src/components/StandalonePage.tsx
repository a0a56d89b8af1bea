import { Box, Typography } from '@mui/material'
import { PALETTES, useTranslation } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { useDocumentTitle } from '@/hooks/use-document-title'
import { Logo } from './Logo'

interface StandalonePageProps {
  title: string
  subtitle?: string
  /** Shown below the panel. */
  footer?: ReactNode
  children?: ReactNode
}

/** A page with neither header nor drawer, for visitors who may be signed out. */
export const StandalonePage = ({ title, subtitle, footer, children }: StandalonePageProps): ReactNode => {
  const { t } = useTranslation()
  useDocumentTitle(title)

  return (
    <>
      <Box
        component="header"
        sx={{
          px: 3,
          pt: { xs: 3, sm: '9vh' },
          pb: { xs: 9, sm: 11 },
          textAlign: 'center',
          bgcolor: 'header.background',
          color: 'header.text',
        }}
      >
        <Box
          sx={{
            display: 'flex',
            justifyContent: 'center',
            alignItems: 'center',
            gap: 1.5,
            fontSize: '1.875rem',
            fontWeight: 600,
          }}
        >
          <Logo size={52} color={PALETTES.dark.accent} />
          {t('common.appName')}
        </Box>
        <Typography sx={{ mt: 1, color: PALETTES.dark.textSecondary, textWrap: 'balance' }}>
          {t('auth.tagline')}
        </Typography>
      </Box>
      <Box component="main" sx={{ maxWidth: 472, mx: 'auto', mt: -6, px: 2, pb: 3 }}>
        <Box
          sx={{
            display: 'flex',
            flexDirection: 'column',
            gap: 2.5,
            p: { xs: 2.5, sm: 4 },
            bgcolor: 'background.paper',
            border: 1,
            borderColor: 'divider',
            borderRadius: 1,
          }}
        >
          <div>
            <Typography variant="h1">{title}</Typography>
            {subtitle && (
              <Typography color="textSecondary" sx={{ mt: 1 }}>
                {subtitle}
              </Typography>
            )}
          </div>
          {children}
        </Box>
        {footer}
      </Box>
    </>
  )
}
