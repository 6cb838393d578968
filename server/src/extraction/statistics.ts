/** Returns the upper median of `values`, or 0 if it is empty. */
export function getMedian(values: number[]): number {
  return values.toSorted((first, second) => first - second)[Math.floor(values.length / 2)] ?? 0
}

export function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0)
}

/** Returns the first element with the highest score. */
export function findBest<T>(elements: T[], getScore: (element: T) => number): T | undefined {
  return elements.toSorted((first, second) => getScore(second) - getScore(first))[0]
}
