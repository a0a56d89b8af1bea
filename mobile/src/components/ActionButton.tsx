import type { Action } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Button, type ButtonVariant } from './Button'
import { Caption } from './Caption'
import { useActionPress } from './use-action-press'

interface ActionButtonProps {
  action: Action
  /** Overrides the action's own variant. */
  variant?: ButtonVariant
  /** Set where the caller shows why the action is disabled. */
  isReasonHidden?: boolean
}

export const ActionButton = ({ action, variant = action.variant, isReasonHidden }: ActionButtonProps): ReactNode => {
  const { isPending, disabledReason, run } = useActionPress(action)
  return (
    <View style={styles.container}>
      <Button
        label={action.label}
        icon={action.icon}
        variant={variant}
        isPending={isPending}
        isDisabled={disabledReason !== null}
        onPress={run}
      />
      {!isReasonHidden && <Caption isCentered>{disabledReason}</Caption>}
    </View>
  )
}

const styles = StyleSheet.create({ container: { gap: 4, maxWidth: '100%' } })
