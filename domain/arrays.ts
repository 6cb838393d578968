export function splitIntoChunks<Element>(elements: readonly Element[], size: number): Element[][] {
  return Array.from({ length: Math.ceil(elements.length / size) }, (_, index) =>
    elements.slice(index * size, (index + 1) * size),
  )
}

/** `Map.groupBy`, which Hermes lacks. */
export function groupBy<Element, Key>(
  elements: Iterable<Element>,
  getKey: (element: Element) => Key,
): Map<Key, Element[]> {
  const groups = new Map<Key, Element[]>()
  for (const element of elements) {
    const key = getKey(element)
    const group = groups.get(key)
    if (group) group.push(element)
    else groups.set(key, [element])
  }
  return groups
}

/** A copy of `elements` without `element` if it was there, and with it otherwise. */
export function toggleElement<Element>(elements: readonly Element[], element: Element): Element[] {
  return elements.includes(element)
    ? elements.filter((other) => other !== element)
    : [...elements, element]
}

export function indexById<Row extends { id: string }>(rows: readonly Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]))
}
