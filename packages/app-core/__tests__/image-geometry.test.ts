import { expect, test } from '@jest/globals'
import { dragCrop, FULL_CROP, planImageOutput } from '../src/features/media/image-geometry'

test.each([
  [
    { width: 4032, height: 3024 },
    { width: 2000, height: 1500 },
  ],
  [
    { width: 3024, height: 4032 },
    { width: 1500, height: 2000 },
  ],
  [
    { width: 640, height: 480 },
    { width: 640, height: 480 },
  ],
  [
    { width: 10_000, height: 1 },
    { width: 2000, height: 1 },
  ],
])('limits %j to %j', (imageSize, expectedSize) => {
  expect(planImageOutput(imageSize, FULL_CROP).outputSize).toEqual(expectedSize)
})

test('keeps a rounded region inside the image', () => {
  const { region } = planImageOutput({ width: 101, height: 101 }, { x: 0.5, y: 1, width: 0.5, height: 0 })

  expect(region).toEqual({ x: 51, y: 100, width: 50, height: 1 })
})

test('stops a dragged crop at the image’s edges and at its minimum size', () => {
  const crop = { x: 0.25, y: 0.25, width: 0.5, height: 0.5 }

  expect(dragCrop(crop, { x: 'both', y: 'both' }, { x: 1, y: -1 })).toEqual({ x: 0.5, y: 0, width: 0.5, height: 0.5 })
  expect(dragCrop(crop, { x: 'start', y: 'end' }, { x: -1, y: -1 })).toEqual({
    x: 0,
    y: 0.25,
    width: 0.75,
    height: 0.15,
  })
})
