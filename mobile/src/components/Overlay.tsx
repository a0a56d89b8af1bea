import { useNavigation as useStackNavigation } from '@react-navigation/native'
import { useRequiredContext, useTranslation } from '@rentlark/app-core'
import {
  createContext,
  useEffect,
  useId,
  useMemo,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react'
import { Keyboard, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { Modal, Portal } from 'react-native-paper'
import { InsideScreenContext } from '../context/inside-screen-context'

const OverlayContext = createContext<{ openIds: string[]; setOpenIds: Dispatch<SetStateAction<string[]>> } | null>(null)

/**
 * The content of Paper's Portal reads the contexts of its host, so each screen has a host inside its own providers.
 * While an overlay is open, screen readers skip the screen and the back gesture is off.
 */
export const OverlayHost = ({ children }: { children: ReactNode }): ReactNode => {
  const navigation = useStackNavigation()
  const [openIds, setOpenIds] = useState<string[]>([])
  const value = useMemo(() => ({ openIds, setOpenIds }), [openIds])
  const isCovered = openIds.length > 0
  useEffect(() => navigation.setOptions({ gestureEnabled: !isCovered }), [isCovered, navigation])
  return (
    <OverlayContext value={value}>
      <Portal.Host>
        <View aria-hidden={isCovered} collapsable={false} style={styles.screen}>
          {children}
        </View>
      </Portal.Host>
    </OverlayContext>
  )
}

interface OverlayProps {
  /** Read by screen readers. */
  label: string
  /** Positions the content in the area above the keyboard. The default centres it. */
  style?: StyleProp<ViewStyle>
  /** Whether the content takes the whole of that area. */
  isFullHeight?: boolean
  /** Called for the backdrop and for Android's Back. */
  onClose: () => void
  children: ReactNode
}

/** A modal layer above the screen, open for as long as it is mounted. */
export const Overlay = ({ label, style, isFullHeight, onClose, children }: OverlayProps): ReactNode => {
  const { t } = useTranslation()
  const { openIds, setOpenIds } = useRequiredContext(OverlayContext, 'OverlayHost')
  const id = useId()
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0))
  const contentStyle = isFullHeight ? styles.screen : styles.content

  useEffect(() => {
    Keyboard.dismiss()
    setOpenIds((ids) => [...ids, id])
    return () => setOpenIds((ids) => ids.filter((openId) => openId !== id))
  }, [id, setOpenIds])

  return (
    <Portal>
      <Modal
        visible={openIds.includes(id)}
        overlayAccessibilityLabel={t('phone.dismiss')}
        style={[{ marginBottom: keyboardHeight }, style]}
        contentContainerStyle={[styles.surface, isFullHeight ? styles.fullSurface : styles.fittedSurface]}
        onDismiss={onClose}
      >
        <View role="dialog" aria-modal aria-label={label} aria-hidden={openIds.at(-1) !== id} style={contentStyle}>
          <InsideScreenContext value>{children}</InsideScreenContext>
        </View>
      </Modal>
    </Portal>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexShrink: 1 },
  surface: { shadowColor: 'transparent' },
  // On iOS the modal's surface is two nested views, and `flex` and `flexShrink` reach only the outer one.
  fullSurface: { height: '100%' },
  fittedSurface: { flexShrink: 1, maxHeight: '100%' },
})
