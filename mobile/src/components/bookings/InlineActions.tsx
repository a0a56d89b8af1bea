import { compact, type Action } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ActionButton } from '..'

/** Text buttons between the fields of a form, aligned with them. */
export const InlineActions = ({ actions }: { actions: (Action | null)[] }): ReactNode =>
  actions.some(Boolean) && (
    <View style={styles.row}>
      {compact(actions).map((action) => (
        <ActionButton key={action.label} action={action} variant="text" />
      ))}
    </View>
  )

const styles = StyleSheet.create({ row: { flexDirection: 'row', flexWrap: 'wrap', margin: -8 } })
