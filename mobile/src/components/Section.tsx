import type { Action } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from 'react-native-paper'
import { createStylesHook, GUTTER, RADIUS } from '../config/theme'
import { ActionBar } from './ActionBar'
import { Caption } from './Caption'

interface SectionProps {
  title?: string
  description?: string
  /** Buttons below the content. */
  actions?: Action[]
  /** Removes the padding around `children`, for rows that reach the panel's edges. */
  isFlush?: boolean
  children?: ReactNode
}

/** A flat panel with a hairline border. */
export const Section = ({ title, description, actions = [], isFlush, children }: SectionProps): ReactNode => {
  const styles = useStyles()
  const flushStyle = {
    marginHorizontal: -GUTTER,
    marginTop: title ? -4 : -GUTTER,
    marginBottom: actions.length > 0 ? -4 : -GUTTER,
  }
  return (
    <View role={title ? 'region' : undefined} aria-label={title} style={styles.panel}>
      {title ? (
        <View>
          <Text role="heading" variant="titleMedium">
            {title}
          </Text>
          <Caption>{description}</Caption>
        </View>
      ) : null}
      {isFlush ? <View style={flushStyle}>{children}</View> : children}
      <ActionBar actions={actions} />
    </View>
  )
}

const useStyles = createStylesHook((palette) => ({
  panel: {
    gap: 12,
    padding: GUTTER,
    overflow: 'hidden',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
}))
