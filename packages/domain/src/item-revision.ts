interface ItemQuantity {
  itemId: string
  qty: number
}

/** Lowers an item to `keptQuantity`. With `replacementId`, the other units move to that item. */
export interface ItemRevision {
  itemId: string
  keptQuantity: number
  replacementId?: string
}

/** Returns `lines` after the revision. A replacement that already has a line is added to it. */
export const applyItemRevision = (
  lines: ItemQuantity[],
  { itemId, keptQuantity, replacementId }: ItemRevision,
): ItemQuantity[] => {
  const movedQuantity = Math.max(0, (lines.find((line) => line.itemId === itemId)?.qty ?? 0) - keptQuantity)
  const newLines =
    replacementId && lines.every((line) => line.itemId !== replacementId)
      ? [{ itemId: replacementId, qty: movedQuantity }]
      : []
  return lines.flatMap((line) =>
    line.itemId === itemId
      ? [{ itemId, qty: line.qty - movedQuantity }, ...newLines].filter(({ qty }) => qty > 0)
      : { itemId: line.itemId, qty: line.qty + (line.itemId === replacementId ? movedQuantity : 0) },
  )
}
