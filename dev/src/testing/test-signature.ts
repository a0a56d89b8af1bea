import type { SignatureStroke } from '@rentlark/domain'

/** A looped line that resembles handwriting, and its underline. */
export const TEST_SIGNATURE: SignatureStroke[] = [
  Array.from({ length: 90 }, (_, index) => {
    const loopHeight = 22 + 60 * Math.exp(-index / 14) + 14 * Math.sin(index / 7)
    return [
      Math.round(90 + index * 4.4 + 20 * Math.cos(index / 1.7)),
      Math.round(150 - index / 4 - loopHeight * Math.sin(index / 1.7)),
    ]
  }),
  [
    [110, 215],
    [300, 190],
    [510, 186],
  ],
]
