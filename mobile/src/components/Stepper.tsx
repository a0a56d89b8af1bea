import { useTranslation } from '@rentlark/app-core'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text } from 'react-native-paper'
import { createStylesHook, usePalette } from '../config/theme'
import { Icon } from './Icon'

interface StepperProps {
  steps: string[]
  /** The steps before this index are complete. */
  activeIndex: number
  /** Earlier steps that were left undone. */
  skippedIndexes?: number[]
}

export const Stepper = ({ steps, activeIndex, skippedIndexes = [] }: StepperProps): ReactNode => {
  const { t } = useTranslation()
  const { onAccent } = usePalette()
  const styles = useStyles()
  const number = Math.min(activeIndex + 1, steps.length)
  return (
    <View
      accessible
      role="group"
      aria-label={t('phone.step', { number, total: steps.length, name: steps[number - 1] })}
      style={styles.stepper}
    >
      {steps.map((label, index) => (
        <View key={label} style={styles.step}>
          <View style={styles.track}>
            <View style={[styles.line, index <= activeIndex && styles.reached, index === 0 && styles.hidden]} />
            <View style={[styles.marker, index <= activeIndex && !skippedIndexes.includes(index) && styles.reached]}>
              {index < activeIndex && !skippedIndexes.includes(index) ? (
                <Icon name="check" size={16} color={onAccent} />
              ) : (
                <Text
                  variant="labelMedium"
                  allowFontScaling={false}
                  style={index === activeIndex ? styles.activeNumber : styles.inactive}
                >
                  {index + 1}
                </Text>
              )}
            </View>
            <View
              style={[styles.line, index < activeIndex && styles.reached, index === steps.length - 1 && styles.hidden]}
            />
          </View>
          <Text
            variant="labelMedium"
            maxFontSizeMultiplier={1.3}
            style={[styles.label, index !== activeIndex && styles.inactive]}
          >
            {label}
          </Text>
        </View>
      ))}
    </View>
  )
}

const useStyles = createStylesHook((palette) => ({
  stepper: { flexDirection: 'row' },
  step: { flex: 1, gap: 6 },
  track: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  line: { flex: 1, height: 2, backgroundColor: palette.border },
  marker: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 13,
    backgroundColor: palette.tones.neutral.background,
  },
  reached: { backgroundColor: palette.accent },
  hidden: { opacity: 0 },
  activeNumber: { color: palette.onAccent },
  label: { textAlign: 'center' },
  inactive: { color: palette.textSecondary, fontWeight: '400' },
}))
