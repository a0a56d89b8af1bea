import { appendStrokePoint, buildSignaturePath, toSignaturePoint, type SignatureStroke } from '@rentlark/domain'
import { useRef, useState } from 'react'
import type { Field } from './field'
import { useField, type FieldState } from './use-field'

export interface SignaturePad extends Pick<FieldState<unknown>, 'label' | 'errorMessage' | 'ref'> {
  /** SVG path data in `SIGNATURE_BOX`; empty until something is drawn. */
  path: string
  /** Begins or extends a stroke. `position` and `padWidth` are in pixels. */
  addPoint: (position: { x: number; y: number }, padWidth: number) => void
  endStroke: () => void
  clearStrokes: () => void
}

/** The state of a `signature` field. A stroke reaches the form when it ends, so drawing renders only the pad. */
export const useSignaturePad = (field: Field<'signature'>): SignaturePad => {
  const { label, errorMessage, ref, value, setValue } = useField<SignatureStroke[]>(field)
  // Pointer events can arrive faster than renders.
  const activeStroke = useRef<SignatureStroke>([])
  const [visibleStroke, setVisibleStroke] = useState<SignatureStroke>([])

  const updateStroke = (stroke: SignatureStroke): void => {
    activeStroke.current = stroke
    setVisibleStroke(stroke)
  }

  return {
    label,
    errorMessage,
    ref,
    path: buildSignaturePath([...value, visibleStroke]),
    addPoint: (position, padWidth) =>
      updateStroke(appendStrokePoint(activeStroke.current, toSignaturePoint(position, padWidth))),
    endStroke: () => {
      if (activeStroke.current.length > 0) {
        setValue([...value, activeStroke.current])
        updateStroke([])
      }
    },
    clearStrokes: () => setValue([]),
  }
}
