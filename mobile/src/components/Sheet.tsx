import { useTranslation } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { ScrollView, TextInput, View, type ViewStyle } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { Text } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createStylesHook, GUTTER, MAX_TITLE_SCALE } from '../config/theme'
import { IconButton } from './IconButton'
import { Overlay } from './Overlay'
import { PinnedFooter } from './PinnedFooter'
import { ScrollToViewContext, useScrollToView } from './use-scroll-to-view'

/** The space above the focused input, which holds its label. */
const FOCUS_MARGIN = 40

/** The keyboard makes the sheet shorter, and iOS does not then scroll to the focused input by itself. */
const SheetBody = ({ style, children }: { style: ViewStyle; children: ReactNode }): ReactNode => {
  const { scrollRef, contentRef, scrollToView } = useScrollToView<ScrollView>()
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible)
  const scrollToFocusedInput = (): void => {
    const input = isKeyboardVisible && TextInput.State.currentlyFocusedInput()
    if (input) {
      scrollToView(input, FOCUS_MARGIN)
    }
  }
  return (
    <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled" onLayout={scrollToFocusedInput}>
      <View ref={contentRef} collapsable={false} style={style}>
        <ScrollToViewContext value={scrollToView}>{children}</ScrollToViewContext>
      </View>
    </ScrollView>
  )
}

interface SheetProps {
  title: string
  /** `form` and `menu` scroll, and are as high as their content. `full` has the full height, for a list of its own. */
  layout?: 'form' | 'menu' | 'full'
  /** Stays below the scrolling content. */
  footer?: ReactNode
  onClose: () => void
  /** The state of a text input belongs in a child: a parent's state reaches the portal one render late. */
  children: ReactNode
}

/** A bottom sheet, open for as long as it is mounted. */
export const Sheet = ({ title, layout = 'form', footer, onClose, children }: SheetProps): ReactNode => {
  const { t } = useTranslation()
  const { bottom, left, right } = useSafeAreaInsets()
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible)
  const styles = useStyles()
  const isFull = layout === 'full'
  return (
    <Overlay label={title} style={styles.overlay} isFullHeight={isFull} onClose={onClose}>
      <View
        style={[
          styles.sheet,
          isFull && styles.full,
          { paddingBottom: isKeyboardVisible ? 0 : bottom, paddingLeft: left, paddingRight: right },
        ]}
      >
        <View style={styles.header}>
          <Text
            role="heading"
            variant="titleLarge"
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
            style={styles.title}
          >
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        {isFull ? children : <SheetBody style={styles[layout]}>{children}</SheetBody>}
        {footer ? <PinnedFooter>{footer}</PinnedFooter> : null}
      </View>
    </Overlay>
  )
}

const useStyles = createStylesHook((palette) => ({
  overlay: { justifyContent: 'flex-end', paddingTop: 24 },
  sheet: { flexShrink: 1, backgroundColor: palette.surface, borderTopLeftRadius: 16, borderTopRightRadius: 16 },
  full: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER, paddingRight: 4, paddingVertical: 8 },
  title: { flex: 1, minWidth: 0 },
  form: { gap: GUTTER, paddingHorizontal: GUTTER, paddingBottom: GUTTER },
  menu: { paddingHorizontal: 4, paddingBottom: GUTTER },
}))
