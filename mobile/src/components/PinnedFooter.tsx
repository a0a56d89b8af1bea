import type { ReactNode } from 'react'
import { ScrollView, useWindowDimensions, type ScrollViewProps } from 'react-native'
import { createStylesHook, GUTTER } from '../config/theme'

const MAX_HEIGHT_FRACTION = 0.45

/** The area below a screen's or a sheet's content. It scrolls if large text would make it cover that content. */
export const PinnedFooter = (props: Pick<ScrollViewProps, 'children' | 'onLayout'>): ReactNode => {
  const { height } = useWindowDimensions()
  const styles = useStyles()
  return (
    <ScrollView
      {...props}
      alwaysBounceVertical={false}
      persistentScrollbar
      keyboardShouldPersistTaps="handled"
      style={[styles.footer, { maxHeight: height * MAX_HEIGHT_FRACTION }]}
      contentContainerStyle={styles.content}
    />
  )
}

const useStyles = createStylesHook((palette) => ({
  footer: { flexGrow: 0, flexShrink: 0, borderTopWidth: 1, borderColor: palette.border },
  content: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 12 },
}))
