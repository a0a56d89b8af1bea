import type { SelectionPrompt } from '@rentlark/app-core/availability'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { Text } from 'react-native-paper'
import { ActionBar, Caption } from '..'

/** Shows `hint` until days are selected. */
export const SelectionBar = ({ prompt, hint }: { prompt: SelectionPrompt | null; hint?: string }): ReactNode => (
  <View style={styles.bar}>
    <View aria-live="polite">
      {prompt && <Text variant="titleSmall">{prompt.title}</Text>}
      <Caption>{prompt?.hint ?? hint}</Caption>
    </View>
    <ActionBar actions={prompt?.actions ?? []} />
  </View>
)

const styles = StyleSheet.create({ bar: { gap: 8 } })
