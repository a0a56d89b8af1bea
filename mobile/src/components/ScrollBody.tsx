import { useState, type ReactNode } from 'react'
import { View, type ScrollViewProps } from 'react-native'
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createStylesHook, GUTTER } from '../config/theme'
import { PinnedFooter } from './PinnedFooter'
import { ScrollToViewContext, useScrollToView } from './use-scroll-to-view'

/** The space below the focused input's caret, which also holds its hint or error. */
const FOCUS_MARGIN = 64

interface ScrollBodyProps extends Pick<ScrollViewProps, 'refreshControl' | 'contentContainerStyle'> {
  footer?: ReactNode
  children: ReactNode
}

/** Scrolling content that keeps the focused input, and `footer`, above the keyboard. */
export const ScrollBody = ({ footer, refreshControl, contentContainerStyle, children }: ScrollBodyProps): ReactNode => {
  const { bottom } = useSafeAreaInsets()
  const styles = useStyles()
  const { scrollRef, contentRef, scrollToView } = useScrollToView<KeyboardAwareScrollViewRef>()
  const [footerHeight, setFooterHeight] = useState(0)

  return (
    <>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={(footer ? footerHeight : 0) + FOCUS_MARGIN}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        refreshControl={refreshControl}
        contentContainerStyle={styles.container}
      >
        <View
          ref={contentRef}
          collapsable={false}
          style={[styles.content, contentContainerStyle, { paddingBottom: GUTTER + (footer ? 0 : bottom) }]}
        >
          <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
        </View>
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: bottom }} style={[styles.footer, { paddingBottom: bottom }]}>
          <PinnedFooter onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
            {footer}
          </PinnedFooter>
        </KeyboardStickyView>
      ) : null}
    </>
  )
}

const useStyles = createStylesHook((palette) => ({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: GUTTER, padding: GUTTER },
  footer: { backgroundColor: palette.surface },
}))
