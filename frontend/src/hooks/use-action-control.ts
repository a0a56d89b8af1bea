import { useAction, type Action, type ActionState } from '@rentlark/app-core'
import type { ElementType } from 'react'
import { Link } from 'react-router'
import { useRoutePath } from './use-route-path'

interface ControlProps {
  disabled: boolean
  component?: ElementType
  to?: string
  href?: string
  target?: string
  onClick?: () => void
}

/** Adds the properties of the button or menu item that renders `action`. A `route` or a `url` makes it a real link. */
export const useActionControl = (action: Action): ActionState & { controlProps: ControlProps } => {
  const state = useAction(action)
  const getRoutePath = useRoutePath()
  const { route, url } = action

  const createControlProps = (): ControlProps => {
    const disabled = Boolean(state.disabledReason)
    if (route && !disabled) {
      return { disabled, component: Link, to: getRoutePath(route) }
    }
    if (url && !disabled) {
      return { disabled, component: 'a', href: url, target: url.startsWith('http') ? '_blank' : undefined }
    }
    return { disabled, onClick: state.run }
  }

  return { ...state, controlProps: createControlProps() }
}
