import { useMemo, type ReactNode } from 'react'
import { Animated, type StyleProp, type ViewStyle } from 'react-native'

/** The timeline's cells have a fixed size, which limits how far their text can scale. */
export const MAX_FONT_SCALE = 1.2

interface PinnedViewProps {
  scrollX: Animated.Value
  /** The parent's position in the scrolled content. */
  parentX?: number
  style?: StyleProp<ViewStyle>
  children: ReactNode
}

/** Stays at the left edge of a horizontal scroll view once its parent scrolls past that edge. */
export const PinnedView = ({ scrollX, parentX = 0, style, children }: PinnedViewProps): ReactNode => {
  const translateX = useMemo(
    () => scrollX.interpolate({ inputRange: [parentX, parentX + 1], outputRange: [0, 1], extrapolateLeft: 'clamp' }),
    [parentX, scrollX],
  )
  return <Animated.View style={[style, { transform: [{ translateX }] }]}>{children}</Animated.View>
}
