import { expect, test } from '@jest/globals'
import { applyItemRevision } from '../src'

const LINES = [
  { itemId: 'chair', qty: 100 },
  { itemId: 'stool', qty: 5 },
]

test.each([
  [80, undefined, '80 chair, 5 stool'],
  [80, 'bench', '80 chair, 20 bench, 5 stool'],
  [80, 'stool', '80 chair, 25 stool'],
  [0, 'bench', '100 bench, 5 stool'],
  [0, 'stool', '105 stool'],
  [120, 'bench', '100 chair, 5 stool'],
])('keptQuantity %i with replacementId %s gives %s', (keptQuantity, replacementId, expectedLines) => {
  const lines = applyItemRevision(LINES, { itemId: 'chair', keptQuantity, replacementId })

  expect(lines.map(({ itemId, qty }) => `${qty} ${itemId}`).join(', ')).toBe(expectedLines)
})
