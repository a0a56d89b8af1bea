import type { Action } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { GUTTER } from '../../config/theme'
import { showToast } from '../../context/toast-store'
import { Button } from '../Button'
import { useActionPress } from '../use-action-press'

/** The `bottomSpace` that keeps a list's last row clear of the button. */
export const FLOATING_ACTION_SPACE = 88

/** A list's first action, at the bottom right. While it is unavailable, a tap says why. */
export const FloatingAction = ({ action }: { action: Action }): ReactNode => {
  const { bottom } = useSafeAreaInsets()
  const { isPending, disabledReason, run } = useActionPress(action)
  return (
    <Button
      label={action.label}
      icon={action.icon}
      variant={action.variant}
      isPending={isPending}
      style={[styles.button, { bottom: bottom + GUTTER }]}
      onPress={disabledReason ? () => showToast({ tone: 'danger', message: disabledReason }) : run}
    />
  )
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: GUTTER,
    minHeight: 56,
    maxWidth: '90%',
    borderRadius: 16,
    boxShadow: '0 4px 12px rgba(0, 0, 0, 0.25)',
  },
})
