import { useWindowDimensions, type ViewStyle } from 'react-native'

/** In points at the default text size. */
const MIN_TWO_COLUMN_WIDTH = 280

interface TextLayout {
  /** Whether the text is too large for a label beside its value, or for a picture beside a name. */
  isSingleColumn: boolean
  /** Converts a length that suits the default text size to the system's text size. */
  scaleLength: (length: number) => number
  /** Returns the style of a child of a wrapping row, which wraps when it has less than the scaled `minWidth`. */
  getColumnStyle: (minWidth: number) => ViewStyle
}

export const useTextLayout = (): TextLayout => {
  const { width, fontScale } = useWindowDimensions()
  return {
    isSingleColumn: width / fontScale < MIN_TWO_COLUMN_WIDTH,
    scaleLength: (length) => length * fontScale,
    getColumnStyle: (minWidth) => ({ flexGrow: 1, flexShrink: 1, flexBasis: minWidth * fontScale, minWidth: 0 }),
  }
}
