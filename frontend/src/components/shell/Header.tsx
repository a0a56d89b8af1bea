import MenuIcon from '@mui/icons-material/Menu'
import { Badge, Box, IconButton, Link } from '@mui/material'
import { PALETTES, useNotificationButton, useOptionalBusiness, useTranslation } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { Link as RouterLink } from 'react-router'
import { HEADER_HEIGHT, TOUCH_TARGET_SIZE } from '@/config/theme'
import { Icon } from '../Icon'
import { Logo } from '../Logo'
import { RouteAnchor } from '../RouteLink'
import { SearchButton } from '../search/SearchButton'
import { UploadIndicator } from '../uploads/UploadIndicator'

// The header is dark in both colour schemes.
const { accent, onAccent, border } = PALETTES.dark

const NotificationButton = (): ReactNode => {
  const { count, label } = useNotificationButton()
  return (
    <IconButton
      component={RouteAnchor}
      nativeButton={false}
      route={{ name: 'notifications' }}
      color="inherit"
      aria-label={label}
    >
      <Badge badgeContent={count} slotProps={{ badge: { sx: { bgcolor: accent, color: onAccent, fontWeight: 700 } } }}>
        <Icon name="notifications" />
      </Badge>
    </IconButton>
  )
}

/** Without `onOpenMenu`, it has no menu button. */
export const Header = ({ onOpenMenu }: { onOpenMenu?: () => void }): ReactNode => {
  const { t } = useTranslation()
  const scope = useOptionalBusiness()
  return (
    <Box
      component="header"
      sx={{
        '--mui-palette-secondary-main': accent,
        position: 'sticky',
        top: 0,
        zIndex: 'appBar',
        display: 'flex',
        displayPrint: 'none',
        alignItems: 'center',
        gap: 0.5,
        height: HEADER_HEIGHT,
        px: { xs: 1, sm: 2 },
        bgcolor: 'header.background',
        color: 'header.text',
        borderBottom: `1px solid ${border}`,
      }}
    >
      {onOpenMenu && (
        <IconButton color="inherit" aria-label={t('navigation.menu')} onClick={onOpenMenu}>
          <MenuIcon />
        </IconButton>
      )}
      <Link
        component={RouterLink}
        to="/"
        variant="h6"
        color="inherit"
        underline="none"
        sx={{ display: 'flex', alignItems: 'center', gap: 1, minHeight: TOUCH_TARGET_SIZE, px: 0.5, mr: 'auto' }}
      >
        <Logo size={32} color={accent} />
        {t('common.appName')}
      </Link>
      {scope?.isManager && <SearchButton key={scope.business.id} />}
      {scope && <UploadIndicator />}
      {scope && <NotificationButton />}
    </Box>
  )
}
