import { useDisabledReasons, type Action } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from './ActionButton'
import { ActionMenu } from './ActionMenu'
import { ButtonRow } from './Button'
import { Caption } from './Caption'

interface ActionBarProps {
  actions: Action[]
  /** Rare actions, behind a "More actions" button. */
  menuActions?: Action[]
}

/** A reason that disables several of the buttons is shown once. */
export const ActionBar = ({ actions, menuActions = [] }: ActionBarProps): ReactNode => {
  const reasons = useDisabledReasons(actions)
  return (
    actions.length + menuActions.length > 0 && (
      <View style={styles.bar}>
        <View style={styles.buttons}>
          <ButtonRow>
            {actions.map((action) => (
              <ActionButton key={action.label} action={action} isReasonHidden />
            ))}
          </ButtonRow>
          {reasons.map((reason) => (
            <Caption key={reason} isCentered>
              {reason}
            </Caption>
          ))}
        </View>
        <ActionMenu actions={menuActions} />
      </View>
    )
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'flex-start', gap: 4 },
  buttons: { flex: 1, gap: 4 },
})
