export type NonEmptyArray<Element> = [Element, ...Element[]]

/** Groups `elements` in order. An element whose key is null or undefined is in no group. */
export const groupByKey = <Element, Key>(
  elements: Iterable<Element>,
  getKey: (element: Element) => Key | null | undefined,
): Map<Key, NonEmptyArray<Element>> => {
  const groups = new Map<Key, NonEmptyArray<Element>>()
  for (const element of elements) {
    const key = getKey(element)
    if (key !== null && key !== undefined && !groups.get(key)?.push(element)) {
      groups.set(key, [element])
    }
  }
  return groups
}

const BATCH_SIZE = 2000

export const splitIntoBatches = <Element>(elements: readonly Element[]): Element[][] =>
  Array.from({ length: Math.ceil(elements.length / BATCH_SIZE) }, (_, index) =>
    elements.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  )
