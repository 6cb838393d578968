import type { Rotation } from '@domain/inspections/enums'
import { computePhotoGeometry } from '@domain/inspections/photoGeometry'
import type { Photo, Ring } from '@domain/inspections/types'

interface Size {
  width: number
  height: number
}

export const NEXT_ROTATIONS: Record<Rotation, Rotation> = { 0: 90, 90: 180, 180: 270, 270: 0 }
const INVERSE_ROTATIONS: Record<Rotation, Rotation> = { 0: 0, 90: 270, 180: 180, 270: 90 }

/** The largest size at which the rotated photo fits in `frame`. */
export function fitPhoto(photo: Photo, frame: Size): Size {
  const { width, height } = computePhotoGeometry(photo)
  const scale = Math.min(frame.width / width, frame.height / height)
  return { width: width * scale, height: height * scale }
}

/** Converts a point, in fractions of the displayed photo, to fractions of the unrotated one. */
export function toRingCentre(
  point: Pick<Ring, 'x' | 'y'>,
  rotation: Rotation,
): Pick<Ring, 'x' | 'y'> {
  const clamp = (fraction: number): number => Math.min(Math.max(fraction, 0), 1)
  const { circle } = computePhotoGeometry({
    width: 1,
    height: 1,
    rotation: INVERSE_ROTATIONS[rotation],
    ring: { x: clamp(point.x), y: clamp(point.y), radius: 0 },
  })
  return circle ? { x: circle.cx, y: circle.cy } : point
}
