import { useTranslation, type Action } from '@rentlark/app-core'
import { useState, type ReactNode } from 'react'
import { IconButton } from './IconButton'
import { MenuRow } from './MenuRow'
import { Sheet } from './Sheet'
import { useActionPress } from './use-action-press'

interface ActionMenuProps {
  actions: Action[]
  /** The name of the record that the actions apply to. */
  title?: string
  color?: string
}

const ActionMenuRow = ({ action, onClose }: { action: Action; onClose: () => void }): ReactNode => {
  const { disabledReason, run } = useActionPress(action)
  return (
    <MenuRow
      role="menuitem"
      label={action.label}
      description={disabledReason}
      icon={action.icon}
      isDestructive={action.variant === 'destructive'}
      isDisabled={disabledReason !== null}
      onPress={() => {
        onClose()
        void run()
      }}
    />
  )
}

/** A "More actions" button, which lists `actions` in a sheet. */
export const ActionMenu = ({ actions, title, color }: ActionMenuProps): ReactNode => {
  const { t } = useTranslation()
  const [isOpen, setIsOpen] = useState(false)
  const label = t('common.moreActions')
  const closeMenu = (): void => setIsOpen(false)
  return (
    actions.length > 0 && (
      <>
        <IconButton
          icon="dots-vertical"
          label={title ? t('common.labeledValue', { label, value: title }) : label}
          color={color}
          onPress={() => setIsOpen(true)}
        />
        {isOpen && (
          <Sheet title={title ?? t('common.actions')} layout="menu" onClose={closeMenu}>
            {actions.map((action) => (
              <ActionMenuRow key={action.label} action={action} onClose={closeMenu} />
            ))}
          </Sheet>
        )}
      </>
    )
  )
}
