import { useField, useTranslation, type Field } from '@rentlark/app-core'
import { CHECKLIST_TONES } from '@rentlark/app-core/inspections'
import { CHECKLIST_RESULTS } from '@rentlark/domain'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Text, TouchableRipple } from 'react-native-paper'
import { createStylesHook, GUTTER, RADIUS, TOUCH_TARGET, usePalette } from '../../config/theme'
import { Caption } from '../Caption'
import { FieldFrame } from '../fields/FieldFrame'
import { useTextLayout } from '../use-text-layout'

const MIN_LABEL_WIDTH = 100
const MIN_SEGMENT_WIDTH = 48

/** One row of a checklist, with a radio button for each result. */
export const ChecklistField = ({ field }: { field: Field }): ReactNode => {
  const { t } = useTranslation()
  const { label, value, errorMessage, setValue, ref } = useField(field)
  const { tones, textSecondary } = usePalette()
  const styles = useStyles()
  const { getColumnStyle, scaleLength } = useTextLayout()
  return (
    <View style={styles.container}>
      <FieldFrame errorMessage={errorMessage} focusRef={ref}>
        <View style={styles.row}>
          <View style={getColumnStyle(MIN_LABEL_WIDTH)}>
            <Text variant="bodyLarge">{label}</Text>
            <Caption>{field.hint}</Caption>
          </View>
          <View role="radiogroup" aria-label={label} style={styles.segments}>
            {CHECKLIST_RESULTS.map((result) => {
              const isSelected = result === value
              const { background, text } = tones[CHECKLIST_TONES[result]]
              return (
                <TouchableRipple
                  key={result}
                  role="radio"
                  aria-checked={isSelected}
                  accessibilityHint={label}
                  borderless
                  style={[
                    styles.segment,
                    { minWidth: scaleLength(MIN_SEGMENT_WIDTH) },
                    isSelected && { borderColor: text, backgroundColor: background },
                  ]}
                  onPress={() => setValue(result)}
                >
                  <Text variant="titleSmall" style={{ color: isSelected ? text : textSecondary }}>
                    {t(`inspections.results.${result}`)}
                  </Text>
                </TouchableRipple>
              )
            })}
          </View>
        </View>
      </FieldFrame>
    </View>
  )
}

const useStyles = createStylesHook((palette) => ({
  container: { paddingHorizontal: GUTTER, paddingVertical: 8, borderTopWidth: 1, borderColor: palette.border },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  // A segment must not grow: on a device, that makes this group as wide as the row, and wraps it below the label.
  segments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    borderRadius: RADIUS,
    backgroundColor: palette.surfaceVariant,
  },
  segment: {
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADIUS,
    borderWidth: 2,
    borderColor: 'transparent',
  },
}))
