import { Box, Divider, Drawer, List, ListItem, ListItemButton } from '@mui/material'
import { useMenu, useTranslation, type MenuEntry } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { NavLink } from 'react-router'
import { HEADER_HEIGHT } from '@/config/theme'
import { useRoutePath } from '@/hooks/use-route-path'
import { Icon } from '../Icon'
import { BusinessSwitcher } from './BusinessSwitcher'

const MenuLinks = ({ entries, onNavigate }: { entries: MenuEntry[]; onNavigate: () => void }): ReactNode => {
  const getRoutePath = useRoutePath()
  return (
    <List disablePadding>
      {entries.map(({ label, icon, route }) => (
        <ListItem key={route.name} disablePadding>
          <ListItemButton
            component={NavLink}
            to={getRoutePath(route)}
            end={route.name === 'home'}
            onClick={onNavigate}
            sx={{
              gap: 1.5,
              px: 1.5,
              borderRadius: 1,
              typography: 'body2',
              // With a mouse, the whole menu then fits a laptop's screen.
              '@media (pointer: fine)': { minHeight: 38 },
              '&:not(.active) svg': { color: 'text.secondary' },
              '&.active': { bgcolor: 'tones.accent.background', color: 'tones.accent.text', fontWeight: 600 },
            }}
          >
            <Icon name={icon} fontSize="small" />
            {label}
          </ListItemButton>
        </ListItem>
      ))}
    </List>
  )
}

interface NavigationDrawerProps {
  isPermanent: boolean
  isOpen: boolean
  onClose: () => void
}

export const NavigationDrawer = ({ isPermanent, isOpen, onClose }: NavigationDrawerProps): ReactNode => {
  const { t } = useTranslation()
  const menu = useMenu()
  const content = (
    <Box
      component="nav"
      aria-label={t('navigation.menu')}
      sx={{ display: 'flex', flexDirection: 'column', flexShrink: 0, gap: 1, minHeight: '100%', p: 1.5 }}
    >
      <BusinessSwitcher menu={menu} onNavigate={onClose} />
      {menu.activeBusiness && (
        <>
          <MenuLinks entries={menu.screenEntries.slice(0, -1)} onNavigate={onClose} />
          <Divider sx={{ mt: 'auto' }} />
        </>
      )}
      <MenuLinks entries={[...menu.accountEntries, ...menu.screenEntries.slice(-1)]} onNavigate={onClose} />
    </Box>
  )

  return isPermanent ? (
    <Box
      sx={{
        position: 'sticky',
        top: HEADER_HEIGHT,
        flexShrink: 0,
        width: 248,
        height: `calc(100dvh - ${HEADER_HEIGHT}px)`,
        overflowY: 'auto',
        bgcolor: 'background.paper',
        borderRight: 1,
        borderColor: 'divider',
        displayPrint: 'none',
      }}
    >
      {content}
    </Box>
  ) : (
    <Drawer
      open={isOpen}
      onClose={onClose}
      slotProps={{ paper: { 'aria-label': t('navigation.menu'), sx: { width: 296 } } }}
    >
      {content}
    </Drawer>
  )
}
