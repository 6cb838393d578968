import type { Photo } from './types'

/** A photo as it is displayed, in pixels of the stored image. */
export interface PhotoGeometry {
  width: number
  height: number
  /** An SVG transform that maps the stored image into the view box `0 0 width height`. */
  transform: string
  /** The ring in that view box. */
  circle: { cx: number; cy: number; r: number } | null
}

export function computePhotoGeometry(
  photo: Pick<Photo, 'width' | 'height' | 'rotation' | 'ring'>,
): PhotoGeometry {
  const { rotation, ring } = photo
  const isQuarterTurn = rotation === 90 || rotation === 270
  const width = isQuarterTurn ? photo.height : photo.width
  const height = isQuarterTurn ? photo.width : photo.height
  const origin = { 0: '0 0', 90: `${width} 0`, 180: `${width} ${height}`, 270: `0 ${height}` }
  const transform = `translate(${origin[rotation]}) rotate(${rotation})`
  if (!ring) return { width, height, transform, circle: null }

  const { x, y } = {
    0: ring,
    90: { x: 1 - ring.y, y: ring.x },
    180: { x: 1 - ring.x, y: 1 - ring.y },
    270: { x: ring.y, y: 1 - ring.x },
  }[rotation]
  const circle = { cx: x * width, cy: y * height, r: ring.radius * Math.min(width, height) }
  return { width, height, transform, circle }
}
