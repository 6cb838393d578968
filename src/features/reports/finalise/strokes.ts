import type { Signature } from '@domain/inspections/types'

export const SIGNATURE_WIDTH = 600
export const SIGNATURE_HEIGHT = 300

/** A point takes at most 22 characters of path data, which keeps it under the format's limit. */
const MAX_POINT_COUNT = 8000

export interface Point {
  x: number
  y: number
}
export type Stroke = Point[]

function clamp(value: number, max: number): number {
  return Math.round(Math.min(max, Math.max(0, value)))
}

/** Converts a touch on a pad of `padWidth` points to whole units of the signature's view box. */
export function toSignaturePoint({ x, y }: Point, padWidth: number): Point {
  const scale = SIGNATURE_WIDTH / padWidth
  return { x: clamp(x * scale, SIGNATURE_WIDTH), y: clamp(y * scale, SIGNATURE_HEIGHT) }
}

export function addPoint(strokes: Stroke[], point: Point, isNewStroke: boolean): Stroke[] {
  if (strokes.reduce((count, stroke) => count + stroke.length, 0) >= MAX_POINT_COUNT) return strokes
  if (isNewStroke) return [...strokes, [point]]
  return [...strokes.slice(0, -1), [...(strokes.at(-1) ?? []), point]]
}

/** Curves through the midpoints of the touches, so that a quick stroke has no corners. */
function formatStroke(stroke: Stroke): string {
  const segments = stroke.map(({ x, y }, index) => {
    const next = stroke[index + 1]
    const start = index === 0 ? `M${x} ${y}` : ''
    return start + (next ? `Q${x} ${y} ${(x + next.x) / 2} ${(y + next.y) / 2}` : `L${x} ${y}`)
  })
  return segments.join('')
}

export function toSignature(strokes: Stroke[]): Signature {
  return {
    path: strokes.map(formatStroke).join(''),
    width: SIGNATURE_WIDTH,
    height: SIGNATURE_HEIGHT,
  }
}
