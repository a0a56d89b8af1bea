import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { IconButton as PaperIconButton } from 'react-native-paper'
import { CONTROL_HEIGHT } from '../config/theme'
import type { AppIconName } from './Icon'

interface IconButtonProps {
  icon: AppIconName
  /** Read by screen readers. */
  label: string
  color?: string
  isDisabled?: boolean
  onPress: () => void
}

export const IconButton = ({ icon, label, color, isDisabled, onPress }: IconButtonProps): ReactNode => (
  <PaperIconButton
    icon={icon}
    accessibilityLabel={label}
    iconColor={color}
    disabled={isDisabled}
    style={styles.button}
    onPress={() => onPress()}
  />
)

const styles = StyleSheet.create({
  button: { width: CONTROL_HEIGHT, height: CONTROL_HEIGHT, borderRadius: CONTROL_HEIGHT / 2, margin: 0 },
})
