import UnfoldMoreIcon from '@mui/icons-material/UnfoldMore'
import { Avatar, Box, ButtonBase, Menu, MenuItem, Typography } from '@mui/material'
import { useTranslation, type Menu as MenuModel, type MenuEntry } from '@rentlark/app-core'
import { useState, type ReactNode } from 'react'
import { Icon } from '../Icon'
import { RouteAnchor } from '../RouteLink'

const BusinessLabel = ({
  label,
  description,
  isTruncated,
}: Pick<MenuEntry, 'label' | 'description'> & { isTruncated?: boolean }): ReactNode => (
  <>
    <Avatar
      aria-hidden
      variant="rounded"
      sx={{ width: 36, height: 36, typography: 'h2', bgcolor: 'primary.main', color: 'primary.contrastText' }}
    >
      {[...label][0]?.toUpperCase()}
    </Avatar>
    <Box sx={{ flex: 1, minWidth: 0, textAlign: 'start' }}>
      <Typography component="div" variant="h3" noWrap={isTruncated}>
        {label}
      </Typography>
      <Typography component="div" variant="caption" color="textSecondary">
        {description}
      </Typography>
    </Box>
  </>
)

interface BusinessSwitcherProps {
  menu: MenuModel
  onNavigate: () => void
}

export const BusinessSwitcher = ({
  menu: { businesses, activeBusiness },
  onNavigate,
}: BusinessSwitcherProps): ReactNode => {
  const { t } = useTranslation()
  const [anchor, setAnchor] = useState<HTMLElement | null>(null)
  const label = t('navigation.switchBusiness')
  if (businesses.length === 0) {
    return null
  }

  return (
    <>
      <ButtonBase
        aria-label={activeBusiness ? t('common.labeledValue', { label, value: activeBusiness.label }) : label}
        aria-haspopup="menu"
        aria-expanded={anchor !== null}
        onClick={(event) => setAnchor(event.currentTarget)}
        sx={{
          gap: 1.25,
          p: 1,
          border: 1,
          borderColor: 'divider',
          borderRadius: 1,
          '&:hover': { bgcolor: 'action.hover' },
        }}
      >
        <BusinessLabel {...(activeBusiness ?? { label })} isTruncated />
        <UnfoldMoreIcon fontSize="small" color="action" />
      </ButtonBase>
      <Menu
        anchorEl={anchor}
        open={anchor !== null}
        onClose={() => setAnchor(null)}
        marginThreshold={12}
        slotProps={{
          paper: { role: 'dialog', 'aria-label': label, sx: { width: 320, mt: 0.5 } },
          list: { 'aria-label': label },
        }}
      >
        {businesses.map((business) => (
          <MenuItem
            key={business.route.businessId}
            component={RouteAnchor}
            route={business.route}
            selected={business === activeBusiness}
            aria-current={business === activeBusiness}
            onClick={() => {
              setAnchor(null)
              onNavigate()
            }}
            sx={{ gap: 1.25, py: 1 }}
          >
            <BusinessLabel {...business} />
            {business === activeBusiness && <Icon name="approve" color="secondary" fontSize="small" />}
          </MenuItem>
        ))}
      </Menu>
    </>
  )
}
