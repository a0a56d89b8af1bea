import { PALETTES } from '@rentlark/app-core'
import { useEffect, type ReactNode } from 'react'
import { AccessibilityInfo, StyleSheet, View } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { Text } from 'react-native-paper'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { GUTTER, RADIUS } from '../config/theme'
import { toastStore } from '../context/toast-store'
import { Icon } from './Icon'

const DURATIONS_MS = { success: 3500, danger: 7000 }
/** Keeps a toast clear of a screen's footer and of the floating button. */
const BOTTOM_OFFSET = 84

/** Shows the current toast. Touches pass through it. */
export const ToastHost = (): ReactNode => {
  const { toast } = useStore(toastStore)
  const { bottom } = useSafeAreaInsets()
  const keyboardHeight = useKeyboardState(({ isVisible, height }) => (isVisible ? height : 0))

  useEffect(() => {
    if (!toast) {
      return undefined
    }
    AccessibilityInfo.announceForAccessibility(toast.message)
    const timer = setTimeout(() => toastStore.setState({ toast: null }), DURATIONS_MS[toast.tone])
    return () => clearTimeout(timer)
  }, [toast])

  return (
    toast && (
      <View role="status" style={[styles.toast, { bottom: Math.max(bottom, keyboardHeight) + BOTTOM_OFFSET }]}>
        <Icon
          name={toast.tone === 'success' ? 'check-circle' : 'alert-circle'}
          color={PALETTES.dark.tones[toast.tone].text}
        />
        <Text variant="bodyMedium" style={styles.message}>
          {toast.message}
        </Text>
      </View>
    )
  )
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 14,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: PALETTES.dark.border,
    backgroundColor: PALETTES.dark.surfaceVariant,
    pointerEvents: 'none',
  },
  message: { flex: 1, minWidth: 0, color: PALETTES.dark.text },
})
