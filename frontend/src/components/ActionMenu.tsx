import MoreVertIcon from '@mui/icons-material/MoreVert'
import { IconButton, ListItemText, Menu, MenuItem } from '@mui/material'
import { useTranslation, type Action } from '@rentlark/app-core'
import { useState, type ReactNode } from 'react'
import { useActionControl } from '@/hooks/use-action-control'
import { Icon } from './Icon'

const ActionMenuItem = ({ action, onSelect }: { action: Action; onSelect: () => void }): ReactNode => {
  const { disabledReason, controlProps } = useActionControl(action)
  return (
    <MenuItem
      {...controlProps}
      onClick={() => {
        onSelect()
        controlProps.onClick?.()
      }}
      sx={{ gap: 1.5, minWidth: 180, color: action.variant === 'destructive' ? 'error.main' : undefined }}
    >
      {action.icon && <Icon name={action.icon} fontSize="small" />}
      <ListItemText primary={action.label} secondary={disabledReason} />
    </MenuItem>
  )
}

interface ActionMenuProps {
  actions: Action[]
  /** Distinguishes the menus of a list's rows for a screen reader. */
  recordName?: string
}

/** A "More actions" button with a menu. */
export const ActionMenu = ({ actions, recordName }: ActionMenuProps): ReactNode => {
  const { t } = useTranslation()
  const [anchor, setAnchor] = useState<HTMLElement | null>(null)
  const label = recordName ? t('web.moreActionsFor', { name: recordName }) : t('common.moreActions')
  const closeMenu = (): void => setAnchor(null)
  if (actions.length === 0) {
    return null
  }

  return (
    <>
      <IconButton
        aria-label={label}
        aria-haspopup="menu"
        aria-expanded={anchor !== null}
        onClick={(event) => setAnchor(event.currentTarget)}
        sx={{ displayPrint: 'none' }}
      >
        <MoreVertIcon />
      </IconButton>
      <Menu
        anchorEl={anchor}
        open={anchor !== null}
        onClose={closeMenu}
        anchorOrigin={{ vertical: 'bottom', horizontal: 'right' }}
        transformOrigin={{ vertical: 'top', horizontal: 'right' }}
        slotProps={{ paper: { role: 'dialog', 'aria-label': label } }}
      >
        {actions.map((action) => (
          <ActionMenuItem key={action.label} action={action} onSelect={closeMenu} />
        ))}
      </Menu>
    </>
  )
}
