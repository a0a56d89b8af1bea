import type { ReactNode } from 'react'
import { Text } from 'react-native-paper'
import { usePalette } from '../config/theme'

interface CaptionProps {
  /** Nothing is rendered for empty text. */
  children: string | null | undefined
  isCentered?: boolean
}

/** Small secondary text, such as a hint or the reason for a disabled action. */
export const Caption = ({ children, isCentered }: CaptionProps): ReactNode => {
  const { textSecondary } = usePalette()
  return children ? (
    <Text variant="bodySmall" style={{ color: textSecondary, textAlign: isCentered ? 'center' : 'auto' }}>
      {children}
    </Text>
  ) : null
}
