import { useSignaturePad, useTranslation, type Field } from '@rentlark/app-core'
import { SIGNATURE_BOX } from '@rentlark/domain'
import { useState, type ReactNode } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Svg, { Path } from 'react-native-svg'
import { createStylesHook, RADIUS, usePalette } from '../../config/theme'
import { Button } from '../Button'
import { Caption } from '../Caption'
import { FieldFrame } from './FieldFrame'

const { width, height } = SIGNATURE_BOX

/** A pad for a finger or a pen. The form that uses it offers a typed name as the alternative. */
export const SignatureField = ({ field }: { field: Field<'signature'> }): ReactNode => {
  const { t } = useTranslation()
  const { label, errorMessage, ref, path, addPoint, endStroke, clearStrokes } = useSignaturePad(field)
  const [padWidth, setPadWidth] = useState<number>(width)
  const { text } = usePalette()
  const styles = useStyles()
  // With no minimum distance, the pad takes the touch before the scroll view around it does.
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin((position) => addPoint(position, padWidth))
    .onUpdate((position) => addPoint(position, padWidth))
    .onFinalize(endStroke)

  return (
    <FieldFrame label={label} errorMessage={errorMessage} focusRef={ref}>
      <View style={[styles.frame, errorMessage !== undefined && styles.invalid]}>
        <View aria-hidden style={styles.baseline}>
          <Caption>{t('handovers.signature.placeholder')}</Caption>
        </View>
        <GestureDetector gesture={gesture}>
          <View
            accessible
            role="img"
            aria-label={t(`handovers.signature.${path ? 'drawn' : 'empty'}`)}
            style={styles.pad}
            onLayout={({ nativeEvent }) => setPadWidth(nativeEvent.layout.width)}
          >
            <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
              {path !== '' && (
                <Path
                  d={path}
                  fill="none"
                  stroke={text}
                  strokeWidth={4.5}
                  strokeLinecap="round"
                  strokeLinejoin="round"
                />
              )}
            </Svg>
          </View>
        </GestureDetector>
        {path !== '' && (
          <View style={styles.clear}>
            <Button label={t('common.clear')} variant="text" onPress={clearStrokes} />
          </View>
        )}
      </View>
    </FieldFrame>
  )
}

const useStyles = createStylesHook((palette) => ({
  frame: { borderRadius: RADIUS, borderWidth: 1, borderColor: palette.outline },
  invalid: { borderColor: palette.tones.danger.text },
  pad: { aspectRatio: width / height },
  baseline: {
    position: 'absolute',
    bottom: 8,
    left: '6%',
    right: '30%',
    paddingTop: 4,
    borderTopWidth: 1,
    borderColor: palette.border,
  },
  clear: { position: 'absolute', right: 0, bottom: 0 },
}))
