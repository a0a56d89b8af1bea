import SearchIcon from '@mui/icons-material/Search'
import { Box, ButtonBase } from '@mui/material'
import { PALETTES, useTranslation } from '@rentlark/app-core'
import { lazy, Suspense, useEffect, useState, type ReactNode } from 'react'
import { TOUCH_TARGET_SIZE } from '@/config/theme'
import { KeyCap } from './KeyCap'

const SearchDialog = lazy(async () => ({ default: (await import('./SearchDialog')).SearchDialog }))
const preloadDialog = (): void => void import('./SearchDialog').catch(() => undefined)

// The header is dark in both colour schemes.
const { surfaceVariant, border, textSecondary } = PALETTES.dark
const IS_APPLE_DEVICE = /Mac|iPhone|iPad/.test(navigator.userAgent)

/** Opens the search, also on Ctrl+K or ⌘K. */
export const SearchButton = (): ReactNode => {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)

  useEffect(() => {
    const handleKeyDown = (event: KeyboardEvent): void => {
      if (IS_APPLE_DEVICE ? event.metaKey : event.ctrlKey) {
        preloadDialog()
        if (event.key.toLowerCase() === 'k' && !event.shiftKey && !event.altKey) {
          event.preventDefault()
          setIsOpen(true)
        }
      }
    }
    addEventListener('keydown', handleKeyDown)
    return () => removeEventListener('keydown', handleKeyDown)
  }, [])

  return (
    <>
      <ButtonBase
        aria-label={t('search.label')}
        aria-haspopup="dialog"
        aria-keyshortcuts={IS_APPLE_DEVICE ? 'Meta+K' : 'Control+K'}
        onClick={() => setIsOpen(true)}
        onPointerEnter={preloadDialog}
        sx={{
          gap: 1,
          width: { xs: TOUCH_TARGET_SIZE, md: 320 },
          height: { xs: TOUCH_TARGET_SIZE, md: 38 },
          '@media (pointer: coarse)': { minHeight: TOUCH_TARGET_SIZE },
          px: { md: 1.25 },
          mr: { md: 0.5 },
          borderRadius: 1,
          color: { md: textSecondary },
          bgcolor: { md: surfaceVariant },
          '&:hover': { bgcolor: border },
        }}
      >
        <SearchIcon sx={{ fontSize: { md: 20 } }} />
        <Box
          component="span"
          sx={{ display: { xs: 'none', md: 'flex' }, flex: 1, justifyContent: 'space-between', typography: 'body2' }}
        >
          {t('search.label')}
          <KeyCap>{IS_APPLE_DEVICE ? '⌘' : t('search.keys.control')} K</KeyCap>
        </Box>
      </ButtonBase>
      {isOpen && (
        <Suspense>
          <SearchDialog onClose={() => setIsOpen(false)} />
        </Suspense>
      )}
    </>
  )
}
